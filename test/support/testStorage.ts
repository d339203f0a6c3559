import { randomUUID } from 'node:crypto';

import { buildBackup } from '@/core/backup/buildBackup';
import { readBackup } from '@/core/backup/readBackup';
import { createBitmap } from '@/core/paint/bitmap';
import { installSample } from '@/dev/samples/installSample';
import { createSampleMod } from '@/dev/samples/sampleMod';
import { StorageFullError } from '@/services/FileStore';
import { createStorage } from '@/storage/createStorage';
import { restoreMods } from '@/storage/restoreMods';

import { createTestServices } from './createTestServices';

/** Creates a small mod whose only texture is its icon. Its ids depend only on `name`. */
export function createIconSample(name = 'Original') {
    return createSampleMod(name, (mod, context) => {
        mod.icon = context.addTexture(createBitmap(64, 64));
    });
}

/** Creates in-memory storage in which `samples` are saved. */
export async function createTestStorage(samples = [], stores = createTestServices()) {
    await Promise.all(samples.map((sample) => installSample(stores, sample)));
    return createStorage(stores, randomUUID);
}

/** Saves `mod` as "Edited" with a new icon, and returns that draft. */
export async function saveEditedMod({ autosaver, textureStore }, mod) {
    const draft = { ...mod, name: 'Edited', icon: textureStore.addTexture(createBitmap(64, 64)) };
    autosaver.scheduleSave(draft);
    await autosaver.flushMod(draft.id);
    return draft;
}

/** Restores `samples` from a backup archive, at the time at which the first one was created. */
export async function restoreSamples(storage, samples, replacedModIds = []) {
    const now = new Date(samples[0].mod.createdAt);
    return restoreMods(storage, { backup: await readBackup(await buildBackup(samples, now)), replacedModIds }, now);
}

/** Fails every write until the returned mock is restored. */
export function mockFullDisk({ fileStore }) {
    return jest.spyOn(fileStore, 'writeFile').mockImplementation((path) => Promise.reject(new StorageFullError(path)));
}

export async function truncateFile({ fileStore }, path) {
    await fileStore.writeFile(path, (await fileStore.readFile(path)).slice(0, 40));
}
