import { minBy } from 'es-toolkit/array/minBy';
import { isEqual } from 'es-toolkit/predicate/isEqual';
import { vec3 } from 'gl-matrix';

import { listFaces, type Face } from '@/core/model/faces';
import { mirrorGeometry } from '@/core/model/mirrorGeometry';
import type { Model, Part } from '@/core/model/modelSchema';
import { createBitmap, type Bitmap, type Point, type Rect } from '@/core/paint/bitmap';
import { packColor } from '@/core/paint/color';

/** An area that a tool never leaves: one face of a model, or the whole of a flat picture. */
export type Region = {
    rect: Rect;
    /** The area that shows `rect` flipped horizontally, or null if the model already shows `rect` on both sides. */
    mirrorRect: Rect | null;
};

type Size = Pick<Bitmap, 'width' | 'height'>;

const MAX_MIRROR_OFFSET_PX = 1.5;
const BLANK_SKIN_COLOR = packColor(255, 255, 255);

export function listRegions({ width, height }: Size, model: Model | null): Region[] {
    if (!model) {
        const rect = { x: 0, y: 0, width, height };
        return [{ rect, mirrorRect: rect }];
    }
    return model.parts.flatMap((part) => {
        const mirrorPart = findMirrorPart(part, model.parts);
        const sharesUv = mirrorPart !== part && isEqual(mirrorPart.uv, part.uv);
        const mirrorFaces = listMirroredFaces(mirrorPart);
        return listFaces(part).map(({ rect }, index) => ({
            rect,
            mirrorRect: sharesUv ? null : mirrorFaces[index].rect,
        }));
    });
}

/** Lists the faces in the order of `listFaces`, with right and left swapped. */
export function listMirroredFaces(part: Pick<Part, 'size' | 'uv'>): Face[] {
    const [right, left, ...otherFaces] = listFaces(part);
    return [left, right, ...otherFaces];
}

export function mirrorTexel({ x, y }: Point, rect: Rect, mirrorRect: Rect): Point {
    return { x: mirrorRect.x + mirrorRect.width - 1 - (x - rect.x), y: mirrorRect.y + y - rect.y };
}

/** A blank picture is transparent. A blank skin has white faces, because a transparent mob is invisible. */
export function createBlankBitmap({ width, height }: Size, model: Model | null): Bitmap {
    const bitmap = createBitmap(width, height);
    for (const { rect } of model?.parts.flatMap(listFaces) ?? []) {
        for (let y = rect.y; y < rect.y + rect.height; y++) {
            bitmap.pixels.fill(BLANK_SKIN_COLOR, y * width + rect.x, y * width + rect.x + rect.width);
        }
    }
    return bitmap;
}

/**
 * Returns the declared pair, or else the equal box at the reflected position, or else the part itself. Positions are
 * compared before rotation, so that an arm that raises a sword still mirrors the one that hangs down.
 */
function findMirrorPart(part: Part, parts: Part[]): Part {
    const equalParts = parts.filter(({ size }) => isEqual(size, part.size));
    const pairedPart = equalParts.find(({ id }) => id === part.mirrorPartId);
    if (pairedPart) return pairedPart;

    const mirroredOrigin = mirrorGeometry(part).origin;
    const getOffset = ({ origin }: Part) => vec3.distance(origin, mirroredOrigin);
    const nearbyParts = [part, ...equalParts].filter((candidate) => getOffset(candidate) <= MAX_MIRROR_OFFSET_PX);
    return minBy(nearbyParts, getOffset) ?? part;
}
