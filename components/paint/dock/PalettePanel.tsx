import { chunk } from 'es-toolkit/array/chunk';
import { union } from 'es-toolkit/array/union';
import Palette from 'lucide-react-native/icons/palette';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { colors, layout, radii } from '@/components/ui/theme';
import { Touchable } from '@/components/ui/Touchable';
import { formatHexColor } from '@/core/paint/color';
import { PALETTE } from '@/core/paint/editor/palette';
import { useTranslate } from '@/hooks/useTranslate';

import { ColorSwatch, getContrastColor } from '../ColorSwatch';
import { usePaintState, type PaintDocumentProps } from '../usePaintState';

type PalettePanelProps = PaintDocumentProps & { rowCount: number; onOpenSheet: () => void };

/** The most used colours. Neighbours form a column when the panel has two rows. */
const DOCK_COLORS = (
    [
        'black',
        'brown',
        'grey',
        'green',
        'white',
        'skyBlue',
        'red',
        'blue',
        'orange',
        'purple',
        'gold',
        'pink',
        'cream',
        'tan',
    ] as const
).flatMap((name) => PALETTE.filter((entry) => entry.name === name));
const ORDERED_PALETTE = union(DOCK_COLORS, PALETTE);

export function PalettePanel({ paintDocument, rowCount, onOpenSheet }: PalettePanelProps) {
    const translate = useTranslate();
    const selectedColor = usePaintState(paintDocument, (state) => state.settings.color);

    return (
        <View style={styles.panel}>
            <Touchable
                label={translate('paint.colors.open')}
                onPress={onOpenSheet}
                style={[styles.selectedColor, { backgroundColor: formatHexColor(selectedColor) }]}
            >
                <Icon source={Palette} color={getContrastColor(selectedColor)} />
            </Touchable>
            <ScrollView
                horizontal
                role="radiogroup"
                aria-label={translate('paint.colors.palette')}
                showsHorizontalScrollIndicator={false}
                contentContainerStyle={styles.flexible}
            >
                {chunk(ORDERED_PALETTE, rowCount).map((column) => (
                    <View key={column[0].name} style={styles.flexible}>
                        {column.map(({ color }) => (
                            <ColorSwatch
                                key={color}
                                color={color}
                                isSelected={color === selectedColor}
                                onPress={() => paintDocument.selectColor(color)}
                            />
                        ))}
                    </View>
                ))}
            </ScrollView>
        </View>
    );
}

const styles = StyleSheet.create({
    panel: { flex: 1, flexDirection: 'row', gap: 6 },
    flexible: { flexGrow: 1 },
    selectedColor: {
        width: layout.minTouchSize,
        alignItems: 'center',
        justifyContent: 'center',
        borderWidth: 1,
        borderColor: colors.border,
        borderRadius: radii.small,
    },
});
