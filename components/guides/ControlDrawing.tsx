import Pointer from 'lucide-react-native/icons/pointer';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { SquareImage } from '@/components/ui/SquareImage';
import { colors, highlightOutline, radii } from '@/components/ui/theme';
import { useTranslate } from '@/hooks/useTranslate';

import { getControlColors, type DrawingTheme } from './drawingThemes';
import type { DrawnControl } from './guide';

type ControlDrawingProps = { control: DrawnControl; theme: DrawingTheme; isTile?: boolean };

export function ControlDrawing({ control, theme, isTile }: ControlDrawingProps) {
    const translate = useTranslate();
    const { labelId, icon, image, isTarget } = control;
    const { backgroundColor, edgeColor, color } = getControlColors(control, theme);

    return (
        <View
            style={[
                styles.control,
                isTile ? styles.tile : labelId && styles.labelledButton,
                isTarget && styles.target,
                { backgroundColor, borderColor: edgeColor, borderRadius: theme.borderRadius },
            ]}
        >
            {image !== undefined && <SquareImage source={image} size={isTile ? 44 : 26} style={styles.image} />}
            {icon && <Icon source={icon} size={isTile ? 28 : 16} color={color} />}
            {labelId && (
                <AppText variant="iconLabel" color={color} isCentered>
                    {translate(labelId)}
                </AppText>
            )}
            {isTarget && (
                <View style={styles.pointer}>
                    <Icon source={Pointer} size={14} color={colors.background} />
                </View>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    control: {
        minWidth: 40,
        minHeight: 36,
        padding: 4,
        paddingBottom: 2,
        borderBottomWidth: 3,
        alignItems: 'center',
        justifyContent: 'center',
        gap: 4,
    },
    labelledButton: { flexGrow: 1, flexShrink: 1, flexDirection: 'row' },
    tile: { flex: 1, minHeight: 68 },
    image: { maxWidth: '100%' },
    target: { ...highlightOutline, zIndex: 1 },
    pointer: {
        position: 'absolute',
        right: -9,
        bottom: -13,
        padding: 4,
        borderRadius: radii.pill,
        backgroundColor: colors.warning,
    },
});
