import { useMutation } from '@tanstack/react-query';

import { useServices } from '@/context/ServicesContext';
import { useStorage } from '@/context/StorageContext';
import { assertFileSize } from '@/core/backup/backupLimits';
import { readBackup, type Backup } from '@/core/backup/readBackup';
import { useProgress } from '@/hooks/useProgress';
import { listModsWithDrafts } from '@/storage/listMods';
import type { ModSummary } from '@/storage/modIndex';

export type PickedBackup = {
    backup: Backup;
    /** The mods on this phone that `backup` can replace. */
    existingMods: ModSummary[];
};

/** Lets the user pick a backup, and validates it without changing any mod. The mutation resolves null on cancel. */
export function usePickBackup() {
    const { fileDialog } = useServices();
    const storage = useStorage();
    const { progress, startProgress } = useProgress();

    const mutation = useMutation({
        async mutationFn(): Promise<PickedBackup | null> {
            const onProgress = startProgress();
            const file = await fileDialog.pickFile('any');
            if (!file) return null;

            assertFileSize(file.byteCount);
            const backup = await readBackup(await file.readBytes(), onProgress);
            const backupModIds = new Set(backup.bundles.map(({ mod }) => mod.id));
            const { summaries } = await listModsWithDrafts(storage);
            return { backup, existingMods: summaries.filter(({ id }) => backupModIds.has(id)) };
        },
    });
    return { ...mutation, progress };
}
