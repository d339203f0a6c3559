import { useMutation, useQueryClient } from '@tanstack/react-query';

import { useStorage } from '@/context/StorageContext';
import { queryKeys } from '@/hooks/queries/queryKeys';
import { deleteMod } from '@/storage/deleteMod';
import { restoreModFromTrash } from '@/storage/trash';

import { useModDrafts } from './useModDrafts';

/** The mutation resolves a function that undoes the deletion. */
export function useDeleteMod() {
    const storage = useStorage();
    const { setDraft } = useModDrafts();
    const queryClient = useQueryClient();

    const reloadModList = () => queryClient.invalidateQueries({ queryKey: queryKeys.modList });

    return useMutation({
        async mutationFn(modId: string) {
            const { unsavedDraft } = await deleteMod(storage, modId);
            queryClient.removeQueries({ queryKey: queryKeys.getModKey(modId) });
            await reloadModList();

            return async function undoDeletion() {
                await restoreModFromTrash(storage.fileStore, modId);
                queryClient.removeQueries({ queryKey: queryKeys.getModKey(modId) });
                if (unsavedDraft) setDraft(unsavedDraft);
                await reloadModList();
            };
        },
    });
}
