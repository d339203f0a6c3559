import { useDeferredValue, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { PictureCard } from '@/components/ui/PictureCard';
import { Sheet } from '@/components/ui/Sheet';
import type { Model } from '@/core/model/modelSchema';
import type { Bitmap } from '@/core/paint/bitmap';
import type { PaintDocument } from '@/core/paint/editor/PaintDocument';
import { createBlankBitmap } from '@/core/paint/editor/regions';
import { RECOLOR_PRESETS, recolorBitmap } from '@/core/paint/recolor';
import { useSheet } from '@/hooks/useSheet';
import { useTranslate } from '@/hooks/useTranslate';

import { CardGrid } from './CardGrid';
import { TexturePreview } from '../TexturePreview';
import type { PaintDocumentProps } from '../usePaintState';

type PresetSheetProps = PaintDocumentProps & { defaultBitmap: Bitmap; onClose: () => void };
type PresetPreviewProps = { createBitmap: () => Bitmap; model: Model | null };

const PREVIEW_SIZE = 64;

export function PresetSheet({ paintDocument, defaultBitmap, onClose }: PresetSheetProps) {
    const translate = useTranslate();
    const sheet = useSheet(onClose);
    const [presets] = useState(() => listPresets(paintDocument, defaultBitmap));
    // The previews render in an interruptible second pass, so that the sheet opens at once.
    const arePreviewsShown = useDeferredValue(true, false);

    return (
        <Sheet controller={sheet} title={translate('paint.presets.title')}>
            <CardGrid columnCount={4}>
                {presets.map(({ id, createBitmap }) => (
                    <PictureCard
                        key={id}
                        label={translate(`paint.preset.${id}`)}
                        onPress={() => sheet.dismissSheet(() => paintDocument.replaceBitmap(createBitmap()))}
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
    return <TexturePreview bitmap={bitmap} model={model} size={PREVIEW_SIZE} />;
}

function listPresets(paintDocument: PaintDocument, defaultBitmap: Bitmap) {
    const { bitmap } = paintDocument.getState();
    return [
        ...RECOLOR_PRESETS.map((id) => ({ id, createBitmap: () => recolorBitmap(bitmap, id) })),
        { id: 'default', createBitmap: () => defaultBitmap },
        { id: 'blank', createBitmap: () => createBlankBitmap(bitmap, paintDocument.model) },
    ] as const;
}

const styles = StyleSheet.create({
    preview: { height: PREVIEW_SIZE },
});
