import type { Bitmap } from './bitmap';
import { getAlpha, type Color } from './color';

/** Counts the pixels of each visible colour, most frequent first. */
export function countColors({ pixels }: Bitmap): { color: Color; count: number }[] {
    const counts = new Map<Color, number>();
    pixels.forEach((color) => {
        if (getAlpha(color) > 0) counts.set(color, (counts.get(color) ?? 0) + 1);
    });
    return [...counts].map(([color, count]) => ({ color, count })).sort((first, second) => second.count - first.count);
}
