import { isEqual } from 'es-toolkit/predicate/isEqual';
import { useMemo, useState } from 'react';

import { useEditMob } from '@/components/mob/useEditMob';
import { showToast } from '@/components/ui/toasts';
import type { UndoRedoButtonsProps } from '@/components/ui/UndoRedoButtons';
import { createHistory, recordStep, redoStep, undoStep, type UndoHistory } from '@/core/history/undoHistory';
import { applyBodyEdit, type BodyEdit, type BuilderState } from '@/core/mod/creature/applyBodyEdit';
import type { Body } from '@/core/mod/creature/body';
import type { Mob } from '@/core/mod/mob/mobSchema';
import { MAX_PART_COUNT, type Part } from '@/core/model/modelSchema';
import { findPart } from '@/core/model/partTree';
import type { Bitmap } from '@/core/paint/bitmap';
import { useTranslate } from '@/hooks/useTranslate';

export type BodyController = {
    body: Body;
    selectedPart: Part | undefined;
    selectPart: (partId: string) => void;
    editBody: (edit: BodyEdit) => void;
    undoRedo: UndoRedoButtonsProps;
};

/**
 * Holds the selection and the undo history, and writes each step to the mob, which makes it a creature. `skin` has
 * the mob's pixels. The result stays the same object when that write comes back as a new `mob`.
 */
export function useBodyController(mob: Mob, skin: Bitmap): BodyController {
    const translate = useTranslate();
    const { editElement } = useEditMob(mob);
    const [history, setHistory] = useState(() => createHistory(createBuilderState(mob, skin)));
    const [previousSkin, setPreviousSkin] = useState(skin);

    // Paint changes the skin while this screen stays mounted under it. That change becomes one undo step.
    if (skin !== previousSkin) {
        setPreviousSkin(skin);
        const { body, selectedPartId } = history.present;
        if (skin !== body.skin) setHistory(recordStep(history, { body: { model: mob.model, skin }, selectedPartId }));
    }

    return useMemo(() => {
        const { present } = history;

        function saveHistory(nextHistory: UndoHistory<BuilderState>): void {
            const { model, skin: nextSkin } = nextHistory.present.body;
            setHistory(nextHistory);
            editElement((draft, { addTexture }) => {
                draft.kind = 'creature';
                draft.model = model;
                // An undo adds a texture too: waiting for an older one's file would unmount the builder and its history.
                if (draft.skin === null || nextSkin !== present.body.skin) draft.skin = addTexture(nextSkin);
            });
        }

        function editBody(edit: BodyEdit): void {
            const result = applyBodyEdit(present, edit);
            if ('exceededLimit' in result) {
                showToast(
                    translate(`creature.limit.${result.exceededLimit}`, { maxPartCount: MAX_PART_COUNT }),
                    'error',
                );
                return;
            }
            if (!isEqual(result.state.body.model, present.body.model)) saveHistory(recordStep(history, result.state));
        }

        return {
            body: present.body,
            selectedPart: findPart(present.body.model.parts, present.selectedPartId),
            selectPart: (selectedPartId) => setHistory({ ...history, present: { ...present, selectedPartId } }),
            editBody,
            undoRedo: {
                canUndo: history.past.length > 0,
                canRedo: history.future.length > 0,
                onUndo: () => saveHistory(undoStep(history)),
                onRedo: () => saveHistory(redoStep(history)),
            },
        };
    }, [history, editElement, translate]);
}

function createBuilderState({ model }: Mob, skin: Bitmap): BuilderState {
    const selectedPart = model.parts.find(({ type }) => type === 'head') ?? model.parts.at(0);
    return { body: { model, skin }, selectedPartId: selectedPart?.id ?? null };
}
