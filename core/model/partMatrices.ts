import { mat4, quat, vec3 } from 'gl-matrix';

import type { Part, Vector3 } from './modelSchema';
import { getPivot } from './pivot';

/** What an animation adds to the rest pose, by part id: degrees of rotation and pixels of translation. */
export type Pose = ReadonlyMap<string, { rotation: Vector3; position: Vector3 }>;

export const REST_POSE: Pose = new Map();

const ZERO: Vector3 = [0, 0, 0];
const UNIT_SCALE: Vector3 = [1, 1, 1];

/** Returns, by part index, the matrix from unrotated model space to posed model space. */
export function calculatePartMatrices(parts: Part[], pose: Pose): mat4[] {
    const partsById = new Map(parts.map((part) => [part.id, part]));
    const matricesById = new Map<string, mat4>();

    function getMatrix(part: Part): mat4 {
        const cachedMatrix = matricesById.get(part.id);
        if (cachedMatrix) return cachedMatrix;

        const parent = part.parentId === null ? undefined : partsById.get(part.parentId);
        const matrix = calculateLocalMatrix(part, getPivot(part, parent), pose);
        matricesById.set(part.id, matrix);
        return parent ? mat4.multiply(matrix, getMatrix(parent), matrix) : matrix;
    }

    return parts.map(getMatrix);
}

function calculateLocalMatrix(part: Part, pivot: Vector3, pose: Pose): mat4 {
    const partPose = pose.get(part.id);
    if (!partPose && vec3.exactEquals(part.rotation, ZERO)) return mat4.create();

    const degrees = vec3.add(vec3.create(), part.rotation, partPose?.rotation ?? ZERO);
    // Bedrock's X and Z rotations turn the opposite way to gl-matrix's.
    const rotation = quat.fromEuler(quat.create(), -degrees[0], degrees[1], -degrees[2], 'zyx');
    const translation = partPose?.position ?? ZERO;
    return mat4.fromRotationTranslationScaleOrigin(mat4.create(), rotation, translation, UNIT_SCALE, pivot);
}
