import { clamp } from 'es-toolkit';
import { router, Stack, useLocalSearchParams } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import Play from 'lucide-react-native/icons/play';
import Settings from 'lucide-react-native/icons/settings';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { useNavigateUp } from '@/components/editor/useNavigateUp';
import { ViewModeSwitch, type ViewMode } from '@/components/scene/ViewModeSwitch';
import { AppHeader } from '@/components/shell/AppHeader';
import { getCheckRoute, getModRoute } from '@/components/shell/navigation';
import { Screen } from '@/components/shell/Screen';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Row';
import { layout } from '@/components/ui/theme';
import { UndoRedoButtons } from '@/components/ui/UndoRedoButtons';
import { useOpenMod } from '@/context/OpenModContext';
import { parseCellField } from '@/core/mod/structure/cellField';
import type { Structure } from '@/core/mod/structure/structureSchema';
import { usePlayFlow } from '@/hooks/usePlayFlow';
import { useTranslate } from '@/hooks/useTranslate';
import { PlaySheet } from '@/sheets/play/PlaySheet';

import { PlanPanel } from './plan/PlanPanel';
import { usePlanControls } from './plan/usePlanControls';
import { PreviewPanel } from './preview/PreviewPanel';
import { StructureSettingsSheet } from './sheets/StructureSettingsSheet';
import { usePlanHistory } from './usePlanHistory';

export function StructureEditor({ structure }: { structure: Structure }) {
    const translate = useTranslate();
    const mod = useOpenMod();
    const playFlow = usePlayFlow(mod.id);
    const { field: highlightedField = '' } = useLocalSearchParams<{ field?: string }>();
    const [viewMode, setViewMode] = useState<ViewMode>('flat');
    const [isSettingsOpen, setIsSettingsOpen] = useState(highlightedField !== '' && !parseCellField(highlightedField));
    const [selectedFloorIndex, setSelectedFloorIndex] = useState(parseCellField(highlightedField)?.floorIndex ?? 0);
    // Undo and deletion can remove the selected floor.
    const floorIndex = clamp(selectedFloorIndex, 0, structure.floors.length - 1);
    const { editPlan, recordModEdit, undoRedoProps } = usePlanHistory(structure, floorIndex, setSelectedFloorIndex);
    const planControls = usePlanControls(structure.floors, highlightedField);
    const panelProps = { structure, floorIndex, onSelectFloor: setSelectedFloorIndex, editPlan };

    const returnToCheck = useNavigateUp(getCheckRoute(mod.id));
    const openMod = () => router.dismissTo(getModRoute(mod.id));

    return (
        <Screen
            header={
                <AppHeader
                    title={structure.displayName}
                    action={
                        <Row gap={0}>
                            <IconButton
                                label={translate('play.game')}
                                icon={Play}
                                onPress={() => playFlow.startFlow('game')}
                            />
                            <IconButton
                                label={translate('common.done')}
                                icon={Check}
                                onPress={highlightedField ? returnToCheck : openMod}
                            />
                        </Row>
                    }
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
            <PlaySheet flow={playFlow} />
        </Screen>
    );
}

const styles = StyleSheet.create({
    toolbar: { padding: layout.screenInset, paddingBottom: 0, justifyContent: 'space-between' },
});
