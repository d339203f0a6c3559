import { colord } from 'colord';
import { memoize } from 'es-toolkit/function/memoize';
import { clamp } from 'es-toolkit/math/clamp';

import { parseHexColor, type Color } from '@/core/paint/color';
import { sampleNoise } from '@/core/paint/noise';

import type { Face } from './faces';

const SHADE_LEVELS = [-2, -1, 0, 1, 2];
const LIGHTNESS_PER_LEVEL = 3.2;
const HUE_DEGREES_PER_LEVEL = 2;
const LIGHT_HUE_DEGREES = 55;
const SHADOW_HUE_DEGREES = 240;
const NOISE_PATCH_SIZE_PX = 2;
const MAX_DARK_NOISE = 0.24;
const MIN_LIGHT_NOISE = 0.78;
const MIN_EDGE_SHADED_HEIGHT_PX = 3;

/** Varies `hexColor` like the game's art: noise in 2×2 patches, a lighter top row and a darker bottom row. */
export function shadeTexel(hexColor: string, face: Face, column: number, row: number): Color {
    const level = getNoiseLevel(face, column, row) + getEdgeLevel(face, row);
    return getShadeRamp(hexColor)[SHADE_LEVELS.indexOf(level)];
}

function getNoiseLevel({ rect }: Face, column: number, row: number): number {
    const patchRow = Math.floor(row / NOISE_PATCH_SIZE_PX);
    // Alternate patch rows are offset by one texel, which hides the patch grid.
    const patchColumn = Math.floor((column + (patchRow % 2)) / NOISE_PATCH_SIZE_PX);
    const noise = sampleNoise(rect.x + patchColumn, rect.y + patchRow, rect.x);
    if (noise < MAX_DARK_NOISE) return -1;
    return noise > MIN_LIGHT_NOISE ? 1 : 0;
}

function getEdgeLevel({ name, rect }: Face, row: number): number {
    if (name === 'top' || name === 'bottom' || rect.height < MIN_EDGE_SHADED_HEIGHT_PX) return 0;
    if (row === 0) return 1;
    return row === rect.height - 1 ? -1 : 0;
}

/** Returns one colour per shade level. Lights shift towards yellow and shadows towards blue. */
const getShadeRamp = memoize((hexColor: string): Color[] => {
    const { h, s, l } = colord(hexColor).toHsl();
    return SHADE_LEVELS.map((level) => {
        const hueDistance = (((level > 0 ? LIGHT_HUE_DEGREES : SHADOW_HUE_DEGREES) - h + 540) % 360) - 180;
        const hue = h + Math.sign(hueDistance) * Math.abs(level) * HUE_DEGREES_PER_LEVEL;
        const lightness = clamp(l + level * LIGHTNESS_PER_LEVEL, 0, 100);
        return parseHexColor(level === 0 ? hexColor : colord({ h: hue, s, l: lightness }).toHex());
    });
});
