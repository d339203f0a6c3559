import { createVanillaReference } from '@/core/mod/reference';

import { createCattleParts } from '../families/cattle';
import { createVanillaDrop, type MobBase } from '../mobBase';

const PALETTE = {
    hide: '#D8342F',
    spot: '#FFF1DC',
    cap: '#FF4B3A',
    muzzle: '#F9CDB0',
    hoof: '#6E2530',
    dark: '#1E1A26',
    white: '#FFFFFF',
};

const FACE = `
    ...ss...
    ...ss...
    .WD..DW.
    .DD..DD.
`;

const MUZZLE = `
    ......
    .H..H.
`;

const INNER_EAR = `
    ...
    .mm
`;

const FLANK = `
    ..............
    ..ss.......ss.
    .ssss......ss.
    .ssss.........
    ..ss...ss.....
    ......ssss....
    ......ssss..s.
    .s.....ss.....
`;

const BACK = `
    ..........
    .ss.......
    .ss....ss.
    .......ss.
    ..........
    ..........
    ..........
    .......ss.
    .ss....ss.
    .ss.......
`;

const CAP_TOP = `
    ......
    .SS...
    .SS..S
    ......
    ...SS.
    S..SS.
`;

const CAP_RIM = `
    .S..S.
    ....S.
`;

const SMALL_CAP_TOP = `
    ....
    .S..
    ...S
    S...
`;

const SMALL_CAP_RIM = `
    ..S.
    S...
`;

export const mooshroomBase: MobBase = {
    categories: ['animal', 'fantasy'],
    legend: { s: PALETTE.spot, S: PALETTE.spot, m: PALETTE.muzzle, H: PALETTE.hoof, D: PALETTE.dark, W: PALETTE.white },
    parts: [
        ...createCattleParts({
            body: { color: PALETTE.hide, side: FLANK, top: BACK },
            head: { color: PALETTE.hide, front: FACE },
            muzzle: { color: PALETTE.muzzle, front: MUZZLE },
            horn: { color: PALETTE.spot },
            ear: { color: PALETTE.hide, front: INNER_EAR },
            udder: { color: PALETTE.muzzle },
            tail: { color: PALETTE.hide, bands: [{ from: 'bottom', thickness: 2, color: PALETTE.spot }] },
            leg: {
                color: PALETTE.hide,
                bands: [
                    { from: 'bottom', thickness: 2, color: PALETTE.spot, isRagged: true },
                    { from: 'bottom', thickness: 1, color: PALETTE.hoof },
                ],
            },
        }),
        {
            name: 'large_stalk',
            type: 'other',
            parent: 'body',
            size: [2, 4, 2],
            origin: [-2, 15, 3],
            color: PALETTE.spot,
        },
        {
            name: 'large_cap',
            type: 'other',
            parent: 'large_stalk',
            size: [6, 2, 6],
            origin: [-4, 19, 1],
            color: PALETTE.cap,
            top: CAP_TOP,
            front: CAP_RIM,
            back: CAP_RIM,
            side: CAP_RIM,
        },
        {
            name: 'small_stalk',
            type: 'other',
            parent: 'head',
            size: [2, 2, 2],
            origin: [-1, 19, -9],
            color: PALETTE.spot,
        },
        {
            name: 'small_cap',
            type: 'other',
            parent: 'small_stalk',
            size: [4, 2, 4],
            origin: [-2, 21, -10],
            color: PALETTE.cap,
            top: SMALL_CAP_TOP,
            front: SMALL_CAP_RIM,
            back: SMALL_CAP_RIM,
            side: SMALL_CAP_RIM,
        },
    ],
    settings: {
        healthHearts: 5,
        attackDamage: 0,
        speedBps: 1.7,
        scale: 1.2,
        behavior: 'peaceful',
        tameItem: createVanillaReference('wheat'),
        spawnBiomes: ['swamp', 'forest'],
        spawnTime: 'day',
        spawnRarity: 'rare',
        drops: [createVanillaDrop('beef', 1, 3), createVanillaDrop('red_mushroom', 1, 2)],
    },
    sounds: { ambient: 'mob.cow.say', hurt: 'mob.cow.hurt', death: 'mob.cow.hurt', step: 'mob.cow.step' },
};
