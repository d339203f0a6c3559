import type { Vector3 } from '@/core/model/modelSchema';
import type { PixelGrid } from '@/core/paint/pixelGrid';

import type { BasePart } from '../mobBase';

type SpiderPalette = Record<'shell' | 'leg' | 'accent' | 'fang', string>;

type SpiderDecals = Record<'face' | 'marking' | 'flank', PixelGrid>;

type LegPair = { name: string; z: number; rotation: Vector3 };

// A leg that fans out further about Y is lifted further about Z, so that every foot rests on y = 0.
const LEG_PAIRS: LegPair[] = [
    { name: 'front', z: -5, rotation: [0, -42, 33] },
    { name: 'second', z: -2.5, rotation: [0, -10, 28] },
    { name: 'third', z: -0.5, rotation: [0, 20, 29] },
    { name: 'back', z: 1.5, rotation: [0, 50, 36] },
];

const FANG = `
    ..
    ..
    _.
`;

export function createSpiderParts(palette: SpiderPalette, decals: SpiderDecals): BasePart[] {
    return [
        { name: 'body', type: 'body', size: [6, 5, 7], origin: [-3, 4.5, -4], color: palette.leg },
        {
            name: 'head',
            type: 'head',
            parent: 'body',
            size: [10, 8, 7],
            origin: [-5, 4.5, -11],
            color: palette.shell,
            front: decals.face,
        },
        {
            name: 'fang',
            type: 'other',
            parent: 'head',
            size: [2, 3, 1],
            origin: [-3, 2.5, -11.5],
            color: palette.fang,
            front: FANG,
            isExtruded: true,
            isPaired: true,
        },
        {
            name: 'abdomen',
            type: 'other',
            parent: 'body',
            size: [11, 10, 11],
            origin: [-5.5, 7.5, 1.5],
            rotation: [22, 0, 0],
            color: palette.shell,
            bands: [{ from: 'bottom', thickness: 2, color: palette.leg, isRagged: true }],
            top: decals.marking,
            back: decals.marking,
            side: decals.flank,
        },
        ...LEG_PAIRS.flatMap((legPair) => createLegParts(legPair, palette)),
    ];
}

function createLegParts({ name, z, rotation }: LegPair, palette: SpiderPalette): BasePart[] {
    return [
        {
            name: `${name}_leg`,
            type: 'leg',
            parent: 'body',
            size: [11, 2, 2],
            origin: [-14, 5.5, z],
            rotation,
            color: palette.leg,
            isPaired: true,
        },
        {
            name: `${name}_shin`,
            type: 'other',
            parent: `${name}_leg`,
            size: [2, 11, 2],
            origin: [-14, -4.5, z],
            rotation: [0, 0, -12],
            pivotRatio: [0.5, 1, 0.5],
            color: palette.shell,
            bands: [{ from: 'bottom', thickness: 3, color: palette.accent, isRagged: true }],
            isPaired: true,
        },
    ];
}
