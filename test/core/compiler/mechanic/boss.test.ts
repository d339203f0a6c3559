import {
    buildElementsAddon,
    buildMechanicAddon,
    createTestMechanic,
    joinMechanicWorld,
    joinWorld,
} from '@/test/support/mechanicWorld';
import { readEntityComponents } from '@/test/support/readAddon';

// The default boss has 200 health, so its phases begin at 133 and 66.
const BOSS_ID = 'test_000000:bone_king';
const MINION_ID = 'minecraft:husk';

async function startFight(fields = {}) {
    const { world, player } = await joinMechanicWorld('necromancer', fields);
    return { world, player, boss: world.spawn(BOSS_ID) };
}

async function startCustomFight(mobFields) {
    const addon = await buildElementsAddon((context) => {
        const [mechanic, mob] = createTestMechanic('necromancer', context);
        return [mechanic, { ...mob, ...mobFields }];
    });
    const { world } = joinWorld(addon);
    return { world, boss: world.spawn(BOSS_ID) };
}

function reduceHealth(world, boss, health) {
    world.hurt(boss, boss.health - health);
    world.runSeconds(3);
}

it('opens the fight with a title and the first minions', async () => {
    const { world, player } = await startFight();

    expect(world.getMessages(player)).toEqual(['Bone King', 'Phase 1 / 3']);
    expect(world.getEntities(MINION_ID)).toHaveLength(3);
});

it('shows a boss bar with the name of the mob', async () => {
    const { boss } = await startFight();

    expect(boss.components['minecraft:boss'].name).toBe('Bone King');
});

it('stays in phase 1 above two thirds of its health', async () => {
    const { world, player, boss } = await startFight();

    reduceHealth(world, boss, 134);

    expect(world.getMessages(player, 'title')).toEqual(['Phase 1 / 3']);
});

it('enters phase 2 at two thirds of its health and summons its minions once', async () => {
    const { world, player, boss } = await startFight();

    reduceHealth(world, boss, 133);

    expect(world.getMessages(player, 'title')).toEqual(['Phase 1 / 3', 'Phase 2 / 3']);
    expect(world.getEntities(MINION_ID)).toHaveLength(6);
});

it.each([
    [1, 4, 4],
    [2, 10, 20],
    [3, 3, 9],
    [3, 0, 0],
])('with %d phases of %d minions summons %d after one huge hit', async (phaseCount, minionsPerPhase, expectedCount) => {
    const { world, boss } = await startFight({ phaseCount, minionsPerPhase });

    reduceHealth(world, boss, 1);

    expect(world.getEntities(MINION_ID)).toHaveLength(expectedCount);
});

it('moves faster and hits harder in the last phase', async () => {
    const { world, boss } = await startCustomFight({ attackStyle: 'melee', attackDamage: 8, speedBps: 7.2 });

    reduceHealth(world, boss, 66);

    expect(boss.components).toMatchObject({ 'minecraft:attack': { damage: 12 }, 'minecraft:movement': { value: 0.5 } });
});

it('shoots a stronger projectile in a later phase', async () => {
    const addon = await buildMechanicAddon('necromancer');
    const { world } = joinWorld(addon);
    const boss = world.spawn(BOSS_ID);

    reduceHealth(world, boss, 133);

    expect(boss.components['minecraft:shooter'].def).toBe('test_000000:bone_king_projectile2');
    expect(
        readEntityComponents(addon, 'bone_king_projectile2')['minecraft:projectile'].on_hit.impact_damage.damage,
    ).toBe(9);
});

it('makes a peaceful mob attack players', async () => {
    const { boss } = await startCustomFight({ behavior: 'peaceful' });

    expect(Object.keys(boss.components)).toContain('minecraft:behavior.nearest_attackable_target');
});

it('cannot be tamed or ridden', async () => {
    const { boss } = await startCustomFight({ behavior: 'tameable', isRideable: true });

    expect(Object.keys(boss.components).filter((name) => /tame|rideable/.test(name))).toEqual([]);
});

it.each([
    [false, ['minecraft:persistent']],
    [true, ['minecraft:despawn']],
])('with spawnsNaturally %s has %j', async (spawnsNaturally, expectedNames) => {
    const { boss } = await startCustomFight({ spawnsNaturally });

    expect(Object.keys(boss.components).filter((name) => /persistent|despawn/.test(name))).toEqual(expectedNames);
});

it('drops the reward and summons nothing more when it dies', async () => {
    const { world, boss } = await startFight();

    world.kill(boss);
    world.runSeconds(1);

    expect(world.getDroppedItems()['minecraft:diamond']).toBe(5);
    expect(world.getEntities(MINION_ID)).toHaveLength(3);
});

it('summons nothing while no player is near', async () => {
    const { world } = await joinMechanicWorld('necromancer');

    world.spawn(BOSS_ID, [50, 64, 0]);

    expect(world.getEntities(MINION_ID)).toHaveLength(0);
});

it('keeps the phases of two bosses apart', async () => {
    const { world, boss } = await startFight();
    const otherBoss = world.spawn(BOSS_ID);

    reduceHealth(world, boss, 100);

    expect([boss.properties, otherBoss.properties]).toEqual([{ 'test_000000:phase': 2 }, { 'test_000000:phase': 1 }]);
});

it('does not repeat a phase after a reload', async () => {
    const { world, boss } = await startFight();
    reduceHealth(world, boss, 100);

    world.reload();
    world.runSeconds(2);

    expect(world.getEntities(MINION_ID)).toHaveLength(6);
});
