import { createVanillaDrop, type MobBase } from '../mobBase';

const PALETTE = {
    shell: '#A765C9',
    trim: '#6F3B96',
    light: '#D9A3F0',
    skin: '#F3EFA6',
    dark: '#2A1838',
    white: '#FFFFFF',
};

const STUDS = `
    ............
    l.ll.ll.ll.l
    l.ll.ll.ll.l
`;

const FACE = `
    ........
    ........
    .WD..WD.
    .DD..DD.
    ........
    ...DD...
    ...DD...
`;

const LID_PATTERN = `
    ............
    ............
    .lll.tt.lll.
    .l...tt...l.
    .l.tttttt.l.
`;

const SPIRAL = `
    ..........
    ..........
    tttttttttt
    t........t
    t.tttttt.t
    t.t....t.t
    t.t.tt.t.t
    t.t.t..t.t
    t.t.tttt.t
    t.t......t
    t.tttttttt
`;

export const shulkerBase: MobBase = {
    categories: ['monster'],
    legend: {
        t: PALETTE.trim,
        l: PALETTE.light,
        D: PALETTE.dark,
        W: PALETTE.white,
    },
    parts: [
        {
            name: 'body',
            type: 'body',
            size: [14, 5, 14],
            origin: [-7, 0, -7],
            color: PALETTE.shell,
            bands: [
                { from: 'top', thickness: 1, color: PALETTE.trim },
                { from: 'bottom', thickness: 1, color: PALETTE.trim },
            ],
            front: STUDS,
            side: STUDS,
            back: STUDS,
        },
        {
            name: 'head',
            type: 'head',
            parent: 'body',
            size: [8, 8, 8],
            origin: [-4, 5, -5],
            color: PALETTE.skin,
            front: FACE,
        },
        { name: 'hinge', type: 'other', parent: 'body', size: [8, 6, 2], origin: [-4, 5, 4.5], color: PALETTE.trim },
        {
            name: 'lid',
            type: 'other',
            parent: 'body',
            size: [14, 6, 14],
            origin: [-7, 10, -7],
            rotation: [-14, 0, 0],
            pivotRatio: [0.5, 0, 1],
            color: PALETTE.shell,
            bands: [
                { from: 'bottom', thickness: 1, color: PALETTE.trim },
                { from: 'top', thickness: 1, color: PALETTE.light },
            ],
            front: LID_PATTERN,
            side: LID_PATTERN,
            back: LID_PATTERN,
            top: SPIRAL,
        },
        {
            name: 'clasp',
            type: 'other',
            parent: 'lid',
            size: [2, 2, 2],
            origin: [-7, 8, -7],
            color: PALETTE.trim,
            isPaired: true,
        },
    ],
    settings: {
        healthHearts: 15,
        attackDamage: 4,
        speedBps: 0,
        behavior: 'hostile',
        attackStyle: 'arrow',
        isFireImmune: true,
        spawnBiomes: ['end'],
        spawnTime: 'always',
        drops: [createVanillaDrop('shulker_shell', 1, 1, 50)],
    },
    sounds: { ambient: 'mob.shulker.ambient', hurt: 'mob.shulker.hurt', death: 'mob.shulker.death' },
};
