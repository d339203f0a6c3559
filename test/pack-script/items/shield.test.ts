import { buildItemAddon } from '@/test/support/itemFixtures';
import { createWorld } from '@/test/support/simulator/createWorld';

/** The player sneaks with the shield in `slot`, and `attacker` stands in front. */
async function joinWithRaisedShield(slot = 'Offhand') {
    const world = createWorld([await buildItemAddon('shield')]);
    const player = world.join();
    world.hold(player, 'test_000000:shield', { slot });
    world.setSneaking(player, true);
    return { world, player, attacker: world.spawn('minecraft:zombie') };
}

it.each(['Offhand', 'Mainhand'])('blocks a hit from the front in the slot %s', async (slot) => {
    const { world, player, attacker } = await joinWithRaisedShield(slot);

    world.hurt(player, 6, { attacker });

    expect(player.health).toBe(20);
});

it.each([
    ['entityExplosion', 20],
    ['magic', 14],
])('leaves the player after 6 %s damage with %d health', async (cause, expectedHealth) => {
    const { world, player, attacker } = await joinWithRaisedShield();

    world.hurt(player, 6, { attacker, cause });

    expect(player.health).toBe(expectedHealth);
});

it('blocks an arrow that has no shooter', async () => {
    const { world, player } = await joinWithRaisedShield();

    world.hurt(player, 6, { projectile: world.spawn('minecraft:arrow') });

    expect(player.health).toBe(20);
});

it('does not block a hit from behind', async () => {
    const { world, player, attacker } = await joinWithRaisedShield();
    world.setRotation(player, 180);

    world.hurt(player, 6, { attacker });

    expect(player.health).toBe(14);
});

it('does not block while the player stands upright', async () => {
    const { world, player, attacker } = await joinWithRaisedShield();
    world.setSneaking(player, false);

    world.hurt(player, 6, { attacker });

    expect(player.health).toBe(14);
});

it.each([
    [0, 1],
    [10, 2],
])('after two hits with a pause of %d ticks has lost %d durability', async (pauseTicks, expectedDamage) => {
    const { world, player, attacker } = await joinWithRaisedShield();

    world.hurt(player, 6, { attacker });
    world.runTicks(pauseTicks);
    world.hurt(player, 6, { attacker });

    expect(world.getEquipment(player, 'Offhand').damage).toBe(expectedDamage);
});
