import { createVanillaReference } from '@/core/mod/reference';

import { createSquidParts } from '../families/squid';
import { createVanillaDrop, type MobBase } from '../mobBase';

const PALETTE = {
    skin: '#12B5B8',
    shade: '#0E7480',
    accent: '#8CFFD4',
    cheek: '#FF9ED2',
    dark: '#08343F',
    white: '#F2FFF9',
};

const FACE = `
    ..........
    ..........
    .WWW..WWW.
    .WDD..DDW.
    .WDD..DDW.
    PP......PP
    ...D..D...
    ....DD....
`;

const SPOTS = `
    .......
    .G.....
    GWG..G.
    .G.....
    ....G..
    ...GWG.
    G...G..
`;

const MANTLE_SPOTS = `
    ......
    ....G.
    G..GWG
    ....G.
    .G....
`;

export const glowSquidBase: MobBase = {
    categories: ['animal', 'water'],
    legend: {
        G: PALETTE.accent,
        P: PALETTE.cheek,
        D: PALETTE.dark,
        W: PALETTE.white,
    },
    parts: createSquidParts(PALETTE, { face: FACE, spots: SPOTS, mantleSpots: MANTLE_SPOTS }),
    settings: {
        healthHearts: 5,
        attackDamage: 0,
        speedBps: 2.5,
        scale: 0.9,
        behavior: 'peaceful',
        tameItem: createVanillaReference('glow_berries'),
        locomotion: 'swim',
        spawnBiomes: ['ocean'],
        spawnTime: 'night',
        drops: [createVanillaDrop('glow_ink_sac', 1, 3)],
    },
    sounds: { ambient: 'mob.glow_squid.ambient', hurt: 'mob.glow_squid.hurt', death: 'mob.glow_squid.death' },
};
