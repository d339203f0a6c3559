import type { Block, BlockFace } from '@/core/mod/block/blockSchema';
import { loadFaceBitmap } from '@/core/mod/block/blockTextures';
import type { TextureLoader } from '@/core/mod/textureSchema';
import { renderCube } from '@/core/model/cubeModel';
import type { Bitmap } from '@/core/paint/bitmap';

export async function renderBlockThumbnail(block: Block, loadTexture: TextureLoader, sizePx: number): Promise<Bitmap> {
    const loadFace = (face: BlockFace) => loadFaceBitmap(block, face, loadTexture);
    const [top, side, bottom] = await Promise.all([loadFace('top'), loadFace('side'), loadFace('bottom')]);
    return renderCube({ top, side, bottom }, sizePx);
}
