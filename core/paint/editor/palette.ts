import type { Bitmap } from '@/core/paint/bitmap';
import { parseHexColor, setAlpha, type Color } from '@/core/paint/color';
import { countColors } from '@/core/paint/countColors';

import { areSimilarColors } from './shading';

export const PALETTE = (
    [
        ['darkRed', '#861C28'],
        ['red', '#E84141'],
        ['orange', '#F26B21'],
        ['gold', '#FFB02E'],
        ['yellow', '#FFE135'],
        ['cream', '#FFF0A8'],
        ['lime', '#A4E034'],
        ['green', '#4CAF50'],
        ['darkGreen', '#1F5C33'],
        ['teal', '#1FB5A8'],
        ['skyBlue', '#8FD6EE'],
        ['blue', '#2D55B8'],
        ['navy', '#18265C'],
        ['darkPurple', '#45217A'],
        ['purple', '#8A4DE0'],
        ['magenta', '#D9369E'],
        ['pink', '#F78FA7'],
        ['tan', '#DDA47C'],
        ['brown', '#7A4A25'],
        ['black', '#1E1A26'],
        ['darkGrey', '#4A4E5C'],
        ['grey', '#8D93A3'],
        ['lightGrey', '#CDD2DC'],
        ['white', '#FFFFFF'],
    ] as const
).map(([name, hex]) => ({ name, color: parseHexColor(hex) }));

// Bounds the work on a photograph, which can have thousands of colours.
const MAX_CANDIDATE_COUNT = 128;

/** Lists the most used colours of `bitmap`, leaving out slight variations of one that is already listed. */
export function listTextureColors(bitmap: Bitmap, maxCount: number): Color[] {
    const colors: Color[] = [];
    for (const { color } of countColors(bitmap).slice(0, MAX_CANDIDATE_COUNT)) {
        const opaqueColor = setAlpha(color, 255);
        if (!colors.some((listedColor) => areSimilarColors(listedColor, opaqueColor))) colors.push(opaqueColor);
        if (colors.length === maxCount) break;
    }
    return colors;
}
