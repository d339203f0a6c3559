import type { Rect } from '@/core/paint/bitmap';

import type { Part, Vector3 } from './modelSchema';

export const FACE_NAMES = ['right', 'left', 'top', 'bottom', 'back', 'front'] as const;

export type FaceName = (typeof FACE_NAMES)[number];

/** One side of a box, and the mapping between its texels and points measured from the box's origin. */
export type Face = {
    name: FaceName;
    /** The face's region of the texture. */
    rect: Rect;
    /** The point at the top left of `rect`. */
    corner: Vector3;
    /** The direction of increasing texture x. */
    uAxis: Vector3;
    /** The direction of increasing texture y. */
    vAxis: Vector3;
};

const POSITIVE_X: Vector3 = [1, 0, 0];
const NEGATIVE_X: Vector3 = [-1, 0, 0];
const NEGATIVE_Y: Vector3 = [0, -1, 0];
const POSITIVE_Z: Vector3 = [0, 0, 1];
const NEGATIVE_Z: Vector3 = [0, 0, -1];

/** Lists the six faces of Bedrock's box UV layout, in the order of `FACE_NAMES`. */
export function listFaces({ size: [width, height, depth], uv: [u, v] }: Pick<Part, 'size' | 'uv'>): Face[] {
    const right = { x: u, y: v + depth, width: depth, height };
    const front = { x: u + depth, y: v + depth, width, height };
    const left = { x: u + depth + width, y: v + depth, width: depth, height };
    const back = { x: u + 2 * depth + width, y: v + depth, width, height };
    const top = { x: u + depth, y: v, width, height: depth };
    const bottom = { x: u + depth + width, y: v, width, height: depth };
    return [
        { name: 'right', rect: right, corner: [0, height, depth], uAxis: NEGATIVE_Z, vAxis: NEGATIVE_Y },
        { name: 'left', rect: left, corner: [width, height, 0], uAxis: POSITIVE_Z, vAxis: NEGATIVE_Y },
        { name: 'top', rect: top, corner: [0, height, depth], uAxis: POSITIVE_X, vAxis: NEGATIVE_Z },
        { name: 'bottom', rect: bottom, corner: [0, 0, depth], uAxis: POSITIVE_X, vAxis: NEGATIVE_Z },
        { name: 'back', rect: back, corner: [width, height, depth], uAxis: NEGATIVE_X, vAxis: NEGATIVE_Y },
        { name: 'front', rect: front, corner: [0, height, 0], uAxis: POSITIVE_X, vAxis: NEGATIVE_Y },
    ];
}

/** Returns the point, measured from the box's origin, at (`column`, `row`) texels from the face's top left. */
export function getFacePoint({ corner, uAxis, vAxis }: Face, column: number, row: number): Vector3 {
    return [
        corner[0] + uAxis[0] * column + vAxis[0] * row,
        corner[1] + uAxis[1] * column + vAxis[1] * row,
        corner[2] + uAxis[2] * column + vAxis[2] * row,
    ];
}
