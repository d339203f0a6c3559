import { translateToEnglish } from '@/dev/samples/sampleMod';
import { exportMod } from '@/storage/exportMod';
import { listMods } from '@/storage/listMods';
import { listTextureIds } from '@/storage/listTextureIds';
import { openMod } from '@/storage/openMod';
import { getRevisionPath } from '@/storage/paths';

import { createIconSample, createTestStorage, saveEditedMod, truncateFile } from '../support/testStorage';

jest.useFakeTimers();

const sample = createIconSample();
const { mod } = sample;

let storage;

beforeEach(async () => {
    storage = await createTestStorage([sample]);
});

it.each(['3b241101-e2bb-4255-8caf-4136c566a962', '../trash'])('resolves null for the id %s', async (modId) => {
    expect(await openMod(storage, modId)).toBeNull();
});

it('falls back to the previous revision if the newest is truncated', async () => {
    await saveEditedMod(storage, mod);
    await truncateFile(storage, getRevisionPath(mod.id, 2));

    expect(await openMod(storage, mod.id)).toEqual(mod);
});

it('keeps the version of the last export if its revision is truncated', async () => {
    const exportedMod = { ...mod, version: [1, 0, 1] };
    storage.autosaver.scheduleSave(exportedMod);
    await exportMod(storage, exportedMod, translateToEnglish);
    await truncateFile(storage, getRevisionPath(mod.id, 2));

    const { version } = await openMod(storage, mod.id);

    expect(version).toEqual([1, 0, 1]);
});

it('deletes the textures that no revision uses', async () => {
    const previousDraft = await saveEditedMod(storage, mod);
    const latestDraft = await saveEditedMod(storage, mod);

    await openMod(storage, mod.id);

    expect(await listTextureIds(storage.fileStore, mod.id)).toEqual([previousDraft.icon.id, latestDraft.icon.id]);
});

it('opens the mod when the clean-up fails', async () => {
    await saveEditedMod(storage, mod);
    const draft = await saveEditedMod(storage, mod);
    jest.spyOn(storage.fileStore, 'deleteFile').mockRejectedValue(new Error('EIO'));

    expect(await openMod(storage, mod.id)).toEqual(draft);
});

it('marks an indexed mod as damaged when it has no valid revision', async () => {
    await truncateFile(storage, getRevisionPath(mod.id, 1));

    await expect(openMod(storage, mod.id)).rejects.toThrow('has no valid revision');

    expect(await listMods(storage)).toEqual({ summaries: [], damagedModIds: [mod.id] });
});
