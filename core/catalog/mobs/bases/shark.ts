import { createVanillaDrop, type MobBase } from '../mobBase';

const PALETTE = {
    skin: '#86A8CC',
    back: '#5F80AB',
    belly: '#F0F4FA',
    mouth: '#B82A42',
    dark: '#141A29',
    white: '#FFFFFF',
};

const GILLS = `
    ............
    ............
    ............
    ......b.b.b.
    ......b.b.b.
    ......b.b.b.
`;

const FACE = `
    ........
    bb....bb
    WD....DW
    DD....DD
`;

const CHEEK = `
    ........
    .....bbb
    ......DD
    .......D
`;

const FRONT_TEETH = `
    WWWWWWW
    W.W.W.W
`;

const SIDE_TEETH = `
    WWWWWW
    .W.W.W
`;

const LOWER_TEETH = `
    MMMMMMM
    MMMMMMM
    WMMMMMW
    MMMMMMM
    WMMMMMW
    MMMMMMM
    WMWMWMW
`;

const DORSAL_FIN = `
    .._____
    _...___
    _....__
    _....._
    _......
    .......
`;

const FIN = `
    ..______
    _....___
    _.......
    ___.....
    _____...
`;

const TAIL_FIN = `
    ..____
    ...___
    _..___
    _...__
    _...._
    __....
    __....
    ___...
    ___...
    __....
    __..._
    _...__
    _..___
`;

export const sharkBase: MobBase = {
    categories: ['monster', 'water'],
    legend: {
        b: PALETTE.back,
        M: PALETTE.mouth,
        D: PALETTE.dark,
        W: PALETTE.white,
    },
    parts: [
        {
            name: 'body',
            type: 'body',
            size: [9, 9, 12],
            origin: [-4.5, 2.5, -5],
            color: PALETTE.skin,
            bands: [
                { from: 'top', thickness: 1, color: PALETTE.back, isRagged: true },
                { from: 'bottom', thickness: 3, color: PALETTE.belly, isRagged: true },
            ],
            side: GILLS,
        },
        {
            name: 'head',
            type: 'head',
            parent: 'body',
            size: [8, 5, 8],
            origin: [-4, 6, -13],
            color: PALETTE.skin,
            bands: [
                { from: 'top', thickness: 1, color: PALETTE.back },
                { from: 'bottom', thickness: 1, color: PALETTE.belly },
            ],
            front: FACE,
            side: CHEEK,
        },
        {
            name: 'upper_teeth',
            type: 'other',
            parent: 'head',
            size: [7, 2, 6],
            origin: [-3.5, 4, -12],
            color: PALETTE.mouth,
            front: FRONT_TEETH,
            side: SIDE_TEETH,
        },
        {
            name: 'jaw',
            type: 'other',
            parent: 'head',
            size: [7, 2, 7],
            origin: [-3.5, 2.5, -11.5],
            rotation: [20, 0, 0],
            pivotRatio: [0.5, 1, 1],
            color: PALETTE.belly,
            top: LOWER_TEETH,
        },
        {
            name: 'dorsal_fin',
            type: 'other',
            parent: 'body',
            size: [1, 6, 7],
            origin: [-0.5, 11.5, -3],
            color: PALETTE.back,
            side: DORSAL_FIN,
            isExtruded: true,
        },
        {
            name: 'fin',
            type: 'wing',
            parent: 'body',
            size: [8, 1, 5],
            origin: [-12, 4.5, -3],
            rotation: [0, 10, -25],
            color: PALETTE.back,
            top: FIN,
            isExtruded: true,
            isPaired: true,
        },
        {
            name: 'tail',
            type: 'tail',
            parent: 'body',
            size: [5, 6, 6],
            origin: [-2.5, 4, 6],
            rotation: [0, -10, 0],
            color: PALETTE.skin,
            bands: [
                { from: 'top', thickness: 1, color: PALETTE.back },
                { from: 'bottom', thickness: 2, color: PALETTE.belly },
            ],
        },
        {
            name: 'tail_fin',
            type: 'tail',
            parent: 'tail',
            size: [1, 13, 6],
            origin: [-0.5, 2, 11.5],
            rotation: [0, -15, 0],
            color: PALETTE.back,
            side: TAIL_FIN,
            isExtruded: true,
        },
    ],
    settings: {
        healthHearts: 15,
        attackDamage: 6,
        speedBps: 7,
        scale: 1.4,
        behavior: 'hostile',
        locomotion: 'swim',
        spawnBiomes: ['ocean'],
        spawnTime: 'always',
        spawnRarity: 'rare',
        drops: [createVanillaDrop('cod', 1, 3), createVanillaDrop('bone', 0, 2)],
    },
    sounds: { hurt: 'mob.fish.hurt', death: 'mob.fish.hurt', step: 'mob.fish.step' },
};
