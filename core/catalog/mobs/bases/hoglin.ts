import { createVanillaReference } from '@/core/mod/reference';

import { createHoglinParts } from '../families/hoglin';
import { createVanillaDrop, type MobBase } from '../mobBase';

const PALETTE = {
    hide: '#C9744A',
    darkHide: '#8C4630',
    bristle: '#F2B23A',
    snout: '#F09A8C',
    ivory: '#FFF3D6',
    eye: '#FFD928',
    hoof: '#4F302C',
    dark: '#1E1A26',
};

const FACE = `
    ..........
    .dd....dd.
    ..dddddd..
    ..ED..DE..
    ..ED..DE..
`;

const NOSTRILS = `
    ......
    .D..D.
    .D..D.
`;

const CREST = `
    ____._._._._
    _._........_
    _...........
`;

const STRIPES = `
    .d..d.........
    .d..d.........
    .d..d.........
    ....d.........
`;

const INNER_EAR = `
    ....
    .sss
`;

export const hoglinBase: MobBase = {
    categories: ['monster', 'animal'],
    legend: { d: PALETTE.darkHide, s: PALETTE.snout, E: PALETTE.eye, D: PALETTE.dark },
    parts: createHoglinParts({
        body: {
            color: PALETTE.hide,
            bands: [{ from: 'top', thickness: 1, color: PALETTE.darkHide, isRagged: true }],
            side: STRIPES,
        },
        shoulders: {
            color: PALETTE.hide,
            bands: [{ from: 'top', thickness: 3, color: PALETTE.darkHide, isRagged: true }],
        },
        crest: { color: PALETTE.bristle, side: CREST, isExtruded: true },
        head: { color: PALETTE.hide, front: FACE },
        snout: { color: PALETTE.hide, bands: [{ from: 'front', thickness: 1, color: PALETTE.snout }], front: NOSTRILS },
        tusk: { color: PALETTE.ivory },
        ear: { color: PALETTE.darkHide, front: INNER_EAR },
        tail: { color: PALETTE.hide, bands: [{ from: 'bottom', thickness: 2, color: PALETTE.bristle }] },
        leg: {
            color: PALETTE.hide,
            bands: [
                { from: 'bottom', thickness: 2, color: PALETTE.darkHide, isRagged: true },
                { from: 'bottom', thickness: 1, color: PALETTE.hoof },
            ],
        },
    }),
    settings: {
        healthHearts: 20,
        attackDamage: 6,
        speedBps: 3.9,
        scale: 1.4,
        behavior: 'hostile',
        tameItem: createVanillaReference('red_mushroom'),
        spawnBiomes: ['nether'],
        spawnTime: 'always',
        drops: [createVanillaDrop('porkchop', 2, 4), createVanillaDrop('leather', 0, 1)],
    },
    sounds: {
        ambient: 'mob.hoglin.ambient',
        hurt: 'mob.hoglin.hurt',
        death: 'mob.hoglin.death',
        step: 'mob.hoglin.step',
    },
};
