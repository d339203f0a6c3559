import { createVanillaReference } from '@/core/mod/reference';

import { createQuadrupedLegs } from '../bodyPlans';
import { createVanillaDrop, type MobBase } from '../mobBase';

const PALETTE = {
    skin: '#FFB3CF',
    gill: '#F0468F',
    belly: '#FFE0EA',
    fin: '#FF80B5',
    dark: '#1E1A26',
    white: '#FFFFFF',
};

const FACE = `
    .........
    .WD...DW.
    .DD...DD.
    ff.....ff
    ...GGG...
`;

const BACK = `
    ......
    .f....
    ....f.
    ......
    f.....
    ....f.
    .f....
`;

const TAIL_FIN = `
    __.....__
    _........
    .........
    _........
    ___....__
`;

export const axolotlBase: MobBase = {
    categories: ['animal', 'water'],
    legend: { G: PALETTE.gill, f: PALETTE.fin, D: PALETTE.dark, W: PALETTE.white },
    parts: [
        {
            name: 'body',
            type: 'body',
            size: [6, 4, 9],
            origin: [-3, 1.5, -3],
            color: PALETTE.skin,
            bands: [{ from: 'bottom', thickness: 1, color: PALETTE.belly }],
            top: BACK,
        },
        {
            name: 'back_fin',
            type: 'other',
            parent: 'body',
            size: [1, 1, 8],
            origin: [-0.5, 5.5, -2],
            color: PALETTE.fin,
        },
        {
            name: 'head',
            type: 'head',
            parent: 'body',
            size: [9, 6, 6],
            origin: [-4.5, 1.5, -8.5],
            color: PALETTE.skin,
            bands: [{ from: 'bottom', thickness: 1, color: PALETTE.belly }],
            front: FACE,
        },
        {
            name: 'upper_gill',
            type: 'other',
            parent: 'head',
            size: [4, 1, 1],
            origin: [-7, 6.5, -5],
            rotation: [0, 0, 60],
            pivotRatio: [1, 0.5, 0.5],
            color: PALETTE.fin,
            bands: [{ from: 'right', thickness: 2, color: PALETTE.gill }],
            isPaired: true,
        },
        {
            name: 'middle_gill',
            type: 'other',
            parent: 'head',
            size: [4, 1, 1],
            origin: [-8, 5.5, -5],
            rotation: [0, 0, 25],
            pivotRatio: [1, 0.5, 0.5],
            color: PALETTE.fin,
            bands: [{ from: 'right', thickness: 2, color: PALETTE.gill }],
            isPaired: true,
        },
        {
            name: 'lower_gill',
            type: 'other',
            parent: 'head',
            size: [4, 1, 1],
            origin: [-8, 3.5, -5],
            rotation: [0, 0, -5],
            pivotRatio: [1, 0.5, 0.5],
            color: PALETTE.fin,
            bands: [{ from: 'right', thickness: 2, color: PALETTE.gill }],
            isPaired: true,
        },
        {
            name: 'tail',
            type: 'tail',
            parent: 'body',
            size: [2, 2, 6],
            origin: [-1, 3, 5.5],
            rotation: [12, 0, 0],
            color: PALETTE.skin,
        },
        {
            name: 'tail_fin',
            type: 'other',
            parent: 'tail',
            size: [1, 5, 9],
            origin: [-0.5, 1.5, 6],
            color: PALETTE.fin,
            side: TAIL_FIN,
            isExtruded: true,
        },
        ...createQuadrupedLegs({
            size: [2, 3, 2],
            x: -4.5,
            frontZ: -2,
            backZ: 3,
            color: PALETTE.skin,
            bands: [{ from: 'bottom', thickness: 1, color: PALETTE.gill }],
        }),
    ],
    settings: {
        healthHearts: 7,
        attackDamage: 2,
        speedBps: 2,
        scale: 0.8,
        behavior: 'peaceful',
        tameItem: createVanillaReference('cod'),
        locomotion: 'swim',
        spawnBiomes: ['river', 'caves'],
        spawnTime: 'always',
        drops: [createVanillaDrop('pink_dye', 0, 1)],
    },
    sounds: { ambient: 'mob.axolotl.idle', hurt: 'mob.axolotl.hurt', death: 'mob.axolotl.death' },
};
