import { createVanillaReference } from '@/core/mod/reference';

import { createFoldedArms, createVillagerParts } from '../families/villager';
import { createVanillaDrop, type MobBase } from '../mobBase';

const PALETTE = {
    skin: '#D99B6C',
    nose: '#C27C52',
    robe: '#2F6BDB',
    trim: '#FFC93C',
    blanket: '#D93B3B',
    leather: '#8A5529',
    emerald: '#1FB85C',
    white: '#FFFFFF',
};

const FACE = `
    ..........
    .ssssssss.
    .sllsslls.
    .sWEssEWs.
    .sWEssEWs.
    .ssssssss.
    .swwwwwws.
    .wwllllww.
    .wwwwwwww.
`;

const ROBE = `
    .tbbbbt.
    ..tbbt..
    ..tbbt..
    ..tbbt..
    ..tbbt..
    ..tbbt..
    ..tbbt..
    ..tbbt..
    ..tbbt..
    lllttlll
    ..tbbt..
    ..tbbt..
    ..tbbt..
    ..tbbt..
    ..tbbt..
`;

const PACK = `
    .b....b.
    .b....b.
    .b....b.
    .t....t.
    ........
    ..tttt..
    ..tEEt..
    ..tttt..
`;

export const wanderingTraderBase: MobBase = {
    categories: ['people'],
    legend: {
        s: PALETTE.skin,
        l: PALETTE.leather,
        t: PALETTE.trim,
        b: PALETTE.blanket,
        w: PALETTE.white,
        E: PALETTE.emerald,
        W: PALETTE.white,
    },
    parts: [
        ...createVillagerParts({
            head: { color: PALETTE.robe, bands: [{ from: 'front', thickness: 1, color: PALETTE.trim }], front: FACE },
            nose: { size: [2, 3, 2], origin: [-1, 22.5, -6], color: PALETTE.nose },
            robe: {
                color: PALETTE.robe,
                bands: [
                    { from: 'top', offset: 9, thickness: 1, color: PALETTE.leather },
                    { from: 'bottom', thickness: 1, color: PALETTE.trim },
                ],
                front: ROBE,
            },
            leg: { color: PALETTE.blanket, bands: [{ from: 'bottom', thickness: 3, color: PALETTE.leather }] },
        }),
        ...createFoldedArms(PALETTE.robe, PALETTE.skin),
        {
            name: 'turban',
            type: 'other',
            parent: 'head',
            size: [11, 3, 9],
            origin: [-5.5, 29, -4.5],
            color: PALETTE.robe,
            bands: [{ from: 'bottom', offset: 1, thickness: 1, color: PALETTE.trim }],
        },
        {
            name: 'jewel',
            type: 'other',
            parent: 'turban',
            size: [2, 3, 1],
            origin: [-1, 30, -5.5],
            color: PALETTE.emerald,
        },
        {
            name: 'backpack',
            type: 'other',
            parent: 'body',
            size: [8, 9, 5],
            origin: [-4, 10, 3],
            color: PALETTE.leather,
            back: PACK,
        },
        {
            name: 'bedroll',
            type: 'other',
            parent: 'backpack',
            size: [14, 4, 4],
            origin: [-7, 19, 4.5],
            color: PALETTE.blanket,
            bands: [
                { from: 'right', offset: 2, thickness: 1, color: PALETTE.trim },
                { from: 'left', offset: 2, thickness: 1, color: PALETTE.trim },
            ],
        },
        {
            name: 'lantern',
            type: 'other',
            parent: 'backpack',
            size: [2, 4, 2],
            origin: [-6, 11, 5],
            color: PALETTE.trim,
            bands: [
                { from: 'top', thickness: 1, color: PALETTE.leather },
                { from: 'bottom', thickness: 1, color: PALETTE.leather },
            ],
        },
    ],
    settings: {
        healthHearts: 10,
        attackDamage: 0,
        speedBps: 3.9,
        behavior: 'peaceful',
        tameItem: createVanillaReference('emerald'),
        spawnBiomes: ['plains', 'desert', 'savanna'],
        spawnTime: 'day',
        spawnRarity: 'rare',
        drops: [createVanillaDrop('emerald', 0, 2)],
    },
    sounds: {
        ambient: 'mob.wanderingtrader.idle',
        hurt: 'mob.wanderingtrader.hurt',
        death: 'mob.wanderingtrader.death',
    },
};
