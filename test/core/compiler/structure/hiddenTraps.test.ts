import { placeHut } from './placeInWorld';

it('a hidden trap poisons the player who steps on it', async () => {
    const { world, player } = await placeHut('### #x# #D#');

    world.stepOnBlock(player, [0, 63, 4]);

    expect(world.getEffects(player)).toEqual([{ name: 'poison', seconds: 6, amplifier: 0 }]);
});

it('a hidden trap fires once while the player stands on it', async () => {
    const { world, player } = await placeHut('### #x# #D#');

    world.stepOnBlock(player, [0, 63, 4]);
    world.runSeconds(2);

    expect(world.getMessages(player, 'actionbar')).toEqual(['It’s a trap! Poison']);
});

it('a hidden trap becomes floor after its ambush', async () => {
    const { world, player } = await placeHut('### #x# #D#', { legend: { x: { type: 'trap', kind: 'ambush' } } });

    world.stepOnBlock(player, [0, 63, 4]);

    expect(world.getEntities('minecraft:zombie')).toHaveLength(2);
    expect(world.getBlock([0, 63, 4]).typeId).toBe('minecraft:spruce_planks');
});
