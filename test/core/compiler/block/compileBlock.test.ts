import { BLOCK_SPRITE_IDS } from '@/core/catalog/defaultTextures/defaultBlockSprites';
import { createVanillaDrop } from '@/core/catalog/mobs/mobBase';
import { createTexturedBlock } from '@/core/mod/block/blockEdits';
import { BLOCK_SOUNDS } from '@/core/mod/block/blockSchema';
import { buildBlockAddon } from '@/test/support/itemFixtures';
import { readAddon } from '@/test/support/readAddon';
import { createWorld } from '@/test/support/simulator/createWorld';
import { buildSampleAddon, createTestSample } from '@/test/support/testSample';
import { validateAddon } from '@/test/support/validateAddon';

async function compileComponents(spriteId, overrides = {}) {
    const { behaviorPack } = readAddon(await buildBlockAddon(spriteId, overrides));
    return behaviorPack.readJson('blocks/test_000000_block.json')['minecraft:block'].components;
}

it('exports every default texture, sound and slider limit without findings', async () => {
    const sample = createTestSample((context) => [
        ...BLOCK_SPRITE_IDS.map((spriteId) => createTexturedBlock(spriteId, context)),
        ...BLOCK_SOUNDS.map((sound) => ({ ...createTexturedBlock('ore', context), sound })),
        { ...createTexturedBlock('ore', context), hardness: 0, dropsItself: false },
        { ...createTexturedBlock('ore', context), hardness: 50, lightLevel: 15 },
    ]);

    expect(validateAddon(await buildSampleAddon(sample))).toEqual([]);
});

it('gives separate faces their own textures', async () => {
    const components = await compileComponents('grass');

    expect(components['minecraft:material_instances']).toEqual({
        up: { texture: 'test_000000:block_top', render_method: 'opaque' },
        '*': { texture: 'test_000000:block_side', render_method: 'opaque' },
        down: { texture: 'test_000000:block_bottom', render_method: 'opaque' },
    });
});

it('covers all faces with the side texture when separate faces are off', async () => {
    const components = await compileComponents('grass', { hasSeparateFaces: false });

    expect(Object.keys(components['minecraft:material_instances'])).toEqual(['*']);
});

it('is see-through when its texture has alpha', async () => {
    expect(await compileComponents('glass')).toMatchObject({
        'minecraft:material_instances': { '*': { render_method: 'blend' } },
        'minecraft:light_dampening': 0,
    });
});

it('writes the hardness and the light level', async () => {
    expect(await compileComponents('ore', { hardness: 2.5, lightLevel: 9 })).toMatchObject({
        'minecraft:destructible_by_mining': { seconds_to_destroy: 2.5 },
        'minecraft:light_emission': 9,
    });
});

it.each([
    ['itself', { dropsItself: true }, { 'test_000000:block': 1 }],
    ['nothing', { dropsItself: false }, {}],
    ['its drops', { dropsItself: false, drops: [createVanillaDrop('diamond', 2, 2)] }, { 'minecraft:diamond': 2 }],
])('leaves %s when it is broken', async (_outcome, overrides, expectedItems) => {
    const world = createWorld([await buildBlockAddon('ore', overrides)]);
    world.setBlock([0, 64, 2], 'test_000000:block');

    world.breakBlock(world.join(), [0, 64, 2]);

    expect(world.getDroppedItems()).toEqual(expectedItems);
});
