import { createVanillaReference } from '@/core/mod/reference';

import { createFoldedArms, createVillagerParts } from '../families/villager';
import { createVanillaDrop, type MobBase } from '../mobBase';

const PALETTE = {
    skin: '#EDB385',
    nose: '#DB9068',
    hair: '#6B4423',
    robe: '#1FA595',
    sleeve: '#178577',
    straw: '#F5C542',
    ribbon: '#DB4029',
    iris: '#17803D',
    white: '#FFFFFF',
};

const FACE = `
    hhhhhhhhhh
    hssssssssh
    sshhsshhss
    ..WI..IW..
    ..WI..IW..
    .n......n.
    ..h....h..
    ...hhhh...
`;

const ROBE = `
    .yssssy.
    ..yssy..
    ...yy...
    ........
    ........
    ........
    ........
    ........
    ........
    hhhyyhhh
    ........
    .dd..dd.
    .dd..dd.
`;

const ROBE_BACK = `
    .dddddd.
    .dddddd.
    ..dddd..
    ...yy...
`;

export const villagerBase: MobBase = {
    categories: ['people'],
    legend: {
        h: PALETTE.hair,
        s: PALETTE.skin,
        n: PALETTE.nose,
        y: PALETTE.straw,
        d: PALETTE.sleeve,
        I: PALETTE.iris,
        W: PALETTE.white,
    },
    parts: [
        ...createVillagerParts({
            head: {
                color: PALETTE.skin,
                bands: [
                    { from: 'top', thickness: 2, color: PALETTE.hair, isRagged: true },
                    { from: 'back', thickness: 2, color: PALETTE.hair, isRagged: true },
                ],
                front: FACE,
            },
            nose: { color: PALETTE.nose },
            robe: {
                color: PALETTE.robe,
                bands: [
                    { from: 'top', offset: 9, thickness: 1, color: PALETTE.hair },
                    { from: 'bottom', thickness: 1, color: PALETTE.straw },
                ],
                front: ROBE,
                back: ROBE_BACK,
            },
            leg: { color: PALETTE.sleeve, bands: [{ from: 'bottom', thickness: 3, color: PALETTE.hair }] },
        }),
        ...createFoldedArms(PALETTE.sleeve, PALETTE.skin),
        {
            name: 'hat_brim',
            type: 'other',
            parent: 'head',
            size: [14, 1, 12],
            origin: [-7, 29.5, -6],
            color: PALETTE.straw,
            rotation: [-6, 0, 0],
        },
        {
            name: 'hat_crown',
            type: 'other',
            parent: 'hat_brim',
            size: [8, 3, 7],
            origin: [-4, 30.5, -3.5],
            color: PALETTE.straw,
            bands: [{ from: 'bottom', thickness: 1, color: PALETTE.ribbon }],
        },
    ],
    settings: {
        healthHearts: 10,
        attackDamage: 0,
        speedBps: 3.9,
        behavior: 'peaceful',
        tameItem: createVanillaReference('emerald'),
        spawnBiomes: ['plains', 'savanna', 'taiga'],
        spawnTime: 'day',
        drops: [createVanillaDrop('emerald', 0, 1), createVanillaDrop('bread', 0, 2)],
    },
    sounds: { ambient: 'mob.villager.idle', hurt: 'mob.villager.hit', death: 'mob.villager.death' },
};
