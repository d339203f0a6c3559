import { placeHut } from './placeInWorld';

it.each([
    [0, [0, 64, 3]],
    [90, [-3, 64, 0]],
    [180, [0, 64, -3]],
    [-90, [3, 64, 0]],
])('the placer puts the entrance in front of a player with yaw %d', async (yaw, expectedPosition) => {
    const { world } = await placeHut('### #.# #D#', { yaw });

    expect(world.getBlock(expectedPosition).typeId).toBe('minecraft:wooden_door');
});

it('the placer turns an entrance in a side wall towards the player', async () => {
    const { world } = await placeHut('### #.D ###');

    expect(world.getBlock([0, 64, 3]).typeId).toBe('minecraft:wooden_door');
});

it('the placer builds once at a yaw between two directions', async () => {
    const { world } = await placeHut('### #.# #D#', { yaw: 45 });

    expect(world.findBlocks('minecraft:wooden_door')).toHaveLength(2);
});
