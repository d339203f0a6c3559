import { createVanillaDrop, type MobBase } from '../mobBase';

const PALETTE = {
    scales: '#FA5A4E',
    back: '#C7343F',
    belly: '#FFB7A3',
    head: '#5BA865',
    fin: '#3D8062',
    jaw: '#E4EDC2',
    dark: '#211A22',
    iris: '#FFE45E',
};

const SPOTS = `
    ..........
    ..........
    .p..p..p..
    ..p..p..p.
`;

const CHEEK = `
    ....
    fIII
    fIDD
    fIDD
`;

const DORSAL_FIN = `
    ..__
    ..._
    _...
`;

const TAIL_FIN = `
    f.___
    f..__
    _f.._
    _f...
    __f..
    _f...
    _f.._
    f..__
    f.___
`;

export const salmonBase: MobBase = {
    categories: ['animal', 'water'],
    legend: {
        p: PALETTE.belly,
        f: PALETTE.fin,
        D: PALETTE.dark,
        I: PALETTE.iris,
    },
    parts: [
        {
            name: 'body',
            type: 'body',
            size: [4, 7, 10],
            origin: [-2, 1, -5],
            color: PALETTE.scales,
            bands: [
                { from: 'top', thickness: 1, color: PALETTE.back, isRagged: true },
                { from: 'bottom', thickness: 1, color: PALETTE.belly, isRagged: true },
            ],
            side: SPOTS,
        },
        { name: 'hump', type: 'other', parent: 'body', size: [3, 1, 7], origin: [-1.5, 8, -4.5], color: PALETTE.back },
        {
            name: 'head',
            type: 'head',
            parent: 'body',
            size: [4, 6, 4],
            origin: [-2, 1, -9],
            color: PALETTE.head,
            bands: [{ from: 'bottom', thickness: 2, color: PALETTE.jaw }],
            side: CHEEK,
        },
        {
            name: 'snout',
            type: 'other',
            parent: 'head',
            size: [3, 2, 3],
            origin: [-1.5, 3.5, -11.5],
            rotation: [12, 0, 0],
            color: PALETTE.head,
        },
        {
            name: 'jaw',
            type: 'other',
            parent: 'head',
            size: [3, 1, 3],
            origin: [-1.5, 1.5, -11.5],
            rotation: [10, 0, 0],
            color: PALETTE.jaw,
        },
        {
            name: 'dorsal_fin',
            type: 'other',
            parent: 'body',
            size: [1, 3, 4],
            origin: [-0.5, 9, -2],
            color: PALETTE.fin,
            side: DORSAL_FIN,
            isExtruded: true,
        },
        {
            name: 'fin',
            type: 'wing',
            parent: 'body',
            size: [4, 1, 2],
            origin: [-6, 2, -4],
            rotation: [0, 30, -30],
            color: PALETTE.fin,
            isPaired: true,
        },
        {
            name: 'tail',
            type: 'tail',
            parent: 'body',
            size: [3, 5, 4],
            origin: [-1.5, 2, 4.5],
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
            size: [1, 9, 5],
            origin: [-0.5, 0, 8],
            rotation: [0, -20, 0],
            color: PALETTE.head,
            side: TAIL_FIN,
            isExtruded: true,
        },
    ],
    settings: {
        healthHearts: 1.5,
        attackDamage: 0,
        speedBps: 3.5,
        scale: 0.7,
        behavior: 'peaceful',
        locomotion: 'swim',
        spawnBiomes: ['river', 'ocean'],
        spawnTime: 'always',
        drops: [createVanillaDrop('salmon', 1, 1), createVanillaDrop('bone', 1, 1, 25)],
    },
    sounds: { hurt: 'mob.fish.hurt', death: 'mob.fish.hurt', step: 'mob.fish.step' },
};
