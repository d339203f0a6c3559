import { sumBy } from 'es-toolkit/math/sumBy';

import { createVanillaReference } from '@/core/mod/reference';

import type { LootEntry } from './structureSchema';

export const DEFAULT_LOOT_WEIGHT = 10;
export const DEFAULT_ROLL_COUNT = 3;

export function createVanillaLootEntry(
    itemName: string,
    minCount: number,
    maxCount: number,
    weight = DEFAULT_LOOT_WEIGHT,
): LootEntry {
    return { item: createVanillaReference(itemName), minCount, maxCount, weight };
}

/** Returns the probability, between 0 and 1, that one roll selects an entry of `weight` over `otherEntries`. */
export function calculateLootProbability(weight: number, otherEntries: LootEntry[]): number {
    return weight / (weight + sumBy(otherEntries, (entry) => entry.weight));
}
