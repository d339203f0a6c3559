import { createVanillaReference } from '@/core/mod/reference';

import { createQuadrupedLegs } from '../bodyPlans';
import { createVanillaDrop, type MobBase } from '../mobBase';

const PALETTE = {
    fur: '#FAF7EF',
    black: '#48455C',
    pink: '#F9A3B4',
    bamboo: '#6CCB3F',
    node: '#3A8F2E',
    dark: '#1E1A26',
    white: '#FFFFFF',
};

const FACE = `
    ..........
    ..........
    ..kk..kk..
    .kWk..kWk.
    .kkk..kkk.
    .kk....kk.
    P........P
`;

const MUZZLE = `
    .DD.
    ....
    .PP.
`;

export const pandaBase: MobBase = {
    categories: ['animal'],
    legend: { k: PALETTE.black, P: PALETTE.pink, D: PALETTE.dark, W: PALETTE.white },
    parts: [
        {
            name: 'body',
            type: 'body',
            size: [12, 10, 14],
            origin: [-6, 4, -6],
            color: PALETTE.fur,
            bands: [{ from: 'front', thickness: 4, color: PALETTE.black, isRagged: true }],
        },
        {
            name: 'head',
            type: 'head',
            parent: 'body',
            size: [10, 9, 7],
            origin: [-5, 7, -12.5],
            color: PALETTE.fur,
            front: FACE,
        },
        {
            name: 'muzzle',
            type: 'other',
            parent: 'head',
            size: [4, 3, 2],
            origin: [-2, 7.5, -14],
            color: PALETTE.fur,
            front: MUZZLE,
        },
        {
            name: 'ear',
            type: 'other',
            parent: 'head',
            size: [3, 3, 2],
            origin: [-6, 15, -10],
            color: PALETTE.black,
            isPaired: true,
        },
        {
            name: 'bamboo',
            type: 'other',
            parent: 'muzzle',
            size: [14, 1, 1],
            origin: [-7, 7.5, -13.5],
            rotation: [0, 0, 8],
            color: PALETTE.bamboo,
            bands: [
                { from: 'left', offset: 2, thickness: 1, color: PALETTE.node },
                { from: 'right', offset: 2, thickness: 1, color: PALETTE.node },
            ],
        },
        {
            name: 'bamboo_leaf',
            type: 'other',
            parent: 'bamboo',
            size: [2, 3, 1],
            origin: [-8, 8, -13.5],
            rotation: [0, 0, -30],
            color: PALETTE.bamboo,
            bands: [{ from: 'top', thickness: 1, color: PALETTE.node }],
        },
        { name: 'tail', type: 'tail', parent: 'body', size: [3, 3, 2], origin: [-1.5, 9, 8], color: PALETTE.fur },
        ...createQuadrupedLegs({ size: [4, 5, 4], x: -6, frontZ: -6, backZ: 3.5, color: PALETTE.black }),
    ],
    settings: {
        healthHearts: 10,
        attackDamage: 2,
        speedBps: 1,
        scale: 1.3,
        behavior: 'neutral',
        tameItem: createVanillaReference('bamboo'),
        spawnBiomes: ['jungle'],
        spawnTime: 'day',
        drops: [createVanillaDrop('bamboo', 0, 2)],
    },
    sounds: { ambient: 'mob.panda.idle', hurt: 'mob.panda.hurt', death: 'mob.panda.death', step: 'mob.panda.step' },
};
