import { createVanillaReference } from '@/core/mod/reference';

import { createQuadrupedLegs } from '../bodyPlans';
import { createVanillaDrop, type MobBase } from '../mobBase';

const PALETTE = {
    skin: '#93A5C4',
    wrinkle: '#7083A6',
    pink: '#F2A9BC',
    ivory: '#FFF6DF',
    red: '#D93A4A',
    gold: '#FFD23F',
    dark: '#1E1A26',
    white: '#FFFFFF',
};

const FACE = `
    ..........
    ...wwww...
    ..........
    .WD....DW.
    .DD....DD.
    ..........
    p........p
`;

const EAR_FRONT = `
    .......
    .ppppp.
    .pppppp
    .pppppp
    .pppppp
    ..ppppp
    ...ppp.
`;

const TOES = `
    .....
    .....
    .....
    .....
    .....
    .....
    I.I.I
`;

const BLANKET_SIDE = `
    ....grrrrrrg....
    ....grrrrrrg....
    ....grrggrrg....
    ....grrrrrrg....
    ....gggggggg....
`;

const BLANKET_TOP = `
    .............
    .............
    .............
    .............
    ggggggggggggg
    rrrrrrrrrrrrr
    rrrrrrgrrrrrr
    rrrrrgggrrrrr
    rrrrrgggrrrrr
    rrrrrrgrrrrrr
    rrrrrrrrrrrrr
    ggggggggggggg
`;

export const elephantBase: MobBase = {
    categories: ['animal'],
    legend: {
        w: PALETTE.wrinkle,
        p: PALETTE.pink,
        I: PALETTE.ivory,
        r: PALETTE.red,
        g: PALETTE.gold,
        D: PALETTE.dark,
        W: PALETTE.white,
    },
    parts: [
        {
            name: 'body',
            type: 'body',
            size: [13, 11, 16],
            origin: [-6.5, 7, -6],
            color: PALETTE.skin,
            bands: [{ from: 'bottom', thickness: 1, color: PALETTE.wrinkle, isRagged: true }],
            side: BLANKET_SIDE,
            top: BLANKET_TOP,
        },
        {
            name: 'head',
            type: 'head',
            parent: 'body',
            size: [10, 10, 8],
            origin: [-5, 11, -13],
            color: PALETTE.skin,
            front: FACE,
        },
        {
            name: 'ear',
            type: 'other',
            parent: 'head',
            size: [7, 9, 1],
            origin: [-11.5, 12.5, -9],
            rotation: [0, 15, 8],
            pivotRatio: [1, 0.5, 0.5],
            color: PALETTE.skin,
            front: EAR_FRONT,
            isPaired: true,
        },
        {
            name: 'trunk',
            type: 'other',
            parent: 'head',
            size: [4, 8, 3],
            origin: [-2, 8, -14.5],
            rotation: [-20, 0, 0],
            pivotRatio: [0.5, 1, 0.5],
            color: PALETTE.skin,
            bands: [
                { from: 'top', offset: 3, thickness: 1, color: PALETTE.wrinkle },
                { from: 'top', offset: 6, thickness: 1, color: PALETTE.wrinkle },
            ],
        },
        {
            name: 'trunk_middle',
            type: 'other',
            parent: 'trunk',
            size: [3, 5, 3],
            origin: [-1.5, 4, -14.5],
            rotation: [-45, 0, 0],
            pivotRatio: [0.5, 1, 0.5],
            color: PALETTE.skin,
            bands: [{ from: 'top', offset: 2, thickness: 1, color: PALETTE.wrinkle }],
        },
        {
            name: 'trunk_tip',
            type: 'other',
            parent: 'trunk_middle',
            size: [2, 4, 2],
            origin: [-1, 1, -14],
            rotation: [-65, 0, 0],
            pivotRatio: [0.5, 1, 0.5],
            color: PALETTE.skin,
            bands: [{ from: 'bottom', thickness: 1, color: PALETTE.pink }],
        },
        {
            name: 'tusk',
            type: 'other',
            parent: 'head',
            size: [1, 6, 1],
            origin: [-4, 7, -13],
            rotation: [-55, 0, 8],
            pivotRatio: [0.5, 1, 0.5],
            color: PALETTE.ivory,
            isPaired: true,
        },
        {
            name: 'tail',
            type: 'tail',
            parent: 'body',
            size: [1, 7, 1],
            origin: [-0.5, 9, 10],
            rotation: [15, 0, 0],
            pivotRatio: [0.5, 1, 0],
            color: PALETTE.skin,
            bands: [{ from: 'bottom', thickness: 2, color: PALETTE.wrinkle }],
        },
        ...createQuadrupedLegs({
            size: [5, 7, 5],
            x: -6,
            frontZ: -5.5,
            backZ: 4.5,
            color: PALETTE.skin,
            bands: [{ from: 'top', offset: 2, thickness: 1, color: PALETTE.wrinkle }],
            front: TOES,
            side: TOES,
        }),
    ],
    settings: {
        healthHearts: 30,
        attackDamage: 8,
        speedBps: 3.5,
        scale: 2.1,
        behavior: 'tameable',
        tameItem: createVanillaReference('melon_slice'),
        isRideable: true,
        spawnBiomes: ['savanna', 'jungle'],
        spawnTime: 'day',
        drops: [createVanillaDrop('leather', 1, 3)],
    },
    sounds: {
        ambient: 'mob.sniffer.idle',
        hurt: 'mob.sniffer.hurt',
        death: 'mob.sniffer.death',
        step: 'mob.ravager.step',
    },
};
