import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { ElementImage } from '@/components/common/ElementImage';
import { BUTTON_COLORS } from '@/components/ui/buttonColors';
import { playSelectionHaptic } from '@/components/ui/haptics';
import { colors, layout, radii } from '@/components/ui/theme';
import { Touchable } from '@/components/ui/Touchable';
import type { Armor } from '@/core/mod/item/itemSchema';
import { useTranslate } from '@/hooks/useTranslate';

type ArmorPieceSwitcherProps = { pieces: Armor[]; selectedId: string };

const GAP = 4;

/** Opens another piece of a set in the same editor, which stays on its tab. */
export function ArmorPieceSwitcher({ pieces, selectedId }: ArmorPieceSwitcherProps) {
    const translate = useTranslate();

    function openPiece(elementId: string): void {
        playSelectionHaptic();
        router.setParams({ elementId });
    }

    return (
        <View role="radiogroup" aria-label={translate('category.armor')} style={styles.grid}>
            {pieces.map((piece) => (
                <Touchable
                    key={piece.id}
                    role="radio"
                    label={piece.displayName}
                    aria-checked={piece.id === selectedId}
                    onPress={() => openPiece(piece.id)}
                    style={[styles.piece, piece.id === selectedId && styles.selectedPiece]}
                >
                    <ElementImage element={piece} size={32} />
                </Touchable>
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    grid: { width: 2 * layout.minTouchSize + GAP, flexDirection: 'row', flexWrap: 'wrap', gap: GAP },
    piece: {
        width: layout.minTouchSize,
        height: layout.minTouchSize,
        alignItems: 'center',
        justifyContent: 'center',
        borderWidth: 2,
        borderColor: 'transparent',
        borderRadius: radii.medium,
        backgroundColor: BUTTON_COLORS.overlay.backgroundColor,
    },
    selectedPiece: { borderColor: colors.link },
});
