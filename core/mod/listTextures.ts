import { compact } from 'es-toolkit/array/compact';
import { uniqBy } from 'es-toolkit/array/uniqBy';

import { listBlockTextures } from './block/blockTextures';
import type { ModElement } from './elementSchema';
import { listItemTextures } from './item/itemTextures';
import type { Mod } from './modSchema';
import type { Texture } from './textureSchema';

/** Lists every texture that `mod` refers to, once each. */
export function listModTextures(mod: Mod): Texture[] {
    return uniqBy(compact([mod.icon, ...mod.elements.flatMap(listElementTextures)]), ({ id }) => id);
}

function listElementTextures(element: ModElement): (Texture | null)[] {
    switch (element.kind) {
        case 'mob':
        case 'creature':
            return [element.skin];
        case 'weapon':
        case 'tool':
        case 'shield':
        case 'armor':
        case 'questItem':
        case 'food':
            return listItemTextures(element);
        case 'block':
            return listBlockTextures(element);
        case 'mechanic':
        case 'structure':
            return [];
    }
}
