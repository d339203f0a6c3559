import { placeInWorld } from './placeInWorld';
import { createTestStructure } from '../../../support/createTestStructure';

const LOCK = 'test_000000:hut_lock0';
const KEY = 'test_000000:hut_key0';
const LOCKED_HUT = '###### #.1.g# ###D##';
const ZOMBIE_HUT = '### #z# #D#';
const GUARDED_HUT = '###### #.1.k# ###D##';

function placeHut(grid, { legend = {}, ...options } = {}) {
    return placeInWorld(() => [createTestStructure([grid], { legend })], 'hut', options);
}

function approachLock(world, player) {
    const [x, y, z] = world.findBlocks(LOCK)[0];
    world.move(player, [x - 0.5, y, z + 0.5]);
}

describe('the placer', () => {
    it.each([
        [0, [0, 64, 3]],
        [90, [-3, 64, 0]],
        [180, [0, 64, -3]],
        [-90, [3, 64, 0]],
    ])('puts the entrance in front of a player with yaw %d', async (yaw, expectedPosition) => {
        const { world } = await placeHut('### #.# #D#', { yaw });

        expect(world.getBlock(expectedPosition).typeId).toBe('minecraft:wooden_door');
    });

    it('turns an entrance in a side wall towards the player', async () => {
        const { world } = await placeHut('### #.D ###');

        expect(world.getBlock([0, 64, 3]).typeId).toBe('minecraft:wooden_door');
    });

    it('builds once at a yaw between two directions', async () => {
        const { world } = await placeHut('### #.# #D#', { yaw: 45 });

        expect(world.findBlocks('minecraft:wooden_door')).toHaveLength(2);
    });
});

describe('residents', () => {
    it('spawn in their room', async () => {
        const { world } = await placeHut(ZOMBIE_HUT);

        world.runSeconds(3);

        expect(world.getEntities('minecraft:zombie')[0].position).toEqual([0.5, 64, 4.5]);
    });

    it('spawn once, even after a reload', async () => {
        const { world } = await placeHut(ZOMBIE_HUT);

        world.runSeconds(3);
        world.reload();
        world.runSeconds(3);

        expect(world.getEntities('minecraft:zombie')).toHaveLength(2);
    });

    it('wait until a player is near', async () => {
        const { world, player } = await placeHut(ZOMBIE_HUT);

        world.move(player, [100, 64, 0]);
        world.runSeconds(3);

        expect(world.getEntities('minecraft:zombie')).toEqual([]);
    });

    it('wait on Peaceful if they are hostile', async () => {
        const { world } = await placeHut(ZOMBIE_HUT, { difficulty: 'Peaceful' });

        world.runSeconds(3);

        expect(world.getEntities('minecraft:zombie')).toEqual([]);
    });

    it('spawn from the markers in the structure file', async () => {
        const { world, player } = await placeHut(ZOMBIE_HUT);
        world.move(player, [100, 64, 0]);

        world.runCommand('structure load test_000000:hut_south 100 63 2');
        world.runSeconds(3);

        expect(world.getEntities('minecraft:zombie')[0].position).toEqual([102.5, 64, 4.5]);
    });
});

describe('a key door', () => {
    it('stays closed without its key', async () => {
        const { world, player } = await placeHut(LOCKED_HUT);

        approachLock(world, player);

        expect(world.findBlocks(LOCK)).toHaveLength(2);
        expect(world.getMessages(player, 'actionbar')).toEqual(['Locked! You need: Gold Key (Hut)']);
    });

    it('stays closed with the key of another door', async () => {
        const { world, player } = await placeHut('###g### #.1.2.# ###D#r#');
        world.give(player, 'test_000000:hut_key1');

        approachLock(world, player);

        expect(world.findBlocks(LOCK)).toHaveLength(2);
    });

    it('opens with its key and uses it up', async () => {
        const { world, player } = await placeHut(LOCKED_HUT);
        world.give(player, KEY);

        approachLock(world, player);

        expect(world.findBlocks(LOCK)).toEqual([]);
        expect(world.getInventory(player)).toEqual({});
    });
});

describe('a key', () => {
    it('is in its chest in addition to the loot', async () => {
        const { world, player } = await placeHut(LOCKED_HUT);

        expect(world.lootChest(player, world.findBlocks('minecraft:chest')[0])).toEqual({
            [KEY]: 1,
            'minecraft:diamond': 3,
        });
    });

    it('is not given while its holder walks around', async () => {
        const { world, player } = await placeHut(GUARDED_HUT);
        world.runSeconds(3);
        const [skeleton] = world.getEntities('minecraft:skeleton');

        world.move(skeleton, [5, 64, 4]);
        world.move(skeleton, [10, 64, 4]);
        world.runSeconds(1);

        expect(world.getInventory(player)).toEqual({});
    });

    it('is given once when its holder dies', async () => {
        const { world, player } = await placeHut(GUARDED_HUT);
        world.runSeconds(3);

        world.kill(world.getEntities('minecraft:skeleton')[0]);
        world.runSeconds(3);

        expect(world.getInventory(player)).toEqual({ [KEY]: 1 });
    });
});

describe('a hidden trap', () => {
    it('poisons the player who steps on it', async () => {
        const { world, player } = await placeHut('### #x# #D#');

        world.stepOnBlock(player, [0, 63, 4]);

        expect(world.getEffects(player)).toEqual([{ name: 'poison', seconds: 6, amplifier: 0 }]);
    });

    it('fires once while the player stands on it', async () => {
        const { world, player } = await placeHut('### #x# #D#');

        world.stepOnBlock(player, [0, 63, 4]);
        world.runSeconds(2);

        expect(world.getMessages(player, 'actionbar')).toEqual(['It’s a trap! Poison']);
    });

    it('becomes floor after its ambush', async () => {
        const { world, player } = await placeHut('### #x# #D#', { legend: { x: { type: 'trap', kind: 'ambush' } } });

        world.stepOnBlock(player, [0, 63, 4]);

        expect(world.getEntities('minecraft:zombie')).toHaveLength(2);
        expect(world.getBlock([0, 63, 4]).typeId).toBe('minecraft:spruce_planks');
    });
});
