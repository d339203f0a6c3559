import SprayCan from 'lucide-react-native/icons/spray-can';
import { StyleSheet, View } from 'react-native';

import { DockButton, dockStyles } from '@/components/ui/DockButton';
import { playSelectionHaptic } from '@/components/ui/haptics';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { colors, radii } from '@/components/ui/theme';
import { Touchable } from '@/components/ui/Touchable';
import { BRUSH_SIZES_PX, type PaintSettings } from '@/core/paint/editor/paintSettings';
import { useTranslate } from '@/hooks/useTranslate';
import { useWindowSizeClass } from '@/hooks/useWindowSizeClass';

import { usePaintState, type PaintDocumentProps } from '../usePaintState';

const TIP_POINTS_PER_PIXEL = 6;

export function BrushOptions({ paintDocument }: PaintDocumentProps) {
    const translate = useTranslate();
    const { brushSizePx, isTextured } = usePaintState(paintDocument, (state) => state.settings);
    const { isWide } = useWindowSizeClass();
    const texturedLabel = translate('paint.brush.textured');

    function updateBrush(changes: Partial<PaintSettings>): void {
        playSelectionHaptic();
        paintDocument.updateSettings(changes);
    }

    const toggleTextured = () => updateBrush({ isTextured: !isTextured });

    return (
        <>
            <Row role="radiogroup" aria-label={translate('paint.brush.label')} gap={0} style={styles.sizes}>
                {BRUSH_SIZES_PX.map((size) => (
                    <Touchable
                        key={size}
                        role="radio"
                        label={translate('paint.brush.size', { size })}
                        aria-checked={size === brushSizePx}
                        onPress={() => updateBrush({ brushSizePx: size })}
                        style={[dockStyles.button, size === brushSizePx && styles.selectedSize]}
                    >
                        <View style={[styles.tip, { width: size * TIP_POINTS_PER_PIXEL }]} />
                    </Touchable>
                ))}
            </Row>
            {isWide ? (
                <DockButton label={texturedLabel} icon={SprayCan} isActive={isTextured} onPress={toggleTextured} />
            ) : (
                <Touchable
                    role="switch"
                    label={texturedLabel}
                    aria-checked={isTextured}
                    onPress={toggleTextured}
                    style={[dockStyles.button, isTextured && dockStyles.active]}
                >
                    <Icon source={SprayCan} size={20} color={isTextured ? colors.link : colors.text} />
                </Touchable>
            )}
        </>
    );
}

const styles = StyleSheet.create({
    sizes: { borderRadius: radii.small, backgroundColor: colors.surfaceRaised },
    selectedSize: { backgroundColor: colors.controlSelected },
    tip: { aspectRatio: 1, borderRadius: 1, backgroundColor: colors.text },
});
