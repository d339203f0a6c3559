import { COMMON_ITEM_NAMES_BY_CATEGORY } from '@/core/catalog/items/commonItems';
import { formatVanillaItemId, VANILLA_FOOD_IDS, VANILLA_ITEM_IDS } from '@/core/catalog/items/vanillaItems';
import { VANILLA_RECIPES } from '@/core/catalog/items/vanillaRecipes';
import { listIngredients } from '@/core/mod/recipe/ingredients';

it.each([
    [
        'common item',
        Object.values(COMMON_ITEM_NAMES_BY_CATEGORY).flatMap((names) => names.map((name) => `minecraft:${name}`)),
    ],
    ['food', [...VANILLA_FOOD_IDS]],
    ['ingredient of a vanilla recipe', VANILLA_RECIPES.flatMap(listIngredients).map(({ id }) => id)],
])('lists every %s as obtainable', (_list, itemIds) => {
    expect([...VANILLA_ITEM_IDS]).toEqual(expect.arrayContaining(itemIds));
});

it.each(['barrier', 'command_block', 'light_block_7', 'pig_spawn_egg', 'potion', 'bedrock'])(
    'leaves out %s',
    (name) => {
        expect(VANILLA_ITEM_IDS.has(`minecraft:${name}`)).toBe(false);
    },
);

it.each(['bed', 'banner'])('offers %s, whose variants differ only in colour', (name) => {
    expect(VANILLA_ITEM_IDS.has(`minecraft:${name}`)).toBe(true);
});

it.each([
    ['minecraft:copper_door', 'Copper Door'],
    ['minecraft:golden_rail', 'Powered Rail'],
])('names %s "%s"', (itemId, expectedName) => {
    expect(formatVanillaItemId(itemId)).toBe(expectedName);
});
