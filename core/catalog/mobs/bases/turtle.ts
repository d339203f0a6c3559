import { createVanillaReference } from '@/core/mod/reference';

import { createVanillaDrop, type MobBase } from '../mobBase';

const PALETTE = {
    skin: '#8FD96A',
    spot: '#5DB04C',
    shell: '#38A35A',
    seam: '#1C5E3A',
    plate: '#6BBF4A',
    belly: '#F5E3A1',
    pink: '#F79AA0',
    dark: '#1E1A26',
    white: '#FFFFFF',
};

const FACE = `
    .......
    WD...DW
    DD...DD
    P.....P
    ..ddd..
`;

const SHELL_TOP = `
    p.d.pp.d.p
    ..d....d..
    dd......dd
    ..........
    p........p
    p........p
    ..........
    dd......dd
    ..d....d..
    p.d.pp.d.p
`;

const SHELL_SIDE = `
    ..d......d..
    p.d.pppp.d.p
    ..d......d..
`;

const DOME_SIDE = `
    ..d.pp.d..
    dddddddddd
`;

const CROWN = `
    .......
    .s.....
    .....s.
    ..s....
`;

const FLIPPER = `
    __.....
    _..s...
    .s...s.
    .......
`;

const CROWN_PLATE = `
    ......
    .pppp.
    .pppp.
    .pppp.
    .pppp.
`;

export const turtleBase: MobBase = {
    categories: ['animal', 'water'],
    legend: { s: PALETTE.spot, d: PALETTE.seam, p: PALETTE.plate, P: PALETTE.pink, D: PALETTE.dark, W: PALETTE.white },
    parts: [
        {
            name: 'body',
            type: 'body',
            size: [14, 2, 14],
            origin: [-7, 1, -7],
            color: PALETTE.belly,
            bands: [{ from: 'top', thickness: 1, color: PALETTE.seam }],
        },
        {
            name: 'shell',
            type: 'body',
            parent: 'body',
            size: [12, 3, 12],
            origin: [-6, 3, -6],
            color: PALETTE.shell,
            front: SHELL_SIDE,
            back: SHELL_SIDE,
            side: SHELL_SIDE,
        },
        {
            name: 'shell_top',
            type: 'body',
            parent: 'body',
            size: [10, 2, 10],
            origin: [-5, 6, -5],
            color: PALETTE.shell,
            top: SHELL_TOP,
            front: DOME_SIDE,
            back: DOME_SIDE,
            side: DOME_SIDE,
        },
        {
            name: 'head',
            type: 'head',
            parent: 'body',
            size: [7, 6, 6],
            origin: [-3.5, 2.5, -12],
            color: PALETTE.skin,
            bands: [{ from: 'bottom', thickness: 1, color: PALETTE.belly }],
            front: FACE,
            top: CROWN,
        },
        {
            name: 'front_leg',
            type: 'leg',
            parent: 'body',
            size: [7, 1, 4],
            origin: [-11, 0, -7],
            rotation: [0, -20, 0],
            color: PALETTE.skin,
            top: FLIPPER,
            isExtruded: true,
            isPaired: true,
        },
        {
            name: 'back_leg',
            type: 'leg',
            parent: 'body',
            size: [4, 1, 5],
            origin: [-7, 0, 5],
            rotation: [0, -25, 0],
            pivotRatio: [0.5, 0.5, 0],
            color: PALETTE.skin,
            bands: [{ from: 'back', thickness: 1, color: PALETTE.spot }],
            isPaired: true,
        },
        { name: 'tail', type: 'tail', parent: 'body', size: [2, 1, 3], origin: [-1, 1.5, 7], color: PALETTE.skin },
        {
            name: 'shell_crown',
            type: 'body',
            parent: 'body',
            size: [6, 1, 6],
            origin: [-3, 8, -3],
            color: PALETTE.shell,
            top: CROWN_PLATE,
        },
    ],
    settings: {
        healthHearts: 15,
        attackDamage: 0,
        speedBps: 1,
        behavior: 'peaceful',
        tameItem: createVanillaReference('melon_slice'),
        locomotion: 'swim',
        spawnBiomes: ['beach', 'ocean'],
        spawnTime: 'day',
        drops: [createVanillaDrop('bowl', 0, 1)],
    },
    sounds: {
        ambient: 'mob.turtle.ambient',
        hurt: 'mob.turtle.hurt',
        death: 'mob.turtle.death',
        step: 'mob.turtle.step',
    },
};
