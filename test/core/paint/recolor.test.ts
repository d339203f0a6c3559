import { formatHexColor, getAlpha, getLuma, packColor } from '@/core/paint/color';
import { RECOLOR_PRESETS, recolorBitmap } from '@/core/paint/recolor';

import { createSolidBitmap, generateBitmap, WHITE } from './testBitmaps';

it.each(RECOLOR_PRESETS)('%s keeps a shadow darker than its highlight', (preset) => {
    const bitmap = generateBitmap(2, 1, (x) => packColor(0, 150 + 20 * x, 0));

    const [shadow, highlight] = recolorBitmap(bitmap, preset).pixels;

    expect(getLuma(shadow)).toBeLessThan(getLuma(highlight));
});

it('gives an all-white texture the middle colour of the preset', () => {
    expect(formatHexColor(recolorBitmap(createSolidBitmap(1, 1), 'fire').pixels[0])).toBe('#ee5420');
});

it('keeps alpha', () => {
    const bitmap = generateBitmap(3, 1, (x) => packColor(9, 9, 9, [0, 128, 255][x]));

    expect([...recolorBitmap(bitmap, 'ice').pixels].map(getAlpha)).toEqual([0, 128, 255]);
});

it('leaves its input unchanged', () => {
    const bitmap = createSolidBitmap(1, 1);

    recolorBitmap(bitmap, 'gold');

    expect(bitmap.pixels[0]).toBe(WHITE);
});
