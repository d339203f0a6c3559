import { createVanillaReference } from '@/core/mod/reference';

import { createEquineParts } from '../families/equine';
import { createVanillaDrop, type MobBase } from '../mobBase';

const PALETTE = {
    skin: '#6DB24A',
    rot: '#3C7A38',
    hair: '#6B3FB0',
    darkHair: '#472A7A',
    wound: '#7A2338',
    bone: '#F2EBD3',
    eye: '#FF4A3D',
    dark: '#1E1A26',
};

const FACE = `
    r....r
    D....D
    E....E
`;

const CHEEK = `
    ...rrr
    ....DD
    r...DE
    rr....
`;

const NOSTRILS = `
    D..D
    ....
    DBBD
`;

const TEETH = `
    .....
    .....
    DBDBD
`;

const FLANK = `
    .rrr..........r.
    ..r...wwwww.....
    .....wBwBwBw....
    ..D..wBwBwBw....
    .DDD..BwBwB..rr.
    ..D....ww...rrr.
    .DDD.........r..
`;

const BACK = `
    ........
    rr....rr
    rrr....r
    r.......
    ........
    ....D...
    ...DDD..
    ....D...
    ...DDD..
    ....D...
`;

export const zombieHorseBase: MobBase = {
    categories: ['monster', 'animal'],
    legend: { r: PALETTE.rot, w: PALETTE.wound, B: PALETTE.bone, E: PALETTE.eye, D: PALETTE.dark },
    parts: createEquineParts({
        body: {
            color: PALETTE.skin,
            bands: [{ from: 'bottom', thickness: 1, color: PALETTE.rot, isRagged: true }],
            side: FLANK,
            top: BACK,
        },
        neck: { color: PALETTE.skin, bands: [{ from: 'front', thickness: 1, color: PALETTE.rot, isRagged: true }] },
        head: { color: PALETTE.skin, front: FACE, side: CHEEK },
        muzzle: { color: PALETTE.skin, front: NOSTRILS, side: TEETH },
        ear: { rotation: [0, 0, -35], color: PALETTE.rot },
        mane: {
            color: PALETTE.hair,
            bands: [{ from: 'front', thickness: 1, color: PALETTE.darkHair, isRagged: true }],
        },
        forelock: { color: PALETTE.hair },
        tail: {
            color: PALETTE.hair,
            bands: [{ from: 'bottom', thickness: 3, color: PALETTE.darkHair, isRagged: true }],
        },
        leg: {
            color: PALETTE.skin,
            bands: [
                { from: 'bottom', thickness: 3, color: PALETTE.rot, isRagged: true },
                { from: 'bottom', offset: 5, thickness: 1, color: PALETTE.bone },
                { from: 'bottom', thickness: 1, color: PALETTE.darkHair },
            ],
        },
    }),
    settings: {
        healthHearts: 12.5,
        attackDamage: 0,
        speedBps: 10,
        scale: 1.2,
        behavior: 'tameable',
        tameItem: createVanillaReference('red_mushroom'),
        isRideable: true,
        burnsInDaylight: true,
        spawnBiomes: ['plains', 'savanna'],
        spawnTime: 'night',
        drops: [createVanillaDrop('rotten_flesh', 1, 3)],
    },
    sounds: { ambient: 'mob.horse.zombie.idle', hurt: 'mob.horse.zombie.hit', death: 'mob.horse.zombie.death' },
};
