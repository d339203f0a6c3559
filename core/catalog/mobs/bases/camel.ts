import { createVanillaReference } from '@/core/mod/reference';

import { createCamelParts } from '../families/camel';
import { createVanillaDrop, type MobBase } from '../mobBase';

const PALETTE = {
    fur: '#E5AE5C',
    darkFur: '#A8702F',
    cream: '#F9DFAE',
    red: '#D93A3A',
    teal: '#1FB5AC',
    gold: '#FFD23F',
    dark: '#1E1A26',
    white: '#FFFFFF',
};

const FACE = `
    dd..dd
    WD..DW
    DD..DD
`;

const MUZZLE = `
    d..d
    ....
    .dd.
`;

const BLANKET_SIDE = `
    ...rrrrrrrrrr...
    ...rtrrttrrtr...
    ...rrrrrrrrrr...
    ...gggggggggg...
    ...t.t.tt.t.t...
`;

const BLANKET_TOP = `
    .........
    .........
    .........
    rrrrrrrrr
    rrrrrrrrr
    rrrrrrrrr
    rrrrrrrrr
    rrrrrrrrr
    rrrrrrrrr
    rrrrrrrrr
    rrrrrrrrr
    rrrrrrrrr
    rrrrrrrrr
`;

export const camelBase: MobBase = {
    categories: ['animal'],
    legend: { d: PALETTE.darkFur, r: PALETTE.red, t: PALETTE.teal, g: PALETTE.gold, D: PALETTE.dark, W: PALETTE.white },
    parts: createCamelParts({
        body: {
            color: PALETTE.fur,
            bands: [{ from: 'bottom', thickness: 1, color: PALETTE.cream, isRagged: true }],
            side: BLANKET_SIDE,
            top: BLANKET_TOP,
        },
        hump: { color: PALETTE.fur, bands: [{ from: 'top', thickness: 1, color: PALETTE.darkFur, isRagged: true }] },
        humpTop: { color: PALETTE.darkFur },
        lowerNeck: {
            color: PALETTE.fur,
            bands: [{ from: 'bottom', thickness: 1, color: PALETTE.cream, isRagged: true }],
        },
        upperNeck: {
            color: PALETTE.fur,
            bands: [
                { from: 'bottom', offset: 1, thickness: 1, color: PALETTE.red },
                { from: 'bottom', offset: 2, thickness: 1, color: PALETTE.teal },
            ],
        },
        head: { color: PALETTE.fur, front: FACE },
        muzzle: { color: PALETTE.cream, front: MUZZLE },
        ear: { color: PALETTE.darkFur },
        tail: { color: PALETTE.fur, bands: [{ from: 'bottom', thickness: 3, color: PALETTE.darkFur }] },
        leg: {
            color: PALETTE.fur,
            bands: [
                { from: 'bottom', offset: 5, thickness: 1, color: PALETTE.cream },
                { from: 'bottom', thickness: 1, color: PALETTE.darkFur },
            ],
        },
    }),
    settings: {
        healthHearts: 16,
        attackDamage: 0,
        speedBps: 3.9,
        scale: 1.4,
        behavior: 'peaceful',
        tameItem: createVanillaReference('cactus'),
        isRideable: true,
        spawnBiomes: ['desert'],
        spawnTime: 'day',
        drops: [createVanillaDrop('leather', 0, 2)],
    },
    sounds: { ambient: 'mob.camel.ambient', hurt: 'mob.camel.hurt', death: 'mob.camel.death', step: 'mob.camel.step' },
};
