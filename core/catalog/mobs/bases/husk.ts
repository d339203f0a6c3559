import { createHumanoidParts } from '../bodyPlans';
import { createVanillaDrop, type MobBase } from '../mobBase';

const PALETTE = {
    skin: '#B08A4F',
    bandage: '#F3E3B5',
    tunic: '#D9822B',
    sash: '#1FA5A0',
    trousers: '#7A5230',
    glow: '#FFD23F',
    dark: '#2B1D14',
};

const FACE = `
    ........
    ........
    ........
    .DD..DD.
    .DG..GD.
    bb....bb
    bbDDDDbb
    ..DbDD..
`;

const HEAD_SIDE = `
    ........
    ........
    ........
    bb......
    .bbbb...
    ...bbbbb
    ......bb
`;

const WRAPS = `
    bb.ss...
    bbb.....
    .bbb....
    ..bbb...
    s..bbb..
    ss..bbb.
    .....bbb
    ......bb
`;

export const huskBase: MobBase = {
    categories: ['monster'],
    legend: { b: PALETTE.bandage, s: PALETTE.skin, G: PALETTE.glow, D: PALETTE.dark },
    parts: [
        ...createHumanoidParts({
            head: { color: PALETTE.skin, front: FACE, side: HEAD_SIDE },
            body: {
                color: PALETTE.tunic,
                bands: [{ from: 'bottom', offset: 1, thickness: 2, color: PALETTE.sash }],
                front: WRAPS,
                back: WRAPS,
            },
            arm: {
                color: PALETTE.skin,
                rotation: [-68, 0, 0],
                bands: [
                    { from: 'top', thickness: 3, color: PALETTE.tunic, isRagged: true },
                    { from: 'bottom', offset: 2, thickness: 2, color: PALETTE.bandage },
                    { from: 'bottom', offset: 5, thickness: 1, color: PALETTE.bandage },
                ],
            },
            leg: {
                origin: [-4.5, 0, -2],
                color: PALETTE.trousers,
                bands: [
                    { from: 'bottom', thickness: 4, color: PALETTE.skin, isRagged: true },
                    { from: 'bottom', offset: 1, thickness: 2, color: PALETTE.bandage },
                    { from: 'top', thickness: 2, color: PALETTE.tunic, isRagged: true },
                ],
            },
        }),
        {
            name: 'head_wrap',
            type: 'other',
            parent: 'head',
            size: [10, 3, 10],
            origin: [-5, 30, -5],
            color: PALETTE.bandage,
            rotation: [-6, 0, 0],
            bands: [{ from: 'bottom', offset: 1, thickness: 1, color: PALETTE.tunic }],
        },
        {
            name: 'head_wrap_top',
            type: 'other',
            parent: 'head_wrap',
            size: [7, 2, 7],
            origin: [-3.5, 33, -3.5],
            color: PALETTE.bandage,
            bands: [{ from: 'bottom', thickness: 1, color: PALETTE.sash }],
        },
        {
            name: 'neck_cloth',
            type: 'other',
            parent: 'head',
            size: [8, 7, 1],
            origin: [-4, 23, 4.5],
            color: PALETTE.bandage,
            rotation: [12, 0, 0],
            bands: [{ from: 'bottom', thickness: 1, color: PALETTE.tunic, isRagged: true }],
        },
        {
            name: 'loose_bandage',
            type: 'other',
            parent: 'arm',
            size: [1, 2, 5],
            origin: [-8, 14, 1.5],
            color: PALETTE.bandage,
        },
    ],
    settings: {
        healthHearts: 10,
        attackDamage: 3,
        speedBps: 2.3,
        behavior: 'hostile',
        spawnBiomes: ['desert', 'badlands'],
        spawnTime: 'night',
        drops: [createVanillaDrop('rotten_flesh', 0, 2), createVanillaDrop('sand', 0, 1)],
    },
    sounds: { ambient: 'mob.husk.ambient', hurt: 'mob.husk.hurt', death: 'mob.husk.death', step: 'mob.husk.step' },
};
