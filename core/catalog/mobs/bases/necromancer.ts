import { equipItem, type HeldItem } from '../families/heldItems';
import { createSkullParts } from '../families/skeleton';
import { createVanillaDrop, type MobBase } from '../mobBase';

const PALETTE = {
    bone: '#F1EAD3',
    robe: '#5E35B1',
    cape: '#A82850',
    gold: '#FFC629',
    wood: '#8A5529',
    magic: '#C98BFF',
    dark: '#1F1630',
};

const FACE = `
    .........
    .........
    .DDD.DDD.
    .DMD.DMD.
    .DDD.DDD.
    ....D....
`;

const ROBE = `
    .gg..gg.
    ..gMMg..
    ..gMMg..
    ...gg...
    ...gg...
    ...gg...
    ...gg...
    ...gg...
    ...gg...
`;

const SKIRT = `
    ....g
    ....g
    ....g
    ....g
    ....g
    ....g
    ....g
    ....g
    ....g
    ...gg
    ...gg
`;

const CROWN_SIDE = `
    ._._.._._.
    ..........
    .c..MM..c.
`;

const CROWN_TOP = `
    ._._.._._.
    __________
    .________.
    __________
    .________.
    .________.
    __________
    .________.
    __________
    ._._.._._.
`;

const SKULL_EMBLEM = `
    .......
    .......
    .......
    .......
    .bbbbb.
    bbbbbbb
    bDDbDDb
    bbbbbbb
    .bbDbb.
    .b.b.b.
`;

const STAFF_SHAPE = `
    g
    g
    g
    .
    .
    .
    .
    .
    .
    .
    g
    .
    .
    .
    .
    .
    .
    .
    .
    .
    .
    .
    .
    .
    .
    .
    .
    g
`;

const STAFF: HeldItem = {
    name: 'staff',
    color: PALETTE.wood,
    side: STAFF_SHAPE,
    gripHeight: 14,
    armLiftDegrees: 60,
    tiltDegrees: 5,
};

export const necromancerBase: MobBase = {
    categories: ['monster', 'fantasy'],
    legend: { g: PALETTE.gold, c: PALETTE.cape, b: PALETTE.bone, M: PALETTE.magic, D: PALETTE.dark },
    parts: equipItem(STAFF, [
        {
            name: 'body',
            type: 'body',
            size: [8, 10, 6],
            origin: [-4, 12, -3],
            color: PALETTE.robe,
            bands: [{ from: 'bottom', thickness: 1, color: PALETTE.gold }],
            front: ROBE,
        },
        ...createSkullParts({ color: PALETTE.bone, front: FACE }),
        {
            name: 'crown',
            type: 'other',
            parent: 'head',
            size: [10, 3, 10],
            origin: [-5, 30, -5],
            color: PALETTE.gold,
            front: CROWN_SIDE,
            back: CROWN_SIDE,
            side: CROWN_SIDE,
            top: CROWN_TOP,
        },
        {
            name: 'arm',
            type: 'arm',
            parent: 'body',
            size: [3, 11, 4],
            origin: [-7, 11, -2],
            color: PALETTE.robe,
            rotation: [0, 0, 8],
            pivotRatio: [0.5, 0.85, 0.5],
            bands: [
                { from: 'bottom', thickness: 2, color: PALETTE.bone },
                { from: 'bottom', offset: 2, thickness: 1, color: PALETTE.gold },
            ],
            isPaired: true,
        },
        {
            name: 'crystal',
            type: 'other',
            parent: 'staff',
            size: [4, 4, 4],
            origin: [3.5, 26, -2],
            color: PALETTE.magic,
            rotation: [45, 0, 35],
        },
        {
            name: 'shoulder_plate',
            type: 'other',
            parent: 'body',
            size: [4, 2, 6],
            origin: [-8, 21, -3],
            color: PALETTE.gold,
            rotation: [0, 0, -10],
            isPaired: true,
        },
        {
            name: 'leg',
            type: 'leg',
            parent: 'body',
            size: [5, 12, 6],
            origin: [-5, 0, -3],
            color: PALETTE.robe,
            bands: [{ from: 'bottom', thickness: 1, color: PALETTE.gold }],
            front: SKIRT,
            isPaired: true,
        },
        {
            name: 'cape',
            type: 'other',
            parent: 'body',
            size: [11, 19, 1],
            origin: [-5.5, 3, 3],
            color: PALETTE.cape,
            rotation: [12, 0, 0],
            pivotRatio: [0.5, 1, 0],
            bands: [{ from: 'bottom', thickness: 1, color: PALETTE.gold }],
            back: SKULL_EMBLEM,
        },
    ]),
    settings: {
        healthHearts: 60,
        attackDamage: 7,
        speedBps: 2.7,
        behavior: 'hostile',
        scale: 1.2,
        attackStyle: 'fireball',
        isFireImmune: true,
        spawnBiomes: ['swamp', 'caves'],
        spawnTime: 'night',
        spawnRarity: 'rare',
        drops: [
            createVanillaDrop('bone', 2, 5),
            createVanillaDrop('amethyst_shard', 1, 3),
            createVanillaDrop('totem_of_undying', 1, 1, 25),
        ],
    },
    sounds: {
        ambient: 'entity.wither_skeleton.ambient',
        hurt: 'entity.wither_skeleton.hurt',
        death: 'entity.wither_skeleton.death',
        step: 'mob.skeleton.step',
    },
};
