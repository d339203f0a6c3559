import Eraser from 'lucide-react-native/icons/eraser';
import Trash from 'lucide-react-native/icons/trash';

import { showUndoToast } from '@/components/ui/toasts';
import { createEmptyRecipe } from '@/core/mod/recipe/createRecipe';
import { hasIngredients } from '@/core/mod/recipe/ingredients';
import type { Recipe } from '@/core/mod/recipe/recipeSchema';
import type { MessageId } from '@/core/text/message';
import { useTranslate } from '@/hooks/useTranslate';
import { MenuSheet, type MenuItem } from '@/sheets/MenuSheet';

type RecipeMenuSheetProps = {
    recipe: Recipe;
    /** True if the element has a recipe, which can be in another mode than `recipe`. */
    isRemovable: boolean;
    onChange: (recipe: Recipe) => void;
    /** Called after the recipe has been removed. */
    onRemove: () => void;
    onClose: () => void;
};

export function RecipeMenuSheet({ recipe, isRemovable, onChange, onRemove, onClose }: RecipeMenuSheetProps) {
    const translate = useTranslate();

    function clearSlots(toastId: MessageId): void {
        const { grid, furnaceInput } = createEmptyRecipe();
        onChange({ ...recipe, grid, furnaceInput });
        showUndoToast(translate(toastId), () => onChange(recipe));
    }

    function removeRecipe(): void {
        clearSlots('recipe.removed');
        onRemove();
    }

    const items: MenuItem[] = [
        {
            label: translate('recipe.clear'),
            icon: Eraser,
            isDisabled: !hasIngredients(recipe),
            onSelect: () => clearSlots('recipe.cleared'),
        },
        {
            label: translate('recipe.remove'),
            icon: Trash,
            isDestructive: true,
            isDisabled: !isRemovable,
            onSelect: removeRecipe,
        },
    ];

    return <MenuSheet title={translate('recipe.title')} items={items} onClose={onClose} />;
}
