import { equipItem, type HeldItem } from '../families/heldItems';
import { createSwingingArms, createVillagerParts } from '../families/villager';
import { createVanillaDrop, type MobBase } from '../mobBase';

const PALETTE = {
    skin: '#AEB8BD',
    nose: '#8C979F',
    tunic: '#A12F4B',
    leather: '#7D4E2A',
    wood: '#C0843F',
    trousers: '#2C6F78',
    steel: '#E2E7EE',
    dark: '#20202B',
};

const FACE = `
    ..........
    ..........
    .DDD..DDD.
    ..WD..DDDD
    ..WD..DD..
    ..........
    .......D..
    ...DDDD...
`;

const BANDOLIER = `
    ll.ss...
    .ll.....
    ..ll....
    ...WW...
    ....ll..
    .....ll.
    ......ll
    ........
    lllWWlll
`;

const ARROWS = `
    W_W
    W_W
    ._.
`;

const CROSSBOW_SHAPE = `
    ______W______
    _____WWW_____
    ______l______
    ____.....____
    __.........__
    _...__l__..._
    ..____l____..
    .W____l____W.
    __WW__l__WW__
    ____WWlWW____
    ______l______
    ______l______
    ______l______
    ______l______
    _____lll_____
`;

const CROSSBOW: HeldItem = {
    name: 'crossbow',
    color: PALETTE.wood,
    side: CROSSBOW_SHAPE,
    gripHeight: 2,
    armLiftDegrees: 55,
    tiltDegrees: 38,
};

export const pillagerBase: MobBase = {
    categories: ['monster', 'people'],
    legend: { l: PALETTE.leather, s: PALETTE.skin, W: PALETTE.steel, D: PALETTE.dark },
    parts: equipItem(CROSSBOW, [
        ...createVillagerParts({
            head: { color: PALETTE.skin, front: FACE },
            nose: { color: PALETTE.nose },
            robe: {
                size: [8, 11, 6],
                origin: [-4, 10, -3],
                color: PALETTE.tunic,
                bands: [{ from: 'top', offset: 8, thickness: 1, color: PALETTE.leather }],
                front: BANDOLIER,
            },
            leg: {
                size: [3, 10, 4],
                color: PALETTE.trousers,
                bands: [{ from: 'bottom', thickness: 4, color: PALETTE.leather }],
            },
        }),
        ...createSwingingArms({
            color: PALETTE.tunic,
            rotation: [0, 0, 8],
            bands: [
                { from: 'bottom', thickness: 2, color: PALETTE.skin },
                { from: 'bottom', offset: 2, thickness: 3, color: PALETTE.leather },
            ],
        }),
        {
            name: 'bandana',
            type: 'other',
            parent: 'head',
            size: [11, 2, 9],
            origin: [-5.5, 28.5, -4.5],
            color: PALETTE.tunic,
        },
        {
            name: 'bandana_knot',
            type: 'other',
            parent: 'head',
            size: [2, 5, 1],
            origin: [-1, 24.5, 4.5],
            color: PALETTE.tunic,
            rotation: [20, 0, 15],
        },
        {
            name: 'quiver',
            type: 'other',
            parent: 'body',
            size: [3, 8, 3],
            origin: [-1.5, 11, 3],
            color: PALETTE.leather,
            rotation: [0, 0, -30],
            bands: [{ from: 'top', offset: 1, thickness: 1, color: PALETTE.steel }],
        },
        {
            name: 'arrows',
            type: 'other',
            parent: 'quiver',
            size: [3, 3, 1],
            origin: [-1.5, 19, 4],
            color: PALETTE.wood,
            front: ARROWS,
            isExtruded: true,
        },
    ]),
    settings: {
        healthHearts: 12,
        attackDamage: 3,
        speedBps: 5.3,
        behavior: 'hostile',
        attackStyle: 'arrow',
        spawnBiomes: ['plains', 'savanna', 'taiga'],
        spawnTime: 'always',
        drops: [createVanillaDrop('arrow', 0, 2), createVanillaDrop('crossbow', 1, 1, 8)],
    },
    sounds: { ambient: 'mob.pillager.idle', hurt: 'mob.pillager.hurt', death: 'mob.pillager.death' },
};
