import { attemptAsync } from 'es-toolkit/util/attemptAsync';

import { buildBackup } from '@/core/backup/buildBackup';
import type { ProgressListener } from '@/core/progress/progressListener';
import { splitProgress } from '@/core/progress/splitProgress';
import type { FileDialog } from '@/services/FileDialog';

import type { Storage } from './createStorage';
import { writeExportedFile } from './exportedFiles';
import { loadModBundles } from './loadModBundles';
import { LAST_BACKUP_SETTING, writeSetting } from './settings';

export type BackupReport = { savedCount: number; damagedCount: number };

/** Saves one zip of all readable mods through the system's dialog. Resolves null if the user cancels. */
export async function backUpMods(
    storage: Storage,
    fileDialog: FileDialog,
    now: Date,
    onProgress?: ProgressListener,
): Promise<BackupReport | null> {
    const [onLoadProgress, onZipProgress] = splitProgress(onProgress, 0.5);
    const { bundles, damagedCount } = await loadModBundles(storage, onLoadProgress);
    // An empty archive could overwrite an earlier backup.
    if (bundles.length === 0) return { savedCount: 0, damagedCount };

    const bytes = await buildBackup(bundles, now, onZipProgress);
    const file = { fileName: `mobsmith-backup-${formatLocalDate(now)}.zip`, bytes };
    const path = await writeExportedFile(storage.fileStore, file, now);
    await onProgress?.(1);
    try {
        if ((await fileDialog.saveZipFile(path)) === 'cancelled') return null;
    } finally {
        await attemptAsync(() => storage.fileStore.deleteFile(path));
    }

    // The backup exists even if its time cannot be recorded.
    await attemptAsync(() => writeSetting(storage.settingsStore, LAST_BACKUP_SETTING, now.toISOString()));
    return { savedCount: bundles.length, damagedCount };
}

function formatLocalDate(date: Date): string {
    const components = [date.getFullYear(), date.getMonth() + 1, date.getDate()];
    return components.map((component) => String(component).padStart(2, '0')).join('-');
}
