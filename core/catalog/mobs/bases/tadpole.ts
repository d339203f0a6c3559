import { createVanillaReference } from '@/core/mod/reference';

import type { MobBase } from '../mobBase';

const PALETTE = {
    skin: '#A8824A',
    belly: '#E8D49A',
    spot: '#6FA845',
    fin: '#B5D673',
    cheek: '#FF9F8F',
    dark: '#211A22',
    white: '#FFFFFF',
};

const FACE = `
    ........
    .WD..WD.
    .DD..DD.
    C......C
    ..D..D..
    ...DD...
`;

const SPOTS = `
    .....
    s..s.
    ..s..
`;

const BACK_SPOTS = `
    s...
    ...s
    .s..
    ....
    s..s
`;

const TAIL_FIN = `
    ____...__
    __......_
    _........
    .........
    __.......
    ___....._
    _________
`;

export const tadpoleBase: MobBase = {
    categories: ['animal', 'water'],
    legend: {
        s: PALETTE.spot,
        C: PALETTE.cheek,
        D: PALETTE.dark,
        W: PALETTE.white,
    },
    parts: [
        {
            name: 'body',
            type: 'body',
            size: [8, 7, 7],
            origin: [-4, 0, -4],
            color: PALETTE.skin,
            bands: [{ from: 'bottom', thickness: 3, color: PALETTE.belly }],
            front: FACE,
            side: SPOTS,
        },
        {
            name: 'back',
            type: 'other',
            parent: 'body',
            size: [6, 1, 5],
            origin: [-3, 7, -3],
            color: PALETTE.skin,
            top: BACK_SPOTS,
        },
        {
            name: 'leg',
            type: 'leg',
            parent: 'body',
            size: [2, 1, 2],
            origin: [-5.5, 0, 1],
            color: PALETTE.spot,
            isPaired: true,
        },
        {
            name: 'tail',
            type: 'tail',
            parent: 'body',
            size: [2, 3, 4],
            origin: [-1, 3, 3],
            color: PALETTE.skin,
            bands: [{ from: 'bottom', thickness: 1, color: PALETTE.belly }],
        },
        {
            name: 'tail_fin',
            type: 'tail',
            parent: 'tail',
            size: [1, 7, 9],
            origin: [-0.5, 1.5, 5],
            rotation: [8, -15, 0],
            color: PALETTE.fin,
            bands: [{ from: 'bottom', offset: 3, thickness: 1, color: PALETTE.skin }],
            side: TAIL_FIN,
            isExtruded: true,
        },
    ],
    settings: {
        healthHearts: 3,
        attackDamage: 0,
        speedBps: 2,
        scale: 0.5,
        behavior: 'peaceful',
        tameItem: createVanillaReference('slime_ball'),
        locomotion: 'swim',
        spawnBiomes: ['swamp', 'river'],
        spawnTime: 'always',
    },
    sounds: { hurt: 'mob.tadpole.hurt', death: 'mob.tadpole.death' },
};
