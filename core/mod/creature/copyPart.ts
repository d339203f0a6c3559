import type { Part } from '@/core/model/modelSchema';
import { calculateOffsetToCenter, calculatePosedCenter, isPointInsideModel } from '@/core/model/partSpace';
import { getPart, listPairSubtreeIds } from '@/core/model/partTree';
import { getBoxCenter } from '@/core/model/pivot';

import type { BodyDraft, DraftPart } from './body';
import { cloneParts, getMirrorPlaneX, reflectSubtree } from './cloneParts';
import { moveToFreePosition } from './moveToFreePosition';
import { movePart, rotatePart } from './transformParts';

const HEAD_YAW_DEGREES = 15;
const HEAD_ROLL_DEGREES = 30;

/** Copies a part with its mirror part, its descendants and their paint, and selects the copy. */
export function copyPart(parts: Part[], partId: string): BodyDraft {
    return copyToOppositeSide(parts, partId) ?? copyToFreePosition(parts, partId);
}

/** Returns null unless the part's reflection would be in empty space. */
function copyToOppositeSide(parts: Part[], partId: string): BodyDraft | null {
    if (getPart(parts, partId).mirrorPartId !== null) return null;

    const reflections = reflectSubtree(parts, partId);
    const draft = { parts: [...parts, ...reflections], selectedPartId: reflections[0].id };
    return isPointInsideModel(parts, calculatePosedCenter(draft.parts, draft.selectedPartId)) ? null : draft;
}

function copyToFreePosition(parts: Part[], partId: string): BodyDraft {
    const clones = cloneParts(parts, listPairSubtreeIds(parts, partId));
    const [{ id, type }] = clones;
    const movedParts = moveToFreePosition([...parts, ...clones], id);
    return { parts: type === 'head' ? tiltHeadOutwards(movedParts, id) : movedParts, selectedPartId: id };
}

/** Leans a head away from the middle of its parent, so that several heads fan out. */
function tiltHeadOutwards(parts: DraftPart[], headId: string): DraftPart[] {
    const head = getPart(parts, headId);
    const sideSign = Math.sign(getBoxCenter(head)[0] - getMirrorPlaneX(parts, head));
    if (sideSign === 0) return parts;

    const center = calculatePosedCenter(parts, headId);
    const tiltedParts = rotatePart(parts, headId, [
        head.rotation[0],
        -sideSign * HEAD_YAW_DEGREES,
        sideSign * HEAD_ROLL_DEGREES,
    ]);
    const [offsetX] = calculateOffsetToCenter(tiltedParts, headId, center);
    // Moving halfway back keeps a neck on the body and leaves a gap between the heads.
    return movePart(tiltedParts, headId, [-sideSign * Math.ceil(Math.abs(offsetX) / 2), 0, 0]);
}
