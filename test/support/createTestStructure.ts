import { buildTemplatePlan } from '@/core/catalog/structures/structureTemplate';
import { createEmptyStructure } from '@/core/mod/structure/createStructure';
import { createVanillaLootEntry } from '@/core/mod/structure/loot';
import { calculatePlanBounds } from '@/core/structure/blocks/buildBlockVolume';
import { getCellIndex } from '@/core/structure/grid';
import { createSampleContext } from '@/dev/samples/sampleMod';

const LEGEND = {
    1: { type: 'keyDoor', color: 'gold' },
    2: { type: 'keyDoor', color: 'red' },
    c: { type: 'chest', lootEntries: [createVanillaLootEntry('diamond', 1, 1)] },
    g: { type: 'chest', key: 'gold', lootEntries: [createVanillaLootEntry('diamond', 1, 1)] },
    r: { type: 'chest', key: 'red', lootEntries: [] },
    z: { type: 'resident', mobName: 'zombie', count: 2 },
    k: { type: 'resident', mobName: 'skeleton', count: 1, key: 'gold' },
    x: { type: 'trap', kind: 'poison' },
};

/** Creates the structure "Hut" from one grid per floor. `legend` adds to the characters above. */
export function createTestStructure(floorGrids, { legend = {}, ...fields } = {}) {
    const context = createSampleContext('structure');
    const template = { theme: 'wood', roofStyle: 'flat', floorGrids, legend: { ...LEGEND, ...legend } };
    return {
        ...createEmptyStructure('wood', context),
        ...buildTemplatePlan(template, context.generateId),
        displayName: 'Hut',
        ...fields,
    };
}

/** Returns the index of the cell that is `x` columns and `z` rows from the building's north-west corner. */
export function getPlanCellIndex({ floors }, x, z) {
    const { minX, minZ } = calculatePlanBounds(floors);
    return getCellIndex({ x: minX + x, z: minZ + z });
}
