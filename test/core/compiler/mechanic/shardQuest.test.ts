import { createElementReference } from '@/core/mod/reference';
import { createPaintedMob } from '@/dev/samples/createPaintedMob';
import {
    buildElementsAddon,
    createTestMechanic,
    joinMechanicWorld,
    joinWorld,
    killMobs,
} from '@/test/support/mechanicWorld';

const SHARD_ID = 'test_000000:dragon_shard';

it.each([
    [4, { [SHARD_ID]: 4 }],
    [5, { 'minecraft:diamond_sword': 1 }],
    [11, { [SHARD_ID]: 1, 'minecraft:diamond_sword': 2 }],
])('turns %d shards of 5 into %j', async (shardCount, expectedInventory) => {
    const { world, player } = await joinMechanicWorld('shards');

    world.give(player, SHARD_ID, shardCount);
    world.runSeconds(3);

    expect(world.getInventory(player)).toEqual(expectedInventory);
});

it('shows the progress while a shard is held', async () => {
    const { world, player } = await joinMechanicWorld('shards');

    world.hold(player, SHARD_ID, { count: 3 });
    world.runSeconds(1);

    expect(world.getMessages(player, 'actionbar')).toEqual(['Dragon Shard 3 / 5']);
});

it('leaves the action bar alone while another item is held', async () => {
    const { world, player } = await joinMechanicWorld('shards');
    world.hold(player, 'minecraft:stick');

    world.give(player, SHARD_ID, 3);
    world.runSeconds(1);

    expect(world.getMessages(player)).toEqual([]);
});

it('does not add up the shards of two players', async () => {
    const { world, player } = await joinMechanicWorld('shards');
    world.give(world.join('Sam'), SHARD_ID, 3);

    world.give(player, SHARD_ID, 3);
    world.runSeconds(1);

    expect(world.getInventory(player)).toEqual({ [SHARD_ID]: 3 });
});

it('gives a shard to the player who defeats the vanilla source mob', async () => {
    const { world, player } = await joinMechanicWorld('shards', { dropChancePercent: 100 });

    killMobs(world, player, 'minecraft:zombie', 2);

    expect(world.getInventory(player)).toEqual({ [SHARD_ID]: 2 });
});

it('drops a shard from a source mob of the mod', async () => {
    const addon = await buildElementsAddon((context) => {
        const mob = createPaintedMob('ghost', context, { drops: [] });
        const fields = { sourceMob: createElementReference(mob.id), dropChancePercent: 100 };
        return [mob, ...createTestMechanic('shards', context, fields)];
    });
    const { world, player } = joinWorld(addon);

    killMobs(world, player, 'test_000000:ghost', 1);

    expect(world.getDroppedItems()).toEqual({ [SHARD_ID]: 1 });
    expect(world.getInventory(player)).toEqual({});
});
