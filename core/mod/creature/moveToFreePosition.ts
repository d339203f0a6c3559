import type { Part, Vector3 } from '@/core/model/modelSchema';
import { calculatePosedCenter, isPointInsideModel } from '@/core/model/partSpace';
import { findPart, getPart, listPairSubtreeIds } from '@/core/model/partTree';
import { getBoxCenter } from '@/core/model/pivot';
import { createVector } from '@/core/model/vector';

import type { DraftPart } from './body';
import { movePart } from './transformParts';

const PAIR_GAP_PX = 1;

/** Moves a new part, in steps of its own size, to the nearest position where its centre is in no other box. */
export function moveToFreePosition(parts: DraftPart[], partId: string): DraftPart[] {
    const movingIds = listPairSubtreeIds(parts, partId);
    const obstacles = parts.filter(({ id }) => !movingIds.includes(id));
    const part = getPart(parts, partId);
    const steps = listSearchSteps(part, findPart(parts, part.parentId) ?? part);

    for (let stepCount = 0; ; stepCount++) {
        for (const step of steps) {
            const offset = createVector((axis) => step[axis] * stepCount);
            const movedParts = movePart(parts, partId, offset);
            if (!isPointInsideModel(obstacles, calculatePosedCenter(movedParts, partId))) return movedParts;
        }
    }
}

/** Pairs and bodies line up along z, towards the parent's middle first, and other parts along x. All can stack. */
function listSearchSteps(part: Part, parent: Part): Vector3[] {
    const [width, height, depth] = part.size;
    const upwardStep: Vector3 = [0, height, 0];
    if (part.mirrorPartId === null && part.type !== 'body') return [[-width, 0, 0], [width, 0, 0], upwardStep];

    const distance = part.type === 'body' ? depth : depth + PAIR_GAP_PX;
    const stepZ = getBoxCenter(part)[2] > getBoxCenter(parent)[2] ? -distance : distance;
    return [[0, 0, stepZ], [0, 0, -stepZ], upwardStep];
}
