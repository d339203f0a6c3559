import { hitZombie, joinMechanicWorld } from '@/test/support/mechanicWorld';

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
