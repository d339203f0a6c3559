import { createVanillaReference } from '@/core/mod/reference';

import { createAxe, equipItem } from '../families/heldItems';
import { createPiglinParts } from '../families/piglin';
import { createVanillaDrop, type MobBase } from '../mobBase';

const PALETTE = {
    skin: '#E08E6D',
    snout: '#DB6670',
    armor: '#575068',
    mane: '#D1352B',
    gold: '#FFC629',
    white: '#FFF8E8',
    dark: '#2E171B',
};

const FACE = `
    .DD....DD.
    ..DD..DD..
    ..WM..MW..
    ..WW..WW..
    ........m.
`;

const WAR_PAINT = `
    ........
    ........
    ........
    ........
    ....mmm.
    ........
    ....mmm.
`;

const ARMOR = `
    gg....gg
    .gg..gg.
    ..gggg..
    ...gg...
    ........
    ........
    ........
    ..gggg..
    gggmmggg
    gggmmggg
    ..gggg..
`;

const MANE = `
    __._._._.
    _........
    .........
    .........
`;

export const piglinBruteBase: MobBase = {
    categories: ['monster'],
    legend: { m: PALETTE.mane, g: PALETTE.gold, M: PALETTE.mane, W: PALETTE.white, D: PALETTE.dark },
    parts: equipItem(createAxe(PALETTE.gold, PALETTE.armor), [
        ...createPiglinParts({
            snoutColor: PALETTE.snout,
            tuskColor: PALETTE.white,
            head: { color: PALETTE.skin, front: FACE, side: WAR_PAINT },
            body: {
                size: [10, 12, 6],
                origin: [-5, 12, -3],
                color: PALETTE.armor,
                bands: [{ from: 'bottom', offset: 2, thickness: 2, color: PALETTE.gold }],
                front: ARMOR,
                back: ARMOR,
            },
            arm: {
                origin: [-9, 12, -2],
                color: PALETTE.skin,
                rotation: [0, 0, 10],
                bands: [
                    { from: 'bottom', offset: 2, thickness: 3, color: PALETTE.gold },
                    { from: 'bottom', offset: 3, thickness: 1, color: PALETTE.armor },
                ],
            },
            leg: {
                origin: [-4.5, 0, -2],
                color: PALETTE.armor,
                bands: [{ from: 'bottom', offset: 3, thickness: 1, color: PALETTE.gold }],
            },
        }),
        {
            name: 'mane',
            type: 'other',
            parent: 'head',
            size: [2, 4, 9],
            origin: [-1, 31.5, -4],
            color: PALETTE.mane,
            side: MANE,
            isExtruded: true,
        },
        {
            name: 'shoulder_plate',
            type: 'other',
            parent: 'body',
            size: [6, 4, 6],
            origin: [-10.5, 21, -3],
            color: PALETTE.armor,
            rotation: [0, 0, -12],
            bands: [{ from: 'bottom', thickness: 1, color: PALETTE.gold }],
            isPaired: true,
        },
        {
            name: 'shoulder_spike',
            type: 'other',
            parent: 'shoulder_plate',
            size: [1, 2, 1],
            origin: [-9.5, 25, -0.5],
            color: PALETTE.white,
            isPaired: true,
        },
    ]),
    settings: {
        healthHearts: 25,
        attackDamage: 7,
        speedBps: 5.3,
        behavior: 'hostile',
        tameItem: createVanillaReference('gold_block'),
        spawnBiomes: ['nether'],
        spawnTime: 'always',
        spawnRarity: 'rare',
        drops: [createVanillaDrop('gold_ingot', 1, 3)],
    },
    sounds: {
        ambient: 'mob.piglin_brute.ambient',
        hurt: 'mob.piglin_brute.hurt',
        death: 'mob.piglin_brute.death',
        step: 'mob.piglin_brute.step',
    },
};
