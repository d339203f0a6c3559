import { createVanillaReference } from '@/core/mod/reference';

import { createQuadrupedLegs } from '../bodyPlans';
import { createVanillaDrop, type MobBase } from '../mobBase';

const PALETTE = {
    fur: '#C43D32',
    darkFur: '#8A2A2E',
    moss: '#35B577',
    lightMoss: '#86DB6A',
    beak: '#FFC93C',
    nostril: '#9C5A1A',
    petal: '#FF8CC0',
    dark: '#1E1A26',
    white: '#FFFFFF',
};

const FACE = `
    ........
    ........
    .WD..DW.
    .DD..DD.
`;

const NOSTRILS = `
    ........
    .NN..NN.
`;

const MOSS = `
    ............
    .ll.....P...
    ..l....PYP..
    ........P...
    ....ll......
    ...lll...l..
    .........ll.
    ..P.........
    .PYP..ll....
    ..P....l....
    ............
    ....l....ll.
    ...ll.......
`;

const FLOWER = `
    ...
    .Y.
`;

export const snifferBase: MobBase = {
    categories: ['animal', 'fantasy'],
    legend: {
        l: PALETTE.lightMoss,
        Y: PALETTE.beak,
        N: PALETTE.nostril,
        P: PALETTE.petal,
        D: PALETTE.dark,
        W: PALETTE.white,
    },
    parts: [
        {
            name: 'body',
            type: 'body',
            size: [14, 10, 18],
            origin: [-7, 4, -8],
            color: PALETTE.fur,
            bands: [
                { from: 'bottom', thickness: 1, color: PALETTE.darkFur, isRagged: true },
                { from: 'top', thickness: 3, color: PALETTE.moss, isRagged: true },
            ],
        },
        {
            name: 'moss',
            type: 'body',
            parent: 'body',
            size: [12, 2, 15],
            origin: [-6, 14, -6.5],
            color: PALETTE.moss,
            top: MOSS,
        },
        {
            name: 'head',
            type: 'head',
            parent: 'body',
            size: [8, 7, 6],
            origin: [-4, 6, -14],
            color: PALETTE.fur,
            bands: [{ from: 'top', thickness: 1, color: PALETTE.moss }],
            front: FACE,
        },
        {
            name: 'beak',
            type: 'other',
            parent: 'head',
            size: [8, 4, 5],
            origin: [-4, 4.5, -18.5],
            color: PALETTE.beak,
            bands: [{ from: 'bottom', thickness: 1, color: PALETTE.nostril }],
            front: NOSTRILS,
        },
        {
            name: 'ear',
            type: 'other',
            parent: 'head',
            size: [1, 7, 3],
            origin: [-5, 5.5, -12],
            rotation: [0, 0, 18],
            pivotRatio: [0.5, 1, 0.5],
            color: PALETTE.darkFur,
            isPaired: true,
        },
        {
            name: 'stem',
            type: 'other',
            parent: 'head',
            size: [1, 3, 1],
            origin: [-0.5, 13, -12],
            color: PALETTE.lightMoss,
        },
        {
            name: 'flower',
            type: 'other',
            parent: 'stem',
            size: [3, 1, 3],
            origin: [-1.5, 15.5, -13],
            rotation: [35, 0, 0],
            color: PALETTE.petal,
            top: FLOWER,
        },
        ...createQuadrupedLegs({
            size: [4, 4, 4],
            x: -6.5,
            frontZ: -7.5,
            backZ: 5.5,
            color: PALETTE.darkFur,
            bands: [{ from: 'bottom', thickness: 1, color: PALETTE.beak }],
        }),
        {
            name: 'middle_leg',
            type: 'leg',
            parent: 'body',
            size: [4, 4, 4],
            origin: [-6.5, 0, -1],
            color: PALETTE.darkFur,
            bands: [{ from: 'bottom', thickness: 1, color: PALETTE.beak }],
            isPaired: true,
        },
    ],
    settings: {
        healthHearts: 7,
        attackDamage: 0,
        speedBps: 1,
        scale: 1.8,
        behavior: 'peaceful',
        tameItem: createVanillaReference('wheat_seeds'),
        spawnBiomes: ['plains', 'jungle'],
        spawnTime: 'day',
        spawnRarity: 'rare',
        drops: [createVanillaDrop('wheat_seeds', 1, 3)],
    },
    sounds: {
        ambient: 'mob.sniffer.idle',
        hurt: 'mob.sniffer.hurt',
        death: 'mob.sniffer.death',
        step: 'mob.sniffer.step',
    },
};
