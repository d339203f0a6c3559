import { useDeferredValue } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, layout, radii } from '@/components/ui/theme';
import { useTranslate } from '@/hooks/useTranslate';

import { TexturePreview } from '../TexturePreview';
import { usePaintState, type PaintDocumentProps } from '../usePaintState';

/** The texture at about the size of an inventory slot in the game. */
export function ActualSizePreview({ paintDocument }: PaintDocumentProps) {
    const translate = useTranslate();
    const bitmap = useDeferredValue(usePaintState(paintDocument, (state) => state.bitmap));
    const { model } = paintDocument;

    return (
        <View accessible role="img" aria-label={translate('paint.preview')} style={styles.slot}>
            <TexturePreview bitmap={bitmap} model={model} size={model ? 40 : 32} />
        </View>
    );
}

const styles = StyleSheet.create({
    slot: {
        width: layout.minTouchSize,
        height: layout.minTouchSize,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: radii.small,
        backgroundColor: colors.textMuted,
    },
});
