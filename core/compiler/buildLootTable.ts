import type { Drop } from '@/core/mod/dropSchema';

import type { CompileContext } from './compileContext';

type LootTable = { pools: object[] };

export function getLootTablePath(namespace: string, name: string): string {
    return `loot_tables/${namespace}/${name}.json`;
}

/** Gives each drop its own pool, because the entries of one pool compete with each other. */
export function buildLootTable(drops: Drop[], context: CompileContext): LootTable {
    return { pools: drops.filter(({ maxCount }) => maxCount > 0).map((drop) => buildLootPool(drop, context)) };
}

function buildLootPool({ chancePercent, ...quantity }: Drop, context: CompileContext): object {
    return {
        rolls: 1,
        ...(chancePercent < 100 && { conditions: [{ condition: 'random_chance', chance: chancePercent / 100 }] }),
        entries: [buildLootEntry(quantity, 1, context)],
    };
}

export function buildLootEntry(
    { item, minCount, maxCount }: Omit<Drop, 'chancePercent'>,
    weight: number,
    context: CompileContext,
): object {
    return {
        type: 'item',
        name: context.resolveReference(item),
        weight,
        functions: [{ function: 'set_count', count: { min: minCount, max: maxCount } }],
    };
}
