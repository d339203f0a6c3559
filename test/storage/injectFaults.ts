import { attemptAsync, uniq } from 'es-toolkit';

import { findTextureFault } from '@/core/backup/findTextureFault';
import { listModTextures } from '@/core/mod/listTextures';
import { StorageFullError } from '@/services/FileStore';
import { cleanUpStorage } from '@/storage/cleanUpStorage';
import { listMods } from '@/storage/listMods';
import { summarizeMod } from '@/storage/modIndex';
import { openMod } from '@/storage/openMod';

import { createTestStorage } from '../support/testStorage';

/**
 * - `failure`: one write rejects, and later writes succeed.
 * - `crash`: the process ends before one write, so no later write happens either.
 * - `truncation`: like `crash`, but the file that was being written keeps the first half of its bytes.
 */
export const FAULT_MODES = ['failure', 'crash', 'truncation'];

/**
 * Runs `operation` once for each of its writes with a fault at that write, and once without a fault. Each run
 * starts from `createStores()` and ends with a restart. Returns the distinct results of `inspect`, sorted.
 */
export async function collectFaultOutcomes({ faultMode, createStores, operation, inspect = openAllMods }) {
    const outcomes = [];
    for (let faultIndex = 0; ; faultIndex++) {
        const stores = await createStores();
        const faultyStores = createFaultyStores(stores, faultMode, faultIndex);
        await attemptAsync(async () => operation(await createTestStorage([], faultyStores)));

        await cleanUpStorage(stores.fileStore, new Date());
        outcomes.push(await inspect(await createTestStorage([], stores)));
        if (faultyStores.getWriteCount() <= faultIndex) return uniq(outcomes).sort();
    }
}

/** Expects every mod to open with intact textures and to match its index entry. Returns the joined names. */
export async function openAllMods(storage) {
    const { summaries, damagedModIds } = await listMods(storage);
    expect(damagedModIds).toEqual([]);

    for (const summary of summaries) {
        const mod = await openMod(storage, summary.id);
        expect(summarizeMod(mod)).toEqual(summary);
        for (const texture of listModTextures(mod)) {
            expect(findTextureFault(await storage.textureStore.loadPng(mod.id, texture), texture)).toBeNull();
        }
    }
    return summaries
        .map(({ name }) => name)
        .sort()
        .join(', ');
}

function createFaultyStores({ fileStore, settingsStore }, faultMode, faultIndex) {
    let writeCount = 0;

    function injectFault(write, writePartially?) {
        return async (...parameters) => {
            const writeIndex = writeCount++;
            const isAffected = faultMode === 'failure' ? writeIndex === faultIndex : writeIndex >= faultIndex;
            if (!isAffected) return write(...parameters);
            if (faultMode === 'truncation' && writeIndex === faultIndex) await writePartially?.(...parameters);
            throw new StorageFullError(parameters[0]);
        };
    }

    const writeFirstHalf = (path, bytes) => fileStore.writeFile(path, bytes.slice(0, bytes.length / 2));
    return {
        getWriteCount: () => writeCount,
        fileStore: {
            ...fileStore,
            writeFile: injectFault(fileStore.writeFile, writeFirstHalf),
            moveDirectory: injectFault(fileStore.moveDirectory),
            deleteFile: injectFault(fileStore.deleteFile),
            deleteDirectory: injectFault(fileStore.deleteDirectory),
        },
        settingsStore: {
            ...settingsStore,
            setItem: injectFault(settingsStore.setItem),
            removeItem: injectFault(settingsStore.removeItem),
        },
    };
}
