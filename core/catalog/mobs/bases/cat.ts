import { createVanillaReference } from '@/core/mod/reference';

import { createQuadrupedLegs } from '../bodyPlans';
import { createVanillaDrop, type MobBase } from '../mobBase';

const PALETTE = {
    fur: '#F5A94B',
    stripe: '#C96F24',
    cream: '#FFF6E6',
    pink: '#F77F9B',
    collar: '#2F8FEA',
    tag: '#FFD23F',
    dark: '#1E1A26',
    white: '#FFFFFF',
};

const FACE = `
    ..s.s.s..
    ....s....
    .WD...DW.
    .DD...DD.
    ss.cPc.ss
    ..ccccc..
    sscccccss
`;

const CHEEK = `
    ......
    ......
    ......
    ......
    ...sss
    ......
    ....ss
`;

const FLANK = `
    .s..s..s..
    .s..s..s..
    .s.....s..
`;

const BACK = `
    .....
    sssss
    .....
    .....
    sssss
    .....
    .....
    sssss
`;

const INNER_EAR = `
    .P.
    .P.
`;

const BIB = `
    .....
    .ccc.
    .ccc.
    .ccc.
`;

const TAG = `
    ......
    ..GG..
`;

export const catBase: MobBase = {
    categories: ['animal'],
    legend: { s: PALETTE.stripe, c: PALETTE.cream, P: PALETTE.pink, G: PALETTE.tag, D: PALETTE.dark, W: PALETTE.white },
    parts: [
        {
            name: 'body',
            type: 'body',
            size: [5, 5, 10],
            origin: [-2.5, 4, -4],
            color: PALETTE.fur,
            bands: [{ from: 'bottom', thickness: 1, color: PALETTE.cream }],
            side: FLANK,
            top: BACK,
            front: BIB,
        },
        {
            name: 'collar',
            type: 'other',
            parent: 'body',
            size: [6, 2, 4],
            origin: [-3, 7.5, -5],
            color: PALETTE.collar,
            front: TAG,
        },
        {
            name: 'head',
            type: 'head',
            parent: 'body',
            size: [9, 7, 6],
            origin: [-4.5, 9.5, -7.5],
            pivotRatio: [0.5, 0, 0.7],
            color: PALETTE.fur,
            front: FACE,
            side: CHEEK,
        },
        {
            name: 'ear',
            type: 'other',
            parent: 'head',
            size: [3, 2, 1],
            origin: [-4.5, 16.5, -6],
            color: PALETTE.fur,
            front: INNER_EAR,
            isPaired: true,
        },
        {
            name: 'ear_tip',
            type: 'other',
            parent: 'ear',
            size: [2, 1, 1],
            origin: [-4.5, 18.5, -6],
            color: PALETTE.stripe,
            isPaired: true,
        },
        {
            name: 'tail',
            type: 'tail',
            parent: 'body',
            size: [2, 2, 5],
            origin: [-1, 7, 5],
            rotation: [40, 0, 0],
            color: PALETTE.fur,
            bands: [{ from: 'front', offset: 2, thickness: 1, color: PALETTE.stripe }],
        },
        {
            name: 'tail_tip',
            type: 'other',
            parent: 'tail',
            size: [2, 2, 6],
            origin: [-1, 7, 9.5],
            rotation: [45, 0, 0],
            pivotRatio: [0.5, 0.5, 0],
            color: PALETTE.fur,
            bands: [
                { from: 'front', offset: 1, thickness: 1, color: PALETTE.stripe },
                { from: 'back', thickness: 2, color: PALETTE.cream },
            ],
        },
        ...createQuadrupedLegs({
            size: [2, 4, 2],
            x: -2.5,
            frontZ: -4,
            backZ: 3.5,
            color: PALETTE.fur,
            bands: [
                { from: 'bottom', thickness: 1, color: PALETTE.cream },
                { from: 'top', offset: 1, thickness: 1, color: PALETTE.stripe },
            ],
        }),
    ],
    settings: {
        healthHearts: 5,
        attackDamage: 4,
        speedBps: 2.5,
        scale: 0.7,
        behavior: 'tameable',
        tameItem: createVanillaReference('cod'),
        spawnBiomes: ['plains', 'savanna'],
        spawnTime: 'day',
        drops: [createVanillaDrop('string', 0, 2)],
    },
    sounds: { ambient: 'mob.cat.straymeow', hurt: 'mob.cat.hit', death: 'mob.cat.hit' },
};
