import { createVanillaReference } from '@/core/mod/reference';

import { createQuadrupedLegs } from '../bodyPlans';
import { createVanillaDrop, type MobBase } from '../mobBase';

const PALETTE = {
    scales: '#DB4029',
    darkScales: '#9C1C1F',
    belly: '#F7B94A',
    membrane: '#F58F3D',
    horn: '#F6ECD2',
    iris: '#FFD928',
    dark: '#25121A',
};

const FACE = `
    ........
    ss....ss
    DDs..sDD
    ID....DI
    II....II
`;

const CHEEK = `
    .......
    ....sss
    .....DD
    .....II
`;

const SNOUT_FRONT = `
    ......
    .D..D.
    ssssss
    HsHHsH
`;

const SNOUT_SIDE = `
    .....
    .....
    sssss
    .H.HH
`;

const WING = `
    ssssssssssssssssssss
    _mmmmsssmmssssssssss
    __mmsmmsmmmsmmmmmmmm
    __msmmmsmmmmsmmmmmmm
    __smmmmsmmmmsmmmmmmm
    _sbbmmmsmmmmmsmmmmmm
    s___bmmsmmmmmsmmmmmm
    _____bmsmmmmmmsmmmmm
    ______bsbbbmmmsmmmmm
    _______s___bbmsbbbmm
    _______s_____bs___bb
    ______________s_____
`;

const SPINES = `
    _b___b___b_
    bbb_bbb_bbb
`;

const TAIL_FIN = `
    __m__
    _mmm_
    mmsmm
    mmsmm
    m_s_m
`;

export const dragonBase: MobBase = {
    categories: ['fantasy', 'flying'],
    legend: {
        s: PALETTE.darkScales,
        m: PALETTE.membrane,
        b: PALETTE.belly,
        H: PALETTE.horn,
        I: PALETTE.iris,
        D: PALETTE.dark,
    },
    parts: [
        {
            name: 'body',
            type: 'body',
            size: [9, 8, 14],
            origin: [-4.5, 5, -6],
            color: PALETTE.scales,
            bands: [{ from: 'bottom', thickness: 2, color: PALETTE.belly, isRagged: true }],
        },
        {
            name: 'spines',
            type: 'other',
            parent: 'body',
            size: [1, 2, 11],
            origin: [-0.5, 13, -3],
            color: PALETTE.belly,
            side: SPINES,
            isExtruded: true,
        },
        {
            name: 'neck',
            type: 'other',
            // The head turns about the base of the neck, and a copy of the head brings its own neck.
            parent: 'head',
            size: [5, 9, 5],
            origin: [-2.5, 9, -8.5],
            rotation: [20, 0, 0],
            color: PALETTE.scales,
            bands: [{ from: 'front', thickness: 1, color: PALETTE.belly }],
        },
        {
            name: 'head',
            type: 'head',
            parent: 'body',
            size: [8, 7, 7],
            origin: [-4, 16, -12],
            pivotRatio: [0.5, -0.7, 1],
            color: PALETTE.scales,
            front: FACE,
            side: CHEEK,
        },
        {
            name: 'snout',
            type: 'other',
            parent: 'head',
            size: [6, 4, 5],
            origin: [-3, 14.5, -16.5],
            color: PALETTE.scales,
            front: SNOUT_FRONT,
            side: SNOUT_SIDE,
        },
        {
            name: 'horn',
            type: 'other',
            parent: 'head',
            size: [2, 5, 2],
            origin: [-3.5, 22, -7.5],
            rotation: [-30, 0, -8],
            color: PALETTE.horn,
            isPaired: true,
        },
        {
            name: 'wing',
            type: 'wing',
            parent: 'body',
            size: [20, 12, 1],
            origin: [-23, 4, 0],
            rotation: [15, 0, 38],
            pivotRatio: [1, 0.75, 0.5],
            color: PALETTE.membrane,
            front: WING,
            isExtruded: true,
            isPaired: true,
        },
        ...createQuadrupedLegs({
            size: [4, 6, 4],
            x: -5,
            frontZ: -5.5,
            backZ: 3.5,
            color: PALETTE.scales,
            bands: [{ from: 'bottom', thickness: 1, color: PALETTE.darkScales, isRagged: true }],
        }),
        {
            name: 'tail',
            type: 'tail',
            parent: 'body',
            size: [5, 4, 6],
            origin: [-2.5, 7, 7],
            rotation: [-15, 0, 0],
            color: PALETTE.scales,
            bands: [{ from: 'bottom', thickness: 1, color: PALETTE.belly }],
        },
        {
            name: 'tail_tip',
            type: 'tail',
            parent: 'tail',
            size: [3, 2, 5],
            origin: [-1.5, 8, 12.5],
            rotation: [25, 0, 0],
            color: PALETTE.scales,
        },
        {
            name: 'tail_fin',
            type: 'other',
            parent: 'tail_tip',
            size: [5, 1, 5],
            origin: [-2.5, 8.5, 16],
            color: PALETTE.membrane,
            top: TAIL_FIN,
            isExtruded: true,
        },
    ],
    settings: {
        healthHearts: 40,
        attackDamage: 7,
        speedBps: 5.5,
        scale: 1.8,
        behavior: 'tameable',
        tameItem: createVanillaReference('cooked_beef'),
        attackStyle: 'fireball',
        canFly: true,
        isRideable: true,
        isFireImmune: true,
        spawnBiomes: ['mountains'],
        spawnRarity: 'rare',
        drops: [createVanillaDrop('blaze_powder', 1, 3)],
    },
    sounds: { ambient: 'mob.enderdragon.growl', hurt: 'mob.enderdragon.hit', death: 'mob.ravager.death' },
};
