import { clamp } from 'es-toolkit/math/clamp';

import type { Part, PartType } from '@/core/model/modelSchema';
import { findPart } from '@/core/model/partTree';
import { getBoxCenter, type Box } from '@/core/model/pivot';

import type { BodyDraft } from './body';
import { moveToFreePosition } from './moveToFreePosition';
import { pairPart } from './pairParts';
import { createPartId } from './partIds';

export const LIMB_TYPES: PartType[] = ['arm', 'leg', 'wing'];

const FIRST_BOX: Box = { size: [8, 8, 8], origin: [-4, 0, -4] };
const DEFAULT_LEG_HEIGHT_PX = 6;

/** Adds a part that is sized and positioned to suit its parent. A limb, or a part on a pair, comes as a pair. */
export function addPart(parts: Part[], type: PartType, selectedPartId: string | null): BodyDraft {
    const parent = chooseParent(parts, type, findPart(parts, selectedPartId));
    const isPaired = LIMB_TYPES.includes(type) || Boolean(parent?.mirrorPartId);
    const sibling = parts.find((part) => part.type === type && part.parentId === parent?.id);
    const usedIds = parts.map(({ id }) => id);
    const part: Part = {
        ...(parent || isPaired ? createAttachedBox(type, parent ?? FIRST_BOX, sibling) : FIRST_BOX),
        id: createPartId('box', usedIds),
        type,
        parentId: parent?.id ?? null,
        mirrorPartId: null,
        rotation: type === 'wing' ? [0, 0, 30] : [0, 0, 0],
        pivotRatio: null,
        uv: [0, 0],
    };
    const extendedParts = isPaired ? pairPart([...parts, part], part.id) : [...parts, part];
    return { parts: moveToFreePosition(extendedParts, part.id), selectedPartId: part.id };
}

/** An `other` part goes on the selection, a tail or a body extends the last one, and the rest go on a body. */
function chooseParent(parts: Part[], type: PartType, selectedPart: Part | undefined): Part | undefined {
    const torso = [selectedPart, ...parts].find((part) => part?.type === 'body') ?? parts.at(0);
    if (type === 'other') return selectedPart ?? torso;
    if (type === 'tail' || type === 'body') return parts.findLast((part) => part.type === type) ?? torso;
    return torso;
}

/** Returns a box that touches `parent`; for a limb, the right one. `sibling` is an earlier part of this type. */
function createAttachedBox(type: PartType, parent: Box, sibling: Box | undefined): Box {
    const [width, height, depth] = parent.size;
    const [right, bottom, front] = parent.origin;
    const [centerX, centerY, centerZ] = getBoxCenter(parent);
    const top = bottom + height;
    const back = front + depth;
    const isUpright = height >= depth;
    const thickness = clamp(Math.round(width / 3), 2, 6);

    switch (type) {
        case 'head': {
            if (sibling) return { size: sibling.size, origin: sibling.origin };
            const side = clamp(width - 2, 6, 16);
            const [y, z] = isUpright ? [top, centerZ - side / 2] : [top - side / 2, front - side + 1];
            return { size: [side, side, side], origin: [centerX - side / 2, y, z] };
        }
        case 'body':
            return { size: [width, height, Math.min(depth, 8)], origin: [right, bottom, back] };
        case 'arm': {
            const length = Math.max(height - 1, 6);
            return {
                size: [thickness, length, thickness],
                origin: [right - thickness, top - length, centerZ - thickness / 2],
            };
        }
        case 'leg': {
            const length = sibling?.size[1] ?? DEFAULT_LEG_HEIGHT_PX;
            const firstPairZ = depth > width ? front : centerZ - thickness / 2;
            return {
                size: [thickness, length, thickness],
                origin: [right, sibling?.origin[1] ?? bottom - length, sibling ? back - thickness : firstPairZ],
            };
        }
        case 'tail':
            return {
                size: [thickness, thickness, 6],
                origin: [centerX - thickness / 2, centerY - thickness / 2, back],
            };
        case 'wing':
            return { size: [12, 6, 1], origin: [right - 11, top - 4, isUpright ? back - 1 : centerZ - 0.5] };
        case 'other':
            return { size: [2, 3, 2], origin: [centerX - 1, top, centerZ - 1] };
    }
}
