import { int, string } from 'prismarine-nbt';

import { validateAddon } from '../validateAddon';
import { createStructure } from './fixtures/structureFiles';
import { buildMutatedAddon } from './fixtures/validAddon';

const POOL = 'BP/worldgen/template_pools/demo_hut.json#minecraft:template_pool';
const JIGSAW = 'BP/worldgen/structures/demo_hut.json#minecraft:jigsaw';
const SET = 'BP/worldgen/structure_sets/demo_hut.json#minecraft:structure_set';

it.each([
    ['cannot be decoded', { byteOrder: 'big' }],
    ['index count must equal the volume 4, got 3', { indices: [0, -1, 1] }],
    ['block index 2 is outside the palette', { indices: [0, 2, 1, -1] }],
    ['unknown block minecraft:oak_door', { doorId: 'minecraft:oak_door' }],
    ['unknown state half', { doorStates: { half: string('lower') } }],
    ['must be byte 0|1, got int 0', { doorStates: { open_bit: int(0) } }],
    ['got string up', { doorStates: { 'minecraft:cardinal_direction': string('up') } }],
    ['missing state facing_direction', { doorId: 'minecraft:ladder' }],
    ['block entity at index 0 needs minecraft:chest', { chestIndex: 0 }],
    ['missing file BP/demo/boss', { lootTable: 'demo/boss' }],
    ['unknown entity demo:ghost', { entityId: 'demo:ghost' }],
])('reports "%s" in a structure file', (expected, overrides) => {
    const addonBytes = buildMutatedAddon('BP/structures/demo/hut.mcstructure', createStructure(overrides));

    expect(validateAddon(addonBytes)).toContainEqual(expect.stringContaining(expected));
});

it.each([
    ['missing file BP/structures/demo:hut.mcstructure', `${POOL}/elements/0/element/location`, 'demo:hut'],
    ['unknown template pool demo:hut', `${JIGSAW}/start_pool`, 'demo:hut'],
    ['unknown jigsaw structure demo:tower', `${SET}/structures/0/structure`, 'demo:tower'],
    ['separation must be below half of spacing', `${SET}/placement/separation`, 12],
])('reports "%s"', (expected, location, value) => {
    expect(validateAddon(buildMutatedAddon(location, value))).toContainEqual(expect.stringContaining(expected));
});
