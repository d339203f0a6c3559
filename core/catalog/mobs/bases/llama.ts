import { createVanillaReference } from '@/core/mod/reference';

import { createLlamaParts } from '../families/llama';
import { createVanillaDrop, type MobBase } from '../mobBase';

const PALETTE = {
    wool: '#FBEFD8',
    tan: '#EDCB9C',
    brown: '#7A5238',
    pink: '#F04E8C',
    teal: '#1FBDB4',
    gold: '#FFD23F',
    blush: '#FFA9B8',
    dark: '#1E1A26',
    white: '#FFFFFF',
};

const FACE = `
    .......
    .......
    WD...DW
    DD...DD
    R.....R
`;

const MUZZLE = `
    BBB
    .B.
`;

const BLANKET_SIDE = `
    .pppppppp....
    .pgppgppg....
    .tttttttt....
    .pppppppp....
    .g.g..g.g....
`;

const BLANKET_TOP = `
    .........
    ppppppppp
    ttttttttt
    ppppgpppp
    pppgggppp
    pppgggppp
    ppppgpppp
    ttttttttt
    ppppppppp
`;

const INNER_EAR = `
    ..
    .R
    .R
`;

export const llamaBase: MobBase = {
    categories: ['animal'],
    legend: {
        B: PALETTE.brown,
        p: PALETTE.pink,
        t: PALETTE.teal,
        g: PALETTE.gold,
        R: PALETTE.blush,
        D: PALETTE.dark,
        W: PALETTE.white,
    },
    parts: createLlamaParts({
        body: {
            color: PALETTE.wool,
            bands: [{ from: 'bottom', thickness: 1, color: PALETTE.tan, isRagged: true }],
            side: BLANKET_SIDE,
            top: BLANKET_TOP,
        },
        neck: { color: PALETTE.wool, bands: [{ from: 'bottom', offset: 4, thickness: 1, color: PALETTE.pink }] },
        head: { color: PALETTE.wool, front: FACE },
        muzzle: { color: PALETTE.tan, front: MUZZLE },
        forelock: { color: PALETTE.wool },
        ear: { color: PALETTE.wool, bands: [{ from: 'top', thickness: 1, color: PALETTE.tan }], front: INNER_EAR },
        tail: { color: PALETTE.wool },
        leg: {
            color: PALETTE.wool,
            bands: [
                { from: 'bottom', thickness: 3, color: PALETTE.tan, isRagged: true },
                { from: 'bottom', thickness: 1, color: PALETTE.brown },
            ],
        },
    }),
    settings: {
        healthHearts: 11.5,
        attackDamage: 1,
        speedBps: 2.7,
        scale: 1.1,
        behavior: 'neutral',
        tameItem: createVanillaReference('wheat'),
        // A snowball is the closest attack style to a llama's spit.
        attackStyle: 'snowball',
        isRideable: true,
        spawnBiomes: ['savanna', 'mountains'],
        spawnTime: 'day',
        drops: [createVanillaDrop('leather', 0, 2)],
    },
    sounds: { ambient: 'mob.llama.idle', hurt: 'mob.llama.hurt', death: 'mob.llama.death', step: 'mob.llama.step' },
};
