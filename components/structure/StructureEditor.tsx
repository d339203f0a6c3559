import { clamp } from 'es-toolkit/math/clamp';
import { Stack, useLocalSearchParams } from 'expo-router';
import Settings from 'lucide-react-native/icons/settings';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { ViewModeSwitch, type ViewMode } from '@/components/scene/ViewModeSwitch';
import { Screen } from '@/components/shell/Screen';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Row';
import { layout } from '@/components/ui/theme';
import { UndoRedoButtons } from '@/components/ui/UndoRedoButtons';
import { useOpenMod } from '@/context/OpenModContext';
import { parseCellField } from '@/core/mod/structure/cellField';
import type { Structure } from '@/core/mod/structure/structureSchema';
import { useTranslate } from '@/hooks/useTranslate';

import { PlanPanel } from './plan/PlanPanel';
import { usePlanControls } from './plan/usePlanControls';
import { PreviewPanel } from './preview/PreviewPanel';
import { StructureSettingsSheet } from './sheets/StructureSettingsSheet';
import { StructureHeader } from './StructureHeader';
import { usePlanHistory } from './usePlanHistory';

export function StructureEditor({ structure }: { structure: Structure }) {
    const translate = useTranslate();
    const mod = useOpenMod();
    const { field: highlightedField = '' } = useLocalSearchParams<{ field?: string }>();
    const [viewMode, setViewMode] = useState<ViewMode>('flat');
    const [isSettingsOpen, setIsSettingsOpen] = useState(highlightedField !== '' && !parseCellField(highlightedField));
    const [selectedFloorIndex, setSelectedFloorIndex] = useState(parseCellField(highlightedField)?.floorIndex ?? 0);
    // Undo and deletion can remove the selected floor.
    const floorIndex = clamp(selectedFloorIndex, 0, structure.floors.length - 1);
    const { editPlan, recordModEdit, undoRedoProps } = usePlanHistory(structure, floorIndex, setSelectedFloorIndex);
    const planControls = usePlanControls(structure.floors, highlightedField);
    const panelProps = { structure, floorIndex, onSelectFloor: setSelectedFloorIndex, editPlan };

    return (
        <Screen
            header={
                <StructureHeader
                    modId={mod.id}
                    title={structure.displayName}
                    isOpenedFromCheck={highlightedField !== ''}
                />
            }
        >
            {/* On iOS, a stroke that starts near the left edge would otherwise swipe back. */}
            <Stack.Screen options={{ gestureEnabled: false }} />
            <Row style={styles.toolbar}>
                <Row>
                    <UndoRedoButtons {...undoRedoProps} />
                    <IconButton
                        label={translate('structure.settings')}
                        icon={Settings}
                        variant="raised"
                        onPress={() => setIsSettingsOpen(true)}
                    />
                </Row>
                <ViewModeSwitch
                    label={translate('structure.mode')}
                    options={[
                        { value: 'flat', label: translate('structure.mode.plan') },
                        { value: 'model', label: translate('structure.mode.preview') },
                    ]}
                    value={viewMode}
                    onChange={setViewMode}
                />
            </Row>
            {viewMode === 'flat' ? (
                <PlanPanel
                    {...panelProps}
                    controls={planControls}
                    highlightedField={highlightedField}
                    onFix={recordModEdit}
                />
            ) : (
                <PreviewPanel {...panelProps} />
            )}
            {isSettingsOpen && (
                <StructureSettingsSheet structure={structure} onClose={() => setIsSettingsOpen(false)} />
            )}
        </Screen>
    );
}

const styles = StyleSheet.create({
    toolbar: { padding: layout.screenInset, paddingBottom: 0, justifyContent: 'space-between' },
});
