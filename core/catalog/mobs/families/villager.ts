import type { BasePart, PartPaint } from '../mobBase';

type VillagerOptions = Record<'head' | 'nose' | 'robe' | 'leg', PartPaint & Partial<BasePart>>;

/** Creates a 10×9×8 head with a large nose, an 8×16×6 robe and two legs. The arms are created separately. */
export function createVillagerParts({ head, nose, robe, leg }: VillagerOptions): BasePart[] {
    return [
        { name: 'body', type: 'body', size: [8, 16, 6], origin: [-4, 5, -3], ...robe },
        { name: 'head', type: 'head', parent: 'body', size: [10, 9, 8], origin: [-5, 21, -4], ...head },
        { name: 'nose', type: 'other', parent: 'head', size: [2, 4, 2], origin: [-1, 20.5, -6], ...nose },
        { name: 'leg', type: 'leg', parent: 'body', size: [3, 6, 4], origin: [-3.5, 0, -2], isPaired: true, ...leg },
    ];
}

/** Creates arms that are folded across the chest. Their type is `other`, so they do not swing. */
export function createFoldedArms(sleeveColor: string, handColor: string): BasePart[] {
    return [
        {
            name: 'upper_arm',
            type: 'other',
            parent: 'body',
            size: [3, 7, 3],
            origin: [-7, 13, -1.5],
            rotation: [-45, 0, 0],
            pivotRatio: [0.5, 1, 0.5],
            color: sleeveColor,
            isPaired: true,
        },
        {
            name: 'forearms',
            type: 'other',
            parent: 'upper_arm',
            size: [8, 3, 3],
            origin: [-4, 13, -1.5],
            color: sleeveColor,
            bands: [{ from: 'right', offset: 2, thickness: 4, color: handColor }],
        },
    ];
}

/** Creates a pair of 3×11×4 arms. */
export function createSwingingArms(arm: PartPaint & Partial<BasePart>): BasePart[] {
    return [
        {
            name: 'arm',
            type: 'arm',
            parent: 'body',
            size: [3, 11, 4],
            origin: [-7, 10, -2],
            pivotRatio: [0.5, 0.85, 0.5],
            isPaired: true,
            ...arm,
        },
    ];
}
