import { createVanillaReference } from '@/core/mod/reference';

import { createQuadrupedLegs } from '../bodyPlans';
import { createVanillaDrop, type MobBase } from '../mobBase';

const PALETTE = {
    fur: '#EDB04A',
    mane: '#A84A1C',
    darkMane: '#7D3214',
    cream: '#FFEBC2',
    nose: '#5A2A22',
    pink: '#E8798A',
    dark: '#1E1A26',
    white: '#FFFFFF',
};

const FACE = `
    mm....mm
    m......m
    .WD..DW.
    .DD..DD.
`;

const MUZZLE = `
    .NN.
    ....
    .PP.
`;

const INNER_EAR = `
    ..
    .N
`;

export const lionBase: MobBase = {
    categories: ['animal'],
    legend: { m: PALETTE.darkMane, N: PALETTE.nose, P: PALETTE.pink, D: PALETTE.dark, W: PALETTE.white },
    parts: [
        {
            name: 'body',
            type: 'body',
            size: [8, 8, 14],
            origin: [-4, 6, -5],
            color: PALETTE.fur,
            bands: [{ from: 'bottom', thickness: 1, color: PALETTE.cream, isRagged: true }],
        },
        {
            name: 'head',
            type: 'head',
            parent: 'body',
            size: [8, 8, 5],
            origin: [-4, 10, -12],
            color: PALETTE.fur,
            front: FACE,
        },
        {
            name: 'mane',
            type: 'other',
            parent: 'head',
            size: [12, 12, 7],
            origin: [-6, 8, -10],
            color: PALETTE.mane,
            bands: [{ from: 'back', thickness: 1, color: PALETTE.darkMane, isRagged: true }],
        },
        {
            name: 'mane_fringe',
            type: 'other',
            parent: 'head',
            size: [12, 12, 4],
            origin: [-6, 8, -9],
            rotation: [0, 0, 45],
            color: PALETTE.darkMane,
        },
        {
            name: 'muzzle',
            type: 'other',
            parent: 'head',
            size: [4, 3, 2],
            origin: [-2, 10.5, -14],
            color: PALETTE.cream,
            front: MUZZLE,
        },
        {
            name: 'ear',
            type: 'other',
            parent: 'head',
            size: [2, 2, 1],
            origin: [-5, 17.5, -11],
            color: PALETTE.fur,
            front: INNER_EAR,
            isPaired: true,
        },
        {
            name: 'tail',
            type: 'tail',
            parent: 'body',
            size: [1, 1, 8],
            origin: [-0.5, 12, 8.5],
            rotation: [40, 0, 0],
            color: PALETTE.fur,
        },
        {
            name: 'tail_tuft',
            type: 'other',
            parent: 'tail',
            size: [2, 2, 3],
            origin: [-1, 11.5, 15.5],
            color: PALETTE.mane,
        },
        ...createQuadrupedLegs({
            size: [3, 6, 4],
            x: -4,
            frontZ: -5,
            backZ: 4.5,
            color: PALETTE.fur,
            bands: [{ from: 'bottom', thickness: 1, color: PALETTE.cream, isRagged: true }],
        }),
    ],
    settings: {
        healthHearts: 15,
        attackDamage: 7,
        speedBps: 5,
        scale: 1.2,
        behavior: 'neutral',
        tameItem: createVanillaReference('beef'),
        spawnBiomes: ['savanna'],
        spawnTime: 'day',
        drops: [createVanillaDrop('leather', 0, 2)],
    },
    sounds: {
        ambient: 'mob.polarbear.idle',
        hurt: 'mob.polarbear.hurt',
        death: 'mob.polarbear.death',
        step: 'mob.polarbear.step',
    },
};
