import { createVanillaReference } from '@/core/mod/reference';

import { createSword, equipItem } from '../families/heldItems';
import { createPiglinParts } from '../families/piglin';
import { createVanillaDrop, type MobBase } from '../mobBase';

const PALETTE = {
    skin: '#F2A583',
    snout: '#F27E86',
    leather: '#94562B',
    boots: '#5C3823',
    gold: '#FFCE31',
    white: '#FFF8E8',
    dark: '#3A1C1C',
};

const FACE = `
    ....bb....
    ..........
    ..WD..DW..
    ..WD..DW..
`;

const VEST = `
    .gssssg.
    ..gssg..
    ..sggs..
    ..sggs..
    ..ssss..
    ...ss...
    ........
    ........
    ...gg...
    bbgbbgbb
    ...gg...
`;

const STRAPS = `
    b......b
    .b....b.
    ..b..b..
    ...gg...
    ...gg...
    ..b..b..
    .b....b.
    b......b
`;

export const piglinBase: MobBase = {
    categories: ['monster', 'people'],
    legend: { s: PALETTE.skin, b: PALETTE.boots, g: PALETTE.gold, W: PALETTE.white, D: PALETTE.dark },
    parts: equipItem(createSword(PALETTE.gold, PALETTE.leather), [
        ...createPiglinParts({
            snoutColor: PALETTE.snout,
            tuskColor: PALETTE.white,
            head: { color: PALETTE.skin, front: FACE },
            body: {
                color: PALETTE.leather,
                bands: [{ from: 'bottom', offset: 2, thickness: 1, color: PALETTE.boots }],
                front: VEST,
                back: STRAPS,
            },
            arm: {
                color: PALETTE.skin,
                rotation: [0, 0, 6],
                bands: [
                    { from: 'top', thickness: 2, color: PALETTE.leather, isRagged: true },
                    { from: 'bottom', offset: 3, thickness: 1, color: PALETTE.gold },
                ],
            },
            leg: {
                color: PALETTE.skin,
                bands: [
                    { from: 'top', thickness: 6, color: PALETTE.leather, isRagged: true },
                    { from: 'bottom', thickness: 3, color: PALETTE.boots },
                ],
            },
        }),
        { name: 'tuft', type: 'other', parent: 'head', size: [2, 1, 6], origin: [-1, 32, -4], color: PALETTE.boots },
    ]),
    settings: {
        healthHearts: 8,
        attackDamage: 5,
        speedBps: 5.3,
        behavior: 'hostile',
        tameItem: createVanillaReference('gold_ingot'),
        spawnBiomes: ['nether'],
        spawnTime: 'always',
        drops: [createVanillaDrop('gold_nugget', 1, 4), createVanillaDrop('golden_sword', 1, 1, 8)],
    },
    sounds: {
        ambient: 'mob.piglin.ambient',
        hurt: 'mob.piglin.hurt',
        death: 'mob.piglin.death',
        step: 'mob.piglin.step',
    },
};
