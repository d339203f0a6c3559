import { clamp } from 'es-toolkit/math/clamp';
import { useState } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { RecipeDiagram } from '@/components/common/RecipeDiagram';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { colors, layout, radii } from '@/components/ui/theme';
import { Touchable } from '@/components/ui/Touchable';
import { getMaxStackSize, type Craftable } from '@/core/mod/recipe/craftable';
import type { Recipe } from '@/core/mod/recipe/recipeSchema';
import { useTranslate } from '@/hooks/useTranslate';

import { ResultCountSheet } from './ResultCountSheet';

type RecipeCardProps = {
    recipe: Recipe;
    result: Craftable;
    onSlotPress: (slotIndex: number) => void;
    onChange: (recipe: Recipe) => void;
};

const MAX_SLOT_SIZE = 84;

export function RecipeCard({ recipe, result, onSlotPress, onChange }: RecipeCardProps) {
    const translate = useTranslate();
    const { width, height } = useWindowDimensions();
    const [isCountSheetOpen, setIsCountSheetOpen] = useState(false);
    // The diagram is just under six slots wide, and the ingredients need most of the height.
    const slotSize = clamp(Math.floor(Math.min(width / 5.8, height / 13)), layout.minTouchSize, MAX_SLOT_SIZE);
    const count = recipe.resultCount;
    const countText = <AppText variant="label">{translate('recipe.resultCount.value', { count })}</AppText>;
    const countButton = (
        <Touchable
            label={translate('recipe.resultCount.button', { count })}
            onPress={() => setIsCountSheetOpen(true)}
            style={styles.countButton}
        >
            {countText}
        </Touchable>
    );

    return (
        <Card style={styles.card}>
            <RecipeDiagram
                recipe={recipe}
                result={result}
                slotSize={slotSize}
                resultCaption={getMaxStackSize(result) > 1 ? countButton : countText}
                onSlotPress={onSlotPress}
            />
            {isCountSheetOpen && (
                <ResultCountSheet
                    resultCount={count}
                    onChange={(resultCount) => onChange({ ...recipe, resultCount })}
                    onClose={() => setIsCountSheetOpen(false)}
                />
            )}
        </Card>
    );
}

const styles = StyleSheet.create({
    card: { marginHorizontal: layout.screenInset, marginTop: layout.screenInset, marginBottom: 4 },
    countButton: {
        minWidth: 56,
        minHeight: layout.minTouchSize,
        paddingHorizontal: 8,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: radii.small,
        backgroundColor: colors.control,
    },
});
