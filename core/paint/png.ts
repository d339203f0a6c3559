import { strFromU8, zlibSync } from 'fflate';

import { createBitmap, getRgbaBytes, type Bitmap } from './bitmap';
import { concatBytes, encodeUint32, readPngChunks, writePngChunks } from './pngChunks';
import { readPngHeader, RGBA_COLOR_TYPE } from './pngHeader';
import { createSampleConverter } from './pngSamples';
import { readScanlines } from './pngScanlines';

// Bit depth 8, RGBA, deflate compression, standard filters, no interlacing.
const RGBA8_FORMAT = Uint8Array.of(8, RGBA_COLOR_TYPE, 0, 0, 0);

/** Encodes unfiltered RGBA8 rows at the fastest deflate level. */
export function encodePng(bitmap: Bitmap): Uint8Array {
    const rgbaBytes = getRgbaBytes(bitmap);
    const rowByteCount = bitmap.width * 4;
    // Each scanline starts with its filter type, which stays 0 (none).
    const scanlines = new Uint8Array((rowByteCount + 1) * bitmap.height);
    for (let y = 0; y < bitmap.height; y++) {
        scanlines.set(rgbaBytes.subarray(y * rowByteCount, (y + 1) * rowByteCount), y * (rowByteCount + 1) + 1);
    }
    return writePngChunks([
        { type: 'IHDR', data: concatBytes([encodeUint32(bitmap.width), encodeUint32(bitmap.height), RGBA8_FORMAT]) },
        { type: 'IDAT', data: zlibSync(scanlines, { level: 1 }) },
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
        for (let index = 0; index < pixelCount; index++) {
            bitmap.pixels[y * header.width + startX + index * stepX] = colors[index];
        }
    }
    return bitmap;
}

export function createPngDataUri(png: Uint8Array): string {
    return `data:image/png;base64,${btoa(strFromU8(png, true))}`;
}
