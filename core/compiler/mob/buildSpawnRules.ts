import type { Biome, MobSettings } from '@/core/mod/mob/mobSchema';

import { BIOME_FILTERS } from '../biomeFilters';
import { FORMAT_VERSIONS } from '../formatVersions';
import { isSwimmer } from './behavior/movement';

type Population = 'monster' | 'animal' | 'water_animal';
type SpawnRarity = MobSettings['spawnRarity'];

const SUNLESS_BIOMES: Biome[] = ['caves', 'nether', 'end'];

// A weight competes within its population. `common` equals the zombie, the cow and the cod.
const WEIGHTS: Record<Population, Record<SpawnRarity, number>> = {
    monster: { rare: 5, uncommon: 30, common: 100 },
    animal: { rare: 1, uncommon: 4, common: 8 },
    water_animal: { rare: 5, uncommon: 25, common: 75 },
};
const HERD_SIZES: Record<SpawnRarity, object> = {
    rare: { min_size: 1, max_size: 1 },
    uncommon: { min_size: 1, max_size: 2 },
    common: { min_size: 2, max_size: 4 },
};
// Where no vanilla mob competes, as for a monster by day, only this limit keeps a rare mob rare.
const DENSITY_LIMITS: Record<SpawnRarity, number> = { rare: 1, uncommon: 3, common: 6 };

const SURFACE = { 'minecraft:spawns_on_surface': {} };
const UNDERGROUND = { 'minecraft:spawns_underground': {} };
const UNDERWATER = { ...SURFACE, 'minecraft:spawns_underwater': {} };
const BRIGHTNESS_FILTERS: Record<MobSettings['spawnTime'], object> = {
    day: { 'minecraft:brightness_filter': { min: 8, max: 15, adjust_for_weather: true } },
    night: { 'minecraft:brightness_filter': { min: 0, max: 7, adjust_for_weather: true } },
    always: {},
};

export function hasSpawnRules({ spawnsNaturally, spawnBiomes }: MobSettings): boolean {
    return spawnsNaturally && spawnBiomes.length > 0;
}

export function buildSpawnRules(mob: MobSettings, identifier: string): object {
    const population = selectPopulation(mob);
    const densityLimit = DENSITY_LIMITS[mob.spawnRarity];
    return {
        format_version: FORMAT_VERSIONS.spawnRules,
        'minecraft:spawn_rules': {
            description: { identifier, population_control: population },
            conditions: mob.spawnBiomes.map((biome) => ({
                ...buildLocationFilters(mob, biome),
                ...(mob.behavior === 'hostile' && { 'minecraft:difficulty_filter': { min: 'easy', max: 'hard' } }),
                'minecraft:biome_filter': BIOME_FILTERS[biome],
                'minecraft:weight': { default: WEIGHTS[population][mob.spawnRarity] },
                'minecraft:herd': HERD_SIZES[mob.spawnRarity],
                'minecraft:density_limit': { surface: densityLimit, underground: densityLimit },
            })),
        },
    };
}

/** A mob has one population, and `monster` is the only one that vanilla spawns at night and in every sunless biome. */
function selectPopulation(mob: MobSettings): Population {
    const hasSunlessBiome = mob.spawnBiomes.some((biome) => SUNLESS_BIOMES.includes(biome));
    if (mob.behavior === 'hostile' || mob.spawnTime === 'night' || hasSunlessBiome) return 'monster';
    return mob.spawnBiomes.every((biome) => isUnderwaterSpawn(mob, biome)) ? 'water_animal' : 'animal';
}

/** `spawnTime` has no effect in a sunless biome. */
function buildLocationFilters(mob: MobSettings, biome: Biome): object {
    if (biome === 'caves') return { ...UNDERGROUND, ...BRIGHTNESS_FILTERS.night };
    // All of the Nether lies under its bedrock ceiling.
    if (biome === 'nether') return UNDERGROUND;
    if (biome === 'end') return SURFACE;
    return { ...(isUnderwaterSpawn(mob, biome) ? UNDERWATER : SURFACE), ...BRIGHTNESS_FILTERS[mob.spawnTime] };
}

/** A river has banks for a land mob, but an ocean has almost no land. */
function isUnderwaterSpawn(mob: MobSettings, biome: Biome): boolean {
    return biome === 'ocean' || (biome === 'river' && isSwimmer(mob));
}
