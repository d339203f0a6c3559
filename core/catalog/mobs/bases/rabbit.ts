import { createVanillaReference } from '@/core/mod/reference';

import { createVanillaDrop, type MobBase } from '../mobBase';

const PALETTE = {
    fur: '#D9A873',
    darkFur: '#AD7A4A',
    cream: '#FFF8EC',
    pink: '#F78FA7',
    dark: '#1E1A26',
    white: '#FFFFFF',
};

const FACE = `
    ...c...
    WD.c.DW
    DD.c.DD
    ..cPc..
    pcccccp
    ccccccc
`;

const INNER_EAR = `
    ...
    .p.
    .p.
    .p.
    .p.
    .p.
`;

const BACK = `
    ......
    ..dd..
    .dddd.
    ..dd..
    .dddd.
    ..dd..
`;

export const rabbitBase: MobBase = {
    categories: ['animal'],
    legend: {
        d: PALETTE.darkFur,
        c: PALETTE.cream,
        p: PALETTE.pink,
        P: PALETTE.pink,
        D: PALETTE.dark,
        W: PALETTE.white,
    },
    parts: [
        {
            name: 'body',
            type: 'body',
            size: [6, 6, 8],
            origin: [-3, 1, -3],
            color: PALETTE.fur,
            bands: [
                { from: 'front', thickness: 1, color: PALETTE.cream },
                { from: 'bottom', thickness: 1, color: PALETTE.cream },
            ],
            top: BACK,
        },
        {
            name: 'head',
            type: 'head',
            parent: 'body',
            size: [7, 6, 6],
            origin: [-3.5, 6, -6],
            pivotRatio: [0.5, 0, 0.7],
            color: PALETTE.fur,
            bands: [{ from: 'bottom', thickness: 1, color: PALETTE.cream }],
            front: FACE,
        },
        {
            name: 'ear',
            type: 'other',
            parent: 'head',
            size: [3, 7, 1],
            origin: [-3.5, 11.5, -3],
            rotation: [-8, 0, -10],
            pivotRatio: [0.5, 0, 0.5],
            color: PALETTE.fur,
            bands: [{ from: 'top', thickness: 1, color: PALETTE.darkFur }],
            front: INNER_EAR,
            isPaired: true,
        },
        {
            name: 'front_leg',
            type: 'leg',
            parent: 'body',
            size: [2, 4, 2],
            origin: [-2.5, 0, -4],
            color: PALETTE.fur,
            bands: [{ from: 'bottom', thickness: 1, color: PALETTE.cream }],
            isPaired: true,
        },
        {
            name: 'back_leg',
            type: 'leg',
            parent: 'body',
            size: [2, 4, 4],
            origin: [-4.5, 1, 1],
            color: PALETTE.fur,
            isPaired: true,
        },
        {
            name: 'back_foot',
            type: 'other',
            parent: 'back_leg',
            size: [2, 1, 6],
            origin: [-4.5, 0, -1],
            color: PALETTE.cream,
            isPaired: true,
        },
        { name: 'tail', type: 'tail', parent: 'body', size: [3, 3, 3], origin: [-1.5, 3.5, 4.5], color: PALETTE.cream },
    ],
    settings: {
        healthHearts: 1.5,
        attackDamage: 0,
        speedBps: 3.5,
        scale: 0.6,
        behavior: 'peaceful',
        tameItem: createVanillaReference('carrot'),
        locomotion: 'hop',
        spawnBiomes: ['plains', 'desert', 'cherryGrove'],
        spawnTime: 'day',
        drops: [createVanillaDrop('rabbit_foot', 1, 1, 10)],
    },
    sounds: { ambient: 'mob.rabbit.idle', hurt: 'mob.rabbit.hurt', death: 'mob.rabbit.death' },
};
