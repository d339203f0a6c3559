import { createGuardianParts } from '../families/guardian';
import { createVanillaDrop, type MobBase } from '../mobBase';

const PALETTE = {
    scales: '#4DB8A4',
    plate: '#2B8078',
    spike: '#FF8A33',
    iris: '#E8333F',
    dark: '#162B30',
    white: '#FFFBEB',
};

const FACE = `
    ............
    ............
    .pp......pp.
    ..pppppppp..
    ..WWWWWWWW..
    .WWWIIIIWWW.
    .WWWIDDIWWW.
    ..WWIIIIWW..
    ...WWWWWW...
    s..........s
    ss..DDDD..ss
`;

const PLATES = `
    ..........
    ..........
    .ppp..ppp.
    .ps....sp.
    .p......p.
    ....ss....
    ....ss....
    .p......p.
    .ps....sp.
    .ppp..ppp.
`;

export const guardianBase: MobBase = {
    categories: ['monster', 'water'],
    legend: {
        p: PALETTE.plate,
        s: PALETTE.spike,
        I: PALETTE.iris,
        D: PALETTE.dark,
        W: PALETTE.white,
    },
    parts: createGuardianParts(PALETTE, { face: FACE, plates: PLATES }),
    settings: {
        healthHearts: 15,
        attackDamage: 6,
        speedBps: 4,
        behavior: 'hostile',
        attackStyle: 'arrow',
        locomotion: 'swim',
        spawnBiomes: ['ocean'],
        spawnTime: 'always',
        drops: [createVanillaDrop('prismarine_shard', 0, 2), createVanillaDrop('cod', 0, 1)],
    },
    sounds: { ambient: 'mob.guardian.land_idle', hurt: 'mob.guardian.land_hit', death: 'mob.guardian.land_death' },
};
