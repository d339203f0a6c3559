import { createSword, equipItem } from '../families/heldItems';
import { createSkeletonParts } from '../families/skeleton';
import { createVanillaDrop, type MobBase } from '../mobBase';

const PALETTE = {
    bone: '#666275',
    ash: '#9A96AB',
    blade: '#C3C8D4',
    ember: '#FF6A2B',
    hilt: '#A82A2A',
    dark: '#15121C',
};

const FACE = `
    .....E...
    .D....ED.
    .DDD.DDD.
    .DED.DED.
    ..DD.DD..
    a...D...a
    aa.....aa
`;

const SKULL_SIDE = `
    ...E....
    ...E....
    ..E.E...
    .....E..
`;

const SKULL_BACK = `
    ....E....
    ...E.....
    ...EE....
    .....E...
`;

const BURNING_RIBS = `
    aaaaaaaa
    ...aa...
    .DE..ED.
    ........
    .EE..EE.
    ........
    .DE..ED.
`;

export const witherSkeletonBase: MobBase = {
    categories: ['monster'],
    legend: { a: PALETTE.ash, E: PALETTE.ember, D: PALETTE.dark },
    parts: equipItem(createSword(PALETTE.blade, PALETTE.hilt), [
        ...createSkeletonParts({
            boneColor: PALETTE.bone,
            skull: { front: FACE, side: SKULL_SIDE, back: SKULL_BACK },
            ribcage: { front: BURNING_RIBS, back: BURNING_RIBS },
            limb: { bands: [{ from: 'bottom', offset: 4, thickness: 1, color: PALETTE.ash }] },
        }),
        {
            name: 'shoulder',
            type: 'other',
            parent: 'body',
            size: [4, 2, 4],
            origin: [-7.5, 20.5, -2],
            color: PALETTE.ash,
            isPaired: true,
        },
        {
            name: 'shoulder_spike',
            type: 'other',
            parent: 'shoulder',
            size: [1, 4, 1],
            origin: [-7.5, 22, -0.5],
            color: PALETTE.ash,
            rotation: [0, 0, -25],
            bands: [{ from: 'top', thickness: 1, color: PALETTE.ember }],
            isPaired: true,
        },
    ]),
    settings: {
        healthHearts: 10,
        attackDamage: 4,
        speedBps: 4.2,
        behavior: 'hostile',
        scale: 1.2,
        isFireImmune: true,
        spawnBiomes: ['nether'],
        spawnTime: 'always',
        drops: [
            createVanillaDrop('bone', 0, 2),
            createVanillaDrop('coal', 0, 1),
            createVanillaDrop('wither_skeleton_skull', 1, 1, 3),
        ],
    },
    sounds: {
        ambient: 'entity.wither_skeleton.ambient',
        hurt: 'entity.wither_skeleton.hurt',
        death: 'entity.wither_skeleton.death',
        step: 'entity.wither_skeleton.step',
    },
};
