import { createVanillaReference } from '@/core/mod/reference';

import { createQuadrupedLegs } from '../bodyPlans';
import { createVanillaDrop, type MobBase } from '../mobBase';

const PALETTE = {
    fur: '#F5812A',
    darkFur: '#D65A1A',
    cream: '#FFF3DF',
    sock: '#5A3426',
    dark: '#1E1A26',
    white: '#FFFFFF',
};

const FACE = `
    .........
    .........
    .WD...DW.
    cDD...DDc
    ccc...ccc
    ccccccccc
`;

const SNOUT_FRONT = `
    .D.
`;

const SNOUT_TOP = `
    fff
    fff
    .D.
`;

const INNER_EAR = `
    c
    c
`;

const BACK = `
    ..dd..
    .dddd.
    ..dd..
    .dddd.
    ..dd..
    .dddd.
    ..dd..
    ..dd..
`;

export const foxBase: MobBase = {
    categories: ['animal'],
    legend: { f: PALETTE.fur, d: PALETTE.darkFur, c: PALETTE.cream, D: PALETTE.dark, W: PALETTE.white },
    parts: [
        {
            name: 'body',
            type: 'body',
            size: [6, 6, 11],
            origin: [-3, 4, -5],
            color: PALETTE.fur,
            bands: [
                { from: 'bottom', thickness: 1, color: PALETTE.cream, isRagged: true },
                { from: 'front', thickness: 1, color: PALETTE.cream, isRagged: true },
            ],
            top: BACK,
        },
        {
            name: 'head',
            type: 'head',
            parent: 'body',
            size: [9, 6, 6],
            origin: [-4.5, 7, -10],
            color: PALETTE.fur,
            bands: [{ from: 'bottom', thickness: 1, color: PALETTE.cream, isRagged: true }],
            front: FACE,
        },
        {
            name: 'snout',
            type: 'other',
            parent: 'head',
            size: [3, 2, 3],
            origin: [-1.5, 7, -13],
            color: PALETTE.cream,
            front: SNOUT_FRONT,
            top: SNOUT_TOP,
        },
        {
            name: 'cheek',
            type: 'other',
            parent: 'head',
            size: [1, 2, 3],
            origin: [-5.5, 7.5, -9],
            color: PALETTE.cream,
            isPaired: true,
        },
        {
            name: 'ear',
            type: 'other',
            parent: 'head',
            size: [3, 2, 1],
            origin: [-4.5, 13, -8],
            color: PALETTE.fur,
            front: INNER_EAR,
            isPaired: true,
        },
        {
            name: 'ear_tip',
            type: 'other',
            parent: 'ear',
            size: [2, 2, 1],
            origin: [-4.5, 15, -8],
            color: PALETTE.sock,
            isPaired: true,
        },
        ...createQuadrupedLegs({
            size: [2, 5, 2],
            x: -3,
            frontZ: -4.5,
            backZ: 3.5,
            color: PALETTE.fur,
            bands: [{ from: 'bottom', thickness: 2, color: PALETTE.sock, isRagged: true }],
        }),
        {
            name: 'tail',
            type: 'tail',
            parent: 'body',
            size: [5, 5, 8],
            origin: [-2.5, 5.5, 4.5],
            rotation: [38, 0, 0],
            color: PALETTE.fur,
            bands: [
                { from: 'front', thickness: 1, color: PALETTE.darkFur, isRagged: true },
                { from: 'back', thickness: 2, color: PALETTE.cream, isRagged: true },
            ],
        },
        {
            name: 'tail_tip',
            type: 'other',
            parent: 'tail',
            size: [3, 3, 2],
            origin: [-1.5, 6.5, 12.5],
            color: PALETTE.cream,
        },
    ],
    settings: {
        healthHearts: 5,
        attackDamage: 2,
        speedBps: 2.5,
        scale: 0.8,
        behavior: 'peaceful',
        tameItem: createVanillaReference('sweet_berries'),
        spawnBiomes: ['taiga', 'forest'],
        spawnTime: 'always',
        drops: [createVanillaDrop('sweet_berries', 0, 2)],
    },
    sounds: { ambient: 'mob.fox.ambient', hurt: 'mob.fox.hurt', death: 'mob.fox.death' },
};
