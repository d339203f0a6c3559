import type { Color } from './color';

/** An image whose `pixels` hold one `Color` each, row by row from the top left. */
export type Bitmap = { width: number; height: number; pixels: Uint32Array };

export type Rect = { x: number; y: number; width: number; height: number };

export type Point = { x: number; y: number };

/** Creates a fully transparent bitmap. */
export function createBitmap(width: number, height: number): Bitmap {
    return { width, height, pixels: new Uint32Array(width * height) };
}

export function cloneBitmap(bitmap: Bitmap): Bitmap {
    return { ...bitmap, pixels: bitmap.pixels.slice() };
}

/** Returns an RGBA8 view that shares its memory with `bitmap`. */
export function getRgbaBytes({ pixels }: Bitmap): Uint8Array {
    return new Uint8Array(pixels.buffer, pixels.byteOffset, pixels.byteLength);
}

export function getPixel({ width, pixels }: Bitmap, { x, y }: Point): Color {
    return pixels[y * width + x];
}

export function setPixel({ width, pixels }: Bitmap, { x, y }: Point, color: Color): void {
    pixels[y * width + x] = color;
}

export function containsPoint(rect: Rect, { x, y }: Point): boolean {
    return x >= rect.x && x < rect.x + rect.width && y >= rect.y && y < rect.y + rect.height;
}

/** Copies `rect`, which must lie inside `source`. */
export function cropBitmap(source: Bitmap, rect: Rect): Bitmap {
    const result = createBitmap(rect.width, rect.height);
    for (let row = 0; row < rect.height; row++) {
        const offset = (rect.y + row) * source.width + rect.x;
        result.pixels.set(source.pixels.subarray(offset, offset + rect.width), row * rect.width);
    }
    return result;
}

/** Returns a copy with left and right swapped. */
export function flipBitmap(source: Bitmap): Bitmap {
    const result = cloneBitmap(source);
    for (let y = 0; y < result.height; y++) result.pixels.subarray(y * result.width, (y + 1) * result.width).reverse();
    return result;
}
