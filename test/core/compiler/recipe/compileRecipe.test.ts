import { createFurnaceRecipe, createShapedRecipe, createShapelessRecipe } from '@/core/mod/recipe/createRecipe';
import { createVanillaReference } from '@/core/mod/reference';
import { buildItemAddon } from '@/test/support/itemFixtures';
import { readAddon } from '@/test/support/readAddon';

const BONE = createVanillaReference('bone');
const STICK = createVanillaReference('stick');

async function compileTestRecipe(recipe, itemType = 'token') {
    const { behaviorPack } = readAddon(await buildItemAddon(itemType, { recipe }));
    return behaviorPack.readJson(`recipes/test_000000_${itemType}.json`)[`minecraft:recipe_${recipe.mode}`];
}

it.each([
    ['the right-hand column', ['  b', '  b', '  s'], ['A', 'A', 'B']],
    ['the bottom right corner', ['', ' b', ' ss'], ['A ', 'BB']],
    ['opposite corners', ['b', '', '  s'], ['A  ', '   ', '  B']],
])('trims a pattern in %s to its bounding box', async (_position, pattern, expectedPattern) => {
    const recipe = await compileTestRecipe(createShapedRecipe(pattern, { b: BONE, s: STICK }));

    expect(recipe.pattern).toEqual(expectedPattern);
});

it('unlocks a crafting recipe from the start', async () => {
    const recipe = await compileTestRecipe(createShapedRecipe(['b'], { b: BONE }));

    expect(recipe.unlock).toEqual({ context: 'AlwaysUnlocked' });
});

it('lists a shapeless ingredient once per cell', async () => {
    const recipe = await compileTestRecipe(createShapelessRecipe([BONE, BONE]));

    expect(recipe.ingredients).toEqual([{ item: 'minecraft:bone' }, { item: 'minecraft:bone' }]);
});

it.each([
    [1, 'test_000000:token'],
    [4, { item: 'test_000000:token', count: 4 }],
])('writes the furnace output for a count of %d', async (resultCount, expectedOutput) => {
    const recipe = await compileTestRecipe({ ...createFurnaceRecipe(BONE), resultCount });

    expect(recipe.output).toEqual(expectedOutput);
});

it('also cooks food in smokers and on campfires', async () => {
    const recipe = await compileTestRecipe(createFurnaceRecipe(BONE), 'food');

    expect(recipe.tags).toEqual(['furnace', 'smoker', 'campfire', 'soul_campfire']);
});
