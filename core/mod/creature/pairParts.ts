import { getPart, listPairIds, listSubtreeIds } from '@/core/model/partTree';
import { getBoxCenter } from '@/core/model/pivot';

import type { DraftPart } from './body';
import { getMirrorPlaneX, reflectSubtree } from './cloneParts';
import { movePart } from './transformParts';

export function togglePair(parts: DraftPart[], partId: string): DraftPart[] {
    return getPart(parts, partId).mirrorPartId === null ? pairPart(parts, partId) : unpairPart(parts, partId);
}

/** Adds the reflection of an unpaired part and its descendants, and pairs each part with its reflection. */
export function pairPart(parts: DraftPart[], partId: string): DraftPart[] {
    const movedParts = moveOffMirrorPlane(parts, partId);
    const subtreeIds = listSubtreeIds(movedParts, partId);
    const reflections = reflectSubtree(movedParts, partId);
    return [
        ...movedParts.map((part) =>
            subtreeIds.includes(part.id)
                ? { ...part, mirrorPartId: reflections[subtreeIds.indexOf(part.id)].id }
                : part,
        ),
        ...reflections.map((reflection, index) => ({ ...reflection, mirrorPartId: subtreeIds[index] })),
    ];
}

/** Unlinks a pair, and every pair of descendants that has one half on each side of it. */
function unpairPart(parts: DraftPart[], partId: string): DraftPart[] {
    const unpairedIds = listPairIds(getPart(parts, partId)).flatMap((halfId) => {
        const subtreeIds = listSubtreeIds(parts, halfId);
        const mirrorIds = subtreeIds.map((id) => getPart(parts, id).mirrorPartId);
        return subtreeIds.filter((id) => !mirrorIds.includes(id));
    });
    return parts.map((part) => (unpairedIds.includes(part.id) ? { ...part, mirrorPartId: null } : part));
}

/** A part that crosses its mirror plane would overlap its reflection. */
function moveOffMirrorPlane(parts: DraftPart[], partId: string): DraftPart[] {
    const part = getPart(parts, partId);
    const distance = getBoxCenter(part)[0] - getMirrorPlaneX(parts, part);
    const overlapPx = Math.max(part.size[0] / 2 - Math.abs(distance), 0);
    return movePart(parts, partId, [distance > 0 ? overlapPx : -overlapPx, 0, 0]);
}
