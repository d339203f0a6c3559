import { createVanillaReference } from '@/core/mod/reference';

import { createCamelParts } from '../families/camel';
import { createVanillaDrop, type MobBase } from '../mobBase';

const PALETTE = {
    hide: '#A8905A',
    darkHide: '#6B5230',
    bandage: '#FAF2DA',
    eye: '#7DFF6B',
    cloth: '#8A4BE0',
    dark: '#1E1A26',
    white: '#FFFFFF',
};

const FACE = `
    dd..dd
    EE..EE
    ED..DE
`;

const MUZZLE = `
    d..d
    ....
    DWDW
`;

const FLANK = `
    ..bb.cccccc.bb..
    ..bb.cc.ccc.bb..
    .bb..c...c...bb.
    .bb..ddddddd.bb.
    bb..dbdbdbd...bb
    bb..dbdbdbd...bb
    .....ddddd......
`;

const BACK = `
    .........
    .........
    bbbbbbbbb
    bbbbbbbbb
    .........
    ccccccccc
    ccccccccc
    ccccccccc
    ccccccccc
    ccccccccc
    ccccccccc
    .........
    bbbbbbbbb
    bbbbbbbbb
`;

export const camelHuskBase: MobBase = {
    categories: ['monster', 'animal'],
    legend: {
        d: PALETTE.darkHide,
        b: PALETTE.bandage,
        E: PALETTE.eye,
        c: PALETTE.cloth,
        D: PALETTE.dark,
        W: PALETTE.white,
    },
    parts: createCamelParts({
        body: {
            color: PALETTE.hide,
            bands: [{ from: 'bottom', thickness: 1, color: PALETTE.darkHide, isRagged: true }],
            side: FLANK,
            top: BACK,
        },
        hump: {
            color: PALETTE.hide,
            bands: [{ from: 'bottom', offset: 1, thickness: 1, color: PALETTE.bandage, isRagged: true }],
        },
        humpTop: { color: PALETTE.darkHide },
        lowerNeck: {
            color: PALETTE.hide,
            bands: [{ from: 'front', offset: 3, thickness: 1, color: PALETTE.bandage, isRagged: true }],
        },
        upperNeck: {
            color: PALETTE.hide,
            bands: [
                { from: 'bottom', thickness: 1, color: PALETTE.bandage, isRagged: true },
                { from: 'bottom', offset: 3, thickness: 1, color: PALETTE.bandage },
            ],
        },
        head: {
            color: PALETTE.hide,
            bands: [{ from: 'back', offset: 1, thickness: 1, color: PALETTE.bandage, isRagged: true }],
            front: FACE,
        },
        muzzle: { color: PALETTE.hide, bands: [{ from: 'back', thickness: 1, color: PALETTE.bandage }], front: MUZZLE },
        ear: { color: PALETTE.darkHide },
        tail: { color: PALETTE.bandage, bands: [{ from: 'bottom', thickness: 2, color: PALETTE.darkHide }] },
        leg: {
            color: PALETTE.hide,
            bands: [
                { from: 'bottom', offset: 3, thickness: 1, color: PALETTE.bandage, isRagged: true },
                { from: 'bottom', offset: 6, thickness: 2, color: PALETTE.bandage, isRagged: true },
                { from: 'bottom', thickness: 1, color: PALETTE.darkHide },
            ],
        },
    }),
    settings: {
        healthHearts: 16,
        attackDamage: 0,
        speedBps: 3.9,
        scale: 1.4,
        behavior: 'peaceful',
        tameItem: createVanillaReference('rabbit_foot'),
        isRideable: true,
        spawnBiomes: ['desert'],
        spawnTime: 'night',
        drops: [createVanillaDrop('rotten_flesh', 2, 3)],
    },
    sounds: {
        ambient: 'mob.camel_husk.ambient',
        hurt: 'mob.camel_husk.hurt',
        death: 'mob.camel_husk.death',
        step: 'mob.camel_husk.step',
    },
};
