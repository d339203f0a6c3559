import { createBow, equipItem } from '../families/heldItems';
import { createSkeletonParts } from '../families/skeleton';
import { createVanillaDrop, type MobBase } from '../mobBase';

const PALETTE = {
    bone: '#E8CB8E',
    cloth: '#D9662B',
    gold: '#FFCE45',
    turquoise: '#22B8B0',
    linen: '#FBF1D8',
    glow: '#FF9A2E',
    dark: '#33200F',
};

const FACE = `
    .........
    .........
    .DDD.DDD.
    .DGD.DGD.
    .DD...DD.
    ....D....
`;

const COLLAR = `
    .t.t.t.t.
    t.t.t.t.t
`;

const KILT = `
    gggttggg
    ...cc...
    ...cc...
    ...cc...
`;

export const parchedBase: MobBase = {
    categories: ['monster'],
    legend: { t: PALETTE.turquoise, g: PALETTE.gold, c: PALETTE.cloth, G: PALETTE.glow, D: PALETTE.dark },
    parts: equipItem(createBow(PALETTE.cloth, PALETTE.linen), [
        ...createSkeletonParts({
            boneColor: PALETTE.bone,
            skull: { front: FACE },
            limb: {
                bands: [
                    { from: 'bottom', offset: 2, thickness: 1, color: PALETTE.linen },
                    { from: 'bottom', offset: 4, thickness: 1, color: PALETTE.linen },
                ],
            },
        }),
        {
            name: 'headdress',
            type: 'other',
            parent: 'head',
            size: [10, 3, 9],
            origin: [-5, 30, -4.5],
            color: PALETTE.cloth,
            bands: [{ from: 'bottom', thickness: 1, color: PALETTE.gold }],
        },
        {
            name: 'headdress_flap',
            type: 'other',
            parent: 'head',
            size: [13, 9, 4],
            origin: [-6.5, 22, 1],
            color: PALETTE.cloth,
            bands: [
                { from: 'top', offset: 2, thickness: 1, color: PALETTE.gold },
                { from: 'top', offset: 4, thickness: 1, color: PALETTE.gold },
                { from: 'top', offset: 6, thickness: 1, color: PALETTE.gold },
                { from: 'bottom', thickness: 1, color: PALETTE.turquoise },
            ],
        },
        {
            name: 'jewel',
            type: 'other',
            parent: 'head',
            size: [1, 3, 1],
            origin: [-0.5, 31, -5.5],
            color: PALETTE.turquoise,
        },
        {
            name: 'collar',
            type: 'other',
            parent: 'body',
            size: [9, 2, 5],
            origin: [-4.5, 20, -2.5],
            color: PALETTE.gold,
            front: COLLAR,
            back: COLLAR,
        },
        {
            name: 'kilt',
            type: 'other',
            parent: 'body',
            size: [8, 4, 4],
            origin: [-4, 8.5, -2],
            color: PALETTE.linen,
            bands: [{ from: 'top', thickness: 1, color: PALETTE.gold }],
            front: KILT,
        },
    ]),
    settings: {
        healthHearts: 8,
        attackDamage: 2,
        speedBps: 2.7,
        behavior: 'hostile',
        attackStyle: 'arrow',
        spawnBiomes: ['desert'],
        spawnTime: 'night',
        drops: [createVanillaDrop('bone', 0, 2), createVanillaDrop('arrow', 0, 2)],
    },
    sounds: {
        ambient: 'mob.parched.ambient',
        hurt: 'mob.parched.hurt',
        death: 'mob.parched.death',
        step: 'mob.parched.step',
    },
};
