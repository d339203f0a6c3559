import { useCallback } from 'react';

import type { Block, BlockFace } from '@/core/mod/block/blockSchema';
import { createDefaultFaceBitmap, getFaceTexture } from '@/core/mod/block/blockTextures';
import type { Bitmap } from '@/core/paint/bitmap';
import { useTextureOrDefault } from '@/hooks/useTextureOrDefault';

export function useFaceBitmap(block: Block, face: BlockFace): Bitmap | undefined {
    const { spriteId, hasSeparateFaces } = block;
    const createDefaultBitmap = useCallback(
        () => createDefaultFaceBitmap({ spriteId, hasSeparateFaces }, face),
        [spriteId, hasSeparateFaces, face],
    );
    return useTextureOrDefault(getFaceTexture(block, face), createDefaultBitmap);
}
