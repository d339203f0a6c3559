import { createDemoWorld } from '../createDemoWorld';

describe('selectors', () => {
    function createWorldWithTwoPlayers() {
        const world = createDemoWorld();
        const alex = world.join('Alex');
        const sam = world.join('Sam', { position: [10.5, 64, 0.5], yaw: 90 });
        world.give(alex, 'demo:pie', 3);
        world.hold(alex, 'demo:sword');
        world.runCommand('tag @s add red', sam);
        world.runCommand('scoreboard objectives add points dummy');
        world.runCommand('scoreboard players set @s points 5', sam);
        return { world, alex, sam };
    }

    const listNames = (selector) => `tellraw @s {"rawtext":[{"selector":"${selector}"}]}`;

    it.each([
        ['@s', 'Alex'],
        ['@a', 'Alex, Sam'],
        ['@p', 'Alex'],
        ['@r[tag=red]', 'Sam'],
        ['@e[type=player,tag=!red]', 'Alex'],
        ['@a[r=9]', 'Alex'],
        ['@a[rm=10]', 'Sam'],
        ['@a[rym=45,ry=135]', 'Sam'],
        ['@a[scores={points=..5}]', 'Sam'],
        ['@a[scores={points=!5}]', ''],
        ['@a[hasitem={item=demo:pie,quantity=3..}]', 'Alex'],
        ['@a[hasitem={item=demo:pie,quantity=0}]', 'Sam'],
        ['@a[hasitem={item=demo:pie,location=slot.weapon.mainhand}]', ''],
        ['@a[hasitem=[{item=demo:sword,location=slot.weapon.mainhand},{item=demo:pie}]]', 'Alex'],
    ])('%s selects "%s"', (selector, expected) => {
        const { world, alex } = createWorldWithTwoPlayers();

        world.runCommand(listNames(selector), alex);

        expect(world.getMessages(alex)).toEqual([expected]);
    });

    it.each([
        ['@a', 'Alex, Sam'],
        ['@e[type=player]', 'Alex'],
    ])('%s selects "%s" while Sam is dead', (selector, expected) => {
        const { world, alex, sam } = createWorldWithTwoPlayers();
        world.kill(sam);

        world.runCommand(listNames(selector), alex);

        expect(world.getMessages(alex)).toEqual([expected]);
    });

    it('limits a selector with a radius to one dimension', () => {
        const { world, alex, sam } = createWorldWithTwoPlayers();
        world.move(sam, [0, 64, 0], 'nether');

        world.runCommand(`execute in nether run ${listNames('@a[rm=0]')}`, alex);

        expect(world.getMessages(alex)).toEqual(['Sam']);
    });
});

it.each([
    ['tp @s ~1 ~ ~-2', [1.5, 64, -1.5]],
    ['execute rotated 90 0 run tp @s ^1 ^2 ^8', [-7.5, 66, 1.5]],
    ['execute positioned 3.25 70.00 -1.50 align xz run tp @s ~ ~ ~', [3, 70, -2]],
    ['tp @s ~ ~-5 ~ true', [0.5, 64, 0.5]],
])('%s leaves the player at %j', (line, expected) => {
    const world = createDemoWorld();
    const player = world.join();

    world.runCommand(line, player);

    expect(player.position).toEqual(expected);
});

it.each([
    ['if block ~ ~-0.1 ~ grass_block', true],
    ['unless block ~ ~ ~ air', false],
    ['if entity @e[type=demo:boss]', false],
    ['if score .world points matches 2', true],
    ['if score @s points matches ..0', false],
    ['unless score @s points matches 1..', true],
    ['if score .world points > .world points', false],
])('evaluates execute %s as %s', (condition, expected) => {
    const world = createDemoWorld({
        tick: ['scoreboard objectives add points dummy', 'scoreboard players set .world points 2'],
    });
    const player = world.join();

    world.runCommand(`execute ${condition} run tag @s add passed`, player);

    expect(player.tags.has('passed')).toBe(expected);
});

it('skips a line whose objective does not exist yet', () => {
    const world = createDemoWorld({
        tick: ['scoreboard players add .world points 1', 'scoreboard objectives add points dummy'],
    });

    world.runTicks(3);

    expect(world.getScore('.world', 'points')).toBe(2);
});

it('clears at most maxCount items, across stacks', () => {
    const world = createDemoWorld();
    const player = world.join();
    world.runCommand('give @a demo:pie 70');

    world.runCommand('clear @a demo:pie -1 66');

    expect(world.getInventory(player)).toEqual({ 'demo:pie': 4 });
});

