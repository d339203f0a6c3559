import { buildScriptedAddon, createDemoWorld } from './createDemoWorld';
import { createWorld } from './createWorld';
import { createDefinition } from '../validation/fixtures/packFiles';

const createCounterLines = (amount) => [
    'scoreboard objectives add ticks dummy',
    `scoreboard players add .world ticks ${amount}`,
];

describe('add-ons', () => {
    it('runs the tick.json of each add-on 20 times a second', () => {
        const world = createWorld([
            buildScriptedAddon({ namespace: 'first', tick: createCounterLines(1) }),
            buildScriptedAddon({ namespace: 'second', tick: createCounterLines(100) }),
        ]);

        world.runSeconds(1);

        expect(world.getScore('.world', 'ticks')).toBe(2020);
    });

    it('keeps scores and runs only the new functions after an update', () => {
        const world = createWorld([buildScriptedAddon({ tick: createCounterLines(1) })]);
        world.runTicks(1);

        world.updateAddon(buildScriptedAddon({ tick: createCounterLines(100) }));
        world.runTicks(1);

        expect(world.getScore('.world', 'ticks')).toBe(101);
    });

    it('throws on a function line that does not parse', () => {
        expect(() => createDemoWorld({ tick: ['give @a demo:cake'] })).toThrow(
            'run_tick.mcfunction:1: give expects ITEM',
        );
    });

    it.each([
        [1, true],
        [2, false],
    ])('draws the same numbers with the seeds 1 and %i: %s', (seed, expected) => {
        const tick = ['scoreboard objectives add roll dummy', 'scoreboard players random .world roll 1 1000000'];
        const first = createDemoWorld({ tick, seed: 1 });
        const second = createDemoWorld({ tick, seed });

        first.runTicks(1);
        second.runTicks(1);

        expect(first.getScore('.world', 'roll') === second.getScore('.world', 'roll')).toBe(expected);
    });
});

describe('entities', () => {
    it('adds the groups of the spawn event', () => {
        const world = createDemoWorld();

        const boss = world.spawn('demo:boss');

        expect(world.getTrades(boss)).toMatchObject([{ gives: [{ item: 'demo:sword' }] }]);
    });

    it.each([
        [9, 1, 1],
        [10, 0, 1],
        [10, 1, 2],
    ])('after %i damage and %i further ticks, a sensor has set phase %i', (damage, tickCount, expected) => {
        const world = createDemoWorld();
        const boss = world.spawn('demo:boss');

        world.hurt(boss, damage);
        world.runTicks(tickCount);

        expect(boss.properties).toEqual({ 'demo:phase': expected });
    });

    it('selects by property', () => {
        const world = createDemoWorld({ tick: ['kill @e[has_property={demo:phase=2}]'] });
        const healthyBoss = world.spawn('demo:boss');

        world.hurt(world.spawn('demo:boss'), 10);
        world.runTicks(1);

        expect(world.getEntities()).toEqual([healthyBoss]);
    });

    it('does not restore a base component when its group is removed', () => {
        const world = createDemoWorld();
        const boss = world.spawn('demo:boss');

        world.runCommand('event entity @e demo:start_phase_2');
        world.runCommand('event entity @e demo:end_phase_2');
        world.runTicks(1);

        expect(boss.components['minecraft:attack']).toBeUndefined();
    });

    it.each([
        [40, 1],
        [41, 0],
    ])('%i ticks into a 2 s despawn timer, has %i markers', (tickCount, expected) => {
        const world = createDemoWorld();
        world.runCommand('summon demo:marker');

        world.runTicks(tickCount);

        expect(world.getEntities('demo:marker')).toHaveLength(expected);
    });

    it('records an explosion when a fuse ends', () => {
        const bomb = createDefinition('1.21.90', 'entity', 'demo:bomb', {
            components: { 'minecraft:explode': { fuse_lit: true, fuse_length: 0.1, power: 3, breaks_blocks: false } },
        });
        const world = createDemoWorld({ files: { 'BP/entities/demo_bomb.json': bomb } });
        world.spawn('demo:bomb', [1, 64, 2]);

        world.runSeconds(1);

        expect(world.getExplosions()).toEqual([{ position: [1, 64, 2], power: 3, breaksBlocks: false }]);
    });

    it('drops the loot table of a killed mob', () => {
        const world = createDemoWorld();

        world.kill(world.spawn('demo:boss'));

        expect(world.getDroppedItems()).toEqual({ 'minecraft:emerald': 2 });
    });

    it('summons the current villager for the old identifier', () => {
        const world = createDemoWorld();

        world.runCommand('summon villager');

        expect(world.getEntities()).toMatchObject([{ typeId: 'minecraft:villager_v2' }]);
    });

    it('removes only transient entities on a reload', () => {
        const world = createDemoWorld();
        const boss = world.spawn('demo:boss');
        world.spawn('demo:marker');

        world.reload();

        expect(world.getEntities()).toEqual([boss]);
    });
});

