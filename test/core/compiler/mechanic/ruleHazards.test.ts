import { createVanillaReference } from '@/core/mod/reference';
import { createPaintedMob } from '@/dev/samples/createPaintedMob';
import {
    activateItem,
    buildElementsAddon,
    createTestMechanic,
    hitZombie,
    joinMechanicWorld,
    joinWorld,
} from '@/test/support/mechanicWorld';

const STAFF_ID = 'test_000000:magic_staff';

it('strikes lightning ahead of a player who looks at the ground', async () => {
    const { world, player } = await joinMechanicWorld('rule');
    world.setRotation(player, 0, 80);

    activateItem(world, player, STAFF_ID);

    expect(world.getEntities()).toMatchObject([{ typeId: 'minecraft:lightning_bolt', position: [0.5, 64, 8.5] }]);
});

describe('a staff that points at a mob', () => {
    async function castAtZombies(...positions) {
        const { world, player } = await joinMechanicWorld('rule');
        positions.forEach((position) => world.spawn('minecraft:zombie', position));
        activateItem(world, player, STAFF_ID);
        return { world, player };
    }

    it('strikes the nearest one', async () => {
        const { world } = await castAtZombies([0.5, 64, 30], [0.5, 64, 20]);

        expect(world.getEntities('minecraft:lightning_bolt')).toMatchObject([{ position: [0.5, 64, 20] }]);
    });

    it.each([
        [3, ['resistance', 'fire_resistance']],
        [20, []],
    ])('%d blocks away protects the player with %j', async (z, expectedEffectNames) => {
        const { world, player } = await castAtZombies([0.5, 64, z]);

        expect(world.getEffects(player).map(({ name }) => name)).toEqual(expectedEffectNames);
    });

    it('strikes a goat, which lacks the family mob', async () => {
        const { world, player } = await joinMechanicWorld('rule');
        world.spawn('minecraft:goat', [0.5, 64, 20]);

        activateItem(world, player, STAFF_ID);

        expect(world.getEntities('minecraft:lightning_bolt')).toMatchObject([{ position: [0.5, 64, 20] }]);
    });

    it('spares another player', async () => {
        const { world, player } = await joinMechanicWorld('rule');
        world.join('Sam', { position: [0.5, 64, 20] });

        activateItem(world, player, STAFF_ID);

        expect(world.getEntities('minecraft:lightning_bolt')).toMatchObject([{ position: [0.5, 64, 8.5] }]);
    });

    it('spares a mount', async () => {
        const addon = await buildElementsAddon((context) => [
            { ...createPaintedMob('ghost', context), isRideable: true },
            ...createTestMechanic('rule', context),
        ]);
        const { world, player } = joinWorld(addon);
        world.spawn('test_000000:ghost');

        activateItem(world, player, STAFF_ID);

        expect(world.getEntities('minecraft:lightning_bolt')).toMatchObject([{ position: [0.5, 64, 8.5] }]);
    });
});

it('casts each explosion with its own settings, beyond its blast radius', async () => {
    const actions = [
        { type: 'explosion', power: 2, breaksBlocks: false },
        { type: 'explosion', power: 6, breaksBlocks: true },
    ];
    const { world, player } = await joinMechanicWorld('rule', { actions });

    activateItem(world, player, STAFF_ID);
    world.runSeconds(1);

    expect(world.getExplosions()).toEqual([
        { position: [0.5, 64, 8.5], power: 2, breaksBlocks: false },
        { position: [0.5, 64, 12.5], power: 6, breaksBlocks: true },
    ]);
});

it('protects a player from the lightning of their own hit', async () => {
    const trigger = { event: 'mobHit', subject: createVanillaReference('stick') };
    const { world, player } = await joinMechanicWorld('rule', { trigger, actions: [{ type: 'lightning' }] });

    hitZombie(world, player, 'minecraft:stick');

    expect(world.getEffects(player)).toEqual([
        { name: 'resistance', seconds: 1, amplifier: 4 },
        { name: 'fire_resistance', seconds: 10, amplifier: 0 },
    ]);
});

it('does not protect a player from the lightning of a food', async () => {
    const trigger = { event: 'foodEaten', subject: createVanillaReference('apple') };
    const { world, player } = await joinMechanicWorld('rule', { trigger, actions: [{ type: 'lightning' }] });
    world.hold(player, 'minecraft:apple');

    world.eat(player);

    expect(world.getEntities('minecraft:lightning_bolt')).toHaveLength(1);
    expect(world.getEffects(player)).toEqual([]);
});
