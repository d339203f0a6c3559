import { buf as calculateCrc32 } from 'crc-32';
import { sumBy } from 'es-toolkit';
import { strFromU8, strToU8, zlibSync } from 'fflate';
import UPNG from 'upng-js';

import { getRgbaBytes, type Bitmap } from './bitmap';

const PNG_SIGNATURE = Uint8Array.of(0x89, 0x50, 0x4e, 0x47, 0x0d, 0x0a, 0x1a, 0x0a);
// Bit depth 8, colour type 6 (RGBA), deflate compression, standard filters, no interlacing.
const RGBA8_FORMAT = Uint8Array.of(8, 6, 0, 0, 0);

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
    return concatBytes([
        PNG_SIGNATURE,
        encodeChunk('IHDR', concatBytes([encodeUint32(bitmap.width), encodeUint32(bitmap.height), RGBA8_FORMAT])),
        encodeChunk('IDAT', zlibSync(scanlines, { level: 1 })),
        encodeChunk('IEND', new Uint8Array()),
    ]);
}

export function decodePng(bytes: Uint8Array): Bitmap {
    const image = UPNG.decode(new Uint8Array(bytes).buffer);
    const [firstFrame] = UPNG.toRGBA8(image);
    return { width: image.width, height: image.height, pixels: new Uint32Array(firstFrame) };
}

export function createPngDataUri(png: Uint8Array): string {
    return `data:image/png;base64,${btoa(strFromU8(png, true))}`;
}

function encodeChunk(type: string, data: Uint8Array): Uint8Array {
    const body = concatBytes([strToU8(type), data]);
    return concatBytes([encodeUint32(data.length), body, encodeUint32(calculateCrc32(body))]);
}

function encodeUint32(value: number): Uint8Array {
    return Uint8Array.of(value >>> 24, value >>> 16, value >>> 8, value);
}

function concatBytes(arrays: Uint8Array[]): Uint8Array {
    const result = new Uint8Array(sumBy(arrays, (array) => array.length));
    let offset = 0;
    for (const array of arrays) {
        result.set(array, offset);
        offset += array.length;
    }
    return result;
}
