import { decodePng } from '@/core/paint/png';

import { createIconSample, createTestStorage } from '../support/testStorage';

jest.useFakeTimers();

const { mod } = createIconSample();
const BITMAP = { width: 2, height: 1, pixels: Uint32Array.of(0xff0000ff, 0xff00ff00) };

it('encodes a texture that is not saved yet', async () => {
    const { textureStore } = await createTestStorage();

    const png = await textureStore.loadPng(mod.id, textureStore.addTexture(BITMAP));

    expect(decodePng(png)).toEqual(BITMAP);
});

it('loads a saved texture after a restart', async () => {
    const storage = await createTestStorage();
    const icon = storage.textureStore.addTexture(BITMAP);
    storage.autosaver.scheduleSave({ ...mod, icon });
    await storage.autosaver.flushAll();

    const { textureStore } = await createTestStorage([], storage);

    expect(await textureStore.loadBitmap(mod.id, icon)).toEqual(BITMAP);
});
