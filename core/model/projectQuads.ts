import { glMatrix, mat4 } from 'gl-matrix';

import type { Rect } from '@/core/paint/bitmap';

import type { ViewAngles } from './presentation';
import type { Quad } from './quads';

/**
 * The parallelogram `corner + u × uEdge + v × vEdge` with x right, y down and z towards the camera. The fields are
 * numbers, because a large building has thousands of quads and allocating vectors would take most of the time.
 */
export type ViewQuad = {
    textureRect: Rect;
    cornerX: number;
    cornerY: number;
    cornerZ: number;
    uEdgeX: number;
    uEdgeY: number;
    uEdgeZ: number;
    vEdgeX: number;
    vEdgeY: number;
    vEdgeZ: number;
} & ViewBounds;

export type ViewBounds = { left: number; top: number; right: number; bottom: number };

/** Projects `quads` orthographically, in the units of model space. */
export function projectQuads(quads: Quad[], view: ViewAngles): ViewQuad[] {
    // Reading the matrix once is several times faster than `vec3.transformMat4` on each corner.
    const [xToX, xToY, xToZ, , yToX, yToY, yToZ, , zToX, zToY, zToZ] = createViewMatrix(view);
    return quads.map(({ face, corners }) => {
        const x = corners[0][0];
        const y = corners[0][1];
        const z = corners[0][2];
        const uX = corners[1][0] - x;
        const uY = corners[1][1] - y;
        const uZ = corners[1][2] - z;
        const vX = corners[2][0] - x;
        const vY = corners[2][1] - y;
        const vZ = corners[2][2] - z;
        const cornerX = x * xToX + y * yToX + z * zToX;
        const cornerY = x * xToY + y * yToY + z * zToY;
        const uEdgeX = uX * xToX + uY * yToX + uZ * zToX;
        const uEdgeY = uX * xToY + uY * yToY + uZ * zToY;
        const vEdgeX = vX * xToX + vY * yToX + vZ * zToX;
        const vEdgeY = vX * xToY + vY * yToY + vZ * zToY;
        return {
            textureRect: face.rect,
            cornerX,
            cornerY,
            cornerZ: x * xToZ + y * yToZ + z * zToZ,
            uEdgeX,
            uEdgeY,
            uEdgeZ: uX * xToZ + uY * yToZ + uZ * zToZ,
            vEdgeX,
            vEdgeY,
            vEdgeZ: vX * xToZ + vY * yToZ + vZ * zToZ,
            left: cornerX + Math.min(0, uEdgeX, vEdgeX, uEdgeX + vEdgeX),
            top: cornerY + Math.min(0, uEdgeY, vEdgeY, uEdgeY + vEdgeY),
            right: cornerX + Math.max(0, uEdgeX, vEdgeX, uEdgeX + vEdgeX),
            bottom: cornerY + Math.max(0, uEdgeY, vEdgeY, uEdgeY + vEdgeY),
        };
    });
}

export function combineViewBounds(quads: ViewQuad[]): ViewBounds {
    const bounds = { left: Infinity, top: Infinity, right: -Infinity, bottom: -Infinity };
    for (const { left, top, right, bottom } of quads) {
        if (left < bounds.left) bounds.left = left;
        if (top < bounds.top) bounds.top = top;
        if (right > bounds.right) bounds.right = right;
        if (bottom > bounds.bottom) bounds.bottom = bottom;
    }
    return bounds;
}

function createViewMatrix({ yawDegrees, pitchDegrees }: ViewAngles): mat4 {
    const matrix = mat4.fromScaling(mat4.create(), [1, -1, 1]);
    mat4.rotateX(matrix, matrix, glMatrix.toRadian(pitchDegrees));
    mat4.rotateY(matrix, matrix, glMatrix.toRadian(yawDegrees));
    // Model space is left-handed.
    return mat4.scale(matrix, matrix, [1, 1, -1]);
}
