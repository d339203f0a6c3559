import { createSwingingArms, createVillagerParts } from '../families/villager';
import { createVanillaDrop, type MobBase } from '../mobBase';

const PALETTE = {
    skin: '#AEB8BD',
    nose: '#8C979F',
    robe: '#4B457D',
    lining: '#B52B45',
    gold: '#FFCE31',
    magic: '#7DF5C8',
    iris: '#159160',
    white: '#FFFFFF',
    dark: '#20202B',
};

const FACE = `
    ..........
    .DD....DD.
    ..DDDDDD..
    ..WI..IW..
    ..WI..IW..
    ..........
    ..........
    ...DDDD...
`;

const ROBE = `
    .gg..gg.
    ..gggg..
    ..gMMg..
    ..gMMg..
    ...gg...
    ...gg...
    ...gg...
    ...gg...
    gggggggg
    ..gllg..
    ..gllg..
    ..gllg..
    ..gllg..
    .gllllg.
    .gllllg.
`;

const RUNE = `
    ........
    ........
    ...gg...
    ..g..g..
    .g.MM.g.
    ..g..g..
    ...gg...
`;

const SPARK = `
    __M__
    _MMM_
    MMWMM
    _MMM_
    __M__
`;

export const evokerBase: MobBase = {
    categories: ['monster', 'people'],
    legend: {
        g: PALETTE.gold,
        l: PALETTE.lining,
        M: PALETTE.magic,
        I: PALETTE.iris,
        W: PALETTE.white,
        D: PALETTE.dark,
    },
    parts: [
        ...createVillagerParts({
            head: {
                color: PALETTE.skin,
                bands: [{ from: 'back', thickness: 3, color: PALETTE.robe, isRagged: true }],
                front: FACE,
            },
            nose: { color: PALETTE.nose },
            robe: {
                color: PALETTE.robe,
                bands: [
                    { from: 'top', offset: 8, thickness: 1, color: PALETTE.gold },
                    { from: 'bottom', thickness: 1, color: PALETTE.gold },
                ],
                front: ROBE,
                back: RUNE,
            },
            leg: { color: PALETTE.robe, bands: [{ from: 'bottom', thickness: 2, color: PALETTE.lining }] },
        }),
        ...createSwingingArms({
            color: PALETTE.robe,
            rotation: [-15, 0, 112],
            bands: [
                { from: 'bottom', thickness: 2, color: PALETTE.skin },
                { from: 'bottom', offset: 2, thickness: 2, color: PALETTE.gold },
            ],
        }),
        {
            name: 'spark',
            type: 'other',
            parent: 'arm',
            size: [5, 5, 1],
            origin: [-8, 5.5, -0.5],
            color: PALETTE.magic,
            front: SPARK,
            isExtruded: true,
            isPaired: true,
        },
        {
            name: 'cap',
            type: 'other',
            parent: 'head',
            size: [11, 2, 9],
            origin: [-5.5, 29, -4.5],
            color: PALETTE.robe,
            bands: [{ from: 'bottom', thickness: 1, color: PALETTE.gold }],
        },
        {
            name: 'collar',
            type: 'other',
            parent: 'body',
            size: [14, 7, 1],
            origin: [-7, 20, 3.5],
            color: PALETTE.lining,
            rotation: [-18, 0, 0],
            bands: [{ from: 'top', thickness: 1, color: PALETTE.gold }],
        },
    ],
    settings: {
        healthHearts: 12,
        attackDamage: 6,
        speedBps: 3.9,
        behavior: 'hostile',
        attackStyle: 'fireball',
        spawnBiomes: ['forest'],
        spawnTime: 'always',
        spawnRarity: 'rare',
        drops: [createVanillaDrop('totem_of_undying', 1, 1), createVanillaDrop('emerald', 0, 1)],
    },
    sounds: {
        ambient: 'mob.evocation_illager.ambient',
        hurt: 'mob.evocation_illager.hurt',
        death: 'mob.evocation_illager.death',
    },
};
