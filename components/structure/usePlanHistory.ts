import { pick } from 'es-toolkit/object/pick';
import { isEqual } from 'es-toolkit/predicate/isEqual';
import { useCallback, useState } from 'react';

import { useOpenMod } from '@/context/OpenModContext';
import { createHistory, recordStep, redoStep, undoStep, type UndoHistory } from '@/core/history/undoHistory';
import { createElementEdit } from '@/core/mod/elementEdits';
import type { Edit } from '@/core/mod/modEdit';
import type { Mod } from '@/core/mod/modSchema';
import { isStructure } from '@/core/mod/structure/isStructure';
import type { Structure, StructurePlan } from '@/core/mod/structure/structureSchema';
import { useEditMod } from '@/hooks/mutations/useEditMod';
import { useModDrafts } from '@/hooks/mutations/useModDrafts';

export type PlanEditor = (edit: Edit<StructurePlan>) => void;

/** Edits the plan of `structure`. Each edit that changes it is one undo step. `floorIndex` is the floor shown. */
export function usePlanHistory(structure: Structure, floorIndex: number, onSelectFloor: (floorIndex: number) => void) {
    const modId = useOpenMod().id;
    const structureId = structure.id;
    const editMod = useEditMod(modId);
    const { getDraft } = useModDrafts();
    // Its `present` can be outdated, because a fix on the Check screen changes the plan without recording a step.
    const [history, setHistory] = useState(() => createHistory(pickPlan(structure)));

    // The draft is current even if the previous edit has not been rendered yet.
    const readPlan = useCallback(
        () => pickPlan(getStructure(getDraft(modId), structureId)),
        [getDraft, modId, structureId],
    );

    const recordModEdit = useCallback(
        (edit: Edit<Mod>) => {
            const previousPlan = readPlan();
            editMod(edit);
            const plan = readPlan();
            if (!isEqual(plan, previousPlan)) {
                setHistory((steps) => recordStep({ ...steps, present: previousPlan }, plan));
            }
        },
        [readPlan, editMod],
    );

    const editPlan = useCallback<PlanEditor>(
        (edit) => recordModEdit(createElementEdit(structureId, isStructure, edit)),
        [recordModEdit, structureId],
    );

    /** Also selects a floor that the step changes, so that its effect is visible. */
    function restoreStep(moveStep: (steps: UndoHistory<StructurePlan>) => UndoHistory<StructurePlan>): void {
        const plan = readPlan();
        const nextHistory = moveStep({ ...history, present: plan });
        const changedIndices = nextHistory.present.floors.flatMap((floor, index) =>
            floor === plan.floors[index] ? [] : index,
        );
        if (changedIndices.length > 0 && !changedIndices.includes(floorIndex)) onSelectFloor(changedIndices[0]);
        setHistory(nextHistory);
        editMod(createElementEdit(structureId, isStructure, (draft) => Object.assign(draft, nextHistory.present)));
    }

    return {
        editPlan,
        recordModEdit,
        undoRedoProps: {
            canUndo: history.past.length > 0,
            canRedo: history.future.length > 0,
            onUndo: () => restoreStep(undoStep),
            onRedo: () => restoreStep(redoStep),
        },
    };
}

function getStructure({ elements }: Mod, structureId: string): Structure {
    const structure = elements.filter(isStructure).find(({ id }) => id === structureId);
    if (!structure) throw new Error(`structureId must name a structure of the open mod, got ${structureId}`);
    return structure;
}

function pickPlan(structure: Structure): StructurePlan {
    return pick(structure, ['theme', 'roofStyle', 'floors']);
}
