import { readBackup } from '@/core/backup/readBackup';
import { backUpMods } from '@/storage/backUpMods';
import { getRevisionPath, getTexturePath } from '@/storage/paths';
import { LAST_BACKUP_SETTING, readSetting } from '@/storage/settings';

import { createIconSample, createTestStorage, truncateFile } from '../support/testStorage';

jest.useFakeTimers();

const NOW = new Date(2027, 0, 8, 12);
const sample = createIconSample('First');

let storage;
let savedBytes;
let fileDialog;

beforeEach(async () => {
    storage = await createTestStorage([sample, createIconSample('Second')]);
    const saveZipFile = jest.fn(async (path) => {
        savedBytes = await storage.fileStore.readFile(path);
        return 'saved';
    });
    fileDialog = { saveZipFile };
});

it('names the file after the local date', async () => {
    await backUpMods(storage, fileDialog, NOW);

    expect(fileDialog.saveZipFile).toHaveBeenCalledWith(expect.stringMatching(/\/mobsmith-backup-2027-01-08\.zip$/));
});

it('includes an edit that is still waiting to be saved', async () => {
    storage.autosaver.scheduleSave({ ...sample.mod, name: 'Unsaved' });

    await backUpMods(storage, fileDialog, NOW);

    expect((await readBackup(savedBytes)).bundles.map(({ mod }) => mod.name)).toEqual(['Unsaved', 'Second']);
});

it('reports loading the mods as the first half of its progress', async () => {
    const onProgress = jest.fn();

    await backUpMods(storage, fileDialog, NOW, onProgress);

    expect(onProgress.mock.calls.flat().slice(0, 3)).toEqual([0, 0.25, 0.5]);
});

it('reports complete progress before the dialog opens', async () => {
    const onProgress = jest.fn();
    fileDialog.saveZipFile.mockReturnValue(new Promise(() => undefined));

    void backUpMods(storage, fileDialog, NOW, onProgress);
    await jest.runAllTimersAsync();

    expect(onProgress).toHaveBeenLastCalledWith(1);
});

it.each([
    ['document', getRevisionPath(sample.mod.id, 1)],
    ['texture', getTexturePath(sample.mod.id, sample.mod.icon.id)],
])('omits and counts a mod with a damaged %s', async (_, path) => {
    await truncateFile(storage, path);

    expect(await backUpMods(storage, fileDialog, NOW)).toEqual({ savedCount: 1, damagedCount: 1 });
});

it('saves no empty archive', async () => {
    await backUpMods(await createTestStorage(), fileDialog, NOW);

    expect(fileDialog.saveZipFile).not.toHaveBeenCalled();
});

it('records the time of a saved backup', async () => {
    await backUpMods(storage, fileDialog, new Date('2027-01-08T12:00:00Z'));

    expect(await readSetting(storage.settingsStore, LAST_BACKUP_SETTING)).toBe('2027-01-08T12:00:00.000Z');
});

it('records no time if the user cancels', async () => {
    fileDialog.saveZipFile.mockResolvedValue('cancelled');

    await backUpMods(storage, fileDialog, NOW);

    expect(await readSetting(storage.settingsStore, LAST_BACKUP_SETTING)).toBeNull();
});

it('records no time if the copy fails', async () => {
    fileDialog.saveZipFile.mockRejectedValue(new Error('EIO'));

    await expect(backUpMods(storage, fileDialog, NOW)).rejects.toThrow('EIO');

    expect(await readSetting(storage.settingsStore, LAST_BACKUP_SETTING)).toBeNull();
});

it('deletes its temporary file', async () => {
    await backUpMods(storage, fileDialog, NOW);

    expect(await storage.fileStore.listDirectory('cache/exports')).toEqual([]);
});
