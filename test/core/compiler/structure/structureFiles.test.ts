import { parseUncompressed, simplify } from 'prismarine-nbt';

import { createTestStructure } from '@/test/support/createTestStructure';
import { readAddon } from '@/test/support/readAddon';
import { buildSampleAddon, createTestSample } from '@/test/support/testSample';

// With its margin, the file of this plan is 7 blocks wide and 6 deep.
const HUT = `
    #####
    #L.c#
    #...#
    #D###
`;

async function compileHut() {
    return readAddon(await buildSampleAddon(createTestSample(() => [createTestStructure([HUT])]))).behaviorPack;
}

async function readBlock(direction, [x, y, z]) {
    const bytes = (await compileHut()).readBytes(`structures/test_000000/hut_${direction}.mcstructure`);
    const { size, structure } = simplify(parseUncompressed(Buffer.from(bytes), 'little'));
    const index = (x * size[1] + y) * size[2] + z;
    const { block_palette: palette, block_position_data: positionData } = structure.palette.default;
    return { ...palette[structure.block_indices[0][index]], ...positionData[index] };
}

it.each([
    ['north', [2, 1, 4], 'east'],
    ['east', [1, 1, 2], 'south'],
    ['south', [4, 1, 1], 'west'],
    ['west', [4, 1, 4], 'north'],
])('for a player who faces %s, has the door at %j with direction %s', async (facing, position, expectedDirection) => {
    expect(await readBlock(facing, position)).toMatchObject({
        name: 'minecraft:wooden_door',
        states: { 'minecraft:cardinal_direction': expectedDirection, upper_block_bit: 0 },
    });
});

it.each([
    ['north', [2, 1, 2], 3],
    ['east', [3, 1, 2], 4],
    ['south', [4, 1, 3], 2],
    ['west', [2, 1, 4], 5],
])('for a player who faces %s, has the ladder at %j with direction %d', async (facing, position, expectedDirection) => {
    expect(await readBlock(facing, position)).toMatchObject({
        name: 'minecraft:ladder',
        states: { facing_direction: expectedDirection },
    });
});

it.each([
    ['north', [4, 1, 2], 'south'],
    ['east', [3, 1, 4], 'west'],
    ['south', [2, 1, 3], 'north'],
    ['west', [2, 1, 2], 'east'],
])('for a player who faces %s, has the chest at %j with direction %s', async (facing, position, expectedDirection) => {
    expect(await readBlock(facing, position)).toMatchObject({
        name: 'minecraft:chest',
        states: { 'minecraft:cardinal_direction': expectedDirection },
        block_entity_data: { LootTable: 'loot_tables/test_000000/hut_chest496.json' },
    });
});

it('marks the upper half of a door', async () => {
    expect((await readBlock('north', [2, 2, 4])).states.upper_block_bit).toBe(1);
});

it('keeps a dropped key from despawning', async () => {
    const sample = createTestSample(() => [createTestStructure(['###### #.1.g# ###D##'])]);

    const keyFile = readAddon(await buildSampleAddon(sample)).behaviorPack.readJson('items/test_000000_hut_key0.json');

    expect(keyFile['minecraft:item'].components['minecraft:should_despawn']).toBe(false);
});
