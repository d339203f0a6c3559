import { createVanillaReference } from '@/core/mod/reference';

import { createQuadrupedLegs } from '../bodyPlans';
import { createVanillaDrop, type MobBase } from '../mobBase';

const PALETTE = {
    hide: '#868B9E',
    darkHide: '#555970',
    steel: '#C0CAD9',
    cloth: '#C42F3A',
    gold: '#FFC933',
    horn: '#EFE2C0',
    eye: '#5CF07A',
    dark: '#1E1A26',
    white: '#FFFFFF',
};

const TEETH = `
    W.W.WW.W.W
`;

const JAW_SIDE = `
    ...W.W.
`;

const MOUTH = `
    ..........
    ddd....ddd
    .dddddddd.
    .WE....EW.
    .WE....EW.
    ..........
    ..........
    DWDWDDWDWD
    DDDDDDDDDD
`;

const CLOTH_SIDE = `
    .cccccc........
    .cccccc........
    .ccGGcc........
    .ccGGcc........
    .cccccc........
    .c.cc.c........
`;

const CLOTH_TOP = `
    ............
    cccccccccccc
    cccddddddccc
    cccddddddccc
    cccddddddccc
    cccddddddccc
    cccccccccccc
`;

const RIVETS = `
    ........
    .G.GG.G.
`;

export const ravagerBase: MobBase = {
    categories: ['monster'],
    legend: {
        d: PALETTE.darkHide,
        c: PALETTE.cloth,
        G: PALETTE.gold,
        E: PALETTE.eye,
        D: PALETTE.dark,
        W: PALETTE.white,
    },
    parts: [
        {
            name: 'body',
            type: 'body',
            size: [12, 10, 15],
            origin: [-6, 8, -4],
            color: PALETTE.hide,
            bands: [{ from: 'bottom', thickness: 1, color: PALETTE.darkHide, isRagged: true }],
            side: CLOTH_SIDE,
            top: CLOTH_TOP,
        },
        {
            name: 'shoulders',
            type: 'body',
            parent: 'body',
            size: [14, 13, 8],
            origin: [-7, 7.5, -6],
            color: PALETTE.hide,
            bands: [
                { from: 'top', thickness: 3, color: PALETTE.steel },
                { from: 'bottom', thickness: 2, color: PALETTE.darkHide, isRagged: true },
            ],
            side: RIVETS,
        },
        {
            name: 'head',
            type: 'head',
            parent: 'body',
            size: [10, 9, 7],
            origin: [-5, 10, -13],
            color: PALETTE.hide,
            front: MOUTH,
        },
        {
            name: 'nose',
            type: 'other',
            parent: 'head',
            size: [2, 3, 2],
            origin: [-1, 12.5, -14.5],
            color: PALETTE.darkHide,
        },
        {
            name: 'jaw',
            type: 'other',
            parent: 'head',
            size: [10, 3, 7],
            origin: [-5, 7.5, -14],
            rotation: [8, 0, 0],
            color: PALETTE.darkHide,
            front: TEETH,
            side: JAW_SIDE,
        },
        {
            name: 'horn',
            type: 'other',
            parent: 'head',
            size: [4, 2, 2],
            origin: [-8.5, 16.5, -11],
            color: PALETTE.horn,
            isPaired: true,
        },
        {
            name: 'horn_tip',
            type: 'other',
            parent: 'horn',
            size: [2, 6, 2],
            origin: [-9, 17, -11],
            rotation: [20, 0, -10],
            pivotRatio: [0.5, 0, 0.5],
            color: PALETTE.horn,
            bands: [{ from: 'top', thickness: 1, color: PALETTE.steel }],
            isPaired: true,
        },
        {
            name: 'tail',
            type: 'tail',
            parent: 'body',
            size: [2, 6, 2],
            origin: [-1, 10, 10.5],
            rotation: [20, 0, 0],
            pivotRatio: [0.5, 1, 0],
            color: PALETTE.darkHide,
        },
        ...createQuadrupedLegs({
            size: [5, 8, 5],
            x: -6.5,
            frontZ: -5,
            backZ: 5.5,
            color: PALETTE.hide,
            bands: [
                { from: 'bottom', thickness: 1, color: PALETTE.darkHide, isRagged: true },
                { from: 'bottom', offset: 3, thickness: 1, color: PALETTE.steel },
            ],
        }),
    ],
    settings: {
        healthHearts: 50,
        attackDamage: 12,
        speedBps: 6.9,
        scale: 1.7,
        behavior: 'hostile',
        tameItem: createVanillaReference('beef'),
        spawnBiomes: ['plains', 'taiga'],
        spawnTime: 'night',
        spawnRarity: 'rare',
        drops: [createVanillaDrop('saddle', 1, 1)],
    },
    sounds: {
        ambient: 'mob.ravager.ambient',
        hurt: 'mob.ravager.hurt',
        death: 'mob.ravager.death',
        step: 'mob.ravager.step',
    },
};
