import { memo } from 'react';
import { StyleSheet } from 'react-native';

import { ViewModeSwitch, type ViewMode } from '@/components/scene/ViewModeSwitch';
import { Row } from '@/components/ui/Row';
import { layout } from '@/components/ui/theme';
import { UndoRedoButtons } from '@/components/ui/UndoRedoButtons';
import { useTranslate } from '@/hooks/useTranslate';

import { ActualSizePreview } from './canvas/ActualSizePreview';
import type { FlatCamera } from './canvas/FlatCamera';
import { ZoomButton } from './canvas/ZoomButton';
import { ImportButton } from './ImportButton';
import { usePaintState, type PaintDocumentProps } from './usePaintState';

type PaintToolbarProps = PaintDocumentProps & {
    allowsPartialAlpha: boolean;
    flatCamera: FlatCamera;
    viewMode: ViewMode;
    onViewModeChange: (viewMode: ViewMode) => void;
};

export const PaintToolbar = memo(function PaintToolbar({
    paintDocument,
    allowsPartialAlpha,
    flatCamera,
    viewMode,
    onViewModeChange,
}: PaintToolbarProps) {
    const translate = useTranslate();
    const canUndo = usePaintState(paintDocument, ({ history }) => history.past.length > 0);
    const canRedo = usePaintState(paintDocument, ({ history }) => history.future.length > 0);

    return (
        <Row gap={0} style={styles.toolbar}>
            <Row>
                <UndoRedoButtons
                    canUndo={canUndo}
                    canRedo={canRedo}
                    onUndo={() => paintDocument.undoStep()}
                    onRedo={() => paintDocument.redoStep()}
                />
                <ImportButton paintDocument={paintDocument} allowsPartialAlpha={allowsPartialAlpha} />
            </Row>
            {paintDocument.model ? (
                <ViewModeSwitch
                    label={translate('paint.view.label')}
                    options={[
                        { value: 'model', label: translate('paint.view.model') },
                        { value: 'flat', label: translate('paint.view.flat') },
                    ]}
                    value={viewMode}
                    onChange={onViewModeChange}
                />
            ) : (
                <Row>
                    <ZoomButton flatCamera={flatCamera} />
                    <ActualSizePreview paintDocument={paintDocument} />
                </Row>
            )}
        </Row>
    );
});

const styles = StyleSheet.create({
    toolbar: { padding: layout.screenInset, flexWrap: 'wrap', justifyContent: 'space-between' },
});
