import type { ModElement } from '@/core/mod/elementSchema';
import { createDefaultSkin } from '@/core/mod/mob/createDefaultSkin';
import type { TextureLoader } from '@/core/mod/textureSchema';
import { renderModel } from '@/core/model/renderModel';
import type { Bitmap } from '@/core/paint/bitmap';
import type { ProgressListener } from '@/core/progress/progressListener';

import { renderBlockThumbnail } from './blockThumbnail';
import { renderItemThumbnail } from './itemThumbnail';
import { renderMechanicThumbnail } from './mechanicThumbnail';
import { renderStructureThumbnail } from './structureThumbnail';

/** Renders `element` on a transparent square. An element without a texture shows its default one. */
export async function renderElementThumbnail(
    element: ModElement,
    loadTexture: TextureLoader,
    sizePx: number,
    onProgress?: ProgressListener,
): Promise<Bitmap> {
    switch (element.kind) {
        case 'mob':
        case 'creature': {
            const skin = element.skin ? await loadTexture(element.skin) : createDefaultSkin(element);
            await onProgress?.(1 / 2);
            return renderModel(element.model.parts, skin, sizePx);
        }
        case 'weapon':
        case 'tool':
        case 'shield':
        case 'armor':
        case 'questItem':
        case 'food':
            return renderItemThumbnail(element, loadTexture, sizePx);
        case 'block':
            return renderBlockThumbnail(element, loadTexture, sizePx);
        case 'mechanic':
            return renderMechanicThumbnail(element, sizePx);
        case 'structure':
            return renderStructureThumbnail(element, sizePx, onProgress);
    }
}
