import { useCallback } from 'react';

import { checkMod } from '@/core/check/checkMod';
import { isError, type Problem } from '@/core/check/problem';

import { useModDrafts } from './useModDrafts';

/** Returns a function that checks the current draft and records the result as the mod's status. */
export function useRunCheck(modId: string): () => Problem[] {
    const { getDraft, setDraft } = useModDrafts();

    return useCallback(() => {
        const mod = getDraft(modId);
        const problems = checkMod(mod);
        const status = problems.some(isError) ? 'problems' : 'ready';
        if (mod.status !== status) setDraft({ ...mod, status });
        return problems;
    }, [modId, getDraft, setDraft]);
}
