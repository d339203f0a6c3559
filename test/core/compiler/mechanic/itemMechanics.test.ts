import { range } from 'es-toolkit';

import {
    activateItem,
    buildMechanicAddon,
    hitZombie,
    joinMechanicWorld,
    joinWorld,
    OTHER_MOD_FIELDS,
} from '@/test/support/mechanicWorld';

describe('the fire sword', () => {
    const SWORD_ID = 'test_000000:flame_blade';

    it('ignites the mob that it hits and no other', async () => {
        const { world, player } = await joinMechanicWorld('fireSword', { burnSeconds: 12 });
        const cow = world.spawn('minecraft:cow');

        const zombie = hitZombie(world, player, SWORD_ID);

        expect([zombie, cow, player].map(world.getFireSeconds)).toEqual([12, 0, 0]);
    });

    it('does not ignite an earlier victim again', async () => {
        const { world, player } = await joinMechanicWorld('fireSword');
        const firstZombie = hitZombie(world, player, SWORD_ID);
        world.runSeconds(6);

        hitZombie(world, player, SWORD_ID);

        expect(world.getFireSeconds(firstZombie)).toBe(0);
    });

    it('leaves other weapons alone', async () => {
        const { world, player } = await joinMechanicWorld('fireSword');

        const zombie = hitZombie(world, player, 'minecraft:iron_sword');

        expect(world.getFireSeconds(zombie)).toBe(0);
    });

    it('ignites about a quarter of its victims at a chance of 25%', async () => {
        const { world, player } = await joinMechanicWorld('fireSword', { chancePercent: 25 });

        const fireDurations = range(400).map(() => world.getFireSeconds(hitZombie(world, player, SWORD_ID)));

        expect(fireDurations.filter(Boolean).length / 400).toBeCloseTo(0.25, 1);
    });

    it('ignores the equally named sword of another mod', async () => {
        const { world, player } = joinWorld(
            await buildMechanicAddon('fireSword'),
            await buildMechanicAddon('fireSword', { burnSeconds: 20 }, OTHER_MOD_FIELDS),
        );

        const zombie = hitZombie(world, player, SWORD_ID);

        expect(world.getFireSeconds(zombie)).toBe(5);
    });
});

describe('the cursed blade', () => {
    const BLADE_ID = 'test_000000:soul_stealer';

    it('withers its victim', async () => {
        const { world, player } = await joinMechanicWorld('cursedBlade');

        const zombie = hitZombie(world, player, BLADE_ID);

        expect(world.getEffects(zombie)).toEqual([{ name: 'wither', seconds: 5, amplifier: 1 }]);
    });

    it('heals its wielder at the cost of hunger', async () => {
        const { world, player } = await joinMechanicWorld('cursedBlade', { healingLevel: 2 });

        hitZombie(world, player, BLADE_ID);

        expect(world.getEffects(player)).toMatchObject([
            { name: 'hunger', seconds: 5, amplifier: 0 },
            { name: 'instant_health', amplifier: 1 },
        ]);
    });

    it('does not heal at healing level 0', async () => {
        const { world, player } = await joinMechanicWorld('cursedBlade', { healingLevel: 0 });

        hitZombie(world, player, BLADE_ID);

        expect(world.getEffects(player)).toMatchObject([{ name: 'hunger' }]);
    });

    it('curses at most once a second', async () => {
        const { world, player } = await joinMechanicWorld('cursedBlade');
        hitZombie(world, player, BLADE_ID);

        const secondZombie = hitZombie(world, player, BLADE_ID);

        expect(world.getEffects(secondZombie)).toEqual([]);
    });
});

describe('the healing totem', () => {
    const TOTEM_ID = 'test_000000:totem';
    const REGENERATION = { name: 'regeneration', seconds: 8, amplifier: 1 };

    it('heals the players within its radius and nobody else', async () => {
        const { world, player } = await joinMechanicWorld('healingTotem');
        const nearPlayer = world.join('Sam', { position: [5, 64, 0.5] });
        const farPlayer = world.join('Kim', { position: [6, 64, 0.5] });
        const zombie = world.spawn('minecraft:zombie');

        activateItem(world, player, TOTEM_ID);

        expect([player, nearPlayer, farPlayer, zombie].map(world.getEffects)).toEqual([
            [REGENERATION],
            [REGENERATION],
            [],
            [],
        ]);
    });

    it('says that it is recharging during its cooldown', async () => {
        const { world, player } = await joinMechanicWorld('healingTotem');
        activateItem(world, player, TOTEM_ID);
        world.runSeconds(29);

        world.useItem(player);

        expect(world.getEffects(player)).toEqual([]);
        expect(world.getMessages(player, 'actionbar')).toEqual(['Still recharging...']);
    });

    it('works again after its cooldown', async () => {
        const { world, player } = await joinMechanicWorld('healingTotem');
        activateItem(world, player, TOTEM_ID);
        world.runSeconds(30);

        world.useItem(player);

        expect(world.getEffects(player)).toEqual([REGENERATION]);
    });

    it('has a separate cooldown for each player', async () => {
        const { world, player } = await joinMechanicWorld('healingTotem');
        const friend = world.join('Sam', { position: [50, 64, 0] });
        activateItem(world, player, TOTEM_ID);

        activateItem(world, friend, TOTEM_ID);

        expect(world.getEffects(friend)).toEqual([REGENERATION]);
    });
});
