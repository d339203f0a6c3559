import type { PartType } from '@/core/model/modelSchema';

import type { BasePart, ModelArt } from './mobBase';
import { FACE_LEGEND, LARGE_FACE } from './plans/face';

const PALETTE = { figure: '#7C869E', highlight: '#FFC53D' };

const FIGURE_PARTS: Omit<BasePart, 'name' | 'color'>[] = [
    { type: 'body', size: [8, 9, 6], origin: [-4, 6, -3] },
    { type: 'head', size: [8, 8, 7], origin: [-4, 15, -4], front: LARGE_FACE },
    { type: 'arm', size: [3, 8, 3], origin: [-7, 6, -2], rotation: [-45, 0, 10], isPaired: true },
    { type: 'leg', size: [3, 6, 4], origin: [-4, 0, -2], isPaired: true },
    { type: 'tail', size: [3, 3, 14], origin: [-1.5, 6, 2], rotation: [-20, -25, 0] },
    { type: 'wing', size: [12, 6, 1], origin: [-15, 10, 3], rotation: [0, 0, 30], isPaired: true },
    { type: 'other', size: [2, 5, 2], origin: [-4, 22.5, -2], rotation: [0, 0, -15], isPaired: true },
];

/** Creates a grey figure on which the parts of `highlightedType` stand out. */
export function createPartTypeArt(highlightedType: PartType): ModelArt {
    return {
        legend: FACE_LEGEND,
        parts: FIGURE_PARTS.map((part) => ({
            ...part,
            name: part.type,
            color: part.type === highlightedType ? PALETTE.highlight : PALETTE.figure,
        })),
    };
}
