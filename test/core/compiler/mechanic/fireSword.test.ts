import { range } from 'es-toolkit';

import {
    buildMechanicAddon,
    hitZombie,
    joinMechanicWorld,
    joinWorld,
    OTHER_MOD_FIELDS,
} from '@/test/support/mechanicWorld';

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
