import { str as calculateCrc32 } from 'crc-32';

import type { ModElement } from '@/core/mod/elementSchema';
import { createDefaultSkin } from '@/core/mod/mob/createDefaultSkin';
import type { Texture } from '@/core/mod/textureSchema';
import { renderModel } from '@/core/model/renderModel';
import type { Bitmap } from '@/core/paint/bitmap';

export type TextureLoader = (texture: Texture) => Promise<Bitmap>;

/** Renders `element` on a transparent square. An element without a texture shows its default one. */
export async function renderElementThumbnail(
    element: ModElement,
    loadTexture: TextureLoader,
    sizePx: number,
): Promise<Bitmap> {
    switch (element.kind) {
        case 'mob':
        case 'creature': {
            const skin = element.skin ? await loadTexture(element.skin) : createDefaultSkin(element);
            return renderModel(element.model.parts, skin, sizePx);
        }
    }
}

/** Returns a hash that changes whenever the thumbnail of `element` does. */
export function hashElementAppearance(element: ModElement): string {
    return (calculateCrc32(JSON.stringify(listAppearanceFields(element))) >>> 0).toString(16);
}

function listAppearanceFields(element: ModElement): unknown[] {
    switch (element.kind) {
        case 'mob':
        case 'creature':
            return [element.baseId, element.skin?.id, element.model];
    }
}
