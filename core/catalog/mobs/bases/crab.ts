import { createVanillaReference } from '@/core/mod/reference';

import { createVanillaDrop, type MobBase } from '../mobBase';

const PALETTE = {
    shell: '#F24E33',
    shade: '#BF2F2B',
    belly: '#FFD9A8',
    dark: '#26141A',
    white: '#FFFFFF',
};

const MOUTH = `
    ......
    D....D
    .DDDD.
`;

const SPOTS = `
    ........
    .b....b.
    ...bb...
    b......b
    ..s..s..
`;

const PUPIL = `
    ...
    .DD
    .DD
`;

export const crabBase: MobBase = {
    categories: ['animal', 'water'],
    legend: {
        s: PALETTE.shade,
        b: PALETTE.belly,
        D: PALETTE.dark,
    },
    parts: [
        {
            name: 'body',
            type: 'body',
            size: [12, 5, 9],
            origin: [-6, 2.5, -4.5],
            color: PALETTE.shell,
            bands: [{ from: 'bottom', thickness: 1, color: PALETTE.belly, isRagged: true }],
            front: MOUTH,
        },
        {
            name: 'carapace',
            type: 'other',
            parent: 'body',
            size: [10, 1, 6],
            origin: [-5, 7.5, -2],
            color: PALETTE.shell,
            top: SPOTS,
        },
        {
            name: 'eye_stalk',
            type: 'other',
            parent: 'body',
            size: [1, 2, 1],
            origin: [-3, 7.5, -4],
            color: PALETTE.shade,
            isPaired: true,
        },
        {
            name: 'eye',
            type: 'other',
            parent: 'eye_stalk',
            size: [3, 3, 2],
            origin: [-4, 9, -4.5],
            color: PALETTE.white,
            front: PUPIL,
            isPaired: true,
        },
        {
            name: 'arm',
            type: 'arm',
            parent: 'body',
            size: [5, 2, 2],
            origin: [-10, 4.5, -4.5],
            rotation: [0, 5, 25],
            color: PALETTE.shade,
            isPaired: true,
        },
        {
            name: 'claw',
            type: 'other',
            parent: 'arm',
            size: [6, 3, 3],
            origin: [-13.5, 5.5, -5],
            rotation: [0, 0, -42],
            pivotRatio: [0.7, 0, 0.5],
            color: PALETTE.shell,
            isPaired: true,
        },
        {
            name: 'outer_pincer',
            type: 'other',
            parent: 'claw',
            size: [2, 5, 2],
            origin: [-13.5, 8, -4.5],
            color: PALETTE.shell,
            bands: [{ from: 'top', thickness: 1, color: PALETTE.belly }],
            isPaired: true,
        },
        {
            name: 'inner_pincer',
            type: 'other',
            parent: 'claw',
            size: [2, 3, 2],
            origin: [-9.5, 8, -4.5],
            rotation: [0, 0, 8],
            color: PALETTE.shell,
            bands: [{ from: 'top', thickness: 1, color: PALETTE.belly }],
            isPaired: true,
        },
        {
            name: 'front_leg',
            type: 'leg',
            parent: 'body',
            size: [6, 1, 1],
            origin: [-11, 3.5, -1.5],
            rotation: [0, -12, -38],
            color: PALETTE.shade,
            bands: [{ from: 'right', thickness: 1, color: PALETTE.belly }],
            isPaired: true,
        },
        {
            name: 'middle_leg',
            type: 'leg',
            parent: 'body',
            size: [6, 1, 1],
            origin: [-11, 3.5, 1],
            rotation: [0, 8, -38],
            color: PALETTE.shade,
            bands: [{ from: 'right', thickness: 1, color: PALETTE.belly }],
            isPaired: true,
        },
        {
            name: 'back_leg',
            type: 'leg',
            parent: 'body',
            size: [6, 1, 1],
            origin: [-11, 3.5, 3],
            rotation: [0, 30, -42],
            color: PALETTE.shade,
            bands: [{ from: 'right', thickness: 1, color: PALETTE.belly }],
            isPaired: true,
        },
    ],
    settings: {
        healthHearts: 4,
        attackDamage: 2,
        speedBps: 2,
        scale: 0.7,
        behavior: 'neutral',
        tameItem: createVanillaReference('cod'),
        locomotion: 'swim',
        spawnBiomes: ['beach'],
        spawnTime: 'always',
        drops: [createVanillaDrop('bone_meal', 0, 2)],
    },
    sounds: {
        ambient: 'mob.silverfish.say',
        hurt: 'mob.silverfish.hit',
        death: 'mob.silverfish.kill',
        step: 'mob.silverfish.step',
    },
};
