import { useMemo } from 'react';

import type { Bitmap } from '@/core/paint/bitmap';
import { createPngDataUri, encodePng } from '@/core/paint/png';
import { resizeNearest } from '@/core/paint/resizeBitmap';

import { SquareImage } from './SquareImage';

type BitmapImageProps = { bitmap: Bitmap; size: number };

const PIXELS_PER_POINT = 2;

/** Shows a small bitmap from memory. `Image` has no nearest-neighbour mode, so pixel art is enlarged first. */
export function BitmapImage({ bitmap, size }: BitmapImageProps) {
    const source = useMemo(() => {
        const scale = Math.max(1, Math.round((size * PIXELS_PER_POINT) / Math.max(bitmap.width, bitmap.height)));
        const png = encodePng(resizeNearest(bitmap, bitmap.width * scale, bitmap.height * scale));
        return { uri: createPngDataUri(png) };
    }, [bitmap, size]);

    return <SquareImage source={source} size={size} />;
}
