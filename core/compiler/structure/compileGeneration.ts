import { str as calculateCrc32 } from 'crc-32';

import type { Structure } from '@/core/mod/structure/structureSchema';

import type { StructureScope } from './structureScope';
import { BIOME_FILTERS } from '../biomeFilters';
import { FORMAT_VERSIONS } from '../formatVersions';
import type { PackContent } from '../packContent';

const SPACING_CHUNKS: Record<Structure['generationRarity'], number> = { common: 12, uncommon: 24, rare: 48 };
// The game requires the separation to be below half of the spacing.
const SEPARATION_RATIO = 0.25;
const SALT_MODULUS = 1e8;

/** Compiles a jigsaw structure of one piece, which the game places in newly generated chunks. */
export function compileGeneration(structure: Structure, scope: StructureScope, namespace: string): PackContent {
    const { generatesNaturally, generationBiomes, generationRarity } = structure;
    if (!generatesNaturally || generationBiomes.length === 0) return {};

    const identifier = scope.qualifyName(scope.name);
    const poolIdentifier = `${identifier}_pool`;
    const fileName = `${namespace}_${scope.name}.json`;
    const location = `${namespace}/${scope.getRotatedName('south')}`;
    const spacing = SPACING_CHUNKS[generationRarity];
    return {
        behaviorFiles: {
            [`worldgen/template_pools/${fileName}`]: buildDefinition('template_pool', poolIdentifier, {
                elements: [{ element: { element_type: 'minecraft:single_pool_element', location }, weight: 1 }],
            }),
            [`worldgen/structures/${fileName}`]: buildDefinition('jigsaw', identifier, {
                step: 'surface_structures',
                start_pool: poolIdentifier,
                max_depth: 1,
                start_height: { type: 'constant', value: { absolute: 0 } },
                heightmap_projection: 'world_surface',
                terrain_adaptation: 'beard_thin',
                biome_filters: [{ any_of: generationBiomes.map((biome) => BIOME_FILTERS[biome]) }],
            }),
            [`worldgen/structure_sets/${fileName}`]: buildDefinition('structure_set', identifier, {
                placement: {
                    type: 'minecraft:random_spread',
                    // Structures with the same salt and spacing would get the same positions.
                    salt: (calculateCrc32(identifier) >>> 0) % SALT_MODULUS,
                    spacing,
                    separation: spacing * SEPARATION_RATIO,
                    spread_type: 'linear',
                },
                structures: [{ structure: identifier, weight: 1 }],
            }),
        },
    };
}

function buildDefinition(type: string, identifier: string, fields: object): object {
    return {
        format_version: FORMAT_VERSIONS.worldGeneration,
        [`minecraft:${type}`]: { description: { identifier }, ...fields },
    };
}
