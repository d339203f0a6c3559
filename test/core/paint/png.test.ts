import { PNG } from 'pngjs';

import { getRgbaBytes } from '@/core/paint/bitmap';
import { packColor } from '@/core/paint/color';
import { decodePng, encodePng } from '@/core/paint/png';

import { createTestPng } from './createTestPng';
import { createNoiseBitmap, generateBitmap } from './testBitmaps';

const FORMATS = [
    { colorType: 0, bitDepths: [1, 2, 4, 8, 16], trnsOptions: [false, true] },
    { colorType: 2, bitDepths: [8, 16], trnsOptions: [false, true] },
    { colorType: 3, bitDepths: [1, 2, 4, 8], trnsOptions: [false, true] },
    { colorType: 4, bitDepths: [8, 16], trnsOptions: [false] },
    { colorType: 6, bitDepths: [8, 16], trnsOptions: [false] },
].flatMap(({ colorType, bitDepths, trnsOptions }) =>
    bitDepths.flatMap((bitDepth) => trnsOptions.map((hasTrns) => ({ colorType, bitDepth, hasTrns }))),
);

function decodeWithPngjs(png) {
    return new Uint8Array(PNG.sync.read(Buffer.from(png)).data);
}

/** Ignores the colour of transparent pixels. */
function countDifferencesFromPngjs(png) {
    const actualBytes = getRgbaBytes(decodePng(png));
    const expectedBytes = decodeWithPngjs(png);
    const isVisible = (index) => index % 4 === 3 || expectedBytes[index | 3] > 0;
    return expectedBytes.filter((byte, index) => isVisible(index) && byte !== actualBytes[index]).length;
}

describe('encodePng', () => {
    it.each([
        ['16×16 with 200 colours', generateBitmap(16, 16, (x, y) => packColor((y * 16 + x) % 200, 7, 9))],
        ['16×16 with 256 alpha values', generateBitmap(16, 16, (x, y) => packColor(5, 7, 9, y * 16 + x))],
        ['64×64 noise', createNoiseBitmap(64, 64)],
    ])('keeps every pixel of %s', (_, bitmap) => {
        expect(decodeWithPngjs(encodePng(bitmap))).toEqual(getRgbaBytes(bitmap));
    });

    it.each([
        [256, 3],
        [257, 6],
    ])('for %d colours, writes colour type %d', (colorCount, expectedColorType) => {
        const bitmap = generateBitmap(colorCount, 1, (x) => packColor(x % 256, x >> 8, 0));

        expect(PNG.sync.read(Buffer.from(encodePng(bitmap))).colorType).toBe(expectedColorType);
    });
});

describe.each([false, true])('decodePng with interlacing %s', (isInterlaced) => {
    it.each(FORMATS)('matches pngjs for colour type $colorType, depth $bitDepth, tRNS $hasTrns', (format) => {
        expect(countDifferencesFromPngjs(createTestPng({ ...format, isInterlaced }))).toBe(0);
    });

    it.each([
        [1, 1],
        [2, 9],
        [9, 2],
        [120, 120],
    ])('matches pngjs at %d×%d', (width, height) => {
        expect(countDifferencesFromPngjs(createTestPng({ width, height, isInterlaced }))).toBe(0);
    });
});

describe('decodePng', () => {
    it.each([
        ['a changed byte', createTestPng({}).fill(1, 60, 64), 'wrong CRC'],
        ['too few rows', createTestPng({ dataHeight: 5 }), 'must have 583 bytes, got 265'],
        ['too many rows', createTestPng({ dataHeight: 50 }), 'exceeds 583 bytes'],
        ['an invalid bit depth', createTestPng({ bitDepth: 4 }), 'no colorType 6 with bitDepth 4'],
    ])('throws for %s', (_, png, expectedMessage) => {
        expect(() => decodePng(png)).toThrow(expectedMessage);
    });
});
