import { createQuadrupedLegs } from '../bodyPlans';
import type { BasePart, PartPaint } from '../mobBase';

type CamelPartName =
    'body' | 'hump' | 'humpTop' | 'lowerNeck' | 'upperNeck' | 'head' | 'muzzle' | 'ear' | 'tail' | 'leg';

/** Creates the boxes of a camel, painted with `paint`. The hump has type `body` so that it carries the rider. */
export function createCamelParts(paint: Record<CamelPartName, PartPaint>): BasePart[] {
    return [
        { name: 'body', type: 'body', size: [9, 8, 16], origin: [-4.5, 11, -7], ...paint.body },
        { name: 'hump', type: 'body', parent: 'body', size: [7, 3, 7], origin: [-3.5, 19, -0.5], ...paint.hump },
        { name: 'hump_top', type: 'body', parent: 'body', size: [5, 2, 5], origin: [-2.5, 22, 0.5], ...paint.humpTop },
        {
            name: 'lower_neck',
            type: 'other',
            parent: 'body',
            size: [4, 4, 8],
            origin: [-2, 14, -14],
            ...paint.lowerNeck,
        },
        {
            name: 'upper_neck',
            type: 'other',
            parent: 'lower_neck',
            size: [4, 8, 4],
            origin: [-2, 18, -14],
            ...paint.upperNeck,
        },
        {
            name: 'head',
            type: 'head',
            parent: 'body',
            size: [6, 5, 6],
            origin: [-3, 25, -15.5],
            pivotRatio: [0.5, 0, 0.6],
            ...paint.head,
        },
        { name: 'muzzle', type: 'other', parent: 'head', size: [4, 3, 4], origin: [-2, 24, -19], ...paint.muzzle },
        {
            name: 'ear',
            type: 'other',
            parent: 'head',
            size: [2, 2, 1],
            origin: [-4.5, 28.5, -11.5],
            rotation: [0, 0, 20],
            isPaired: true,
            ...paint.ear,
        },
        {
            name: 'tail',
            type: 'tail',
            parent: 'body',
            size: [1, 8, 1],
            origin: [-0.5, 10, 9],
            rotation: [15, 0, 0],
            pivotRatio: [0.5, 1, 0],
            ...paint.tail,
        },
        ...createQuadrupedLegs({ size: [3, 11, 3], x: -4.5, frontZ: -6.5, backZ: 5.5, ...paint.leg }),
    ];
}
