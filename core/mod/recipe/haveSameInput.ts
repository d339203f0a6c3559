import { listIngredients, trimGrid } from './ingredients';
import type { Recipe } from './recipeSchema';

type RecipeSignature = {
    /** The crafting station and the sorted ingredient ids. */
    ingredientKey: string;
    /** The trimmed pattern and its mirror image, or null if any arrangement matches. */
    patternKeys: string[] | null;
};

// Check compares every pair of recipes, so each immutable recipe is reduced to a signature only once.
const signatureCache = new WeakMap<Recipe, RecipeSignature>();

/** True if one arrangement of items satisfies both recipes, in which case the game makes only one of the results. */
export function haveSameInput(firstRecipe: Recipe, secondRecipe: Recipe): boolean {
    const first = getSignature(firstRecipe);
    const second = getSignature(secondRecipe);
    if (first.ingredientKey !== second.ingredientKey) return false;
    return !first.patternKeys || !second.patternKeys || second.patternKeys.includes(first.patternKeys[0]);
}

function getSignature(recipe: Recipe): RecipeSignature {
    const signature = signatureCache.get(recipe) ?? createSignature(recipe);
    signatureCache.set(recipe, signature);
    return signature;
}

function createSignature(recipe: Recipe): RecipeSignature {
    const station = recipe.mode === 'furnace' ? 'furnace' : 'craftingTable';
    const ingredientIds = listIngredients(recipe).map(({ id }) => id);
    return {
        ingredientKey: [station, ...ingredientIds.sort()].join(),
        patternKeys: recipe.mode === 'shaped' ? listPatternKeys(recipe.grid) : null,
    };
}

function listPatternKeys(grid: Recipe['grid']): string[] {
    const rows = trimGrid(grid).map((row) => row.map((cell) => cell?.id));
    const mirroredRows = rows.map((row) => row.toReversed());
    return [JSON.stringify(rows), JSON.stringify(mirroredRows)];
}
