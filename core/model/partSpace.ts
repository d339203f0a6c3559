import { mat3, mat4, vec3 } from 'gl-matrix';

import type { Part, Vector3 } from './modelSchema';
import { calculatePartMatrices, REST_POSE, type Pose } from './partMatrices';
import { getPart } from './partTree';
import { getBoxCenter } from './pivot';
import type { Bounds } from './quads';
import { AXES, createVector } from './vector';

/** Returns the centre of a part after its own rotation and those of its ancestors. */
export function calculatePosedCenter(parts: Part[], partId: string): Vector3 {
    const part = getPart(parts, partId);
    const center = getBoxCenter(part);
    vec3.transformMat4(center, center, calculatePartMatrices(parts, REST_POSE)[parts.indexOf(part)]);
    return center;
}

/** Returns the whole-pixel change of a part's origin that brings its posed centre nearest to `targetCenter`. */
export function calculateOffsetToCenter(parts: Part[], partId: string, targetCenter: Vector3): Vector3 {
    const offset = vec3.subtract(vec3.create(), targetCenter, calculatePosedCenter(parts, partId));
    const parentRotation = mat3.fromMat4(mat3.create(), calculateParentMatrix(parts, partId));
    vec3.transformMat3(offset, offset, mat3.transpose(parentRotation, parentRotation));
    return createVector((axis) => Math.round(offset[axis]));
}

/** Returns the matrix of the space in which a part's origin is measured. */
export function calculateParentMatrix(parts: Part[], partId: string): mat4 {
    const { parentId } = getPart(parts, partId);
    if (parentId === null) return mat4.create();
    return calculatePartMatrices(parts, REST_POSE)[parts.indexOf(getPart(parts, parentId))];
}

export function isPointInsideModel(parts: Part[], point: Vector3): boolean {
    return calculatePartMatrices(parts, REST_POSE).some((matrix, index) => {
        const { origin, size } = parts[index];
        mat4.invert(matrix, matrix);
        const localPoint = vec3.transformMat4(vec3.create(), point, matrix);
        return AXES.every((axis) => localPoint[axis] > origin[axis] && localPoint[axis] < origin[axis] + size[axis]);
    });
}

/** Returns, by part index, the axis-aligned bounds of each posed box. */
export function calculatePartBounds(parts: Part[], pose: Pose): Bounds[] {
    return calculatePartMatrices(parts, pose).map((matrix, index) => transformBox(parts[index], matrix));
}

export function calculateLowestY(parts: Part[], pose: Pose): number {
    return Math.min(...calculatePartBounds(parts, pose).map(({ min }) => min[1]));
}

function transformBox({ origin, size }: Part, matrix: mat4): Bounds {
    const min: Vector3 = [...origin];
    vec3.transformMat4(min, min, matrix);
    const max: Vector3 = [...min];
    for (const edgeAxis of AXES) {
        for (const axis of AXES) {
            const extent = matrix[4 * edgeAxis + axis] * size[edgeAxis];
            if (extent < 0) min[axis] += extent;
            else max[axis] += extent;
        }
    }
    return { min, max };
}
