import { buildItemAddon } from '@/test/support/itemFixtures';
import { createWorld } from '@/test/support/simulator/createWorld';

function mineBlocks(world, player, blockCount) {
    for (let x = 0; x < blockCount; x++) world.breakBlock(player, [x, 63, 2]);
}

async function joinWithItem(itemType, holdOptions = {}) {
    const world = createWorld([await buildItemAddon(itemType, { durability: 500 })]);
    const player = world.join();
    world.hold(player, `test_000000:${itemType}`, holdOptions);
    return { world, player };
}

it.each(['axe', 'pickaxe', 'shovel', 'sword'])('the %s loses 1 durability for a mined block', async (itemType) => {
    const { world, player } = await joinWithItem(itemType);

    mineBlocks(world, player, 1);

    expect(world.getEquipment(player).damage).toBe(1);
});

it('a tool breaks on its last use', async () => {
    const { world, player } = await joinWithItem('pickaxe', { damage: 499 });

    mineBlocks(world, player, 1);

    expect(world.getEquipment(player)).toBeUndefined();
    expect(world.getSounds()).toEqual(['random.break']);
});

it('a tool does not wear in Creative', async () => {
    const { world, player } = await joinWithItem('pickaxe');
    world.setGameMode(player, 'Creative');

    mineBlocks(world, player, 1);

    expect(world.getEquipment(player).damage).toBe(0);
});

it('Unbreaking III leaves about a quarter of the wear', async () => {
    const { world, player } = await joinWithItem('pickaxe', { enchantments: { unbreaking: 3 } });

    mineBlocks(world, player, 400);

    expect(world.getEquipment(player).damage).toBeGreaterThan(50);
    expect(world.getEquipment(player).damage).toBeLessThan(150);
});

it.each([
    ['sword', 1],
    ['axe', 2],
])('a hit costs the %s %d durability', async (itemType, expectedDamage) => {
    const { world, player } = await joinWithItem(itemType);

    world.hit(player, world.spawn('minecraft:zombie'));

    expect(world.getEquipment(player).damage).toBe(expectedDamage);
});
