import { clamp } from 'es-toolkit';
import { router, Stack, useLocalSearchParams } from 'expo-router';
import Box from 'lucide-react-native/icons/box';
import Check from 'lucide-react-native/icons/check';
import Grid3x3 from 'lucide-react-native/icons/grid-3x3';
import Play from 'lucide-react-native/icons/play';
import Settings from 'lucide-react-native/icons/settings';
import { useState } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { AppHeader } from '@/components/shell/AppHeader';
import { getModRoute, navigateBack } from '@/components/shell/navigation';
import { Screen } from '@/components/shell/Screen';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Row';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { layout } from '@/components/ui/theme';
import { UndoRedoButtons } from '@/components/ui/UndoRedoButtons';
import { useOpenMod } from '@/context/OpenModContext';
import { parseCellField } from '@/core/mod/structure/cellField';
import type { Structure } from '@/core/mod/structure/structureSchema';
import { usePlayFlow } from '@/hooks/usePlayFlow';
import { useTranslate } from '@/hooks/useTranslate';
import { PlaySheet } from '@/sheets/play/PlaySheet';

import { PlanPanel } from './plan/PlanPanel';
import { PreviewPanel } from './preview/PreviewPanel';
import { StructureSettingsSheet } from './sheets/StructureSettingsSheet';
import { usePlanHistory } from './usePlanHistory';

const MIN_WIDTH_FOR_MODE_ICONS = 380;

export function StructureEditor({ structure }: { structure: Structure }) {
    const translate = useTranslate();
    const mod = useOpenMod();
    const playFlow = usePlayFlow(mod.id);
    const hasModeIcons = useWindowDimensions().width >= MIN_WIDTH_FOR_MODE_ICONS;
    const { editPlan, undoRedoProps } = usePlanHistory(structure);
    const { field: highlightedField = '' } = useLocalSearchParams<{ field?: string }>();
    const [mode, setMode] = useState<'plan' | 'preview'>('plan');
    const [isSettingsOpen, setIsSettingsOpen] = useState(highlightedField !== '' && !parseCellField(highlightedField));
    const [selectedFloorIndex, setSelectedFloorIndex] = useState(parseCellField(highlightedField)?.floorIndex ?? 0);
    // Undo and deletion can remove the selected floor.
    const floorIndex = clamp(selectedFloorIndex, 0, structure.floors.length - 1);
    const panelProps = { structure, floorIndex, onSelectFloor: setSelectedFloorIndex, editPlan };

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
                                onPress={highlightedField ? navigateBack : openMod}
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
                <SegmentedControl
                    label={translate('structure.mode')}
                    options={[
                        {
                            value: 'plan',
                            label: translate('structure.mode.plan'),
                            icon: hasModeIcons ? Grid3x3 : undefined,
                        },
                        {
                            value: 'preview',
                            label: translate('structure.mode.preview'),
                            icon: hasModeIcons ? Box : undefined,
                        },
                    ]}
                    value={mode}
                    onChange={setMode}
                />
            </Row>
            {mode === 'plan' ? (
                <PlanPanel {...panelProps} highlightedField={highlightedField} />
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
