import { isEqual } from 'es-toolkit/predicate/isEqual';
import { mat4 } from 'gl-matrix';

import type { Part } from './modelSchema';

/** True for the left one of two parts that share a UV region. The game draws such an armour limb mirrored. */
export function hasMirroredUv(part: Part, parts: Part[]): boolean {
    return parts.some((other) => other.origin[0] < part.origin[0] && isEqual(other.uv, part.uv));
}

/** Changes the `matrix` of `part` so that the box keeps its position and its texture is mirrored along x. */
export function reflectPartMatrix(matrix: mat4, { origin, size }: Part): void {
    mat4.translate(matrix, matrix, [2 * origin[0] + size[0], 0, 0]);
    mat4.scale(matrix, matrix, [-1, 1, 1]);
}
