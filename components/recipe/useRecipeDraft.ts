import { isEqual } from 'es-toolkit';
import { useState } from 'react';

import { useOpenMod } from '@/context/OpenModContext';
import { isCraftable, type Craftable } from '@/core/mod/recipe/craftable';
import { createEmptyRecipe } from '@/core/mod/recipe/createRecipe';
import { selectFilledMode } from '@/core/mod/recipe/ingredients';
import type { Recipe } from '@/core/mod/recipe/recipeSchema';
import { useEditElement } from '@/hooks/mutations/useEditElement';

/**
 * The recipe on screen, whose mode can be empty. The element gets it in a mode that has ingredients, or gets no recipe,
 * so that leaving the screen at any moment never blocks Play.
 */
export function useRecipeDraft(element: Craftable) {
    const { editElement } = useEditElement(useOpenMod().id, element.id, isCraftable);
    const [recipe, setDraft] = useState(element.recipe ?? createEmptyRecipe());
    const [craftingMode, setCraftingMode] = useState(recipe.mode === 'furnace' ? 'shaped' : recipe.mode);

    function setRecipe(changedRecipe: Recipe): void {
        const { mode } = changedRecipe;
        setDraft(changedRecipe);
        if (mode !== 'furnace') setCraftingMode(mode);

        const filledRecipe = selectFilledMode(changedRecipe, [mode, craftingMode, 'furnace']);
        editElement((draft) => {
            if (!isEqual(draft.recipe, filledRecipe)) draft.recipe = filledRecipe;
        });
    }

    return { recipe, craftingMode, setRecipe };
}
