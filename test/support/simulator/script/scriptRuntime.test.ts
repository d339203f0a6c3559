import { buildScriptedAddon, createDemoWorld } from '../createDemoWorld';
import { createWorld } from '../createWorld';

/** Returns a script that sends the value of `expression` to every player's chat on each `event` of `signal`. */
function createReportingScript(signal, expression) {
    return `${signal}.subscribe((event) => {
        const message = { rawtext: [{ text: String(${expression}) }] };
        world.getDimension('overworld').runCommand('tellraw @a ' + JSON.stringify(message));
    });`;
}

it('reports initialSpawn on a join and not on a respawn', () => {
    const world = createDemoWorld({
        script: createReportingScript('world.afterEvents.playerSpawn', 'event.initialSpawn'),
    });
    const player = world.join();
    world.kill(player);

    world.respawn(player);

    expect(world.getMessages(player)).toEqual(['true', 'false']);
});

it('resets the state of imported modules on a reload', () => {
    const world = createDemoWorld({
        script: `import { counter } from './data.js';${createReportingScript('world.afterEvents.playerSpawn', '++counter.value')}`,
        files: { 'BP/scripts/data.js': 'export const counter = { value: 0 };' },
    });
    const player = world.join();

    world.reload();

    expect(world.getMessages(player)).toEqual(['1', '1']);
});

it.each([
    [false, 'minecraft:cow,true,true'],
    [true, 'minecraft:cow,false,true'],
])('reports a kill with isUnloaded %s as %s', (isUnloaded, expected) => {
    const fields =
        '[event.deadEntity.typeId, event.deadEntity.isValid, event.damageSource.damagingEntity instanceof Player]';
    const world = createDemoWorld({ script: createReportingScript('world.afterEvents.entityDie', fields) });
    const player = world.join();

    world.kill(world.spawn('minecraft:cow'), { attacker: player, isUnloaded });

    expect(world.getMessages(player)).toEqual([expected]);
});

it('reports a broken block through its permutation, because the block is already air', () => {
    const fields = '[event.brokenBlockPermutation.type.id, event.block.typeId]';
    const world = createDemoWorld({ script: createReportingScript('world.afterEvents.playerBreakBlock', fields) });
    const player = world.join();

    world.breakBlock(player, [1, 63, 0]);

    expect(world.getMessages(player)).toEqual(['minecraft:grass_block,minecraft:air']);
});

it('reports the last item of a stack as eaten', () => {
    const world = createDemoWorld({
        script: createReportingScript('world.afterEvents.itemCompleteUse', 'event.itemStack.typeId'),
    });
    const player = world.join();
    world.hold(player, 'demo:pie');

    world.eat(player);

    expect(world.getMessages(player)).toEqual(['demo:pie']);
});

it('passes the executor of scriptevent as sourceEntity', () => {
    const world = createDemoWorld({
        script: `world.afterEvents.entityHitEntity.subscribe(({ damagingEntity, hitEntity }) => {
            hitEntity.addTag('demo.target');
            damagingEntity.runCommand('execute as @e[tag=demo.target] run scriptevent demo:ignite 5');
            hitEntity.removeTag('demo.target');
        });
        system.afterEvents.scriptEventReceive.subscribe(
            ({ sourceEntity, message }) => sourceEntity.setOnFire(Number(message)),
            { namespaces: ['demo'] },
        );`,
    });
    const zombie = world.spawn('minecraft:zombie');

    world.hit(world.join(), zombie);

    expect(world.getFireSeconds(zombie)).toBe(5);
});

it('lets a deferred callback launch a projectile', () => {
    const world = createDemoWorld({
        script: `world.beforeEvents.itemUse.subscribe(({ source }) => system.run(() => {
            const arrow = source.dimension.spawnEntity('minecraft:arrow', source.getHeadLocation());
            const projectile = arrow.getComponent('minecraft:projectile');
            projectile.owner = source;
            projectile.shoot(source.getViewDirection());
        }));`,
    });
    const player = world.join('Alex', { yaw: 90 });
    world.hold(player, 'minecraft:stick');

    world.useItem(player);

    expect(world.getEntities('minecraft:arrow')).toMatchObject([{ owner: { name: 'Alex' }, velocity: [-1, 0, 0] }]);
});

it('gives an interval the time, the difficulty and the scoreboard', () => {
    const world = createDemoWorld({
        tick: ['scoreboard objectives add clock dummy'],
        script: `system.runInterval(() => {
            world.scoreboard.getObjective('clock')?.setScore(world.getDifficulty(), world.getTimeOfDay());
        }, 20);`,
    });
    world.setDifficulty('Peaceful');
    world.setTimeOfDay(13000);

    world.runTicks(59);

    expect(world.getScore('Peaceful', 'clock')).toBe(13040);
});

