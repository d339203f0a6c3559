import { createHumanoidParts } from '../bodyPlans';
import { createVanillaDrop, type MobBase } from '../mobBase';

const PALETTE = {
    skin: '#74B84C',
    hair: '#2F6B2F',
    shirt: '#7B45C9',
    trousers: '#4A4560',
    leather: '#6B4423',
    gold: '#FFD23F',
    dark: '#1E1A26',
    white: '#F7F3E3',
};

const FACE = `
    hhhhhhhh
    hh.hhh.h
    h.......
    .DD..DD.
    .DG..GD.
    ........
    ..DWDD..
    ..DDDW..
`;

const SHIRT = `
    ..ssss..
    ...ss...
    ........
    ........
    ......s.
    .s...ss.
    .ss.....
    ........
    ........
    ........
    lllGGlll
`;

export const zombieBase: MobBase = {
    categories: ['monster'],
    legend: {
        h: PALETTE.hair,
        s: PALETTE.skin,
        l: PALETTE.leather,
        G: PALETTE.gold,
        D: PALETTE.dark,
        W: PALETTE.white,
    },
    parts: createHumanoidParts({
        head: {
            color: PALETTE.skin,
            bands: [
                { from: 'top', thickness: 2, color: PALETTE.hair, isRagged: true },
                { from: 'back', thickness: 1, color: PALETTE.hair, isRagged: true },
            ],
            front: FACE,
        },
        body: {
            color: PALETTE.shirt,
            bands: [
                { from: 'bottom', thickness: 1, color: PALETTE.trousers },
                { from: 'bottom', offset: 1, thickness: 1, color: PALETTE.leather },
            ],
            front: SHIRT,
        },
        arm: {
            color: PALETTE.skin,
            rotation: [-78, 0, 0],
            bands: [{ from: 'top', thickness: 4, color: PALETTE.shirt, isRagged: true }],
        },
        leg: {
            color: PALETTE.trousers,
            bands: [{ from: 'bottom', thickness: 2, color: PALETTE.leather, isRagged: true }],
        },
    }),
    settings: {
        healthHearts: 10,
        attackDamage: 3,
        speedBps: 2.3,
        behavior: 'hostile',
        burnsInDaylight: true,
        spawnBiomes: ['plains', 'forest', 'caves'],
        spawnTime: 'night',
        drops: [createVanillaDrop('rotten_flesh', 0, 2)],
    },
    sounds: { ambient: 'mob.zombie.say', hurt: 'mob.zombie.hurt', death: 'mob.zombie.death', step: 'mob.zombie.step' },
};
