import type { PixelGrid } from '@/core/paint/pixelGrid';

import type { BasePart } from '../mobBase';

type GuardianPalette = Record<'scales' | 'plate' | 'spike', string>;

type GuardianDecals = Record<'face' | 'plates', PixelGrid>;

const FIN = `
    ..__
    _...
    ....
    _...
`;

const TAIL_FIN = `
    ..___
    ...__
    _..._
    _....
    __...
    _....
    _..._
    ...__
    ..___
`;

export function createGuardianParts(palette: GuardianPalette, decals: GuardianDecals): BasePart[] {
    return [
        {
            name: 'body',
            type: 'body',
            size: [12, 12, 12],
            origin: [-6, 3, -6],
            color: palette.scales,
            bands: [
                { from: 'top', thickness: 1, color: palette.plate, isRagged: true },
                { from: 'bottom', thickness: 1, color: palette.plate, isRagged: true },
            ],
            front: decals.face,
            side: decals.plates,
            top: decals.plates,
        },
        {
            name: 'top_spike',
            type: 'other',
            parent: 'body',
            size: [2, 5, 2],
            origin: [-1, 14.5, -4],
            rotation: [20, 0, 0],
            color: palette.spike,
        },
        {
            name: 'back_spike',
            type: 'other',
            parent: 'body',
            size: [2, 5, 2],
            origin: [-1, 14, 4.5],
            rotation: [-40, 0, 0],
            color: palette.spike,
        },
        {
            name: 'upper_spike',
            type: 'other',
            parent: 'body',
            size: [2, 5, 2],
            origin: [-8, 13.5, -2],
            rotation: [0, 0, -45],
            color: palette.spike,
            isPaired: true,
        },
        {
            name: 'lower_spike',
            type: 'other',
            parent: 'body',
            size: [2, 5, 2],
            origin: [-8, 0, -2],
            rotation: [0, 0, 45],
            color: palette.spike,
            isPaired: true,
        },
        {
            name: 'cheek_spike',
            type: 'other',
            parent: 'body',
            size: [5, 2, 2],
            origin: [-10, 8, -6],
            rotation: [0, -20, 0],
            color: palette.spike,
            isPaired: true,
        },
        {
            name: 'fin',
            type: 'wing',
            parent: 'body',
            size: [4, 4, 1],
            origin: [-10, 6, 4],
            rotation: [0, 30, 0],
            color: palette.spike,
            front: FIN,
            isExtruded: true,
            isPaired: true,
        },
        {
            name: 'tail',
            type: 'tail',
            parent: 'body',
            size: [6, 6, 5],
            origin: [-3, 6, 6],
            color: palette.scales,
            bands: [{ from: 'back', thickness: 1, color: palette.plate }],
        },
        {
            name: 'tail_tip',
            type: 'tail',
            parent: 'tail',
            size: [3, 3, 5],
            origin: [-1.5, 7.5, 10.5],
            color: palette.scales,
            bands: [{ from: 'back', thickness: 1, color: palette.plate }],
        },
        {
            name: 'tail_fin',
            type: 'tail',
            parent: 'tail_tip',
            size: [1, 9, 5],
            origin: [-0.5, 4.5, 14.5],
            color: palette.spike,
            side: TAIL_FIN,
            isExtruded: true,
        },
    ];
}
