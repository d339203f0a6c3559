import { createSword, equipItem } from '../families/heldItems';
import { createPiglinParts } from '../families/piglin';
import { createVanillaDrop, type MobBase } from '../mobBase';

const PALETTE = {
    skin: '#F29C9C',
    snout: '#DB6F80',
    rot: '#62AD45',
    bone: '#F3EDD8',
    leather: '#7D4E2A',
    gold: '#FFCE31',
    dark: '#2E1C22',
};

const FACE = `
    bbbbrr....
    bbbbbr....
    bDDDbrDW..
    bDGDrrDW..
    bbbbr.....
    rbbr......
    .rr.....r.
    ........rr
`;

const HEAD_TOP = `
    ..........
    ..........
    rr........
    brr.......
    bbrr......
    bbbr......
    bbbrr.....
    bbbbr.....
`;

const RIBS = `
    ........
    ...rrrr.
    ..rbbbbr
    ..rDDDDr
    .rrbbbbr
    ..rDDDr.
    ..rbbbr.
    ...rrr..
`;

const ROT_PATCH = `
    ....
    ....
    .rr.
    rrrr
    rbbr
    .rr.
    ..r.
`;

export const zombifiedPiglinBase: MobBase = {
    categories: ['monster'],
    legend: { r: PALETTE.rot, b: PALETTE.bone, G: PALETTE.gold, W: PALETTE.bone, D: PALETTE.dark },
    parts: equipItem(
        createSword(PALETTE.gold, PALETTE.leather),
        createPiglinParts({
            snoutColor: PALETTE.snout,
            tuskColor: PALETTE.bone,
            head: { color: PALETTE.skin, front: FACE, top: HEAD_TOP, back: ROT_PATCH },
            body: {
                color: PALETTE.skin,
                bands: [
                    { from: 'bottom', thickness: 2, color: PALETTE.leather },
                    { from: 'bottom', offset: 2, thickness: 1, color: PALETTE.gold },
                ],
                front: RIBS,
                back: ROT_PATCH,
            },
            arm: {
                color: PALETTE.skin,
                rotation: [-12, 0, 6],
                bands: [{ from: 'bottom', thickness: 2, color: PALETTE.rot, isRagged: true }],
                side: ROT_PATCH,
            },
            leg: {
                color: PALETTE.skin,
                bands: [
                    { from: 'top', thickness: 3, color: PALETTE.leather, isRagged: true },
                    { from: 'bottom', thickness: 4, color: PALETTE.rot, isRagged: true },
                    { from: 'bottom', thickness: 2, color: PALETTE.bone },
                ],
            },
        }),
    ),
    settings: {
        healthHearts: 10,
        attackDamage: 5,
        speedBps: 5.1,
        behavior: 'neutral',
        isFireImmune: true,
        spawnBiomes: ['nether'],
        spawnTime: 'always',
        drops: [createVanillaDrop('rotten_flesh', 0, 1), createVanillaDrop('gold_nugget', 0, 2)],
    },
    sounds: { ambient: 'mob.zombiepig.zpig', hurt: 'mob.zombiepig.zpighurt', death: 'mob.zombiepig.zpigdeath' },
};
