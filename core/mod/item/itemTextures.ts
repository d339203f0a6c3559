import { getItemSprite } from '@/core/catalog/defaultTextures/itemSpriteIds';
import { renderSprite } from '@/core/catalog/sprites/sprite';
import type { Texture } from '@/core/mod/textureSchema';
import type { Bitmap } from '@/core/paint/bitmap';

import type { Item } from './itemSchema';

export function listItemTextures(item: Item): (Texture | null)[] {
    return item.kind === 'armor' ? [item.texture, item.wornTexture] : [item.texture];
}

export function createDefaultItemBitmap({ itemType, spriteId }: Pick<Item, 'itemType' | 'spriteId'>): Bitmap {
    return renderSprite(getItemSprite(itemType, spriteId));
}
