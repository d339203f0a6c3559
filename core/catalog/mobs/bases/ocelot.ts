import { createVanillaReference } from '@/core/mod/reference';

import { createQuadrupedLegs } from '../bodyPlans';
import { createVanillaDrop, type MobBase } from '../mobBase';

const PALETTE = {
    fur: '#F7C948',
    spot: '#6B3F1D',
    rosette: '#D98A2B',
    cream: '#FFF4D6',
    iris: '#3FCB5A',
    pink: '#E8798A',
    dark: '#1E1A26',
};

const FACE = `
    .s.s.s.
    .......
    ID...DI
    DD...DD
    c.....c
    ccccccc
`;

const MUZZLE = `
    .P.
`;

const CROWN = `
    .......
    .s...s.
    ...s...
    s.....s
    ..s.s..
`;

const CHEEK = `
    .....
    .s...
    ...s.
    s....
`;

const FLANK = `
    ....ss.....s.
    ss..rs..ss...
    sr......sr..s
    ...s..s......
`;

const BACK = `
    ..s...
    ....ss
    ss..rs
    sr....
    ......
    ...ss.
    ...rs.
    s.....
    ..s..s
    ......
    .ss...
    .sr.s.
`;

const LEG_SPOTS = `
    ..
    s.
    ..
    .s
`;

const INNER_EAR = `
    ..
    .c
`;

export const ocelotBase: MobBase = {
    categories: ['animal'],
    legend: {
        s: PALETTE.spot,
        r: PALETTE.rosette,
        c: PALETTE.cream,
        I: PALETTE.iris,
        P: PALETTE.pink,
        D: PALETTE.dark,
    },
    parts: [
        {
            name: 'body',
            type: 'body',
            size: [6, 5, 13],
            origin: [-3, 6, -6],
            color: PALETTE.fur,
            bands: [
                { from: 'bottom', thickness: 1, color: PALETTE.cream },
                { from: 'front', thickness: 1, color: PALETTE.cream },
            ],
            side: FLANK,
            top: BACK,
        },
        {
            name: 'head',
            type: 'head',
            parent: 'body',
            size: [7, 6, 5],
            origin: [-3.5, 8.5, -10.5],
            color: PALETTE.fur,
            bands: [{ from: 'bottom', thickness: 1, color: PALETTE.cream }],
            front: FACE,
            side: CHEEK,
            top: CROWN,
        },
        {
            name: 'muzzle',
            type: 'other',
            parent: 'head',
            size: [3, 2, 1],
            origin: [-1.5, 8.5, -11.5],
            color: PALETTE.cream,
            front: MUZZLE,
        },
        {
            name: 'ear',
            type: 'other',
            parent: 'head',
            size: [2, 2, 1],
            origin: [-3.5, 14.5, -8],
            color: PALETTE.spot,
            front: INNER_EAR,
            isPaired: true,
        },
        {
            name: 'tail',
            type: 'tail',
            parent: 'body',
            size: [2, 2, 6],
            origin: [-1, 8.5, 6.5],
            rotation: [15, 0, 0],
            color: PALETTE.fur,
            bands: [
                { from: 'front', offset: 2, thickness: 1, color: PALETTE.spot },
                { from: 'front', offset: 4, thickness: 1, color: PALETTE.spot },
            ],
        },
        {
            name: 'tail_tip',
            type: 'other',
            parent: 'tail',
            size: [2, 2, 6],
            origin: [-1, 8.5, 12],
            rotation: [55, 0, 0],
            pivotRatio: [0.5, 0.5, 0],
            color: PALETTE.fur,
            bands: [
                { from: 'front', offset: 2, thickness: 1, color: PALETTE.spot },
                { from: 'back', thickness: 2, color: PALETTE.spot },
            ],
        },
        ...createQuadrupedLegs({
            size: [2, 6, 2],
            x: -3,
            frontZ: -5.5,
            backZ: 4.5,
            color: PALETTE.fur,
            bands: [{ from: 'bottom', thickness: 1, color: PALETTE.cream }],
            front: LEG_SPOTS,
            side: LEG_SPOTS,
        }),
    ],
    settings: {
        healthHearts: 5,
        attackDamage: 3,
        speedBps: 2.5,
        scale: 0.8,
        behavior: 'peaceful',
        tameItem: createVanillaReference('cod'),
        spawnBiomes: ['jungle'],
        spawnTime: 'day',
        drops: [createVanillaDrop('string', 0, 1)],
    },
    sounds: { ambient: 'mob.ocelot.idle', hurt: 'mob.cat.hit', death: 'mob.ocelot.death' },
};
