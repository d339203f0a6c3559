import type { Color } from './color';

/** Pixels as `indices` into `palette`, which has its colours in the order of their first use. */
export type IndexedPixels = { palette: Uint32Array; indices: Uint8Array };

const MAX_PALETTE_SIZE = 256;

/** Returns null if `pixels` has more than 256 colours. */
export function indexPixels(pixels: Uint32Array): IndexedPixels | null {
    const pixelCount = pixels.length;
    const indicesByColor = new Map<Color, number>();
    const indices = new Uint8Array(pixelCount);
    // Most pixels repeat the previous colour, which saves the lookup.
    let previousColor: Color | undefined;
    let paletteIndex = 0;
    for (let pixelIndex = 0; pixelIndex < pixelCount; pixelIndex++) {
        const color = pixels[pixelIndex];
        if (color !== previousColor) {
            paletteIndex = indicesByColor.get(color) ?? indicesByColor.size;
            if (paletteIndex === MAX_PALETTE_SIZE) return null;
            if (paletteIndex === indicesByColor.size) indicesByColor.set(color, paletteIndex);
            previousColor = color;
        }
        indices[pixelIndex] = paletteIndex;
    }
    // Hermes makes an empty typed array of an iterator, so the keys are spread first.
    return { palette: Uint32Array.from([...indicesByColor.keys()]), indices };
}
