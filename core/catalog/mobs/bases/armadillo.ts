import { createVanillaReference } from '@/core/mod/reference';

import { createQuadrupedLegs } from '../bodyPlans';
import { createVanillaDrop, type MobBase } from '../mobBase';

const PALETTE = {
    shell: '#C4694F',
    seam: '#87402F',
    plate: '#E8996E',
    skin: '#F2B8A0',
    pink: '#E8738C',
    dark: '#1E1A26',
    white: '#FFFFFF',
};

const FACE = `
    ..p..
    WD.DW
    DD.DD
`;

const NOSE = `
    .D.
`;

const INNER_EAR = `
    ..
    .P
    .P
`;

const PLATES_SIDE = `
    ...........
    p..p..p..p.
    .p..p..p..p
    p..p..p..p.
    .p..p..p..p
`;

export const armadilloBase: MobBase = {
    categories: ['animal'],
    legend: { p: PALETTE.plate, P: PALETTE.pink, D: PALETTE.dark, W: PALETTE.white },
    parts: [
        {
            name: 'body',
            type: 'body',
            size: [9, 6, 11],
            origin: [-4.5, 2.5, -5],
            color: PALETTE.shell,
            bands: [
                { from: 'back', offset: 2, thickness: 1, color: PALETTE.seam },
                { from: 'back', offset: 5, thickness: 1, color: PALETTE.seam },
                { from: 'back', offset: 8, thickness: 1, color: PALETTE.seam },
                { from: 'bottom', thickness: 1, color: PALETTE.plate },
            ],
            side: PLATES_SIDE,
        },
        {
            name: 'shell_top',
            type: 'body',
            parent: 'body',
            size: [7, 2, 9],
            origin: [-3.5, 8, -4],
            color: PALETTE.shell,
            bands: [
                { from: 'back', offset: 1, thickness: 1, color: PALETTE.seam },
                { from: 'back', offset: 4, thickness: 1, color: PALETTE.seam },
                { from: 'back', offset: 7, thickness: 1, color: PALETTE.seam },
            ],
        },
        {
            name: 'head',
            type: 'head',
            parent: 'body',
            size: [5, 5, 4],
            origin: [-2.5, 3, -9],
            color: PALETTE.skin,
            bands: [{ from: 'top', thickness: 1, color: PALETTE.shell }],
            front: FACE,
        },
        {
            name: 'snout',
            type: 'other',
            parent: 'head',
            size: [3, 2, 3],
            origin: [-1.5, 3, -12],
            color: PALETTE.skin,
            front: NOSE,
        },
        {
            name: 'ear',
            type: 'other',
            parent: 'head',
            size: [2, 4, 1],
            origin: [-3, 7.5, -7.5],
            rotation: [0, 0, -18],
            color: PALETTE.skin,
            front: INNER_EAR,
            isPaired: true,
        },
        {
            name: 'tail',
            type: 'tail',
            parent: 'body',
            size: [2, 2, 7],
            origin: [-1, 3.5, 5.5],
            rotation: [-12, 0, 0],
            color: PALETTE.shell,
            bands: [
                { from: 'back', offset: 1, thickness: 1, color: PALETTE.seam },
                { from: 'back', offset: 3, thickness: 1, color: PALETTE.seam },
                { from: 'back', offset: 5, thickness: 1, color: PALETTE.seam },
            ],
        },
        ...createQuadrupedLegs({
            size: [2, 3, 2],
            x: -3.5,
            frontZ: -4,
            backZ: 3,
            color: PALETTE.skin,
            bands: [{ from: 'bottom', thickness: 1, color: PALETTE.seam }],
        }),
    ],
    settings: {
        healthHearts: 6,
        attackDamage: 0,
        speedBps: 1,
        scale: 0.9,
        behavior: 'peaceful',
        tameItem: createVanillaReference('spider_eye'),
        spawnBiomes: ['savanna', 'badlands'],
        spawnTime: 'day',
        drops: [createVanillaDrop('leather', 0, 1)],
    },
    sounds: {
        ambient: 'mob.armadillo.ambient',
        hurt: 'mob.armadillo.hurt',
        death: 'mob.armadillo.death',
        step: 'mob.armadillo.step',
    },
};
