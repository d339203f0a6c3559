import { createVanillaDrop, type MobBase } from '../mobBase';

const PALETTE = {
    sheet: '#FAFAFC',
    shade: '#C9D4F7',
    tongue: '#FF7FA3',
    cheek: '#FFC2D6',
    dark: '#25204A',
    white: '#FFFFFF',
};

const FACE = `
    ............
    ............
    ..DDD..DDD..
    ..DWD..DWD..
    ..DDD..DDD..
    .CC......CC.
    ....DDDD....
    ....DTTD....
    .....TT.....
`;

const FOLDS = `
    ........
    ........
    ........
    ........
    ........
    ........
    ........
    ........
    s......s
    s..ss..s
    s..ss..s
    s..ss..s
`;

export const ghostBase: MobBase = {
    categories: ['monster', 'flying', 'fantasy'],
    legend: {
        s: PALETTE.shade,
        T: PALETTE.tongue,
        C: PALETTE.cheek,
        D: PALETTE.dark,
        W: PALETTE.white,
    },
    parts: [
        {
            name: 'body',
            type: 'body',
            size: [12, 13, 10],
            origin: [-6, 3, -5],
            color: PALETTE.sheet,
            bands: [{ from: 'bottom', thickness: 1, color: PALETTE.shade, isRagged: true }],
            front: FACE,
            side: FOLDS,
            back: FOLDS,
        },
        {
            name: 'crown',
            type: 'other',
            parent: 'body',
            size: [10, 2, 8],
            origin: [-5, 15.5, -4],
            color: PALETTE.sheet,
        },
        {
            name: 'arm',
            type: 'arm',
            parent: 'body',
            size: [3, 6, 3],
            origin: [-7.5, 4.5, -1.5],
            rotation: [0, 0, 125],
            color: PALETTE.sheet,
            isPaired: true,
        },
        {
            name: 'trail',
            type: 'tail',
            parent: 'body',
            size: [5, 3, 5],
            origin: [-2.5, 4, 4],
            rotation: [15, 0, 0],
            color: PALETTE.sheet,
            bands: [{ from: 'bottom', thickness: 1, color: PALETTE.shade, isRagged: true }],
        },
        {
            name: 'trail_tip',
            type: 'tail',
            parent: 'trail',
            size: [2, 2, 4],
            origin: [-1, 4.5, 8.5],
            rotation: [35, 0, 0],
            color: PALETTE.shade,
        },
        {
            name: 'crown_top',
            type: 'other',
            parent: 'crown',
            size: [6, 1, 6],
            origin: [-3, 17.5, -3],
            color: PALETTE.sheet,
        },
        {
            name: 'front_hem',
            type: 'leg',
            parent: 'body',
            size: [3, 4, 3],
            origin: [-6, 0.5, -5],
            rotation: [0, 0, 14],
            color: PALETTE.shade,
            isPaired: true,
        },
        {
            name: 'front_center_hem',
            type: 'leg',
            parent: 'body',
            size: [3, 4, 3],
            origin: [-1.5, 0, -5],
            color: PALETTE.shade,
        },
        {
            name: 'back_hem',
            type: 'leg',
            parent: 'body',
            size: [3, 4, 3],
            origin: [-6, 0.5, 2],
            rotation: [0, 0, 14],
            color: PALETTE.shade,
            isPaired: true,
        },
        {
            name: 'back_center_hem',
            type: 'leg',
            parent: 'body',
            size: [3, 4, 3],
            origin: [-1.5, 0, 2],
            color: PALETTE.shade,
        },
    ],
    settings: {
        healthHearts: 8,
        attackDamage: 3,
        speedBps: 3.5,
        scale: 1.2,
        behavior: 'hostile',
        canFly: true,
        spawnBiomes: ['forest', 'swamp'],
        spawnTime: 'night',
        drops: [createVanillaDrop('ghast_tear', 0, 1), createVanillaDrop('string', 0, 2)],
    },
    sounds: { ambient: 'mob.ghast.moan', hurt: 'mob.ghast.scream', death: 'mob.ghast.death' },
};
