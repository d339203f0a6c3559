import { createVanillaReference } from '@/core/mod/reference';

import { createVanillaDrop, type MobBase } from '../mobBase';

const PALETTE = {
    shell: '#DDE5F0',
    paint: '#2F8BF0',
    joint: '#66708A',
    red: '#FF4B3E',
    yellow: '#FFD23F',
    glow: '#55F5E0',
    screen: '#14203A',
};

const FACE = `
    ............
    .SSSSSSSSSS.
    .SSGGSSGGSS.
    .SSGGSSGGSS.
    .SSSSSSSSSS.
    .SSGSSSSGSS.
    .SSSGGGGSSS.
    .SSSSSSSSSS.
`;

const VENTS = `
    ........
    ........
    jjjjjjjj
    ........
    jjjjjjjj
    ........
    jjjjjjjj
`;

const PANEL = `
    ..........
    .wwwwwwww.
    .wRRwSSSw.
    .wRRwSGSw.
    .wwwwwwww.
    .wYwYwYww.
    .wwwwwwww.
`;

const CLAW = `
    ....
    .__.
    .__.
`;

export const robotBase: MobBase = {
    categories: ['people', 'fantasy'],
    legend: {
        w: PALETTE.shell,
        j: PALETTE.joint,
        R: PALETTE.red,
        Y: PALETTE.yellow,
        G: PALETTE.glow,
        S: PALETTE.screen,
    },
    parts: [
        {
            name: 'body',
            type: 'body',
            size: [10, 9, 6],
            origin: [-5, 7, -3],
            color: PALETTE.paint,
            bands: [{ from: 'bottom', thickness: 1, color: PALETTE.joint }],
            front: PANEL,
        },
        { name: 'neck', type: 'other', parent: 'body', size: [4, 1, 4], origin: [-2, 16, -2], color: PALETTE.joint },
        {
            name: 'head',
            type: 'head',
            parent: 'body',
            size: [12, 9, 8],
            origin: [-6, 17, -4],
            color: PALETTE.shell,
            front: FACE,
            back: VENTS,
        },
        {
            name: 'ear',
            type: 'other',
            parent: 'head',
            size: [1, 4, 4],
            origin: [-7, 19.5, -2],
            color: PALETTE.red,
            isPaired: true,
        },
        {
            name: 'antenna',
            type: 'other',
            parent: 'head',
            size: [1, 3, 1],
            origin: [-0.5, 26, -0.5],
            color: PALETTE.joint,
        },
        {
            name: 'antenna_light',
            type: 'other',
            parent: 'antenna',
            size: [2, 2, 2],
            origin: [-1, 29, -1],
            color: PALETTE.red,
        },
        {
            name: 'arm',
            type: 'arm',
            parent: 'body',
            size: [2, 7, 2],
            origin: [-7.5, 8, -1],
            color: PALETTE.joint,
            rotation: [-15, 0, 14],
            bands: [
                { from: 'bottom', offset: 1, thickness: 1, color: PALETTE.shell },
                { from: 'bottom', offset: 3, thickness: 1, color: PALETTE.shell },
            ],
            isPaired: true,
        },
        {
            name: 'shoulder',
            type: 'other',
            parent: 'arm',
            size: [3, 3, 4],
            origin: [-8, 13, -2],
            color: PALETTE.shell,
            isPaired: true,
        },
        {
            name: 'claw',
            type: 'other',
            parent: 'arm',
            size: [4, 3, 2],
            origin: [-8.5, 5, -1],
            color: PALETTE.yellow,
            front: CLAW,
            isExtruded: true,
            isPaired: true,
        },
        {
            name: 'leg',
            type: 'leg',
            parent: 'body',
            size: [2, 5, 2],
            origin: [-3.5, 2, -1],
            color: PALETTE.joint,
            bands: [{ from: 'top', offset: 1, thickness: 1, color: PALETTE.shell }],
            isPaired: true,
        },
        {
            name: 'foot',
            type: 'other',
            parent: 'leg',
            size: [4, 3, 6],
            origin: [-4.5, 0, -3.5],
            color: PALETTE.paint,
            bands: [{ from: 'bottom', thickness: 1, color: PALETTE.shell }],
            isPaired: true,
        },
        {
            name: 'jet',
            type: 'other',
            parent: 'body',
            size: [3, 7, 3],
            origin: [-3.5, 8, 3],
            color: PALETTE.red,
            bands: [
                { from: 'bottom', thickness: 1, color: PALETTE.yellow },
                { from: 'top', offset: 1, thickness: 1, color: PALETTE.shell },
            ],
            isPaired: true,
        },
    ],
    settings: {
        healthHearts: 20,
        attackDamage: 5,
        speedBps: 3.5,
        behavior: 'tameable',
        isFireImmune: true,
        tameItem: createVanillaReference('redstone'),
        spawnBiomes: ['badlands', 'plains'],
        spawnTime: 'day',
        spawnRarity: 'rare',
        drops: [createVanillaDrop('iron_ingot', 1, 2), createVanillaDrop('redstone', 1, 4)],
    },
    sounds: { hurt: 'mob.copper_golem.hurt', death: 'mob.copper_golem.death', step: 'mob.copper_golem.step' },
};
