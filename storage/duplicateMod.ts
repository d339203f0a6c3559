import { createModCopy, type IdGenerator } from '@/core/mod/createMod';
import type { Mod } from '@/core/mod/modSchema';

import type { Storage } from './createStorage';
import { saveMod } from './saveMod';

export async function duplicateMod(storage: Storage, source: Mod, name: string, generateId: IdGenerator): Promise<Mod> {
    const copy = createModCopy(source, name, new Date(), generateId);
    await saveMod(storage, copy, (texture) => storage.textureStore.loadPng(source.id, texture));
    return copy;
}
