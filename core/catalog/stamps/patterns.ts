import {
    BONE,
    FIRE,
    GOLD,
    GREEN,
    ICE,
    MONOCHROME,
    OBSIDIAN,
    PINK,
    PURPLE,
    RED,
    WOOD,
} from '../defaultTextures/colorRamps';
import type { Sprite } from '../sprites/sprite';

export const PATTERN_STAMPS = {
    stripes: {
        legend: { ...RED, ...MONOCHROME },
        grid: `
            RR**RR**
            R**RR**R
            **RR**RR
            *RR**RR*
            RR**RR**
            R**RR**R
            **RR**RR
            *RR**RR*
        `,
    },
    tigerStripes: {
        legend: { ...FIRE, ...OBSIDIAN },
        grid: `
            kkkFFFFF
            FFkkkFFF
            FFFFFFkk
            FFFFkkkF
            kkFFFFFF
            FkkkFFFF
            FFFFFkkk
            FFFkkkFF
        `,
    },
    spots: {
        legend: WOOD,
        grid: `
            .WW.....
            WXXw..Ww
            WXww..ww
            .ww.....
            ....WW..
            W..WXXw.
            ...WXww.
            .w..ww..
        `,
    },
    checker: {
        legend: { ...OBSIDIAN, ...MONOCHROME },
        grid: `
            **kk**kk
            **kk**kk
            kk**kk**
            kk**kk**
            **kk**kk
            **kk**kk
            kk**kk**
            kk**kk**
        `,
    },
    scales: {
        legend: GREEN,
        grid: `
            4LLG4LLG
            4LGG4LGG
            4GGg4GGg
            g4g4g4g4
            LG4LLG4L
            GG4LGG4L
            Gg4GGg4G
            g4g4g4g4
        `,
    },
    zigzag: {
        legend: { ...FIRE, ...GOLD },
        grid: `
            Y...Y...
            YY.YYY.Y
            .YYY.YYY
            ..Y...Y.
            f...f...
            ff.fff.f
            .fff.fff
            ..f...f.
        `,
    },
    dots: {
        legend: { ...GOLD, ...GREEN, ...ICE, ...PINK },
        grid: `
            OP..HI..
            Pp..Ii..
            ........
            ........
            ..ZY..LG
            ..Yy..Gg
        `,
    },
    rainbow: {
        legend: { ...RED, ...FIRE, ...GOLD, ...GREEN, ...ICE, ...PURPLE },
        grid: `
            RRRRRRRR
            FFFFFFFF
            ZZZZZZZZ
            GGGGGGGG
            IIIIIIII
            VVVVVVVV
        `,
    },
    stitches: {
        legend: { ...RED, ...BONE },
        grid: `
            .N..N..N
            rMrrMrrM
            .N..N..N
        `,
    },
    camouflage: {
        legend: { ...GREEN, ...WOOD, ...BONE },
        grid: `
            ggGGGwwg
            gGGNGGww
            wGNNNggw
            wwGNgggG
            gwwGGgGG
            ggGGwwGN
            NgGwwwNN
            NNggwGGg
        `,
    },
} satisfies Record<string, Sprite>;
