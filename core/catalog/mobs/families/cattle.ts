import { createQuadrupedLegs } from '../bodyPlans';
import type { BasePart, PartPaint } from '../mobBase';

type CattlePartName = 'body' | 'head' | 'muzzle' | 'horn' | 'ear' | 'udder' | 'tail' | 'leg';

/** Creates the boxes of a cow, painted with `paint`. */
export function createCattleParts(paint: Record<CattlePartName, PartPaint>): BasePart[] {
    return [
        { name: 'body', type: 'body', size: [10, 9, 14], origin: [-5, 6, -6], ...paint.body },
        { name: 'head', type: 'head', parent: 'body', size: [8, 8, 6], origin: [-4, 11, -11], ...paint.head },
        { name: 'muzzle', type: 'other', parent: 'head', size: [6, 4, 2], origin: [-3, 10.5, -13], ...paint.muzzle },
        {
            name: 'horn',
            type: 'other',
            parent: 'head',
            size: [1, 3, 1],
            origin: [-3.5, 18.5, -8.5],
            rotation: [0, 0, -20],
            isPaired: true,
            ...paint.horn,
        },
        {
            name: 'ear',
            type: 'other',
            parent: 'head',
            size: [3, 2, 1],
            origin: [-6.5, 16, -8],
            rotation: [0, 0, -15],
            isPaired: true,
            ...paint.ear,
        },
        { name: 'udder', type: 'other', parent: 'body', size: [4, 2, 4], origin: [-2, 4, 0.5], ...paint.udder },
        {
            name: 'tail',
            type: 'tail',
            parent: 'body',
            size: [1, 7, 1],
            origin: [-0.5, 7, 8],
            rotation: [15, 0, 0],
            pivotRatio: [0.5, 1, 0],
            ...paint.tail,
        },
        ...createQuadrupedLegs({ size: [3, 6, 3], x: -4.5, frontZ: -5.5, backZ: 4.5, ...paint.leg }),
    ];
}
