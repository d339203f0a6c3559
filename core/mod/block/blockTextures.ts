import { compact } from 'es-toolkit/array/compact';

import { getBlockSprites } from '@/core/catalog/defaultTextures/defaultBlockSprites';
import { renderSprite } from '@/core/catalog/sprites/sprite';
import type { Texture, TextureLoader } from '@/core/mod/textureSchema';
import type { Bitmap } from '@/core/paint/bitmap';

import { BLOCK_FACES, type Block, type BlockFace } from './blockSchema';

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

/** Returns the field path by which Paint and Check name the texture of `face`. */
export function getFaceField(face: BlockFace): string {
    return `textures.${face}`;
}

/** Returns the pixels that `face` shows, which are the default ones while the block has no texture. */
export async function loadFaceBitmap(block: Block, face: BlockFace, loadTexture: TextureLoader): Promise<Bitmap> {
    const texture = getFaceTexture(block, face);
    return texture ? await loadTexture(texture) : createDefaultFaceBitmap(block, face);
}

export function isTranslucent(block: Block): boolean {
    return compact(BLOCK_FACES.map((face) => getFaceTexture(block, face))).some(({ opacity }) => opacity !== 'opaque');
}

/** Lists the faces that can have a texture of their own. */
export function listDistinctFaces({ hasSeparateFaces }: Block): readonly BlockFace[] {
    return hasSeparateFaces ? BLOCK_FACES : ['side'];
}
