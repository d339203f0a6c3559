import { createVanillaReference } from '@/core/mod/reference';

import { createEquineParts } from '../families/equine';
import { createVanillaDrop, type MobBase } from '../mobBase';

const PALETTE = {
    bone: '#EDE7D3',
    cavity: '#38334A',
    joint: '#A9A28F',
    flame: '#45D9F0',
    darkFlame: '#2B8FD9',
};

const FACE = `
    ......
    cc..cc
    cF..Fc
    cc..cc
`;

const CHEEK = `
    ......
    ...ccc
    ...cFc
    ...ccc
`;

const NOSTRILS = `
    c..c
    ....
    cccc
    .c.c
`;

const TEETH = `
    .....
    .....
    ccccc
    .c.c.
`;

// The body is a hollow rib cage.
const RIBS = `
    .__.__.__.
    .__.__.__.
    .__.__.__.
    j__.__.__.
    ___.__.__.
    ___j__.__.
    ______j__.
    _________j
`;

const RIBS_TOP = `
    ........
    ________
    ________
    ........
    ________
    ________
    ........
    ________
    ________
    ........
`;

const FIRST_RIB = `
    ........
    .__..__.
    .__..__.
    .__jj__.
    ........
    .__..__.
    .__jj__.
    ........
`;

const LAST_RIB = `
    ........
    .______.
    .______.
    j______j
    ________
    ________
    ________
    ________
`;

const RIBS_BOTTOM = `
    ________
    ________
    ________
    ________
    ________
    ________
    ________
    ________
    ..____..
    ........
`;

const HIP_SOCKET = `
    ....
    .cc.
`;

const VERTEBRAE = `
    F..
    ___
    F..
    ___
    F..
    ___
    F..
    ___
    ___
    ___
`;

export const skeletonHorseBase: MobBase = {
    categories: ['monster', 'animal'],
    legend: { c: PALETTE.cavity, j: PALETTE.joint, F: PALETTE.flame },
    parts: [
        ...createEquineParts({
            body: {
                size: [8, 8, 10],
                color: PALETTE.bone,
                side: RIBS,
                top: RIBS_TOP,
                bottom: RIBS_BOTTOM,
                front: FIRST_RIB,
                back: LAST_RIB,
            },
            neck: {
                size: [2, 10, 2],
                origin: [-1, 13.5, -8],
                color: PALETTE.bone,
                bands: [
                    { from: 'bottom', offset: 3, thickness: 1, color: PALETTE.joint },
                    { from: 'bottom', offset: 5, thickness: 1, color: PALETTE.joint },
                ],
            },
            head: { color: PALETTE.bone, front: FACE, side: CHEEK },
            muzzle: { color: PALETTE.bone, front: NOSTRILS, side: TEETH },
            mane: { size: [1, 10, 3], origin: [-0.5, 14, -7], color: PALETTE.bone, side: VERTEBRAE, isExtruded: true },
            forelock: { color: PALETTE.flame },
            tail: {
                size: [2, 11, 2],
                origin: [-1, 5.5, 8],
                color: PALETTE.darkFlame,
                bands: [
                    { from: 'top', thickness: 3, color: PALETTE.bone },
                    { from: 'bottom', thickness: 4, color: PALETTE.flame, isRagged: true },
                ],
            },
            leg: {
                size: [2, 14, 2],
                color: PALETTE.bone,
                bands: [
                    { from: 'bottom', offset: 5, thickness: 1, color: PALETTE.cavity },
                    { from: 'bottom', thickness: 1, color: PALETTE.darkFlame },
                ],
            },
            ear: { color: PALETTE.bone },
        }),
        { name: 'spine', type: 'other', parent: 'body', size: [2, 2, 16], origin: [-1, 15.5, -7], color: PALETTE.bone },
        {
            name: 'heart',
            type: 'other',
            parent: 'body',
            size: [3, 4, 4],
            origin: [-1.5, 11.5, -4],
            color: PALETTE.flame,
        },
        {
            name: 'pelvis',
            type: 'other',
            parent: 'body',
            size: [8, 3, 4],
            origin: [-4, 13.5, 4.5],
            color: PALETTE.bone,
            side: HIP_SOCKET,
        },
    ],
    settings: {
        healthHearts: 7.5,
        attackDamage: 0,
        speedBps: 8.6,
        scale: 1.2,
        behavior: 'peaceful',
        tameItem: createVanillaReference('bone'),
        isRideable: true,
        spawnBiomes: ['plains'],
        spawnTime: 'night',
        spawnRarity: 'rare',
        drops: [createVanillaDrop('bone', 0, 2)],
    },
    sounds: { ambient: 'mob.horse.skeleton.idle', hurt: 'mob.horse.skeleton.hit', death: 'mob.horse.skeleton.death' },
};
