import Check from 'lucide-react-native/icons/check';
import { StyleSheet, View } from 'react-native';

import { playSelectionHaptic } from '@/components/ui/haptics';
import { Icon } from '@/components/ui/Icon';
import { colors, layout, radii } from '@/components/ui/theme';
import { Touchable } from '@/components/ui/Touchable';
import { formatHexColor, getLuma, type Color } from '@/core/paint/color';
import { PALETTE } from '@/core/paint/editor/palette';
import { useTranslate } from '@/hooks/useTranslate';

type ColorSwatchProps = { color: Color; isSelected: boolean; onPress: () => void };

const MAX_DARK_LUMA = 135;

export function ColorSwatch({ color, isSelected, onPress }: ColorSwatchProps) {
    const translate = useTranslate();
    const hex = formatHexColor(color);
    const name = PALETTE.find((entry) => entry.color === color)?.name;

    function handlePress(): void {
        playSelectionHaptic();
        onPress();
    }

    return (
        <Touchable
            role="radio"
            label={name ? translate(`paint.color.${name}`) : translate('paint.colors.unnamed', { hex })}
            aria-checked={isSelected}
            onPress={handlePress}
            style={styles.touchArea}
        >
            <View style={[styles.swatch, isSelected && styles.selected, { backgroundColor: hex }]}>
                {isSelected && <Icon source={Check} size={18} color={getContrastColor(color)} />}
            </View>
        </Touchable>
    );
}

/** Returns the theme colour that is legible on `backgroundColor`. */
export function getContrastColor(backgroundColor: Color): string {
    return getLuma(backgroundColor) > MAX_DARK_LUMA ? colors.background : colors.text;
}

const styles = StyleSheet.create({
    touchArea: { minWidth: layout.minTouchSize, height: layout.minTouchSize, padding: 2 },
    swatch: {
        flex: 1,
        alignItems: 'center',
        justifyContent: 'center',
        borderWidth: 1,
        borderColor: colors.border,
        borderRadius: radii.small,
    },
    selected: { borderWidth: 2, borderColor: colors.text },
});
