import type { Texture } from '@/core/mod/textureSchema';

import type { Item } from './itemSchema';

export function listItemTextures(item: Item): (Texture | null)[] {
    return [];
}