it('drops what does not fit into the inventory', () => {
    const world = createDemoWorld();
    world.join();

    world.runCommand('give @a demo:sword 38');

    expect(world.getDroppedItems()).toEqual({ 'demo:sword': 2 });
});

it('resolves rawtext through the .lang file and the scoreboard', () => {
    const world = createDemoWorld({
        tick: ['scoreboard objectives add points dummy', 'scoreboard players set @a points 7'],
        files: { 'RP/texts/en_US.lang': 'demo.progress=%1 of %2\n' },
    });
    const player = world.join();
    const values = { rawtext: [{ score: { name: '*', objective: 'points' } }, { text: '"ten"  @a' }] };

    world.runCommand(
        `titleraw @a actionbar ${JSON.stringify({ rawtext: [{ translate: 'demo.progress', with: values }] })}`,
    );

    expect(world.getMessages(player, 'actionbar')).toEqual(['7 of "ten"  @a']);
});

it('plays a sound only to the selected players', () => {
    const world = createDemoWorld();
    const alex = world.join('Alex');
    const sam = world.join('Sam', { position: [50, 64, 0] });

    world.runCommand('playsound random.orb @a[r=16] ~ ~ ~', alex);

    expect([world.getSounds(alex), world.getSounds(sam)]).toEqual([['random.orb'], []]);
});

it.each([
    [1, [{ name: 'speed', seconds: 2, amplifier: 1 }]],
    [2, []],
])('after %i s of a 2 s effect, lists %j', (seconds, expected) => {
    const world = createDemoWorld();
    const player = world.join();
    world.runCommand('effect @a speed 2 1');

    world.runSeconds(seconds);

    expect(world.getEffects(player)).toEqual(expected);
});

it.each([
    ['minecraft:grass_block', true],
    ['minecraft:water', false],
])('spreadplayers over %s moves the entity: %s', (groundBlockId, expected) => {
    const world = createDemoWorld({ groundBlockId });
    const marker = world.spawn('demo:marker');

    world.runCommand('spreadplayers 100 0 1 5 @e');

    expect(marker.position[0] >= 95).toBe(expected);
});

it('fills only the blocks that it is told to replace', () => {
    const world = createDemoWorld();
    world.setBlock([1, 64, 0], 'demo:ore');

    world.runCommand('fill 2 65 1 0 63 -1 glass replace demo:ore');

    expect(world.findBlocks('minecraft:glass')).toEqual([[1, 64, 0]]);
});

describe('structure load', () => {
    it.each([
        [[11, 63, 20], { typeId: 'minecraft:chest', states: { 'minecraft:cardinal_direction': 'east' } }],
        [[10, 63, 21], { typeId: 'minecraft:grass_block', states: {} }],
    ])('leaves %j as %j', (position, expected) => {
        const world = createDemoWorld();

        world.runCommand('structure load demo:hut 10 63 20');

        expect(world.getBlock(position)).toEqual(expected);
    });

    it.each([
        [true, [{ position: [10.5, 64, 21.5], tags: new Set(['demo.room']) }]],
        [false, []],
    ])('follows includeEntities %s', (includeEntities, expected) => {
        const world = createDemoWorld();

        world.runCommand(`structure load demo:hut 10 64 20 0_degrees none ${includeEntities} true`);

        expect(world.getEntities()).toMatchObject(expected);
    });

    it('fills a chest from its loot table once', () => {
        const world = createDemoWorld();
        const player = world.join();
        world.runCommand('structure load demo:hut 10 64 20');

        world.lootChest(player, [11, 64, 20]);
        world.lootChest(player, [11, 64, 20]);

        expect(world.getInventory(player)).toEqual({ 'minecraft:emerald': 2 });
    });
});

it.each([
    ['weather rain', 'does not model the command weather'],
    ['kill @a[name=Steve]', 'does not model the selector argument name'],
    ['kill @a[family=monster]', 'does not model the family monster of a vanilla entity'],
    ['give @a stick 1 2', 'does not model data in give'],
    ['execute anchored eyes run kill @a', 'does not model execute anchored'],
    ['structure load demo:hut 0 0 0 90_degrees', 'rotation 90_degrees'],
    ['function demo/missing', 'unknown function demo/missing'],
])('throws on %s', (line, expected) => {
    const world = createDemoWorld();
    world.join();

    expect(() => world.runCommand(line)).toThrow(expected);
});

it('throws when nested calls exceed 10,000 commands', () => {
    const world = createDemoWorld({
        tick: Array(100).fill('function demo/add_tags'),
        files: { 'BP/functions/demo/add_tags.mcfunction': 'tag @a add red\n'.repeat(100) },
    });

    expect(() => world.runTicks(1)).toThrow('one call may run 10000 commands');
});
