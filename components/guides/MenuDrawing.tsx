import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { useTranslate } from '@/hooks/useTranslate';

import { ControlDrawing } from './ControlDrawing';
import { DRAWING_THEMES } from './drawingThemes';
import type { Drawing } from './guide';

type MenuDrawingProps = { drawing: Drawing };

/** Hidden from screen readers, because the step's text says everything that it shows. */
export function MenuDrawing({ drawing }: MenuDrawingProps) {
    const translate = useTranslate();
    const { titleId, tiles, rows } = drawing;
    const theme = DRAWING_THEMES[drawing.theme];
    const { backgroundColor, borderRadius, header } = theme;

    return (
        <View aria-hidden style={[styles.menu, { backgroundColor, borderRadius }]}>
            {titleId && (
                <AppText variant="smallLabel" isCentered style={[styles.header, header]}>
                    {translate(titleId)}
                </AppText>
            )}
            <View style={styles.controls}>
                {tiles && (
                    <View style={styles.row}>
                        {tiles.map((control, index) => (
                            <ControlDrawing key={index} isTile control={control} theme={theme} />
                        ))}
                    </View>
                )}
                {rows?.map((controls, rowIndex) => (
                    <View key={rowIndex} style={styles.row}>
                        {controls.map((control, index) => (
                            <ControlDrawing key={index} control={control} theme={theme} />
                        ))}
                    </View>
                ))}
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    menu: { width: '100%', maxWidth: 300, overflow: 'hidden' },
    header: { padding: 6 },
    controls: { padding: 12, gap: 8 },
    row: { flexDirection: 'row', gap: 8 },
});
