import { createBow, equipItem } from '../families/heldItems';
import { createSkeletonParts } from '../families/skeleton';
import { createVanillaDrop, type MobBase } from '../mobBase';

const PALETTE = {
    bone: '#F1EAD3',
    crack: '#BDB193',
    scarf: '#E8402F',
    wood: '#A96B2E',
    glow: '#5FE6FF',
    dark: '#26202E',
};

const FACE = `
    ......c..
    .....c...
    .DDD.DDD.
    .DGD.DGD.
    .DDD.DDD.
    ....D....
    c.......c
`;

const SKULL_SIDE = `
    ..c.....
    ..c.....
    ...c....
    ........
    ........
    .....cc.
    cc......
`;

const SKULL_BACK = `
    ...c.....
    ....c....
    ...c.c...
    ......c..
`;

export const skeletonBase: MobBase = {
    categories: ['monster'],
    legend: { c: PALETTE.crack, G: PALETTE.glow, D: PALETTE.dark },
    parts: equipItem(createBow(PALETTE.wood, PALETTE.bone), [
        ...createSkeletonParts({
            boneColor: PALETTE.bone,
            skull: { front: FACE, side: SKULL_SIDE, back: SKULL_BACK },
            limb: { bands: [{ from: 'bottom', offset: 4, thickness: 1, color: PALETTE.crack }] },
        }),
        { name: 'scarf', type: 'other', parent: 'body', size: [9, 2, 6], origin: [-4.5, 20, -3], color: PALETTE.scarf },
        {
            name: 'scarf_end',
            type: 'tail',
            parent: 'body',
            size: [3, 7, 1],
            origin: [-2, 14.5, 2.5],
            color: PALETTE.scarf,
            rotation: [25, 0, 12],
            pivotRatio: [0.5, 1, 0.5],
            bands: [{ from: 'bottom', offset: 1, thickness: 1, color: PALETTE.bone }],
        },
    ]),
    settings: {
        healthHearts: 10,
        attackDamage: 2,
        speedBps: 2.7,
        behavior: 'hostile',
        attackStyle: 'arrow',
        burnsInDaylight: true,
        spawnBiomes: ['plains', 'forest', 'caves'],
        spawnTime: 'night',
        drops: [createVanillaDrop('bone', 0, 2), createVanillaDrop('arrow', 0, 2)],
    },
    sounds: {
        ambient: 'mob.skeleton.say',
        hurt: 'mob.skeleton.hurt',
        death: 'mob.skeleton.death',
        step: 'mob.skeleton.step',
    },
};
