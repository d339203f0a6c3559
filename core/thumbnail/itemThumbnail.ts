import type { Item } from '@/core/mod/item/itemSchema';
import { createBitmap, type Bitmap } from '@/core/paint/bitmap';
import type { TextureLoader } from '@/core/mod/textureSchema';

export function renderItemThumbnail(item: Item, loadTexture: TextureLoader, sizePx: number): Bitmap {
    return createBitmap(sizePx, sizePx);
}

export function listItemAppearanceFields(item: Item): unknown[] {
    return [];
}
