import { createBow, equipItem } from '../families/heldItems';
import { createSkeletonParts } from '../families/skeleton';
import { createVanillaDrop, type MobBase } from '../mobBase';

const PALETTE = {
    bone: '#DCEBF2',
    cloak: '#3F7FB5',
    snow: '#FFFFFF',
    ice: '#6FDBFF',
    dark: '#17233F',
};

const FACE = `
    .........
    .........
    .DDD.DDD.
    .DID.DID.
    ..DD.DD..
    ....D....
`;

const HOOD_OPENING = `
    wwwwwwwwwww
    ww_______ww
    w_________w
    w_________w
    w_________w
    w_________w
    w_________w
    w_________w
    w_________w
    w_________w
`;

const HOOD_BOTTOM = `
    ...........
    ._________.
    ._________.
    ._________.
    ._________.
    ._________.
    ._________.
    ._________.
    ._________.
`;

const MANTLE = `
    .....wIw.....
    ......w......
`;

const CAPE = `
    .........
    .........
    .........
    ..w.w.w..
    ...www...
    ..wwIww..
    ...www...
    ..w.w.w..
    .........
    .........
    .........
    .w...w..w
    w_w.w_ww_
    __ww__w__
`;

export const strayBase: MobBase = {
    categories: ['monster'],
    legend: { w: PALETTE.snow, I: PALETTE.ice, D: PALETTE.dark },
    parts: equipItem(createBow(PALETTE.ice, PALETTE.snow), [
        ...createSkeletonParts({
            boneColor: PALETTE.bone,
            skull: { front: FACE },
            limb: { bands: [{ from: 'bottom', offset: 2, thickness: 2, color: PALETTE.cloak, isRagged: true }] },
        }),
        {
            name: 'hood',
            type: 'other',
            parent: 'head',
            size: [11, 10, 9],
            origin: [-5.5, 22, -4.5],
            color: PALETTE.cloak,
            bands: [{ from: 'front', thickness: 1, color: PALETTE.snow, isRagged: true }],
            front: HOOD_OPENING,
            bottom: HOOD_BOTTOM,
        },
        {
            name: 'mantle',
            type: 'other',
            parent: 'body',
            size: [13, 3, 6],
            origin: [-6.5, 19, -3],
            color: PALETTE.cloak,
            bands: [{ from: 'bottom', thickness: 1, color: PALETTE.snow }],
            front: MANTLE,
        },
        {
            name: 'cape',
            type: 'other',
            parent: 'body',
            size: [9, 14, 1],
            origin: [-4.5, 7, 2],
            color: PALETTE.cloak,
            rotation: [12, 0, 0],
            pivotRatio: [0.5, 1, 0.5],
            back: CAPE,
            isExtruded: true,
        },
    ]),
    settings: {
        healthHearts: 10,
        attackDamage: 3,
        speedBps: 2.7,
        behavior: 'hostile',
        attackStyle: 'arrow',
        burnsInDaylight: true,
        spawnBiomes: ['snow'],
        spawnTime: 'night',
        drops: [createVanillaDrop('bone', 0, 2), createVanillaDrop('arrow', 0, 2)],
    },
    sounds: { ambient: 'mob.stray.ambient', hurt: 'mob.stray.hurt', death: 'mob.stray.death', step: 'mob.stray.step' },
};
