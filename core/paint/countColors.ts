import type { Bitmap } from './bitmap';
import { getAlpha, type Color } from './color';

/** Counts each visible colour among every `stride`th pixel, most frequent first. */
export function countColors({ pixels }: Bitmap, stride = 1): { color: Color; count: number }[] {
    const counts = new Map<Color, number>();
    for (let index = 0; index < pixels.length; index += stride) {
        const color = pixels[index];
        if (getAlpha(color) > 0) counts.set(color, (counts.get(color) ?? 0) + 1);
    }
    return [...counts].map(([color, count]) => ({ color, count })).sort((first, second) => second.count - first.count);
}
