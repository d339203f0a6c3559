import { createVanillaDrop, type MobBase } from '../mobBase';

const PALETTE = {
    bone: '#575468',
    shade: '#3B384C',
    light: '#858299',
    glow: '#8FEBFF',
    dark: '#14121C',
};

const VERTEBRAE = `
    ...
    lll
    ...
    lll
    ...
    lll
    ...
    lll
    ...
    lll
`;

const FACE = `
    ........
    ........
    .DD..DD.
    .GG..GG.
    .GG..GG.
    ........
    .DGDDGD.
    .DDDDDD.
`;

const CRACK = `
    ....
    ..D.
    .D..
    .DD.
    ...D
`;

const SIDE_FACE = `
    ......
    ......
    GG..GG
    GG..GG
    ......
    .DDDD.
`;

const WIDE_RIB = `
    ............
    ............
    ..________..
    ..________..
    ....____....
`;

const NARROW_RIB = `
    ........
    ........
    .______.
    .______.
    ...__...
`;

export const witherBase: MobBase = {
    categories: ['monster', 'flying'],
    legend: {
        l: PALETTE.light,
        G: PALETTE.glow,
        D: PALETTE.dark,
    },
    parts: [
        {
            name: 'body',
            type: 'body',
            size: [3, 12, 3],
            origin: [-1.5, 5.5, -0.5],
            color: PALETTE.shade,
            back: VERTEBRAE,
        },
        {
            name: 'shoulders',
            type: 'other',
            parent: 'body',
            size: [20, 3, 3],
            origin: [-10, 15.5, -1.5],
            color: PALETTE.bone,
            bands: [{ from: 'bottom', thickness: 1, color: PALETTE.shade }],
        },
        {
            name: 'head',
            type: 'head',
            parent: 'body',
            size: [8, 8, 8],
            origin: [-4, 18.5, -5],
            pivotRatio: [0.5, 0, 0.5],
            color: PALETTE.bone,
            bands: [{ from: 'top', thickness: 1, color: PALETTE.light, isRagged: true }],
            front: FACE,
            side: CRACK,
            back: CRACK,
        },
        {
            name: 'side_head',
            type: 'head',
            parent: 'body',
            size: [6, 6, 6],
            origin: [-12, 17, -5],
            pivotRatio: [0.5, 0, 0.5],
            color: PALETTE.bone,
            bands: [{ from: 'top', thickness: 1, color: PALETTE.light, isRagged: true }],
            front: SIDE_FACE,
            side: CRACK,
            isPaired: true,
        },
        {
            name: 'upper_rib',
            type: 'other',
            parent: 'body',
            size: [12, 1, 5],
            origin: [-6, 13.5, -3],
            color: PALETTE.light,
            top: WIDE_RIB,
            isExtruded: true,
        },
        {
            name: 'middle_rib',
            type: 'other',
            parent: 'body',
            size: [12, 1, 5],
            origin: [-6, 11, -3],
            color: PALETTE.light,
            top: WIDE_RIB,
            isExtruded: true,
        },
        {
            name: 'lower_rib',
            type: 'other',
            parent: 'body',
            size: [8, 1, 5],
            origin: [-4, 8.5, -3],
            color: PALETTE.light,
            top: NARROW_RIB,
            isExtruded: true,
        },
        {
            name: 'heart',
            type: 'other',
            parent: 'body',
            size: [3, 3, 2],
            origin: [-1.5, 11, -2],
            rotation: [0, 0, 45],
            color: PALETTE.glow,
        },
        {
            name: 'tail',
            type: 'tail',
            parent: 'body',
            size: [2, 7, 2],
            origin: [-1, -0.5, 0],
            rotation: [28, 0, 0],
            pivotRatio: [0.5, 1, 0.5],
            color: PALETTE.bone,
            bands: [
                { from: 'bottom', offset: 1, thickness: 1, color: PALETTE.light },
                { from: 'bottom', offset: 4, thickness: 1, color: PALETTE.light },
            ],
        },
    ],
    settings: {
        healthHearts: 300,
        attackDamage: 8,
        speedBps: 5,
        scale: 1.8,
        behavior: 'hostile',
        attackStyle: 'fireball',
        canFly: true,
        isFireImmune: true,
        spawnBiomes: ['nether'],
        spawnTime: 'always',
        spawnRarity: 'rare',
        drops: [createVanillaDrop('nether_star', 1, 1)],
    },
    sounds: { ambient: 'mob.wither.ambient', hurt: 'mob.wither.hurt', death: 'mob.wither.death' },
};
