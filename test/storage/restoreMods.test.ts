import { translateToEnglish } from '@/dev/samples/sampleMod';
import { deleteMod } from '@/storage/deleteMod';
import { exportMod } from '@/storage/exportMod';
import { removeModSummary } from '@/storage/modIndex';
import { openMod } from '@/storage/openMod';
import { getRevisionPath, getTexturePath } from '@/storage/paths';

import { openAllMods } from './injectFaults';
import {
    createIconSample,
    createTestStorage,
    mockFullDisk,
    restoreSamples,
    saveEditedMod,
    truncateFile,
} from '../support/testStorage';

const sample = createIconSample('Original');
const { mod } = sample;

let storage;

beforeEach(async () => {
    jest.useFakeTimers();
    storage = await createTestStorage([sample]);
});

it('counts the restored, skipped and unreadable mods', async () => {
    const newSample = createIconSample('New');
    const damagedSample = { ...createIconSample('Damaged'), texturePngs: new Map() };

    const report = await restoreSamples(storage, [sample, damagedSample, newSample]);

    expect(report).toMatchObject({ restoredModIds: [newSample.mod.id], skippedCount: 1, unreadableCount: 1 });
});

it('keeps an existing mod that the user did not choose to replace', async () => {
    await saveEditedMod(storage, mod);

    await restoreSamples(storage, [sample]);

    expect(await openAllMods(storage)).toBe('Edited');
});

it('restores over a damaged mod without being asked to replace it', async () => {
    await truncateFile(storage, getRevisionPath(mod.id, 1));
    await removeModSummary(storage.settingsStore, mod.id);

    await restoreSamples(storage, [sample]);

    expect(await openAllMods(storage)).toBe('Original');
});

it('repairs a damaged texture of a replaced mod', async () => {
    const path = getTexturePath(mod.id, mod.icon.id);
    await truncateFile(storage, path);

    await restoreSamples(storage, [sample], [mod.id]);

    expect(await storage.fileStore.readFile(path)).toEqual(sample.texturePngs.get(mod.icon.id));
});

it('discards the unsaved draft of a replaced mod', async () => {
    storage.autosaver.scheduleSave({ ...mod, name: 'Unsaved' });

    await restoreSamples(storage, [sample], [mod.id]);
    await jest.runAllTimersAsync();

    expect(await openAllMods(storage)).toBe('Original');
});

it('keeps the unsaved draft if replacing fails', async () => {
    storage.autosaver.scheduleSave({ ...mod, name: 'Unsaved' });
    mockFullDisk(storage);

    await restoreSamples(storage, [sample], [mod.id]);

    expect(storage.autosaver.listDrafts()).toMatchObject([{ name: 'Unsaved' }]);
});

it('reports a full disk', async () => {
    mockFullDisk(storage);

    const report = await restoreSamples(storage, [sample], [mod.id]);

    expect(report).toMatchObject({ restoredModIds: [], failedCount: 1, isStorageFull: true });
});

it('continues after one mod fails', async () => {
    jest.spyOn(storage.fileStore, 'writeFile').mockRejectedValueOnce(new Error('EIO'));

    await restoreSamples(storage, [createIconSample('First'), createIconSample('Second')]);

    expect(await openAllMods(storage)).toBe('Original, Second');
});

it('exceeds the last exported version of a deleted mod', async () => {
    await exportMod(storage, { ...mod, version: [1, 7, 3] }, translateToEnglish);
    await deleteMod(storage, mod.id);

    await restoreSamples(storage, [sample]);

    expect((await openMod(storage, mod.id)).version).toEqual([1, 8, 0]);
});
