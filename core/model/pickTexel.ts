import { clamp } from 'es-toolkit/math/clamp';
import { mat3, mat4, vec3 } from 'gl-matrix';

import { FACE_NAMES, listFaces, type Face } from './faces';
import { calculateInflations } from './inflation';
import type { Part, Vector3 } from './modelSchema';
import { calculatePartMatrices, REST_POSE } from './partMatrices';
import { hasMirroredUv, reflectPartMatrix } from './sharedUv';

/** A ray in model space. `direction` is a unit vector. */
export type ModelRay = { origin: Vector3; direction: Vector3 };

/** A part in its rest pose, prepared for ray tests. Box space is unrotated and starts at the part's origin. */
export type PickBox = {
    part: Part;
    faces: Face[];
    inflation: number;
    center: vec3;
    squaredRadius: number;
    pointToBoxSpace: mat4;
    directionToBoxSpace: mat3;
};

/** The texel (`x`, `y`) of the texture, which lies on `face` at `distance` along the ray. */
type FaceHit = { face: Face; x: number; y: number; distance: number };

/** Where a ray enters `part`, and in `exit` where it leaves. */
export type TexelHit = FaceHit & { part: Part; exit: FaceHit };

// Indices into `PickBox.faces`, by axis.
const MIN_FACE_INDICES = (['right', 'bottom', 'front'] as const).map((name) => FACE_NAMES.indexOf(name));
const MAX_FACE_INDICES = (['left', 'top', 'back'] as const).map((name) => FACE_NAMES.indexOf(name));

/** Call once per model. Filter the result to make parts unpickable. */
export function createPickBoxes(parts: Part[]): PickBox[] {
    const matrices = calculatePartMatrices(parts, REST_POSE);
    const inflations = calculateInflations(parts);
    return parts.map((part, index) => {
        if (hasMirroredUv(part, parts)) reflectPartMatrix(matrices[index], part);
        const boxToModelSpace = mat4.translate(mat4.create(), matrices[index], part.origin);
        const pointToBoxSpace = mat4.create();
        mat4.invert(pointToBoxSpace, boxToModelSpace);
        const halfSize = vec3.scale(vec3.create(), part.size, 0.5);
        return {
            part,
            faces: listFaces(part),
            inflation: inflations[index],
            center: vec3.transformMat4(vec3.create(), halfSize, boxToModelSpace),
            squaredRadius: (vec3.length(halfSize) + 2 * inflations[index]) ** 2,
            pointToBoxSpace,
            directionToBoxSpace: mat3.fromMat4(mat3.create(), pointToBoxSpace),
        };
    });
}

/** Returns the nearest hit that `isPreferred` accepts, or else the nearest hit. Undefined if `ray` misses every box. */
export function pickTexel(
    boxes: PickBox[],
    ray: ModelRay,
    isPreferred: (hit: TexelHit) => boolean = () => true,
): TexelHit | undefined {
    const hits = boxes
        .filter((box) => intersectsBoundingSphere(box, ray))
        .flatMap((box) => intersectBox(box, ray) ?? [])
        .sort((first, second) => first.distance - second.distance);
    return hits.find(isPreferred) ?? hits.at(0);
}

function intersectsBoundingSphere({ center, squaredRadius }: PickBox, { origin, direction }: ModelRay): boolean {
    const x = center[0] - origin[0];
    const y = center[1] - origin[1];
    const z = center[2] - origin[2];
    const projection = x * direction[0] + y * direction[1] + z * direction[2];
    return x * x + y * y + z * z - projection * projection <= squaredRadius;
}

/** The slab method: the ray is inside the box where it is between the two faces of every axis. */
function intersectBox(box: PickBox, modelRay: ModelRay): TexelHit | undefined {
    const ray: ModelRay = { origin: [0, 0, 0], direction: [0, 0, 0] };
    vec3.transformMat4(ray.origin, modelRay.origin, box.pointToBoxSpace);
    vec3.transformMat3(ray.direction, modelRay.direction, box.directionToBoxSpace);

    let entry = { distance: -Infinity, faceIndex: 0 };
    let exit = { distance: Infinity, faceIndex: 0 };
    for (let axis = 0; axis < 3; axis++) {
        const minPlane = {
            distance: (-box.inflation - ray.origin[axis]) / ray.direction[axis],
            faceIndex: MIN_FACE_INDICES[axis],
        };
        const maxPlane = {
            distance: (box.part.size[axis] + box.inflation - ray.origin[axis]) / ray.direction[axis],
            faceIndex: MAX_FACE_INDICES[axis],
        };
        const nearPlane = minPlane.distance > maxPlane.distance ? maxPlane : minPlane;
        const farPlane = nearPlane === minPlane ? maxPlane : minPlane;
        if (nearPlane.distance > entry.distance) entry = nearPlane;
        if (farPlane.distance < exit.distance) exit = farPlane;
    }
    if (entry.distance < 0 || entry.distance > exit.distance) return undefined;

    return {
        ...getFaceHit(box.faces[entry.faceIndex], ray, entry.distance),
        part: box.part,
        exit: getFaceHit(box.faces[exit.faceIndex], ray, exit.distance),
    };
}

function getFaceHit(face: Face, { origin, direction }: ModelRay, distance: number): FaceHit {
    const { rect, corner, uAxis, vAxis } = face;
    const offset = vec3.scaleAndAdd([0, 0, 0], origin, direction, distance);
    vec3.subtract(offset, offset, corner);
    return {
        face,
        x: rect.x + clamp(Math.floor(vec3.dot(offset, uAxis)), 0, rect.width - 1),
        y: rect.y + clamp(Math.floor(vec3.dot(offset, vAxis)), 0, rect.height - 1),
        distance,
    };
}
