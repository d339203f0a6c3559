import { createVanillaReference } from '@/core/mod/reference';

import { createLlamaParts } from '../families/llama';
import { createVanillaDrop, type MobBase } from '../mobBase';

const PALETTE = {
    wool: '#C9935C',
    cream: '#F9E8CB',
    brown: '#5E3B25',
    blue: '#2F62D9',
    gold: '#FFD23F',
    red: '#D93A3A',
    dark: '#1E1A26',
    white: '#FFFFFF',
};

const FACE = `
    .......
    ...c...
    WD.c.DW
    DD.c.DD
`;

const MUZZLE = `
    BBB
    .B.
`;

const BLANKET_SIDE = `
    bbbbbbbbbb...
    bbbbbbbbbb...
    bbbbbbbbbb...
    bbbbbbbbbb...
    bbbbbbbbbb...
    gggggggggg...
    g..g..g..g...
`;

const BLANKET_TOP = `
    ggggggggg
    bbbbbbbbb
    bbbbbbbbb
    bbbbgbbbb
    bbbgbgbbb
    bbbgbgbbb
    bbbbgbbbb
    bbbbbbbbb
    bbbbbbbbb
    ggggggggg
`;

const BAG = `
    .....
    BBGBB
    ..G..
`;

export const traderLlamaBase: MobBase = {
    categories: ['animal'],
    legend: {
        c: PALETTE.cream,
        B: PALETTE.brown,
        b: PALETTE.blue,
        g: PALETTE.gold,
        G: PALETTE.gold,
        D: PALETTE.dark,
        W: PALETTE.white,
    },
    parts: [
        ...createLlamaParts({
            body: { color: PALETTE.wool, side: BLANKET_SIDE, top: BLANKET_TOP },
            neck: {
                color: PALETTE.wool,
                bands: [
                    { from: 'front', thickness: 1, color: PALETTE.cream },
                    { from: 'bottom', offset: 3, thickness: 1, color: PALETTE.gold },
                    { from: 'bottom', offset: 4, thickness: 2, color: PALETTE.blue },
                ],
            },
            head: { color: PALETTE.wool, front: FACE },
            muzzle: { color: PALETTE.cream, front: MUZZLE },
            forelock: { color: PALETTE.blue, bands: [{ from: 'bottom', thickness: 1, color: PALETTE.gold }] },
            ear: { color: PALETTE.wool, bands: [{ from: 'top', thickness: 1, color: PALETTE.red }] },
            tail: { color: PALETTE.cream },
            leg: {
                color: PALETTE.wool,
                bands: [
                    { from: 'bottom', thickness: 2, color: PALETTE.cream, isRagged: true },
                    { from: 'bottom', thickness: 1, color: PALETTE.brown },
                ],
            },
        }),
        {
            name: 'bag',
            type: 'other',
            parent: 'body',
            size: [2, 4, 5],
            origin: [-6.5, 10.5, 0.5],
            color: PALETTE.red,
            side: BAG,
            isPaired: true,
        },
    ],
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
        spawnBiomes: ['plains', 'savanna'],
        spawnTime: 'day',
        drops: [createVanillaDrop('leather', 0, 2), createVanillaDrop('emerald', 1, 1, 10)],
    },
    sounds: { ambient: 'mob.llama.idle', hurt: 'mob.llama.hurt', death: 'mob.llama.death', step: 'mob.llama.step' },
};
