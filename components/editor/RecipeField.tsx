import { router } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';

import { RecipeDiagram } from '@/components/common/RecipeDiagram';
import { getRecipeRoute } from '@/components/shell/navigation';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { useOpenMod } from '@/context/OpenModContext';
import { isCraftable, type Craftable } from '@/core/mod/recipe/craftable';
import { createEmptyRecipe } from '@/core/mod/recipe/createRecipe';
import { hasIngredients } from '@/core/mod/recipe/ingredients';
import { useEditElement } from '@/hooks/mutations/useEditElement';
import { useTranslate } from '@/hooks/useTranslate';
import { useWindowSizeClass } from '@/hooks/useWindowSizeClass';

import { FormField } from './EditorForm';

type RecipeFieldProps = { element: Craftable };

/** Shows the recipe of an item or a block, and opens the Recipe screen. */
export function RecipeField({ element }: RecipeFieldProps) {
    const translate = useTranslate();
    const { isWide } = useWindowSizeClass();
    const modId = useOpenMod().id;
    const { setFields } = useEditElement(modId, element.id, isCraftable);
    const hasRecipe = element.recipe !== null;
    const recipe = element.recipe ?? createEmptyRecipe();
    const openRecipe = () => router.navigate(getRecipeRoute(modId, element.id));

    return (
        <FormField name="recipe">
            <Card>
                <Button
                    label={translate(hasRecipe ? 'recipe.edit' : 'recipe.add')}
                    icon={hasRecipe ? Pencil : Plus}
                    variant="primary"
                    size="small"
                    onPress={openRecipe}
                />
                {hasRecipe && !hasIngredients(recipe) && (
                    <Button
                        label={translate('recipe.remove')}
                        icon={Trash}
                        size="small"
                        onPress={() => setFields({ recipe: null })}
                    />
                )}
                <RecipeDiagram
                    recipe={recipe}
                    result={element}
                    slotSize={isWide ? 72 : 48}
                    resultCaption={
                        <AppText variant="label">
                            {translate('recipe.resultCount.value', { count: recipe.resultCount })}
                        </AppText>
                    }
                    onSlotPress={openRecipe}
                />
            </Card>
            {!hasRecipe && <Notice tone="info" text={translate('recipe.none')} />}
        </FormField>
    );
}