describe('players', () => {
    it('keeps the inventory of a player that rejoins', () => {
        const world = createDemoWorld();
        const player = world.join('Alex');
        world.give(player, 'demo:pie', 2);
        world.leave(player);

        world.runCommand('give @a demo:pie');

        expect(world.getInventory(world.join('Alex'))).toEqual({ 'demo:pie': 2 });
    });

    it('loses items that a dead player is given', () => {
        const world = createDemoWorld();
        const player = world.join();
        world.kill(player);
        world.runCommand('give @a demo:pie');

        world.respawn(player);

        expect(world.getInventory(player)).toEqual({});
    });

    it("adds the held item's damage to the base damage", () => {
        const world = createDemoWorld();
        const player = world.join();
        const boss = world.spawn('demo:boss');
        world.hold(player, 'demo:sword');

        world.hit(player, boss);

        expect(boss.health).toBe(15);
    });

    it.each([
        ['Survival', 2],
        ['Creative', 0],
    ])('in %s, a hit costs %i durability', (gameMode, expected) => {
        const world = createDemoWorld();
        const player = world.join('Alex', { gameMode });
        world.hold(player, 'demo:sword');

        world.hit(player, world.spawn('minecraft:zombie'));

        expect(world.getEquipment(player).damage).toBe(expected);
    });

    it.each([
        ['demo:placer', 'demo:marker'],
        ['demo:boss_spawn_egg', 'demo:boss'],
    ])('using %s on a block spawns %s on top of it', (itemId, typeId) => {
        const world = createDemoWorld();
        const player = world.join();
        world.hold(player, itemId);

        world.useItemOnBlock(player, [3, 63, 4]);

        expect(world.getEntities()).toMatchObject([{ typeId, position: [3.5, 64, 4.5] }]);
    });

    it("drops a broken block's loot table", () => {
        const world = createDemoWorld();
        world.setBlock([1, 64, 0], 'demo:ore');

        world.breakBlock(world.join(), [1, 64, 0]);

        expect(world.getDroppedItems()).toEqual({ 'minecraft:emerald': 2 });
    });

    it('lets a tick function see the block that a player steps on', () => {
        const world = createDemoWorld({
            tick: ['execute as @a at @s if block ~ ~-0.1 ~ demo:ore run give @s demo:pie'],
        });
        const player = world.join();
        world.setBlock([5, 63, 5], 'demo:ore');

        world.stepOnBlock(player, [5, 63, 5]);

        expect(world.getInventory(player)).toEqual({ 'demo:pie': 1 });
    });

    it('refuses to eat an item that is not food', () => {
        const world = createDemoWorld();
        const player = world.join();
        world.hold(player, 'demo:sword');

        expect(() => world.eat(player)).toThrow('needs food and use_modifiers.use_duration');
    });
});
