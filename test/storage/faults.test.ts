import { randomUUID } from 'node:crypto';

import { translateToEnglish } from '@/dev/samples/sampleMod';
import { backUpMods } from '@/storage/backUpMods';
import { deleteMod } from '@/storage/deleteMod';
import { duplicateMod } from '@/storage/duplicateMod';
import { exportMod } from '@/storage/exportMod';
import { openMod } from '@/storage/openMod';
import { restoreModFromTrash } from '@/storage/trash';

import { collectFaultOutcomes, FAULT_MODES, openAllMods } from './injectFaults';
import { createIconSample, createTestStorage, restoreSamples, saveEditedMod } from '../support/testStorage';

// Keeps the autosaver of a failed run from retrying.
jest.useFakeTimers();

const sample = createIconSample('Original');
const { mod } = sample;

const createEmptyStores = () => createTestStorage();
const createOriginalStores = () => createTestStorage([sample]);

/** Creates stores in which edits have replaced every file of `sample`. */
async function createEditedStores() {
    const storage = await createOriginalStores();
    await saveEditedMod(storage, mod);
    await saveEditedMod(storage, mod);
    await openMod(storage, mod.id);
    return storage;
}

function replaceWithOriginal(storage) {
    return restoreSamples(storage, [sample], [mod.id]);
}

function exportNextVersion(storage) {
    const draft = { ...mod, version: [1, 0, 1] };
    storage.autosaver.scheduleSave(draft);
    return exportMod(storage, draft, translateToEnglish);
}

describe.each(FAULT_MODES)('after a %s at any write and a restart', (faultMode) => {
    it.each([
        {
            operationName: 'a first save',
            createStores: createEmptyStores,
            operation: (storage) => saveEditedMod(storage, mod),
            expectedOutcomes: ['', 'Edited'],
        },
        {
            operationName: 'a save',
            createStores: createOriginalStores,
            operation: (storage) => saveEditedMod(storage, mod),
            expectedOutcomes: ['Edited', 'Original'],
        },
        {
            operationName: 'a duplicate',
            createStores: createOriginalStores,
            operation: (storage) => duplicateMod(storage, mod, 'Copy', randomUUID),
            expectedOutcomes: ['Copy, Original', 'Original'],
        },
        {
            operationName: 'a deletion',
            createStores: createOriginalStores,
            operation: (storage) => deleteMod(storage, mod.id),
            expectedOutcomes: ['', 'Original'],
        },
        {
            operationName: 'an undone deletion',
            createStores: createOriginalStores,
            operation: (storage) =>
                deleteMod(storage, mod.id).then(() => restoreModFromTrash(storage.fileStore, mod.id)),
            expectedOutcomes: ['', 'Original'],
        },
        {
            operationName: 'an export',
            createStores: createOriginalStores,
            operation: exportNextVersion,
            expectedOutcomes: ['Original'],
        },
        {
            operationName: 'a backup',
            createStores: createOriginalStores,
            operation: (storage) => backUpMods(storage, { saveZipFile: async () => 'saved' }, new Date()),
            expectedOutcomes: ['Original'],
        },
        {
            operationName: 'a restore',
            createStores: createEmptyStores,
            operation: (storage) => restoreSamples(storage, [sample]),
            expectedOutcomes: ['', 'Original'],
        },
        {
            operationName: 'a restore with replace',
            createStores: createEditedStores,
            operation: replaceWithOriginal,
            expectedOutcomes: ['Edited', 'Original'],
        },
    ])('$operationName leaves the old or the new state', async ({ createStores, operation, expectedOutcomes }) => {
        expect(await collectFaultOutcomes({ faultMode, createStores, operation })).toEqual(expectedOutcomes);
    });

    it('a repeated restore completes', async () => {
        const outcomes = await collectFaultOutcomes({
            faultMode,
            createStores: createEditedStores,
            operation: replaceWithOriginal,
            inspect: (storage) => replaceWithOriginal(storage).then(() => openAllMods(storage)),
        });

        expect(outcomes).toEqual(['Original']);
    });

    it('no exported file has a version that is not stored', async () => {
        const outcomes = await collectFaultOutcomes({
            faultMode,
            createStores: createOriginalStores,
            operation: exportNextVersion,
            async inspect(storage) {
                const { version } = await openMod(storage, mod.id);
                const exportNames = await storage.fileStore.listDirectory('cache/exports');
                return `${version.join('.')}, exports: ${exportNames.length}`;
            },
        });

        expect(outcomes).toEqual(['1.0.0, exports: 0', '1.0.1, exports: 0', '1.0.1, exports: 1']);
    });
});
