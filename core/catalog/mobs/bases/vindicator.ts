import { createAxe, equipItem } from '../families/heldItems';
import { createSwingingArms, createVillagerParts } from '../families/villager';
import { createVanillaDrop, type MobBase } from '../mobBase';

const PALETTE = {
    skin: '#AEB8BD',
    nose: '#8C979F',
    coat: '#69432F',
    shirt: '#1F9CA8',
    fur: '#E3D6BC',
    steel: '#D5DEEA',
    wood: '#A96B2E',
    scar: '#D1606A',
    white: '#FFFFFF',
    dark: '#20202B',
};

const FACE = `
    ..........
    .......r..
    .DDDDDDDD.
    ..WI..IW..
    ..WI..IW..
    .......r..
    ..........
    ..DWWWWD..
`;

const SIDEBURN = `
    cccccccc
    cccccc..
    cccccc..
    ccc.cc..
    cc..cc..
    ....ccc.
`;

const COAT = `
    ..tttt..
    ..tttt..
    ..tttt..
    .W.tt.W.
    ...tt...
    .W.tt.W.
    ...tt...
    ...tt...
    DDDWWDDD
    ...tt...
    ..tttt..
    ..tttt..
`;

const COAT_BACK = `
    ........
    ........
    ........
    .W....W.
    .Ww..wW.
    ...ww...
    ..w..w..
`;

export const vindicatorBase: MobBase = {
    categories: ['monster', 'people'],
    legend: {
        t: PALETTE.shirt,
        c: PALETTE.coat,
        r: PALETTE.scar,
        w: PALETTE.wood,
        I: PALETTE.shirt,
        W: PALETTE.white,
        D: PALETTE.dark,
    },
    parts: equipItem(createAxe(PALETTE.steel, PALETTE.wood), [
        ...createVillagerParts({
            head: {
                color: PALETTE.skin,
                bands: [
                    { from: 'top', thickness: 1, color: PALETTE.coat },
                    { from: 'back', thickness: 2, color: PALETTE.coat, isRagged: true },
                ],
                front: FACE,
                side: SIDEBURN,
            },
            nose: { color: PALETTE.nose },
            robe: {
                size: [8, 12, 6],
                origin: [-4, 9, -3],
                color: PALETTE.coat,
                bands: [{ from: 'top', offset: 8, thickness: 1, color: PALETTE.dark }],
                front: COAT,
                back: COAT_BACK,
            },
            leg: {
                size: [3, 9, 4],
                color: PALETTE.shirt,
                bands: [
                    { from: 'bottom', thickness: 3, color: PALETTE.coat },
                    { from: 'bottom', offset: 3, thickness: 1, color: PALETTE.fur },
                ],
            },
        }),
        ...createSwingingArms({
            color: PALETTE.coat,
            rotation: [0, 0, 8],
            bands: [
                { from: 'bottom', thickness: 2, color: PALETTE.skin },
                { from: 'bottom', offset: 2, thickness: 1, color: PALETTE.fur },
            ],
        }),
        {
            name: 'fur_collar',
            type: 'other',
            parent: 'body',
            size: [5, 2, 7],
            origin: [-7.5, 19.5, -3.5],
            color: PALETTE.fur,
            rotation: [0, 0, -8],
            isPaired: true,
        },
    ]),
    settings: {
        healthHearts: 12,
        attackDamage: 8,
        speedBps: 5.3,
        behavior: 'hostile',
        spawnBiomes: ['forest'],
        spawnTime: 'always',
        drops: [createVanillaDrop('emerald', 0, 1), createVanillaDrop('iron_axe', 1, 1, 8)],
    },
    sounds: { ambient: 'mob.vindicator.idle', hurt: 'mob.vindicator.hurt', death: 'mob.vindicator.death' },
};
