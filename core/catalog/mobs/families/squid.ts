import type { PixelGrid } from '@/core/paint/pixelGrid';

import type { BasePart } from '../mobBase';

type SquidPalette = Record<'skin' | 'shade' | 'accent', string>;

type SquidDecals = Record<'face' | 'spots' | 'mantleSpots', PixelGrid>;

const FIN = `
    _____.
    ___...
    _.....
    ......
    _.....
    ___...
    ____..
`;

export function createSquidParts(palette: SquidPalette, decals: SquidDecals): BasePart[] {
    return [
        {
            name: 'body',
            type: 'body',
            size: [10, 9, 9],
            origin: [-5, 7.5, -4.5],
            color: palette.skin,
            bands: [{ from: 'bottom', thickness: 1, color: palette.shade }],
            front: decals.face,
            side: decals.spots,
            back: decals.mantleSpots,
        },
        {
            name: 'mantle',
            type: 'other',
            parent: 'body',
            size: [8, 5, 7],
            origin: [-4, 16.5, -3.5],
            color: palette.skin,
            front: decals.mantleSpots,
            back: decals.mantleSpots,
        },
        {
            name: 'mantle_tip',
            type: 'other',
            parent: 'mantle',
            size: [4, 3, 4],
            origin: [-2, 21.5, -2],
            color: palette.skin,
            bands: [{ from: 'top', thickness: 1, color: palette.accent, isRagged: true }],
        },
        {
            name: 'fin',
            type: 'wing',
            parent: 'mantle',
            size: [6, 7, 1],
            origin: [-8, 16.5, -0.5],
            color: palette.accent,
            front: FIN,
            isExtruded: true,
            isPaired: true,
        },
        {
            name: 'front_tentacle',
            type: 'leg',
            parent: 'body',
            size: [2, 8, 2],
            origin: [-2.5, 0.5, -4],
            rotation: [-22, 0, 6],
            color: palette.skin,
            bands: [{ from: 'bottom', thickness: 2, color: palette.accent, isRagged: true }],
            isPaired: true,
        },
        {
            name: 'side_tentacle',
            type: 'leg',
            parent: 'body',
            size: [2, 7, 2],
            origin: [-5, 1.5, -2.5],
            rotation: [-8, 0, 25],
            color: palette.skin,
            bands: [{ from: 'bottom', offset: 2, thickness: 1, color: palette.shade }],
            isPaired: true,
        },
        {
            name: 'tentacle_club',
            type: 'other',
            parent: 'side_tentacle',
            size: [3, 4, 3],
            origin: [-5.5, -2, -3],
            rotation: [0, 0, 50],
            pivotRatio: [0.5, 1, 0.5],
            color: palette.accent,
            isPaired: true,
        },
        {
            name: 'rear_tentacle',
            type: 'leg',
            parent: 'body',
            size: [2, 8, 2],
            origin: [-4.5, 0.5, 1],
            rotation: [15, 0, 20],
            color: palette.shade,
            bands: [{ from: 'bottom', thickness: 2, color: palette.accent, isRagged: true }],
            isPaired: true,
        },
        {
            name: 'back_tentacle',
            type: 'leg',
            parent: 'body',
            size: [2, 8, 2],
            origin: [-2.5, 0.5, 2],
            rotation: [22, 0, 4],
            color: palette.skin,
            bands: [{ from: 'bottom', thickness: 2, color: palette.accent, isRagged: true }],
            isPaired: true,
        },
    ];
}
