import { createQuadrupedLegs } from '../bodyPlans';
import type { BasePart, PartPaint } from '../mobBase';

type EquinePartName = 'body' | 'neck' | 'head' | 'muzzle' | 'ear' | 'mane' | 'forelock' | 'tail' | 'leg';

/** Creates the boxes of a horse. `overrides` paints each one and may change its geometry. */
export function createEquineParts(overrides: Record<EquinePartName, PartPaint & Partial<BasePart>>): BasePart[] {
    return [
        { name: 'body', type: 'body', size: [8, 8, 16], origin: [-4, 9, -7], ...overrides.body },
        {
            name: 'neck',
            type: 'other',
            parent: 'body',
            size: [4, 10, 5],
            origin: [-2, 13.5, -9],
            rotation: [20, 0, 0],
            ...overrides.neck,
        },
        {
            name: 'head',
            type: 'head',
            parent: 'body',
            size: [6, 6, 6],
            origin: [-3, 20, -13],
            rotation: [12, 0, 0],
            pivotRatio: [0.5, 0.2, 0.8],
            ...overrides.head,
        },
        {
            name: 'muzzle',
            type: 'other',
            parent: 'head',
            size: [4, 4, 5],
            origin: [-2, 19.5, -18],
            ...overrides.muzzle,
        },
        {
            name: 'ear',
            type: 'other',
            parent: 'head',
            size: [2, 3, 1],
            origin: [-3, 25.5, -8.5],
            isPaired: true,
            ...overrides.ear,
        },
        { name: 'mane', type: 'other', parent: 'neck', size: [2, 10, 3], origin: [-1, 15, -5], ...overrides.mane },
        {
            name: 'forelock',
            type: 'other',
            parent: 'head',
            size: [2, 2, 5],
            origin: [-1, 25, -13.5],
            ...overrides.forelock,
        },
        {
            name: 'tail',
            type: 'tail',
            parent: 'body',
            size: [3, 11, 3],
            origin: [-1.5, 5.5, 7.5],
            rotation: [35, 0, 0],
            pivotRatio: [0.5, 1, 0.5],
            ...overrides.tail,
        },
        ...createQuadrupedLegs({ size: [3, 9, 3], x: -4, frontZ: -6.5, backZ: 5.5, ...overrides.leg }),
    ];
}
