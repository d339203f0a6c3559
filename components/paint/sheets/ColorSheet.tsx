import Palette from 'lucide-react-native/icons/palette';
import { useMemo, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { SwitchRow } from '@/components/ui/SwitchRow';
import type { Color } from '@/core/paint/color';
import { listTextureColors, PALETTE } from '@/core/paint/editor/palette';
import { useSheet } from '@/hooks/useSheet';
import { useTranslate } from '@/hooks/useTranslate';

import { CustomColorPicker } from './CustomColorPicker';
import { Grid } from './Grid';
import { ColorSwatch } from '../ColorSwatch';
import { usePaintState, type PaintDocumentProps } from '../usePaintState';

type ColorSheetProps = PaintDocumentProps & { allowsPartialAlpha: boolean; onClose: () => void };

const TEXTURE_COLOR_ROW_COUNT = 2;
const MIN_EIGHT_COLUMN_WINDOW_WIDTH = 384;
const MIN_TWELVE_COLUMN_WINDOW_WIDTH = 700;
const PALETTE_COLORS = PALETTE.map(({ color }) => color);

export function ColorSheet({ paintDocument, allowsPartialAlpha, onClose }: ColorSheetProps) {
    const translate = useTranslate();
    const sheet = useSheet(onClose);
    const settings = usePaintState(paintDocument, (state) => state.settings);
    const bitmap = usePaintState(paintDocument, (state) => state.bitmap);
    const recentColors = usePaintState(paintDocument, (state) => state.recentColors);
    const columnCount = getColumnCount(useWindowDimensions().width);
    const textureColors = useMemo(
        () => listTextureColors(bitmap, TEXTURE_COLOR_ROW_COUNT * columnCount),
        [bitmap, columnCount],
    );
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
                <Grid role="radiogroup" aria-label={title} columnCount={columnCount} style={styles.swatches}>
                    {sectionColors.map((color) => (
                        <ColorSwatch
                            key={color}
                            color={color}
                            isSelected={color === settings.color}
                            onPress={() => selectColor(color)}
                        />
                    ))}
                </Grid>
            </View>
        );
    }

    const footer = (
        <>
            {allowsPartialAlpha && (
                <SwitchRow
                    label={translate('paint.colors.translucent')}
                    description={translate('paint.colors.translucent.description')}
                    value={settings.isTranslucent}
                    onChange={(isTranslucent) => paintDocument.updateSettings({ isTranslucent })}
                />
            )}
            <Button label={translate('paint.colors.custom')} icon={Palette} onPress={() => setIsPickerShown(true)} />
        </>
    );

    return (
        <Sheet
            controller={sheet}
            title={translate(isPickerShown ? 'paint.colors.custom' : 'paint.colors.title')}
            footer={!isPickerShown && footer}
        >
            {isPickerShown ? (
                <CustomColorPicker initialColor={settings.color} onSelect={selectColor} />
            ) : (
                <>
                    {renderSection(translate('paint.colors.recent'), recentColors)}
                    {renderSection(translate('paint.colors.texture'), textureColors)}
                    {renderSection(translate('paint.colors.palette'), PALETTE_COLORS)}
                </>
            )}
        </Sheet>
    );
}

/** Each count divides the palette into full rows. */
function getColumnCount(windowWidth: number): number {
    if (windowWidth >= MIN_TWELVE_COLUMN_WINDOW_WIDTH) return 12;
    return windowWidth >= MIN_EIGHT_COLUMN_WINDOW_WIDTH ? 8 : 6;
}

const styles = StyleSheet.create({
    section: { gap: 6 },
    swatches: { marginHorizontal: -2 },
});
