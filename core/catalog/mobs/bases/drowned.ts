import { createHumanoidParts } from '../bodyPlans';
import { equipItem, type HeldItem } from '../families/heldItems';
import { createVanillaDrop, type MobBase } from '../mobBase';

const PALETTE = {
    skin: '#45B8B0',
    kelp: '#2F8F3F',
    rags: '#8A6238',
    trousers: '#2C5C9E',
    coral: '#FF7A6B',
    glow: '#D4FFF8',
    gold: '#FFD23F',
    dark: '#12303D',
};

const FACE = `
    kkkkkkkk
    kk.kk.kk
    k......k
    kDD..DD.
    .DG..GD.
    ........
    ...DD...
    ..DDDD..
`;

const HEAD_SIDE = `
    kkkkkkkk
    kkkkkkkk
    kkk.kk.k
    kk..k..k
    kk..k...
    k.......
`;

const STARFISH = `
    ..ssss.k
    ...ss..k
    ..c....k
    ccccc.k.
    .ccc..k.
    .c.c....
`;

const KELP = `
    .k..kk..
    .k...k..
    .kk..k..
    ..k..kk.
    ..k...k.
    ..k.....
`;

const CORAL = `
    c_c__
    c_c_c
    ccc_c
    _cccc
    __c__
`;

const TRIDENT_SHAPE = `
    __.__
    ._._.
    ._._.
    ._._.
    .....
    _..._
    __.__
    __.__
    __.__
    __.__
    __.__
    __.__
    __.__
    __.__
    __.__
    __.__
    __.__
    __.__
    __.__
    __.__
    __.__
    __.__
    __.__
    __.__
`;

const TRIDENT: HeldItem = {
    name: 'trident',
    color: PALETTE.gold,
    side: TRIDENT_SHAPE,
    gripHeight: 9,
    armLiftDegrees: 70,
    tiltDegrees: 10,
};

export const drownedBase: MobBase = {
    categories: ['monster', 'water'],
    legend: { k: PALETTE.kelp, s: PALETTE.skin, c: PALETTE.coral, G: PALETTE.glow, D: PALETTE.dark },
    parts: equipItem(TRIDENT, [
        ...createHumanoidParts({
            head: {
                color: PALETTE.skin,
                bands: [
                    { from: 'top', thickness: 1, color: PALETTE.kelp },
                    { from: 'back', thickness: 1, color: PALETTE.kelp },
                ],
                front: FACE,
                side: HEAD_SIDE,
            },
            body: {
                color: PALETTE.rags,
                bands: [{ from: 'bottom', thickness: 2, color: PALETTE.skin, isRagged: true }],
                front: STARFISH,
                back: KELP,
            },
            arm: {
                color: PALETTE.skin,
                rotation: [-10, 0, 6],
                bands: [
                    { from: 'top', thickness: 2, color: PALETTE.kelp, isRagged: true },
                    { from: 'bottom', offset: 3, thickness: 1, color: PALETTE.kelp },
                ],
            },
            leg: {
                origin: [-4.5, 0, -2],
                color: PALETTE.skin,
                bands: [{ from: 'top', thickness: 7, color: PALETTE.trousers, isRagged: true }],
            },
        }),
        {
            name: 'coral',
            type: 'other',
            parent: 'head',
            size: [5, 5, 1],
            origin: [-4, 31.5, -1],
            color: PALETTE.coral,
            front: CORAL,
            isExtruded: true,
        },
    ]),
    settings: {
        healthHearts: 10,
        attackDamage: 3,
        speedBps: 2.3,
        behavior: 'hostile',
        burnsInDaylight: true,
        spawnBiomes: ['beach', 'river', 'swamp'],
        spawnTime: 'night',
        drops: [
            createVanillaDrop('rotten_flesh', 0, 2),
            createVanillaDrop('copper_ingot', 1, 1, 11),
            createVanillaDrop('trident', 1, 1, 8),
        ],
    },
    sounds: {
        ambient: 'mob.drowned.say',
        hurt: 'mob.drowned.hurt',
        death: 'mob.drowned.death',
        step: 'mob.drowned.step',
    },
};
