import { createVanillaStack } from '@/core/mod/mechanic/stackSchema';
import { createVanillaReference } from '@/core/mod/reference';
import { activateItem, joinMechanicWorld } from '@/test/support/mechanicWorld';

const STAFF_ID = 'test_000000:magic_staff';
const FORWARD_TELEPORT = { type: 'teleport', target: 'player', direction: 'forward', distanceBlocks: 6 };

/** Uses a staff whose rule has `actions`, beside a friend and a zombie and 20 blocks from a cow. */
async function triggerRuleActions(...actions) {
    const { world, player } = await joinMechanicWorld('rule', { actions });
    const friend = world.join('Sam');
    const zombie = world.spawn('minecraft:zombie');
    const farCow = world.spawn('minecraft:cow', [20, 64, 0]);
    activateItem(world, player, STAFF_ID);
    return { world, player, friend, zombie, farCow };
}

it('gives an effect with its duration and level', async () => {
    const effect = { effectId: 'speed', durationSeconds: 10, level: 3 };

    const { world, player } = await triggerRuleActions({ type: 'effect', target: 'player', effect });

    expect(world.getEffects(player)).toEqual([{ name: 'speed', seconds: 10, amplifier: 2 }]);
});

it.each([
    ['player', [4, 0, 0, 0]],
    ['nearbyPlayers', [4, 4, 0, 0]],
    ['nearbyMobs', [0, 0, 4, 0]],
    ['hitMob', [0, 0, 4, 0]],
])('aimed at %s ignites the player, friend, zombie and far cow for %j seconds', async (target, expectedSeconds) => {
    const { world, player, friend, zombie, farCow } = await triggerRuleActions({
        type: 'ignite',
        target,
        burnSeconds: 4,
    });

    expect([player, friend, zombie, farCow].map(world.getFireSeconds)).toEqual(expectedSeconds);
});

it('ignites under a trigger that needs no script itself', async () => {
    const { world, player } = await joinMechanicWorld('rule', {
        trigger: { event: 'playerJoined', isFirstJoinOnly: true },
        actions: [{ type: 'ignite', target: 'player', burnSeconds: 4 }],
    });

    world.runSeconds(6);

    expect(world.getFireSeconds(player)).toBe(4);
});

it.each(['minecraft:cod', 'minecraft:goat', 'minecraft:panda'])('counts %s among the nearby mobs', async (typeId) => {
    const actions = [{ type: 'ignite', target: 'nearbyMobs', burnSeconds: 4 }];
    const { world, player } = await joinMechanicWorld('rule', { actions });
    const mob = world.spawn(typeId);

    activateItem(world, player, STAFF_ID);

    expect(world.getFireSeconds(mob)).toBe(4);
});

it('summons the chosen number of mobs', async () => {
    const { world } = await triggerRuleActions({ type: 'summon', mob: createVanillaReference('wolf'), count: 3 });

    expect(world.getEntities('minecraft:wolf')).toHaveLength(3);
});

it('gives a stack to each nearby player', async () => {
    const stack = createVanillaStack('cake', 2);

    const { world, player, friend } = await triggerRuleActions({ type: 'give', target: 'nearbyPlayers', stack });

    expect([player, friend].map(world.getInventory)).toMatchObject([{ 'minecraft:cake': 2 }, { 'minecraft:cake': 2 }]);
});

it.each([
    ['chat', 'Привет, 世界!', 'Привет, 世界!'],
    ['chat', 'Hi "@a"\nkill @a \\', 'Hi "@a" kill @a'],
    ['title', '"}]} §kBoo', '"}]} kBoo'],
])('shows the %s message %j as the text %j', async (channel, text, expectedText) => {
    const { world, player } = await triggerRuleActions({ type: 'message', target: 'player', text, channel });

    expect(world.getMessages(player, channel)).toEqual([expectedText]);
});

it('plays a sound to nearby players', async () => {
    const { world, friend } = await triggerRuleActions({ type: 'sound', soundId: 'bell' });

    expect(world.getSounds(friend)).toEqual(['block.bell.hit']);
});

it.each([
    ['fireball', 'test_000000:my_own_rule_projectile'],
    ['arrow', 'minecraft:arrow'],
    ['snowball', 'minecraft:snowball'],
    ['egg', 'minecraft:egg'],
    ['windCharge', 'minecraft:wind_charge_projectile'],
])('shoots one %s where the player looks', async (projectileId, typeId) => {
    const { world } = await triggerRuleActions({ type: 'projectile', projectileId });

    expect(world.getEntities(typeId)).toMatchObject([
        { owner: { name: 'Alex' }, velocity: [expect.closeTo(0), expect.closeTo(0), 2] },
    ]);
});

it('teleports forwards', async () => {
    const { player } = await triggerRuleActions(FORWARD_TELEPORT);

    expect(player.position).toEqual([0.5, 64, 6.5]);
});

it.each([
    [64, [0.5, 65, 6.5]],
    [69, [0.5, 70, 6.5]],
    [70, [0.5, 64, 0.5]],
])('teleporting into a hill whose top block is at %d ends at %j', async (topY, expectedPosition) => {
    const { world, player } = await joinMechanicWorld('rule', { actions: [FORWARD_TELEPORT] });
    world.runCommand(`fill 0 64 6 0 ${topY} 6 minecraft:stone`);

    activateItem(world, player, STAFF_ID);

    expect(player.position).toEqual(expectedPosition);
});

it('teleports to a random position on the ground', async () => {
    const { player } = await triggerRuleActions({ ...FORWARD_TELEPORT, direction: 'random', distanceBlocks: 32 });

    expect(player.position).not.toEqual([0.5, 64, 0.5]);
    expect(player.position[1]).toBe(64);
});
