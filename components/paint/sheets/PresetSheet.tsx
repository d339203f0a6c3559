import SquareDashed from 'lucide-react-native/icons/square-dashed';
import { useDeferredValue, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { PictureCard } from '@/components/ui/PictureCard';
import { Sheet } from '@/components/ui/Sheet';
import { colors } from '@/components/ui/theme';
import type { Model } from '@/core/model/modelSchema';
import type { Bitmap } from '@/core/paint/bitmap';
import { TRANSPARENT } from '@/core/paint/color';
import type { PaintDocument } from '@/core/paint/editor/PaintDocument';
import { createBlankBitmap } from '@/core/paint/editor/regions';
import { RECOLOR_PRESETS, recolorBitmap, type RecolorPreset } from '@/core/paint/recolor';
import { useSheet } from '@/hooks/useSheet';
import { useTranslate } from '@/hooks/useTranslate';

import { CardGrid } from './CardGrid';
import { TexturePreview } from '../TexturePreview';
import type { PaintDocumentProps } from '../usePaintState';

type PresetSheetProps = PaintDocumentProps & { defaultBitmap: Bitmap; onClose: () => void };
type PresetOption = { id: RecolorPreset | 'default' | 'blank'; createBitmap: () => Bitmap; onSelect: () => void };
type PresetPreviewProps = { createBitmap: () => Bitmap; model: Model | null };

const PREVIEW_SIZE_POINTS = 64;

export function PresetSheet({ paintDocument, defaultBitmap, onClose }: PresetSheetProps) {
    const translate = useTranslate();
    const sheet = useSheet(onClose);
    const [options] = useState(() => listOptions(paintDocument, defaultBitmap));
    // The previews render in an interruptible second pass, so that the sheet opens at once.
    const arePreviewsShown = useDeferredValue(true, false);

    return (
        <Sheet controller={sheet} title={translate('paint.presets.title')}>
            <CardGrid>
                {options.map(({ id, createBitmap, onSelect }) => (
                    <PictureCard
                        key={id}
                        label={translate(`paint.preset.${id}`)}
                        onPress={() => sheet.dismissSheet(onSelect)}
                    >
                        <View style={styles.preview}>
                            {arePreviewsShown && (
                                <PresetPreview createBitmap={createBitmap} model={paintDocument.model} />
                            )}
                        </View>
                    </PictureCard>
                ))}
            </CardGrid>
        </Sheet>
    );
}

function PresetPreview({ createBitmap, model }: PresetPreviewProps) {
    const bitmap = useMemo(() => createBitmap(), [createBitmap]);
    if (bitmap.pixels.every((color) => color === TRANSPARENT)) {
        return <Icon source={SquareDashed} size={40} color={colors.textMuted} />;
    }
    return <TexturePreview bitmap={bitmap} model={model} size={PREVIEW_SIZE_POINTS} />;
}

function listOptions(paintDocument: PaintDocument, defaultBitmap: Bitmap): PresetOption[] {
    const source = paintDocument.getRecolorSource();
    const blankBitmap = createBlankBitmap(source, paintDocument.model);
    return [
        ...RECOLOR_PRESETS.map((id) => ({
            id,
            createBitmap: () => recolorBitmap(source, id),
            onSelect: () => paintDocument.applyPreset(id),
        })),
        {
            id: 'default',
            createBitmap: () => defaultBitmap,
            onSelect: () => paintDocument.replaceBitmap(defaultBitmap),
        },
        { id: 'blank', createBitmap: () => blankBitmap, onSelect: () => paintDocument.replaceBitmap(blankBitmap) },
    ];
}

const styles = StyleSheet.create({
    preview: { height: PREVIEW_SIZE_POINTS, justifyContent: 'center' },
});
