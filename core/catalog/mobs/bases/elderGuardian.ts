import { createGuardianParts } from '../families/guardian';
import { createVanillaDrop, type MobBase } from '../mobBase';

const PALETTE = {
    scales: '#DBD5BC',
    plate: '#9C9886',
    spike: '#8570D9',
    iris: '#D92E8A',
    dark: '#2B2438',
    white: '#FFFFFF',
};

const FACE = `
    ............
    ............
    ............
    ..DDDDDDDD..
    .DWWIIIIWWD.
    .DWWIDDIWWD.
    .DWWIIIIWWD.
    ..DWWWWWWD..
    ...DDDDDD...
    ............
    ..DWDWWDWD..
`;

const PLATES = `
    ..........
    ....p.....
    ss..p.....
    ss...p..s.
    ....pp....
    ...p..p...
    .......p..
    .s........
    .....ss...
    .....ss...
`;

export const elderGuardianBase: MobBase = {
    categories: ['monster', 'water'],
    legend: {
        p: PALETTE.plate,
        s: PALETTE.spike,
        I: PALETTE.iris,
        D: PALETTE.dark,
        W: PALETTE.white,
    },
    parts: [
        ...createGuardianParts(PALETTE, { face: FACE, plates: PLATES }),
        {
            name: 'brow',
            type: 'other',
            parent: 'body',
            size: [6, 2, 2],
            origin: [-6, 12.5, -7.5],
            rotation: [0, 0, 14],
            color: PALETTE.spike,
            isPaired: true,
        },
    ],
    settings: {
        healthHearts: 40,
        attackDamage: 8,
        speedBps: 3,
        scale: 2.3,
        behavior: 'hostile',
        attackStyle: 'arrow',
        locomotion: 'swim',
        spawnBiomes: ['ocean'],
        spawnTime: 'always',
        spawnRarity: 'rare',
        drops: [createVanillaDrop('prismarine_shard', 0, 2), createVanillaDrop('sponge', 1, 1)],
    },
    sounds: { ambient: 'mob.guardian.land_idle', hurt: 'mob.elderguardian.hit', death: 'mob.elderguardian.death' },
};
