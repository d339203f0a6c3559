import { mirrorGeometry } from '@/core/model/mirrorGeometry';
import type { Part, Vector3 } from '@/core/model/modelSchema';
import { findPart, getPart, listPairIds, listSubtreeIds } from '@/core/model/partTree';
import { getBoxCenter } from '@/core/model/pivot';
import { createVector } from '@/core/model/vector';

import type { DraftPart } from './body';

export function updatePart(parts: DraftPart[], partId: string | null, fields: Partial<Part>): DraftPart[] {
    return parts.map((part) => (part.id === partId ? { ...part, ...fields } : part));
}

/** Lists how far `part` and its mirror part move when `part` moves by `offset`. */
export function listPairOffsets(part: Part, [x, y, z]: Vector3): { partId: string; offset: Vector3 }[] {
    return listPairIds(part).map((partId) => ({ partId, offset: [partId === part.id ? x : -x, y, z] }));
}

export function movePart(parts: DraftPart[], partId: string, offset: Vector3): DraftPart[] {
    return listPairOffsets(getPart(parts, partId), offset).reduce(
        (movedParts, move) => translateSubtree(movedParts, move.partId, move.offset),
        parts,
    );
}

export function rotatePart(parts: DraftPart[], partId: string, rotation: Vector3): DraftPart[] {
    const part = getPart(parts, partId);
    const mirroredRotation = mirrorGeometry({ ...part, rotation }).rotation;
    return updatePart(updatePart(parts, partId, { rotation }), part.mirrorPartId, { rotation: mirroredRotation });
}

/** The part grows away from its parent, and pushes the children that are on a moving face. */
export function resizePart(parts: DraftPart[], partId: string, size: Vector3): DraftPart[] {
    return listPairIds(getPart(parts, partId)).reduce((resizedParts, id) => resizeBox(resizedParts, id, size), parts);
}

function resizeBox(parts: DraftPart[], partId: string, size: Vector3): DraftPart[] {
    const part = getPart(parts, partId);
    const growthDirection = getSideDirection(part, findPart(parts, part.parentId) ?? part);

    function getSideOffset(sideDirection: Vector3): Vector3 {
        return createVector(
            (axis) => ((growthDirection[axis] + sideDirection[axis]) * (size[axis] - part.size[axis])) / 2,
        );
    }

    const { origin } = translatePart(part, getSideOffset([-1, -1, -1]));
    const children = parts.filter(({ parentId }) => parentId === partId);
    return children.reduce(
        (movedParts, child) => translateSubtree(movedParts, child.id, getSideOffset(getSideDirection(child, part))),
        updatePart(parts, partId, { size, origin }),
    );
}

/** On each axis: −1 if the centre of `part` is before the box of `parent`, 1 if it is past it, and otherwise 0. */
function getSideDirection(part: Part, parent: Part): Vector3 {
    const center = getBoxCenter(part);
    const parentCenter = getBoxCenter(parent);
    return createVector((axis) => {
        const distance = center[axis] - parentCenter[axis];
        return Math.abs(distance) >= parent.size[axis] / 2 ? Math.sign(distance) : 0;
    });
}

function translateSubtree(parts: DraftPart[], partId: string, offset: Vector3): DraftPart[] {
    const subtreeIds = listSubtreeIds(parts, partId);
    return parts.map((part) => (subtreeIds.includes(part.id) ? translatePart(part, offset) : part));
}

function translatePart(part: DraftPart, offset: Vector3): DraftPart {
    return { ...part, origin: createVector((axis) => part.origin[axis] + offset[axis]) };
}
