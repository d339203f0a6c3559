import { createVanillaReference } from '@/core/mod/reference';

import { createQuadrupedLegs } from '../bodyPlans';
import { createVanillaDrop, type MobBase } from '../mobBase';

const PALETTE = {
    fur: '#F5ECDA',
    shag: '#CDB48E',
    horn: '#A9784A',
    ridge: '#7A5232',
    iris: '#F5B82E',
    hoof: '#55443E',
    beard: '#8F7555',
    dark: '#1E1A26',
};

const FACE = `
    ......
    ......
    ID..DI
    DD..DD
`;

const SNOUT = `
    .HH.
`;

const FLANK = `
    ............
    ..s.........
    ..s..s......
    .....s......
`;

const BEARD = `
    ...
    ...
    _..
    __.
`;

export const goatBase: MobBase = {
    categories: ['animal'],
    legend: { s: PALETTE.shag, I: PALETTE.iris, H: PALETTE.hoof, D: PALETTE.dark },
    parts: [
        {
            name: 'body',
            type: 'body',
            size: [7, 7, 12],
            origin: [-3.5, 6, -5],
            color: PALETTE.fur,
            bands: [
                { from: 'bottom', thickness: 1, color: PALETTE.shag, isRagged: true },
                { from: 'top', thickness: 1, color: PALETTE.shag },
            ],
            side: FLANK,
        },
        {
            name: 'chest',
            type: 'other',
            parent: 'body',
            size: [8, 10, 6],
            origin: [-4, 4.5, -6],
            color: PALETTE.fur,
            bands: [{ from: 'bottom', thickness: 2, color: PALETTE.shag, isRagged: true }],
        },
        {
            name: 'head',
            type: 'head',
            parent: 'body',
            size: [6, 6, 6],
            origin: [-3, 13, -10],
            color: PALETTE.fur,
            front: FACE,
        },
        {
            name: 'snout',
            type: 'other',
            parent: 'head',
            size: [4, 3, 3],
            origin: [-2, 12, -12.5],
            color: PALETTE.fur,
            front: SNOUT,
        },
        {
            name: 'beard',
            type: 'other',
            parent: 'snout',
            size: [2, 4, 3],
            origin: [-1, 8, -12.5],
            color: PALETTE.beard,
            side: BEARD,
            isExtruded: true,
        },
        {
            name: 'horn',
            type: 'other',
            parent: 'head',
            size: [2, 5, 2],
            origin: [-2.5, 18, -8.5],
            rotation: [-20, 0, -10],
            pivotRatio: [0.5, 0, 0.5],
            color: PALETTE.horn,
            bands: [
                { from: 'top', offset: 1, thickness: 1, color: PALETTE.ridge },
                { from: 'top', offset: 3, thickness: 1, color: PALETTE.ridge },
            ],
            isPaired: true,
        },
        {
            name: 'horn_tip',
            type: 'other',
            parent: 'horn',
            size: [1, 4, 1],
            origin: [-2, 22.5, -8],
            rotation: [-60, 0, 0],
            pivotRatio: [0.5, 0, 0.5],
            color: PALETTE.horn,
            bands: [{ from: 'top', thickness: 1, color: PALETTE.ridge }],
            isPaired: true,
        },
        {
            name: 'ear',
            type: 'other',
            parent: 'head',
            size: [3, 2, 1],
            origin: [-6, 16, -7],
            rotation: [0, 0, -20],
            color: PALETTE.shag,
            isPaired: true,
        },
        {
            name: 'tail',
            type: 'tail',
            parent: 'body',
            size: [2, 2, 3],
            origin: [-1, 11, 6.5],
            rotation: [45, 0, 0],
            color: PALETTE.fur,
        },
        ...createQuadrupedLegs({
            size: [2, 6, 2],
            x: -3.5,
            frontZ: -5,
            backZ: 4.5,
            color: PALETTE.fur,
            bands: [
                { from: 'bottom', thickness: 2, color: PALETTE.shag, isRagged: true },
                { from: 'bottom', thickness: 1, color: PALETTE.hoof },
            ],
        }),
    ],
    settings: {
        healthHearts: 5,
        attackDamage: 2,
        speedBps: 2.5,
        behavior: 'neutral',
        tameItem: createVanillaReference('wheat'),
        spawnBiomes: ['mountains', 'snow'],
        spawnTime: 'day',
        drops: [createVanillaDrop('leather', 0, 1)],
    },
    sounds: { ambient: 'mob.goat.ambient', hurt: 'mob.goat.hurt', death: 'mob.goat.death', step: 'mob.goat.step' },
};
