import { createVanillaDrop, type MobBase } from '../mobBase';

const PALETTE = {
    skin: '#A9BCDB',
    shade: '#5F6F9E',
    wing: '#9FB0DE',
    eye: '#FF3B4E',
    gold: '#FFC53D',
    dark: '#232542',
    white: '#FFFFFF',
};

const RIBS = `
    ....
    s..s
    .ss.
`;

const FACE = `
    ........
    DD....DD
    .ED..DE.
    .EE..EE.
    ........
    .DWDDWD.
    ..DDDD..
`;

const WING = `
    sss_______
    _..sss____
    __....ss__
    _ssss...s_
    __...ss.s_
    ___....sss
    __._.....s
    _____.._.s
    _____.___s
`;

export const vexBase: MobBase = {
    categories: ['monster', 'flying', 'fantasy'],
    legend: {
        s: PALETTE.shade,
        E: PALETTE.eye,
        D: PALETTE.dark,
        W: PALETTE.white,
    },
    parts: [
        {
            name: 'body',
            type: 'body',
            size: [4, 6, 3],
            origin: [-2, 4, -1.5],
            color: PALETTE.skin,
            bands: [{ from: 'bottom', thickness: 2, color: PALETTE.shade, isRagged: true }],
            front: RIBS,
        },
        {
            name: 'head',
            type: 'head',
            parent: 'body',
            size: [8, 7, 7],
            origin: [-4, 10, -3.5],
            color: PALETTE.skin,
            bands: [{ from: 'top', thickness: 1, color: PALETTE.shade, isRagged: true }],
            front: FACE,
        },
        {
            name: 'horn',
            type: 'other',
            parent: 'head',
            size: [1, 3, 2],
            origin: [-3.5, 16.5, -2.5],
            rotation: [0, 0, -20],
            color: PALETTE.eye,
            isPaired: true,
        },
        {
            name: 'trail',
            type: 'tail',
            parent: 'body',
            size: [2, 5, 2],
            origin: [-1, 0, -1],
            rotation: [30, 0, 0],
            pivotRatio: [0.5, 1, 0.5],
            color: PALETTE.shade,
        },
        {
            name: 'arm_right',
            type: 'arm',
            parent: 'body',
            size: [2, 5, 2],
            origin: [-4, 5, -1],
            rotation: [-80, 35, -35],
            color: PALETTE.skin,
        },
        {
            name: 'arm_left',
            type: 'arm',
            parent: 'body',
            size: [2, 5, 2],
            origin: [2, 5, -1],
            rotation: [-50, 0, -35],
            color: PALETTE.skin,
        },
        {
            name: 'sword',
            type: 'other',
            parent: 'arm_right',
            size: [2, 1, 8],
            origin: [-4, 5.5, -10],
            color: PALETTE.white,
        },
        {
            name: 'wing',
            type: 'wing',
            parent: 'body',
            size: [10, 9, 1],
            origin: [-11.5, 6, 2.5],
            rotation: [0, 15, 18],
            pivotRatio: [1, 0.2, 0.5],
            color: PALETTE.wing,
            front: WING,
            isExtruded: true,
            isPaired: true,
        },
        {
            name: 'sword_guard',
            type: 'other',
            parent: 'arm_right',
            size: [4, 2, 1],
            origin: [-5, 5, -2],
            color: PALETTE.gold,
        },
    ],
    settings: {
        healthHearts: 7,
        attackDamage: 3,
        speedBps: 6,
        scale: 0.7,
        behavior: 'hostile',
        canFly: true,
        isFireImmune: true,
        spawnBiomes: ['forest'],
        spawnTime: 'night',
        spawnRarity: 'rare',
        drops: [createVanillaDrop('iron_sword', 1, 1, 10)],
    },
    sounds: { ambient: 'mob.vex.ambient', hurt: 'mob.vex.hurt', death: 'mob.vex.death' },
};
