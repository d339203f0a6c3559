import { placeHut } from './placeInWorld';

const LOCK_ID = 'test_000000:hut_lock0';
const KEY_ID = 'test_000000:hut_key0';
const LOCKED_HUT = '###### #.1.g# ###D##';
const GUARDED_HUT = '###### #.1.k# ###D##';

function approachLock(world, player) {
    const [x, y, z] = world.findBlocks(LOCK_ID)[0];
    world.move(player, [x - 0.5, y, z + 0.5]);
}

describe('a key door', () => {
    it('stays closed without its key', async () => {
        const { world, player } = await placeHut(LOCKED_HUT);

        approachLock(world, player);

        expect(world.findBlocks(LOCK_ID)).toHaveLength(2);
        expect(world.getMessages(player, 'actionbar')).toEqual(['Locked! You need: Gold Key (Hut)']);
    });

    it('stays closed with the key of another door', async () => {
        const { world, player } = await placeHut('###g### #.1.2.# ###D#r#');
        world.give(player, 'test_000000:hut_key1');

        approachLock(world, player);

        expect(world.findBlocks(LOCK_ID)).toHaveLength(2);
    });

    it('opens with its key and uses it up', async () => {
        const { world, player } = await placeHut(LOCKED_HUT);
        world.give(player, KEY_ID);

        approachLock(world, player);

        expect(world.findBlocks(LOCK_ID)).toEqual([]);
        expect(world.getInventory(player)).toEqual({});
    });
});

describe('a key', () => {
    it('is in its chest in addition to the loot', async () => {
        const { world, player } = await placeHut(LOCKED_HUT);

        expect(world.lootChest(player, world.findBlocks('minecraft:chest')[0])).toEqual({
            [KEY_ID]: 1,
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

        expect(world.getInventory(player)).toEqual({ [KEY_ID]: 1 });
    });
});
