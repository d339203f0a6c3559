import { createVanillaReference } from '@/core/mod/reference';

import { createVanillaDrop, type MobBase } from '../mobBase';

const PALETTE = {
    iron: '#C9CED6',
    darkIron: '#7F8896',
    moss: '#55B83E',
    glow: '#3FE3F2',
    poppy: '#EE3B33',
    white: '#F2FFFF',
    dark: '#2A2F3D',
};

const FACE = `
    ........
    ........
    ........
    DWG..GWD
    DGG..GGD
    ........
    .dddddd.
`;

const CHEST = `
    mmm.........mm
    mm...........m
    .m...dddd.....
    .m..dGGGGd..d.
    mm..dGWWGd....
    m...dGWWGd....
    ....dGGGGd..d.
    .d...dddd.....
`;

const BACK = `
    .mm.....mmm...
    ..m......m....
    .dmddddddmmdd.
    .dmm......m.d.
    .d.m......m.d.
    .d.......mm.d.
    .dddddddddddd.
`;

const ARM_VINE = `
    .....
    .....
    .....
    .m...
    .mm..
    ..m..
    ..mm.
    ...m.
`;

const FIST = `
    ......
    ......
    ......
    .d..d.
    .d..d.
`;

const POPPY = `
    _p_
    pDp
    _p_
    _m_
`;

export const ironGolemBase: MobBase = {
    categories: ['people', 'fantasy'],
    legend: {
        m: PALETTE.moss,
        d: PALETTE.darkIron,
        p: PALETTE.poppy,
        G: PALETTE.glow,
        W: PALETTE.white,
        D: PALETTE.dark,
    },
    parts: [
        {
            name: 'body',
            type: 'body',
            size: [14, 10, 8],
            origin: [-7, 12, -4],
            color: PALETTE.iron,
            bands: [{ from: 'bottom', thickness: 1, color: PALETTE.darkIron }],
            front: CHEST,
            back: BACK,
        },
        {
            name: 'waist',
            type: 'other',
            parent: 'body',
            size: [8, 4, 5],
            origin: [-4, 8, -2.5],
            color: PALETTE.darkIron,
        },
        {
            name: 'head',
            type: 'head',
            parent: 'body',
            size: [8, 8, 7],
            origin: [-4, 21, -5.5],
            color: PALETTE.iron,
            bands: [{ from: 'top', thickness: 1, color: PALETTE.moss, isRagged: true }],
            front: FACE,
        },
        { name: 'brow', type: 'other', parent: 'head', size: [8, 1, 1], origin: [-4, 26, -6], color: PALETTE.darkIron },
        {
            name: 'nose',
            type: 'other',
            parent: 'head',
            size: [2, 4, 1],
            origin: [-1, 21, -6.5],
            color: PALETTE.darkIron,
        },
        {
            name: 'poppy',
            type: 'other',
            parent: 'head',
            size: [3, 4, 1],
            origin: [-3.5, 29, -3],
            color: PALETTE.poppy,
            front: POPPY,
            isExtruded: true,
        },
        {
            name: 'arm',
            type: 'arm',
            parent: 'body',
            size: [4, 14, 5],
            origin: [-11, 7, -2.5],
            color: PALETTE.iron,
            rotation: [0, 0, 4],
            pivotRatio: [0.5, 0.9, 0.5],
            side: ARM_VINE,
            isPaired: true,
        },
        {
            name: 'shoulder',
            type: 'other',
            parent: 'arm',
            size: [6, 4, 7],
            origin: [-12.5, 19, -3.5],
            color: PALETTE.iron,
            bands: [{ from: 'top', thickness: 1, color: PALETTE.moss, isRagged: true }],
            isPaired: true,
        },
        {
            name: 'fist',
            type: 'other',
            parent: 'arm',
            size: [6, 5, 6],
            origin: [-12, 3, -3],
            color: PALETTE.iron,
            bands: [{ from: 'top', thickness: 1, color: PALETTE.darkIron }],
            front: FIST,
            side: FIST,
            isPaired: true,
        },
        {
            name: 'leg',
            type: 'leg',
            parent: 'body',
            size: [5, 9, 6],
            origin: [-5.5, 0, -3],
            color: PALETTE.iron,
            bands: [
                { from: 'top', offset: 3, thickness: 1, color: PALETTE.darkIron },
                { from: 'bottom', thickness: 1, color: PALETTE.moss, isRagged: true },
            ],
            isPaired: true,
        },
    ],
    settings: {
        healthHearts: 50,
        attackDamage: 14,
        speedBps: 2.7,
        behavior: 'neutral',
        scale: 1.5,
        tameItem: createVanillaReference('iron_ingot'),
        spawnBiomes: ['plains'],
        spawnTime: 'day',
        spawnRarity: 'rare',
        drops: [createVanillaDrop('iron_ingot', 3, 5), createVanillaDrop('poppy', 0, 2)],
    },
    sounds: { hurt: 'mob.irongolem.hit', death: 'mob.irongolem.death', step: 'mob.irongolem.walk' },
};
