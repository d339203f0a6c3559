import { createVanillaReference } from '@/core/mod/reference';

import { createQuadrupedLegs } from '../bodyPlans';
import { createVanillaDrop, type MobBase } from '../mobBase';

const PALETTE = {
    wool: '#FFFBF0',
    curl: '#E4DACB',
    skin: '#EBBF98',
    pink: '#E8718C',
    hoof: '#5E463C',
    dark: '#1E1A26',
    white: '#FFFFFF',
};

const FACE = `
    .......
    .......
    WD...DW
    DD...DD
    ..PPP..
    ...P...
`;

const CURLS = `
    .............
    ..cc.....cc..
    .c......c....
    .............
    .....cc....c.
    ....c.....c..
    .c...........
`;

const BACK_CURLS = `
    .........
    .cc...c..
    c......c.
    .........
    ...cc....
    .....c...
    .........
    .c....cc.
    ..c..c...
`;

const SIDE_CURLS = `
    .........
    .cc......
    c.....cc.
    ...c....c
    ....c....
`;

const INNER_EAR = `
    ...
    .PP
`;

export const sheepBase: MobBase = {
    categories: ['animal'],
    legend: { c: PALETTE.curl, P: PALETTE.pink, D: PALETTE.dark, W: PALETTE.white },
    parts: [
        {
            name: 'body',
            type: 'body',
            size: [11, 8, 13],
            origin: [-5.5, 5, -6],
            color: PALETTE.wool,
            bands: [{ from: 'bottom', thickness: 1, color: PALETTE.curl, isRagged: true }],
            side: CURLS,
        },
        {
            name: 'fleece',
            type: 'body',
            parent: 'body',
            size: [9, 10, 11],
            origin: [-4.5, 4.5, -5],
            color: PALETTE.wool,
            top: BACK_CURLS,
        },
        {
            name: 'side_fleece',
            type: 'other',
            parent: 'body',
            size: [13, 5, 9],
            origin: [-6.5, 6.5, -4],
            color: PALETTE.wool,
            side: SIDE_CURLS,
        },
        {
            name: 'head',
            type: 'head',
            parent: 'body',
            size: [7, 7, 5],
            origin: [-3.5, 9, -11],
            color: PALETTE.skin,
            bands: [{ from: 'back', thickness: 1, color: PALETTE.wool, isRagged: true }],
            front: FACE,
        },
        {
            name: 'forelock',
            type: 'other',
            parent: 'head',
            size: [8, 3, 6],
            origin: [-4, 14.5, -11.5],
            color: PALETTE.wool,
        },
        {
            name: 'ear',
            type: 'other',
            parent: 'head',
            size: [3, 2, 1],
            origin: [-6.5, 12.5, -9],
            rotation: [0, 0, -25],
            color: PALETTE.skin,
            front: INNER_EAR,
            isPaired: true,
        },
        {
            name: 'tail',
            type: 'tail',
            parent: 'body',
            size: [3, 3, 2],
            origin: [-1.5, 9.5, 7],
            rotation: [-20, 0, 0],
            color: PALETTE.wool,
        },
        ...createQuadrupedLegs({
            size: [2, 5, 2],
            x: -4,
            frontZ: -4.5,
            backZ: 3.5,
            color: PALETTE.skin,
            bands: [
                { from: 'top', thickness: 1, color: PALETTE.wool, isRagged: true },
                { from: 'bottom', thickness: 1, color: PALETTE.hoof },
            ],
        }),
    ],
    settings: {
        healthHearts: 4,
        attackDamage: 0,
        speedBps: 1.7,
        scale: 1.2,
        behavior: 'peaceful',
        tameItem: createVanillaReference('wheat'),
        spawnBiomes: ['plains', 'mountains'],
        spawnTime: 'day',
        drops: [createVanillaDrop('white_wool', 1, 2)],
    },
    sounds: { ambient: 'mob.sheep.say', hurt: 'mob.sheep.say', death: 'mob.sheep.say', step: 'mob.sheep.step' },
};
