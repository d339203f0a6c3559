import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { dockStyles } from '@/components/ui/DockButton';
import { Row } from '@/components/ui/Row';
import { colors } from '@/components/ui/theme';
import { Touchable } from '@/components/ui/Touchable';
import { formatHexColor } from '@/core/paint/color';
import { DEFAULT_PAINT_SETTINGS, SHADE_DIRECTIONS, type ShadeDirection } from '@/core/paint/editor/paintSettings';
import { SHADE_LIGHTNESS_OFFSETS, shiftLightness } from '@/core/paint/editor/shading';
import { useTranslate } from '@/hooks/useTranslate';

import { usePaintState, type PaintDocumentProps } from '../usePaintState';

const RAMP_STROKE_COUNTS = [0, 1, 2, 3];

export function ShadePanel({ paintDocument, rowCount }: PaintDocumentProps & { rowCount: number }) {
    const translate = useTranslate();
    const { shadeDirection } = usePaintState(paintDocument, (state) => state.settings);

    return (
        <View role="radiogroup" aria-label={translate('paint.tool.shade')} style={styles.panel}>
            {SHADE_DIRECTIONS.map((direction) => {
                const label = translate(`paint.shade.${direction}`);
                const isSelected = direction === shadeDirection;
                return (
                    <Touchable
                        key={direction}
                        role="radio"
                        label={label}
                        aria-checked={isSelected}
                        onPress={() => paintDocument.updateSettings({ shadeDirection: direction })}
                        style={[
                            dockStyles.button,
                            styles.option,
                            rowCount === 1 && styles.compactOption,
                            isSelected && dockStyles.active,
                        ]}
                    >
                        <ShadeRamp direction={direction} stepSize={rowCount * 13} />
                        <AppText variant="smallLabel" color={isSelected ? colors.link : colors.text}>
                            {label}
                        </AppText>
                    </Touchable>
                );
            })}
        </View>
    );
}

/** Shows what repeated strokes do to one colour. */
function ShadeRamp({ direction, stepSize }: { direction: ShadeDirection; stepSize: number }) {
    return (
        <Row gap={0} style={styles.ramp}>
            {RAMP_STROKE_COUNTS.map((strokeCount) => {
                const color = shiftLightness(
                    DEFAULT_PAINT_SETTINGS.color,
                    strokeCount * SHADE_LIGHTNESS_OFFSETS[direction],
                );
                return (
                    <View
                        key={strokeCount}
                        style={{ width: stepSize, height: stepSize, backgroundColor: formatHexColor(color) }}
                    />
                );
            })}
        </Row>
    );
}

const styles = StyleSheet.create({
    panel: { flex: 1, flexDirection: 'row', gap: 6 },
    option: { flex: 1, height: '100%', justifyContent: 'space-evenly' },
    compactOption: { flexDirection: 'row' },
    ramp: { borderRadius: 4, overflow: 'hidden' },
});
