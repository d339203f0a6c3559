import { findNestedValues } from './json';
import { checkItemId } from './references';

export function* checkTrades(addon) {
    for (const { path, content } of addon.listFiles('BP/trading/')) {
        const trades = findNestedValues(content, 'trades').flat();
        if (trades.length === 0) yield `${path}: trade table has no trades`;
        for (const { wants, gives } of trades) {
            if (![1, 2].includes(wants.length) || gives.length !== 1) {
                yield `${path}: a trade needs 1 or 2 wants and 1 gives, got ${wants.length} and ${gives.length}`;
            }
            for (const stack of [...wants, ...gives]) yield* checkStack(addon, path, stack);
        }
    }
}

function* checkStack(addon, path, { item, quantity = 1 }) {
    yield* checkItemId(addon, path, item);
    const stackSize = addon.getStackSize(item);
    if (quantity < 1 || quantity > stackSize) {
        yield `${path}: quantity of ${item} must be between 1 and ${stackSize}, got ${quantity}`;
    }
}
