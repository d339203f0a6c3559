import { createVanillaReference } from '@/core/mod/reference';

import { createVanillaDrop, type MobBase } from '../mobBase';

const PALETTE = {
    snow: '#F7FBFF',
    shade: '#C4DDF5',
    pumpkin: '#F58A1F',
    rib: '#C9620F',
    stem: '#4E9A35',
    scarf: '#E03A45',
    stick: '#8A5A32',
    blush: '#FFB0BC',
    glint: '#8FC4F2',
    dark: '#1E1A26',
};

const FACE = `
    .........
    .........
    .GD...DG.
    .DD...DD.
    P.......P
    ..D...D..
    ...DDD...
`;

const BUTTONS = `
    .........
    .........
    ....D....
    .........
    ....D....
`;

const RIBS_SIDE = `
    ..r.r..
    ..r.r..
    ..r.r..
    ..r.r..
`;

const RIBS_TOP = `
    ..r.r..
    ..r.r..
    rr...rr
    .......
    rr...rr
    ..r.r..
    ..r.r..
`;

export const snowGolemBase: MobBase = {
    categories: ['fantasy'],
    legend: { r: PALETTE.rib, P: PALETTE.blush, G: PALETTE.glint, D: PALETTE.dark },
    parts: [
        {
            name: 'body',
            type: 'body',
            size: [9, 7, 8],
            origin: [-4.5, 8, -4],
            color: PALETTE.snow,
            bands: [{ from: 'bottom', thickness: 1, color: PALETTE.shade, isRagged: true }],
            front: BUTTONS,
        },
        {
            name: 'lower_body',
            type: 'body',
            parent: 'body',
            size: [12, 8, 11],
            origin: [-6, 0, -5.5],
            color: PALETTE.snow,
            bands: [{ from: 'bottom', thickness: 1, color: PALETTE.shade, isRagged: true }],
        },
        {
            name: 'scarf',
            type: 'other',
            parent: 'body',
            size: [10, 2, 9],
            origin: [-5, 14, -4.5],
            color: PALETTE.scarf,
        },
        {
            name: 'scarf_end',
            type: 'other',
            parent: 'scarf',
            size: [2, 5, 1],
            origin: [-4, 9.5, -5],
            color: PALETTE.scarf,
            bands: [{ from: 'bottom', offset: 1, thickness: 1, color: PALETTE.snow }],
        },
        {
            name: 'head',
            type: 'head',
            parent: 'body',
            size: [9, 8, 8],
            origin: [-4.5, 16, -4],
            color: PALETTE.snow,
            front: FACE,
        },
        {
            name: 'nose',
            type: 'other',
            parent: 'head',
            size: [1, 1, 3],
            origin: [-0.5, 19, -7],
            color: PALETTE.pumpkin,
        },
        {
            name: 'pumpkin',
            type: 'other',
            parent: 'head',
            size: [7, 4, 7],
            origin: [-3.5, 24, -3.5],
            color: PALETTE.pumpkin,
            front: RIBS_SIDE,
            back: RIBS_SIDE,
            side: RIBS_SIDE,
            top: RIBS_TOP,
        },
        { name: 'stem', type: 'other', parent: 'pumpkin', size: [2, 2, 2], origin: [-1, 28, -1], color: PALETTE.stem },
        {
            name: 'arm',
            type: 'arm',
            parent: 'body',
            size: [9, 1, 1],
            origin: [-13, 12, -0.5],
            rotation: [0, 0, 25],
            color: PALETTE.stick,
            isPaired: true,
        },
        {
            name: 'twig',
            type: 'other',
            parent: 'arm',
            size: [1, 3, 1],
            origin: [-11, 12.5, -0.5],
            rotation: [0, 0, -20],
            color: PALETTE.stick,
            isPaired: true,
        },
    ],
    settings: {
        healthHearts: 2,
        attackDamage: 2,
        speedBps: 1.7,
        behavior: 'neutral',
        tameItem: createVanillaReference('snowball'),
        attackStyle: 'snowball',
        spawnBiomes: ['snow'],
        spawnTime: 'always',
        drops: [createVanillaDrop('snowball', 2, 8)],
    },
    sounds: { hurt: 'mob.snowgolem.hurt', death: 'mob.snowgolem.death' },
};
