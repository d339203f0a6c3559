import { useEffect, useMemo } from 'react';
import { DataTexture } from 'three';

import { getRgbaBytes, type Bitmap } from '@/core/paint/bitmap';

/** Wraps `bitmap`, without copying it, in a texture with nearest-neighbour sampling. */
export function useBitmapTexture(bitmap: Bitmap): DataTexture {
    const texture = useMemo(() => createBitmapTexture(bitmap), [bitmap]);
    useEffect(() => () => texture.dispose(), [texture]);
    return texture;
}

export function createBitmapTexture(bitmap: Bitmap): DataTexture {
    const texture = new DataTexture(getRgbaBytes(bitmap), bitmap.width, bitmap.height);
    texture.needsUpdate = true;
    return texture;
}
