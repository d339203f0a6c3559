import { StyleSheet, View } from 'react-native';

import { colors, radii } from '@/components/ui/theme';
import { Touchable } from '@/components/ui/Touchable';
import { useOpenMod } from '@/context/OpenModContext';
import { getItemName } from '@/core/mod/item/getItemName';
import { listSlots } from '@/core/mod/recipe/ingredients';
import { GRID_SIZE, type Recipe } from '@/core/mod/recipe/recipeSchema';
import { useTranslate } from '@/hooks/useTranslate';

import { ItemImage } from './ItemImage';

type RecipeSlotProps = { recipe: Recipe; slotIndex: number; size: number; onPress?: (slotIndex: number) => void };

export function RecipeSlot({ recipe, slotIndex, size, onPress }: RecipeSlotProps) {
    const translate = useTranslate();
    const mod = useOpenMod();
    const item = listSlots(recipe)[slotIndex];
    const image = item && <ItemImage item={item} size={Math.round(size * 0.72)} />;
    const style = [styles.slot, { width: size, height: size }];
    if (!onPress) return <View style={style}>{image}</View>;

    const label = translate(recipe.mode === 'furnace' ? 'recipe.furnaceSlot' : 'recipe.gridSlot', {
        row: Math.floor(slotIndex / GRID_SIZE) + 1,
        column: (slotIndex % GRID_SIZE) + 1,
        itemName: item ? getItemName(item, mod, translate) : translate('recipe.emptySlot'),
    });
    return (
        <Touchable label={label} onPress={() => onPress(slotIndex)} style={style}>
            {image}
        </Touchable>
    );
}

const styles = StyleSheet.create({
    slot: {
        alignItems: 'center',
        justifyContent: 'center',
        borderWidth: 2,
        borderColor: colors.border,
        borderRadius: radii.small,
        backgroundColor: colors.surfaceRaised,
    },
});
