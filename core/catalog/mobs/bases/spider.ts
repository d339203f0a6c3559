import { createSpiderParts } from '../families/spider';
import { createVanillaDrop, type MobBase } from '../mobBase';

const PALETTE = {
    shell: '#6A4FA3',
    leg: '#483775',
    accent: '#FF9130',
    eye: '#FF3B4E',
    fang: '#FFF4E0',
};

const FACE = `
    ..........
    .E..EE..E.
    .ll....ll.
    .WEE..WEE.
    .EEE..EEE.
    .EEE..EEE.
    ..........
    ..llllll..
`;

const MARKING = `
    .......
    ...a...
    ..aaa..
    .aalaa.
    aalllaa
    .aalaa.
    ..aaa..
    ...a...
`;

const FLANK = `
    .........
    .........
    .a..a..a.
    aa.aa.aa.
    a..a..a..
`;

export const spiderBase: MobBase = {
    categories: ['monster'],
    legend: {
        l: PALETTE.leg,
        a: PALETTE.accent,
        E: PALETTE.eye,
        W: PALETTE.fang,
    },
    parts: createSpiderParts(PALETTE, { face: FACE, marking: MARKING, flank: FLANK }),
    settings: {
        healthHearts: 8,
        attackDamage: 2,
        speedBps: 3.9,
        behavior: 'hostile',
        locomotion: 'climb',
        spawnBiomes: ['plains', 'forest', 'caves'],
        spawnTime: 'night',
        drops: [createVanillaDrop('string', 0, 2), createVanillaDrop('spider_eye', 1, 1, 33)],
    },
    sounds: { ambient: 'mob.spider.say', hurt: 'mob.spider.say', death: 'mob.spider.death', step: 'mob.spider.step' },
};
