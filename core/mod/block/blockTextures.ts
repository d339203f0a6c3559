import { getBlockSprites } from '@/core/catalog/defaultTextures/defaultBlockSprites';
import { renderSprite } from '@/core/catalog/sprites/sprite';
import type { Texture } from '@/core/mod/textureSchema';
import type { Bitmap } from '@/core/paint/bitmap';

import type { Block, BlockFace } from './blockSchema';

export function listBlockTextures({ textures }: Block): (Texture | null)[] {
    return Object.values(textures);
}

/** Returns the texture that `face` shows in the game. */
export function getFaceTexture({ hasSeparateFaces, textures }: Block, face: BlockFace): Texture | null {
    return hasSeparateFaces ? (textures[face] ?? textures.side) : textures.side;
}

export function createDefaultFaceBitmap(
    { spriteId, hasSeparateFaces }: Pick<Block, 'spriteId' | 'hasSeparateFaces'>,
    face: BlockFace,
): Bitmap {
    const sprites = getBlockSprites(spriteId);
    return renderSprite(hasSeparateFaces ? (sprites[face] ?? sprites.side) : sprites.side);
}
