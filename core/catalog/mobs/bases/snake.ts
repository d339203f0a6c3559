import { createVanillaReference } from '@/core/mod/reference';

import { createVanillaDrop, type MobBase } from '../mobBase';

const PALETTE = {
    scales: '#4CC24A',
    pattern: '#23803D',
    belly: '#F7E27A',
    tongue: '#FF4564',
    iris: '#FFD928',
    dark: '#15241A',
    white: '#FFFFFF',
};

const BELLY = `
    bbbb
    bbbb
    .bb.
    bbbb
    .bb.
    bbbb
    .bb.
    bbbb
    .bb.
    bbbb
`;

const HOOD = `
    _........_
    .b......b.
    .bb....bb.
    .bb....bb.
    _.b....b._
    _........_
    __......__
    ___....___
`;

const FACE = `
    pp....pp
    ID....DI
    ID....DI
    ...pp...
    .WDDDDW.
`;

const CHEEK = `
    .....pp
    .....II
    .....II
`;

const DIAMOND = `
    ....
    .pp.
    pbbp
    pbbp
    .pp.
`;

const TONGUE = `
    _._
    _._
    ...
    ._.
`;

export const snakeBase: MobBase = {
    categories: ['animal'],
    legend: {
        p: PALETTE.pattern,
        b: PALETTE.belly,
        I: PALETTE.iris,
        D: PALETTE.dark,
        W: PALETTE.white,
    },
    parts: [
        {
            name: 'body',
            type: 'body',
            size: [4, 4, 8],
            origin: [-2, 0, -4],
            color: PALETTE.scales,
            bands: [
                { from: 'bottom', thickness: 1, color: PALETTE.belly },
                { from: 'front', offset: 4, thickness: 2, color: PALETTE.pattern },
            ],
        },
        {
            name: 'neck',
            type: 'other',
            parent: 'body',
            size: [4, 10, 4],
            origin: [-2, 1, -5.5],
            rotation: [-6, 0, 0],
            color: PALETTE.scales,
            front: BELLY,
        },
        {
            name: 'hood',
            type: 'other',
            parent: 'neck',
            size: [10, 8, 1],
            origin: [-5, 5, -3],
            color: PALETTE.pattern,
            front: HOOD,
            isExtruded: true,
        },
        {
            name: 'head',
            type: 'head',
            parent: 'body',
            size: [8, 5, 7],
            origin: [-4, 10.5, -8.5],
            pivotRatio: [0.5, 0, 0.8],
            color: PALETTE.scales,
            bands: [{ from: 'bottom', thickness: 1, color: PALETTE.belly }],
            front: FACE,
            side: CHEEK,
            top: DIAMOND,
        },
        {
            name: 'tongue',
            type: 'other',
            parent: 'head',
            size: [3, 1, 4],
            origin: [-1.5, 10.5, -12],
            rotation: [15, 0, 0],
            pivotRatio: [0.5, 0.5, 1],
            color: PALETTE.tongue,
            top: TONGUE,
            isExtruded: true,
        },
        {
            name: 'tail',
            type: 'tail',
            parent: 'body',
            size: [4, 4, 8],
            origin: [-2, 0, 2.5],
            rotation: [0, -65, 0],
            color: PALETTE.scales,
            bands: [
                { from: 'bottom', thickness: 1, color: PALETTE.belly },
                { from: 'front', offset: 2, thickness: 2, color: PALETTE.pattern },
                { from: 'front', offset: 6, thickness: 1, color: PALETTE.belly },
            ],
        },
        {
            name: 'tail_middle',
            type: 'tail',
            parent: 'tail',
            size: [3, 3, 8],
            origin: [-1.5, 0, 9.5],
            rotation: [0, 95, 0],
            color: PALETTE.scales,
            bands: [
                { from: 'bottom', thickness: 1, color: PALETTE.belly },
                { from: 'front', offset: 2, thickness: 2, color: PALETTE.pattern },
                { from: 'front', offset: 6, thickness: 1, color: PALETTE.belly },
            ],
        },
        {
            name: 'tail_end',
            type: 'tail',
            parent: 'tail_middle',
            size: [2, 2, 6],
            origin: [-1, 0, 16.5],
            rotation: [0, -70, 0],
            color: PALETTE.scales,
            bands: [{ from: 'front', offset: 2, thickness: 2, color: PALETTE.pattern }],
        },
        {
            name: 'rattle',
            type: 'tail',
            parent: 'tail_end',
            size: [2, 2, 5],
            origin: [-1, 0.5, 21.5],
            rotation: [60, 0, 0],
            color: PALETTE.belly,
            bands: [
                { from: 'back', offset: 1, thickness: 1, color: PALETTE.pattern },
                { from: 'back', offset: 3, thickness: 1, color: PALETTE.pattern },
            ],
        },
    ],
    settings: {
        healthHearts: 5,
        attackDamage: 3,
        speedBps: 2.7,
        scale: 0.9,
        behavior: 'neutral',
        tameItem: createVanillaReference('egg'),
        spawnBiomes: ['jungle', 'desert', 'swamp'],
        spawnTime: 'day',
        drops: [createVanillaDrop('leather', 0, 1)],
    },
    sounds: {
        ambient: 'mob.silverfish.say',
        hurt: 'mob.silverfish.hit',
        death: 'mob.silverfish.kill',
        step: 'mob.silverfish.step',
    },
};
