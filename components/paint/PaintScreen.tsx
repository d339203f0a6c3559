import type { Href } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useNavigateUp } from '@/components/editor/useNavigateUp';
import type { ViewMode } from '@/components/scene/ViewModeSwitch';
import { AppHeader } from '@/components/shell/AppHeader';
import { Screen } from '@/components/shell/Screen';
import { DoubleTapGuard } from '@/components/ui/DoubleTapGuard';
import { IconButton } from '@/components/ui/IconButton';
import type { PaintTarget } from '@/core/mod/paintTarget';
import type { Bitmap } from '@/core/paint/bitmap';
import { useTranslate } from '@/hooks/useTranslate';

import { calculateUsedArea } from './canvas/calculateUsedArea';
import { FlatCamera } from './canvas/FlatCamera';
import { FlatCanvas } from './canvas/FlatCanvas';
import { ModelCanvas } from './canvas/ModelCanvas';
import { useModelView } from './canvas/useModelView';
import { PaintDock } from './dock/PaintDock';
import { PaintToolbar } from './PaintToolbar';
import { usePaintAutosave } from './usePaintAutosave';
import type { PaintDocumentProps } from './usePaintState';
import { useSaveRecentColors } from './useSaveRecentColors';

type PaintScreenProps = PaintDocumentProps & {
    target: PaintTarget;
    defaultBitmap: Bitmap;
    /** The editor of the texture's owner. */
    parentRoute: Href;
};

export function PaintScreen({ paintDocument, target, defaultBitmap, parentRoute }: PaintScreenProps) {
    const translate = useTranslate();
    const navigateUp = useNavigateUp(parentRoute);
    const { model } = paintDocument;
    const { allowsPartialAlpha } = target;
    const saveTexture = usePaintAutosave(paintDocument, target);
    const [viewMode, setViewMode] = useState<ViewMode>(model ? 'model' : 'flat');
    const [flatCamera] = useState(() => new FlatCamera(calculateUsedArea(paintDocument), model !== null));
    const modelView = useModelView(model);
    useSaveRecentColors(paintDocument);

    function handleDone(): void {
        const isUntouchedDefault = paintDocument.getState().bitmap === defaultBitmap;
        if (isUntouchedDefault) saveTexture();
        navigateUp();
    }

    return (
        <Screen
            header={
                <AppHeader
                    title={translate('common.paint')}
                    action={<IconButton label={translate('common.done')} icon={Check} onPress={handleDone} />}
                />
            }
        >
            <PaintToolbar
                paintDocument={paintDocument}
                allowsPartialAlpha={allowsPartialAlpha}
                flatCamera={flatCamera}
                viewMode={viewMode}
                onViewModeChange={setViewMode}
            />
            <View style={styles.canvas}>
                {model && viewMode === 'model' ? (
                    <ModelCanvas paintDocument={paintDocument} model={model} {...modelView} />
                ) : (
                    <FlatCanvas paintDocument={paintDocument} flatCamera={flatCamera} />
                )}
                <DoubleTapGuard />
            </View>
            <PaintDock
                paintDocument={paintDocument}
                defaultBitmap={defaultBitmap}
                allowsPartialAlpha={allowsPartialAlpha}
            />
        </Screen>
    );
}

const styles = StyleSheet.create({
    canvas: { flex: 1, overflow: 'hidden' },
});
