import { createVanillaStack } from '@/core/mod/mechanic/stackSchema';
import { createElementReference, createVanillaReference } from '@/core/mod/reference';
import { createPaintedMob } from '@/dev/samples/createPaintedMob';
import {
    activateItem,
    buildElementsAddon,
    buildMechanicAddon,
    createTestMechanic,
    hitZombie,
    joinMechanicWorld,
    joinWorld,
    killMobs,
    OTHER_MOD_FIELDS,
} from '@/test/support/mechanicWorld';

const ZOMBIE_ID = 'minecraft:zombie';

it.each([
    [9, {}],
    [10, { 'minecraft:diamond': 3 }],
    [11, { 'minecraft:diamond': 3 }],
    [20, { 'minecraft:diamond': 6 }],
])('after %d kills of 10 has given %j', async (killCount, expectedInventory) => {
    const { world, player } = await joinMechanicWorld('hunt');

    killMobs(world, player, ZOMBIE_ID, killCount);

    expect(world.getInventory(player)).toEqual(expectedInventory);
});

it('rewards a hunt that is not repeatable only once', async () => {
    const { world, player } = await joinMechanicWorld('hunt', { isRepeatable: false });

    killMobs(world, player, ZOMBIE_ID, 20);

    expect(world.getInventory(player)).toEqual({ 'minecraft:diamond': 3 });
});

it('shows the counter after each kill', async () => {
    const { world, player } = await joinMechanicWorld('hunt');

    killMobs(world, player, ZOMBIE_ID, 2);

    expect(world.getMessages(player, 'actionbar')).toEqual(['Monster Hunt 1 / 10', 'Monster Hunt 2 / 10']);
});

it('shows a name with quotes, a newline and a selector as text', async () => {
    const { world, player } = await joinMechanicWorld('hunt', { displayName: '"}]}\nkill @a' });

    killMobs(world, player, ZOMBIE_ID, 1);

    expect(world.getMessages(player)).toEqual(['"}]} kill @a 1 / 10']);
});

it('ignores other mobs', async () => {
    const { world, player } = await joinMechanicWorld('hunt', { killCount: 1 });

    killMobs(world, player, 'minecraft:cow', 1);

    expect(world.getInventory(player)).toEqual({});
});

it('ignores a mob that a pet kills alone', async () => {
    const { world, player } = await joinMechanicWorld('hunt', { killCount: 1 });

    killMobs(world, world.spawn('minecraft:wolf'), ZOMBIE_ID, 1);

    expect(world.getInventory(player)).toEqual({});
});

describe('a mob that the player has wounded', () => {
    async function woundZombie() {
        const { world, player } = await joinMechanicWorld('hunt', { killCount: 1 });
        return { world, player, zombie: hitZombie(world, player, 'minecraft:stick') };
    }

    it.each([
        [29, ['Monster Hunt 1 / 1']],
        [31, []],
    ])('and that burns to death %d seconds later shows %j', async (delaySeconds, expectedMessages) => {
        const { world, player, zombie } = await woundZombie();
        world.runSeconds(delaySeconds);

        world.kill(zombie, { cause: 'fireTick' });

        expect(world.getMessages(player, 'actionbar')).toEqual(expectedMessages);
    });

    it('counts when their pet finishes it', async () => {
        const { world, player, zombie } = await woundZombie();

        world.kill(zombie, { attacker: world.spawn('minecraft:wolf') });

        expect(world.getMessages(player, 'actionbar')).toEqual(['Monster Hunt 1 / 1']);
    });

    it('counts only for a friend who kills it', async () => {
        const { world, player, zombie } = await woundZombie();
        const friend = world.join('Sam');

        world.kill(zombie, { attacker: friend });

        expect(world.getMessages(player, 'actionbar')).toEqual([]);
        expect(world.getMessages(friend, 'actionbar')).toEqual(['Monster Hunt 1 / 1']);
    });
});

