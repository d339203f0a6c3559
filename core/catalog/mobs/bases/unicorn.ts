import { createVanillaReference } from '@/core/mod/reference';

import { createEquineParts } from '../families/equine';
import { createVanillaDrop, type MobBase } from '../mobBase';

const PALETTE = {
    coat: '#FFF8FC',
    pink: '#FF77B7',
    blush: '#FFCCE2',
    gold: '#FFD23F',
    mint: '#5FE0B0',
    blue: '#58B8FF',
    violet: '#A772F2',
    iris: '#4A2A8C',
    amber: '#F5A01F',
    white: '#FFFFFF',
};

const FACE = `
    ......
    I....I
    I....I
`;

const CHEEK = `
    ...I..
    ....WI
    ....II
    ...P..
`;

const NOSTRILS = `
    ....
    P..P
`;

const STAR = `
    ................
    ...V............
    ..VGV....P......
    ...V............
    ......G.........
`;

export const unicornBase: MobBase = {
    categories: ['fantasy', 'animal'],
    legend: { P: PALETTE.pink, G: PALETTE.gold, V: PALETTE.violet, I: PALETTE.iris, W: PALETTE.white },
    parts: [
        ...createEquineParts({
            body: {
                color: PALETTE.coat,
                bands: [{ from: 'bottom', thickness: 1, color: PALETTE.blush, isRagged: true }],
                side: STAR,
            },
            neck: { color: PALETTE.coat },
            head: { color: PALETTE.coat, front: FACE, side: CHEEK },
            muzzle: {
                color: PALETTE.coat,
                bands: [{ from: 'front', thickness: 2, color: PALETTE.blush }],
                front: NOSTRILS,
            },
            ear: { color: PALETTE.coat, bands: [{ from: 'top', thickness: 1, color: PALETTE.pink }] },
            mane: {
                size: [3, 10, 4],
                origin: [-1.5, 15, -5],
                color: PALETTE.pink,
                bands: [
                    { from: 'bottom', thickness: 8, color: PALETTE.gold },
                    { from: 'bottom', thickness: 7, color: PALETTE.mint },
                    { from: 'bottom', thickness: 5, color: PALETTE.blue },
                    { from: 'bottom', thickness: 3, color: PALETTE.violet },
                ],
            },
            forelock: { color: PALETTE.pink },
            tail: {
                rotation: [40, 0, 0],
                color: PALETTE.pink,
                bands: [
                    { from: 'bottom', thickness: 8, color: PALETTE.gold },
                    { from: 'bottom', thickness: 6, color: PALETTE.mint },
                    { from: 'bottom', thickness: 4, color: PALETTE.blue },
                    { from: 'bottom', thickness: 2, color: PALETTE.violet },
                ],
            },
            leg: {
                color: PALETTE.coat,
                bands: [
                    { from: 'bottom', thickness: 2, color: PALETTE.blush, isRagged: true },
                    { from: 'bottom', thickness: 1, color: PALETTE.gold },
                ],
            },
        }),
        {
            name: 'horn',
            type: 'other',
            parent: 'head',
            size: [2, 4, 2],
            origin: [-1, 26, -13],
            rotation: [15, 0, 0],
            pivotRatio: [0.5, 0, 0.5],
            color: PALETTE.gold,
            bands: [{ from: 'top', offset: 1, thickness: 1, color: PALETTE.amber }],
        },
        {
            name: 'horn_tip',
            type: 'other',
            parent: 'horn',
            size: [1, 5, 1],
            origin: [-0.5, 30, -12.5],
            color: PALETTE.gold,
            bands: [{ from: 'bottom', offset: 1, thickness: 1, color: PALETTE.amber }],
        },
    ],
    settings: {
        healthHearts: 15,
        attackDamage: 0,
        speedBps: 10,
        scale: 1.2,
        behavior: 'tameable',
        tameItem: createVanillaReference('golden_carrot'),
        isRideable: true,
        spawnBiomes: ['cherryGrove', 'forest'],
        spawnTime: 'day',
        spawnRarity: 'rare',
        drops: [createVanillaDrop('amethyst_shard', 1, 2)],
    },
    sounds: { ambient: 'mob.horse.idle', hurt: 'mob.horse.hit', death: 'mob.horse.death' },
};
