import type { Rect } from '@/core/paint/bitmap';
import type { PaintDocument } from '@/core/paint/editor/PaintDocument';

/** Returns the smallest rect around every paintable region, or the whole texture if the model has no parts. */
export function calculateUsedArea({ regions, liveBitmap }: PaintDocument): Rect {
    if (regions.length === 0) return { x: 0, y: 0, width: liveBitmap.width, height: liveBitmap.height };

    const rects = regions.map(({ rect }) => rect);
    const left = Math.min(...rects.map(({ x }) => x));
    const top = Math.min(...rects.map(({ y }) => y));
    const right = Math.max(...rects.map(({ x, width }) => x + width));
    const bottom = Math.max(...rects.map(({ y, height }) => y + height));
    return { x: left, y: top, width: right - left, height: bottom - top };
}
