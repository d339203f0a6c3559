import { range } from 'es-toolkit';

import { createTexturedItem } from '@/core/mod/item/itemEdits';
import { createElementReference } from '@/core/mod/reference';

import { buildElementsAddon, buildMechanicAddon, createTestMechanic, joinWorld } from '../mechanic/mechanicWorld';

const JOIN_ITEMS_ON = { givesItemsOnJoin: true };
const SWORD_ID = 'test_000000:flame_blade';

function joinAndWait(addon) {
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
    const { world, player } = joinAndWait(await buildMechanicAddon(template, {}, JOIN_ITEMS_ON));

    expect(world.getInventory(player)).toEqual(expectedInventory);
});

it('names the mod and says how to start each mechanic', async () => {
    const { world, player } = joinAndWait(await buildMechanicAddon('rule', {}, JOIN_ITEMS_ON));

    expect(world.getMessages(player, 'chat')).toEqual([
        'Test Mod is on. Have fun!',
        'My Own Rule: use Magic Staff and see what happens.',
    ]);
});

it('gives and says nothing when the switch is off', async () => {
    const { world, player } = joinAndWait(await buildMechanicAddon('fireSword', {}, { givesItemsOnJoin: false }));

    expect(world.getInventory(player)).toEqual({});
    expect(world.getMessages(player)).toEqual([]);
});

it('does not replace a lost item after a reload', async () => {
    const { world, player } = joinAndWait(await buildMechanicAddon('fireSword', {}, JOIN_ITEMS_ON));
    world.runCommand(`clear @a ${SWORD_ID}`);

    world.reload();
    world.runSeconds(6);

    expect(world.getInventory(player)).toEqual({});
});

it('hands out only what the player lacks after an update', async () => {
    const { world, player } = joinAndWait(await buildMechanicAddon('fireSword', {}, JOIN_ITEMS_ON));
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

    const { world, player } = joinAndWait(addon);

    expect(world.getInventory(player)).toEqual({ 'minecraft:zombie_spawn_egg': 16 });
});

it('hands out the last 27 of 30 stacks', async () => {
    const createSwords = (context) => range(30).map(() => createTexturedItem('sword', 'flameBlade', context));

    const { world, player } = joinAndWait(await buildElementsAddon(createSwords, JOIN_ITEMS_ON));

    const itemIds = Object.keys(world.getInventory(player));
    expect(itemIds).toHaveLength(27);
    expect(itemIds).toContain('test_000000:flame_blade_30');
});
