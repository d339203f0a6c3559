import { createBitmap } from '@/core/paint/bitmap';
import { packColor } from '@/core/paint/color';
import { sampleNoise } from '@/core/paint/noise';

export const WHITE = packColor(255, 255, 255);
export const RED = packColor(255, 0, 0);
export const BLUE = packColor(0, 0, 255);

export function generateBitmap(width, height, getColor) {
    const { pixels } = createBitmap(width, height);
    return { width, height, pixels: pixels.map((_, index) => getColor(index % width, Math.floor(index / width))) };
}

export function createSolidBitmap(width, height, color = WHITE) {
    return generateBitmap(width, height, () => color);
}

export function createNoiseBitmap(width, height, seed = 0) {
    return generateBitmap(width, height, (x, y) => sampleNoise(x, y, seed) * 2 ** 32);
}

/** Lists the [x, y] of every pixel of `color`, row by row. */
export function findPixels({ width, pixels }, color) {
    return [...pixels].flatMap((pixel, index) => (pixel === color ? [[index % width, Math.floor(index / width)]] : []));
}
