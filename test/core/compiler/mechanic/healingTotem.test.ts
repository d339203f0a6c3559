import { activateItem, joinMechanicWorld } from '@/test/support/mechanicWorld';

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

it('shows hearts', async () => {
    const { world, player } = await joinMechanicWorld('healingTotem');

    activateItem(world, player, TOTEM_ID);

    expect(world.getParticles()).toEqual(['minecraft:heart_particle']);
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
