import { VANILLA_BLOCK_NAMES, VANILLA_NON_BLOCK_NAMES } from '@/assets/generated/vanillaItemNames';
import { createFurnaceRecipe, createShapedRecipe } from '@/core/mod/recipe/createRecipe';
import type { Recipe } from '@/core/mod/recipe/recipeSchema';
import { createVanillaReference } from '@/core/mod/reference';

// In a pattern, M is the material and S is a stick.
const TOOL_PATTERNS = {
    sword: ['M', 'M', 'S'],
    axe: ['MM', 'MS', ' S'],
    pickaxe: ['MMM', ' S', ' S'],
    shovel: ['M', 'S', 'S'],
    hoe: ['MM', ' S', ' S'],
};
const ARMOR_PATTERNS = {
    helmet: ['MMM', 'M M'],
    chestplate: ['M M', 'MMM', 'MMM'],
    leggings: ['MMM', 'M M', 'M M'],
    boots: ['M M', 'M M'],
};
const STORAGE_PATTERNS = { block: ['MMM', 'MMM', 'MMM'] };

const MINERALS = ['copper_ingot', 'iron_ingot', 'gold_ingot', 'diamond'];
const PLANKS = VANILLA_BLOCK_NAMES.filter((name) => name.endsWith('_planks'));

const SMELTABLE_PATTERN =
    /_(ore|log)$|^(copper|iron|golden|chainmail)_(sword|axe|pickaxe|shovel|hoe|helmet|chestplate|leggings|boots)$/;
const SMELTABLE_NAMES = [
    ...['raw_copper', 'raw_iron', 'raw_gold', 'ancient_debris', 'clay', 'clay_ball', 'wet_sponge'],
    ...['beef', 'chicken', 'cod', 'mutton', 'porkchop', 'rabbit', 'salmon', 'potato', 'chorus_fruit', 'kelp', 'cactus'],
    ...['cobblestone', 'stone', 'stone_bricks', 'sand', 'red_sand', 'sandstone', 'netherrack', 'oak_leaves'],
    ...[...VANILLA_BLOCK_NAMES, ...VANILLA_NON_BLOCK_NAMES].filter((name) => SMELTABLE_PATTERN.test(name)),
];

/** The inputs of the game's own recipes that a user is most likely to repeat. The list is not complete. */
export const VANILLA_RECIPES: Recipe[] = [
    ...createRecipes(TOOL_PATTERNS, [...MINERALS, ...PLANKS, 'cobblestone', 'cobbled_deepslate', 'blackstone']),
    ...createRecipes(ARMOR_PATTERNS, [...MINERALS, 'leather']),
    ...createRecipes(STORAGE_PATTERNS, [...MINERALS, 'emerald', 'netherite_ingot', 'redstone', 'lapis_lazuli', 'coal']),
    ...SMELTABLE_NAMES.map((name) => createFurnaceRecipe(createVanillaReference(name))),
];

function createRecipes(patterns: Record<string, string[]>, materialNames: string[]): Recipe[] {
    return Object.values(patterns).flatMap((pattern) =>
        materialNames.map((name) =>
            createShapedRecipe(pattern, { M: createVanillaReference(name), S: createVanillaReference('stick') }),
        ),
    );
}
