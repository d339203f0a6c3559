import { createStack } from './inventory';
import { assertSupportedKeys, getRandomInteger, throwUnsupported } from './worldState';
import { qualifyId } from '../validation/vanillaData';

const VANILLA_EMPTY_TABLE_PATH = 'loot_tables/empty.json';

/** Returns the stacks of one roll of the loot table at `tablePath`. */
export function rollLootTable(state, tablePath) {
    if (tablePath === VANILLA_EMPTY_TABLE_PATH) return [];
    const table = state.content.getContent(`BP/${tablePath}`) ?? throwUnsupported(`the loot table ${tablePath}`);
    return table.pools.flatMap((pool) => rollPool(state, pool)).filter(({ count }) => count > 0);
}

function rollPool(state, pool) {
    assertSupportedKeys('a loot pool', pool, ['rolls', 'conditions', 'entries']);
    const { rolls, conditions = [], entries } = pool;
    if (!conditions.every((condition) => evaluateCondition(state, condition))) return [];
    return Array.from({ length: rollCount(state, rolls) }).flatMap(() => rollEntry(state, selectEntry(state, entries)));
}

function evaluateCondition(state, { condition, chance }) {
    if (condition !== 'random_chance') throwUnsupported(`the loot condition ${condition}`);
    return state.getRandom() < chance;
}

function selectEntry(state, entries) {
    const weightedEntries = entries.flatMap((entry) => Array(entry.weight ?? 1).fill(entry));
    return weightedEntries[getRandomInteger(state, 0, weightedEntries.length - 1)];
}

function rollEntry(state, entry) {
    assertSupportedKeys('a loot entry', entry, ['type', 'name', 'weight', 'functions']);
    if (entry.type === 'empty') return [];
    if (entry.type !== 'item') throwUnsupported(`the loot entry type ${entry.type}`);
    let count = 1;
    for (const lootFunction of entry.functions ?? []) {
        if (lootFunction.function !== 'set_count') throwUnsupported(`the loot function ${lootFunction.function}`);
        count = rollCount(state, lootFunction.count);
    }
    return [createStack(state, qualifyId(entry.name), { count })];
}

function rollCount(state, count) {
    return typeof count === 'number' ? count : getRandomInteger(state, count.min, count.max);
}
