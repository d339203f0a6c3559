import { createVanillaReference } from '@/core/mod/reference';

import { createVanillaDrop, type MobBase } from '../mobBase';

const PALETTE = {
    fur: '#9C6A50',
    chest: '#D9A877',
    bone: '#744A4A',
    membrane: '#D17896',
    pink: '#FF9FB0',
    dark: '#21141C',
    white: '#FFFFFF',
};

const CHEST = `
    cccc
    cccc
    cccc
    .cc.
    .cc.
`;

const FACE = `
    ........
    .cc..cc.
    cWDccWDc
    cDDccDDc
    cccPPccc
    .cDDDDc.
    ..W..W..
`;

const EAR = `
    _._
    ...
    .P.
    .P.
    .P.
`;

const WING = `
    ____bb______
    __bbbbbb____
    _bb.b.bbbbbb
    bb..b..b....
    b..b...b....
    b..b....b...
    b..b....b...
    b__b.__.b...
    ___b____b__.
    ________b___
`;

export const batBase: MobBase = {
    categories: ['animal', 'flying'],
    legend: {
        c: PALETTE.chest,
        b: PALETTE.bone,
        P: PALETTE.pink,
        D: PALETTE.dark,
        W: PALETTE.white,
    },
    parts: [
        { name: 'body', type: 'body', size: [6, 7, 4], origin: [-3, 2, -2], color: PALETTE.fur, front: CHEST },
        {
            name: 'head',
            type: 'head',
            parent: 'body',
            size: [8, 7, 6],
            origin: [-4, 8, -3.5],
            color: PALETTE.fur,
            bands: [{ from: 'bottom', thickness: 1, color: PALETTE.chest }],
            front: FACE,
        },
        {
            name: 'ear',
            type: 'other',
            parent: 'head',
            size: [3, 5, 1],
            origin: [-4.5, 14, -2],
            rotation: [0, 0, -14],
            color: PALETTE.fur,
            front: EAR,
            isExtruded: true,
            isPaired: true,
        },
        {
            name: 'wing',
            type: 'wing',
            parent: 'body',
            size: [12, 10, 1],
            origin: [-14.5, 2, 0],
            rotation: [0, 12, 32],
            pivotRatio: [1, 0.6, 0.5],
            color: PALETTE.membrane,
            front: WING,
            isExtruded: true,
            isPaired: true,
        },
        {
            name: 'leg',
            type: 'leg',
            parent: 'body',
            size: [1, 2, 1],
            origin: [-2, 0.5, -0.5],
            color: PALETTE.bone,
            isPaired: true,
        },
        {
            name: 'foot',
            type: 'other',
            parent: 'leg',
            size: [2, 1, 2],
            origin: [-2.5, 0, -1.5],
            color: PALETTE.pink,
            isPaired: true,
        },
    ],
    settings: {
        healthHearts: 3,
        attackDamage: 0,
        speedBps: 5,
        scale: 0.6,
        behavior: 'peaceful',
        tameItem: createVanillaReference('sweet_berries'),
        canFly: true,
        spawnBiomes: ['caves'],
        spawnTime: 'always',
        drops: [createVanillaDrop('leather', 0, 1, 25)],
    },
    sounds: { ambient: 'mob.bat.idle', hurt: 'mob.bat.hurt', death: 'mob.bat.death' },
};
