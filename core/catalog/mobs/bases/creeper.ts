import { createVanillaReference } from '@/core/mod/reference';

import { createQuadrupedLegs } from '../bodyPlans';
import { createVanillaDrop, type MobBase } from '../mobBase';

const PALETTE = {
    skin: '#55C443',
    darkLeaf: '#2B8A35',
    lightLeaf: '#A5E86A',
    fuse: '#D9C29A',
    spark: '#FFB02B',
    flame: '#FF5A2B',
    dark: '#1E1A26',
};

const FACE = `
    d..l.l..d
    .D.....D.
    .DDD.DDD.
    .DSD.DSD.
    .........
    ...DDD...
    ..DDDDD..
    ..D.D.D..
    l.......l
`;

const HEAD_LEAVES = `
    .dd...l..
    .d....ll.
    ....d....
    ll..dd...
    .l.....d.
    ......dd.
    .dd.l....
    ..d.ll..l
`;

const FLANK = `
    d...
    dd.l
    ...l
    ....
    .ll.
    ..l.
    d...
    dd.d
`;

const TOES = `
    ....
    .l..
    ...l
    ....
    D..D
`;

const TORSO_LEAVES = `
    .l..d.
    ll..dd
    ......
    ..d...
    .dd..l
    ....ll
    ......
    dd.l..
    .d.ll.
`;

export const creeperBase: MobBase = {
    categories: ['monster'],
    legend: { d: PALETTE.darkLeaf, l: PALETTE.lightLeaf, S: PALETTE.spark, D: PALETTE.dark },
    parts: [
        {
            name: 'body',
            type: 'body',
            size: [6, 11, 4],
            origin: [-3, 4, -2],
            color: PALETTE.skin,
            bands: [{ from: 'bottom', thickness: 1, color: PALETTE.darkLeaf, isRagged: true }],
            front: TORSO_LEAVES,
            back: TORSO_LEAVES,
            side: FLANK,
        },
        {
            name: 'head',
            type: 'head',
            parent: 'body',
            size: [9, 9, 9],
            origin: [-4.5, 15, -4.5],
            color: PALETTE.skin,
            front: FACE,
            side: HEAD_LEAVES,
            back: HEAD_LEAVES,
            top: HEAD_LEAVES,
        },
        {
            name: 'fuse',
            type: 'other',
            parent: 'head',
            size: [1, 3, 1],
            origin: [-0.5, 23.5, -0.5],
            rotation: [0, 0, 15],
            color: PALETTE.fuse,
        },
        {
            name: 'spark',
            type: 'other',
            parent: 'fuse',
            size: [2, 2, 2],
            origin: [-1, 26, -1],
            color: PALETTE.spark,
            bands: [{ from: 'bottom', thickness: 1, color: PALETTE.flame }],
        },
        ...createQuadrupedLegs({
            size: [4, 5, 4],
            x: -4.5,
            frontZ: -5,
            backZ: 1,
            color: PALETTE.skin,
            bands: [{ from: 'bottom', thickness: 1, color: PALETTE.darkLeaf, isRagged: true }],
            front: TOES,
        }),
    ],
    settings: {
        healthHearts: 10,
        attackDamage: 3,
        speedBps: 2.7,
        scale: 1.1,
        behavior: 'hostile',
        tameItem: createVanillaReference('gunpowder'),
        attackStyle: 'explode',
        spawnBiomes: ['plains', 'forest', 'caves'],
        spawnTime: 'night',
        drops: [createVanillaDrop('gunpowder', 0, 2)],
    },
    sounds: { hurt: 'mob.creeper.say', death: 'mob.creeper.death' },
};
