import { createVanillaDrop, type MobBase } from '../mobBase';

const PALETTE = {
    shell: '#7B4BC4',
    plate: '#4B2C85',
    glow: '#F07BFF',
    dark: '#1D1233',
    white: '#FFFFFF',
};

const SPOTS = `
    ....
    ....
    .GG.
    .GG.
`;

const FACE = `
    .ppppp.
    .GWWWG.
    .GWDWG.
    ..GGG..
`;

export const endermiteBase: MobBase = {
    categories: ['monster'],
    legend: {
        p: PALETTE.plate,
        G: PALETTE.glow,
        D: PALETTE.dark,
        W: PALETTE.white,
    },
    parts: [
        {
            name: 'body',
            type: 'body',
            size: [9, 7, 6],
            origin: [-4.5, 1.5, -3],
            color: PALETTE.shell,
            bands: [
                { from: 'back', thickness: 1, color: PALETTE.plate },
                { from: 'bottom', thickness: 1, color: PALETTE.plate, isRagged: true },
            ],
            side: SPOTS,
        },
        {
            name: 'head',
            type: 'head',
            parent: 'body',
            size: [7, 6, 4],
            origin: [-3.5, 1, -7],
            color: PALETTE.shell,
            bands: [{ from: 'back', thickness: 1, color: PALETTE.plate }],
            front: FACE,
        },
        {
            name: 'mandible',
            type: 'other',
            parent: 'head',
            size: [1, 1, 3],
            origin: [-3, 1.5, -9.5],
            rotation: [0, -20, 0],
            color: PALETTE.white,
            isPaired: true,
        },
        {
            name: 'feeler',
            type: 'other',
            parent: 'head',
            size: [1, 3, 1],
            origin: [-2.5, 6.5, -6],
            rotation: [25, 0, -20],
            pivotRatio: [0.5, 0, 0.5],
            color: PALETTE.glow,
            isPaired: true,
        },
        {
            name: 'crystal',
            type: 'other',
            parent: 'body',
            size: [2, 4, 2],
            origin: [-1, 7.5, -1],
            rotation: [-20, 0, 0],
            color: PALETTE.glow,
        },
        {
            name: 'abdomen',
            type: 'tail',
            parent: 'body',
            size: [7, 5, 4],
            origin: [-3.5, 1.5, 3],
            color: PALETTE.shell,
            bands: [
                { from: 'back', thickness: 1, color: PALETTE.plate },
                { from: 'bottom', thickness: 1, color: PALETTE.plate, isRagged: true },
            ],
            side: SPOTS,
        },
        {
            name: 'small_crystal',
            type: 'other',
            parent: 'abdomen',
            size: [2, 3, 2],
            origin: [-1, 6, 4],
            rotation: [-30, 0, 0],
            color: PALETTE.glow,
        },
        {
            name: 'tail',
            type: 'tail',
            parent: 'abdomen',
            size: [3, 3, 3],
            origin: [-1.5, 2, 7],
            color: PALETTE.shell,
            bands: [{ from: 'back', thickness: 1, color: PALETTE.glow }],
        },
        {
            name: 'front_leg',
            type: 'leg',
            parent: 'body',
            size: [2, 2, 1],
            origin: [-5, 0, -2.5],
            color: PALETTE.plate,
            isPaired: true,
        },
        {
            name: 'middle_leg',
            type: 'leg',
            parent: 'body',
            size: [2, 2, 1],
            origin: [-5, 0, 0.5],
            color: PALETTE.plate,
            isPaired: true,
        },
        {
            name: 'back_leg',
            type: 'leg',
            parent: 'abdomen',
            size: [2, 2, 1],
            origin: [-4, 0, 4],
            color: PALETTE.plate,
            isPaired: true,
        },
    ],
    settings: {
        healthHearts: 4,
        attackDamage: 2,
        speedBps: 2.7,
        scale: 0.5,
        behavior: 'hostile',
        spawnBiomes: ['end'],
        spawnTime: 'always',
        drops: [createVanillaDrop('ender_pearl', 1, 1, 10)],
    },
    sounds: {
        ambient: 'mob.endermite.say',
        hurt: 'mob.endermite.hit',
        death: 'mob.endermite.kill',
        step: 'mob.endermite.step',
    },
};
