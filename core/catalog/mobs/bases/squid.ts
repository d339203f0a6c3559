import { createVanillaReference } from '@/core/mod/reference';

import { createSquidParts } from '../families/squid';
import { createVanillaDrop, type MobBase } from '../mobBase';

const PALETTE = {
    skin: '#4673D1',
    shade: '#31509E',
    accent: '#F5A3C0',
    dark: '#151A38',
    white: '#FFFFFF',
};

const FACE = `
    ..........
    ..........
    .WWW..WWW.
    .WDD..DDW.
    .WDD..DDW.
    aa......aa
    ....DD....
`;

const SPOTS = `
    .......
    .aa....
    .aa..s.
    .......
    ...a...
    s....a.
`;

const MANTLE_SPOTS = `
    ......
    .a....
    ....aa
    s...aa
`;

export const squidBase: MobBase = {
    categories: ['animal', 'water'],
    legend: {
        s: PALETTE.shade,
        a: PALETTE.accent,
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
        tameItem: createVanillaReference('cod'),
        locomotion: 'swim',
        spawnBiomes: ['ocean', 'river'],
        spawnTime: 'always',
        drops: [createVanillaDrop('ink_sac', 1, 3)],
    },
    sounds: { ambient: 'mob.squid.ambient', hurt: 'mob.squid.hurt', death: 'mob.squid.death' },
};
