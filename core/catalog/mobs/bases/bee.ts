import { createVanillaReference } from '@/core/mod/reference';

import { createVanillaDrop, type MobBase } from '../mobBase';

const PALETTE = {
    fur: '#FFC629',
    stripe: '#52341C',
    wing: '#E3F5FF',
    vein: '#9CD3F5',
    cheek: '#FF8F8F',
    dark: '#241A22',
    white: '#FFFFFF',
};

const FACE = `
    ..........
    ..........
    ..........
    .WD....WD.
    .DD....DD.
    .DD....DD.
    CC.D..D.CC
    ....DD....
`;

const WING = `
    __vvvv___
    _v....vv_
    v.......v
    v...vvvvv
    _v.....v_
    __vvvvv__
`;

export const beeBase: MobBase = {
    categories: ['animal', 'flying'],
    legend: {
        v: PALETTE.vein,
        C: PALETTE.cheek,
        D: PALETTE.dark,
        W: PALETTE.white,
    },
    parts: [
        {
            name: 'body',
            type: 'body',
            size: [9, 8, 9],
            origin: [-4.5, 2, -2],
            color: PALETTE.fur,
            bands: [
                { from: 'front', offset: 1, thickness: 2, color: PALETTE.stripe },
                { from: 'front', offset: 5, thickness: 2, color: PALETTE.stripe },
                { from: 'back', thickness: 1, color: PALETTE.stripe },
            ],
        },
        {
            name: 'head',
            type: 'head',
            parent: 'body',
            size: [10, 9, 5],
            origin: [-5, 1.5, -6.5],
            color: PALETTE.fur,
            front: FACE,
        },
        {
            name: 'antenna',
            type: 'other',
            parent: 'head',
            size: [1, 3, 1],
            origin: [-3, 10, -6],
            rotation: [25, 0, -12],
            pivotRatio: [0.5, 0, 0.5],
            color: PALETTE.stripe,
            isPaired: true,
        },
        {
            name: 'antenna_tip',
            type: 'other',
            parent: 'antenna',
            size: [2, 2, 2],
            origin: [-3.5, 13, -6.5],
            color: PALETTE.fur,
            isPaired: true,
        },
        {
            name: 'wing',
            type: 'wing',
            parent: 'body',
            size: [9, 6, 1],
            origin: [-10, 7.5, 0.5],
            rotation: [-20, 20, 42],
            color: PALETTE.wing,
            front: WING,
            isExtruded: true,
            isPaired: true,
        },
        { name: 'stinger', type: 'tail', parent: 'body', size: [1, 1, 3], origin: [-0.5, 5, 7], color: PALETTE.white },
        {
            name: 'front_leg',
            type: 'leg',
            parent: 'body',
            size: [1, 2, 1],
            origin: [-3.5, 0, -1.5],
            color: PALETTE.stripe,
            isPaired: true,
        },
        {
            name: 'middle_leg',
            type: 'leg',
            parent: 'body',
            size: [1, 2, 1],
            origin: [-3.5, 0, 1.5],
            color: PALETTE.stripe,
            isPaired: true,
        },
        {
            name: 'back_leg',
            type: 'leg',
            parent: 'body',
            size: [1, 2, 1],
            origin: [-3.5, 0, 4.5],
            color: PALETTE.stripe,
            isPaired: true,
        },
    ],
    settings: {
        healthHearts: 5,
        attackDamage: 2,
        speedBps: 4,
        scale: 0.7,
        behavior: 'neutral',
        tameItem: createVanillaReference('dandelion'),
        canFly: true,
        spawnBiomes: ['plains', 'forest', 'cherryGrove'],
        spawnTime: 'day',
        drops: [createVanillaDrop('honeycomb', 0, 1)],
    },
    sounds: { hurt: 'mob.bee.hurt', death: 'mob.bee.death' },
};
