import type { IdGenerator } from '@/core/mod/createMod';

import { createAutosaver, type Autosaver } from './createAutosaver';
import { createTextureStore, type TextureStore } from './createTextureStore';
import { saveMod } from './saveMod';
import type { Stores } from './stores';

/** The stores, together with the drafts and textures that are not in them yet. */
export type Storage = Stores & { autosaver: Autosaver; textureStore: TextureStore };

export function createStorage({ fileStore, settingsStore }: Stores, generateId: IdGenerator): Storage {
    const textureStore = createTextureStore(fileStore, generateId);
    const autosaver = createAutosaver((mod) =>
        saveMod({ fileStore, settingsStore }, mod, (texture) => textureStore.loadPng(mod.id, texture)),
    );
    return { fileStore, settingsStore, autosaver, textureStore };
}
