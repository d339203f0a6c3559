import { createVanillaReference } from '@/core/mod/reference';

import { createHumanoidParts } from '../bodyPlans';
import { createSword, equipItem } from '../families/heldItems';
import { createVanillaDrop, type MobBase } from '../mobBase';

const PALETTE = {
    steel: '#C9D2E0',
    mail: '#76819A',
    tabard: '#2F62D6',
    plume: '#E8392F',
    gold: '#FFCE31',
    blade: '#EAF7FF',
    dark: '#1B1E2E',
};

const VISOR = `
    ...gg...
    ...gg...
    gggggggg
    DDWDDWDD
    DDWDDWDD
    ...gg...
    .D.gg.D.
    .D.gg.D.
`;

const HELMET_SIDE = `
    ........
    ........
    ....gggg
    ...gg..D
    ...gg..D
`;

const TABARD = `
    mmmmmmmm
    ..mmmm..
    ........
    .g.gg.g.
    .gggggg.
    .gggggg.
    ........
    ........
    DDDggDDD
`;

const PLUME = `
    __....._
    _.......
    ........
    ...__.._
    ..______
    ..______
    ._______
`;

const SHIELD = `
    gggggggg
    g..gg..g
    g..gg..g
    gggggggg
    g..gg..g
    g..gg..g
    g..gg..g
    _g.gg.g_
    __gggg__
    ___gg___
`;

export const knightBase: MobBase = {
    categories: ['people', 'fantasy'],
    legend: { g: PALETTE.gold, m: PALETTE.mail, W: PALETTE.blade, D: PALETTE.dark },
    parts: equipItem(createSword(PALETTE.blade, PALETTE.gold), [
        ...createHumanoidParts({
            head: {
                color: PALETTE.steel,
                bands: [{ from: 'bottom', thickness: 1, color: PALETTE.mail }],
                front: VISOR,
                side: HELMET_SIDE,
            },
            body: {
                color: PALETTE.tabard,
                bands: [{ from: 'top', offset: 8, thickness: 1, color: PALETTE.dark }],
                front: TABARD,
                back: TABARD,
            },
            arm: {
                color: PALETTE.steel,
                bands: [
                    { from: 'top', offset: 4, thickness: 3, color: PALETTE.mail },
                    { from: 'bottom', offset: 3, thickness: 1, color: PALETTE.gold },
                ],
            },
            leg: {
                origin: [-4.5, 0, -2],
                color: PALETTE.steel,
                bands: [
                    { from: 'top', thickness: 4, color: PALETTE.mail },
                    { from: 'top', offset: 5, thickness: 1, color: PALETTE.gold },
                    { from: 'bottom', thickness: 1, color: PALETTE.mail },
                ],
            },
        }),
        {
            name: 'plume',
            type: 'other',
            parent: 'head',
            size: [2, 7, 8],
            origin: [-1, 29, -2],
            color: PALETTE.plume,
            side: PLUME,
            isExtruded: true,
        },
        {
            name: 'shoulder_plate',
            type: 'other',
            parent: 'body',
            size: [5, 3, 5],
            origin: [-9, 22, -2.5],
            color: PALETTE.steel,
            rotation: [0, 0, -10],
            bands: [{ from: 'bottom', thickness: 1, color: PALETTE.gold }],
            isPaired: true,
        },
        {
            name: 'shield',
            type: 'other',
            parent: 'arm_right',
            size: [8, 10, 1],
            origin: [-11.5, 9, -3],
            color: PALETTE.plume,
            rotation: [0, 25, 0],
            front: SHIELD,
            isExtruded: true,
        },
    ]),
    settings: {
        healthHearts: 15,
        attackDamage: 6,
        speedBps: 3.5,
        behavior: 'tameable',
        tameItem: createVanillaReference('gold_ingot'),
        spawnBiomes: ['plains', 'mountains'],
        spawnTime: 'day',
        spawnRarity: 'rare',
        drops: [
            createVanillaDrop('iron_ingot', 0, 2),
            createVanillaDrop('iron_sword', 1, 1, 10),
            createVanillaDrop('shield', 1, 1, 10),
        ],
    },
    sounds: { hurt: 'mob.irongolem.hit', death: 'mob.irongolem.death', step: 'mob.copper_golem.step' },
};
