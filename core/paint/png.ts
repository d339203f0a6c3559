import { range } from 'es-toolkit';
import { strFromU8, zlibSync } from 'fflate';
import UPNG from 'upng-js';

import { createBitmap, getRgbaBytes, type Bitmap } from './bitmap';
import { concatBytes, createDataView, encodeUint32, readPngChunks, writePngChunks, type PngChunk } from './pngChunks';
import { INDEXED_COLOR_TYPE, readPngHeader } from './pngHeader';
import { readScanlines } from './pngScanlines';

type SampleFormat = Pick<UPNG.Image, 'depth' | 'ctype' | 'tabs'>;

const RGBA_COLOR_TYPE = 6;
// Bit depth 8, RGBA, deflate compression, standard filters, no interlacing.
const RGBA8_FORMAT = Uint8Array.of(8, RGBA_COLOR_TYPE, 0, 0, 0);

/**
 * Encodes unfiltered RGBA8 rows with fflate. The upng-js encoder is unsuitable: above 256 colours it deflates
 * the image five times, which blocks Hermes for seconds, and it truncates output that is larger than its input.
 */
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

/**
 * Decodes every colour type, bit depth and interlace method, and throws if `bytes` is damaged. upng-js converts
 * only the samples: its own reader scrambles interlaced 1-bit images and never returns from a truncated text chunk.
 */
export function decodePng(bytes: Uint8Array): Bitmap {
    const header = readPngHeader(bytes);
    const chunks = readPngChunks(bytes);
    const compressedData = concatBytes(chunks.filter(({ type }) => type === 'IDAT').map(({ data }) => data));
    const format = { depth: header.bitDepth, ctype: header.colorType, tabs: readColorTables(chunks, header.colorType) };

    const bitmap = createBitmap(header.width, header.height);
    for (const { samples, pixelCount, y, startX, stepX } of readScanlines(header, compressedData)) {
        const colors = convertSamples(samples, pixelCount, format);
        for (let index = 0; index < pixelCount; index++) {
            bitmap.pixels[y * header.width + startX + index * stepX] = colors[index];
        }
    }
    return bitmap;
}

export function createPngDataUri(png: Uint8Array): string {
    return `data:image/png;base64,${btoa(strFromU8(png, true))}`;
}

/** Converts one row at a time, because upng-js ignores the padding at the end of a greyscale row. */
function convertSamples(samples: Uint8Array, pixelCount: number, format: SampleFormat): Uint32Array {
    if (format.ctype === RGBA_COLOR_TYPE && format.depth === 8) return new Uint32Array(samples.slice().buffer);
    const [rgbaBuffer] = UPNG.toRGBA8({ ...format, width: pixelCount, height: 1, frames: [], data: samples });
    return new Uint32Array(rgbaBuffer);
}

/** tRNS holds one alpha byte per palette entry, or else the 16-bit samples of the one transparent colour. */
function readColorTables(chunks: PngChunk[], colorType: number): UPNG.ImageTabs {
    const palette = chunks.find(({ type }) => type === 'PLTE')?.data;
    const transparency = chunks.find(({ type }) => type === 'tRNS')?.data;
    if (colorType === INDEXED_COLOR_TYPE) {
        if (!palette) throw new Error('an indexed PNG must have a PLTE chunk');
        return { PLTE: [...palette], tRNS: transparency && [...transparency] };
    }
    if (!transparency) return {};
    return { tRNS: range(0, transparency.length, 2).map((offset) => createDataView(transparency).getUint16(offset)) };
}
