import { mapValues } from 'es-toolkit/object/mapValues';

import { mirrorGeometry } from '@/core/model/mirrorGeometry';
import type { Model, Part, Vector3 } from '@/core/model/modelSchema';
import { listPartQuads, type Quad } from '@/core/model/quads';

import type { ArmorType } from './itemSchema';

export const WORN_TEXTURE_WIDTH = 64;
export const WORN_TEXTURE_HEIGHT = 32;

/** The boxes of the game's armour geometry. A limb is the right one; the left one mirrors it and its texels. */
export const ARMOR_BOXES = {
    head: { size: [8, 8, 8], origin: [-4, 24, -4], uv: [0, 0] },
    body: { size: [8, 12, 4], origin: [-4, 12, -2], uv: [16, 16] },
    arm: { size: [4, 12, 4], origin: [-8, 12, -2], uv: [40, 16] },
    leg: { size: [4, 12, 4], origin: [-4, 0, -2], uv: [0, 16] },
} satisfies Record<string, Pick<Part, 'size' | 'origin' | 'uv'>>;

export type ArmorBoxName = keyof typeof ARMOR_BOXES;

const WORN_BOXES: Record<ArmorType, { boxName: ArmorBoxName; inflationPx: number }[]> = {
    helmet: [{ boxName: 'head', inflationPx: 1 }],
    chestplate: [
        { boxName: 'body', inflationPx: 1.1 },
        { boxName: 'arm', inflationPx: 1 },
    ],
    leggings: [
        { boxName: 'body', inflationPx: 0.6 },
        { boxName: 'leg', inflationPx: 0.5 },
    ],
    boots: [{ boxName: 'leg', inflationPx: 1 }],
};

// The inflated legs overlap, and coplanar faces would flicker.
const LEFT_LIMB_INSET_PX = 0.05;

/** The model on which each piece's worn texture is painted. */
export const ARMOR_MODELS = mapValues(WORN_BOXES, (boxes): Model => ({
    parts: boxes.flatMap(({ boxName }) => listParts(boxName)),
    textureWidth: WORN_TEXTURE_WIDTH,
    textureHeight: WORN_TEXTURE_HEIGHT,
}));

/** Lists the faces of a piece as they surround a player. */
export function listWornQuads(armorType: ArmorType): Quad[] {
    return WORN_BOXES[armorType].flatMap(({ boxName, inflationPx }) => {
        const [part] = listParts(boxName);
        const leftQuads = part.mirrorPartId
            ? listPartQuads(part, inflationPx - LEFT_LIMB_INSET_PX).map(mirrorQuad)
            : [];
        return [...listPartQuads(part, inflationPx), ...leftQuads];
    });
}

function mirrorQuad({ face, corners }: Quad): Quad {
    return { face, corners: corners.map(([x, y, z]) => [-x, y, z]) };
}

function listParts(boxName: ArmorBoxName): Part[] {
    const rotation: Vector3 = [0, 0, 0];
    const part = { ...ARMOR_BOXES[boxName], type: boxName, parentId: null, rotation, pivotRatio: null };
    if (boxName === 'head' || boxName === 'body') return [{ ...part, id: boxName, mirrorPartId: null }];

    const [rightId, leftId] = [`${boxName}_right`, `${boxName}_left`];
    return [
        { ...part, id: rightId, mirrorPartId: leftId },
        { ...part, ...mirrorGeometry(part), id: leftId, mirrorPartId: rightId },
    ];
}
