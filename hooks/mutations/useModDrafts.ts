import { useQueryClient } from '@tanstack/react-query';
import { useMemo } from 'react';

import { useStorage } from '@/context/StorageContext';
import type { Mod } from '@/core/mod/modSchema';
import { queryKeys } from '@/hooks/queries/queryKeys';
import { applyDraftToList, type ModList } from '@/storage/listMods';

/** Reads and replaces the drafts that the query cache owns. Every replacement is saved automatically. */
export function useModDrafts() {
    const queryClient = useQueryClient();
    const { autosaver } = useStorage();

    return useMemo(() => {
        function findDraft(modId: string): Mod | null {
            return queryClient.getQueryData<Mod | null>(queryKeys.getModKey(modId)) ?? null;
        }

        function getDraft(modId: string): Mod {
            const mod = findDraft(modId);
            if (!mod) throw new Error(`modId must name a loaded mod, got ${modId}`);
            return mod;
        }

        function setDraft(mod: Mod): void {
            if (findDraft(mod.id) === mod) return;

            queryClient.setQueryData(queryKeys.getModKey(mod.id), mod);
            queryClient.setQueryData<ModList>(
                queryKeys.modList,
                (modList) => modList && applyDraftToList(modList, mod),
            );
            autosaver.scheduleSave(mod);
        }

        return { findDraft, getDraft, setDraft };
    }, [queryClient, autosaver]);
}
