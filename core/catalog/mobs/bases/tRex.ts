import { createVanillaReference } from '@/core/mod/reference';

import { createVanillaDrop, type MobBase } from '../mobBase';

const PALETTE = {
    scales: '#4DB548',
    stripe: '#25793A',
    belly: '#F2E08C',
    spine: '#FF8A2B',
    iris: '#FFD928',
    mouth: '#C9384E',
    dark: '#1E1A26',
    white: '#FFFFFF',
};

const FACE = `
    ........
    sss..sss
    ID....DI
    ID....DI
`;

const CHEEK = `
    .......
    ....sss
    ......I
    ......I
`;

const SNOUT_FRONT = `
    ......
    .D..D.
`;

const TEETH = `
    .____.
    ______
    .____.
    ______
    ._.._.
`;

const TONGUE = `
    .mmmm.
    .mmmm.
    .mmmm.
    .mmmm.
    .mmmm.
    .mmmm.
    .mmmm.
    WmmmmW
    .mmmm.
    W.WW.W
`;

const FLANK = `
    .s..s..s..
    .s..s..s..
    .s..s..s..
    ....s.....
`;

const SPINES = `
    _.___.___._
    ..._..._...
`;

const CLAWS = `
    ....
    W..W
`;

export const tRexBase: MobBase = {
    categories: ['fantasy', 'monster'],
    legend: { s: PALETTE.stripe, I: PALETTE.iris, m: PALETTE.mouth, D: PALETTE.dark, W: PALETTE.white },
    parts: [
        {
            name: 'body',
            type: 'body',
            size: [8, 9, 10],
            origin: [-4, 8, -2],
            color: PALETTE.scales,
            bands: [{ from: 'bottom', thickness: 1, color: PALETTE.belly, isRagged: true }],
            side: FLANK,
        },
        {
            name: 'spines',
            type: 'other',
            parent: 'body',
            size: [1, 2, 11],
            origin: [-0.5, 17, -3],
            color: PALETTE.spine,
            side: SPINES,
            isExtruded: true,
        },
        {
            name: 'head',
            type: 'head',
            parent: 'body',
            size: [8, 9, 7],
            origin: [-4, 17, -10],
            pivotRatio: [0.5, 0, 0.7],
            color: PALETTE.scales,
            bands: [{ from: 'top', thickness: 1, color: PALETTE.stripe }],
            front: FACE,
            side: CHEEK,
        },
        {
            name: 'snout',
            type: 'other',
            parent: 'head',
            size: [6, 3, 6],
            origin: [-3, 19, -16],
            color: PALETTE.scales,
            front: SNOUT_FRONT,
        },
        {
            name: 'teeth',
            type: 'other',
            parent: 'snout',
            size: [6, 1, 5],
            origin: [-3, 18, -16],
            color: PALETTE.white,
            top: TEETH,
            isExtruded: true,
        },
        {
            name: 'jaw',
            type: 'other',
            parent: 'head',
            size: [6, 2, 10],
            origin: [-3, 16, -15.5],
            rotation: [16, 0, 0],
            pivotRatio: [0.5, 0.5, 1],
            color: PALETTE.scales,
            bands: [{ from: 'bottom', thickness: 1, color: PALETTE.belly }],
            top: TONGUE,
        },
        {
            name: 'arm',
            type: 'arm',
            parent: 'body',
            size: [2, 5, 2],
            origin: [-5, 8.5, -5.5],
            rotation: [-60, 0, 0],
            color: PALETTE.scales,
            bands: [{ from: 'bottom', thickness: 1, color: PALETTE.belly }],
            isPaired: true,
        },
        {
            name: 'tail',
            type: 'tail',
            parent: 'body',
            size: [6, 6, 7],
            origin: [-3, 10, 7],
            rotation: [-5, 0, 0],
            color: PALETTE.scales,
            bands: [
                { from: 'bottom', thickness: 1, color: PALETTE.belly },
                { from: 'front', offset: 3, thickness: 1, color: PALETTE.stripe },
            ],
        },
        {
            name: 'tail_tip',
            type: 'tail',
            parent: 'tail',
            size: [3, 3, 9],
            origin: [-1.5, 12, 13],
            rotation: [20, 0, 0],
            color: PALETTE.scales,
            bands: [
                { from: 'front', offset: 2, thickness: 1, color: PALETTE.stripe },
                { from: 'front', offset: 5, thickness: 1, color: PALETTE.stripe },
                { from: 'back', thickness: 1, color: PALETTE.spine },
            ],
        },
        {
            name: 'leg',
            type: 'leg',
            parent: 'body',
            size: [4, 7, 6],
            origin: [-6.5, 5.5, 0],
            color: PALETTE.scales,
            bands: [{ from: 'top', thickness: 1, color: PALETTE.stripe, isRagged: true }],
            isPaired: true,
        },
        {
            name: 'shin',
            type: 'other',
            parent: 'leg',
            size: [3, 5, 3],
            origin: [-6, 2, 2.5],
            color: PALETTE.scales,
            isPaired: true,
        },
        {
            name: 'foot',
            type: 'other',
            parent: 'shin',
            size: [4, 2, 6],
            origin: [-6.5, 0, 0],
            color: PALETTE.stripe,
            front: CLAWS,
            isPaired: true,
        },
        {
            name: 'chest',
            type: 'other',
            parent: 'body',
            size: [7, 9, 6],
            origin: [-3.5, 10.5, -6],
            rotation: [25, 0, 0],
            color: PALETTE.scales,
            bands: [
                { from: 'front', thickness: 1, color: PALETTE.belly },
                { from: 'bottom', thickness: 1, color: PALETTE.belly },
            ],
        },
    ],
    settings: {
        healthHearts: 40,
        attackDamage: 12,
        speedBps: 5,
        scale: 2.2,
        behavior: 'hostile',
        tameItem: createVanillaReference('beef'),
        spawnBiomes: ['jungle', 'savanna'],
        spawnTime: 'always',
        spawnRarity: 'rare',
        drops: [createVanillaDrop('bone', 2, 5)],
    },
    sounds: {
        ambient: 'mob.ravager.ambient',
        hurt: 'mob.ravager.hurt',
        death: 'mob.ravager.death',
        step: 'mob.ravager.step',
    },
};
