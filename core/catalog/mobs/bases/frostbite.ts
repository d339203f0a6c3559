import { createHumanoidParts } from '../bodyPlans';
import { createVanillaDrop, type MobBase } from '../mobBase';

const PALETTE = {
    skin: '#8FD8EE',
    coat: '#2F62D6',
    trousers: '#474B85',
    snow: '#F5FBFF',
    ice: '#5CC0FF',
    dark: '#16214A',
};

const FACE = `
    wwwwwwww
    ww.ww.ww
    w......w
    .DD..DD.
    .DW..WD.
    i......i
    ..DWDW..
    ..DDDD..
`;

const SNOWFLAKE = `
    wwwwwwww
    .ww..ww.
    ........
    .w.ww.w.
    ..wiiw..
    ..wiiw..
    .w.ww.w.
`;

const ICICLES = `
    __..
    ____
    ....
    ____
    _...
`;

export const frostbiteBase: MobBase = {
    categories: ['monster'],
    legend: { w: PALETTE.snow, i: PALETTE.ice, W: PALETTE.snow, D: PALETTE.dark },
    parts: [
        ...createHumanoidParts({
            head: {
                color: PALETTE.skin,
                bands: [{ from: 'top', thickness: 2, color: PALETTE.snow, isRagged: true }],
                front: FACE,
            },
            body: {
                color: PALETTE.coat,
                bands: [{ from: 'bottom', thickness: 1, color: PALETTE.snow, isRagged: true }],
                front: SNOWFLAKE,
                back: SNOWFLAKE,
            },
            arm: {
                color: PALETTE.skin,
                rotation: [-75, 0, 0],
                bands: [
                    { from: 'top', thickness: 6, color: PALETTE.coat },
                    { from: 'top', offset: 6, thickness: 2, color: PALETTE.snow },
                ],
            },
            leg: {
                origin: [-4.5, 0, -2],
                color: PALETTE.trousers,
                bands: [{ from: 'bottom', thickness: 3, color: PALETTE.snow, isRagged: true }],
            },
        }),
        {
            name: 'ice_spike',
            type: 'other',
            parent: 'head',
            size: [2, 6, 2],
            origin: [-1, 31, -1],
            color: PALETTE.ice,
            rotation: [0, 45, 0],
            bands: [{ from: 'top', thickness: 1, color: PALETTE.snow, isRagged: true }],
        },
        {
            name: 'side_spike',
            type: 'other',
            parent: 'head',
            size: [2, 4, 2],
            origin: [-4, 31, -1],
            color: PALETTE.ice,
            rotation: [0, 0, -25],
            bands: [{ from: 'top', thickness: 1, color: PALETTE.snow }],
            isPaired: true,
        },
        {
            name: 'back_spike',
            type: 'other',
            parent: 'body',
            size: [2, 2, 5],
            origin: [-3.5, 21, 1],
            color: PALETTE.ice,
            rotation: [30, -20, 0],
            bands: [{ from: 'back', thickness: 1, color: PALETTE.snow }],
            isPaired: true,
        },
        {
            name: 'icicles',
            type: 'other',
            parent: 'arm',
            size: [1, 5, 4],
            origin: [-8, 13, 2],
            color: PALETTE.snow,
            side: ICICLES,
            isExtruded: true,
            isPaired: true,
        },
    ],
    settings: {
        healthHearts: 12,
        attackDamage: 3,
        speedBps: 1.9,
        behavior: 'hostile',
        burnsInDaylight: true,
        spawnBiomes: ['snow'],
        spawnTime: 'night',
        drops: [createVanillaDrop('rotten_flesh', 0, 2), createVanillaDrop('snowball', 0, 3)],
    },
    sounds: { ambient: 'mob.zombie.say', hurt: 'mob.zombie.hurt', death: 'mob.zombie.death', step: 'mob.zombie.step' },
};
