import Eraser from 'lucide-react-native/icons/eraser';
import Trash from 'lucide-react-native/icons/trash';

import { navigateBack } from '@/components/shell/navigation';
import { showUndoToast } from '@/components/ui/toasts';
import { createEmptyRecipe } from '@/core/mod/recipe/createRecipe';
import { listIngredients } from '@/core/mod/recipe/ingredients';
import type { Recipe } from '@/core/mod/recipe/recipeSchema';
import { useTranslate } from '@/hooks/useTranslate';

import { MenuSheet, type MenuItem } from './MenuSheet';

type RecipeMenuSheetProps = { recipe: Recipe | null; onChange: (recipe: Recipe | null) => void; onClose: () => void };

export function RecipeMenuSheet({ recipe, onChange, onClose }: RecipeMenuSheetProps) {
    const translate = useTranslate();

    function clearSlots(): void {
        const { grid, furnaceInput } = createEmptyRecipe();
        onChange(recipe && { ...recipe, grid, furnaceInput });
        showUndoToast(translate('recipe.cleared'), () => onChange(recipe));
    }

    function removeRecipe(): void {
        onChange(null);
        navigateBack();
        showUndoToast(translate('recipe.removed'), () => onChange(recipe));
    }

    const items: MenuItem[] = [
        {
            label: translate('recipe.clear'),
            icon: Eraser,
            isDisabled: listIngredients(recipe).length === 0,
            onSelect: clearSlots,
        },
        {
            label: translate('recipe.remove'),
            icon: Trash,
            isDestructive: true,
            isDisabled: recipe === null,
            onSelect: removeRecipe,
        },
    ];

    return <MenuSheet title={translate('recipe.title')} items={items} onClose={onClose} />;
}
