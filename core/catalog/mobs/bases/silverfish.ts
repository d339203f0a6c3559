import { createVanillaDrop, type MobBase } from '../mobBase';

const PALETTE = {
    shell: '#AEBACF',
    plate: '#6E7C9C',
    light: '#E4EBF7',
    dark: '#1D2033',
    white: '#FFFFFF',
};

const FACE = `
    ......
    WD..WD
    DD..DD
    ......
    .DWWD.
`;

const BRISTLES = `
    ._._.
`;

export const silverfishBase: MobBase = {
    categories: ['monster'],
    legend: {
        D: PALETTE.dark,
        W: PALETTE.white,
    },
    parts: [
        {
            name: 'body',
            type: 'body',
            size: [7, 6, 5],
            origin: [-3.5, 1, -3],
            color: PALETTE.shell,
            bands: [
                { from: 'back', thickness: 1, color: PALETTE.plate },
                { from: 'top', thickness: 1, color: PALETTE.light, isRagged: true },
            ],
        },
        {
            name: 'head',
            type: 'head',
            parent: 'body',
            size: [6, 5, 4],
            origin: [-3, 1, -7],
            color: PALETTE.shell,
            bands: [{ from: 'back', thickness: 1, color: PALETTE.plate }],
            front: FACE,
        },
        {
            name: 'antenna',
            type: 'other',
            parent: 'head',
            size: [1, 5, 1],
            origin: [-2, 5.5, -6.5],
            rotation: [35, 0, -25],
            pivotRatio: [0.5, 0, 0.5],
            color: PALETTE.light,
            isPaired: true,
        },
        {
            name: 'bristles',
            type: 'other',
            parent: 'body',
            size: [1, 2, 5],
            origin: [-0.5, 7, -3],
            color: PALETTE.plate,
            side: BRISTLES,
            isExtruded: true,
        },
        {
            name: 'abdomen',
            type: 'tail',
            parent: 'body',
            size: [6, 5, 4],
            origin: [-3, 1, 2],
            color: PALETTE.shell,
            bands: [
                { from: 'back', thickness: 1, color: PALETTE.plate },
                { from: 'top', thickness: 1, color: PALETTE.light, isRagged: true },
            ],
        },
        {
            name: 'tail',
            type: 'tail',
            parent: 'abdomen',
            size: [4, 4, 4],
            origin: [-2, 1, 6],
            color: PALETTE.shell,
            bands: [
                { from: 'back', thickness: 1, color: PALETTE.plate },
                { from: 'top', thickness: 1, color: PALETTE.light },
            ],
        },
        {
            name: 'tail_tip',
            type: 'tail',
            parent: 'tail',
            size: [2, 2, 3],
            origin: [-1, 1.5, 10],
            color: PALETTE.shell,
            bands: [{ from: 'back', thickness: 1, color: PALETTE.plate }],
        },
        {
            name: 'tail_bristle',
            type: 'other',
            parent: 'tail_tip',
            size: [1, 1, 5],
            origin: [-1, 2, 12.5],
            rotation: [25, -28, 0],
            pivotRatio: [0.5, 0.5, 0],
            color: PALETTE.light,
            isPaired: true,
        },
        {
            name: 'front_leg',
            type: 'leg',
            parent: 'body',
            size: [4, 1, 1],
            origin: [-7, 1.5, -2.5],
            rotation: [0, -20, -25],
            color: PALETTE.plate,
            isPaired: true,
        },
        {
            name: 'middle_leg',
            type: 'leg',
            parent: 'body',
            size: [4, 1, 1],
            origin: [-7, 1.5, 0],
            rotation: [0, 5, -25],
            color: PALETTE.plate,
            isPaired: true,
        },
        {
            name: 'back_leg',
            type: 'leg',
            parent: 'abdomen',
            size: [4, 1, 1],
            origin: [-6.5, 1.5, 3],
            rotation: [0, 25, -25],
            color: PALETTE.plate,
            isPaired: true,
        },
    ],
    settings: {
        healthHearts: 4,
        attackDamage: 1,
        speedBps: 2.7,
        scale: 0.5,
        behavior: 'hostile',
        spawnBiomes: ['caves', 'mountains'],
        spawnTime: 'always',
        drops: [createVanillaDrop('iron_nugget', 0, 1)],
    },
    sounds: {
        ambient: 'mob.silverfish.say',
        hurt: 'mob.silverfish.hit',
        death: 'mob.silverfish.kill',
        step: 'mob.silverfish.step',
    },
};
