import { colord, type Colord } from 'colord';

import type { Point } from '@/core/paint/bitmap';
import { getAlpha, packColor, unpackColor, type Color } from '@/core/paint/color';
import { sampleNoise } from '@/core/paint/noise';

export const SHADE_LIGHTNESS_OFFSETS = { lighter: 0.1, darker: -0.1 };

const NOISE_LIGHTNESS_OFFSETS = [-0.04, 0, 0, 0.035];
// Wide enough for the noise of default textures and of the textured brush, and narrower than one shade step.
const SIMILARITY_TOLERANCE = { hueDegrees: 7, saturationPercent: 15, lightnessPercent: 8 };

/** Adds `offset`, between −1 and 1, to the HSL lightness. A transparent pixel stays as it is. */
export function shiftLightness(color: Color, offset: number): Color {
    if (getAlpha(color) === 0) return color;
    const { r, g, b } = convertToColord(color).lighten(offset).toRgb();
    return packColor(r, g, b, getAlpha(color));
}

/** Returns a function that varies `color` in patches of 2×1 texels. A texel always gets the same shade. */
export function createNoiseShader(color: Color): (texel: Point) => Color {
    const shades = NOISE_LIGHTNESS_OFFSETS.map((offset) => shiftLightness(color, offset));
    return ({ x, y }) => shades[Math.floor(sampleNoise(Math.floor((x + (y % 2)) / 2), y, 0) * shades.length)];
}

/** True if the colours differ by no more than texture noise does. */
export function areSimilarColors(firstColor: Color, secondColor: Color): boolean {
    if (getAlpha(firstColor) !== getAlpha(secondColor)) return false;
    if (getAlpha(firstColor) === 0) return true;

    const first = convertToColord(firstColor).toHsl();
    const second = convertToColord(secondColor).toHsl();
    const hueDifference = Math.abs(first.h - second.h);
    return (
        Math.min(hueDifference, 360 - hueDifference) <= SIMILARITY_TOLERANCE.hueDegrees &&
        Math.abs(first.s - second.s) <= SIMILARITY_TOLERANCE.saturationPercent &&
        Math.abs(first.l - second.l) <= SIMILARITY_TOLERANCE.lightnessPercent
    );
}

function convertToColord(color: Color): Colord {
    const { red, green, blue } = unpackColor(color);
    return colord({ r: red, g: green, b: blue });
}
