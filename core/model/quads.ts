import { vec3 } from 'gl-matrix';

import { getFacePoint, listFaces, type Face } from './faces';
import { calculateInflations } from './inflation';
import type { Part, Vector3 } from './modelSchema';
import { calculatePartMatrices, REST_POSE, type Pose } from './partMatrices';

/** A face in model space. The corners are at the top left, top right, bottom left and bottom right of its rect. */
export type Quad = { face: Face; corners: Vector3[] };

export type Bounds = { min: Vector3; max: Vector3 };

/** Lists the faces of `part` before rotation, moved outwards by `inflationPx`. */
export function listPartQuads(part: Part, inflationPx: number): Quad[] {
    function getCorner(face: Face, column: number, row: number): Vector3 {
        const corner = getFacePoint(face, column, row);
        for (let axis = 0; axis < 3; axis++) {
            corner[axis] += part.origin[axis] + (corner[axis] === 0 ? -inflationPx : inflationPx);
        }
        return corner;
    }

    return listFaces(part).map((face) => ({
        face,
        corners: [
            getCorner(face, 0, 0),
            getCorner(face, face.rect.width, 0),
            getCorner(face, 0, face.rect.height),
            getCorner(face, face.rect.width, face.rect.height),
        ],
    }));
}

/** Lists every face of the posed model: six per part, in the order of `parts`. */
export function listPosedQuads(parts: Part[], pose: Pose = REST_POSE): Quad[] {
    const matrices = calculatePartMatrices(parts, pose);
    const inflations = calculateInflations(parts);
    return parts.flatMap((part, index) => {
        const quads = listPartQuads(part, inflations[index]);
        for (const { corners } of quads) {
            for (const corner of corners) vec3.transformMat4(corner, corner, matrices[index]);
        }
        return quads;
    });
}

/** Returns the axis-aligned bounds of `points`, or an empty box at the origin if there are none. */
export function calculateBounds(points: Vector3[]): Bounds {
    const firstPoint = points.at(0) ?? [0, 0, 0];
    const min: Vector3 = [...firstPoint];
    const max: Vector3 = [...firstPoint];
    for (const point of points) {
        for (let axis = 0; axis < 3; axis++) {
            const coordinate = point[axis];
            if (coordinate < min[axis]) min[axis] = coordinate;
            else if (coordinate > max[axis]) max[axis] = coordinate;
        }
    }
    return { min, max };
}

export function combineBounds(boxes: Bounds[]): Bounds {
    return calculateBounds([...boxes.map(({ min }) => min), ...boxes.map(({ max }) => max)]);
}

export function calculateModelBounds(parts: Part[]): Bounds {
    return calculateBounds(listPosedQuads(parts).flatMap((quad) => quad.corners));
}
