import type { CompilerInput } from '@/core/compiler/compileContext';
import { listModTextures } from '@/core/mod/listTextures';
import type { Mod } from '@/core/mod/modSchema';
import { encodePng } from '@/core/paint/png';
import type { Translate } from '@/core/text/message';
import { renderModIcon } from '@/core/thumbnail/modIcon';

import type { TextureStore } from './createTextureStore';

export async function loadCompilerInput(
    textureStore: TextureStore,
    mod: Mod,
    translate: Translate,
): Promise<CompilerInput> {
    const pngEntries = await Promise.all(
        listModTextures(mod).map(async (texture) => [texture.id, await textureStore.loadPng(mod.id, texture)] as const),
    );
    const iconPng = mod.icon
        ? await textureStore.loadPng(mod.id, mod.icon)
        : encodePng(await renderModIcon(mod, (texture) => textureStore.loadBitmap(mod.id, texture)));
    return { mod, texturePngs: new Map(pngEntries), iconPng, translate };
}
