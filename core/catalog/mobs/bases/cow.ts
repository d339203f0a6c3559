import { createVanillaReference } from '@/core/mod/reference';

import { createCattleParts } from '../families/cattle';
import { createVanillaDrop, type MobBase } from '../mobBase';

const PALETTE = {
    hide: '#F7F3EA',
    patch: '#96592F',
    pink: '#F7A1AE',
    nostril: '#A8485E',
    horn: '#F2D492',
    bell: '#FFC933',
    dark: '#1E1A26',
    white: '#FFFFFF',
};

const FACE = `
    pppp....
    pppp....
    pWD..DW.
    pDD..DD.
    pp......
`;

const MUZZLE = `
    ......
    .N..N.
`;

const INNER_EAR = `
    ...
    .nn
`;

const FLANK = `
    .pppp.....ppp.
    ppppp......pp.
    pppp..........
    .pp....ppp....
    ......ppppp...
    ......ppppp...
    pp.....ppp....
    ppp...........
`;

const BACK = `
    ..........
    pp......pp
    pppp...ppp
    ppppp.pppp
    ppp.....pp
    ..........
    ....pp....
    ...pppp...
    ....pp....
    ..........
    pp......pp
    ppp....ppp
    pp......pp
`;

const BELL = `
    ...
    ...
    .p.
`;

export const cowBase: MobBase = {
    categories: ['animal'],
    legend: { p: PALETTE.patch, n: PALETTE.pink, N: PALETTE.nostril, D: PALETTE.dark, W: PALETTE.white },
    parts: [
        ...createCattleParts({
            body: { color: PALETTE.hide, side: FLANK, top: BACK },
            head: {
                color: PALETTE.hide,
                bands: [
                    { from: 'right', thickness: 1, color: PALETTE.patch, isRagged: true },
                    { from: 'back', thickness: 1, color: PALETTE.patch, isRagged: true },
                ],
                front: FACE,
            },
            muzzle: { color: PALETTE.pink, front: MUZZLE },
            horn: { color: PALETTE.horn },
            ear: { color: PALETTE.patch, front: INNER_EAR },
            udder: { color: PALETTE.pink },
            tail: { color: PALETTE.hide, bands: [{ from: 'bottom', thickness: 2, color: PALETTE.patch }] },
            leg: { color: PALETTE.hide, bands: [{ from: 'bottom', thickness: 2, color: PALETTE.patch }] },
        }),
        {
            name: 'bell',
            type: 'other',
            parent: 'body',
            size: [3, 3, 2],
            origin: [-1.5, 7, -8],
            color: PALETTE.bell,
            front: BELL,
        },
    ],
    settings: {
        healthHearts: 5,
        attackDamage: 0,
        speedBps: 1.7,
        scale: 1.2,
        behavior: 'peaceful',
        tameItem: createVanillaReference('wheat'),
        spawnBiomes: ['plains', 'forest'],
        spawnTime: 'day',
        drops: [createVanillaDrop('beef', 1, 3), createVanillaDrop('leather', 0, 2)],
    },
    sounds: { ambient: 'mob.cow.say', hurt: 'mob.cow.hurt', death: 'mob.cow.hurt', step: 'mob.cow.step' },
};
