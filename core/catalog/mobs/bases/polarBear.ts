import { createVanillaReference } from '@/core/mod/reference';

import { createQuadrupedLegs } from '../bodyPlans';
import { createVanillaDrop, type MobBase } from '../mobBase';

const PALETTE = {
    fur: '#F7FAFF',
    shade: '#BFD8F0',
    muzzle: '#F3E6CC',
    claw: '#55607A',
    pink: '#F2A3B0',
    glint: '#8FC4F2',
    dark: '#1E1A26',
};

const FACE = `
    ........
    ........
    .GD..DG.
    .DD..DD.
`;

const MUZZLE = `
    .DD.
    ....
    .PP.
`;

const NOSE = `
    ....
    ....
    .DD.
`;

const INNER_EAR = `
    ...
    .P.
`;

const CLAWS = `
    .....
    .....
    .....
    .....
    .....
    .....
    C.C.C
`;

const TUFTS = `
    ...............
    ...............
    ..s............
    ...s...s.......
    ........s......
    .....s.........
`;

export const polarBearBase: MobBase = {
    categories: ['animal'],
    legend: { s: PALETTE.shade, C: PALETTE.claw, P: PALETTE.pink, G: PALETTE.glint, D: PALETTE.dark },
    parts: [
        {
            name: 'body',
            type: 'body',
            size: [11, 9, 15],
            origin: [-5.5, 6, -5],
            color: PALETTE.fur,
            bands: [{ from: 'bottom', thickness: 2, color: PALETTE.shade, isRagged: true }],
            side: TUFTS,
        },
        {
            name: 'shoulders',
            type: 'body',
            parent: 'body',
            size: [12, 10, 6],
            origin: [-6, 6.5, -6.5],
            color: PALETTE.fur,
            bands: [{ from: 'bottom', thickness: 1, color: PALETTE.shade, isRagged: true }],
        },
        {
            name: 'head',
            type: 'head',
            parent: 'body',
            size: [8, 8, 7],
            origin: [-4, 10.5, -13],
            color: PALETTE.fur,
            bands: [{ from: 'bottom', thickness: 1, color: PALETTE.shade }],
            front: FACE,
        },
        {
            name: 'muzzle',
            type: 'other',
            parent: 'head',
            size: [4, 3, 3],
            origin: [-2, 10.5, -15.5],
            color: PALETTE.muzzle,
            front: MUZZLE,
            top: NOSE,
        },
        {
            name: 'ear',
            type: 'other',
            parent: 'head',
            size: [3, 3, 1],
            origin: [-5, 17.5, -11],
            color: PALETTE.fur,
            front: INNER_EAR,
            isPaired: true,
        },
        { name: 'tail', type: 'tail', parent: 'body', size: [3, 3, 2], origin: [-1.5, 11, 10], color: PALETTE.fur },
        ...createQuadrupedLegs({
            size: [5, 7, 5],
            x: -5.5,
            frontZ: -6,
            backZ: 4.5,
            color: PALETTE.fur,
            bands: [{ from: 'bottom', thickness: 1, color: PALETTE.shade, isRagged: true }],
            front: CLAWS,
        }),
    ],
    settings: {
        healthHearts: 15,
        attackDamage: 6,
        speedBps: 2.7,
        scale: 1.4,
        behavior: 'neutral',
        tameItem: createVanillaReference('salmon'),
        spawnBiomes: ['snow'],
        spawnTime: 'day',
        drops: [createVanillaDrop('cod', 0, 2), createVanillaDrop('salmon', 0, 2)],
    },
    sounds: {
        ambient: 'mob.polarbear.idle',
        hurt: 'mob.polarbear.hurt',
        death: 'mob.polarbear.death',
        step: 'mob.polarbear.step',
    },
};
