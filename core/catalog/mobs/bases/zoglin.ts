import { createVanillaReference } from '@/core/mod/reference';

import { createHoglinParts } from '../families/hoglin';
import { createVanillaDrop, type MobBase } from '../mobBase';

const PALETTE = {
    hide: '#E8949A',
    rot: '#62A843',
    wound: '#7A2338',
    bristle: '#9BD94A',
    ivory: '#F5EED6',
    hoof: '#57384A',
    eye: '#FF3B3B',
    snout: '#C9607A',
    dark: '#1E1A26',
    white: '#FFFFFF',
};

const FACE = `
    rrrr......
    rww....ww.
    .www..www.
    .wWE..EWw.
    ..WW..WW..
`;

const NOSTRILS = `
    ......
    .D..D.
    .D..D.
`;

const CREST = `
    _____.___._.
    _.__.._._...
    _..._.......
`;

const RIBS = `
    ..............
    ..............
    .wwwww........
    wBwBwBw.......
    wBwBwBw.......
    .BwBwB........
    ..www.........
`;

const SHOULDER = `
    .......
    .......
    .......
    ..rr...
    .rrrr..
    ..rrr..
    ...r...
`;

const TORN_EAR = `
    _...
    ....
    ._..
`;

const BACK = `
    ..........
    .rr.......
    .rrr....r.
    ..r....rrr
    .......rr.
`;

export const zoglinBase: MobBase = {
    categories: ['monster'],
    legend: { r: PALETTE.rot, w: PALETTE.wound, B: PALETTE.ivory, E: PALETTE.eye, D: PALETTE.dark, W: PALETTE.white },
    parts: createHoglinParts({
        body: { color: PALETTE.hide, side: RIBS, top: BACK },
        shoulders: {
            color: PALETTE.hide,
            bands: [{ from: 'top', thickness: 1, color: PALETTE.rot, isRagged: true }],
            side: SHOULDER,
        },
        crest: { color: PALETTE.bristle, side: CREST, isExtruded: true },
        head: {
            color: PALETTE.hide,
            bands: [{ from: 'top', thickness: 1, color: PALETTE.rot, isRagged: true }],
            front: FACE,
        },
        snout: { color: PALETTE.hide, bands: [{ from: 'front', thickness: 1, color: PALETTE.snout }], front: NOSTRILS },
        tusk: { color: PALETTE.ivory },
        ear: { color: PALETTE.hide, front: TORN_EAR, isExtruded: true },
        tail: { color: PALETTE.ivory },
        leg: {
            color: PALETTE.hide,
            bands: [
                { from: 'bottom', thickness: 2, color: PALETTE.rot, isRagged: true },
                { from: 'bottom', thickness: 1, color: PALETTE.hoof },
            ],
        },
    }),
    settings: {
        healthHearts: 20,
        attackDamage: 6,
        speedBps: 3.6,
        scale: 1.4,
        behavior: 'hostile',
        tameItem: createVanillaReference('rotten_flesh'),
        isFireImmune: true,
        spawnBiomes: ['nether'],
        spawnTime: 'always',
        drops: [createVanillaDrop('rotten_flesh', 1, 3)],
    },
    sounds: { ambient: 'mob.zoglin.idle', hurt: 'mob.zoglin.hurt', death: 'mob.zoglin.death', step: 'mob.zoglin.step' },
};
