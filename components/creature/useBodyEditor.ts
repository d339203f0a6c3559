import { useState } from 'react';

import { useEditMob } from '@/components/mob/useEditMob';
import { showToast } from '@/components/ui/toasts';
import { createHistory, recordStep, redoStep, undoStep, type UndoHistory } from '@/core/history/undoHistory';
import { applyBodyEdit, type BodyEdit, type BuilderState } from '@/core/mod/creature/applyBodyEdit';
import type { Mob } from '@/core/mod/mob/mobSchema';
import { MAX_PART_COUNT } from '@/core/model/modelSchema';
import { findPart } from '@/core/model/partTree';
import type { Bitmap } from '@/core/paint/bitmap';
import { useEditContext } from '@/hooks/useEditContext';
import { useTranslate } from '@/hooks/useTranslate';

/** `texture` is the stored form of `body.skin`. */
type BuilderStep = BuilderState & { texture: Mob['skin'] };

/** Holds the selection and the undo history, and writes each step to the mob. `skin` has the mob's pixels. */
export function useBodyEditor(mob: Mob, skin: Bitmap) {
    const translate = useTranslate();
    const { addTexture } = useEditContext();
    const { setFields } = useEditMob(mob);
    const [history, setHistory] = useState(() => createHistory(createStep(mob, skin)));
    const [previousTexture, setPreviousTexture] = useState(mob.skin);
    const { present } = history;

    // Paint changes the skin while this screen stays mounted under it. That change becomes one undo step.
    if (mob.skin !== previousTexture) {
        setPreviousTexture(mob.skin);
        if (mob.skin !== present.texture) setHistory(recordStep(history, createStep(mob, skin)));
    }

    function saveHistory(nextHistory: UndoHistory<BuilderStep>): void {
        setHistory(nextHistory);
        setFields({ model: nextHistory.present.body.model, skin: nextHistory.present.texture });
    }

    function editBody(edit: BodyEdit): void {
        const result = applyBodyEdit(present, edit);
        if ('exceededLimit' in result) {
            showToast(translate(`creature.limit.${result.exceededLimit}`, { maxPartCount: MAX_PART_COUNT }), 'error');
            return;
        }
        const editedSkin = result.state.body.skin;
        const texture = editedSkin === present.body.skin ? present.texture : addTexture(editedSkin);
        saveHistory(recordStep(history, { ...result.state, texture }));
    }

    return {
        body: present.body,
        selectedPart: findPart(present.body.model.parts, present.selectedPartId),
        selectPart: (selectedPartId: string) => setHistory({ ...history, present: { ...present, selectedPartId } }),
        editBody,
        undoRedo: {
            canUndo: history.past.length > 0,
            canRedo: history.future.length > 0,
            onUndo: () => saveHistory(undoStep(history)),
            onRedo: () => saveHistory(redoStep(history)),
        },
    };
}

function createStep({ model, skin: texture }: Mob, skin: Bitmap): BuilderStep {
    const selectedPart = model.parts.find(({ type }) => type === 'head') ?? model.parts.at(0);
    return { body: { model, skin }, texture, selectedPartId: selectedPart?.id ?? null };
}
