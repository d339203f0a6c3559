import type { PixelGrid } from '@/core/paint/pixelGrid';

import type { BasePart } from '../mobBase';

type GhastPalette = Record<'skin' | 'shade', string>;

type GhastDecals = Record<'face' | 'flank', PixelGrid>;

export function createGhastParts(palette: GhastPalette, decals: GhastDecals): BasePart[] {
    return [
        {
            name: 'body',
            type: 'body',
            size: [14, 13, 14],
            origin: [-7, 8, -7],
            color: palette.skin,
            bands: [{ from: 'bottom', thickness: 1, color: palette.shade, isRagged: true }],
            front: decals.face,
            side: decals.flank,
            back: decals.flank,
        },
        {
            name: 'front_tentacle',
            type: 'leg',
            parent: 'body',
            size: [2, 7, 2],
            origin: [-6, 1.5, -6],
            rotation: [-8, 0, 6],
            color: palette.skin,
            bands: [{ from: 'bottom', thickness: 2, color: palette.shade, isRagged: true }],
            isPaired: true,
        },
        {
            name: 'front_center_tentacle',
            type: 'leg',
            parent: 'body',
            size: [2, 9, 2],
            origin: [-1, 0, -5.5],
            color: palette.skin,
            bands: [{ from: 'bottom', thickness: 2, color: palette.shade, isRagged: true }],
        },
        {
            name: 'middle_tentacle',
            type: 'leg',
            parent: 'body',
            size: [2, 9, 2],
            origin: [-5.5, 0, -1],
            rotation: [8, 0, 6],
            color: palette.skin,
            bands: [{ from: 'bottom', thickness: 2, color: palette.shade, isRagged: true }],
            isPaired: true,
        },
        {
            name: 'center_tentacle',
            type: 'leg',
            parent: 'body',
            size: [2, 6, 2],
            origin: [-1, 2.5, -1],
            color: palette.skin,
            bands: [{ from: 'bottom', thickness: 2, color: palette.shade, isRagged: true }],
        },
        {
            name: 'back_tentacle',
            type: 'leg',
            parent: 'body',
            size: [2, 7, 2],
            origin: [-6, 1.5, 4],
            rotation: [20, 0, 6],
            color: palette.skin,
            bands: [{ from: 'bottom', thickness: 2, color: palette.shade, isRagged: true }],
            isPaired: true,
        },
        {
            name: 'back_center_tentacle',
            type: 'leg',
            parent: 'body',
            size: [2, 8, 2],
            origin: [-1, 0.5, 4],
            rotation: [20, 0, 0],
            color: palette.skin,
            bands: [{ from: 'bottom', thickness: 2, color: palette.shade, isRagged: true }],
        },
    ];
}
