import { qualifyId } from '../vanillaData';
import { ENUMS } from './grammar';
import { parsePairs, parseRange, splitTopLevel } from './syntax';

const NUMBER_KEYS = ['r', 'rm', 'rx', 'rxm', 'ry', 'rym', 'c', 'l', 'lm', 'dx', 'dy', 'dz'];
const TEXT_KEYS = ['tag', 'name', 'family', 'm', 'x', 'y', 'z'];
const REPEATABLE_KEYS = ['tag', 'family'];

/** Parses a target such as `@e[tag=!a]` into `{ variable: '@e', filters: [{ key, isNegated, value }] }`. */
export function parseSelector(text, addon) {
    const match = text.match(/^(@[saepr])(\[.*\])?$/);
    if (!match) throw new SyntaxError(`invalid selector ${text}`);
    const pairs = match[2] ? parsePairs(match[2]) : [];
    const singleKeys = pairs
        .filter(({ key, isNegated }) => !isNegated && !REPEATABLE_KEYS.includes(key))
        .map(({ key }) => key);
    if (new Set(singleKeys).size < singleKeys.length) throw new SyntaxError(`repeated selector argument in ${text}`);
    return { variable: match[1], filters: pairs.map((pair) => ({ ...pair, value: parseFilterValue(pair, addon) })) };
}

function parseFilterValue({ key, value }, addon) {
    if (TEXT_KEYS.includes(key)) return value;
    if (NUMBER_KEYS.includes(key)) {
        if (!/^-?\d*\.?\d+$/.test(value))
            throw new SyntaxError(`selector argument ${key} must be a number, got ${value}`);
        return Number(value);
    }
    switch (key) {
        case 'type':
            if (!addon.hasEntity(value)) throw new SyntaxError(`unknown entity ${value}`);
            return qualifyId(value);
        case 'scores':
            return parsePairs(value).map((pair) => ({ ...pair, value: parseRange(pair.value) }));
        case 'has_property':
            return parsePairs(value);
        case 'hasitem': {
            const conditions = value.startsWith('[') ? splitTopLevel(value.slice(1, -1), ',') : [value];
            return conditions.map((condition) => parseItemCondition(condition, addon));
        }
        default:
            throw new SyntaxError(`unknown selector argument ${key}`);
    }
}

function parseItemCondition(text, addon) {
    const pairsByKey = Object.fromEntries(parsePairs(text).map((pair) => [pair.key, pair]));
    const { item, quantity, location, slot, data, ...unknownPairs } = pairsByKey;
    const [unknownKey] = Object.keys(unknownPairs);
    if (unknownKey) throw new SyntaxError(`unknown hasitem argument ${unknownKey}`);
    if (!item || !addon.hasItem(item.value)) throw new SyntaxError(`unknown item ${item?.value}`);
    if (location && !ENUMS.get('ENTITYEQUIPMENTSLOT').has(location.value)) {
        throw new SyntaxError(`unknown hasitem location ${location.value}`);
    }
    return {
        itemId: qualifyId(item.value),
        quantity: parseRange(quantity?.value ?? '1..'),
        isNegated: quantity?.isNegated ?? false,
        location: location?.value,
        slot: slot?.value,
        data: data?.value,
    };
}
