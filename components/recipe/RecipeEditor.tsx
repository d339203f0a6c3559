import Check from 'lucide-react-native/icons/check';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { useState } from 'react';

import { ActionBar } from '@/components/shell/ActionBar';
import { AppHeader } from '@/components/shell/AppHeader';
import { navigateBack } from '@/components/shell/navigation';
import { Screen } from '@/components/shell/Screen';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { UnderlineTabs } from '@/components/ui/UnderlineTabs';
import { useOpenMod } from '@/context/OpenModContext';
import { isCraftable, type Craftable } from '@/core/mod/recipe/craftable';
import { createEmptyRecipe } from '@/core/mod/recipe/createRecipe';
import { listIngredients, listSlots, replaceSlot } from '@/core/mod/recipe/ingredients';
import type { Recipe } from '@/core/mod/recipe/recipeSchema';
import type { Reference } from '@/core/mod/reference';
import { useEditElement } from '@/hooks/mutations/useEditElement';
import { useTranslate } from '@/hooks/useTranslate';
import { ItemPickerSheet } from '@/sheets/ItemPickerSheet';
import { RecipeMenuSheet } from '@/sheets/RecipeMenuSheet';

import { IngredientPalette } from './IngredientPalette';
import { RecipeCard } from './RecipeCard';
import { RecipeProblem } from './RecipeProblem';

type RecipeEditorProps = { element: Craftable };

export function RecipeEditor({ element }: RecipeEditorProps) {
    const translate = useTranslate();
    const { setFields } = useEditElement(useOpenMod().id, element.id, isCraftable);
    const storedRecipe = element.recipe ?? createEmptyRecipe();
    const [shownMode, setShownMode] = useState(storedRecipe.mode);
    const recipe = { ...storedRecipe, mode: shownMode };
    const [craftingMode, setCraftingMode] = useState<Recipe['mode']>(
        recipe.mode === 'shapeless' ? 'shapeless' : 'shaped',
    );
    const [selectedItem, setSelectedItem] = useState<Reference | null>(null);
    const [pickerSlotIndex, setPickerSlotIndex] = useState<number | null>(null);
    const [isMenuOpen, setIsMenuOpen] = useState(false);
    const ingredients = listIngredients(recipe);

    const setRecipe = (changedRecipe: Recipe | null) => setFields({ recipe: changedRecipe });

    function changeMode(mode: Recipe['mode']): void {
        if (mode !== 'furnace') setCraftingMode(mode);
        setShownMode(mode);
        // A look at an empty tab must not replace a working recipe.
        if (listIngredients({ ...recipe, mode }).length > 0) setRecipe({ ...recipe, mode });
    }

    function fillSlot(slotIndex: number, item: Reference): void {
        setSelectedItem(item);
        setRecipe(replaceSlot(recipe, slotIndex, item));
    }

    function handleSlotPress(slotIndex: number): void {
        const slotItem = listSlots(recipe)[slotIndex];
        if (selectedItem && selectedItem.id !== slotItem?.id) fillSlot(slotIndex, selectedItem);
        else if (slotItem) setRecipe(replaceSlot(recipe, slotIndex, null));
        else setPickerSlotIndex(slotIndex);
    }

    return (
        <Screen
            header={
                <AppHeader
                    title={translate('recipe.title')}
                    action={
                        <IconButton
                            label={translate('common.moreActions', { name: translate('recipe.title') })}
                            icon={Ellipsis}
                            onPress={() => setIsMenuOpen(true)}
                        />
                    }
                />
            }
            band={
                <UnderlineTabs
                    options={[
                        { value: craftingMode, label: translate('recipe.craftingTable') },
                        { value: 'furnace', label: translate('recipe.furnace') },
                    ]}
                    value={recipe.mode === 'furnace' ? 'furnace' : craftingMode}
                    onChange={changeMode}
                />
            }
        >
            <RecipeCard recipe={recipe} result={element} onSlotPress={handleSlotPress} onChange={setRecipe} />
            <IngredientPalette
                hint={translate(recipe.mode === 'furnace' ? 'recipe.furnace.hint' : 'recipe.ingredients.hint')}
                resultId={element.id}
                ingredients={ingredients}
                selectedItem={selectedItem}
                onSelect={(item) => (recipe.mode === 'furnace' ? fillSlot(0, item) : setSelectedItem(item))}
            >
                {recipe.mode !== 'furnace' && (
                    <SwitchRow
                        label={translate('recipe.isShaped')}
                        description={translate(`recipe.${recipe.mode}.description`)}
                        value={recipe.mode === 'shaped'}
                        onChange={(isShaped) => changeMode(isShaped ? 'shaped' : 'shapeless')}
                    />
                )}
            </IngredientPalette>
            {/* An empty recipe is only unfinished while this screen is open. */}
            {ingredients.length > 0 && <RecipeProblem element={element} />}
            <ActionBar>
                <Button
                    isFlexible
                    label={translate('common.done')}
                    icon={Check}
                    variant="primary"
                    onPress={navigateBack}
                />
            </ActionBar>
            {pickerSlotIndex !== null && (
                <ItemPickerSheet
                    title={translate('recipe.pickerTitle')}
                    onSelect={(item) => fillSlot(pickerSlotIndex, item)}
                    onClose={() => setPickerSlotIndex(null)}
                />
            )}
            {isMenuOpen && (
                <RecipeMenuSheet recipe={element.recipe} onChange={setRecipe} onClose={() => setIsMenuOpen(false)} />
            )}
        </Screen>
    );
}
