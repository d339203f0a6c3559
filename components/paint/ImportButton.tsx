import { useMutation } from '@tanstack/react-query';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { announceText } from '@/components/ui/announcements';
import { IconButton } from '@/components/ui/IconButton';
import { colors, layout } from '@/components/ui/theme';
import { showToast } from '@/components/ui/toasts';
import { useServices } from '@/context/ServicesContext';
import type { Bitmap } from '@/core/paint/bitmap';
import { importImage } from '@/core/paint/import/importImage';
import { useTranslate } from '@/hooks/useTranslate';

import { ImportLayoutSheet } from './sheets/ImportLayoutSheet';
import { ImportRefusalSheet } from './sheets/ImportRefusalSheet';
import type { PaintDocumentProps } from './usePaintState';

type ImportButtonProps = PaintDocumentProps & { allowsPartialAlpha: boolean };

export function ImportButton({ paintDocument, allowsPartialAlpha }: ImportButtonProps) {
    const translate = useTranslate();
    const { fileDialog } = useServices();
    const { model } = paintDocument;

    function applyBitmap(bitmap: Bitmap): void {
        paintDocument.replaceBitmap(bitmap);
        // The canvas shows the result, and a toast would cover the tools.
        announceText(translate('paint.import.done'));
    }

    const {
        data: result,
        isPending,
        mutate: startImport,
        reset: clearResult,
    } = useMutation({
        async mutationFn() {
            const file = await fileDialog.pickFile('png');
            return file && importImage(file, { bitmap: paintDocument.getState().bitmap, model, allowsPartialAlpha });
        },
        onSuccess(newResult) {
            if (newResult?.status === 'converted' && newResult.candidates.length === 1) {
                applyBitmap(newResult.candidates[0].bitmap);
            }
        },
        onError: () => showToast(translate('failure.action'), 'error'),
    });

    return (
        <>
            {isPending ? (
                <ActivityIndicator
                    aria-label={translate('paint.import.progress')}
                    color={colors.link}
                    style={styles.progress}
                />
            ) : (
                <IconButton
                    label={translate('paint.import.label')}
                    icon={ImagePlus}
                    variant="raised"
                    onPress={startImport}
                />
            )}
            {result?.status === 'converted' && result.candidates.length > 1 && (
                <ImportLayoutSheet
                    candidates={result.candidates}
                    model={model}
                    onSelect={applyBitmap}
                    onClose={clearResult}
                />
            )}
            {result?.status === 'refused' && (
                <ImportRefusalSheet
                    reason={translate(`paint.import.${result.cause}`, result.values)}
                    onRetry={startImport}
                    onClose={clearResult}
                />
            )}
        </>
    );
}

const styles = StyleSheet.create({
    progress: { width: layout.minTouchSize },
});
