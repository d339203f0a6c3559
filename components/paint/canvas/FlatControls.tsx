import { StyleSheet, View } from 'react-native';

import { ResetViewButton } from '@/components/scene/ResetViewButton';
import { MIN_ZOOM } from '@/components/scene/ViewportCamera';
import { ViewportControls } from '@/components/scene/ViewportControls';
import { AppText } from '@/components/ui/AppText';
import { colors, layout, radii } from '@/components/ui/theme';
import { useTranslate } from '@/hooks/useTranslate';

import { ActualSizePreview } from './ActualSizePreview';
import type { FlatCamera } from './FlatCamera';
import { useCameraValue } from './useCameraValue';
import { ZoomButton } from './ZoomButton';
import type { PaintDocumentProps } from '../usePaintState';

type FlatControlsProps = PaintDocumentProps & { flatCamera: FlatCamera };

/** What floats over the flat view. With a model, the toolbar has no room for the zoom button and the preview. */
export function FlatControls({ paintDocument, flatCamera }: FlatControlsProps) {
    const translate = useTranslate();
    const isZoomed = useCameraValue(flatCamera, () => flatCamera.getZoom() > MIN_ZOOM);
    const isHintShown = useCameraValue(flatCamera, () => flatCamera.needsPanHint());
    const hasModel = paintDocument.model !== null;

    return (
        <>
            {isHintShown && (
                <View style={styles.hint}>
                    <AppText variant="smallLabel">{translate('paint.zoom.hint')}</AppText>
                </View>
            )}
            {hasModel && (
                <ViewportControls side="left">
                    <ActualSizePreview paintDocument={paintDocument} />
                </ViewportControls>
            )}
            <ViewportControls side="right">
                {isZoomed && <ResetViewButton variant="raised" onPress={() => flatCamera.resetView()} />}
                {hasModel && <ZoomButton isCompact flatCamera={flatCamera} />}
            </ViewportControls>
        </>
    );
}

const styles = StyleSheet.create({
    hint: {
        position: 'absolute',
        top: layout.screenInset,
        alignSelf: 'center',
        paddingHorizontal: 12,
        paddingVertical: 6,
        borderRadius: radii.small,
        backgroundColor: colors.surfaceRaised,
        pointerEvents: 'none',
    },
});
