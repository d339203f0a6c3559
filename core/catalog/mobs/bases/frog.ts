import { createVanillaReference } from '@/core/mod/reference';

import { createVanillaDrop, type MobBase } from '../mobBase';

const PALETTE = {
    skin: '#62C93F',
    spot: '#2F8F36',
    belly: '#F7F0B0',
    foot: '#FF9A2E',
    pink: '#F7839A',
    mouth: '#1F5A2A',
    dark: '#1E1A26',
    white: '#FFFFFF',
};

const FACE = `
    .........
    PM.....MP
    ..MMMMM..
`;

const EYE_FRONT = `
    WWW
    WDD
    WDD
`;

const EYE_SIDE = `
    ...
    ..W
    ..W
`;

const BACK = `
    ........
    .ss..s..
    .ss.....
    ....ss..
    ....ss..
`;

const SPOTS = `
    .....
    .s...
    ...s.
`;

export const frogBase: MobBase = {
    categories: ['animal', 'water'],
    legend: { s: PALETTE.spot, P: PALETTE.pink, M: PALETTE.mouth, D: PALETTE.dark, W: PALETTE.white },
    parts: [
        {
            name: 'body',
            type: 'body',
            size: [8, 5, 9],
            origin: [-4, 1, -3.5],
            color: PALETTE.skin,
            bands: [
                { from: 'bottom', thickness: 1, color: PALETTE.belly, isRagged: true },
                { from: 'front', thickness: 1, color: PALETTE.belly },
            ],
            top: BACK,
        },
        {
            name: 'head',
            type: 'head',
            parent: 'body',
            size: [9, 4, 7],
            origin: [-4.5, 5, -6],
            pivotRatio: [0.5, 0, 0.7],
            color: PALETTE.skin,
            bands: [{ from: 'bottom', thickness: 1, color: PALETTE.belly }],
            front: FACE,
        },
        {
            name: 'eye',
            type: 'other',
            parent: 'head',
            size: [3, 3, 3],
            origin: [-4.5, 8.5, -5.5],
            color: PALETTE.skin,
            front: EYE_FRONT,
            side: EYE_SIDE,
            isPaired: true,
        },
        {
            name: 'front_leg',
            type: 'leg',
            parent: 'body',
            size: [2, 4, 2],
            origin: [-4.5, 1, -4.5],
            color: PALETTE.skin,
            isPaired: true,
        },
        {
            name: 'front_foot',
            type: 'other',
            parent: 'front_leg',
            size: [3, 1, 3],
            origin: [-5, 0, -6],
            color: PALETTE.foot,
            isPaired: true,
        },
        {
            name: 'back_leg',
            type: 'leg',
            parent: 'body',
            size: [3, 4, 5],
            origin: [-6.5, 1, 0.5],
            color: PALETTE.skin,
            side: SPOTS,
            isPaired: true,
        },
        {
            name: 'back_foot',
            type: 'other',
            parent: 'back_leg',
            size: [3, 1, 6],
            origin: [-7.5, 0, -1.5],
            rotation: [0, 20, 0],
            color: PALETTE.foot,
            isPaired: true,
        },
    ],
    settings: {
        healthHearts: 5,
        attackDamage: 0,
        speedBps: 1,
        scale: 0.7,
        behavior: 'peaceful',
        tameItem: createVanillaReference('slime_ball'),
        locomotion: 'swim',
        spawnBiomes: ['swamp', 'river'],
        spawnTime: 'always',
        drops: [createVanillaDrop('slime_ball', 0, 1)],
    },
    sounds: { ambient: 'mob.frog.ambient', hurt: 'mob.frog.hurt', death: 'mob.frog.death', step: 'mob.frog.step' },
};
