import { createBitmap, getRgbaBytes, type Bitmap } from './bitmap';
import { packColor } from './color';

/** Resizes by nearest-neighbour sampling, which keeps pixel art crisp. */
export function resizeNearest(source: Bitmap, width: number, height: number): Bitmap {
    const target = createBitmap(width, height);
    for (let y = 0; y < height; y++) {
        const sourceRowOffset = Math.floor(((y + 0.5) * source.height) / height) * source.width;
        for (let x = 0; x < width; x++) {
            const sourceX = Math.floor(((x + 0.5) * source.width) / width);
            target.pixels[y * width + x] = source.pixels[sourceRowOffset + sourceX];
        }
    }
    return target;
}

/** Shrinks by the integer `factor`. Each target pixel is the alpha-weighted mean of its source pixels. */
export function downsampleBitmap(source: Bitmap, factor: number): Bitmap {
    const target = createBitmap(Math.floor(source.width / factor), Math.floor(source.height / factor));
    const bytes = getRgbaBytes(source);
    const sampleCount = factor * factor;
    for (let index = 0; index < target.pixels.length; index++) {
        const left = (index % target.width) * factor;
        const top = Math.floor(index / target.width) * factor;
        const sum = { red: 0, green: 0, blue: 0, alpha: 0 };
        for (let y = top; y < top + factor; y++) {
            for (let x = left; x < left + factor; x++) {
                const offset = (y * source.width + x) * 4;
                const alpha = bytes[offset + 3];
                sum.red += bytes[offset] * alpha;
                sum.green += bytes[offset + 1] * alpha;
                sum.blue += bytes[offset + 2] * alpha;
                sum.alpha += alpha;
            }
        }
        if (sum.alpha > 0) {
            const { red, green, blue, alpha } = sum;
            target.pixels[index] = packColor(red / alpha, green / alpha, blue / alpha, alpha / sampleCount);
        }
    }
    return target;
}
