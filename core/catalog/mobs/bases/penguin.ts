import { createVanillaReference } from '@/core/mod/reference';

import { createVanillaDrop, type MobBase } from '../mobBase';

const PALETTE = {
    coat: '#38466E',
    belly: '#FFFFFF',
    beak: '#FF9A26',
    collar: '#FFD84A',
    cheek: '#FFB0BD',
    dark: '#151829',
    glint: '#8FA3C8',
};

const BELLY = `
    .yyyyyy.
    ywwwwwwy
    wwwwwwww
    wwwwwwww
    wwwwwwww
    wwwwwwww
    wwwwwwww
    wwwwwwww
    wwwwwwww
    .wwwwww.
`;

const FACE = `
    ........
    .ww..ww.
    wGDwwGDw
    wDDwwDDw
    CwwwwwwC
    wwwwwwww
    .wwwwww.
`;

const EAR_PATCH = `
    .......
    .......
    .......
    ....yy.
    ....yy.
    .....yy
`;

const FLIPPER = `
    ....
    ....
    ....
    ....
    ....
    ....
    ..._
    ..__
`;

export const penguinBase: MobBase = {
    categories: ['animal', 'water'],
    legend: {
        w: PALETTE.belly,
        y: PALETTE.collar,
        C: PALETTE.cheek,
        D: PALETTE.dark,
        G: PALETTE.glint,
    },
    parts: [
        { name: 'body', type: 'body', size: [10, 10, 8], origin: [-5, 1, -4], color: PALETTE.coat, front: BELLY },
        {
            name: 'head',
            type: 'head',
            parent: 'body',
            size: [8, 7, 7],
            origin: [-4, 11, -4],
            color: PALETTE.coat,
            front: FACE,
            side: EAR_PATCH,
        },
        { name: 'beak', type: 'other', parent: 'head', size: [2, 2, 2], origin: [-1, 12, -6], color: PALETTE.beak },
        {
            name: 'flipper',
            type: 'wing',
            parent: 'body',
            size: [1, 8, 4],
            origin: [-6, 2.5, -2],
            rotation: [0, 0, 28],
            pivotRatio: [1, 1, 0.5],
            color: PALETTE.coat,
            side: FLIPPER,
            isExtruded: true,
            isPaired: true,
        },
        {
            name: 'foot',
            type: 'leg',
            parent: 'body',
            size: [3, 1, 5],
            origin: [-4, 0, -6],
            color: PALETTE.beak,
            isPaired: true,
        },
        {
            name: 'tail',
            type: 'tail',
            parent: 'body',
            size: [4, 2, 3],
            origin: [-2, 1.5, 3.5],
            rotation: [-15, 0, 0],
            color: PALETTE.coat,
        },
    ],
    settings: {
        healthHearts: 5,
        attackDamage: 0,
        speedBps: 1.5,
        scale: 0.8,
        behavior: 'tameable',
        tameItem: createVanillaReference('cod'),
        locomotion: 'swim',
        spawnBiomes: ['snow', 'beach'],
        spawnTime: 'day',
        drops: [createVanillaDrop('feather', 0, 2)],
    },
    sounds: { ambient: 'mob.parrot.idle', hurt: 'mob.parrot.hurt', death: 'mob.parrot.death', step: 'mob.parrot.step' },
};
