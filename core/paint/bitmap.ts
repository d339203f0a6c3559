/** An image whose `pixels` hold one `Color` each, row by row from the top left. */
export type Bitmap = { width: number; height: number; pixels: Uint32Array };

export type Rect = { x: number; y: number; width: number; height: number };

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
