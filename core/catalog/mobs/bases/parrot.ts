import { createVanillaReference } from '@/core/mod/reference';

import { createVanillaDrop, type MobBase } from '../mobBase';

const PALETTE = {
    red: '#F03A34',
    yellow: '#FFD12E',
    blue: '#2F86F5',
    green: '#3CC95A',
    beak: '#FFE2A3',
    claw: '#6B6478',
    dark: '#211A26',
    white: '#FFFFFF',
};

const BREAST = `
    ....
    ....
    ....
    y..y
    .yy.
`;

const FACE = `
    ......
    WW..WW
    DW..WD
    DW..WD
`;

const CHEEK = `
    ......
    ...WWW
    ...WWD
    ...WDD
    ....WW
`;

const CREST = `
    b_b___
    ._._b_
    _...._
    __....
`;

const WING = `
    .........
    .........
    _........
    .........
    __.......
    _._......
    ___._._._
`;

const TAIL = `
    _._
    _._
`;

export const parrotBase: MobBase = {
    categories: ['animal', 'flying'],
    legend: {
        y: PALETTE.yellow,
        b: PALETTE.blue,
        D: PALETTE.dark,
        W: PALETTE.white,
    },
    parts: [
        { name: 'body', type: 'body', size: [6, 8, 6], origin: [-3, 3, -3], color: PALETTE.red, front: BREAST },
        {
            name: 'head',
            type: 'head',
            parent: 'body',
            size: [6, 6, 6],
            origin: [-3, 11, -4.5],
            color: PALETTE.red,
            front: FACE,
            side: CHEEK,
        },
        { name: 'beak', type: 'other', parent: 'head', size: [2, 3, 3], origin: [-1, 12, -7.5], color: PALETTE.beak },
        {
            name: 'beak_hook',
            type: 'other',
            parent: 'beak',
            size: [2, 2, 1],
            origin: [-1, 10.5, -7.5],
            color: PALETTE.claw,
        },
        {
            name: 'crest',
            type: 'other',
            parent: 'head',
            size: [1, 4, 6],
            origin: [-0.5, 17, -3.5],
            color: PALETTE.yellow,
            side: CREST,
            isExtruded: true,
        },
        {
            name: 'wing',
            type: 'wing',
            parent: 'body',
            size: [9, 7, 1],
            origin: [-11.5, 4, 0],
            rotation: [0, 12, 25],
            pivotRatio: [1, 0.85, 0.5],
            color: PALETTE.red,
            bands: [
                { from: 'top', offset: 2, thickness: 2, color: PALETTE.yellow },
                { from: 'top', offset: 4, thickness: 1, color: PALETTE.green },
                { from: 'bottom', thickness: 2, color: PALETTE.blue },
                { from: 'right', thickness: 2, color: PALETTE.blue },
            ],
            front: WING,
            isExtruded: true,
            isPaired: true,
        },
        {
            name: 'tail',
            type: 'tail',
            parent: 'body',
            size: [3, 1, 10],
            origin: [-1.5, 4, 2],
            rotation: [-18, 0, 0],
            color: PALETTE.red,
            bands: [
                { from: 'back', thickness: 5, color: PALETTE.blue, isRagged: true },
                { from: 'back', offset: 5, thickness: 1, color: PALETTE.yellow },
            ],
            top: TAIL,
            isExtruded: true,
        },
        {
            name: 'leg',
            type: 'leg',
            parent: 'body',
            size: [1, 3, 1],
            origin: [-2, 0.5, -1],
            color: PALETTE.claw,
            isPaired: true,
        },
        {
            name: 'foot',
            type: 'other',
            parent: 'leg',
            size: [2, 1, 3],
            origin: [-2.5, 0, -2.5],
            color: PALETTE.claw,
            isPaired: true,
        },
    ],
    settings: {
        healthHearts: 3,
        attackDamage: 0,
        speedBps: 5,
        scale: 0.7,
        behavior: 'tameable',
        tameItem: createVanillaReference('wheat_seeds'),
        canFly: true,
        spawnBiomes: ['jungle'],
        spawnTime: 'day',
        drops: [createVanillaDrop('feather', 1, 2)],
    },
    sounds: { ambient: 'mob.parrot.idle', hurt: 'mob.parrot.hurt', death: 'mob.parrot.death', step: 'mob.parrot.step' },
};
