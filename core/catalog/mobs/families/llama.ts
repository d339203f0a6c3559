import { createQuadrupedLegs } from '../bodyPlans';
import type { BasePart, PartPaint } from '../mobBase';

type LlamaPartName = 'body' | 'neck' | 'head' | 'muzzle' | 'forelock' | 'ear' | 'tail' | 'leg';

/** Creates the boxes of a llama, painted with `paint`. */
export function createLlamaParts(paint: Record<LlamaPartName, PartPaint>): BasePart[] {
    return [
        { name: 'body', type: 'body', size: [9, 8, 13], origin: [-4.5, 7, -5], ...paint.body },
        { name: 'neck', type: 'other', parent: 'body', size: [5, 8, 5], origin: [-2.5, 12, -7], ...paint.neck },
        {
            name: 'head',
            type: 'head',
            parent: 'body',
            size: [7, 7, 6],
            origin: [-3.5, 19, -8],
            pivotRatio: [0.5, 0, 0.5],
            ...paint.head,
        },
        { name: 'muzzle', type: 'other', parent: 'head', size: [3, 3, 2], origin: [-1.5, 19, -10], ...paint.muzzle },
        {
            name: 'forelock',
            type: 'other',
            parent: 'head',
            size: [3, 2, 4],
            origin: [-1.5, 25, -8.5],
            ...paint.forelock,
        },
        {
            name: 'ear',
            type: 'other',
            parent: 'head',
            size: [2, 4, 1],
            origin: [-3.5, 25.5, -5],
            rotation: [0, 0, -8],
            isPaired: true,
            ...paint.ear,
        },
        {
            name: 'tail',
            type: 'tail',
            parent: 'body',
            size: [3, 4, 3],
            origin: [-1.5, 12, 7.5],
            rotation: [-25, 0, 0],
            ...paint.tail,
        },
        ...createQuadrupedLegs({ size: [3, 7, 3], x: -4, frontZ: -4.5, backZ: 4.5, ...paint.leg }),
    ];
}
