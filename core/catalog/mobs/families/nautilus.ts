import type { PixelGrid } from '@/core/paint/pixelGrid';

import type { BasePart } from '../mobBase';

type NautilusPalette = Record<'shell' | 'stripe' | 'skin', string>;

type NautilusDecals = Record<'spiral' | 'face' | 'cheek', PixelGrid>;

export function createNautilusParts(palette: NautilusPalette, decals: NautilusDecals): BasePart[] {
    return [
        {
            name: 'body',
            type: 'body',
            size: [7, 10, 13],
            origin: [-3.5, 2, -4],
            color: palette.shell,
            bands: [
                { from: 'top', offset: 2, thickness: 1, color: palette.stripe },
                { from: 'top', offset: 5, thickness: 1, color: palette.stripe },
                { from: 'top', offset: 8, thickness: 1, color: palette.stripe },
            ],
            side: decals.spiral,
        },
        {
            name: 'shell_top',
            type: 'other',
            parent: 'body',
            size: [7, 2, 9],
            origin: [-3.5, 12, -2],
            color: palette.shell,
            bands: [
                { from: 'front', offset: 1, thickness: 1, color: palette.stripe },
                { from: 'front', offset: 4, thickness: 1, color: palette.stripe },
                { from: 'front', offset: 7, thickness: 1, color: palette.stripe },
            ],
        },
        {
            name: 'shell_bottom',
            type: 'other',
            parent: 'body',
            size: [7, 2, 9],
            origin: [-3.5, 0, -2],
            color: palette.shell,
            bands: [
                { from: 'front', offset: 1, thickness: 1, color: palette.stripe },
                { from: 'front', offset: 4, thickness: 1, color: palette.stripe },
                { from: 'front', offset: 7, thickness: 1, color: palette.stripe },
            ],
        },
        {
            name: 'head',
            type: 'head',
            parent: 'body',
            size: [6, 6, 4],
            origin: [-3, 1.5, -8],
            color: palette.skin,
            front: decals.face,
            side: decals.cheek,
        },
        {
            name: 'hood',
            type: 'other',
            parent: 'head',
            size: [7, 1, 6],
            origin: [-3.5, 7.5, -9],
            rotation: [-10, 0, 0],
            color: palette.stripe,
        },
        {
            name: 'upper_tentacle',
            type: 'leg',
            parent: 'head',
            size: [1, 5, 1],
            origin: [-2.5, -1.5, -8],
            rotation: [-88, 22, 0],
            color: palette.skin,
            bands: [{ from: 'bottom', thickness: 1, color: palette.shell }],
            isPaired: true,
        },
        {
            name: 'lower_tentacle',
            type: 'leg',
            parent: 'head',
            size: [1, 5, 1],
            origin: [-1.5, -2.5, -8],
            rotation: [-66, 12, 0],
            color: palette.skin,
            bands: [{ from: 'bottom', thickness: 1, color: palette.shell }],
            isPaired: true,
        },
        {
            name: 'center_tentacle',
            type: 'leg',
            parent: 'head',
            size: [1, 6, 1],
            origin: [-0.5, -2.5, -8],
            rotation: [-85, 0, 0],
            color: palette.skin,
            bands: [{ from: 'bottom', thickness: 1, color: palette.shell }],
        },
    ];
}
