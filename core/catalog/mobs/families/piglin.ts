import { createHumanoidParts } from '../bodyPlans';
import type { BasePart, PartPaint } from '../mobBase';

type PiglinOptions = Record<'head' | 'body' | 'arm' | 'leg', PartPaint & Partial<BasePart>> & {
    snoutColor: string;
    tuskColor: string;
};

const SNOUT = `
    ....
    D..D
`;

/** Creates a player-shaped body with a 10×8×8 boar's head. The legend must define the dark colour `D`. */
export function createPiglinParts({ head, body, arm, leg, snoutColor, tuskColor }: PiglinOptions): BasePart[] {
    return [
        ...createHumanoidParts({
            head: { size: [10, 8, 8], origin: [-5, 24, -4], ...head },
            body,
            arm,
            leg: { origin: [-4.5, 0, -2], ...leg },
        }),
        {
            name: 'snout',
            type: 'other',
            parent: 'head',
            size: [4, 3, 2],
            origin: [-2, 24.5, -5.5],
            color: snoutColor,
            front: SNOUT,
        },
        {
            name: 'tusk',
            type: 'other',
            parent: 'head',
            size: [1, 3, 1],
            origin: [-4, 24, -5],
            rotation: [10, 0, -12],
            color: tuskColor,
            isPaired: true,
        },
        {
            name: 'ear',
            type: 'other',
            parent: 'head',
            size: [1, 5, 4],
            origin: [-5.5, 26, -2],
            rotation: [0, 0, 50],
            pivotRatio: [1, 1, 0.5],
            color: head.color,
            bands: [{ from: 'bottom', thickness: 2, color: snoutColor }],
            isPaired: true,
        },
    ];
}
