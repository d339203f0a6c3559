import { createVanillaDrop, type MobBase } from '../mobBase';

const PALETTE = {
    scales: '#D9BE82',
    back: '#5F8A5E',
    belly: '#F9EDCF',
    fin: '#F59A3C',
    dark: '#211A22',
    white: '#FFFFFF',
};

const SPOTS = `
    .........
    .........
    .b..b..b.
    ...b..b..
`;

const CHEEK = `
    ....
    bWWD
    bWDD
    b...
`;

const FACE = `
    ....
    D..D
    D..D
`;

const DORSAL_FIN = `
    _____..__
    ..___..._
    ..._.....
`;

const TAIL_FIN = `
    ..__
    ..._
    ...b
    _..b
    _..b
    ...b
    ..._
    ..__
`;

export const codBase: MobBase = {
    categories: ['animal', 'water'],
    legend: {
        b: PALETTE.back,
        D: PALETTE.dark,
        W: PALETTE.white,
    },
    parts: [
        {
            name: 'body',
            type: 'body',
            size: [4, 7, 9],
            origin: [-2, 1, -4],
            color: PALETTE.scales,
            bands: [
                { from: 'top', thickness: 1, color: PALETTE.back, isRagged: true },
                { from: 'bottom', thickness: 2, color: PALETTE.belly },
            ],
            side: SPOTS,
        },
        {
            name: 'head',
            type: 'head',
            parent: 'body',
            size: [4, 6, 4],
            origin: [-2, 1.5, -8],
            color: PALETTE.scales,
            bands: [
                { from: 'top', thickness: 1, color: PALETTE.back },
                { from: 'bottom', thickness: 2, color: PALETTE.belly },
            ],
            side: CHEEK,
            front: FACE,
        },
        {
            name: 'snout',
            type: 'other',
            parent: 'head',
            size: [4, 2, 1],
            origin: [-2, 1.5, -9],
            color: PALETTE.belly,
            bands: [{ from: 'top', thickness: 1, color: PALETTE.fin }],
        },
        { name: 'barbel', type: 'other', parent: 'head', size: [1, 2, 1], origin: [-0.5, 0, -8], color: PALETTE.belly },
        {
            name: 'dorsal_fin',
            type: 'other',
            parent: 'body',
            size: [1, 3, 9],
            origin: [-0.5, 8, -4.5],
            color: PALETTE.fin,
            side: DORSAL_FIN,
            isExtruded: true,
        },
        {
            name: 'fin',
            type: 'wing',
            parent: 'body',
            size: [3, 1, 3],
            origin: [-5, 2.5, -3.5],
            rotation: [0, 25, -30],
            color: PALETTE.fin,
            isPaired: true,
        },
        {
            name: 'tail',
            type: 'tail',
            parent: 'body',
            size: [2, 4, 3],
            origin: [-1, 2.5, 4.5],
            rotation: [0, -15, 0],
            color: PALETTE.scales,
            bands: [
                { from: 'top', thickness: 1, color: PALETTE.back },
                { from: 'bottom', thickness: 1, color: PALETTE.belly },
            ],
        },
        {
            name: 'tail_fin',
            type: 'tail',
            parent: 'tail',
            size: [1, 8, 4],
            origin: [-0.5, 0.5, 7],
            rotation: [0, -20, 0],
            color: PALETTE.fin,
            side: TAIL_FIN,
            isExtruded: true,
        },
    ],
    settings: {
        healthHearts: 1.5,
        attackDamage: 0,
        speedBps: 3,
        scale: 0.6,
        behavior: 'peaceful',
        locomotion: 'swim',
        spawnBiomes: ['ocean'],
        spawnTime: 'always',
        drops: [createVanillaDrop('cod', 1, 1), createVanillaDrop('bone', 1, 1, 25)],
    },
    sounds: { hurt: 'mob.fish.hurt', death: 'mob.fish.hurt', step: 'mob.fish.step' },
};
