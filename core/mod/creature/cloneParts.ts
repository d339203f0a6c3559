import { mirrorGeometry } from '@/core/model/mirrorGeometry';
import type { Part } from '@/core/model/modelSchema';
import { findPart, getPart, listSubtreeIds } from '@/core/model/partTree';
import { getBoxCenter } from '@/core/model/pivot';

import type { DraftPart } from './body';
import { createCopyIds } from './partIds';

/** Returns one clone for each of `partIds`, in that order. Links among those parts lead to their clones. */
export function cloneParts(parts: Part[], partIds: string[]): DraftPart[] {
    const usedIds = parts.map(({ id }) => id);
    const cloneIds = createCopyIds(partIds, usedIds);
    const mapLink = (id: string | null) => (id !== null && partIds.includes(id) ? cloneIds[partIds.indexOf(id)] : id);

    return partIds.map((partId, index) => {
        const part = getPart(parts, partId);
        return {
            ...part,
            id: cloneIds[index],
            parentId: mapLink(part.parentId),
            mirrorPartId: mapLink(part.mirrorPartId),
            paintSource: { partId, isMirrored: false },
        };
    });
}

/** Returns reflected clones of an unpaired part and its descendants, in the order of `listSubtreeIds`. */
export function reflectSubtree(parts: Part[], partId: string): DraftPart[] {
    const part = getPart(parts, partId);
    const planeX = getMirrorPlaneX(parts, part);
    const subtreeIds = listSubtreeIds(parts, partId);

    return cloneParts(parts, subtreeIds).map((clone, index) => ({
        ...clone,
        ...mirrorGeometry(clone, planeX),
        parentId: index === 0 ? getOppositePartId(parts, part.parentId) : clone.parentId,
        paintSource: { partId: subtreeIds[index], isMirrored: true },
    }));
}

/** Returns the id of the mirror part of `partId`, or `partId` itself if there is none. */
export function getOppositePartId(parts: Part[], partId: string | null): string | null {
    return findPart(parts, partId)?.mirrorPartId ?? partId;
}

/** A part is reflected in the middle of its parent, or midway between the halves of a paired parent. */
export function getMirrorPlaneX(parts: Part[], { parentId }: Part): number {
    const parent = findPart(parts, parentId);
    if (!parent) return 0;
    const oppositeParent = findPart(parts, parent.mirrorPartId) ?? parent;
    return (getBoxCenter(parent)[0] + getBoxCenter(oppositeParent)[0]) / 2;
}
