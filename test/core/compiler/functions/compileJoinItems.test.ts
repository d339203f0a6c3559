import { range } from 'es-toolkit';

import { createTexturedBlock } from '@/core/mod/block/blockEdits';
import { createTexturedItem } from '@/core/mod/item/itemEdits';
import { createElementReference, createVanillaReference } from '@/core/mod/reference';
import { createPaintedMob } from '@/dev/samples/createPaintedMob';
import { buildElementsAddon, buildMechanicAddon, createTestMechanic, joinWorld } from '@/test/support/mechanicWorld';

const JOIN_ITEMS_ON = { givesItemsOnJoin: true };
const SWORD_ID = 'test_000000:flame_blade';

function receiveJoinItems(addon) {
    const { world, player } = joinWorld(addon);
    world.runSeconds(12);
    return { world, player };
}

it.each([
    ['necromancer', { 'test_000000:bone_king_spawn_egg': 4 }],
    ['shards', { 'test_000000:dragon_shard': 1, 'minecraft:zombie_spawn_egg': 16 }],
    ['nightWaves', { 'test_000000:battle_horn': 1 }],
    ['fireSword', { [SWORD_ID]: 1 }],
    ['trader', { 'test_000000:merchant_spawn_egg': 4, 'minecraft:emerald': 3 }],
])('hands out what %s needs', async (template, expectedInventory) => {
    const { world, player } = receiveJoinItems(await buildMechanicAddon(template, {}, JOIN_ITEMS_ON));

    expect(world.getInventory(player)).toEqual(expectedInventory);
});

it('names the mod and says how to start each mechanic', async () => {
    const { world, player } = receiveJoinItems(await buildMechanicAddon('rule', {}, JOIN_ITEMS_ON));

    expect(world.getMessages(player, 'chat')).toEqual([
        'Test Mod is on. Have fun!',
        'My Own Rule: use Magic Staff and see what happens.',
    ]);
});

it('gives and says nothing when the switch is off', async () => {
    const { world, player } = receiveJoinItems(await buildMechanicAddon('fireSword', {}, { givesItemsOnJoin: false }));

    expect(world.getInventory(player)).toEqual({});
    expect(world.getMessages(player)).toEqual([]);
});

it('does not replace a lost item after a reload', async () => {
    const { world, player } = receiveJoinItems(await buildMechanicAddon('fireSword', {}, JOIN_ITEMS_ON));
    world.runCommand(`clear @a ${SWORD_ID}`);

    world.reload();
    world.runSeconds(6);

    expect(world.getInventory(player)).toEqual({});
});

it('hands out only what the player lacks after an update', async () => {
    const { world, player } = receiveJoinItems(await buildMechanicAddon('fireSword', {}, JOIN_ITEMS_ON));
    const updatedAddon = await buildElementsAddon(
        (context) => [...createTestMechanic('fireSword', context), ...createTestMechanic('healingTotem', context)],
        { ...JOIN_ITEMS_ON, version: [1, 0, 1] },
    );

    world.updateAddon(updatedAddon);
    world.runSeconds(6);

    expect(world.getInventory(player)).toEqual({ [SWORD_ID]: 1, 'test_000000:totem': 1 });
});

it('withholds an item that is a reward', async () => {
    const addon = await buildElementsAddon((context) => {
        const sword = createTexturedItem('sword', 'flameBlade', context);
        const reward = { item: createElementReference(sword.id), count: 1 };
        return [sword, ...createTestMechanic('hunt', context, { reward })];
    }, JOIN_ITEMS_ON);

    const { world, player } = receiveJoinItems(addon);

    expect(world.getInventory(player)).toEqual({ 'minecraft:zombie_spawn_egg': 16 });
});

it('hands out the last 27 of 30 stacks', async () => {
    const createSwords = (context) => range(30).map(() => createTexturedItem('sword', 'flameBlade', context));

    const { world, player } = receiveJoinItems(await buildElementsAddon(createSwords, JOIN_ITEMS_ON));

    const itemIds = Object.keys(world.getInventory(player));
    expect(itemIds).toHaveLength(27);
    expect(itemIds).toContain('test_000000:flame_blade_30');
});

it('hands out one of each item and 16 of each block', async () => {
    const createElements = (context) => [
        { ...createTexturedItem('food', 'burger', context), displayName: 'Snack' },
        { ...createTexturedBlock('ore', context), displayName: 'Rock' },
    ];

    const { world, player } = receiveJoinItems(await buildElementsAddon(createElements, JOIN_ITEMS_ON));

    expect(world.getInventory(player)).toEqual({ 'test_000000:snack': 1, 'test_000000:rock': 16 });
});

it("hands out enough of the mod's own item for the first trade", async () => {
    const addon = await buildElementsAddon((context) => {
        const coin = { ...createTexturedItem('token', 'coin', context), displayName: 'Coin' };
        const cost = { item: createElementReference(coin.id), count: 5 };
        const trades = [{ costs: [cost], result: { item: createVanillaReference('cake'), count: 1 } }];
        return [coin, ...createTestMechanic('trader', context, { trades })];
    }, JOIN_ITEMS_ON);

    const { world, player } = receiveJoinItems(addon);

    expect(world.getInventory(player)['test_000000:coin']).toBe(5);
});

describe('a tameable mob', () => {
    function buildDragonAddon(fields = {}) {
        return buildElementsAddon((context) => [createPaintedMob('dragon', context, fields)], JOIN_ITEMS_ON);
    }

    it.each([
        ['cooked_beef', 32],
        ['diamond_sword', 1],
    ])('comes with one slot of its tame item %s', async (itemName, expectedCount) => {
        const { world, player } = receiveJoinItems(
            await buildDragonAddon({ tameItem: createVanillaReference(itemName) }),
        );

        expect(world.getInventory(player)[`minecraft:${itemName}`]).toBe(expectedCount);
    });

    it('comes with a chat line on how to tame it', async () => {
        const { world, player } = receiveJoinItems(
            await buildDragonAddon({ tameItem: createVanillaReference('apple') }),
        );

        expect(world.getMessages(player, 'chat')).toContain(
            'Dragon: feed it Apple until you see hearts, and it’s yours.',
        );
    });
});
