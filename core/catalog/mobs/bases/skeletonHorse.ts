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
    c....c
    F....F
    c....c
`;

const CHEEK = `
    ......
    ...ccc
    ...cFF
    ....cc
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

const RIBS = `
    ................
    ....c.c.c.c.c...
    .c..c.c.c.c.c...
    .cc.c.c.c.c.c...
    ....c.c.c.c.c...
    ...cc.c.c.c.c...
    ...cccc.c.c.c...
    ...cccccccccc...
`;

const SPINE = `
    ........
    ........
    ........
    ........
    cccccc..
    ........
    cccccc..
    ........
    cccccc..
    ........
    cccccc..
    ........
    cccccc..
`;

export const skeletonHorseBase: MobBase = {
    categories: ['monster', 'animal'],
    legend: { c: PALETTE.cavity, F: PALETTE.flame },
    parts: createEquineParts({
        body: { color: PALETTE.bone, side: RIBS, top: SPINE },
        neck: {
            size: [3, 10, 4],
            origin: [-1.5, 13.5, -8],
            color: PALETTE.bone,
            bands: [
                { from: 'bottom', offset: 3, thickness: 1, color: PALETTE.joint },
                { from: 'bottom', offset: 5, thickness: 1, color: PALETTE.joint },
            ],
        },
        head: { color: PALETTE.bone, front: FACE, side: CHEEK },
        muzzle: { color: PALETTE.bone, front: NOSTRILS, side: TEETH },
        mane: {
            color: PALETTE.darkFlame,
            bands: [{ from: 'back', thickness: 1, color: PALETTE.flame, isRagged: true }],
        },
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
            size: [2, 9, 2],
            color: PALETTE.bone,
            bands: [
                { from: 'bottom', offset: 4, thickness: 1, color: PALETTE.joint },
                { from: 'bottom', thickness: 1, color: PALETTE.darkFlame },
            ],
        },
        ear: { color: PALETTE.bone },
    }),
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
