import { useCallback } from 'react';

import { applyEdit, type Edit } from '@/core/mod/modEdit';
import type { Mod } from '@/core/mod/modSchema';
import { useEditContext } from '@/hooks/useEditContext';

import { useModDrafts } from './useModDrafts';

/** An edit of a deleted mod does nothing, because an Undo toast can outlive its mod. */
export function useEditMod(modId: string): (edit: Edit<Mod>) => void {
    const { findDraft, setDraft } = useModDrafts();
    const context = useEditContext();
    return useCallback(
        (edit) => {
            const draft = findDraft(modId);
            if (draft) setDraft(applyEdit(draft, edit, context, new Date()));
        },
        [modId, findDraft, setDraft, context],
    );
}
