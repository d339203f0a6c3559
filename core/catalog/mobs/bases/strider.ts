import { createVanillaReference } from '@/core/mod/reference';

import { createVanillaDrop, type MobBase } from '../mobBase';

const PALETTE = {
    skin: '#D9403A',
    darkSkin: '#962634',
    hair: '#FFC9A0',
    ember: '#FFA02B',
    leg: '#7A6480',
    dark: '#1E1A26',
    white: '#FFFFFF',
};

const FACE = `
    ............
    ............
    .dd......dd.
    .WDD....DDW.
    .DDD....DDD.
    e..........e
    ..D......D..
    ...DDDDDD...
`;

const SPOTS = `
    ............
    ............
    ............
    ..e......e..
    .......e....
    ....e.......
`;

const BRISTLES = `
    _......
    ______.
    .......
    ______.
    .......
    ______.
    _......
`;

export const striderBase: MobBase = {
    categories: ['animal', 'fantasy'],
    legend: { d: PALETTE.darkSkin, e: PALETTE.ember, D: PALETTE.dark, W: PALETTE.white },
    parts: [
        {
            name: 'body',
            type: 'body',
            size: [12, 11, 12],
            origin: [-6, 11, -6],
            color: PALETTE.skin,
            bands: [{ from: 'bottom', thickness: 2, color: PALETTE.darkSkin, isRagged: true }],
            front: FACE,
            side: SPOTS,
            back: SPOTS,
            top: SPOTS,
        },
        {
            name: 'upper_bristles',
            type: 'other',
            parent: 'body',
            size: [7, 1, 7],
            origin: [-11.5, 21, -3.5],
            rotation: [0, 0, 50],
            pivotRatio: [1, 0.5, 0.5],
            color: PALETTE.hair,
            bands: [{ from: 'right', thickness: 2, color: PALETTE.ember }],
            top: BRISTLES,
            isExtruded: true,
            isPaired: true,
        },
        {
            name: 'lower_bristles',
            type: 'other',
            parent: 'body',
            size: [7, 1, 7],
            origin: [-12.5, 19, -3.5],
            rotation: [0, 0, 10],
            pivotRatio: [1, 0.5, 0.5],
            color: PALETTE.hair,
            bands: [{ from: 'right', thickness: 2, color: PALETTE.ember }],
            top: BRISTLES,
            isExtruded: true,
            isPaired: true,
        },
        {
            name: 'leg',
            type: 'leg',
            parent: 'body',
            size: [3, 11, 3],
            origin: [-4.5, 1, -1.5],
            color: PALETTE.leg,
            bands: [
                { from: 'bottom', offset: 4, thickness: 1, color: PALETTE.darkSkin },
                { from: 'bottom', offset: 7, thickness: 1, color: PALETTE.darkSkin },
            ],
            isPaired: true,
        },
        {
            name: 'foot',
            type: 'other',
            parent: 'leg',
            size: [4, 2, 6],
            origin: [-5, 0, -4],
            color: PALETTE.leg,
            bands: [{ from: 'bottom', thickness: 1, color: PALETTE.ember, isRagged: true }],
            isPaired: true,
        },
    ],
    settings: {
        healthHearts: 10,
        attackDamage: 0,
        speedBps: 4,
        scale: 1.2,
        behavior: 'peaceful',
        tameItem: createVanillaReference('red_mushroom'),
        isRideable: true,
        isFireImmune: true,
        spawnBiomes: ['nether'],
        spawnTime: 'always',
        drops: [createVanillaDrop('string', 2, 5)],
    },
    sounds: {
        ambient: 'mob.strider.idle',
        hurt: 'mob.strider.hurt',
        death: 'mob.strider.death',
        step: 'mob.strider.step',
    },
};
