import { useCallback, useMemo, useState } from 'react';
import { useWindowDimensions } from 'react-native';

import { DoubleTapGuard } from '@/components/ui/DoubleTapGuard';
import { playSelectionHaptic } from '@/components/ui/haptics';
import { planColors } from '@/components/ui/theme';
import { showToast } from '@/components/ui/toasts';
import type { Edit } from '@/core/mod/modEdit';
import type { Mod } from '@/core/mod/modSchema';
import { LOCK_COLORS, MAX_CHESTS_PER_FLOOR } from '@/core/mod/structure/structureSchema';
import { countRemainingTiles, drawTiles } from '@/core/mod/structure/tileEdits';
import { findFeature } from '@/core/structure/features';
import { detectRooms } from '@/core/structure/rooms';
import { isFeatureTool, resolveStroke, type DrawingTool } from '@/core/structure/tools';
import { useTranslate } from '@/hooks/useTranslate';

import { FloorBar } from './FloorBar';
import { inspectCell } from './inspectCell';
import { PlanCanvas } from './PlanCanvas';
import { PlanStatus } from './PlanStatus';
import { ToolDock } from './ToolDock';
import { useFloorProblems } from './useFloorProblems';
import type { PlanControls } from './usePlanControls';
import { CanvasFrame } from '../CanvasFrame';
import type { PanelProps } from '../panelProps';
import { FeatureSheet } from '../sheets/FeatureSheet';

type PlanPanelProps = PanelProps & {
    controls: PlanControls;
    highlightedField: string;
    onFix: (edit: Edit<Mod>) => void;
};

/** On a shorter screen, the tools take one row and the status row shows only first use and problems. */
const MIN_REGULAR_HEIGHT = 660;

export function PlanPanel({
    structure,
    floorIndex,
    onSelectFloor,
    editPlan,
    controls,
    highlightedField,
    onFix,
}: PlanPanelProps) {
    const { floors } = structure;
    const floor = floors[floorIndex];
    const { isBlank, tool, selectTool, selection, setSelection } = controls;
    const translate = useTranslate();
    const isCompact = useWindowDimensions().height < MIN_REGULAR_HEIGHT;
    const [isSheetOpen, setIsSheetOpen] = useState(false);
    const layout = useMemo(() => detectRooms(floor.tiles), [floor.tiles]);
    const floorProblems = useFloorProblems(structure, floorIndex);
    // A new plan is not a mistake, unless Check sent the user here.
    const problems = isBlank && !highlightedField ? [] : floorProblems;

    const selectedCell = selection?.floorIndex === floorIndex ? selection.cellIndex : undefined;
    const selected = inspectCell(floor, layout, problems, selectedCell);
    // Without a selection, the status row leads to the first problem.
    const shown = selected ?? inspectCell(floor, layout, problems, problems.at(0)?.cellIndex);
    const shownProblem = selected ? selected.problems.at(0) : problems.at(0);

    const selectRoomTool = useCallback(() => selectTool('room'), [selectTool]);

    function drawStroke(drawingTool: DrawingTool, path: number[]): void {
        const stroke = { floorIndex, ...resolveStroke(drawingTool, path, floor.tiles) };
        if (countRemainingTiles(floors, floorIndex, stroke.kind) > 0) {
            const cellIndex = stroke.cellIndices.at(-1);
            setSelection(isFeatureTool(drawingTool) && cellIndex !== undefined ? { floorIndex, cellIndex } : undefined);
            playSelectionHaptic();
            editPlan((plan, { generateId }) => drawTiles(plan.floors, stroke, generateId));
        } else if (stroke.kind === 'chest') {
            showToast(translate('structure.limit.chests', { max: MAX_CHESTS_PER_FLOOR }), 'error');
        } else {
            showToast(translate('structure.limit.keyDoors', { max: LOCK_COLORS.length }), 'error');
        }
    }

    function openFeature(cellIndex: number): void {
        setSelection({ floorIndex, cellIndex });
        setIsSheetOpen(true);
    }

    /** A tap opens a feature's settings with the select tool, and with the tool that drew the feature. */
    function handleStroke(path: number[]): void {
        const tappedFeature = path.length === 1 ? findFeature(floor, layout, path[0]) : undefined;
        if (tappedFeature && (tool === 'select' || tool === tappedFeature.type)) openFeature(path[0]);
        else if (tool === 'select') setSelection(undefined);
        else drawStroke(tool, path);
    }

    return (
        <>
            <CanvasFrame backgroundColor={planColors.backdrop}>
                <PlanCanvas
                    camera={controls.camera}
                    view={controls.view}
                    floors={floors}
                    floorIndex={floorIndex}
                    layout={layout}
                    tool={tool}
                    selectedCells={selected?.cellIndices ?? []}
                    problemCells={problems.map(({ cellIndex }) => cellIndex)}
                    onStroke={handleStroke}
                />
                <DoubleTapGuard />
            </CanvasFrame>
            <FloorBar
                floorCount={floors.length}
                floorIndex={floorIndex}
                onSelectFloor={onSelectFloor}
                onAddFloor={selectRoomTool}
                editPlan={editPlan}
            />
            {(!isCompact || isBlank || shownProblem) && (
                <PlanStatus
                    floors={floors}
                    feature={shown?.feature}
                    problem={shownProblem}
                    tool={tool}
                    onOpenFeature={() => shown && openFeature(shown.cellIndex)}
                    onFix={onFix}
                />
            )}
            <ToolDock tool={tool} isCompact={isCompact} onSelect={selectTool} />
            {isSheetOpen && selected && (
                <FeatureSheet
                    feature={selected.feature}
                    floors={floors}
                    floorIndex={floorIndex}
                    problems={selected.problems}
                    editPlan={editPlan}
                    onClose={() => setIsSheetOpen(false)}
                />
            )}
        </>
    );
}
