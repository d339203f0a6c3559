import { maxBy } from 'es-toolkit/array/maxBy';
import { range } from 'es-toolkit/math/range';

import { listFaces, type Face } from '@/core/model/faces';
import type { Part } from '@/core/model/modelSchema';
import { shadeTexel } from '@/core/model/shadeTexel';
import type { Bitmap } from '@/core/paint/bitmap';
import { formatHexColor, getAlpha, parseHexColor, type Color } from '@/core/paint/color';

type Texel = { face: Face; column: number; row: number; pixelIndex: number };

const FALLBACK_COLOR = parseHexColor('#8B5CE0');
/** The columns of an eye, from the edge of the face inwards. */
const EYE_COLORS = [parseHexColor('#FFFFFF'), parseHexColor('#1E1830')];
const EYE_ROWS = [1, 2];

/** Fills `part` with the main colour that `parent` has in `skin`. A head gets eyes, which show where it faces. */
export function paintNewPart(skin: Bitmap, part: Part, parent: Part | undefined): void {
    const hexColor = formatHexColor((parent && findMainColor(skin, parent)) ?? FALLBACK_COLOR);
    for (const texel of listTexels(skin, part)) {
        const eyeColor = part.type === 'head' ? findEyeColor(texel) : undefined;
        skin.pixels[texel.pixelIndex] = eyeColor ?? shadeTexel(hexColor, texel.face, texel.column, texel.row);
    }
}

/** Returns the most frequent visible colour of `part`, or undefined if it is fully transparent. */
function findMainColor(skin: Bitmap, part: Part): Color | undefined {
    const counts = new Map<Color, number>();
    for (const { pixelIndex } of listTexels(skin, part)) {
        const color = skin.pixels[pixelIndex];
        if (getAlpha(color) > 0) counts.set(color, (counts.get(color) ?? 0) + 1);
    }
    return maxBy([...counts], ([, count]) => count)?.[0];
}

function findEyeColor({ face, column, row }: Texel): Color | undefined {
    if (face.name !== 'front' || !EYE_ROWS.includes(row)) return undefined;
    return EYE_COLORS.at(Math.min(column, face.rect.width - 1 - column));
}

function listTexels(skin: Bitmap, part: Part): Texel[] {
    return listFaces(part).flatMap((face) => {
        const { x, y, width, height } = face.rect;
        return range(height).flatMap((row) =>
            range(width).map((column) => ({ face, column, row, pixelIndex: (y + row) * skin.width + x + column })),
        );
    });
}
