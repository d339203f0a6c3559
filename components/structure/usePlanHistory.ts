import { pick } from 'es-toolkit';
import { produce } from 'immer';
import { useState } from 'react';

import { useOpenMod } from '@/context/OpenModContext';
import { createHistory, recordStep, redoStep, undoStep, type UndoHistory } from '@/core/history/undoHistory';
import type { Edit } from '@/core/mod/modEdit';
import { isStructure } from '@/core/mod/structure/isStructure';
import type { Structure, StructurePlan } from '@/core/mod/structure/structureSchema';
import { useEditElement } from '@/hooks/mutations/useEditElement';
import { useEditContext } from '@/hooks/useEditContext';

export type PlanEditor = (edit: Edit<StructurePlan>) => void;

/** Edits the plan of `structure`. Each edit that changes it is one undo step. `floorIndex` is the floor shown. */
export function usePlanHistory(structure: Structure, floorIndex: number, onSelectFloor: (floorIndex: number) => void) {
    const context = useEditContext();
    const { setFields } = useEditElement(useOpenMod().id, structure.id, isStructure);
    const plan: StructurePlan = pick(structure, ['theme', 'roofStyle', 'floors']);
    const [recordedHistory, setRecordedHistory] = useState(() => createHistory(plan));
    // A fix from Check changes the plan without passing through this history.
    const history = { ...recordedHistory, present: plan };

    function applyHistory(nextHistory: UndoHistory<StructurePlan>): void {
        setRecordedHistory(nextHistory);
        setFields(nextHistory.present);
    }

    function editPlan(edit: Edit<StructurePlan>): void {
        const editedPlan = produce(plan, (draft) => void edit(draft, context));
        if (editedPlan !== plan) applyHistory(recordStep(history, editedPlan));
    }

    /** Also selects a floor that the step changes, so that its effect is visible. */
    function restoreStep(nextHistory: UndoHistory<StructurePlan>): void {
        const changedIndices = nextHistory.present.floors.flatMap((floor, index) =>
            floor === plan.floors[index] ? [] : index,
        );
        if (changedIndices.length > 0 && !changedIndices.includes(floorIndex)) onSelectFloor(changedIndices[0]);
        applyHistory(nextHistory);
    }

    return {
        editPlan,
        undoRedoProps: {
            canUndo: history.past.length > 0,
            canRedo: history.future.length > 0,
            onUndo: () => restoreStep(undoStep(history)),
            onRedo: () => restoreStep(redoStep(history)),
        },
    };
}
