import Palette from 'lucide-react-native/icons/palette';
import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { SwitchRow } from '@/components/ui/SwitchRow';
import type { Color } from '@/core/paint/color';
import { listTextureColors, PALETTE } from '@/core/paint/editor/palette';
import { useSheet } from '@/hooks/useSheet';
import { useTranslate } from '@/hooks/useTranslate';

import { CustomColorPicker } from './CustomColorPicker';
import { ColorSwatch } from '../ColorSwatch';
import { usePaintState, type PaintDocumentProps } from '../usePaintState';

type ColorSheetProps = PaintDocumentProps & { allowsPartialAlpha: boolean; onClose: () => void };

const MAX_TEXTURE_COLOR_COUNT = 16;
const PALETTE_COLORS = PALETTE.map(({ color }) => color);

export function ColorSheet({ paintDocument, allowsPartialAlpha, onClose }: ColorSheetProps) {
    const translate = useTranslate();
    const sheet = useSheet(onClose);
    const settings = usePaintState(paintDocument, 'settings');
    const bitmap = usePaintState(paintDocument, 'bitmap');
    const recentColors = usePaintState(paintDocument, 'recentColors');
    const textureColors = useMemo(() => listTextureColors(bitmap, MAX_TEXTURE_COLOR_COUNT), [bitmap]);
    const [isPickerShown, setIsPickerShown] = useState(false);

    function selectColor(color: Color): void {
        paintDocument.selectColor(color);
        sheet.dismissSheet();
    }

    function renderSection(title: string, sectionColors: Color[]) {
        if (sectionColors.length === 0) return null;
        return (
            <View style={styles.section}>
                <AppText variant="label">{title}</AppText>
                <View role="radiogroup" aria-label={title} style={styles.swatches}>
                    {sectionColors.map((color) => (
                        <ColorSwatch
                            key={color}
                            color={color}
                            isSelected={color === settings.color}
                            onPress={() => selectColor(color)}
                        />
                    ))}
                </View>
            </View>
        );
    }

    return (
        <Sheet controller={sheet} title={translate(isPickerShown ? 'paint.colors.custom' : 'paint.colors.title')}>
            {isPickerShown ? (
                <CustomColorPicker initialColor={settings.color} onSelect={selectColor} />
            ) : (
                <>
                    {renderSection(translate('paint.colors.recent'), recentColors)}
                    {renderSection(translate('paint.colors.texture'), textureColors)}
                    {renderSection(translate('paint.colors.palette'), PALETTE_COLORS)}
                    {allowsPartialAlpha && (
                        <SwitchRow
                            label={translate('paint.colors.translucent')}
                            description={translate('paint.colors.translucent.description')}
                            value={settings.isTranslucent}
                            onChange={(isTranslucent) => paintDocument.updateSettings({ isTranslucent })}
                        />
                    )}
                    <Button
                        label={translate('paint.colors.custom')}
                        icon={Palette}
                        onPress={() => setIsPickerShown(true)}
                    />
                </>
            )}
        </Sheet>
    );
}

const styles = StyleSheet.create({
    section: { gap: 6 },
    swatches: { marginHorizontal: -2, flexDirection: 'row', flexWrap: 'wrap' },
});
