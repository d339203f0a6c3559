import { colord } from 'colord';
import { range } from 'es-toolkit/math/range';
import { LinearGradient } from 'expo-linear-gradient';
import Check from 'lucide-react-native/icons/check';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useDerivedValue, useSharedValue } from 'react-native-reanimated';

import { Button } from '@/components/ui/Button';
import { GradientPad } from '@/components/ui/GradientPad';
import { layout, radii } from '@/components/ui/theme';
import { formatHexColor, parseHexColor, type Color } from '@/core/paint/color';
import { useTranslate } from '@/hooks/useTranslate';

type CustomColorPickerProps = { initialColor: Color; onSelect: (color: Color) => void };

/** Formats an HSV colour, each of whose components is between 0 and 1, as a CSS colour. */
function formatHsvColor(hue: number, saturation: number, brightness: number, alpha = 1): string {
    'worklet';
    const channels = [5, 3, 1].map((sectorOffset) => {
        const sector = (sectorOffset + hue * 6) % 6;
        return Math.round(255 * brightness * (1 - saturation * Math.max(0, Math.min(sector, 4 - sector, 1))));
    });
    return `rgba(${channels.join(', ')}, ${alpha})`;
}

const [RED, YELLOW, ...OTHER_HUES] = range(7).map((sector) => formatHsvColor(sector / 6, 1, 1));
const HUE_STOPS = [RED, YELLOW, ...OTHER_HUES] as const;
const SATURATION_STOPS = [formatHsvColor(0, 0, 1), formatHsvColor(0, 0, 1, 0)] as const;
const BRIGHTNESS_STOPS = [formatHsvColor(0, 0, 0, 0), formatHsvColor(0, 0, 0)] as const;
const LEFT_TO_RIGHT = { start: { x: 0, y: 0 }, end: { x: 1, y: 0 } };

export function CustomColorPicker({ initialColor, onSelect }: CustomColorPickerProps) {
    const translate = useTranslate();
    const { h, s, v } = colord(formatHexColor(initialColor)).toHsv();
    const hue = useSharedValue(h / 360);
    const saturation = useSharedValue(s / 100);
    const brightness = useSharedValue(v / 100);
    const hueColor = useDerivedValue(() => formatHsvColor(hue.get(), 1, 1));
    const mixedColor = useDerivedValue(() => formatHsvColor(hue.get(), saturation.get(), brightness.get()));
    const hueStyle = useAnimatedStyle(() => ({ backgroundColor: hueColor.get() }));
    const previewStyle = useAnimatedStyle(() => ({ backgroundColor: mixedColor.get() }));

    function selectColor(): void {
        const cssColor = formatHsvColor(hue.get(), saturation.get(), brightness.get());
        // colord rounds HSV components, so converting them back would alter an untouched colour.
        const isUntouched = cssColor === formatHsvColor(h / 360, s / 100, v / 100);
        onSelect(isUntouched ? initialColor : parseHexColor(colord(cssColor).toHex()));
    }

    return (
        <>
            <View style={styles.picker}>
                <Animated.View style={[styles.preview, previewStyle]} />
                <GradientPad
                    height={190}
                    xAxis={{ label: translate('paint.colors.saturation'), ratio: saturation, initialRatio: s / 100 }}
                    yAxis={{ label: translate('paint.colors.shade'), ratio: brightness, initialRatio: v / 100 }}
                    thumbColor={mixedColor}
                >
                    <Animated.View style={[StyleSheet.absoluteFill, hueStyle]} />
                    <LinearGradient colors={SATURATION_STOPS} {...LEFT_TO_RIGHT} style={StyleSheet.absoluteFill} />
                    <LinearGradient colors={BRIGHTNESS_STOPS} style={StyleSheet.absoluteFill} />
                </GradientPad>
                <GradientPad
                    height={layout.minTouchSize}
                    xAxis={{ label: translate('paint.colors.hue'), ratio: hue, initialRatio: h / 360 }}
                    thumbColor={hueColor}
                >
                    <LinearGradient colors={HUE_STOPS} {...LEFT_TO_RIGHT} style={StyleSheet.absoluteFill} />
                </GradientPad>
            </View>
            <Button label={translate('paint.colors.useCustom')} icon={Check} variant="primary" onPress={selectColor} />
        </>
    );
}

const styles = StyleSheet.create({
    picker: { gap: 12 },
    preview: { height: 44, borderRadius: radii.medium },
});
