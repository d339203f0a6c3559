import { takeWhile } from 'es-toolkit/array/takeWhile';

import { VANILLA_RECIPES } from '@/core/catalog/items/vanillaRecipes';
import { createElementEdit } from '@/core/mod/elementEdits';
import type { Mod } from '@/core/mod/modSchema';
import { getMaxStackSize, isCraftable, type Craftable } from '@/core/mod/recipe/craftable';
import { haveSameInput } from '@/core/mod/recipe/haveSameInput';
import { hasIngredients } from '@/core/mod/recipe/ingredients';
import type { Recipe } from '@/core/mod/recipe/recipeSchema';
import type { MessageId } from '@/core/text/message';

import { createError, createWarning } from './createProblem';
import type { ElementProblem } from './problem';

export function checkRecipe(element: Craftable, mod: Mod): ElementProblem[] {
    const { recipe } = element;
    if (recipe === null) return [];
    if (!hasIngredients(recipe)) {
        return [{ ...createError('emptyRecipe', 'recipe'), fix: createFix(element, 'recipe.remove', null) }];
    }
    return [
        ...checkResultCount(element, recipe),
        ...checkDuplicate(element, recipe, mod),
        ...checkVanillaConflict(recipe),
    ];
}

function createFix({ id }: Craftable, labelId: MessageId, recipe: Recipe | null): ElementProblem['fix'] {
    return { labelId, edit: createElementEdit(id, isCraftable, (draft) => (draft.recipe = recipe)) };
}

function checkResultCount(element: Craftable, recipe: Recipe): ElementProblem[] {
    const maxStackSize = getMaxStackSize(element);
    if (recipe.resultCount <= maxStackSize) return [];
    return [
        {
            ...createError('resultCount', 'recipe'),
            values: { count: recipe.resultCount, max: maxStackSize },
            fix: createFix(element, 'problem.resultCount.fix', { ...recipe, resultCount: maxStackSize }),
        },
    ];
}

/** Reports a pair of equal recipes once, on the later element. */
function checkDuplicate(element: Craftable, recipe: Recipe, mod: Mod): ElementProblem[] {
    const duplicate = takeWhile(mod.elements, ({ id }) => id !== element.id).find(
        (other) => isCraftable(other) && other.recipe && haveSameInput(recipe, other.recipe),
    );
    if (!duplicate) return [];
    return [{ ...createError('duplicateRecipe', 'recipe'), values: { otherName: duplicate.displayName } }];
}

function checkVanillaConflict(recipe: Recipe): ElementProblem[] {
    if (!VANILLA_RECIPES.some((vanillaRecipe) => haveSameInput(recipe, vanillaRecipe))) return [];
    return [createWarning('vanillaRecipe', 'recipe')];
}
