import Check from 'lucide-react-native/icons/check';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { ViewModeSwitch, type ViewMode } from '@/components/scene/ViewModeSwitch';
import { ViewportControls } from '@/components/scene/ViewportControls';
import { AppHeader } from '@/components/shell/AppHeader';
import { navigateBack } from '@/components/shell/navigation';
import { Screen } from '@/components/shell/Screen';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Row';
import { layout } from '@/components/ui/theme';
import { UndoRedoButtons } from '@/components/ui/UndoRedoButtons';
import type { PaintTarget } from '@/core/mod/paintTarget';
import type { Bitmap } from '@/core/paint/bitmap';
import { useTranslate } from '@/hooks/useTranslate';

import { ActualSizePreview } from './canvas/ActualSizePreview';
import { calculateUsedArea } from './canvas/calculateUsedArea';
import { FlatCamera } from './canvas/FlatCamera';
import { FlatCanvas } from './canvas/FlatCanvas';
import { ModelCanvas } from './canvas/ModelCanvas';
import { useModelView } from './canvas/useModelView';
import { ZoomButton } from './canvas/ZoomButton';
import { PaintDock } from './dock/PaintDock';
import { ImportButton } from './ImportButton';
import { usePaintAutosave } from './usePaintAutosave';
import { usePaintState, type PaintDocumentProps } from './usePaintState';
import { useSaveRecentColors } from './useSaveRecentColors';

type PaintScreenProps = PaintDocumentProps & { target: PaintTarget; defaultBitmap: Bitmap };

export function PaintScreen({ paintDocument, target, defaultBitmap }: PaintScreenProps) {
    const translate = useTranslate();
    const { model } = paintDocument;
    const history = usePaintState(paintDocument, 'history');
    const saveTexture = usePaintAutosave(paintDocument, target);
    const [viewMode, setViewMode] = useState<ViewMode>(model ? 'model' : 'flat');
    const [flatCamera] = useState(() => new FlatCamera(calculateUsedArea(paintDocument)));
    const modelView = useModelView(model);
    useSaveRecentColors(paintDocument);

    function handleDone(): void {
        const isUntouchedDefault = paintDocument.getState().bitmap === defaultBitmap;
        if (isUntouchedDefault) saveTexture();
        navigateBack();
    }

    const flatControls = (
        <Row>
            <ZoomButton flatCamera={flatCamera} />
            <ActualSizePreview paintDocument={paintDocument} />
        </Row>
    );

    return (
        <Screen
            header={
                <AppHeader
                    title={translate('common.paint')}
                    action={<IconButton label={translate('common.done')} icon={Check} onPress={handleDone} />}
                />
            }
        >
            <Row gap={0} style={styles.toolbar}>
                <Row>
                    <UndoRedoButtons
                        canUndo={history.past.length > 0}
                        canRedo={history.future.length > 0}
                        onUndo={() => paintDocument.undoStep()}
                        onRedo={() => paintDocument.redoStep()}
                    />
                    <ImportButton paintDocument={paintDocument} allowsPartialAlpha={target.allowsPartialAlpha} />
                </Row>
                {model ? (
                    <ViewModeSwitch
                        label={translate('paint.view.label')}
                        options={[
                            { value: 'model', label: translate('paint.view.model') },
                            { value: 'flat', label: translate('paint.view.flat') },
                        ]}
                        value={viewMode}
                        onChange={setViewMode}
                    />
                ) : (
                    flatControls
                )}
            </Row>
            <View style={styles.canvas}>
                {model && viewMode === 'model' ? (
                    <ModelCanvas paintDocument={paintDocument} model={model} {...modelView} />
                ) : (
                    <FlatCanvas paintDocument={paintDocument} flatCamera={flatCamera} />
                )}
                {model && viewMode === 'flat' && <ViewportControls side="right">{flatControls}</ViewportControls>}
            </View>
            <PaintDock
                paintDocument={paintDocument}
                defaultBitmap={defaultBitmap}
                allowsPartialAlpha={target.allowsPartialAlpha}
            />
        </Screen>
    );
}

const styles = StyleSheet.create({
    toolbar: { padding: layout.screenInset, flexWrap: 'wrap', justifyContent: 'space-between' },
    canvas: { flex: 1, overflow: 'hidden' },
});
