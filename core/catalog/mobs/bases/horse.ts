import { createVanillaReference } from '@/core/mod/reference';

import { createEquineParts } from '../families/equine';
import { createVanillaDrop, type MobBase } from '../mobBase';

const PALETTE = {
    coat: '#CC7A38',
    hair: '#6B3A22',
    blaze: '#FFF4E2',
    muzzle: '#E8C09A',
    hoof: '#4F4340',
    blanket: '#2F7FE0',
    leather: '#6B3A1E',
    gold: '#FFD23F',
    dark: '#1E1A26',
    white: '#FFFFFF',
};

const FACE = `
    ..bb..
    D.bb.D
    D.bb.D
`;

const CHEEK = `
    ......
    ....WD
    ....DD
`;

const NOSTRILS = `
    ....
    D..D
`;

const BLAZE = `
    .bb.
    .bb.
    .bb.
`;

const SADDLE_SIDE = `
    ...nllllln......
    ...nnlllnn......
    ...nnnlnnn......
    ...GGGlGGG......
    ......G.........
`;

const SADDLE_TOP = `
    ........
    ........
    ........
    nnnnnnnn
    llllllll
    llllllll
    llllllll
    llllllll
    llllllll
    nnnnnnnn
`;

export const horseBase: MobBase = {
    categories: ['animal'],
    legend: {
        b: PALETTE.blaze,
        n: PALETTE.blanket,
        l: PALETTE.leather,
        G: PALETTE.gold,
        D: PALETTE.dark,
        W: PALETTE.white,
    },
    parts: createEquineParts({
        body: { color: PALETTE.coat, side: SADDLE_SIDE, top: SADDLE_TOP },
        neck: { color: PALETTE.coat },
        head: { color: PALETTE.coat, front: FACE, side: CHEEK },
        muzzle: {
            color: PALETTE.coat,
            bands: [{ from: 'front', thickness: 2, color: PALETTE.muzzle }],
            front: NOSTRILS,
            top: BLAZE,
        },
        ear: { color: PALETTE.coat, bands: [{ from: 'top', thickness: 1, color: PALETTE.hair }] },
        mane: { color: PALETTE.hair },
        forelock: { color: PALETTE.hair },
        tail: { color: PALETTE.hair },
        leg: {
            color: PALETTE.coat,
            bands: [
                { from: 'bottom', thickness: 3, color: PALETTE.blaze, isRagged: true },
                { from: 'bottom', thickness: 1, color: PALETTE.hoof },
            ],
        },
    }),
    settings: {
        healthHearts: 11.5,
        attackDamage: 0,
        speedBps: 9.7,
        scale: 1.2,
        behavior: 'tameable',
        tameItem: createVanillaReference('wheat'),
        isRideable: true,
        spawnBiomes: ['plains', 'savanna'],
        spawnTime: 'day',
        drops: [createVanillaDrop('leather', 0, 2)],
    },
    sounds: { ambient: 'mob.horse.idle', hurt: 'mob.horse.hit', death: 'mob.horse.death' },
};
