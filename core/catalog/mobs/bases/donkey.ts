import { createVanillaReference } from '@/core/mod/reference';

import { createEquineParts } from '../families/equine';
import { createVanillaDrop, type MobBase } from '../mobBase';

const PALETTE = {
    coat: '#9A96A3',
    hair: '#514B5C',
    cream: '#F5EFE4',
    pink: '#F2A3B0',
    blanket: '#E0453A',
    gold: '#FFD23F',
    dark: '#1E1A26',
    white: '#FFFFFF',
};

const FACE = `
    ......
    D....D
    D....D
`;

const CHEEK = `
    ....cc
    ...cWD
    ...cDD
    ....cc
`;

const NOSTRILS = `
    ....
    D..D
`;

const INNER_EAR = `
    ..
    ..
    .p
    .p
    .p
    .p
`;

const BLANKET_SIDE = `
    ....rrrrrr......
    ....gggggg......
    ....rrrrrr......
    ....g.gg.g......
`;

const BLANKET_TOP = `
    ...hh...
    ...hh...
    ...hh...
    ...hh...
    rgrrrrgr
    rgrrrrgr
    rgrrrrgr
    rgrrrrgr
    rgrrrrgr
    rgrrrrgr
    ...hh...
    ...hh...
`;

export const donkeyBase: MobBase = {
    categories: ['animal'],
    legend: {
        h: PALETTE.hair,
        c: PALETTE.cream,
        p: PALETTE.pink,
        r: PALETTE.blanket,
        g: PALETTE.gold,
        D: PALETTE.dark,
        W: PALETTE.white,
    },
    parts: createEquineParts({
        body: {
            size: [8, 8, 16],
            origin: [-4, 7, -7],
            color: PALETTE.coat,
            bands: [{ from: 'bottom', thickness: 1, color: PALETTE.cream, isRagged: true }],
            side: BLANKET_SIDE,
            top: BLANKET_TOP,
        },
        neck: {
            size: [4, 8, 5],
            origin: [-2, 12, -9],
            color: PALETTE.coat,
            bands: [{ from: 'front', thickness: 1, color: PALETTE.cream }],
        },
        head: { origin: [-3, 17, -13], color: PALETTE.coat, front: FACE, side: CHEEK },
        muzzle: { size: [4, 4, 3], origin: [-2, 16.5, -16], color: PALETTE.cream, front: NOSTRILS },
        ear: {
            size: [2, 7, 1],
            origin: [-3.5, 22.5, -9],
            rotation: [0, 0, -14],
            color: PALETTE.coat,
            bands: [{ from: 'top', thickness: 1, color: PALETTE.hair }],
            front: INNER_EAR,
        },
        mane: { size: [2, 9, 2], origin: [-1, 13.5, -4.5], color: PALETTE.hair },
        forelock: { size: [2, 2, 4], origin: [-1, 22, -12.5], color: PALETTE.hair },
        tail: {
            size: [2, 8, 2],
            origin: [-1, 6.5, 8],
            color: PALETTE.coat,
            bands: [{ from: 'bottom', thickness: 3, color: PALETTE.hair, isRagged: true }],
        },
        leg: {
            size: [3, 7, 3],
            color: PALETTE.coat,
            bands: [
                { from: 'bottom', thickness: 2, color: PALETTE.cream, isRagged: true },
                { from: 'bottom', thickness: 1, color: PALETTE.hair },
            ],
        },
    }),
    settings: {
        healthHearts: 11.5,
        attackDamage: 0,
        speedBps: 7.6,
        scale: 1.1,
        behavior: 'tameable',
        tameItem: createVanillaReference('wheat'),
        isRideable: true,
        spawnBiomes: ['plains', 'savanna'],
        spawnTime: 'day',
        drops: [createVanillaDrop('leather', 0, 2)],
    },
    sounds: { ambient: 'mob.horse.donkey.idle', hurt: 'mob.horse.donkey.hit', death: 'mob.horse.donkey.death' },
};
