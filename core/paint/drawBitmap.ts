import type { Bitmap } from './bitmap';
import { getAlpha, packColor, unpackColor, type Color } from './color';

/** Composites `source` over `target` with its top left at (`left`, `top`), clipped to `target`. */
export function drawBitmap(target: Bitmap, source: Bitmap, left: number, top: number): void {
    for (let y = Math.max(0, top); y < Math.min(target.height, top + source.height); y++) {
        for (let x = Math.max(0, left); x < Math.min(target.width, left + source.width); x++) {
            const index = y * target.width + x;
            target.pixels[index] = blendOver(source.pixels[(y - top) * source.width + x - left], target.pixels[index]);
        }
    }
}

function blendOver(foreground: Color, background: Color): Color {
    if (getAlpha(foreground) === 255) return foreground;
    if (getAlpha(foreground) === 0) return background;

    const front = unpackColor(foreground);
    const back = unpackColor(background);
    const backWeight = back.alpha * (1 - front.alpha / 255);
    const alpha = front.alpha + backWeight;
    return packColor(
        (front.red * front.alpha + back.red * backWeight) / alpha,
        (front.green * front.alpha + back.green * backWeight) / alpha,
        (front.blue * front.alpha + back.blue * backWeight) / alpha,
        Math.round(alpha),
    );
}
