import { createVanillaReference } from '@/core/mod/reference';

import { createNautilusParts } from '../families/nautilus';
import { createVanillaDrop, type MobBase } from '../mobBase';

const PALETTE = {
    shell: '#FFEBCF',
    stripe: '#DB5A32',
    skin: '#FF9E8A',
    dark: '#2B1A22',
    white: '#FFFFFF',
};

const SPIRAL = `
    cccsssssssccc
    ccscccccccscc
    cscccssscccsc
    csccscccsccsc
    csccscscsccsc
    csccscscccscc
    csccsccsssccc
    ccsccsccccccc
    cccsccsssssss
    ccccscccccccc
`;

const CHEEK = `
    ....
    ...D
    ...D
    .s..
    s.s.
`;

const FACE = `
    ......
    WD..WD
    DD..DD
`;

export const nautilusBase: MobBase = {
    categories: ['animal', 'water'],
    legend: {
        c: PALETTE.shell,
        s: PALETTE.stripe,
        D: PALETTE.dark,
        W: PALETTE.white,
    },
    parts: createNautilusParts(PALETTE, { spiral: SPIRAL, face: FACE, cheek: CHEEK }),
    settings: {
        healthHearts: 7.5,
        attackDamage: 3,
        speedBps: 5,
        scale: 1.1,
        behavior: 'tameable',
        tameItem: createVanillaReference('cod'),
        locomotion: 'swim',
        isRideable: true,
        spawnBiomes: ['ocean'],
        spawnTime: 'always',
        drops: [createVanillaDrop('nautilus_shell', 1, 1, 25)],
    },
    sounds: { ambient: 'mob.nautilus.ambient', hurt: 'mob.nautilus.hurt', death: 'mob.nautilus.death' },
};
