import { range } from 'es-toolkit/math/range';
import { sumBy } from 'es-toolkit/math/sumBy';
import { Unzlib } from 'fflate';

import type { PngHeader } from './pngHeader';

/** The packed samples of `pixelCount` pixels of row `y`, which lie `stepX` apart from `startX`. */
type Scanline = { samples: Uint8Array; pixelCount: number; y: number; startX: number; stepX: number };

const SEQUENTIAL_PASSES = [{ startX: 0, startY: 0, stepX: 1, stepY: 1 }];
const ADAM7_PASSES = [
    { startX: 0, startY: 0, stepX: 8, stepY: 8 },
    { startX: 4, startY: 0, stepX: 8, stepY: 8 },
    { startX: 0, startY: 4, stepX: 4, stepY: 8 },
    { startX: 2, startY: 0, stepX: 4, stepY: 4 },
    { startX: 0, startY: 2, stepX: 2, stepY: 4 },
    { startX: 1, startY: 0, stepX: 2, stepY: 2 },
    { startX: 0, startY: 1, stepX: 1, stepY: 2 },
];
const NO_FILTER = 0;
const SUB_FILTER = 1;
const UP_FILTER = 2;
const AVERAGE_FILTER = 3;
const PAETH_FILTER = 4;
const INFLATE_SLICE_BYTE_COUNT = 16 * 1024;

/** Inflates and unfilters the concatenated IDAT chunks. */
export function readScanlines(header: PngHeader, compressedData: Uint8Array): Scanline[] {
    const passes = listPasses(header);
    const byteCount = sumBy(passes, ({ rowCount, rowByteCount }) => rowCount * (1 + rowByteCount));
    const data = inflateExactly(compressedData, byteCount);
    const pixelByteCount = Math.ceil(header.bitsPerPixel / 8);

    const scanlines: Scanline[] = [];
    let offset = 0;
    for (const { startX, startY, stepX, stepY, pixelCount, rowByteCount } of passes) {
        let previousSamples: Uint8Array = new Uint8Array(rowByteCount);
        for (let y = startY; y < header.height; y += stepY) {
            const samples = data.subarray(offset + 1, offset + 1 + rowByteCount);
            unfilterRow(data[offset], samples, previousSamples, pixelByteCount);
            scanlines.push({ samples, pixelCount, y, startX, stepX });
            previousSamples = samples;
            offset += 1 + rowByteCount;
        }
    }
    return scanlines;
}

function listPasses({ width, height, bitsPerPixel, isInterlaced }: PngHeader) {
    return (isInterlaced ? ADAM7_PASSES : SEQUENTIAL_PASSES)
        .filter(({ startX, startY }) => startX < width && startY < height)
        .map((pass) => {
            const pixelCount = Math.ceil((width - pass.startX) / pass.stepX);
            const rowCount = Math.ceil((height - pass.startY) / pass.stepY);
            return { ...pass, pixelCount, rowCount, rowByteCount: Math.ceil((pixelCount * bitsPerPixel) / 8) };
        });
}

/** Inflates in slices, so that data far longer than `byteCount` is refused before it fills the memory. */
function inflateExactly(compressedData: Uint8Array, byteCount: number): Uint8Array {
    const data = new Uint8Array(byteCount);
    let offset = 0;
    const inflater = new Unzlib((bytes) => {
        if (offset + bytes.length > byteCount) throw new RangeError(`image data exceeds ${byteCount} bytes`);
        data.set(bytes, offset);
        offset += bytes.length;
    });
    for (const start of range(0, compressedData.length, INFLATE_SLICE_BYTE_COUNT)) {
        const end = start + INFLATE_SLICE_BYTE_COUNT;
        inflater.push(compressedData.subarray(start, end), end >= compressedData.length);
    }
    if (offset < byteCount) throw new RangeError(`image data must have ${byteCount} bytes, got ${offset}`);
    return data;
}

function unfilterRow(filterType: number, row: Uint8Array, previousRow: Uint8Array, pixelByteCount: number): void {
    if (filterType === NO_FILTER) return;
    for (let index = 0; index < row.length; index++) {
        const leftIndex = index - pixelByteCount;
        const left = leftIndex < 0 ? 0 : row[leftIndex];
        const upperLeft = leftIndex < 0 ? 0 : previousRow[leftIndex];
        row[index] += predictByte(filterType, left, previousRow[index], upperLeft);
    }
}

function predictByte(filterType: number, left: number, upper: number, upperLeft: number): number {
    switch (filterType) {
        case SUB_FILTER:
            return left;
        case UP_FILTER:
            return upper;
        case AVERAGE_FILTER:
            return (left + upper) >> 1;
        case PAETH_FILTER:
            return predictPaeth(left, upper, upperLeft);
        default:
            throw new RangeError(`filterType must be between 0 and 4, got ${filterType}`);
    }
}

function predictPaeth(left: number, upper: number, upperLeft: number): number {
    const leftDistance = Math.abs(upper - upperLeft);
    const upperDistance = Math.abs(left - upperLeft);
    const upperLeftDistance = Math.abs(left + upper - 2 * upperLeft);
    if (leftDistance <= upperDistance && leftDistance <= upperLeftDistance) return left;
    return upperDistance <= upperLeftDistance ? upper : upperLeft;
}
