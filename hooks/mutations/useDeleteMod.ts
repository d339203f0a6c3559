import { useMutation, useQueryClient } from '@tanstack/react-query';

import { useServices } from '@/context/ServicesContext';
import { useStorage } from '@/context/StorageContext';
import { queryKeys } from '@/hooks/queries/queryKeys';
import { moveModToTrash, restoreModFromTrash } from '@/storage/trash';

import { useModDrafts } from './useModDrafts';

/** The mutation resolves a function that undoes the deletion. */
export function useDeleteMod() {
    const services = useServices();
    const { autosaver } = useStorage();
    const { setDraft } = useModDrafts();
    const queryClient = useQueryClient();

    const reloadModList = () => queryClient.invalidateQueries({ queryKey: queryKeys.modList });

    return useMutation({
        async mutationFn(modId: string) {
            await autosaver.flushAll();
            // On a full disk the draft exists only in memory, so the undo has to bring it back too.
            const unsavedDraft = autosaver.listDrafts().find(({ id }) => id === modId);
            await moveModToTrash(services, modId);
            autosaver.discardDraft(modId);
            queryClient.removeQueries({ queryKey: queryKeys.getModKey(modId) });
            await reloadModList();

            return async function undoDeletion() {
                await restoreModFromTrash(services.fileStore, modId);
                queryClient.removeQueries({ queryKey: queryKeys.getModKey(modId) });
                if (unsavedDraft) setDraft(unsavedDraft);
                await reloadModList();
            };
        },
    });
}
