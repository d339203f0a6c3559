import Check from 'lucide-react-native/icons/check';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import ColorPicker, { HueSlider, Panel1, Preview } from 'reanimated-color-picker';

import { Button } from '@/components/ui/Button';
import { layout, radii } from '@/components/ui/theme';
import { formatHexColor, parseHexColor, type Color } from '@/core/paint/color';
import { useTranslate } from '@/hooks/useTranslate';

type CustomColorPickerProps = { initialColor: Color; onSelect: (color: Color) => void };

export function CustomColorPicker({ initialColor, onSelect }: CustomColorPickerProps) {
    const translate = useTranslate();
    const [color, setColor] = useState(initialColor);

    return (
        <>
            <ColorPicker
                value={formatHexColor(initialColor)}
                sliderThickness={layout.minTouchSize}
                thumbSize={36}
                boundedThumb
                onCompleteJS={({ hex }) => setColor(parseHexColor(hex))}
                style={styles.picker}
            >
                <Preview hideText hideInitialColor style={styles.preview} />
                <Panel1 accessibilityLabel={translate('paint.colors.shade')} style={styles.panel} />
                <HueSlider accessibilityLabel={translate('paint.colors.hue')} style={styles.slider} />
            </ColorPicker>
            <Button
                label={translate('paint.colors.useCustom')}
                icon={Check}
                variant="primary"
                onPress={() => onSelect(color)}
            />
        </>
    );
}

const styles = StyleSheet.create({
    picker: { gap: 12 },
    preview: { height: 44, borderRadius: radii.medium },
    panel: { height: 190, borderRadius: radii.medium },
    slider: { borderRadius: radii.medium },
});
