import { equipItem, type HeldItem } from '../families/heldItems';
import { createSwingingArms, createVillagerParts } from '../families/villager';
import { createVanillaDrop, type MobBase } from '../mobBase';

const PALETTE = {
    skin: '#B4D678',
    nose: '#8DB856',
    hair: '#E8742A',
    robe: '#7B3FC4',
    hat: '#4E3585',
    gold: '#FFCE31',
    potion: '#FF4FA3',
    glass: '#D6F3FF',
    dark: '#241A33',
};

const FACE = `
    hhhhhhhhhh
    hhh....hhh
    h.DD..DD.h
    h.WD..DW.h
    h.WD..DW.h
    h........h
    h.D....D.h
    h..DDDD..h
`;

const WART = `
    ..
    ..
    .h
`;

const ROBE = `
    ..dddd..
    ...gg...
    ........
    ...gg...
    ........
    ........
    ..gggg..
    ddgddgdd
    ..gggg..
    ........
    ........
    .pp.....
    .pp.....
`;

const MOON = `
    ........
    ...ggg..
    ..gg....
    ..gg..g.
    ..gg....
    ...ggg..
`;

const BUCKLE = `
    ....
    gggg
    g..g
`;

const BOTTLE = `
    __hhh__
    __WWW__
    __WWW__
    _ppppp_
    pWppppp
    pWppppp
    ppppppp
    _ppppp_
`;

const POTION: HeldItem = {
    name: 'potion',
    color: PALETTE.potion,
    side: BOTTLE,
    gripHeight: -1.5,
    armLiftDegrees: 85,
    tiltDegrees: 12,
};

export const witchBase: MobBase = {
    categories: ['monster', 'people', 'fantasy'],
    legend: { h: PALETTE.hair, d: PALETTE.hat, g: PALETTE.gold, p: PALETTE.potion, W: PALETTE.glass, D: PALETTE.dark },
    parts: equipItem(POTION, [
        ...createVillagerParts({
            head: {
                color: PALETTE.skin,
                bands: [
                    { from: 'back', thickness: 5, color: PALETTE.hair, isRagged: true },
                    { from: 'top', thickness: 2, color: PALETTE.hair },
                ],
                front: FACE,
            },
            nose: { size: [2, 3, 3], origin: [-1, 22, -6.5], rotation: [15, 0, 0], color: PALETTE.nose, front: WART },
            robe: {
                color: PALETTE.robe,
                bands: [
                    { from: 'top', offset: 7, thickness: 1, color: PALETTE.hat },
                    { from: 'bottom', thickness: 1, color: PALETTE.hat, isRagged: true },
                ],
                front: ROBE,
                back: MOON,
            },
            leg: {
                color: PALETTE.hat,
                bands: [
                    { from: 'bottom', offset: 2, thickness: 1, color: PALETTE.hair },
                    { from: 'bottom', offset: 4, thickness: 1, color: PALETTE.hair },
                ],
            },
        }),
        ...createSwingingArms({
            color: PALETTE.robe,
            rotation: [0, 0, 8],
            bands: [
                { from: 'bottom', thickness: 2, color: PALETTE.skin },
                { from: 'bottom', offset: 2, thickness: 1, color: PALETTE.hat },
            ],
        }),
        {
            name: 'hat_brim',
            type: 'other',
            parent: 'head',
            size: [14, 1, 14],
            origin: [-7, 29.5, -7],
            color: PALETTE.hat,
            rotation: [-6, 0, 0],
        },
        {
            name: 'hat_crown',
            type: 'other',
            parent: 'hat_brim',
            size: [8, 3, 8],
            origin: [-4, 30.5, -4],
            color: PALETTE.hat,
            bands: [{ from: 'bottom', thickness: 2, color: PALETTE.potion }],
            front: BUCKLE,
        },
        {
            name: 'hat_cone',
            type: 'other',
            parent: 'hat_crown',
            size: [5, 4, 5],
            origin: [-2.5, 33, -2],
            color: PALETTE.hat,
            rotation: [-10, 0, -5],
        },
        {
            name: 'hat_tip',
            type: 'other',
            parent: 'hat_cone',
            size: [2, 4, 2],
            origin: [-1.5, 36, 0],
            color: PALETTE.hat,
            rotation: [-20, 0, -20],
        },
    ]),
    settings: {
        healthHearts: 13,
        attackDamage: 4,
        speedBps: 2.7,
        behavior: 'hostile',
        attackStyle: 'snowball',
        spawnBiomes: ['swamp'],
        spawnTime: 'night',
        drops: [
            createVanillaDrop('glass_bottle', 0, 2),
            createVanillaDrop('redstone', 0, 4),
            createVanillaDrop('spider_eye', 0, 2),
        ],
    },
    sounds: { ambient: 'mob.witch.ambient', hurt: 'mob.witch.hurt', death: 'mob.witch.death' },
};