it.each([
    [true, 20],
    [false, 17],
])('lets entityHurt cancel the damage: sneaking %s leaves %i health', (isSneaking, expected) => {
    const world = createDemoWorld({
        script: `world.beforeEvents.entityHurt.subscribe((event) => {
            const offhand = event.hurtEntity.getComponent('equippable').getEquipment(EquipmentSlot.Offhand);
            event.cancel = event.hurtEntity.isSneaking && offhand.typeId === 'demo:sword';
        });`,
    });
    const player = world.join();
    world.hold(player, 'demo:sword', { slot: 'Offhand' });
    world.setSneaking(player, isSneaking);

    world.hit(world.spawn('demo:boss'), player);

    expect(player.health).toBe(expected);
});

describe('custom item components', () => {
    const createRegistration = (handlers) =>
        `system.beforeEvents.startup.subscribe(({ itemComponentRegistry }) =>
            itemComponentRegistry.registerCustomComponent('demo:custom', { ${handlers} }));`;

    it('passes the params of the item', () => {
        const world = createDemoWorld({
            itemComponents: { pie: { 'demo:custom': { effect: 'speed' } } },
            script: createRegistration('onConsume: ({ source }, { params }) => source.addEffect(params.effect, 200)'),
        });
        const player = world.join();
        world.hold(player, 'demo:pie');

        world.eat(player);

        expect(world.getEffects(player)).toEqual([{ name: 'speed', seconds: 10, amplifier: 0 }]);
    });

    it('lets a handler change the durability damage of a hit', () => {
        const world = createDemoWorld({
            itemComponents: { sword: { 'demo:custom': {} } },
            script: createRegistration('onBeforeDurabilityDamage(event) { event.durabilityDamage = 1; }'),
        });
        const player = world.join();
        world.hold(player, 'demo:sword');

        world.hit(player, world.spawn('minecraft:zombie'));

        expect(world.getEquipment(player).damage).toBe(1);
    });

    it.each([
        ['Survival', 3],
        ['Creative', 0],
    ])('changes a stack only when the script writes it back: %s gives damage %i', (gameMode, expected) => {
        const world = createDemoWorld({
            itemComponents: { sword: { 'demo:custom': {} } },
            script: createRegistration(`onMineBlock({ source, itemStack }) {
                const { level } = itemStack.getComponent('minecraft:enchantable').getEnchantment('unbreaking');
                itemStack.getComponent('minecraft:durability').damage += level;
                if (source.getGameMode() === GameMode.Creative) return;
                source.getComponent('minecraft:equippable').setEquipment(EquipmentSlot.Mainhand, itemStack);
            }`),
        });
        const player = world.join('Alex', { gameMode });
        world.hold(player, 'demo:sword', { enchantments: { unbreaking: 3 } });

        world.breakBlock(player, [1, 63, 0]);

        expect(world.getEquipment(player).damage).toBe(expected);
    });

    it('throws when no script registers a component', () => {
        expect(() => createDemoWorld({ itemComponents: { pie: { 'demo:custom': {} } } })).toThrow(
            'no script registers',
        );
    });

    it('throws when two add-ons register one identifier', () => {
        const addons = ['first', 'second'].map((namespace) =>
            buildScriptedAddon({ namespace, script: createRegistration('') }),
        );

        expect(() => createWorld(addons)).toThrow('demo:custom is already registered');
    });
});

it.each([
    ['world.getAllPlayers();', 'world.getAllPlayers is not available during early execution'],
    ["world.scoreboard.getObjective('clock');", 'not available during early execution'],
    ['world.afterEvents.weatherChange.subscribe(() => {});', 'does not model afterEvents.weatherChange'],
    ['setTimeout(() => {});', 'setTimeout is not defined'],
    ["import './missing.js';", 'imports ./missing.js, which is not in the pack'],
])('throws on the top-level statement %s', (script, expected) => {
    expect(() => createDemoWorld({ script })).toThrow(expected);
});

it.each([
    ["source.runCommand('kill @s')", 'Entity.runCommand is not allowed inside a before-event'],
    ["itemStack.getComponent('durability').damage = 1", 'damage is not allowed inside a before-event'],
    ['source.getVelocity()', 'does not model Player.getVelocity'],
    ["console.warn('rule failed')", 'the script logged: rule failed'],
])('throws on %s in a before-event, even though the script catches errors', (statement, expected) => {
    const world = createDemoWorld({
        script: `world.beforeEvents.itemUse.subscribe(({ source, itemStack }) => { try { ${statement}; } catch {} });`,
    });
    const player = world.join();
    world.hold(player, 'demo:sword');

    expect(() => world.useItem(player)).toThrow(expected);
});
