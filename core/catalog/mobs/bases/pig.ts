import { createVanillaReference } from '@/core/mod/reference';

import { createQuadrupedLegs } from '../bodyPlans';
import { createVanillaDrop, type MobBase } from '../mobBase';

const PALETTE = {
    skin: '#F9A3B4',
    blush: '#F0738F',
    hoof: '#9C4A5C',
    belly: '#FFC6CF',
    dark: '#1E1A26',
    white: '#FFFFFF',
};

const FACE = `
    ........
    ........
    .WD..DW.
    .DD..DD.
    ........
    B......B
`;

const FLANK = `
    ..bbb........
    ..bb.....b...
    .............
    ......bb.....
    .b....bbb....
`;

const BACK = `
    ..........
    ..........
    bb........
    bbb.......
    bb.....bb.
    ......bbb.
    .......b..
`;

const CURL = `
    _...
    _._.
    ..._
    __._
`;

const SNOUT = `
    .....
    .H.H.
`;

export const pigBase: MobBase = {
    categories: ['animal'],
    legend: { b: PALETTE.blush, B: PALETTE.blush, H: PALETTE.hoof, D: PALETTE.dark, W: PALETTE.white },
    parts: [
        {
            name: 'body',
            type: 'body',
            size: [10, 8, 13],
            origin: [-5, 4, -6],
            color: PALETTE.skin,
            bands: [{ from: 'bottom', thickness: 1, color: PALETTE.belly, isRagged: true }],
            side: FLANK,
            top: BACK,
        },
        {
            name: 'head',
            type: 'head',
            parent: 'body',
            size: [8, 8, 7],
            origin: [-4, 6, -12],
            color: PALETTE.skin,
            front: FACE,
        },
        {
            name: 'snout',
            type: 'other',
            parent: 'head',
            size: [5, 3, 2],
            origin: [-2.5, 6.5, -14],
            color: PALETTE.blush,
            front: SNOUT,
        },
        {
            name: 'ear',
            type: 'other',
            parent: 'head',
            size: [3, 3, 1],
            origin: [-5, 13, -10],
            rotation: [25, 0, -25],
            color: PALETTE.blush,
            isPaired: true,
        },
        ...createQuadrupedLegs({
            size: [3, 4, 3],
            x: -4.5,
            frontZ: -5.5,
            backZ: 3.5,
            color: PALETTE.skin,
            bands: [{ from: 'bottom', thickness: 1, color: PALETTE.hoof }],
        }),
        {
            name: 'tail',
            type: 'tail',
            parent: 'body',
            size: [1, 4, 4],
            origin: [-0.5, 9.5, 7],
            color: PALETTE.blush,
            side: CURL,
            isExtruded: true,
        },
    ],
    settings: {
        healthHearts: 5,
        attackDamage: 0,
        speedBps: 2.7,
        behavior: 'peaceful',
        tameItem: createVanillaReference('carrot'),
        spawnBiomes: ['plains', 'forest'],
        spawnTime: 'day',
        drops: [createVanillaDrop('porkchop', 1, 3)],
    },
    sounds: { ambient: 'mob.pig.say', hurt: 'mob.pig.say', death: 'mob.pig.death', step: 'mob.pig.step' },
};
