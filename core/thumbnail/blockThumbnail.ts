import type { Block } from '@/core/mod/block/blockSchema';
import { createBitmap, type Bitmap } from '@/core/paint/bitmap';
import type { TextureLoader } from '@/core/mod/textureSchema';

export function renderBlockThumbnail(block: Block, loadTexture: TextureLoader, sizePx: number): Bitmap {
    return createBitmap(sizePx, sizePx);
}

export function listBlockAppearanceFields(block: Block): unknown[] {
    return [];
}