it('counts a mob that the lightning of a staff kills', async () => {
    const addon = await buildElementsAddon((context) => [
        ...createTestMechanic('hunt', context),
        ...createTestMechanic('rule', context),
    ]);
    const { world, player } = joinWorld(addon);
    const zombie = world.spawn(ZOMBIE_ID);
    activateItem(world, player, 'test_000000:magic_staff');

    world.kill(zombie, { cause: 'lightning' });

    expect(world.getMessages(player, 'actionbar')).toEqual(['Monster Hunt 1 / 10']);
});

it('counts a mob that is unloaded before the event arrives', async () => {
    const { world, player } = await joinMechanicWorld('hunt', { killCount: 1 });

    world.kill(world.spawn(ZOMBIE_ID), { attacker: player, isUnloaded: true });

    expect(world.getInventory(player)).toEqual({ 'minecraft:diamond': 3 });
});

it('counts a mob whose type differs from its summon identifier', async () => {
    const target = createVanillaReference('zombie_villager');
    const { world, player } = await joinMechanicWorld('hunt', { target, killCount: 1 });

    killMobs(world, player, 'minecraft:zombie_villager_v2', 1);

    expect(world.getInventory(player)).toEqual({ 'minecraft:diamond': 3 });
});

it('counts a mob of the mod', async () => {
    const addon = await buildElementsAddon((context) => {
        const mob = createPaintedMob('ghost', context);
        return [mob, ...createTestMechanic('hunt', context, { target: createElementReference(mob.id), killCount: 1 })];
    });
    const { world, player } = joinWorld(addon);

    killMobs(world, player, 'test_000000:ghost', 1);

    expect(world.getInventory(player)).toEqual({ 'minecraft:diamond': 3 });
});

it('counts each player separately', async () => {
    const { world, player } = await joinMechanicWorld('hunt');
    const friend = world.join('Sam');
    killMobs(world, player, ZOMBIE_ID, 9);

    killMobs(world, friend, ZOMBIE_ID, 1);

    expect(world.getMessages(friend)).toEqual(['Monster Hunt 1 / 10']);
});

it('counts two hunts of one mod separately', async () => {
    const addon = await buildElementsAddon((context) => [
        ...createTestMechanic('hunt', context, { killCount: 4 }),
        ...createTestMechanic('hunt', context, { killCount: 2, reward: createVanillaStack('apple', 1) }),
    ]);
    const { world, player } = joinWorld(addon);

    killMobs(world, player, ZOMBIE_ID, 4);

    expect(world.getInventory(player)).toEqual({ 'minecraft:diamond': 3, 'minecraft:apple': 2 });
});

it('counts the equally named hunts of two mods separately', async () => {
    const { world, player } = joinWorld(
        await buildMechanicAddon('hunt'),
        await buildMechanicAddon('hunt', { killCount: 5 }, OTHER_MOD_FIELDS),
    );

    killMobs(world, player, ZOMBIE_ID, 1);

    expect(world.getMessages(player)).toEqual(['Monster Hunt 1 / 10', 'Monster Hunt 1 / 5']);
});

it('keeps the count through a reload', async () => {
    const { world, player } = await joinMechanicWorld('hunt');
    killMobs(world, player, ZOMBIE_ID, 9);

    world.reload();
    killMobs(world, player, ZOMBIE_ID, 1);

    expect(world.getInventory(player)).toEqual({ 'minecraft:diamond': 3 });
});

it('rewards the next kill after an update lowers the goal below the count', async () => {
    const { world, player } = await joinMechanicWorld('hunt');
    killMobs(world, player, ZOMBIE_ID, 7);

    world.updateAddon(await buildMechanicAddon('hunt', { killCount: 3 }));
    killMobs(world, player, ZOMBIE_ID, 1);

    expect(world.getInventory(player)).toEqual({ 'minecraft:diamond': 3 });
});

it('works when an update adds it to a mod that the world already has', async () => {
    const { world, player } = await joinMechanicWorld('fireSword');
    world.runSeconds(2);

    world.updateAddon(await buildMechanicAddon('hunt'));
    killMobs(world, player, ZOMBIE_ID, 10);

    expect(world.getInventory(player)).toEqual({ 'minecraft:diamond': 3 });
});
