import { minBy } from 'es-toolkit/array/minBy';
import { vec3 } from 'gl-matrix';

import type { Part } from '@/core/model/modelSchema';
import { calculateOffsetToCenter, calculatePosedCenter } from '@/core/model/partSpace';
import { getPart, listPairIds, listPairSubtreeIds } from '@/core/model/partTree';

import { getOppositePartId } from './cloneParts';
import { movePart, updatePart } from './transformParts';

/** Lists the ids of the parts that can become the parent of `partId` without forming a cycle. */
export function listValidParentIds(parts: Part[], partId: string): string[] {
    const subtreeIds = listPairSubtreeIds(parts, partId);
    return parts.map(({ id }) => id).filter((id) => !subtreeIds.includes(id));
}

/** Changes the parent of a part and keeps its centre in position. Of a paired parent, it takes the nearer half. */
export function attachPart(parts: Part[], partId: string, parentId: string | null): Part[] {
    if (parentId !== null && !listValidParentIds(parts, partId).includes(parentId)) {
        throw new Error(`parentId must be outside the subtrees of ${partId} and its mirror part, got ${parentId}`);
    }
    const center = calculatePosedCenter(parts, partId);
    const candidateIds = parentId === null ? [] : listPairIds(getPart(parts, parentId));
    const nearestId = minBy(candidateIds, (id) => vec3.distance(center, calculatePosedCenter(parts, id))) ?? null;

    const attachedParts = updatePart(
        updatePart(parts, partId, { parentId: nearestId }),
        getPart(parts, partId).mirrorPartId,
        { parentId: getOppositePartId(parts, nearestId) },
    );
    return movePart(attachedParts, partId, calculateOffsetToCenter(attachedParts, partId, center));
}
