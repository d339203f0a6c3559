import { createVanillaDrop, type MobBase } from '../mobBase';

const PALETTE = {
    gold: '#FFC62B',
    ember: '#F2701D',
    coal: '#8F2F17',
    glow: '#FFF08A',
    dark: '#3A140E',
    white: '#FFFFFF',
};

const FACE = `
    ........
    cc....cc
    .cc..cc.
    .WD..DW.
    .WD..DW.
    ........
    ..DDDD..
`;

const FLAME = `
    ___e____
    e__ee__e
    eeeGe_ee
    eGGGGeGe
`;

const SIDE_FLAME = `
    ______
    __e___
    _eee_e
    eeGGee
`;

export const blazeBase: MobBase = {
    categories: ['monster', 'flying'],
    legend: {
        e: PALETTE.ember,
        c: PALETTE.coal,
        G: PALETTE.glow,
        D: PALETTE.dark,
        W: PALETTE.white,
    },
    parts: [
        {
            name: 'body',
            type: 'body',
            size: [3, 13, 3],
            origin: [-1.5, 4, -1.5],
            color: PALETTE.ember,
            bands: [
                { from: 'bottom', thickness: 3, color: PALETTE.coal, isRagged: true },
                { from: 'top', offset: 3, thickness: 2, color: PALETTE.glow, isRagged: true },
            ],
        },
        {
            name: 'head',
            type: 'head',
            parent: 'body',
            size: [8, 8, 8],
            origin: [-4, 17, -4],
            color: PALETTE.gold,
            bands: [{ from: 'bottom', thickness: 2, color: PALETTE.ember, isRagged: true }],
            front: FACE,
        },
        {
            name: 'front_flame',
            type: 'other',
            parent: 'head',
            size: [8, 4, 1],
            origin: [-4, 25, -4],
            color: PALETTE.ember,
            front: FLAME,
            isExtruded: true,
        },
        {
            name: 'back_flame',
            type: 'other',
            parent: 'head',
            size: [8, 4, 1],
            origin: [-4, 25, 3],
            color: PALETTE.ember,
            front: FLAME,
            isExtruded: true,
        },
        {
            name: 'side_flame',
            type: 'other',
            parent: 'head',
            size: [1, 4, 6],
            origin: [-4, 25, -3],
            color: PALETTE.ember,
            side: SIDE_FLAME,
            isExtruded: true,
            isPaired: true,
        },
        {
            name: 'upper_rod',
            type: 'arm',
            parent: 'body',
            size: [2, 8, 2],
            origin: [-9, 11, -1],
            rotation: [0, 0, -10],
            color: PALETTE.gold,
            bands: [
                { from: 'top', thickness: 1, color: PALETTE.glow },
                { from: 'bottom', thickness: 2, color: PALETTE.ember, isRagged: true },
            ],
            isPaired: true,
        },
        {
            name: 'front_rod',
            type: 'arm',
            parent: 'body',
            size: [2, 8, 2],
            origin: [-5.5, 6, -6.5],
            color: PALETTE.gold,
            bands: [
                { from: 'top', thickness: 1, color: PALETTE.glow },
                { from: 'bottom', thickness: 2, color: PALETTE.ember, isRagged: true },
            ],
            isPaired: true,
        },
        {
            name: 'back_rod',
            type: 'arm',
            parent: 'body',
            size: [2, 8, 2],
            origin: [-5.5, 6, 4.5],
            color: PALETTE.gold,
            bands: [
                { from: 'top', thickness: 1, color: PALETTE.glow },
                { from: 'bottom', thickness: 2, color: PALETTE.ember, isRagged: true },
            ],
            isPaired: true,
        },
        {
            name: 'lower_rod',
            type: 'leg',
            parent: 'body',
            size: [2, 6, 2],
            origin: [-4.5, 0, -1],
            color: PALETTE.gold,
            bands: [
                { from: 'top', thickness: 1, color: PALETTE.glow },
                { from: 'bottom', thickness: 2, color: PALETTE.ember, isRagged: true },
            ],
            isPaired: true,
        },
    ],
    settings: {
        healthHearts: 10,
        attackDamage: 6,
        speedBps: 3.5,
        behavior: 'hostile',
        attackStyle: 'fireball',
        canFly: true,
        isFireImmune: true,
        spawnBiomes: ['nether'],
        spawnTime: 'always',
        drops: [createVanillaDrop('blaze_rod', 0, 1)],
    },
    sounds: { ambient: 'mob.blaze.breathe', hurt: 'mob.blaze.hit', death: 'mob.blaze.death' },
};
