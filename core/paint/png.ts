import { strFromU8, zlibSync } from 'fflate';

import { concatBytes } from '@/core/bytes/concatBytes';

import { createBitmap, getRgbaBytes, type Bitmap } from './bitmap';
import { indexPixels } from './indexPixels';
import { readPngChunks, writePngChunks, type PngChunk } from './pngChunks';
import { encodePngHeader, INDEXED_COLOR_TYPE, readPngHeader, RGBA_COLOR_TYPE } from './pngHeader';
import { createSampleConverter, encodePalette } from './pngSamples';
import { readScanlines } from './pngScanlines';

/**
 * Encodes unfiltered rows at the fastest deflate level. Up to 256 colours it writes a palette, as many of the game's
 * own textures have, which leaves a quarter of the bytes to deflate.
 */
export function encodePng(bitmap: Bitmap): Uint8Array {
    const indexedPixels = indexPixels(bitmap.pixels);
    return writePngChunks([
        encodePngHeader(bitmap, indexedPixels ? INDEXED_COLOR_TYPE : RGBA_COLOR_TYPE),
        ...(indexedPixels ? encodePalette(indexedPixels.palette) : []),
        encodeImageData(indexedPixels?.indices ?? getRgbaBytes(bitmap), bitmap.height),
        { type: 'IEND', data: new Uint8Array() },
    ]);
}

/** Decodes every colour type, bit depth and interlace method, and throws if `bytes` is damaged. */
export function decodePng(bytes: Uint8Array): Bitmap {
    const header = readPngHeader(bytes);
    const chunks = readPngChunks(bytes);
    const compressedData = concatBytes(chunks.filter(({ type }) => type === 'IDAT').map(({ data }) => data));
    const convertSamples = createSampleConverter(header, chunks);

    const bitmap = createBitmap(header.width, header.height);
    for (const { samples, pixelCount, y, startX, stepX } of readScanlines(header, compressedData)) {
        const colors = convertSamples(samples, pixelCount);
        const offset = y * header.width + startX;
        if (stepX === 1) bitmap.pixels.set(colors, offset);
        else for (let index = 0; index < pixelCount; index++) bitmap.pixels[offset + index * stepX] = colors[index];
    }
    return bitmap;
}

export function createPngDataUri(png: Uint8Array): string {
    return `data:image/png;base64,${btoa(strFromU8(png, true))}`;
}

function encodeImageData(samples: Uint8Array, rowCount: number): PngChunk {
    const rowByteCount = samples.length / rowCount;
    // Each scanline starts with its filter type, which stays 0 (none).
    const scanlines = new Uint8Array(samples.length + rowCount);
    for (let y = 0; y < rowCount; y++) {
        scanlines.set(samples.subarray(y * rowByteCount, (y + 1) * rowByteCount), y * (rowByteCount + 1) + 1);
    }
    return { type: 'IDAT', data: zlibSync(scanlines, { level: 1 }) };
}
