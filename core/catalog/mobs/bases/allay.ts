import { createVanillaReference } from '@/core/mod/reference';

import { createVanillaDrop, type MobBase } from '../mobBase';

const PALETTE = {
    skin: '#4FD0FA',
    deep: '#2A9BE8',
    wing: '#DBFAFF',
    vein: '#8DE6FF',
    cheek: '#FFB3D9',
    dark: '#17407A',
    white: '#FFFFFF',
};

const GEM = `
    ..
    WW
    WW
`;

const FACE = `
    ........
    ........
    .WD..WD.
    .DD..DD.
    C......C
    ..dWWd..
    ...dd...
`;

const WING = `
    vvv_______
    v..vv_____
    v....v____
    _v.W..v___
    _v.....vv_
    __vv.....v
    ____vvv..v
    _____v...v
    ____v...v_
    ____v..v__
    ____vvv___
`;

export const allayBase: MobBase = {
    categories: ['flying', 'fantasy'],
    legend: {
        d: PALETTE.deep,
        v: PALETTE.vein,
        C: PALETTE.cheek,
        D: PALETTE.dark,
        W: PALETTE.white,
    },
    parts: [
        { name: 'body', type: 'body', size: [4, 5, 3], origin: [-2, 4, -1.5], color: PALETTE.skin, front: GEM },
        {
            name: 'head',
            type: 'head',
            parent: 'body',
            size: [8, 7, 7],
            origin: [-4, 9, -3.5],
            color: PALETTE.skin,
            bands: [
                { from: 'top', thickness: 1, color: PALETTE.vein, isRagged: true },
                { from: 'back', thickness: 1, color: PALETTE.deep, isRagged: true },
            ],
            front: FACE,
        },
        {
            name: 'tuft',
            type: 'other',
            parent: 'head',
            size: [2, 3, 2],
            origin: [-1, 15.5, -2],
            rotation: [-25, 0, 10],
            color: PALETTE.vein,
        },
        {
            name: 'skirt',
            type: 'other',
            parent: 'body',
            size: [6, 3, 4],
            origin: [-3, 2, -2],
            color: PALETTE.deep,
            bands: [{ from: 'bottom', thickness: 1, color: PALETTE.vein, isRagged: true }],
        },
        {
            name: 'trail',
            type: 'tail',
            parent: 'skirt',
            size: [2, 3, 2],
            origin: [-1, 0, -0.5],
            rotation: [25, 0, 0],
            pivotRatio: [0.5, 1, 0.5],
            color: PALETTE.vein,
        },
        {
            name: 'arm',
            type: 'arm',
            parent: 'body',
            size: [2, 4, 2],
            origin: [-4, 4.5, -1],
            rotation: [-35, 0, 25],
            color: PALETTE.skin,
            bands: [{ from: 'bottom', thickness: 1, color: PALETTE.wing }],
            isPaired: true,
        },
        {
            name: 'wing',
            type: 'wing',
            parent: 'body',
            size: [10, 11, 1],
            origin: [-11, 3, 2],
            rotation: [0, 15, 10],
            color: PALETTE.wing,
            front: WING,
            isExtruded: true,
            isPaired: true,
        },
    ],
    settings: {
        healthHearts: 10,
        attackDamage: 0,
        speedBps: 5,
        scale: 0.6,
        behavior: 'peaceful',
        tameItem: createVanillaReference('amethyst_shard'),
        canFly: true,
        spawnBiomes: ['forest', 'cherryGrove'],
        spawnTime: 'day',
        spawnRarity: 'rare',
        drops: [createVanillaDrop('amethyst_shard', 0, 1)],
    },
    sounds: { ambient: 'mob.allay.idle', hurt: 'mob.allay.hurt', death: 'mob.allay.death' },
};
