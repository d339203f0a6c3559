import { useMutation, useQueryClient } from '@tanstack/react-query';

import { useServices } from '@/context/ServicesContext';
import { useStorage } from '@/context/StorageContext';
import { queryKeys } from '@/hooks/queries/queryKeys';
import { useProgress } from '@/hooks/useProgress';
import { backUpMods } from '@/storage/backUpMods';
import { LAST_BACKUP_SETTING } from '@/storage/settings';

export function useBackUpMods() {
    const { fileDialog } = useServices();
    const storage = useStorage();
    const queryClient = useQueryClient();
    const { progress, startProgress } = useProgress();

    const mutation = useMutation({
        mutationFn: () => backUpMods(storage, fileDialog, new Date(), startProgress()),
        async onSuccess() {
            await queryClient.invalidateQueries({ queryKey: queryKeys.getSettingKey(LAST_BACKUP_SETTING.key) });
            // Reading every document can reveal a damaged mod.
            await queryClient.invalidateQueries({ queryKey: queryKeys.modList });
        },
    });
    return { ...mutation, progress };
}
