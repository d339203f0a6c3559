// Separate from the renderers, because storage needs the hashes at start-up and the renderers import the catalogs.

import { str as calculateCrc32 } from 'crc-32';

import type { ModElement } from '@/core/mod/elementSchema';
import type { Mod } from '@/core/mod/modSchema';

/** Returns a hash that changes whenever the result of `renderModIcon` does, or null if it is only a gradient. */
export function hashModIcon(mod: Mod): string | null {
    const firstElement = mod.elements.at(0);
    return mod.icon?.id ?? (firstElement ? hashElementAppearance(firstElement) : null);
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
            return [element.itemType, element.spriteId, element.texture?.id];
        case 'block':
            return [element.spriteId, element.hasSeparateFaces, element.textures];
        case 'mechanic':
            return [element.template];
        case 'structure': {
            const floorFields = element.floors.map(({ tiles, traps, keyDoors }) => [tiles, traps, keyDoors]);
            return [element.theme, element.roofStyle, floorFields];
        }
    }
}
