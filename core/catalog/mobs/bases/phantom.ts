import { createVanillaDrop, type MobBase } from '../mobBase';

const PALETTE = {
    skin: '#4A5FB5',
    membrane: '#6C86DB',
    shade: '#2F3A7D',
    bone: '#E6DFC3',
    eye: '#8CFF3D',
    dark: '#171A38',
};

const SPINE = `
    .bb.
    ....
    .bb.
    ....
    bbbb
    ....
    bbbb
    ....
    bbbb
`;

const RIBS = `
    .......
    b.b.b.b
    b.b.b.b
`;

const FACE = `
    ss....ss
    EEs..sEE
    EEE..EEE
    .DDDDDD.
    .bDbbDb.
`;

const CHEEK = `
    ....ss
    ....EE
    .....E
`;

const INNER_WING = `
    .__.__
    .._...
    s.....
    s.....
    s..s..
    s..s..
    s..s..
    s..s..
`;

const OUTER_WING = `
    _______.
    .___._..
    .._.....
    b.......
    b...s...
    _b..s...
    __b.....
    ___bb...
    _____bbb
`;

const VERTEBRAE = `
    bb
    ..
    bb
    ..
    bb
`;

const TAIL_FIN = `
    b____b
    ..__..
    ......
    _...._
`;

export const phantomBase: MobBase = {
    categories: ['monster', 'flying'],
    legend: {
        s: PALETTE.shade,
        b: PALETTE.bone,
        E: PALETTE.eye,
        D: PALETTE.dark,
    },
    parts: [
        {
            name: 'body',
            type: 'body',
            size: [6, 4, 11],
            origin: [-3, 4.5, -4],
            rotation: [42, 0, 0],
            color: PALETTE.skin,
            bands: [{ from: 'bottom', thickness: 1, color: PALETTE.shade }],
            top: SPINE,
            side: RIBS,
        },
        {
            name: 'head',
            type: 'head',
            parent: 'body',
            size: [8, 5, 6],
            origin: [-4, 4, -9.5],
            rotation: [-38, 0, 0],
            color: PALETTE.skin,
            front: FACE,
            side: CHEEK,
        },
        {
            name: 'wing',
            type: 'wing',
            parent: 'body',
            size: [6, 1, 9],
            origin: [-9, 7, -4],
            rotation: [0, 0, 22],
            color: PALETTE.membrane,
            bands: [{ from: 'front', thickness: 1, color: PALETTE.bone }],
            top: INNER_WING,
            isExtruded: true,
            isPaired: true,
        },
        {
            name: 'wing_tip',
            type: 'wing',
            parent: 'wing',
            size: [8, 1, 9],
            origin: [-17, 7, -4],
            rotation: [0, 0, -10],
            color: PALETTE.membrane,
            top: OUTER_WING,
            isExtruded: true,
            isPaired: true,
        },
        {
            name: 'tail',
            type: 'tail',
            parent: 'body',
            size: [4, 3, 5],
            origin: [-2, 5, 6.5],
            color: PALETTE.skin,
            top: VERTEBRAE,
        },
        {
            name: 'tail_tip',
            type: 'tail',
            parent: 'tail',
            size: [2, 2, 5],
            origin: [-1, 5.5, 11],
            color: PALETTE.skin,
            top: VERTEBRAE,
        },
        {
            name: 'tail_fin',
            type: 'other',
            parent: 'tail_tip',
            size: [6, 1, 4],
            origin: [-3, 6, 15],
            color: PALETTE.membrane,
            top: TAIL_FIN,
            isExtruded: true,
        },
    ],
    settings: {
        healthHearts: 10,
        attackDamage: 6,
        speedBps: 8,
        behavior: 'hostile',
        canFly: true,
        burnsInDaylight: true,
        spawnBiomes: ['plains', 'mountains'],
        spawnTime: 'night',
        drops: [createVanillaDrop('phantom_membrane', 0, 1)],
    },
    sounds: { ambient: 'mob.phantom.idle', hurt: 'mob.phantom.hurt', death: 'mob.phantom.death' },
};
