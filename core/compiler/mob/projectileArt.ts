import type { BasePart, ModelArt } from '@/core/catalog/mobs/mobBase';

const ARROW_PALETTE = { wood: '#9A6B3C', flint: '#B8C0CC', feather: '#F4F1EA' };

const ARROW_PARTS: BasePart[] = [
    { name: 'body', type: 'body', size: [1, 1, 12], origin: [-0.5, 1, -6], color: ARROW_PALETTE.wood },
    createChildPart('tip', { size: [2, 2, 2], origin: [-1, 0.5, -7.5], color: ARROW_PALETTE.flint }),
    createChildPart('flat_feather', { size: [3, 1, 3], origin: [-1.5, 1, 3.5], color: ARROW_PALETTE.feather }),
    createChildPart('upright_feather', { size: [1, 3, 3], origin: [-0.5, 0, 3.5], color: ARROW_PALETTE.feather }),
];

/** The root part of each model is named `body`. */
export const PROJECTILE_ART = {
    arrow: { legend: {}, parts: ARROW_PARTS },
    fireball: { legend: {}, parts: createBallParts('#F2571B', '#FFC531') },
    snowball: { legend: {}, parts: createBallParts('#D5E6F5', '#F7FBFF') },
} satisfies Record<string, ModelArt>;

export type ProjectileStyle = keyof typeof PROJECTILE_ART;

/** Rounds a cube with one bar through it on each axis. */
function createBallParts(cubeColor: string, barColor: string): BasePart[] {
    return [
        { name: 'body', type: 'body', size: [5, 5, 5], origin: [-2.5, 0.5, -2.5], color: cubeColor },
        createChildPart('bar_x', { size: [6, 3, 3], origin: [-3, 1.5, -1.5], color: barColor }),
        createChildPart('bar_y', { size: [3, 6, 3], origin: [-1.5, 0, -1.5], color: barColor }),
        createChildPart('bar_z', { size: [3, 3, 6], origin: [-1.5, 1.5, -3], color: barColor }),
    ];
}

function createChildPart(name: string, box: Pick<BasePart, 'size' | 'origin' | 'color'>): BasePart {
    return { name, type: 'other', parent: 'body', ...box };
}
