import { chunk } from 'es-toolkit/array/chunk';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import Flame from 'lucide-react-native/icons/flame';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ITEM_IMAGES } from '@/assets/generated/itemImages';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { SquareImage } from '@/components/ui/SquareImage';
import { accentColors, colors } from '@/components/ui/theme';
import type { Craftable } from '@/core/mod/recipe/craftable';
import { listSlots } from '@/core/mod/recipe/ingredients';
import { GRID_SIZE, type Recipe } from '@/core/mod/recipe/recipeSchema';

import { ElementThumbnail } from './ElementThumbnail';
import { RecipeSlot } from './RecipeSlot';

type RecipeDiagramProps = {
    recipe: Recipe;
    result: Craftable;
    slotSize: number;
    /** Shown under the result. */
    resultCaption: ReactNode;
    /** Makes the slots buttons. */
    onSlotPress?: (slotIndex: number) => void;
};

const SLOT_GAP = 6;

/** The slots of a crafting table or a furnace, and what they make. */
export function RecipeDiagram({ recipe, result, slotSize, resultCaption, onSlotPress }: RecipeDiagramProps) {
    const gridSize = GRID_SIZE * slotSize + (GRID_SIZE - 1) * SLOT_GAP;
    const slots = listSlots(recipe).map((_, slotIndex) => (
        <RecipeSlot key={slotIndex} recipe={recipe} slotIndex={slotIndex} size={slotSize} onPress={onSlotPress} />
    ));

    return (
        <Row gap={10} style={styles.diagram}>
            <View style={[styles.input, { width: gridSize, height: gridSize }]}>
                {chunk(slots, GRID_SIZE).map((rowSlots, rowIndex) => (
                    <Row key={rowIndex} gap={SLOT_GAP}>
                        {rowSlots}
                    </Row>
                ))}
                {recipe.mode === 'furnace' && (
                    <>
                        <Icon source={Flame} size={slotSize * 0.6} color={accentColors.orange} />
                        <SquareImage source={ITEM_IMAGES.furnace} size={slotSize * 1.3} />
                    </>
                )}
            </View>
            <Icon source={ArrowRight} color={colors.textMuted} />
            <View style={styles.result}>
                <ElementThumbnail element={result} size={Math.round(slotSize * 1.25)} />
                {resultCaption}
            </View>
        </Row>
    );
}

const styles = StyleSheet.create({
    diagram: { justifyContent: 'center' },
    input: { alignItems: 'center', justifyContent: 'space-between' },
    result: { alignItems: 'center', gap: 6 },
});
