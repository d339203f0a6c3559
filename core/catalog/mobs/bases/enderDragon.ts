import { createVanillaDrop, type MobBase } from '../mobBase';

const PALETTE = {
    scales: '#484063',
    belly: '#6A4A9E',
    membrane: '#B061FA',
    bone: '#B9B4CF',
    rib: '#6B4BA3',
    eye: '#F06BFF',
    white: '#FFFFFF',
};

const SCALES = `
    ............
    ............
    E..E..E..E..
`;

const SPINES = `
    .___.___.___._
    ..__..__..__..
    ..._..._..._..
`;

const FACE = `
    bb....bb
    EEb..bEE
    EWE..EWE
`;

const CHEEK = `
    ....bbb
    ....EEE
    .....EE
`;

const SNOUT_FRONT = `
    .E..E.
    ......
    W.WW.W
`;

const SNOUT_SIDE = `
    ......
    ......
    .W.W.W
`;

const INNER_WING = `
    .........
    rrrrrrrrr
    rr.......
    r.r......
    r..r.....
    r...r....
    r....r...
    r.._..r..
    r.___..r.
    r_____._r
`;

const OUTER_WING = `
    .............
    _....rrrrrrrr
    ___......rr.r
    ____...rr.r..
    ____.rr...r..
    ___rr....r...
    ______...r...
    _______.r....
    ________r__..
    _______r____.
`;

const CLAWS = `
    ...
    ...
    ...
    ...
    ...
    b.b
`;

const TAIL_SPINES = `
    .___._
    ..__..
`;

const TAIL_BLADE = `
    ___.__
    _.E.._
    .EEE..
    _.E.._
    ___.__
`;

export const enderDragonBase: MobBase = {
    categories: ['monster', 'flying', 'fantasy'],
    legend: {
        b: PALETTE.bone,
        r: PALETTE.rib,
        E: PALETTE.eye,
        W: PALETTE.white,
    },
    parts: [
        {
            name: 'body',
            type: 'body',
            size: [8, 7, 16],
            origin: [-4, 5, -6],
            color: PALETTE.scales,
            bands: [{ from: 'bottom', thickness: 2, color: PALETTE.belly, isRagged: true }],
            side: SCALES,
        },
        {
            name: 'spines',
            type: 'other',
            parent: 'body',
            size: [1, 3, 14],
            origin: [-0.5, 12, -5],
            color: PALETTE.bone,
            side: SPINES,
            isExtruded: true,
        },
        {
            name: 'neck',
            type: 'other',
            parent: 'body',
            size: [4, 11, 4],
            origin: [-2, 8.5, -10],
            rotation: [32, 0, 0],
            color: PALETTE.scales,
            bands: [{ from: 'front', thickness: 1, color: PALETTE.belly }],
        },
        {
            name: 'head',
            type: 'head',
            parent: 'body',
            size: [8, 6, 7],
            origin: [-4, 16.5, -16],
            pivotRatio: [0.5, 0, 0.8],
            color: PALETTE.scales,
            front: FACE,
            side: CHEEK,
        },
        {
            name: 'snout',
            type: 'other',
            parent: 'head',
            size: [6, 3, 6],
            origin: [-3, 16.5, -22],
            color: PALETTE.scales,
            front: SNOUT_FRONT,
            side: SNOUT_SIDE,
        },
        {
            name: 'jaw',
            type: 'other',
            parent: 'head',
            size: [5, 1, 7],
            origin: [-2.5, 15.5, -21.5],
            rotation: [18, 0, 0],
            pivotRatio: [0.5, 1, 1],
            color: PALETTE.belly,
        },
        {
            name: 'horn',
            type: 'other',
            parent: 'head',
            size: [1, 6, 2],
            origin: [-3.5, 21.5, -12],
            rotation: [-45, 0, -12],
            pivotRatio: [0.5, 0, 0.5],
            color: PALETTE.bone,
            isPaired: true,
        },
        {
            name: 'wing',
            type: 'wing',
            parent: 'body',
            size: [9, 10, 1],
            origin: [-12.5, 3, -1],
            rotation: [35, 10, 42],
            pivotRatio: [1, 0.85, 0.5],
            color: PALETTE.membrane,
            bands: [{ from: 'top', thickness: 1, color: PALETTE.bone }],
            front: INNER_WING,
            isExtruded: true,
            isPaired: true,
        },
        {
            name: 'wing_tip',
            type: 'wing',
            parent: 'wing',
            size: [13, 10, 1],
            origin: [-25.5, 3, -1],
            rotation: [0, -10, -14],
            pivotRatio: [1, 1, 0.5],
            color: PALETTE.membrane,
            bands: [{ from: 'top', thickness: 1, color: PALETTE.bone }],
            front: OUTER_WING,
            isExtruded: true,
            isPaired: true,
        },
        {
            name: 'front_leg',
            type: 'leg',
            parent: 'body',
            size: [3, 6, 3],
            origin: [-5, 0, -5],
            color: PALETTE.scales,
            front: CLAWS,
            isPaired: true,
        },
        {
            name: 'back_leg',
            type: 'leg',
            parent: 'body',
            size: [3, 8, 4],
            origin: [-5.5, 0, 5],
            color: PALETTE.scales,
            bands: [{ from: 'bottom', thickness: 1, color: PALETTE.bone }],
            isPaired: true,
        },
        {
            name: 'tail',
            type: 'tail',
            parent: 'body',
            size: [4, 4, 8],
            origin: [-2, 7, 9.5],
            rotation: [5, 0, 0],
            color: PALETTE.scales,
            bands: [{ from: 'bottom', thickness: 1, color: PALETTE.belly }],
        },
        {
            name: 'tail_middle',
            type: 'tail',
            parent: 'tail',
            size: [3, 3, 7],
            origin: [-1.5, 7.5, 17],
            rotation: [-15, 0, 0],
            color: PALETTE.scales,
            bands: [{ from: 'bottom', thickness: 1, color: PALETTE.belly }],
        },
        {
            name: 'tail_spines',
            type: 'other',
            parent: 'tail',
            size: [1, 2, 6],
            origin: [-0.5, 11, 11],
            color: PALETTE.bone,
            side: TAIL_SPINES,
            isExtruded: true,
        },
        {
            name: 'tail_tip',
            type: 'tail',
            parent: 'tail_middle',
            size: [1, 5, 6],
            origin: [-0.5, 6.5, 23.5],
            color: PALETTE.membrane,
            side: TAIL_BLADE,
            isExtruded: true,
        },
    ],
    settings: {
        healthHearts: 100,
        attackDamage: 10,
        speedBps: 8,
        scale: 2.5,
        behavior: 'hostile',
        canFly: true,
        isFireImmune: true,
        spawnBiomes: ['end'],
        spawnTime: 'always',
        spawnRarity: 'rare',
        drops: [createVanillaDrop('dragon_egg', 1, 1), createVanillaDrop('dragon_breath', 1, 3)],
    },
    sounds: { ambient: 'mob.enderdragon.growl', hurt: 'mob.enderdragon.hit', death: 'mob.enderdragon.death' },
};
