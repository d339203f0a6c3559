import { isEqual } from 'es-toolkit/predicate/isEqual';
import { useState } from 'react';

import { useOpenMod } from '@/context/OpenModContext';
import { isCraftable, type Craftable } from '@/core/mod/recipe/craftable';
import { createEmptyRecipe } from '@/core/mod/recipe/createRecipe';
import { selectFilledMode } from '@/core/mod/recipe/ingredients';
import type { Recipe } from '@/core/mod/recipe/recipeSchema';
import { useEditElement } from '@/hooks/mutations/useEditElement';

type CraftingMode = Exclude<Recipe['mode'], 'furnace'>;

/**
 * The recipe on screen, whose mode can be empty. The element gets it in a mode that has ingredients, or gets no recipe,
 * so that leaving the screen at any moment never blocks Play.
 */
export function useRecipeDraft(element: Craftable) {
    const { editElement } = useEditElement(useOpenMod().id, element.id, isCraftable);
    const [draft, setDraft] = useState(createEmptyRecipe);
    const [lastCraftingMode, setLastCraftingMode] = useState<CraftingMode>('shaped');
    // An empty draft yields to the element's recipe, which Undo can restore from an earlier visit to the screen.
    const isDraftEmpty = selectFilledMode(draft, ['shaped', 'furnace']) === null;
    const recipe = isDraftEmpty && element.recipe ? element.recipe : draft;
    const craftingMode = recipe.mode === 'furnace' ? lastCraftingMode : recipe.mode;

    function setRecipe(changedRecipe: Recipe): void {
        const { mode } = changedRecipe;
        setDraft(changedRecipe);
        setLastCraftingMode(mode === 'furnace' ? craftingMode : mode);

        const filledRecipe = selectFilledMode(changedRecipe, [mode, craftingMode, 'furnace']);
        editElement((elementDraft) => {
            if (!isEqual(elementDraft.recipe, filledRecipe)) elementDraft.recipe = filledRecipe;
        });
    }

    return { recipe, craftingMode, setRecipe };
}
