import { createVanillaReference } from '@/core/mod/reference';

import { createEquineParts } from '../families/equine';
import { createVanillaDrop, type MobBase } from '../mobBase';

const PALETTE = {
    coat: '#9C5638',
    hair: '#593528',
    tan: '#E5BC8C',
    bag: '#DDA23E',
    strap: '#7A4A1E',
    buckle: '#E8EEF5',
    bedroll: '#3FA66A',
    dark: '#1E1A26',
    white: '#FFFFFF',
};

const FACE = `
    ......
    D....D
    D....D
`;

const CHEEK = `
    ....tt
    ...tWD
    ...tDD
    ....tt
`;

const NOSTRILS = `
    ....
    D..D
`;

const INNER_EAR = `
    ..
    .t
    .t
    .t
`;

const BAG = `
    .......
    .......
    sssBsss
    ...B...
`;

export const muleBase: MobBase = {
    categories: ['animal'],
    legend: { t: PALETTE.tan, s: PALETTE.strap, B: PALETTE.buckle, D: PALETTE.dark, W: PALETTE.white },
    parts: [
        ...createEquineParts({
            body: {
                color: PALETTE.coat,
                bands: [{ from: 'bottom', thickness: 1, color: PALETTE.tan, isRagged: true }],
            },
            neck: { color: PALETTE.coat },
            head: { color: PALETTE.coat, front: FACE, side: CHEEK },
            muzzle: { color: PALETTE.tan, front: NOSTRILS },
            ear: {
                size: [2, 6, 1],
                origin: [-3.5, 25.5, -8.5],
                rotation: [0, 0, -10],
                color: PALETTE.coat,
                bands: [{ from: 'top', thickness: 1, color: PALETTE.hair }],
                front: INNER_EAR,
            },
            mane: { size: [2, 11, 2], color: PALETTE.hair },
            forelock: { color: PALETTE.hair },
            tail: { size: [2, 9, 2], origin: [-1, 7.5, 8], color: PALETTE.hair },
            leg: {
                color: PALETTE.coat,
                bands: [
                    { from: 'bottom', thickness: 2, color: PALETTE.tan, isRagged: true },
                    { from: 'bottom', thickness: 1, color: PALETTE.hair },
                ],
            },
        }),
        {
            name: 'bag',
            type: 'other',
            parent: 'body',
            size: [3, 6, 7],
            origin: [-7, 10.5, -0.5],
            color: PALETTE.bag,
            bands: [{ from: 'bottom', thickness: 1, color: PALETTE.strap }],
            side: BAG,
            isPaired: true,
        },
        {
            name: 'bedroll',
            type: 'other',
            parent: 'body',
            size: [10, 3, 3],
            origin: [-5, 17, 5.5],
            color: PALETTE.bedroll,
            bands: [
                { from: 'left', offset: 2, thickness: 1, color: PALETTE.strap },
                { from: 'right', offset: 2, thickness: 1, color: PALETTE.strap },
            ],
        },
    ],
    settings: {
        healthHearts: 11.5,
        attackDamage: 0,
        speedBps: 7.6,
        scale: 1.1,
        behavior: 'tameable',
        tameItem: createVanillaReference('wheat'),
        isRideable: true,
        spawnBiomes: ['plains', 'mountains'],
        spawnTime: 'day',
        drops: [createVanillaDrop('leather', 0, 2)],
    },
    sounds: { ambient: 'mob.horse.donkey.idle', hurt: 'mob.horse.donkey.hit', death: 'mob.horse.donkey.death' },
};
