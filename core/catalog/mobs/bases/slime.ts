import { createVanillaDrop, type MobBase } from '../mobBase';

const PALETTE = {
    jelly: '#5FDB6E',
    light: '#A3F59B',
    goo: '#36B25A',
    cheek: '#FF9FA8',
    dark: '#14391F',
    white: '#FFFFFF',
};

const FACE = `
    ..............
    .WW...........
    .W............
    ..WDD....WDD..
    ..DDD....DDD..
    ..DDD....DDD..
    .CC........CC.
    .....D..D.....
    ......DD......
`;

const BUBBLES = `
    .l.....l..
    .l........
    ..........
    ......ll..
    .gg...ll..
    .gg.......
    ........g.
    ....l.....
`;

const SHINE = `
    ..........
    .......W..
    ..........
    ..........
    ..........
    ..........
    ..........
    ..........
    W.........
    W.........
    WWW.......
`;

export const slimeBase: MobBase = {
    categories: ['monster'],
    legend: {
        l: PALETTE.light,
        g: PALETTE.goo,
        C: PALETTE.cheek,
        D: PALETTE.dark,
        W: PALETTE.white,
    },
    parts: [
        {
            name: 'body',
            type: 'body',
            size: [14, 12, 14],
            origin: [-7, 0, -7],
            color: PALETTE.jelly,
            bands: [
                { from: 'top', thickness: 1, color: PALETTE.light, isRagged: true },
                { from: 'bottom', thickness: 2, color: PALETTE.goo, isRagged: true },
            ],
            front: FACE,
            side: BUBBLES,
            back: BUBBLES,
        },
        {
            name: 'crown',
            type: 'other',
            parent: 'body',
            size: [12, 1, 12],
            origin: [-6, 12, -6],
            color: PALETTE.light,
            top: SHINE,
        },
        {
            name: 'front_puddle',
            type: 'other',
            parent: 'body',
            size: [6, 1, 3],
            origin: [0, 0, -9.5],
            color: PALETTE.goo,
        },
        {
            name: 'side_puddle',
            type: 'other',
            parent: 'body',
            size: [3, 2, 6],
            origin: [-9, 0, -3],
            color: PALETTE.goo,
            isPaired: true,
        },
        {
            name: 'back_puddle',
            type: 'other',
            parent: 'body',
            size: [7, 1, 3],
            origin: [-5, 0, 6.5],
            color: PALETTE.goo,
        },
    ],
    settings: {
        healthHearts: 8,
        attackDamage: 4,
        speedBps: 2.5,
        scale: 1.5,
        behavior: 'hostile',
        locomotion: 'hop',
        spawnBiomes: ['swamp', 'caves'],
        spawnTime: 'night',
        drops: [createVanillaDrop('slime_ball', 1, 3)],
    },
    sounds: { hurt: 'mob.slime.small', death: 'mob.slime.small' },
};
