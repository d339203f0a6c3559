import type { Bitmap } from '@/core/paint/bitmap';
import { parseHexColor, setAlpha, type Color } from '@/core/paint/color';
import { countColors } from '@/core/paint/countColors';

import { areSimilarColors } from './shading';

/** The dock shows the colours in this order: neighbours form a column when it has two rows. */
export const PALETTE = (
    [
        ['black', '#1E1A26'],
        ['brown', '#7A4A25'],
        ['grey', '#8D93A3'],
        ['green', '#4CAF50'],
        ['white', '#FFFFFF'],
        ['skyBlue', '#8FD6EE'],
        ['red', '#E84141'],
        ['blue', '#2D55B8'],
        ['orange', '#F26B21'],
        ['purple', '#8A4DE0'],
        ['gold', '#FFB02E'],
        ['pink', '#F78FA7'],
        ['cream', '#FFF0A8'],
        ['tan', '#DDA47C'],
        ['yellow', '#FFE135'],
        ['magenta', '#D9369E'],
        ['lime', '#A4E034'],
        ['teal', '#1FB5A8'],
        ['darkGreen', '#1F5C33'],
        ['navy', '#18265C'],
        ['darkRed', '#861C28'],
        ['darkPurple', '#45217A'],
        ['lightGrey', '#CDD2DC'],
        ['darkGrey', '#4A4E5C'],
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
