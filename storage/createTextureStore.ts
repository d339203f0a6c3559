import type { IdGenerator } from '@/core/mod/createMod';
import { describeTexture } from '@/core/mod/describeTexture';
import type { Texture } from '@/core/mod/textureSchema';
import type { Bitmap } from '@/core/paint/bitmap';
import { decodePng, encodePng } from '@/core/paint/png';
import type { FileStore } from '@/services/FileStore';

import { getTexturePath } from './paths';

export type TextureStore = {
    /** Keeps `bitmap` in memory. It is encoded only when a mod that holds the returned texture is saved. */
    addTexture: (bitmap: Bitmap) => Texture;
    /** Returns the bitmap that `addTexture` was given, which lets an edit show without a loading state. */
    getAddedBitmap: (texture: Texture) => Bitmap | undefined;
    /** The result is shared, so the caller must clone it before painting on it. */
    loadBitmap: (modId: string, texture: Texture) => Promise<Bitmap>;
    loadPng: (modId: string, texture: Texture) => Promise<Uint8Array>;
};

export function createTextureStore(fileStore: FileStore, generateId: IdGenerator): TextureStore {
    // Keyed by object, so that a bitmap lives exactly as long as a draft or an undo step holds its texture.
    const addedBitmaps = new WeakMap<Texture, Bitmap>();

    return {
        addTexture(bitmap) {
            const texture = describeTexture(generateId(), bitmap);
            addedBitmaps.set(texture, bitmap);
            return texture;
        },
        getAddedBitmap: (texture) => addedBitmaps.get(texture),
        async loadBitmap(modId, texture) {
            return addedBitmaps.get(texture) ?? decodePng(await fileStore.readFile(getTexturePath(modId, texture.id)));
        },
        async loadPng(modId, texture) {
            const path = getTexturePath(modId, texture.id);
            const addedBitmap = addedBitmaps.get(texture);
            return addedBitmap && !(await fileStore.hasFile(path)) ? encodePng(addedBitmap) : fileStore.readFile(path);
        },
    };
}
