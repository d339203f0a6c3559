import { zip } from 'es-toolkit/array/zip';
import { vec3 } from 'gl-matrix';

import type { Part } from '@/core/model/modelSchema';
import { getPart, listPairIds, listSubtreeIds } from '@/core/model/partTree';
import { getBoxCenter } from '@/core/model/pivot';

import type { DraftPart } from './body';
import { getMirrorPlaneX, reflectSubtree } from './cloneParts';
import { movePart } from './transformParts';

export function togglePair(parts: DraftPart[], partId: string): DraftPart[] {
    if (getPart(parts, partId).mirrorPartId !== null) return unpairPart(parts, partId);
    const reflectionIds = findReflectionIds(parts, partId);
    return reflectionIds ? linkPairs(parts, listSubtreeIds(parts, partId), reflectionIds) : pairPart(parts, partId);
}

/** Adds the reflection of an unpaired part and its descendants, and pairs each part with its reflection. */
export function pairPart(parts: DraftPart[], partId: string): DraftPart[] {
    const movedParts = moveOffMirrorPlane(parts, partId);
    const reflections = reflectSubtree(movedParts, partId);
    const reflectionIds = reflections.map(({ id }) => id);
    return linkPairs([...movedParts, ...reflections], listSubtreeIds(movedParts, partId), reflectionIds);
}

/** Pairs each of `firstIds` with the entry of `secondIds` at the same index. */
function linkPairs(parts: DraftPart[], firstIds: string[], secondIds: string[]): DraftPart[] {
    const mirrorIds = new Map([...zip(firstIds, secondIds), ...zip(secondIds, firstIds)]);
    return parts.map((part) => ({ ...part, mirrorPartId: mirrorIds.get(part.id) ?? part.mirrorPartId }));
}

/** Returns the ids of an unpaired subtree that already is the reflection of the subtree of `partId`. */
function findReflectionIds(parts: Part[], partId: string): string[] | undefined {
    const reflections = reflectSubtree(parts, partId);
    return parts
        .filter(
            ({ id, mirrorPartId, parentId }) =>
                id !== partId && mirrorPartId === null && parentId === reflections[0].parentId,
        )
        .map(({ id }) => listSubtreeIds(parts, id))
        .find(
            (ids) =>
                ids.length === reflections.length &&
                ids.every((id, index) => areBoxesEqual(getPart(parts, id), reflections[index])),
        );
}

function areBoxesEqual(first: Part, second: Part): boolean {
    return (
        vec3.equals(first.size, second.size) &&
        vec3.equals(first.origin, second.origin) &&
        vec3.equals(first.rotation, second.rotation)
    );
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
