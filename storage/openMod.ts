import { compact } from 'es-toolkit/array/compact';
import { attemptAsync } from 'es-toolkit/util/attemptAsync';

import type { Mod } from '@/core/mod/modSchema';
import { getHighestVersion } from '@/core/mod/version';

import type { Storage } from './createStorage';
import { deleteUnusedTextures } from './deleteUnusedTextures';
import { loadAndIndexMod } from './loadAndIndexMod';
import { getLastExportedVersionSetting, readSetting } from './settings';

/** Loads a mod for editing, and deletes the textures that earlier editing replaced. A failed deletion is ignored. */
export function openMod(storage: Storage, modId: string): Promise<Mod | null> {
    // A save in progress has textures that no revision refers to yet.
    return storage.autosaver.runExclusive(async () => {
        const mod = await loadAndIndexMod(storage, modId);
        if (!mod) return null;
        await attemptAsync(() => deleteUnusedTextures(storage.fileStore, modId));

        // If the newest revision is damaged, `mod` can predate the last export, whose version must not repeat.
        const lastExportedVersion = await readSetting(storage.settingsStore, getLastExportedVersionSetting(modId));
        return { ...mod, version: getHighestVersion(compact([mod.version, lastExportedVersion])) };
    });
}
