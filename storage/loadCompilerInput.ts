import type { CompilerInput } from '@/core/compiler/compileContext';
import { listModTextures } from '@/core/mod/listTextures';
import { PACK_ICON_SIZE_PX, type Mod } from '@/core/mod/modSchema';
import type { TextureLoader } from '@/core/mod/textureSchema';
import { encodePng } from '@/core/paint/png';
import type { ProgressListener } from '@/core/progress/progressListener';
import type { Translate } from '@/core/text/message';
import { renderModIcon } from '@/core/thumbnail/modIcon';

import type { TextureStore } from './createTextureStore';

export async function loadCompilerInput(
    textureStore: TextureStore,
    mod: Mod,
    translate: Translate,
    onProgress?: ProgressListener,
): Promise<CompilerInput> {
    const pngEntries = await Promise.all(
        listModTextures(mod).map(async (texture) => [texture.id, await textureStore.loadPng(mod.id, texture)] as const),
    );
    const iconPng = await loadIconPng(textureStore, mod, onProgress);
    return { mod, texturePngs: new Map(pngEntries), iconPng, translate };
}

async function loadIconPng(textureStore: TextureStore, mod: Mod, onProgress?: ProgressListener): Promise<Uint8Array> {
    if (mod.icon) return textureStore.loadPng(mod.id, mod.icon);

    const loadTexture: TextureLoader = (texture) => textureStore.loadBitmap(mod.id, texture);
    return encodePng(await renderModIcon(mod, loadTexture, PACK_ICON_SIZE_PX, onProgress));
}
