import { attemptAsync } from 'es-toolkit';

import type { Mod } from '@/core/mod/modSchema';

import type { Storage } from './createStorage';
import { deleteUnusedTextures } from './deleteUnusedTextures';
import { loadAndIndexMod } from './loadAndIndexMod';

/** Loads a mod for editing, and deletes the textures that earlier editing replaced. A failed deletion is ignored. */
export function openMod(storage: Storage, modId: string): Promise<Mod | null> {
    // A save in progress has textures that no revision refers to yet.
    return storage.autosaver.runExclusive(async () => {
        const mod = await loadAndIndexMod(storage, modId);
        if (mod) await attemptAsync(() => deleteUnusedTextures(storage.fileStore, modId));
        return mod;
    });
}
