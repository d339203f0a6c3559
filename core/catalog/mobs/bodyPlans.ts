import type { Vector3 } from '@/core/model/modelSchema';

import type { BasePart, PartPaint } from './mobBase';

type PartOverrides = PartPaint & Partial<BasePart>;

type HumanoidOptions = Record<'head' | 'body' | 'arm' | 'leg', PartOverrides>;

/** Creates a head, a body, two arms and two legs with the player's proportions, unless overridden. */
export function createHumanoidParts({ head, body, arm, leg }: HumanoidOptions): BasePart[] {
    const limb = { parent: 'body', size: [4, 12, 4], isPaired: true } satisfies Partial<BasePart>;
    return [
        { name: 'body', type: 'body', size: [8, 12, 4], origin: [-4, 12, -2], ...body },
        { name: 'head', type: 'head', parent: 'body', size: [8, 8, 8], origin: [-4, 24, -4], ...head },
        { name: 'arm', type: 'arm', origin: [-8, 12, -2], pivotRatio: [0.5, 0.85, 0.5], ...limb, ...arm },
        { name: 'leg', type: 'leg', origin: [-4, 0, -2], ...limb, ...leg },
    ];
}

type QuadrupedLegOptions = PartPaint & {
    size: Vector3;
    /** The origin x of both right legs. */
    x: number;
    /** The origin z of each pair. */
    frontZ: number;
    backZ: number;
};

/** Creates four legs that stand on y = 0, as children of the part named `body`. */
export function createQuadrupedLegs({ x, frontZ, backZ, ...leg }: QuadrupedLegOptions): BasePart[] {
    return [
        { name: 'front_leg', type: 'leg', parent: 'body', origin: [x, 0, frontZ], isPaired: true, ...leg },
        { name: 'back_leg', type: 'leg', parent: 'body', origin: [x, 0, backZ], isPaired: true, ...leg },
    ];
}
