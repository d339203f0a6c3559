import { createVanillaReference } from '@/core/mod/reference';

import { createVanillaDrop, type MobBase } from '../mobBase';

const PALETTE = {
    feathers: '#FFFBF0',
    shade: '#E8D9BC',
    comb: '#EE3B38',
    beak: '#FFB224',
    dark: '#241A22',
    glint: '#8FA3C8',
};

const BREAST = `
    ......
    ......
    ......
    ......
    s.ss.s
`;

const FACE = `
    ......
    GD..GD
    DD..DD
`;

const WING = `
    .......
    sss....
    _......
    _ssss..
    ___ssss
`;

const TAIL_FEATHERS = `
    .s..s.
    .s..s.
    .s..s.
    .s..s.
`;

const TOES = `
    ...
    ...
    ...
    ._.
`;

export const chickenBase: MobBase = {
    categories: ['animal'],
    legend: {
        s: PALETTE.shade,
        D: PALETTE.dark,
        G: PALETTE.glint,
    },
    parts: [
        {
            name: 'body',
            type: 'body',
            size: [8, 7, 9],
            origin: [-4, 4, -4],
            color: PALETTE.feathers,
            bands: [{ from: 'bottom', thickness: 1, color: PALETTE.shade, isRagged: true }],
            front: BREAST,
        },
        {
            name: 'head',
            type: 'head',
            parent: 'body',
            size: [6, 7, 5],
            origin: [-3, 9, -6.5],
            pivotRatio: [0.5, 0, 0.7],
            color: PALETTE.feathers,
            front: FACE,
        },
        { name: 'beak', type: 'other', parent: 'head', size: [4, 2, 2], origin: [-2, 11, -8.5], color: PALETTE.beak },
        { name: 'wattle', type: 'other', parent: 'head', size: [2, 2, 1], origin: [-1, 9, -7.5], color: PALETTE.comb },
        { name: 'comb', type: 'other', parent: 'head', size: [2, 2, 5], origin: [-1, 16, -6.5], color: PALETTE.comb },
        {
            name: 'comb_tip',
            type: 'other',
            parent: 'head',
            size: [2, 1, 2],
            origin: [-1, 18, -5.5],
            color: PALETTE.comb,
        },
        {
            name: 'wing',
            type: 'wing',
            parent: 'body',
            size: [1, 5, 7],
            origin: [-5, 5.5, -3],
            rotation: [0, 0, 16],
            pivotRatio: [1, 1, 0.5],
            color: PALETTE.feathers,
            side: WING,
            isExtruded: true,
            isPaired: true,
        },
        {
            name: 'tail',
            type: 'tail',
            parent: 'body',
            size: [6, 6, 2],
            origin: [-3, 8.5, 3.5],
            rotation: [-25, 0, 0],
            pivotRatio: [0.5, 0, 0],
            color: PALETTE.feathers,
            bands: [{ from: 'top', thickness: 1, color: PALETTE.shade, isRagged: true }],
            back: TAIL_FEATHERS,
        },
        {
            name: 'leg',
            type: 'leg',
            parent: 'body',
            size: [1, 4, 1],
            origin: [-2.5, 0.5, 0],
            color: PALETTE.beak,
            isPaired: true,
        },
        {
            name: 'foot',
            type: 'other',
            parent: 'leg',
            size: [3, 1, 4],
            origin: [-3.5, 0, -2.5],
            color: PALETTE.beak,
            top: TOES,
            isExtruded: true,
            isPaired: true,
        },
    ],
    settings: {
        healthHearts: 2,
        attackDamage: 0,
        speedBps: 2.7,
        scale: 0.8,
        behavior: 'peaceful',
        tameItem: createVanillaReference('wheat_seeds'),
        spawnBiomes: ['plains', 'forest'],
        spawnTime: 'day',
        drops: [createVanillaDrop('chicken', 1, 1), createVanillaDrop('feather', 0, 2)],
    },
    sounds: {
        ambient: 'mob.chicken.say',
        hurt: 'mob.chicken.hurt',
        death: 'mob.chicken.hurt',
        step: 'mob.chicken.step',
    },
};
