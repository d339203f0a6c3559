import { createTestStructure } from '@/test/support/createTestStructure';
import { createWorld } from '@/test/support/simulator/createWorld';
import { buildSampleAddon, createTestSample } from '@/test/support/testSample';

/** Exports the elements, joins a world and taps the ground at the origin with the placer of `structureName`. */
export async function placeInWorld(createElements, structureName, { yaw = 0, difficulty = 'Normal' } = {}) {
    const world = createWorld([await buildSampleAddon(createTestSample(createElements, { givesItemsOnJoin: false }))]);
    world.setDifficulty(difficulty);
    const player = world.join('Alex', { yaw });
    world.hold(player, `test_000000:${structureName}_placer`);
    world.useItemOnBlock(player, [0, 63, 0]);
    return { world, player };
}

/** Places a one-floor building. `options` may hold a `legend` and the options of `placeInWorld`. */
export function placeHut(grid, { legend = {}, ...options } = {}) {
    return placeInWorld(() => [createTestStructure([grid], { legend })], 'hut', options);
}
