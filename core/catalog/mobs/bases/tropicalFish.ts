import { createVanillaDrop, type MobBase } from '../mobBase';

const PALETTE = {
    scales: '#FF7F1F',
    stripe: '#FFFFFF',
    edge: '#54407A',
    fin: '#FFB52E',
    lips: '#FF5F6D',
    dark: '#211A22',
};

const CHEEK = `
    ....
    .WWW
    .WDD
    .WDD
`;

const DORSAL_FIN = `
    _eeeee__
    e.....e_
    e......e
`;

const BELLY_FIN = `
    e...
    ee__
`;

const TAIL_FIN = `
    _e__
    eW._
    eW..
    eW..
    eW..
    eW..
    eW._
    _e__
`;

export const tropicalFishBase: MobBase = {
    categories: ['animal', 'water'],
    legend: {
        W: PALETTE.stripe,
        e: PALETTE.edge,
        D: PALETTE.dark,
    },
    parts: [
        {
            name: 'body',
            type: 'body',
            size: [4, 9, 8],
            origin: [-2, 1.5, -4],
            color: PALETTE.scales,
            bands: [
                { from: 'front', thickness: 2, color: PALETTE.stripe },
                { from: 'front', offset: 2, thickness: 1, color: PALETTE.edge },
                { from: 'back', thickness: 2, color: PALETTE.stripe },
            ],
        },
        {
            name: 'head',
            type: 'head',
            parent: 'body',
            size: [4, 7, 4],
            origin: [-2, 2.5, -8],
            color: PALETTE.scales,
            side: CHEEK,
        },
        { name: 'lips', type: 'other', parent: 'head', size: [2, 2, 1], origin: [-1, 3.5, -9], color: PALETTE.lips },
        {
            name: 'dorsal_fin',
            type: 'other',
            parent: 'body',
            size: [1, 3, 8],
            origin: [-0.5, 10.5, -4],
            color: PALETTE.fin,
            side: DORSAL_FIN,
            isExtruded: true,
        },
        {
            name: 'belly_fin',
            type: 'other',
            parent: 'body',
            size: [1, 2, 4],
            origin: [-0.5, 0, -1],
            color: PALETTE.fin,
            side: BELLY_FIN,
            isExtruded: true,
        },
        {
            name: 'fin',
            type: 'wing',
            parent: 'body',
            size: [3, 2, 1],
            origin: [-5, 3, -3.5],
            rotation: [0, 55, 0],
            color: PALETTE.fin,
            isPaired: true,
        },
        {
            name: 'tail',
            type: 'tail',
            parent: 'body',
            size: [2, 4, 3],
            origin: [-1, 4, 3.5],
            rotation: [0, -15, 0],
            color: PALETTE.scales,
        },
        {
            name: 'tail_fin',
            type: 'tail',
            parent: 'tail',
            size: [1, 8, 4],
            origin: [-0.5, 2, 6],
            rotation: [0, -20, 0],
            color: PALETTE.fin,
            side: TAIL_FIN,
            isExtruded: true,
        },
    ],
    settings: {
        healthHearts: 1.5,
        attackDamage: 0,
        speedBps: 3.5,
        scale: 0.5,
        behavior: 'peaceful',
        locomotion: 'swim',
        spawnBiomes: ['ocean'],
        spawnTime: 'always',
        drops: [createVanillaDrop('bone_meal', 0, 1), createVanillaDrop('orange_dye', 0, 1)],
    },
    sounds: { hurt: 'mob.fish.hurt', death: 'mob.fish.hurt', step: 'mob.fish.step' },
};
