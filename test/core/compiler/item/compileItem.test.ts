import { ITEM_TYPES } from '@/core/mod/item/itemSchema';
import { modSchema } from '@/core/mod/modSchema';
import { createShapedRecipe } from '@/core/mod/recipe/createRecipe';
import { createElementReference, createVanillaReference } from '@/core/mod/reference';
import { SAMPLE_FACTORIES } from '@/dev/samples/sampleFactories';
import { buildItemAddon, createTestItem } from '@/test/support/itemFixtures';
import { buildElementsAddon, buildMechanicAddon, createTestMechanic } from '@/test/support/mechanicWorld';
import { readAddon } from '@/test/support/readAddon';
import { buildSampleAddon, createTestSample } from '@/test/support/testSample';
import { validateAddon } from '@/test/support/validateAddon';

async function compileComponents(itemType, overrides = {}) {
    const { behaviorPack } = readAddon(await buildItemAddon(itemType, overrides));
    return behaviorPack.readJson(`items/test_000000_${itemType}.json`)['minecraft:item'].components;
}

describe('the all-items sample', () => {
    it('exports without findings', async () => {
        expect(validateAddon(await buildSampleAddon(SAMPLE_FACTORIES['all-items']()))).toEqual([]);
    });

    it('passes through the schema unchanged', () => {
        const { mod } = SAMPLE_FACTORIES['all-items']();

        expect(modSchema.parse(mod)).toEqual(mod);
    });
});

it.each([
    ['minimum', { durability: 1, attackDamage: 0, miningSpeed: 1, armorPoints: 0, nutrition: 1 }],
    ['maximum', { durability: 5000, attackDamage: 100, miningSpeed: 50, armorPoints: 20, nutrition: 20 }],
])('exports every type without findings with each slider at its %s', async (_limit, overrides) => {
    const sample = createTestSample((context) =>
        ITEM_TYPES.map((itemType) => createTestItem(itemType, context, overrides)),
    );

    expect(validateAddon(await buildSampleAddon(sample))).toEqual([]);
});

it.each(['helmet', 'shard', 'staff', 'food'])('ships no script for a plain %s', async (itemType) => {
    const { behaviorPack } = readAddon(await buildItemAddon(itemType));

    expect(behaviorPack.paths).not.toContain('scripts/main.js');
});

it('writes the damage unchanged', async () => {
    const components = await compileComponents('sword', { attackDamage: 12 });

    expect(components['minecraft:damage']).toEqual({ value: 12 });
});

it('writes the glint', async () => {
    const components = await compileComponents('token', { hasGlint: true });

    expect(components['minecraft:glint']).toBe(true);
});

it('makes a shovel mine shovel blocks at the chosen speed', async () => {
    const components = await compileComponents('shovel', { miningSpeed: 20 });

    expect(components['minecraft:digger'].destroy_speeds).toEqual([
        { block: { tags: "q.any_tag('minecraft:is_shovel_item_destructible')" }, speed: 20 },
    ]);
});

it('repairs with the main ingredient even when sticks outnumber it', async () => {
    const recipe = createShapedRecipe(['E', 'S', 'S'], {
        E: createVanillaReference('emerald'),
        S: createVanillaReference('stick'),
    });

    const components = await compileComponents('shovel', { recipe });

    expect(components['minecraft:repairable'].repair_items.at(-1).items).toEqual(['minecraft:emerald']);
});

it('gives a drink the drinking animation', async () => {
    const components = await compileComponents('food', { useAnimation: 'drink' });

    expect(components['minecraft:use_animation']).toBe('drink');
});

it('lets a full player eat a food that starts a rule', async () => {
    const addon = await buildElementsAddon((context) => {
        const food = createTestItem('food', context);
        const trigger = { event: 'foodEaten', subject: createElementReference(food.id) };
        return [food, ...createTestMechanic('rule', context, { trigger })];
    });

    const { components } = readAddon(addon).behaviorPack.readJson('items/test_000000_food.json')['minecraft:item'];

    expect(components['minecraft:food'].can_always_eat).toBe(true);
});

it('binds the plate of a shield to the hand that holds it', async () => {
    const { resourcePack } = readAddon(await buildItemAddon('shield'));

    expect(resourcePack.readJson('models/entity/test_000000_shield.json')['minecraft:geometry'][0].bones).toMatchObject(
        [{ name: 'shield', binding: 'q.item_slot_to_bone_name(c.item_slot)' }],
    );
});

it.each([
    ['helmet', 'slot.armor.head'],
    ['chestplate', 'slot.armor.chest'],
    ['leggings', 'slot.armor.legs'],
    ['boots', 'slot.armor.feet'],
])('puts the protection of the %s in %s', async (itemType, slot) => {
    const components = await compileComponents(itemType, { armorPoints: 5 });

    expect(components['minecraft:wearable']).toEqual({ slot, protection: 5 });
});

it.each([
    ['rule', 'magic_staff', true],
    ['healingTotem', 'totem', true],
    ['nightWaves', 'battle_horn', true],
    ['fireSword', 'flame_blade', undefined],
])('%s sets the touch button of %s to %s', async (template, itemName, expectedValue) => {
    const { behaviorPack } = readAddon(await buildMechanicAddon(template));

    const { components } = behaviorPack.readJson(`items/test_000000_${itemName}.json`)['minecraft:item'];

    expect(components['minecraft:interact_button']).toBe(expectedValue);
});
