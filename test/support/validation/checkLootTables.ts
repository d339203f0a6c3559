import { listNestedEntries } from './json';
import { checkFilePath, checkItemId } from './references';

export function* checkLootTables(addon) {
    for (const { path, content } of addon.listFiles('BP/loot_tables/')) {
        for (const [key, value] of listNestedEntries(content)) {
            if (value.type === 'item') yield* checkItemId(addon, path, value.name);
            if (value.type === 'loot_table') yield* checkFilePath(addon, path, `BP/${value.name}`);
            if (value.min > value.max) yield `${path}: ${key} has min ${value.min} above max ${value.max}`;
            if (key === 'chance' && !(value >= 0 && value <= 1)) {
                yield `${path}: chance must be between 0 and 1, got ${value}`;
            }
        }
    }
}
