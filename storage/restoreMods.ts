import { difference } from 'es-toolkit/array/difference';
import { partition } from 'es-toolkit/array/partition';
import { attemptAsync } from 'es-toolkit/util/attemptAsync';

import { getBundlePng, type ModBundle } from '@/core/backup/backupFormat';
import { createRestoredMod } from '@/core/backup/createRestoredMod';
import { findTextureFault } from '@/core/backup/findTextureFault';
import type { Backup } from '@/core/backup/readBackup';
import { listModTextures } from '@/core/mod/listTextures';
import type { Mod } from '@/core/mod/modSchema';
import type { ProgressListener } from '@/core/progress/progressListener';
import { StorageFullError, type FileStore } from '@/services/FileStore';

import type { Storage } from './createStorage';
import { listModsWithDrafts } from './listMods';
import { listTextureIds } from './listTextureIds';
import { loadMod } from './loadMod';
import { getTexturePath } from './paths';
import { saveMod } from './saveMod';
import { getLastExportedVersionSetting, readSetting } from './settings';

export type RestoreRequest = { backup: Backup; replacedModIds: string[] };

export type RestoreReport = {
    restoredModIds: string[];
    skippedCount: number;
    unreadableCount: number;
    /** Counts the readable mods that could not be written. */
    failedCount: number;
    isStorageFull: boolean;
};

/** Restores the mods that are missing, damaged or named in `replacedModIds`. A failure affects only its own mod. */
export async function restoreMods(
    storage: Storage,
    { backup, replacedModIds }: RestoreRequest,
    now: Date,
    onProgress?: ProgressListener,
): Promise<RestoreReport> {
    const existingModIds = (await listModsWithDrafts(storage)).summaries.map(({ id }) => id);
    const keptModIds = new Set(difference(existingModIds, replacedModIds));
    const [skippedBundles, bundles] = partition(backup.bundles, ({ mod }) => keptModIds.has(mod.id));

    const restoredModIds: string[] = [];
    const errors: unknown[] = [];
    for (const [index, bundle] of bundles.entries()) {
        await onProgress?.(index / bundles.length);
        try {
            await storage.autosaver.runExclusive(() => restoreMod(storage, bundle, now));
            restoredModIds.push(bundle.mod.id);
        } catch (error) {
            errors.push(error);
        }
    }
    return {
        restoredModIds,
        skippedCount: skippedBundles.length,
        unreadableCount: backup.unreadableMods.length,
        failedCount: errors.length,
        isStorageFull: errors.some((error) => error instanceof StorageFullError),
    };
}

async function restoreMod(storage: Storage, bundle: ModBundle, now: Date): Promise<void> {
    const { fileStore, settingsStore, autosaver } = storage;
    const [, storedMod] = await attemptAsync(() => loadMod(fileStore, bundle.mod.id));
    const lastExportedVersion = await readSetting(settingsStore, getLastExportedVersionSetting(bundle.mod.id));
    const mod = createRestoredMod(bundle.mod, { storedMod, lastExportedVersion }, now);

    await deleteDamagedTextures(fileStore, mod);
    await saveMod(storage, mod, (texture) => getBundlePng(bundle, texture));
    autosaver.discardDraft(mod.id);
}

/** `saveMod` keeps every PNG that exists, including one that an interrupted restore left truncated. */
async function deleteDamagedTextures(fileStore: FileStore, mod: Mod): Promise<void> {
    const storedTextureIds = new Set(await listTextureIds(fileStore, mod.id));
    for (const texture of listModTextures(mod).filter(({ id }) => storedTextureIds.has(id))) {
        const path = getTexturePath(mod.id, texture.id);
        if (findTextureFault(await fileStore.readFile(path), texture)) await fileStore.deleteFile(path);
    }
}
