import { createGhastParts } from '../families/ghast';
import { createVanillaDrop, type MobBase } from '../mobBase';

const PALETTE = {
    skin: '#F4F1F7',
    shade: '#BDB6D1',
    eye: '#FF3B3B',
    tear: '#8FD0FF',
    fire: '#FFA726',
    dark: '#2E2438',
};

const FACE = `
    ............
    ............
    DD........DD
    .DDD....DDD.
    .DEED..DEED.
    .DEED..DEED.
    .T........T.
    .T..DDDD..T.
    ...DDEEDD...
    .T.DEFFED.T.
    ....DDDD....
`;

const FLANK = `
    ..........
    ..........
    ..........
    sss...sss.
    ..........
    .sss...sss
    ..........
    sss...sss.
`;

export const ghastBase: MobBase = {
    categories: ['monster', 'flying'],
    legend: {
        s: PALETTE.shade,
        E: PALETTE.eye,
        T: PALETTE.tear,
        F: PALETTE.fire,
        D: PALETTE.dark,
    },
    parts: createGhastParts(PALETTE, { face: FACE, flank: FLANK }),
    settings: {
        healthHearts: 5,
        attackDamage: 6,
        speedBps: 2,
        scale: 3.5,
        behavior: 'hostile',
        attackStyle: 'fireball',
        canFly: true,
        isFireImmune: true,
        spawnBiomes: ['nether'],
        spawnTime: 'always',
        drops: [createVanillaDrop('ghast_tear', 0, 1), createVanillaDrop('gunpowder', 0, 2)],
    },
    sounds: { ambient: 'mob.ghast.moan', hurt: 'mob.ghast.scream', death: 'mob.ghast.death' },
};
