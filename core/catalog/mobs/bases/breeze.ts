import { createVanillaDrop, type MobBase } from '../mobBase';

const PALETTE = {
    skin: '#8486E8',
    brow: '#4A459E',
    wind: '#DDEEFF',
    gust: '#93C2F7',
    eye: '#7DFFF2',
    dark: '#23204F',
    white: '#FFFFFF',
};

const GUSTS = `
    gggg....
    ...ggggg
`;

const FACE = `
    ........
    ........
    bbb..bbb
    DWEbbWED
    DEEDDEED
    ........
    ...DD...
`;

const SWIRL = `
    ......
    ......
    .gggg.
    .g..g.
    .g.gg.
    .g....
`;

export const breezeBase: MobBase = {
    categories: ['monster'],
    legend: {
        b: PALETTE.brow,
        g: PALETTE.gust,
        E: PALETTE.eye,
        D: PALETTE.dark,
        W: PALETTE.white,
    },
    parts: [
        {
            name: 'body',
            type: 'body',
            size: [10, 3, 10],
            origin: [-5, 9, -5],
            rotation: [0, 20, 5],
            color: PALETTE.wind,
            front: GUSTS,
            side: GUSTS,
            back: GUSTS,
        },
        {
            name: 'head',
            type: 'head',
            parent: 'body',
            size: [8, 8, 8],
            origin: [-4, 13, -4],
            color: PALETTE.skin,
            bands: [
                { from: 'top', thickness: 1, color: PALETTE.wind, isRagged: true },
                { from: 'bottom', thickness: 1, color: PALETTE.brow },
            ],
            front: FACE,
            side: SWIRL,
            back: SWIRL,
        },
        { name: 'neck', type: 'other', parent: 'body', size: [4, 2, 4], origin: [-2, 11.5, -2], color: PALETTE.brow },
        {
            name: 'middle_funnel',
            type: 'tail',
            parent: 'body',
            size: [7, 3, 7],
            origin: [-3, 6, -3.5],
            rotation: [0, 30, -8],
            pivotRatio: [0.5, 0.5, 0.5],
            color: PALETTE.gust,
            bands: [{ from: 'top', thickness: 1, color: PALETTE.wind, isRagged: true }],
        },
        {
            name: 'lower_funnel',
            type: 'tail',
            parent: 'middle_funnel',
            size: [4, 4, 4],
            origin: [-2, 2.5, -2],
            rotation: [0, 30, 0],
            pivotRatio: [0.5, 0.5, 0.5],
            color: PALETTE.wind,
            bands: [{ from: 'bottom', thickness: 1, color: PALETTE.gust, isRagged: true }],
        },
        {
            name: 'funnel_tip',
            type: 'tail',
            parent: 'lower_funnel',
            size: [2, 3, 2],
            origin: [-0.5, 0, -1],
            rotation: [0, 30, 0],
            pivotRatio: [0.5, 0.5, 0.5],
            color: PALETTE.gust,
        },
        {
            name: 'rod',
            type: 'arm',
            parent: 'body',
            size: [2, 7, 2],
            origin: [-7, 10, -1],
            rotation: [0, 0, -25],
            pivotRatio: [0.5, 0, 0.5],
            color: PALETTE.skin,
            bands: [{ from: 'top', thickness: 2, color: PALETTE.eye }],
            isPaired: true,
        },
    ],
    settings: {
        healthHearts: 15,
        attackDamage: 3,
        speedBps: 5,
        scale: 1.3,
        behavior: 'hostile',
        attackStyle: 'snowball',
        locomotion: 'hop',
        spawnBiomes: ['caves'],
        spawnTime: 'always',
        spawnRarity: 'rare',
        drops: [createVanillaDrop('breeze_rod', 1, 2)],
    },
    sounds: { ambient: 'mob.breeze.idle_ground', hurt: 'mob.breeze.hurt', death: 'mob.breeze.death' },
};
