import { deleteMod } from '@/storage/deleteMod';
import { loadMod } from '@/storage/loadMod';
import { restoreModFromTrash } from '@/storage/trash';

import { createIconSample, createTestStorage, mockFullDisk } from '../support/testStorage';

const sample = createIconSample();
const draft = { ...sample.mod, name: 'Unsaved' };

let storage;

beforeEach(async () => {
    jest.useFakeTimers();
    storage = await createTestStorage([sample]);
    storage.autosaver.scheduleSave(draft);
});

it('keeps the last edit for an undo', async () => {
    await deleteMod(storage, draft.id);

    await restoreModFromTrash(storage.fileStore, draft.id);

    expect(await loadMod(storage.fileStore, draft.id)).toEqual(draft);
});

it('returns the draft that a full disk kept from being saved', async () => {
    mockFullDisk(storage);

    expect(await deleteMod(storage, draft.id)).toEqual({ unsavedDraft: draft });
});

it('does not save a deleted mod when space returns', async () => {
    const fullDisk = mockFullDisk(storage);
    await deleteMod(storage, draft.id);

    fullDisk.mockRestore();
    await jest.runAllTimersAsync();

    expect(await loadMod(storage.fileStore, draft.id)).toBeNull();
});
