import { createSpiderParts } from '../families/spider';
import { createVanillaDrop, type MobBase } from '../mobBase';

const PALETTE = {
    shell: '#1F8F9C',
    leg: '#17596E',
    accent: '#B5F23D',
    eye: '#FF3B4E',
    fang: '#F0FFE6',
};

const FACE = `
    ....aa....
    ll..aa..ll
    .lll..lll.
    .WEEllWEE.
    .EEE..EEE.
    ..........
    E.llllll.E
    ..llllll..
`;

const MARKING = `
    .........
    aa.....aa
    .aaa.aaa.
    ...aaa...
    aa.....aa
    .aaa.aaa.
    ...aaa...
`;

const FLANK = `
    .........
    .........
    .aa...aa.
    .aa.a.aa.
    .........
    ...a...a.
`;

const BRISTLES = `
    .__.__.__
    .__.__.__
    .._.._.._
`;

export const caveSpiderBase: MobBase = {
    categories: ['monster'],
    legend: {
        l: PALETTE.leg,
        a: PALETTE.accent,
        E: PALETTE.eye,
        W: PALETTE.fang,
    },
    parts: [
        ...createSpiderParts(PALETTE, { face: FACE, marking: MARKING, flank: FLANK }),
        {
            name: 'bristles',
            type: 'other',
            parent: 'abdomen',
            size: [1, 3, 9],
            origin: [-4, 17, 3],
            rotation: [0, 0, -15],
            color: PALETTE.accent,
            side: BRISTLES,
            isExtruded: true,
            isPaired: true,
        },
    ],
    settings: {
        healthHearts: 6,
        attackDamage: 2,
        speedBps: 3.9,
        scale: 0.6,
        behavior: 'hostile',
        locomotion: 'climb',
        spawnBiomes: ['caves'],
        spawnTime: 'always',
        drops: [createVanillaDrop('string', 0, 2), createVanillaDrop('spider_eye', 1, 1, 33)],
    },
    sounds: { ambient: 'mob.spider.say', hurt: 'mob.spider.say', death: 'mob.spider.death', step: 'mob.spider.step' },
};
