import { createVanillaDrop, type MobBase } from '../mobBase';

const PALETTE = {
    skin: '#FFC933',
    spot: '#D9861C',
    belly: '#FFF3D1',
    fin: '#45BDF0',
    lips: '#FF7A6B',
    dark: '#211A22',
    white: '#FFFFFF',
};

const FACE = `
    ..........
    ..........
    WWW....WWW
    WDD....DDW
    WDD....DDW
`;

const SPOTS = `
    ........
    .s...s..
    ...s...s
    s.......
    ..s..s..
`;

const MOUTH = `
    ..
    DD
`;

const SPIKES = `
    ___.______.___
    ___.______.___
    __..........__
    ..............
    __..........__
    __..........__
    __..........__
    __..........__
    __..........__
    __..........__
    ..............
    __..........__
    ___.______.___
    ___.______.___
`;

const TAIL_FIN = `
    ..___
    ...._
    .....
    .....
    ...._
    ..___
`;

export const pufferfishBase: MobBase = {
    categories: ['animal', 'water'],
    legend: {
        s: PALETTE.spot,
        D: PALETTE.dark,
        W: PALETTE.white,
    },
    parts: [
        {
            name: 'body',
            type: 'body',
            size: [10, 10, 10],
            origin: [-5, 2, -5],
            color: PALETTE.skin,
            bands: [{ from: 'bottom', thickness: 3, color: PALETTE.belly, isRagged: true }],
            front: FACE,
            side: SPOTS,
            top: SPOTS,
            back: SPOTS,
        },
        {
            name: 'lips',
            type: 'other',
            parent: 'body',
            size: [4, 3, 1],
            origin: [-2, 3.5, -6],
            color: PALETTE.lips,
            front: MOUTH,
        },
        {
            name: 'front_spikes',
            type: 'other',
            parent: 'body',
            size: [14, 14, 1],
            origin: [-7, 0, -3.5],
            color: PALETTE.belly,
            front: SPIKES,
            isExtruded: true,
        },
        {
            name: 'back_spikes',
            type: 'other',
            parent: 'body',
            size: [14, 14, 1],
            origin: [-7, 0, 2.5],
            color: PALETTE.belly,
            front: SPIKES,
            isExtruded: true,
        },
        {
            name: 'top_spike',
            type: 'other',
            parent: 'body',
            size: [1, 3, 1],
            origin: [-0.5, 12, -0.5],
            color: PALETTE.belly,
        },
        {
            name: 'brow_spike',
            type: 'other',
            parent: 'body',
            size: [1, 3, 1],
            origin: [-0.5, 11, -6],
            rotation: [40, 0, 0],
            color: PALETTE.belly,
        },
        {
            name: 'upper_spike',
            type: 'other',
            parent: 'body',
            size: [1, 3, 1],
            origin: [-6, 11, -0.5],
            rotation: [0, 0, -45],
            color: PALETTE.belly,
            isPaired: true,
        },
        {
            name: 'lower_spike',
            type: 'other',
            parent: 'body',
            size: [1, 3, 1],
            origin: [-6, 0, -0.5],
            rotation: [0, 0, 45],
            color: PALETTE.belly,
            isPaired: true,
        },
        {
            name: 'fin',
            type: 'wing',
            parent: 'body',
            size: [4, 3, 1],
            origin: [-9, 5, -1],
            rotation: [0, 25, 0],
            color: PALETTE.fin,
            isPaired: true,
        },
        {
            name: 'tail',
            type: 'tail',
            parent: 'body',
            size: [1, 6, 5],
            origin: [-0.5, 4, 5],
            color: PALETTE.fin,
            side: TAIL_FIN,
            isExtruded: true,
        },
    ],
    settings: {
        healthHearts: 1.5,
        attackDamage: 2,
        speedBps: 2.5,
        scale: 0.9,
        behavior: 'neutral',
        locomotion: 'swim',
        spawnBiomes: ['ocean'],
        spawnTime: 'always',
        drops: [createVanillaDrop('bone_meal', 0, 1), createVanillaDrop('yellow_dye', 0, 1)],
    },
    sounds: { hurt: 'mob.fish.hurt', death: 'mob.fish.hurt', step: 'mob.fish.step' },
};
