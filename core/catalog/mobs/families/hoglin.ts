import { createQuadrupedLegs } from '../bodyPlans';
import type { BasePart, PartPaint } from '../mobBase';

type HoglinPartName = 'body' | 'shoulders' | 'crest' | 'head' | 'snout' | 'tusk' | 'ear' | 'tail' | 'leg';

/** Creates the boxes of a tusked boar, painted with `paint`. */
export function createHoglinParts(paint: Record<HoglinPartName, PartPaint>): BasePart[] {
    return [
        { name: 'body', type: 'body', size: [10, 9, 14], origin: [-5, 5, -5], ...paint.body },
        { name: 'shoulders', type: 'body', parent: 'body', size: [12, 11, 7], origin: [-6, 5, -6], ...paint.shoulders },
        {
            name: 'crest',
            type: 'other',
            parent: 'body',
            size: [1, 4, 12],
            origin: [-0.5, 15, -7],
            rotation: [-8, 0, 0],
            ...paint.crest,
        },
        {
            name: 'head',
            type: 'head',
            parent: 'body',
            size: [10, 9, 6],
            origin: [-5, 7, -11.5],
            rotation: [5, 0, 0],
            ...paint.head,
        },
        { name: 'snout', type: 'other', parent: 'head', size: [6, 4, 4], origin: [-3, 6.5, -15], ...paint.snout },
        {
            name: 'tusk',
            type: 'other',
            parent: 'snout',
            size: [1, 5, 2],
            origin: [-3.5, 7.5, -15.5],
            rotation: [0, 0, -35],
            pivotRatio: [0.5, 0, 0.5],
            isPaired: true,
            ...paint.tusk,
        },
        {
            name: 'ear',
            type: 'other',
            parent: 'head',
            size: [4, 3, 1],
            origin: [-8.5, 14, -9],
            rotation: [0, 0, 20],
            isPaired: true,
            ...paint.ear,
        },
        {
            name: 'tail',
            type: 'tail',
            parent: 'body',
            size: [1, 5, 1],
            origin: [-0.5, 8, 9],
            rotation: [25, 0, 0],
            pivotRatio: [0.5, 1, 0],
            ...paint.tail,
        },
        ...createQuadrupedLegs({ size: [4, 5, 4], x: -5, frontZ: -5.5, backZ: 4.5, ...paint.leg }),
    ];
}
