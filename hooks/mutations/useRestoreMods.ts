import { useMutation, useQueryClient } from '@tanstack/react-query';

import { useStorage } from '@/context/StorageContext';
import { queryKeys } from '@/hooks/queries/queryKeys';
import { useProgress } from '@/hooks/useProgress';
import { restoreMods, type RestoreRequest } from '@/storage/restoreMods';

export function useRestoreMods() {
    const storage = useStorage();
    const queryClient = useQueryClient();
    const { progress, startProgress } = useProgress();

    const mutation = useMutation({
        mutationFn: (request: RestoreRequest) => restoreMods(storage, request, new Date(), startProgress()),
        async onSuccess({ restoredModIds }) {
            // The next edit of a cached draft would overwrite the restored mod.
            restoredModIds.forEach((modId) => queryClient.removeQueries({ queryKey: queryKeys.getModKey(modId) }));
            await queryClient.invalidateQueries({ queryKey: queryKeys.modList });
        },
    });
    return { ...mutation, progress };
}
