import { createVanillaReference } from '@/core/mod/reference';

import { createGhastParts } from '../families/ghast';
import { createVanillaDrop, type MobBase } from '../mobBase';

const PALETTE = {
    skin: '#FFFBF5',
    shade: '#BFE0F7',
    leather: '#A8622F',
    saddle: '#F0524A',
    lens: '#5FD9FF',
    gold: '#FFC53D',
    cheek: '#FF9FB5',
    dark: '#2E2438',
    white: '#FFFFFF',
};

const FACE = `
    ............
    ............
    ............
    ............
    ..DD....DD..
    .D..D..D..D.
    ............
    CC........CC
    CC.DDDDDD.CC
    ....DCCD....
`;

const FLANK = `
    ..............
    llllllllllllll
    llllllllllllll
    ......ll......
    ......ll......
    .sss..ll..sss.
    ......ll......
    ..sss.ll.sss..
    ......ll......
    ......ll......
    ......ll......
    ......ll......
    ......ll......
`;

const LENS = `
    ....
    WLLL
    LLLL
`;

export const happyGhastBase: MobBase = {
    categories: ['animal', 'flying'],
    legend: {
        s: PALETTE.shade,
        l: PALETTE.leather,
        L: PALETTE.lens,
        C: PALETTE.cheek,
        D: PALETTE.dark,
        W: PALETTE.white,
    },
    parts: [
        ...createGhastParts(PALETTE, { face: FACE, flank: FLANK }),
        {
            name: 'goggle',
            type: 'other',
            parent: 'body',
            size: [6, 4, 2],
            origin: [-6.5, 18, -8],
            color: PALETTE.leather,
            front: LENS,
            isPaired: true,
        },
        {
            name: 'goggle_bridge',
            type: 'other',
            parent: 'body',
            size: [2, 1, 1],
            origin: [-1, 19.5, -8.5],
            color: PALETTE.gold,
        },
        {
            name: 'saddle',
            type: 'other',
            parent: 'body',
            size: [8, 2, 8],
            origin: [-4, 21, -3],
            color: PALETTE.saddle,
            bands: [{ from: 'bottom', thickness: 1, color: PALETTE.gold }],
        },
        {
            name: 'backrest',
            type: 'other',
            parent: 'saddle',
            size: [8, 2, 2],
            origin: [-4, 23, 3],
            color: PALETTE.saddle,
        },
    ],
    settings: {
        healthHearts: 10,
        attackDamage: 0,
        speedBps: 3.5,
        scale: 3.5,
        behavior: 'peaceful',
        tameItem: createVanillaReference('snowball'),
        canFly: true,
        isRideable: true,
        spawnBiomes: ['plains', 'mountains'],
        spawnTime: 'day',
        spawnRarity: 'rare',
        drops: [createVanillaDrop('snowball', 0, 2)],
    },
    sounds: { ambient: 'mob.happy_ghast.ambient', hurt: 'mob.happy_ghast.hurt', death: 'mob.happy_ghast.death' },
};
