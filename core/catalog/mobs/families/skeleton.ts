import type { BasePart, PartPaint } from '../mobBase';

type SkeletonOptions = {
    boneColor: string;
    skull: Partial<PartPaint>;
    ribcage?: Partial<PartPaint>;
    limb?: Partial<PartPaint>;
};

const TEETH = `
    .D.D.D.
`;

const RIBS = `
    ........
    ........
    .DD..DD.
    ........
    .DD..DD.
    ........
    .DD..DD.
`;

const RIBS_SIDE = `
    ....
    ....
    DDDD
    ....
    DDDD
    ....
    DDDD
`;

/** Creates a 9×7×8 skull and its jaw, for a body whose top is at y = 22. The legend must define the dark colour `D`. */
export function createSkullParts(skull: PartPaint): BasePart[] {
    return [
        { name: 'head', type: 'head', parent: 'body', size: [9, 7, 8], origin: [-4.5, 24, -4], ...skull },
        {
            name: 'jaw',
            type: 'other',
            parent: 'head',
            size: [7, 2, 6],
            origin: [-3.5, 22, -4],
            color: skull.color,
            front: TEETH,
        },
    ];
}

/** Creates a whole skeleton. The legend must define the dark colour `D`. */
export function createSkeletonParts({ boneColor: color, skull, ribcage, limb }: SkeletonOptions): BasePart[] {
    return [
        {
            name: 'body',
            type: 'body',
            size: [8, 8, 4],
            origin: [-4, 14, -2],
            color,
            front: RIBS,
            back: RIBS,
            side: RIBS_SIDE,
            ...ribcage,
        },
        ...createSkullParts({ color, ...skull }),
        { name: 'spine', type: 'other', parent: 'body', size: [2, 2, 2], origin: [-1, 12, -1], color },
        { name: 'pelvis', type: 'other', parent: 'body', size: [7, 2, 3], origin: [-3.5, 10, -1.5], color },
        {
            name: 'arm',
            type: 'arm',
            parent: 'body',
            size: [2, 11, 2],
            origin: [-6, 10.5, -1],
            rotation: [0, 0, 8],
            pivotRatio: [0.5, 0.9, 0.5],
            color,
            isPaired: true,
            ...limb,
        },
        {
            name: 'leg',
            type: 'leg',
            parent: 'body',
            size: [2, 9, 2],
            origin: [-3, 1, -1],
            color,
            isPaired: true,
            ...limb,
        },
        { name: 'foot', type: 'other', parent: 'leg', size: [3, 1, 4], origin: [-3.5, 0, -3], color, isPaired: true },
    ];
}
