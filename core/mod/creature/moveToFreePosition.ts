import type { Part, Vector3 } from '@/core/model/modelSchema';
import { calculatePosedCenter, isPointInsideModel } from '@/core/model/partSpace';
import { getPart, listPairSubtreeIds } from '@/core/model/partTree';
import { createVector } from '@/core/model/vector';

import type { DraftPart } from './body';
import { movePart } from './transformParts';

const PAIR_GAP_PX = 1;

/** Moves a new part, in steps of its own size, to the nearest position where its centre is in no other box. */
export function moveToFreePosition(parts: DraftPart[], partId: string): DraftPart[] {
    const movingIds = listPairSubtreeIds(parts, partId);
    const obstacles = parts.filter(({ id }) => !movingIds.includes(id));
    const steps = listSearchSteps(getPart(parts, partId));

    for (let stepCount = 0; ; stepCount++) {
        for (const step of steps) {
            const offset = createVector((axis) => step[axis] * stepCount);
            const movedParts = movePart(parts, partId, offset);
            if (!isPointInsideModel(obstacles, calculatePosedCenter(movedParts, partId))) return movedParts;
        }
    }
}

/** Pairs and bodies line up from front to back, and other parts from side to side. Any part can also stack. */
function listSearchSteps({ type, mirrorPartId, size: [width, height, depth] }: Part): Vector3[] {
    const upwardStep: Vector3 = [0, height, 0];
    if (mirrorPartId === null && type !== 'body') return [[-width, 0, 0], [width, 0, 0], upwardStep];

    const distance = mirrorPartId === null ? depth : depth + PAIR_GAP_PX;
    return [[0, 0, distance], [0, 0, -distance], upwardStep];
}
