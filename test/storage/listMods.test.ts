import { listMods, listModsWithDrafts } from '@/storage/listMods';
import { readModSummary } from '@/storage/modIndex';
import { getRevisionPath } from '@/storage/paths';

import { createIconSample, createTestStorage, truncateFile } from '../support/testStorage';

jest.useFakeTimers();

const sample = createIconSample('First');
const INDEX_KEY = `modSummary:${sample.mod.id}`;
const REVISION_PATH = getRevisionPath(sample.mod.id, 1);
const INTACT_LIST = { summaries: [{ name: 'First' }, { name: 'Second' }], damagedModIds: [] };

let storage;

beforeEach(async () => {
    storage = await createTestStorage([sample, createIconSample('Second')]);
});

it('reads no document while the index is intact', async () => {
    jest.spyOn(storage.fileStore, 'readFile');

    await listMods(storage);

    expect(storage.fileStore.readFile).not.toHaveBeenCalled();
});

it.each([
    ['lost', () => storage.settingsStore.removeItem(INDEX_KEY)],
    ['truncated', () => storage.settingsStore.setItem(INDEX_KEY, '{"id":')],
    ['malformed', () => storage.settingsStore.setItem(INDEX_KEY, '[]')],
])('rebuilds a %s index entry', async (_, damageIndex) => {
    await damageIndex();

    expect(await listMods(storage)).toMatchObject(INTACT_LIST);
    expect(await readModSummary(storage.settingsStore, sample.mod.id)).toMatchObject({ name: 'First' });
});

it('lists the mods when the index is unreadable', async () => {
    jest.spyOn(storage.settingsStore, 'getItem').mockRejectedValue(new Error('SQLITE_CORRUPT'));

    expect(await listMods(storage)).toMatchObject(INTACT_LIST);
});

it.each([
    ['truncated', () => truncateFile(storage, REVISION_PATH)],
    ['missing', () => storage.fileStore.deleteFile(REVISION_PATH)],
])('lists a mod with a %s document as damaged, beside the others', async (_, damageDocument) => {
    await damageDocument();
    await storage.settingsStore.removeItem(INDEX_KEY);

    expect(await listMods(storage)).toMatchObject({ summaries: [{ name: 'Second' }], damagedModIds: [sample.mod.id] });
});

it('ignores a stray file', async () => {
    await storage.fileStore.writeFile('documents/mods/.DS_Store', Uint8Array.of(1));

    expect(await listMods(storage)).toMatchObject(INTACT_LIST);
});

it('shows an unsaved draft in place of its stored mod', async () => {
    storage.autosaver.scheduleSave({ ...sample.mod, name: 'Unsaved' });

    expect((await listModsWithDrafts(storage)).summaries).toMatchObject([{ name: 'Unsaved' }, { name: 'Second' }]);
});
