import { produce } from 'immer';

const MAX_UNDO_STEP_COUNT = 50;

/** A step is never changed once it is recorded: immer does not copy typed arrays on write. */
export type UndoHistory<Step> = { past: Step[]; present: Step; future: Step[] };

export function createHistory<Step>(present: Step): UndoHistory<Step> {
    return { past: [], present, future: [] };
}

export function recordStep<Step>(history: UndoHistory<Step>, step: Step): UndoHistory<Step> {
    return produce(history, (draft: UndoHistory<Step>) => {
        draft.past = [...draft.past, draft.present].slice(-MAX_UNDO_STEP_COUNT);
        draft.present = step;
        draft.future = [];
    });
}

export function undoStep<Step>(history: UndoHistory<Step>): UndoHistory<Step> {
    return produce(history, (draft: UndoHistory<Step>) => {
        const previousStep = draft.past.pop();
        if (previousStep === undefined) return;
        draft.future.unshift(draft.present);
        draft.present = previousStep;
    });
}

export function redoStep<Step>(history: UndoHistory<Step>): UndoHistory<Step> {
    return produce(history, (draft: UndoHistory<Step>) => {
        const nextStep = draft.future.shift();
        if (nextStep === undefined) return;
        draft.past.push(draft.present);
        draft.present = nextStep;
    });
}
