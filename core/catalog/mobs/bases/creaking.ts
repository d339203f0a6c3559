import { createVanillaDrop, type MobBase } from '../mobBase';

const PALETTE = {
    bark: '#8F7C70',
    darkBark: '#4F3E38',
    paleWood: '#D9CFC0',
    moss: '#7FBF5A',
    glow: '#FF8A1F',
    spark: '#FFE066',
    dark: '#211715',
};

const FACE = `
    mm.m..mm
    m......m
    DDD..DDD
    DSG..SGD
    DGG..GGD
    ...SG...
    ...GG...
    .D....D.
    .DDDDDD.
    ..D..D..
`;

const GRAIN = `
    .d..p.
    .d..p.
    .d....
    ...d..
    p..d..
    p..d.d
    .....d
`;

const HEART = `
    ........
    ...dd...
    ..dGGd..
    .dGSSGd.
    ..dGGd..
    p..dd...
    p..d..p.
    ...d..p.
`;

const BRANCH = `
    mm____
    m._m__
    _._.mm
    _...__
    __..__
    ___.._
    ___...
`;

const SPLINTERS = `
    _.____._
    _.._._..
    ........
`;

const TWIGS = `
    .....
    ._._.
    ._._.
    __.__
`;

export const creakingBase: MobBase = {
    categories: ['monster', 'fantasy'],
    legend: {
        d: PALETTE.darkBark,
        p: PALETTE.paleWood,
        m: PALETTE.moss,
        G: PALETTE.glow,
        S: PALETTE.spark,
        D: PALETTE.dark,
    },
    parts: [
        {
            name: 'body',
            type: 'body',
            size: [8, 11, 6],
            origin: [-4, 12, -3],
            color: PALETTE.bark,
            bands: [{ from: 'bottom', thickness: 1, color: PALETTE.darkBark, isRagged: true }],
            front: HEART,
            back: GRAIN,
            side: GRAIN,
        },
        {
            name: 'head',
            type: 'head',
            parent: 'body',
            size: [8, 10, 8],
            origin: [-4, 23, -4.5],
            color: PALETTE.bark,
            front: FACE,
            back: GRAIN,
            side: GRAIN,
        },
        {
            name: 'splinters',
            type: 'other',
            parent: 'head',
            size: [8, 3, 2],
            origin: [-4, 33, -4.5],
            color: PALETTE.paleWood,
            front: SPLINTERS,
            isExtruded: true,
        },
        {
            name: 'branch',
            type: 'other',
            parent: 'head',
            size: [6, 7, 1],
            origin: [-10, 29, -1],
            color: PALETTE.bark,
            front: BRANCH,
            isExtruded: true,
            isPaired: true,
        },
        {
            name: 'arm',
            type: 'arm',
            parent: 'body',
            size: [3, 13, 3],
            origin: [-7, 10, -1.5],
            color: PALETTE.bark,
            rotation: [-8, 0, 12],
            pivotRatio: [0.5, 0.9, 0.5],
            bands: [
                { from: 'top', thickness: 2, color: PALETTE.moss, isRagged: true },
                { from: 'bottom', offset: 4, thickness: 1, color: PALETTE.paleWood, isRagged: true },
            ],
            isPaired: true,
        },
        {
            name: 'twigs',
            type: 'other',
            parent: 'arm',
            size: [5, 4, 1],
            origin: [-8, 6.5, -0.5],
            color: PALETTE.paleWood,
            front: TWIGS,
            isExtruded: true,
            isPaired: true,
        },
        {
            name: 'leg',
            type: 'leg',
            parent: 'body',
            size: [3, 11, 3],
            origin: [-4, 1, -1.5],
            color: PALETTE.bark,
            bands: [{ from: 'top', offset: 4, thickness: 1, color: PALETTE.paleWood, isRagged: true }],
            isPaired: true,
        },
        {
            name: 'roots',
            type: 'other',
            parent: 'leg',
            size: [4, 2, 6],
            origin: [-4.5, 0, -3.5],
            color: PALETTE.darkBark,
            bands: [{ from: 'front', thickness: 1, color: PALETTE.moss, isRagged: true }],
            isPaired: true,
        },
    ],
    settings: {
        healthHearts: 15,
        attackDamage: 3,
        speedBps: 6.9,
        behavior: 'hostile',
        scale: 1.2,
        isFireImmune: true,
        spawnBiomes: ['forest'],
        spawnTime: 'night',
        drops: [createVanillaDrop('stick', 1, 3), createVanillaDrop('oak_log', 0, 1)],
    },
    sounds: { ambient: 'mob.creaking.ambient', death: 'mob.creaking.death', step: 'mob.creaking.step' },
};
