import { createVanillaReference } from '@/core/mod/reference';

import { createNautilusParts } from '../families/nautilus';
import { createVanillaDrop, type MobBase } from '../mobBase';

const PALETTE = {
    shell: '#A9B58F',
    stripe: '#4A6B52',
    skin: '#62BF5A',
    coral: '#FF6FA8',
    sponge: '#FFCB3D',
    eye: '#7DFFF2',
    dark: '#1A2622',
};

const SPIRAL = `
    cggsssssssDcc
    cgscccccccDcc
    cscccssscDcsc
    csccscccsccsc
    csccscscsccsc
    DDccscscccscc
    csDcsccsssccg
    ccsccscccccgg
    cggsccsssssss
    cgggscccccccc
`;

const CHEEK = `
    ..DD
    ...E
    ...E
    .s..
    s.s.
`;

const CORAL = `
    __._.
    ._._.
    ._...
    ...__
    __.__
`;

const FACE = `
    DD..DD
    ED..DE
    EE..EE
`;

export const zombieNautilusBase: MobBase = {
    categories: ['monster', 'water'],
    legend: {
        c: PALETTE.shell,
        s: PALETTE.stripe,
        g: PALETTE.skin,
        E: PALETTE.eye,
        D: PALETTE.dark,
    },
    parts: [
        ...createNautilusParts(PALETTE, { spiral: SPIRAL, face: FACE, cheek: CHEEK }),
        {
            name: 'coral',
            type: 'other',
            parent: 'shell_top',
            size: [1, 5, 5],
            origin: [-2, 14, 1],
            color: PALETTE.coral,
            side: CORAL,
            isExtruded: true,
        },
        {
            name: 'sponge',
            type: 'other',
            parent: 'shell_top',
            size: [2, 3, 2],
            origin: [0.5, 14, -1.5],
            color: PALETTE.sponge,
        },
    ],
    settings: {
        healthHearts: 7.5,
        attackDamage: 3,
        speedBps: 5.5,
        scale: 1.1,
        behavior: 'tameable',
        tameItem: createVanillaReference('cod'),
        locomotion: 'swim',
        isRideable: true,
        burnsInDaylight: true,
        spawnBiomes: ['ocean'],
        spawnTime: 'night',
        spawnRarity: 'rare',
        drops: [createVanillaDrop('rotten_flesh', 0, 3)],
    },
    sounds: {
        ambient: 'mob.zombie_nautilus.ambient',
        hurt: 'mob.zombie_nautilus.hurt',
        death: 'mob.zombie_nautilus.death',
    },
};
