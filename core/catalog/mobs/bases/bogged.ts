import { createBow, equipItem } from '../families/heldItems';
import { createSkeletonParts } from '../families/skeleton';
import { createVanillaDrop, type MobBase } from '../mobBase';

const PALETTE = {
    bone: '#C4CB95',
    moss: '#4F9E36',
    redCap: '#E8402F',
    wood: '#9C6532',
    stem: '#FAF1DA',
    glow: '#C6FF3D',
    dark: '#1F2A1A',
};

const FACE = `
    mmmm.mmmm
    m.m....mm
    .DDD.DDDm
    .DGD.DGD.
    .DDD.DDD.
    ....D....
`;

const CAP_TOP = `
    ......
    .WW...
    .WW..W
    ......
    ...WW.
    W..WW.
`;

const CAP_SIDE = `
    .W..W.
    ...W..
`;

const HANGING_MOSS = `
    ........
    ........
    ._..._..
    ._._._._
    __.___._
`;

export const boggedBase: MobBase = {
    categories: ['monster'],
    legend: { m: PALETTE.moss, W: PALETTE.stem, G: PALETTE.glow, D: PALETTE.dark },
    parts: equipItem(createBow(PALETTE.wood, PALETTE.moss), [
        ...createSkeletonParts({
            boneColor: PALETTE.bone,
            skull: { bands: [{ from: 'top', thickness: 2, color: PALETTE.moss, isRagged: true }], front: FACE },
            ribcage: { bands: [{ from: 'top', thickness: 1, color: PALETTE.moss, isRagged: true }] },
            limb: { bands: [{ from: 'bottom', offset: 2, thickness: 1, color: PALETTE.moss, isRagged: true }] },
        }),
        {
            name: 'red_stem',
            type: 'other',
            parent: 'head',
            size: [2, 2, 2],
            origin: [-2.5, 31, -1],
            color: PALETTE.stem,
        },
        {
            name: 'red_cap',
            type: 'other',
            parent: 'red_stem',
            size: [6, 2, 6],
            origin: [-4.5, 33, -3],
            color: PALETTE.redCap,
            rotation: [0, 0, -8],
            top: CAP_TOP,
            front: CAP_SIDE,
            back: CAP_SIDE,
            side: CAP_SIDE,
        },
        {
            name: 'brown_stem',
            type: 'other',
            parent: 'head',
            size: [1, 1, 1],
            origin: [2.5, 31, -3],
            color: PALETTE.stem,
        },
        {
            name: 'brown_cap',
            type: 'other',
            parent: 'brown_stem',
            size: [3, 1, 3],
            origin: [1.5, 32, -4],
            color: PALETTE.wood,
        },
        {
            name: 'shoulder_moss',
            type: 'other',
            parent: 'body',
            size: [4, 2, 4],
            origin: [-7, 20.5, -2],
            color: PALETTE.moss,
            isPaired: true,
        },
        {
            name: 'hanging_moss',
            type: 'other',
            parent: 'body',
            size: [8, 5, 4],
            origin: [-4, 7.5, -2],
            color: PALETTE.moss,
            front: HANGING_MOSS,
            isExtruded: true,
        },
    ]),
    settings: {
        healthHearts: 8,
        attackDamage: 3,
        speedBps: 2.7,
        behavior: 'hostile',
        attackStyle: 'arrow',
        burnsInDaylight: true,
        spawnBiomes: ['swamp'],
        spawnTime: 'night',
        drops: [
            createVanillaDrop('bone', 0, 2),
            createVanillaDrop('arrow', 0, 2),
            createVanillaDrop('red_mushroom', 0, 1),
        ],
    },
    sounds: {
        ambient: 'mob.bogged.ambient',
        hurt: 'mob.bogged.hurt',
        death: 'mob.bogged.death',
        step: 'mob.bogged.step',
    },
};
