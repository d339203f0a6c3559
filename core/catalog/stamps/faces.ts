import {
    BLUE,
    BONE,
    FIRE,
    GOLD,
    GREEN,
    MONOCHROME,
    OBSIDIAN,
    PINK,
    PURPLE,
    RED,
    STEEL,
    WOOD,
} from '../defaultTextures/colorRamps';
import type { Sprite } from '../sprites/sprite';

export const FACE_STAMPS = {
    eye: {
        legend: { ...BLUE, ...MONOCHROME },
        grid: `
            *B
            bb
        `,
    },
    bigEye: {
        legend: { ...BLUE, ...STEEL, ...MONOCHROME },
        grid: `
            .**.
            *B@*
            *@@*
            .SS.
        `,
    },
    dragonEye: {
        legend: { ...FIRE, ...MONOCHROME },
        grid: `
            .fFFf.
            fEF@Ff
            fFF@Ff
            .ffff.
        `,
    },
    cyclopsEye: {
        legend: { ...GREEN, ...STEEL, ...MONOCHROME },
        grid: `
            .****.
            **GG**
            *G*@G*
            *G@@g*
            T*gg*S
            .SSSS.
        `,
    },
    friendlyEyes: {
        legend: { ...BLUE, ...MONOCHROME },
        grid: `
            *B..B*
            *b..b*
        `,
    },
    cuteEyes: {
        legend: { ...PURPLE, ...OBSIDIAN, ...MONOCHROME },
        grid: `
            *kk..*kk
            kkk..kkk
            VVU..VVU
        `,
    },
    angryEyes: {
        legend: { ...RED, ...OBSIDIAN, ...MONOCHROME },
        grid: `
            KK....KK
            .KK..KK.
            .*R..R*.
            .**..**.
        `,
    },
    sleepyEyes: {
        legend: OBSIDIAN,
        grid: `
            K.K..K.K
            KKK..KKK
        `,
    },
    glowingEyes: {
        legend: { ...GREEN, ...MONOCHROME },
        grid: `
            G......G
            LLG..GLL
            .L*..*L.
        `,
    },
    sunglasses: {
        legend: { ...BLUE, ...OBSIDIAN },
        grid: `
            KKKKKKKK
            Abb..Abb
            bbb..bbb
        `,
    },
    smile: {
        legend: RED,
        grid: `
            r....r
            .rrrr.
        `,
    },
    grin: {
        legend: { ...RED, ...PINK, ...MONOCHROME },
        grid: `
            r****r
            r1111r
            .rPPr.
        `,
    },
    frown: {
        legend: RED,
        grid: `
            .rrrr.
            r....r
        `,
    },
    tongue: {
        legend: { ...RED, ...PINK },
        grid: `
            rrrrrr
            ..PpP.
            ..OPP.
        `,
    },
    fangs: {
        legend: { ...RED, ...BONE, ...MONOCHROME },
        grid: `
            rrrrrr
            .*..*.
            .N..N.
        `,
    },
    monsterMouth: {
        legend: { ...RED, ...MONOCHROME },
        grid: `
            .rrrrrr.
            r*1**1*r
            r111111r
            r1*11*1r
            .rrrrrr.
        `,
    },
    blush: {
        legend: PINK,
        grid: `
            OP....OP
            PP....PP
        `,
    },
    moustache: {
        legend: WOOD,
        grid: `
            W.WWWW.W
            WWWwwWWw
            .ww..ww.
        `,
    },
    snout: {
        legend: PINK,
        grid: `
            OOOOOP
            O8PP8p
            Pppppp
        `,
    },
    beak: {
        legend: { ...FIRE, ...GOLD },
        grid: `
            ZZYY
            fFFf
            .Ff.
        `,
    },
} satisfies Record<string, Sprite>;
