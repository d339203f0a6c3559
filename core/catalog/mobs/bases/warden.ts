import { createVanillaDrop, type MobBase } from '../mobBase';

const PALETTE = {
    hide: '#1B7080',
    darkHide: '#124250',
    glow: '#35EDE0',
    bone: '#E3E0C3',
    white: '#E6FFFC',
    dark: '#07171F',
};

const FACE = `
    ..........
    ..d....d..
    ..........
    .DbDbbDbD.
    .DDDDDDDD.
    .DDDGGDDD.
    .bDbDDbDb.
`;

const RIBCAGE = `
    ..............
    .bbbb....bbbb.
    ...DbbDDbbD...
    .bbbDGDDGDbbb.
    ...DGGGGGGD...
    .bbbGGWWGGbbb.
    ...DDGGGGDD...
    ..bbbDGGDbbb..
    ....bbDDbb....
`;

const SPINE = `
    ....bb....
    .G.bbbb...
    ....bb..G.
    ...bbbb...
    GG..bb....
    G..bbbb.G.
    ....bb..GG
    ...bbbb...
`;

const SPOTS = `
    .....
    .....
    .....
    .....
    .....
    .G...
    .GG..
    .....
    ...G.
`;

const TENDRIL = `
    W__W__
    .__.__
    .._.__
    _...__
    __....
    ____..
`;

const CLAWS = `
    .....
    ._._.
    ._._.
`;

export const wardenBase: MobBase = {
    categories: ['monster'],
    legend: { d: PALETTE.darkHide, b: PALETTE.bone, G: PALETTE.glow, W: PALETTE.white, D: PALETTE.dark },
    parts: [
        {
            name: 'body',
            type: 'body',
            size: [14, 12, 8],
            origin: [-7, 8, -4],
            color: PALETTE.hide,
            bands: [{ from: 'bottom', thickness: 2, color: PALETTE.darkHide, isRagged: true }],
            front: RIBCAGE,
            back: SPINE,
        },
        {
            name: 'head',
            type: 'head',
            parent: 'body',
            size: [10, 8, 8],
            origin: [-5, 20, -5],
            color: PALETTE.hide,
            bands: [{ from: 'top', thickness: 1, color: PALETTE.darkHide, isRagged: true }],
            front: FACE,
        },
        {
            name: 'tendril',
            type: 'other',
            parent: 'head',
            size: [6, 6, 1],
            origin: [-11, 25, -2],
            color: PALETTE.glow,
            front: TENDRIL,
            isExtruded: true,
            isPaired: true,
        },
        {
            name: 'arm',
            type: 'arm',
            parent: 'body',
            size: [5, 14, 5],
            origin: [-12, 6, -2.5],
            color: PALETTE.hide,
            rotation: [0, 0, 8],
            pivotRatio: [0.5, 0.9, 0.5],
            bands: [{ from: 'bottom', thickness: 3, color: PALETTE.darkHide, isRagged: true }],
            front: SPOTS,
            side: SPOTS,
            isPaired: true,
        },
        {
            name: 'shoulder',
            type: 'other',
            parent: 'arm',
            size: [6, 3, 6],
            origin: [-12.5, 18, -3],
            color: PALETTE.bone,
            isPaired: true,
        },
        {
            name: 'claws',
            type: 'other',
            parent: 'arm',
            size: [5, 3, 1],
            origin: [-12, 3.5, -2.5],
            color: PALETTE.glow,
            front: CLAWS,
            isExtruded: true,
            isPaired: true,
        },
        {
            name: 'leg',
            type: 'leg',
            parent: 'body',
            size: [5, 8, 6],
            origin: [-6, 0, -3],
            color: PALETTE.hide,
            bands: [{ from: 'bottom', thickness: 2, color: PALETTE.darkHide, isRagged: true }],
            isPaired: true,
        },
    ],
    settings: {
        healthHearts: 250,
        attackDamage: 30,
        speedBps: 5.6,
        behavior: 'hostile',
        scale: 1.6,
        isFireImmune: true,
        spawnBiomes: ['caves'],
        spawnTime: 'always',
        spawnRarity: 'rare',
        drops: [createVanillaDrop('sculk', 1, 3), createVanillaDrop('echo_shard', 1, 2)],
    },
    sounds: { ambient: 'mob.warden.idle', hurt: 'mob.warden.hurt', death: 'mob.warden.death', step: 'mob.warden.step' },
};
