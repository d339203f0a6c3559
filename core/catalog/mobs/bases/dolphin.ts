import { createVanillaReference } from '@/core/mod/reference';

import { createVanillaDrop, type MobBase } from '../mobBase';

const PALETTE = {
    skin: '#5DB2F0',
    back: '#3A84D1',
    belly: '#EAF6FF',
    dark: '#17233D',
    white: '#FFFFFF',
};

const FACE = `
    .......
    WD...WD
    DD...DD
`;

const CHEEK = `
    .....
    ....D
    ....D
    .b...
    ..bbb
`;

const DORSAL_FIN = `
    ..___
    ...__
    _..._
    _....
    .....
`;

const FLUKE = `
    .._______..
    ....._.....
    _........._
    ___.....___
`;

export const dolphinBase: MobBase = {
    categories: ['animal', 'water'],
    legend: {
        b: PALETTE.back,
        D: PALETTE.dark,
        W: PALETTE.white,
    },
    parts: [
        {
            name: 'body',
            type: 'body',
            size: [7, 7, 11],
            origin: [-3.5, 1, -5],
            rotation: [-14, 0, 0],
            color: PALETTE.skin,
            bands: [
                { from: 'top', thickness: 1, color: PALETTE.back, isRagged: true },
                { from: 'bottom', thickness: 2, color: PALETTE.belly },
            ],
        },
        {
            name: 'head',
            type: 'head',
            parent: 'body',
            size: [7, 6, 5],
            origin: [-3.5, 1, -9.5],
            rotation: [8, 0, 0],
            color: PALETTE.skin,
            bands: [{ from: 'bottom', thickness: 2, color: PALETTE.belly }],
            front: FACE,
            side: CHEEK,
        },
        { name: 'snout', type: 'other', parent: 'head', size: [3, 2, 5], origin: [-1.5, 2, -14], color: PALETTE.skin },
        {
            name: 'jaw',
            type: 'other',
            parent: 'head',
            size: [3, 1, 4],
            origin: [-1.5, 0.5, -13],
            rotation: [8, 0, 0],
            color: PALETTE.belly,
        },
        {
            name: 'dorsal_fin',
            type: 'other',
            parent: 'body',
            size: [1, 5, 5],
            origin: [-0.5, 8, -2.5],
            color: PALETTE.back,
            side: DORSAL_FIN,
            isExtruded: true,
        },
        {
            name: 'fin',
            type: 'wing',
            parent: 'body',
            size: [5, 1, 3],
            origin: [-8, 2, -3.5],
            rotation: [0, 25, -30],
            color: PALETTE.back,
            isPaired: true,
        },
        {
            name: 'tail',
            type: 'tail',
            parent: 'body',
            size: [5, 5, 6],
            origin: [-2.5, 2, 5],
            rotation: [10, -12, 0],
            color: PALETTE.skin,
            bands: [
                { from: 'top', thickness: 1, color: PALETTE.back },
                { from: 'bottom', thickness: 1, color: PALETTE.belly },
            ],
        },
        {
            name: 'tail_tip',
            type: 'tail',
            parent: 'tail',
            size: [3, 3, 5],
            origin: [-1.5, 3, 10],
            rotation: [28, -10, 0],
            color: PALETTE.skin,
            bands: [{ from: 'top', thickness: 1, color: PALETTE.back }],
        },
        {
            name: 'fluke',
            type: 'other',
            parent: 'tail_tip',
            size: [11, 1, 4],
            origin: [-5.5, 4, 14],
            rotation: [35, 0, 0],
            pivotRatio: [0.5, 0.5, 0],
            color: PALETTE.back,
            top: FLUKE,
            isExtruded: true,
        },
    ],
    settings: {
        healthHearts: 5,
        attackDamage: 3,
        speedBps: 7,
        behavior: 'neutral',
        tameItem: createVanillaReference('cod'),
        locomotion: 'swim',
        spawnBiomes: ['ocean'],
        spawnTime: 'always',
        drops: [createVanillaDrop('cod', 0, 1)],
    },
    sounds: { ambient: 'mob.dolphin.idle', hurt: 'mob.dolphin.hurt', death: 'mob.dolphin.death' },
};
