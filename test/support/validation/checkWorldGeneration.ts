import { findNestedValues } from './json';
import { checkFilePath } from './references';

export function* checkWorldGeneration(addon) {
    const pools = addon.indexDefinitions('BP/worldgen/template_pools/');
    const jigsaws = addon.indexDefinitions('BP/worldgen/structures/');
    for (const { path, definition } of pools.values()) {
        for (const location of findNestedValues(definition, 'location')) {
            yield* checkFilePath(addon, path, `BP/structures/${location}.mcstructure`);
        }
    }
    for (const { path, definition } of jigsaws.values()) {
        if (!pools.has(definition.start_pool)) yield `${path}: unknown template pool ${definition.start_pool}`;
    }
    for (const { path, definition } of addon.listDefinitions('BP/worldgen/structure_sets/')) {
        const { spacing, separation } = definition.placement;
        if (separation >= spacing / 2) {
            yield `${path}: separation must be below half of spacing ${spacing}, got ${separation}`;
        }
        for (const { structure } of definition.structures) {
            if (!jigsaws.has(structure)) yield `${path}: unknown jigsaw structure ${structure}`;
        }
    }
}
