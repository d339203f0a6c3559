import type { Item } from '@/core/mod/item/itemSchema';
import { createDefaultItemBitmap } from '@/core/mod/item/itemTextures';
import type { TextureLoader } from '@/core/mod/textureSchema';
import type { Bitmap } from '@/core/paint/bitmap';
import { resizeNearest } from '@/core/paint/resizeBitmap';

export async function renderItemThumbnail(item: Item, loadTexture: TextureLoader, sizePx: number): Promise<Bitmap> {
    const icon = item.texture ? await loadTexture(item.texture) : createDefaultItemBitmap(item);
    return resizeNearest(icon, sizePx, sizePx);
}
