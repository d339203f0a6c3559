import { str as calculateCrc32 } from 'crc-32';

import type { ModElement } from '@/core/mod/elementSchema';
import { createDefaultSkin } from '@/core/mod/mob/createDefaultSkin';
import type { TextureLoader } from '@/core/mod/textureSchema';
import { renderModel } from '@/core/model/renderModel';
import type { Bitmap } from '@/core/paint/bitmap';

import { listBlockAppearanceFields, renderBlockThumbnail } from './blockThumbnail';
import { listItemAppearanceFields, renderItemThumbnail } from './itemThumbnail';
import { listMechanicAppearanceFields, renderMechanicThumbnail } from './mechanicThumbnail';
import { listStructureAppearanceFields, renderStructureThumbnail } from './structureThumbnail';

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
            return renderStructureThumbnail(element, sizePx);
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
        case 'weapon':
        case 'tool':
        case 'shield':
        case 'armor':
        case 'questItem':
        case 'food':
            return listItemAppearanceFields(element);
        case 'block':
            return listBlockAppearanceFields(element);
        case 'mechanic':
            return listMechanicAppearanceFields(element);
        case 'structure':
            return listStructureAppearanceFields(element);
    }
}
