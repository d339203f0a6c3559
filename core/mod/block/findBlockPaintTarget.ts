import { createElementEdit } from '@/core/mod/elementEdits';
import type { PaintTarget } from '@/core/mod/paintTarget';

import { applyDefaultBlockTextures } from './blockEdits';
import { BLOCK_FACES, type Block } from './blockSchema';
import { createDefaultFaceBitmap, getFaceField, getFaceTexture } from './blockTextures';
import { isBlock } from './isBlock';

export function findBlockPaintTarget(block: Block, field: string): PaintTarget | undefined {
    const face = BLOCK_FACES.find((candidate) => getFaceField(candidate) === field);
    if (!face) return undefined;

    return {
        texture: getFaceTexture(block, face),
        model: null,
        allowsPartialAlpha: true,
        createDefaultBitmap: () => createDefaultFaceBitmap(block, face),
        createTextureEdit: (texture) =>
            createElementEdit(block.id, isBlock, (draft, context) => {
                // The first stroke also stores the other faces, so that they stay as the preview showed them.
                if (draft.textures.side === null) applyDefaultBlockTextures(draft, context);
                draft.textures[face] = texture;
            }),
    };
}
