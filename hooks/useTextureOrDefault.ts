import { useMemo } from 'react';

import { useOpenMod } from '@/context/OpenModContext';
import type { Texture } from '@/core/mod/textureSchema';
import type { Bitmap } from '@/core/paint/bitmap';

import { useTextureBitmap } from './queries/useTextureBitmap';

/**
 * Returns the pixels of `texture`, or those of the memoised `createDefaultBitmap` while it is null. Undefined until
 * the file has loaded.
 */
export function useTextureOrDefault(texture: Texture | null, createDefaultBitmap: () => Bitmap): Bitmap | undefined {
    const { data: storedBitmap } = useTextureBitmap(useOpenMod().id, texture);
    const defaultBitmap = useMemo(() => (texture ? undefined : createDefaultBitmap()), [texture, createDefaultBitmap]);
    return defaultBitmap ?? storedBitmap;
}
