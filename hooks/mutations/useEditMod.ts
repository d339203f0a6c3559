import { useCallback } from 'react';

import { applyEdit, type Edit } from '@/core/mod/modEdit';
import type { Mod } from '@/core/mod/modSchema';
import { useEditContext } from '@/hooks/useEditContext';

import { useModDrafts } from './useModDrafts';

export function useEditMod(modId: string): (edit: Edit<Mod>) => void {
    const { getDraft, setDraft } = useModDrafts();
    const context = useEditContext();
    return useCallback(
        (edit) => setDraft(applyEdit(getDraft(modId), edit, context, new Date())),
        [modId, getDraft, setDraft, context],
    );
}
