import { createVanillaReference } from '@/core/mod/reference';

import { createVanillaDrop, type MobBase } from '../mobBase';

const PALETTE = {
    copper: '#E5834E',
    darkCopper: '#AD5630',
    patina: '#4FC9A6',
    glow: '#FFE873',
    white: '#FFFDEB',
    dark: '#4A2414',
};

const FACE = `
    pp........
    pDDD..DDD.
    .DWG..GWD.
    .DGG..GGD.
    ..........
    d........d
`;

const HEAD_SIDE = `
    ppp....p
    pp......
    p.......
`;

const HATCH = `
    ........
    .dddddd.
    .d....d.
    .d..G.d.
    .dddddpp
    ......pp
`;

const VENTS = `
    pp......
    p.dddd..
    ........
    ..dddd..
`;

export const copperGolemBase: MobBase = {
    categories: ['people', 'fantasy'],
    legend: { p: PALETTE.patina, d: PALETTE.darkCopper, G: PALETTE.glow, W: PALETTE.white, D: PALETTE.dark },
    parts: [
        {
            name: 'body',
            type: 'body',
            size: [8, 6, 6],
            origin: [-4, 4, -3],
            color: PALETTE.copper,
            bands: [{ from: 'top', thickness: 1, color: PALETTE.dark }],
            front: HATCH,
            back: VENTS,
        },
        {
            name: 'head',
            type: 'head',
            parent: 'body',
            size: [10, 6, 8],
            origin: [-5, 10, -4],
            color: PALETTE.copper,
            front: FACE,
            side: HEAD_SIDE,
            back: VENTS,
            top: HEAD_SIDE,
        },
        {
            name: 'nose',
            type: 'other',
            parent: 'head',
            size: [2, 3, 2],
            origin: [-1, 9.5, -5.5],
            color: PALETTE.darkCopper,
        },
        {
            name: 'bolt',
            type: 'other',
            parent: 'head',
            size: [1, 2, 2],
            origin: [-6, 12, -1],
            color: PALETTE.patina,
            isPaired: true,
        },
        {
            name: 'rod',
            type: 'other',
            parent: 'head',
            size: [2, 3, 2],
            origin: [-1, 16, -1],
            color: PALETTE.darkCopper,
        },
        {
            name: 'rod_tip',
            type: 'other',
            parent: 'rod',
            size: [4, 3, 4],
            origin: [-2, 19, -2],
            color: PALETTE.copper,
            bands: [{ from: 'top', thickness: 1, color: PALETTE.patina, isRagged: true }],
        },
        {
            name: 'arm',
            type: 'arm',
            parent: 'body',
            size: [2, 7, 3],
            origin: [-6, 3, -1.5],
            color: PALETTE.copper,
            rotation: [0, 0, 14],
            bands: [{ from: 'bottom', thickness: 2, color: PALETTE.patina, isRagged: true }],
            isPaired: true,
        },
        {
            name: 'leg',
            type: 'leg',
            parent: 'body',
            size: [3, 4, 4],
            origin: [-3.5, 0, -2],
            color: PALETTE.darkCopper,
            bands: [{ from: 'bottom', thickness: 1, color: PALETTE.patina }],
            isPaired: true,
        },
    ],
    settings: {
        healthHearts: 6,
        attackDamage: 2,
        speedBps: 1.7,
        behavior: 'peaceful',
        tameItem: createVanillaReference('copper_ingot'),
        spawnBiomes: ['plains', 'caves'],
        spawnTime: 'always',
        drops: [createVanillaDrop('copper_ingot', 1, 3)],
    },
    sounds: { hurt: 'mob.copper_golem.hurt', death: 'mob.copper_golem.death', step: 'mob.copper_golem.step' },
};
