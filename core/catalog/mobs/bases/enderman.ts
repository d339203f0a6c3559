import { createVanillaReference } from '@/core/mod/reference';

import { createHumanoidParts } from '../bodyPlans';
import { createVanillaDrop, type MobBase } from '../mobBase';

const PALETTE = {
    skin: '#5A4A85',
    violet: '#8445D6',
    glow: '#E65CFF',
    white: '#FCE6FF',
    grass: '#5DBE3F',
    dirt: '#96602F',
    dark: '#171024',
};

const FACE = `
    ........
    ........
    DDD..DDD
    GWW..WWG
    GWW..WWG
    ........
    ..DDDD..
`;

const SPECKS = `
    ......
    .v....
    ....G.
    ......
    ..v...
    .....v
`;

export const endermanBase: MobBase = {
    categories: ['monster', 'fantasy'],
    legend: { v: PALETTE.violet, G: PALETTE.glow, W: PALETTE.white, D: PALETTE.dark },
    parts: [
        ...createHumanoidParts({
            head: { origin: [-4, 29, -4], color: PALETTE.skin, front: FACE, side: SPECKS, back: SPECKS },
            body: { size: [8, 10, 4], origin: [-4, 19, -2], color: PALETTE.skin, front: SPECKS, back: SPECKS },
            arm: {
                type: 'other',
                size: [2, 16, 2],
                origin: [-6, 13, -1],
                rotation: [-32, -10, 0],
                pivotRatio: [0.5, 0.95, 0.5],
                color: PALETTE.skin,
                bands: [{ from: 'bottom', thickness: 3, color: PALETTE.violet, isRagged: true }],
            },
            leg: {
                size: [2, 19, 2],
                origin: [-3, 0, -1],
                color: PALETTE.skin,
                bands: [{ from: 'bottom', thickness: 4, color: PALETTE.violet, isRagged: true }],
            },
        }),
        {
            name: 'grass_block',
            type: 'other',
            parent: 'body',
            size: [7, 7, 7],
            origin: [-3.5, 13, -11],
            color: PALETTE.dirt,
            bands: [{ from: 'top', thickness: 2, color: PALETTE.grass, isRagged: true }],
        },
    ],
    settings: {
        healthHearts: 20,
        attackDamage: 7,
        speedBps: 3.9,
        behavior: 'neutral',
        scale: 1.3,
        tameItem: createVanillaReference('chorus_fruit'),
        spawnBiomes: ['end', 'plains', 'desert'],
        spawnTime: 'night',
        drops: [createVanillaDrop('ender_pearl', 0, 1)],
    },
    sounds: { ambient: 'mob.endermen.idle', hurt: 'mob.endermen.hit', death: 'mob.endermen.death' },
};
