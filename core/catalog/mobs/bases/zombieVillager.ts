import { createVanillaReference } from '@/core/mod/reference';

import { createSwingingArms, createVillagerParts } from '../families/villager';
import { createVanillaDrop, type MobBase } from '../mobBase';

const PALETTE = {
    skin: '#7DBE52',
    darkSkin: '#4C8F3A',
    robe: '#96602F',
    patch: '#1FA595',
    straw: '#D6AE45',
    iris: '#E8332A',
    white: '#F7F3E3',
    dark: '#26201C',
};

const FACE = `
    ..........
    ..........
    ..dd..ddd.
    ..WI..IW..
    ..WW..WW..
    ..........
    ..D....D..
    ..DWDDWD..
`;

const STITCHES = `
    ........
    ........
    ........
    ..d.d...
    .ddddd..
    ..d.d...
`;

const ROBE = `
    ..ssss..
    ...ss...
    ....s...
    ........
    .....ss.
    ......s.
    ........
    ........
    ........
    yyyyyyyy
    .....y..
    .ppp.y..
    .ppp....
`;

const ROBE_BACK = `
    ........
    ........
    ....ppp.
    ....ppp.
    .s..ppp.
    .ss.....
`;

const TORN_BRIM = `
    __......_.....
    _.............
    ..............
    ..............
    _.............
    __............
    ..............
    ..............
    ............._
    ..............
    ............._
    ...__......___
`;

export const zombieVillagerBase: MobBase = {
    categories: ['monster', 'people'],
    legend: {
        s: PALETTE.skin,
        d: PALETTE.darkSkin,
        p: PALETTE.patch,
        y: PALETTE.straw,
        I: PALETTE.iris,
        W: PALETTE.white,
        D: PALETTE.dark,
    },
    parts: [
        ...createVillagerParts({
            head: { color: PALETTE.skin, front: FACE, side: STITCHES, back: STITCHES },
            nose: { color: PALETTE.darkSkin },
            robe: {
                color: PALETTE.robe,
                bands: [{ from: 'top', offset: 9, thickness: 1, color: PALETTE.straw }],
                front: ROBE,
                back: ROBE_BACK,
            },
            leg: { color: PALETTE.skin, bands: [{ from: 'top', thickness: 2, color: PALETTE.patch, isRagged: true }] },
        }),
        ...createSwingingArms({
            color: PALETTE.skin,
            rotation: [-72, 0, 0],
            bands: [{ from: 'top', thickness: 5, color: PALETTE.robe, isRagged: true }],
        }),
        {
            name: 'hat_brim',
            type: 'other',
            parent: 'head',
            size: [14, 1, 12],
            origin: [-7, 29.5, -6],
            color: PALETTE.straw,
            rotation: [-8, 0, 6],
            top: TORN_BRIM,
            isExtruded: true,
        },
        {
            name: 'hat_crown',
            type: 'other',
            parent: 'hat_brim',
            size: [8, 3, 7],
            origin: [-4, 30.5, -3.5],
            color: PALETTE.straw,
            bands: [{ from: 'bottom', thickness: 1, color: PALETTE.robe, isRagged: true }],
        },
    ],
    settings: {
        healthHearts: 10,
        attackDamage: 3,
        speedBps: 2.3,
        behavior: 'hostile',
        burnsInDaylight: true,
        tameItem: createVanillaReference('golden_apple'),
        spawnBiomes: ['plains', 'forest'],
        spawnTime: 'night',
        drops: [createVanillaDrop('rotten_flesh', 0, 2), createVanillaDrop('carrot', 1, 1, 10)],
    },
    sounds: {
        ambient: 'mob.zombie_villager.say',
        hurt: 'mob.zombie_villager.hurt',
        death: 'mob.zombie_villager.death',
        step: 'mob.zombie.step',
    },
};
