import { createVanillaReference } from '@/core/mod/reference';

import { createVanillaDrop, type MobBase } from '../mobBase';

const PALETTE = {
    sulfur: '#F2DC3F',
    light: '#FFF59E',
    ochre: '#D19E26',
    crystal: '#C3E640',
    cheek: '#FF9B5E',
    dark: '#4A3210',
    white: '#FFFFFF',
};

const FACE = `
    ............
    ............
    ............
    .WDD....WDD.
    .DDD....DDD.
    .DDD....DDD.
    CC..DDDD..CC
    ....DCCD....
    .....DD.....
`;

const PORES = `
    ..........
    ..........
    ..........
    .oo....l..
    .oo.......
    ......ooo.
    ..l...olo.
    ......ooo.
`;

export const sulfurCubeBase: MobBase = {
    categories: ['animal'],
    legend: {
        l: PALETTE.light,
        o: PALETTE.ochre,
        C: PALETTE.cheek,
        D: PALETTE.dark,
        W: PALETTE.white,
    },
    parts: [
        {
            name: 'body',
            type: 'body',
            size: [14, 11, 12],
            origin: [-7, 0, -6],
            color: PALETTE.sulfur,
            bands: [
                { from: 'top', thickness: 1, color: PALETTE.light, isRagged: true },
                { from: 'bottom', thickness: 1, color: PALETTE.ochre, isRagged: true },
            ],
            front: FACE,
            side: PORES,
            back: PORES,
        },
        {
            name: 'tall_crystal',
            type: 'other',
            parent: 'body',
            size: [3, 6, 3],
            origin: [-2, 10, -1],
            rotation: [0, 30, 6],
            color: PALETTE.crystal,
            bands: [{ from: 'top', thickness: 2, color: PALETTE.light, isRagged: true }],
        },
        {
            name: 'short_crystal',
            type: 'other',
            parent: 'body',
            size: [2, 4, 2],
            origin: [-4.5, 10, -2],
            rotation: [0, 15, -28],
            color: PALETTE.crystal,
            bands: [{ from: 'top', thickness: 1, color: PALETTE.light, isRagged: true }],
        },
        {
            name: 'back_crystal',
            type: 'other',
            parent: 'body',
            size: [2, 4, 2],
            origin: [2, 10, 0],
            rotation: [-10, 0, 30],
            color: PALETTE.crystal,
            bands: [{ from: 'top', thickness: 1, color: PALETTE.light, isRagged: true }],
        },
        {
            name: 'lump',
            type: 'other',
            parent: 'body',
            size: [2, 3, 4],
            origin: [-8.5, 0, 0],
            color: PALETTE.ochre,
            bands: [{ from: 'top', thickness: 1, color: PALETTE.sulfur }],
            isPaired: true,
        },
    ],
    settings: {
        healthHearts: 4,
        attackDamage: 0,
        speedBps: 2.5,
        scale: 1.1,
        behavior: 'peaceful',
        tameItem: createVanillaReference('slime_ball'),
        locomotion: 'hop',
        spawnBiomes: ['caves'],
        spawnTime: 'always',
        drops: [createVanillaDrop('gunpowder', 0, 1)],
    },
    sounds: { hurt: 'mob.sulfur_cube.hurt', death: 'mob.sulfur_cube.death' },
};
