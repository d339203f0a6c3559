import { compact } from 'es-toolkit';

import type { FieldReference, Reference } from '@/core/mod/reference';

import type { Recipe } from './recipeSchema';

/** Lists one reference per filled slot of the recipe's current mode. */
export function listIngredients({ mode, grid, furnaceInput }: Recipe): Reference[] {
    return compact(mode === 'furnace' ? [furnaceInput] : grid);
}

export function listRecipeReferences(recipe: Recipe | null): FieldReference[] {
    return recipe ? listIngredients(recipe).map((reference) => ({ field: 'recipe', reference })) : [];
}
