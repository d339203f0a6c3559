import { loadMod } from '@/storage/loadMod';
import { getModDirectory } from '@/storage/paths';
import { listRevisions } from '@/storage/revisions';
import { saveMod } from '@/storage/saveMod';

import { createIconSample, createTestStorage, saveEditedMod } from '../support/testStorage';

jest.useFakeTimers();

const sample = createIconSample();
const { mod } = sample;

it('keeps the two newest revisions', async () => {
    const storage = await createTestStorage([sample]);

    await saveEditedMod(storage, mod);
    await saveEditedMod(storage, mod);

    expect(await listRevisions(storage.fileStore, mod.id)).toEqual([3, 2]);
});

it('does not request a texture that is already stored', async () => {
    const getPng = jest.fn();

    await saveMod(await createTestStorage([sample]), mod, getPng);

    expect(getPng).not.toHaveBeenCalled();
});

it('refuses an invalid document', async () => {
    const storage = await createTestStorage([sample]);

    await expect(saveMod(storage, { ...mod, name: '' }, jest.fn())).rejects.toThrow('name');

    expect(await listRevisions(storage.fileStore, mod.id)).toEqual([1]);
});

it('succeeds when an obsolete revision cannot be deleted', async () => {
    const storage = await createTestStorage([sample]);
    await saveEditedMod(storage, mod);
    jest.spyOn(storage.fileStore, 'deleteFile').mockRejectedValue(new Error('EIO'));

    const draft = await saveEditedMod(storage, mod);

    expect(await loadMod(storage.fileStore, mod.id)).toEqual(draft);
});

it.each(['documents/staging', getModDirectory(mod.id)])('leaves %s empty after a failed first save', async (path) => {
    const storage = await createTestStorage();
    jest.spyOn(storage.fileStore, 'moveDirectory').mockRejectedValue(new Error('EIO'));

    await expect(saveEditedMod(storage, mod)).rejects.toThrow('EIO');

    expect(await storage.fileStore.listDirectory(path)).toEqual([]);
});
