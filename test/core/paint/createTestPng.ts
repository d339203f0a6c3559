import { deflateSync } from 'node:zlib';

import { range } from 'es-toolkit';

import { concatBytes } from '@/core/bytes/concatBytes';
import { sampleNoise } from '@/core/paint/noise';
import { encodeUint32, writePngChunks } from '@/core/paint/pngChunks';

const CHANNEL_COUNTS = { 0: 1, 2: 3, 3: 1, 4: 2, 6: 4 };
// The pass of each pixel in an 8×8 tile.
const ADAM7_PATTERN = ['16462646', '77777777', '56565656', '77777777', '36463646', '77777777', '56565656', '77777777'];

/** Writes formats that pngjs cannot. The first scanline is all zeros; the rest are noise under every filter type. */
export function createTestPng({
    width = 13,
    height = 11,
    colorType = 6,
    bitDepth = 8,
    isInterlaced = false,
    hasTrns = false,
    dataHeight = height,
}) {
    const scanlines = listScanlineWidths(width, dataHeight, isInterlaced).flatMap((pixelCount, index) => {
        const byteCount = Math.ceil((pixelCount * CHANNEL_COUNTS[colorType] * bitDepth) / 8);
        return [Uint8Array.of(index % 5), index === 0 ? new Uint8Array(byteCount) : createNoiseBytes(byteCount, index)];
    });
    const format = Uint8Array.of(bitDepth, colorType, 0, 0, Number(isInterlaced));
    const isIndexed = colorType === 3;
    const transparency = isIndexed
        ? createNoiseBytes(2 ** bitDepth - 1, 1)
        : new Uint8Array(2 * CHANNEL_COUNTS[colorType]);
    return writePngChunks([
        { type: 'IHDR', data: concatBytes([encodeUint32(width), encodeUint32(height), format]) },
        ...(isIndexed ? [{ type: 'PLTE', data: createNoiseBytes(3 * 2 ** bitDepth, 2) }] : []),
        ...(hasTrns ? [{ type: 'tRNS', data: transparency }] : []),
        { type: 'IDAT', data: deflateSync(concatBytes(scanlines)) },
        { type: 'IEND', data: new Uint8Array() },
    ]);
}

function listScanlineWidths(width, height, isInterlaced) {
    if (!isInterlaced) return range(height).map(() => width);
    return [...'1234567']
        .flatMap((pass) =>
            range(height).map((y) => range(width).filter((x) => ADAM7_PATTERN[y % 8][x % 8] === pass).length),
        )
        .filter((pixelCount) => pixelCount > 0);
}

function createNoiseBytes(length, seed) {
    return Uint8Array.from({ length }, (_, index) => sampleNoise(index, 0, seed) * 256);
}
