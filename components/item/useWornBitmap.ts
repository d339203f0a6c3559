import { useCallback } from 'react';

import { createWornBitmap } from '@/core/mod/item/createWornBitmap';
import type { Armor } from '@/core/mod/item/itemSchema';
import type { Bitmap } from '@/core/paint/bitmap';
import { useTextureOrDefault } from '@/hooks/useTextureOrDefault';

export function useWornBitmap({ itemType, spriteId, texture, wornTexture }: Armor): Bitmap | undefined {
    const deriveBitmap = useCallback(
        () => createWornBitmap({ itemType, spriteId, texture }),
        [itemType, spriteId, texture],
    );
    return useTextureOrDefault(wornTexture, deriveBitmap);
}
