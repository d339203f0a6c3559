import { createVanillaDrop, type MobBase } from '../mobBase';

const PALETTE = {
    crust: '#852F26',
    ash: '#55242C',
    lava: '#FF7A1A',
    glow: '#FFD83D',
    white: '#FFFBD9',
};

const JAW_CRACKS = `
    .L....L...L.
    ..L...L.....
`;

const FACE = `
    ....L......L..
    .....L....L...
    .....L........
    .aaa......aaa.
    .LLLaa..aaLLL.
    .LWGGL..LWGGL.
    .LGGGL..LGGGL.
    ..LLL....LLL..
    ..............
    L.....LL.....L
`;

const CRACKS = `
    ..L......L..
    ..L.....L...
    ...L....L...
    ...GL..LG...
    ..L..LL..L..
    .L....L...L.
    .L....L.....
    .....L......
    .....L....L.
    ....LGL..LGL
`;

const FLAME = `
    ___L____
    ___LL__L
    L_LGL_LL
    LLGGGLGL
    LGGWWGGL
`;

export const magmaCubeBase: MobBase = {
    categories: ['monster'],
    legend: {
        a: PALETTE.ash,
        L: PALETTE.lava,
        G: PALETTE.glow,
        W: PALETTE.white,
    },
    parts: [
        {
            name: 'body',
            type: 'body',
            size: [12, 13, 12],
            origin: [-6, 1, -6],
            color: PALETTE.lava,
            bands: [{ from: 'bottom', offset: 2, thickness: 1, color: PALETTE.glow }],
        },
        {
            name: 'jaw',
            type: 'other',
            parent: 'body',
            size: [14, 3, 14],
            origin: [-7, 0, -7],
            color: PALETTE.crust,
            bands: [{ from: 'bottom', thickness: 1, color: PALETTE.ash, isRagged: true }],
            front: JAW_CRACKS,
            side: JAW_CRACKS,
            back: JAW_CRACKS,
        },
        {
            name: 'tooth',
            type: 'other',
            parent: 'jaw',
            size: [2, 1, 1],
            origin: [-5, 3, -7],
            color: PALETTE.crust,
            isPaired: true,
        },
        {
            name: 'crust',
            type: 'other',
            parent: 'body',
            size: [14, 10, 14],
            origin: [-7, 5, -7],
            color: PALETTE.crust,
            bands: [{ from: 'top', thickness: 1, color: PALETTE.ash, isRagged: true }],
            front: FACE,
            side: CRACKS,
            back: CRACKS,
            top: CRACKS,
        },
        {
            name: 'flame',
            type: 'other',
            parent: 'crust',
            size: [8, 5, 1],
            origin: [-4, 15, -1],
            color: PALETTE.lava,
            front: FLAME,
            isExtruded: true,
        },
        {
            name: 'rock',
            type: 'other',
            parent: 'crust',
            size: [3, 2, 3],
            origin: [-6, 14.5, 2],
            color: PALETTE.ash,
            bands: [{ from: 'top', thickness: 1, color: PALETTE.lava }],
        },
    ],
    settings: {
        healthHearts: 8,
        attackDamage: 6,
        speedBps: 3,
        scale: 1.5,
        behavior: 'hostile',
        locomotion: 'hop',
        isFireImmune: true,
        spawnBiomes: ['nether'],
        spawnTime: 'always',
        drops: [createVanillaDrop('magma_cream', 0, 2)],
    },
    sounds: { hurt: 'mob.magmacube.small', death: 'mob.magmacube.small' },
};
