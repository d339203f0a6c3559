import { union } from 'es-toolkit/array/union';
import { attemptAsync } from 'es-toolkit/util/attemptAsync';

import type { ModBundle } from '@/core/backup/backupFormat';
import { findTextureFault } from '@/core/backup/findTextureFault';
import { listModTextures } from '@/core/mod/listTextures';
import type { ProgressListener } from '@/core/progress/progressListener';

import type { Storage } from './createStorage';
import { loadAndIndexMod } from './loadAndIndexMod';
import { MODS_DIRECTORY } from './paths';

type LoadedBundles = { bundles: ModBundle[]; damagedCount: number };

/** Loads every mod with its PNGs, preferring an unsaved draft. A mod that a restore would refuse is only counted. */
export async function loadModBundles(storage: Storage, onProgress?: ProgressListener): Promise<LoadedBundles> {
    await storage.autosaver.flushAll();
    const draftIds = storage.autosaver.listDrafts().map(({ id }) => id);
    const modIds = union(await storage.fileStore.listDirectory(MODS_DIRECTORY), draftIds);

    const result: LoadedBundles = { bundles: [], damagedCount: 0 };
    for (const [index, modId] of modIds.entries()) {
        await onProgress?.(index / modIds.length);
        const [error, bundle] = await attemptAsync(() =>
            storage.autosaver.runExclusive(() => loadModBundle(storage, modId)),
        );
        if (bundle) result.bundles.push(bundle);
        if (error) result.damagedCount++;
    }
    return result;
}

async function loadModBundle(storage: Storage, modId: string): Promise<ModBundle | null> {
    const mod =
        storage.autosaver.listDrafts().find(({ id }) => id === modId) ?? (await loadAndIndexMod(storage, modId));
    if (!mod) return null;

    const pngEntries = listModTextures(mod).map(async (texture) => {
        const png = await storage.textureStore.loadPng(modId, texture);
        const fault = findTextureFault(png, texture);
        if (fault) throw new Error(`texture ${texture.id} of mod ${modId} is invalid: ${fault}`);
        return [texture.id, png] as const;
    });
    return { mod, texturePngs: new Map(await Promise.all(pngEntries)) };
}
