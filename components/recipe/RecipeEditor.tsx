import Check from 'lucide-react-native/icons/check';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { useState } from 'react';

import { useNavigateUp } from '@/components/editor/useNavigateUp';
import { ActionBar } from '@/components/shell/ActionBar';
import { AppHeader } from '@/components/shell/AppHeader';
import { getElementRoute } from '@/components/shell/navigation';
import { Screen } from '@/components/shell/Screen';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { UnderlineTabs } from '@/components/ui/UnderlineTabs';
import { useOpenMod } from '@/context/OpenModContext';
import type { Craftable } from '@/core/mod/recipe/craftable';
import { listIngredients, listSlots, replaceSlot } from '@/core/mod/recipe/ingredients';
import type { Reference } from '@/core/mod/reference';
import { useTranslate } from '@/hooks/useTranslate';
import { useWindowSizeClass } from '@/hooks/useWindowSizeClass';
import { ItemPickerSheet } from '@/sheets/ItemPickerSheet';

import { CompactSwitch } from './CompactSwitch';
import { IngredientPalette } from './IngredientPalette';
import { RecipeCard } from './RecipeCard';
import { RecipeMenuSheet } from './RecipeMenuSheet';
import { RecipeProblem } from './RecipeProblem';
import { useRecipeDraft } from './useRecipeDraft';

type RecipeEditorProps = { element: Craftable };

export function RecipeEditor({ element }: RecipeEditorProps) {
    const translate = useTranslate();
    const { isShort } = useWindowSizeClass();
    const navigateUp = useNavigateUp(getElementRoute(useOpenMod().id, element.id));
    const { recipe, craftingMode, setRecipe } = useRecipeDraft(element);
    const [selectedItem, setSelectedItem] = useState<Reference | null>(null);
    const [pickerSlotIndex, setPickerSlotIndex] = useState<number | null>(null);
    const [isMenuOpen, setIsMenuOpen] = useState(false);
    const ingredients = listIngredients(recipe);
    const isCrafting = recipe.mode !== 'furnace';
    const isShaped = recipe.mode === 'shaped';

    const toggleShaped = () => setRecipe({ ...recipe, mode: isShaped ? 'shapeless' : 'shaped' });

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
                    value={recipe.mode}
                    onChange={(mode) => setRecipe({ ...recipe, mode })}
                />
            }
        >
            <RecipeCard recipe={recipe} result={element} onSlotPress={handleSlotPress} onChange={setRecipe} />
            <IngredientPalette
                hint={translate(isCrafting ? 'recipe.ingredients.hint' : 'recipe.furnace.hint')}
                resultId={element.id}
                ingredients={ingredients}
                selectedItem={selectedItem}
                onSelect={(item) => (isCrafting ? setSelectedItem(item) : fillSlot(0, item))}
            >
                {isCrafting && !isShort && (
                    <SwitchRow
                        label={translate('recipe.isShaped')}
                        description={translate(`recipe.${craftingMode}.description`)}
                        value={isShaped}
                        onChange={toggleShaped}
                    />
                )}
            </IngredientPalette>
            {ingredients.length > 0 && <RecipeProblem element={element} />}
            <ActionBar>
                {/* In a short window the switch row would push every ingredient out of view. */}
                {isCrafting && isShort && (
                    <CompactSwitch label={translate('recipe.isShaped')} value={isShaped} onToggle={toggleShaped} />
                )}
                <Button
                    isFlexible
                    label={translate('common.done')}
                    icon={Check}
                    variant="primary"
                    onPress={navigateUp}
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
                <RecipeMenuSheet
                    recipe={recipe}
                    isRemovable={element.recipe !== null}
                    onChange={setRecipe}
                    onRemove={navigateUp}
                    onClose={() => setIsMenuOpen(false)}
                />
            )}
        </Screen>
    );
}
