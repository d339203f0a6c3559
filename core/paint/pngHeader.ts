import { strFromU8 } from 'fflate';

import { concatBytes } from '@/core/bytes/concatBytes';

import type { Bitmap } from './bitmap';
import { createDataView, encodeUint32, hasPngSignature, type PngChunk } from './pngChunks';

export type PngHeader = {
    width: number;
    height: number;
    bitDepth: number;
    colorType: number;
    bitsPerPixel: number;
    isInterlaced: boolean;
};

const GRAY_COLOR_TYPE = 0;
const RGB_COLOR_TYPE = 2;
export const INDEXED_COLOR_TYPE = 3;
const GRAY_ALPHA_COLOR_TYPE = 4;
export const RGBA_COLOR_TYPE = 6;

const FORMATS_BY_COLOR_TYPE = new Map([
    [GRAY_COLOR_TYPE, { channelCount: 1, bitDepths: [1, 2, 4, 8, 16] }],
    [RGB_COLOR_TYPE, { channelCount: 3, bitDepths: [8, 16] }],
    [INDEXED_COLOR_TYPE, { channelCount: 1, bitDepths: [1, 2, 4, 8] }],
    [GRAY_ALPHA_COLOR_TYPE, { channelCount: 2, bitDepths: [8, 16] }],
    [RGBA_COLOR_TYPE, { channelCount: 4, bitDepths: [8, 16] }],
]);

/** Reads the IHDR chunk without decoding any pixel, so that a caller can refuse an oversized image. */
export function readPngHeader(bytes: Uint8Array): PngHeader {
    if (!hasPngSignature(bytes) || strFromU8(bytes.subarray(12, 16), true) !== 'IHDR') {
        throw new Error('bytes must start with the PNG signature and an IHDR chunk');
    }
    const view = createDataView(bytes.subarray(16));
    const width = view.getUint32(0);
    const height = view.getUint32(4);
    const bitDepth = view.getUint8(8);
    const colorType = view.getUint8(9);
    const format = FORMATS_BY_COLOR_TYPE.get(colorType);
    if (width === 0 || height === 0) throw new RangeError(`width and height must be positive, got ${width}×${height}`);
    if (!format?.bitDepths.includes(bitDepth)) {
        throw new RangeError(`PNG has no colorType ${colorType} with bitDepth ${bitDepth}`);
    }
    const bitsPerPixel = bitDepth * format.channelCount;
    return { width, height, bitDepth, colorType, bitsPerPixel, isInterlaced: view.getUint8(12) === 1 };
}

export function encodePngHeader({ width, height }: Bitmap, colorType: number): PngChunk {
    // Bit depth 8, deflate compression, standard filters, no interlacing.
    const format = Uint8Array.of(8, colorType, 0, 0, 0);
    return { type: 'IHDR', data: concatBytes([encodeUint32(width), encodeUint32(height), format]) };
}
