import { BLUE, BONE, FIRE, GOLD, GREEN, ICE, MONOCHROME, PINK, RED } from '../defaultTextures/colorRamps';
import type { Sprite } from '../sprites/sprite';

export const SHAPE_STAMPS = {
    heart: {
        legend: { ...RED, ...MONOCHROME },
        grid: `
            .RR.RR.
            R*QRRRr
            RQRRRRr
            .RRRRr.
            ..RRr..
            ...r...
        `,
    },
    smallHeart: {
        legend: PINK,
        grid: `
            OP.PP
            PPPPp
            .PPp.
            ..p..
        `,
    },
    star: {
        legend: { ...GOLD, ...MONOCHROME },
        grid: `
            ...Z...
            ..ZZY..
            ZZZ*YYy
            .ZYYYy.
            ..YYY..
            .YYyYy.
            .Y...y.
        `,
    },
    sparkle: {
        legend: { ...ICE, ...MONOCHROME },
        grid: `
            ..I..
            ..H..
            IH*HI
            ..H..
            ..I..
        `,
    },
    flame: {
        legend: FIRE,
        grid: `
            ...f..
            ..ff..
            ..fFf.
            f.fFff
            ffFFFf
            fFEEFf
            fFEEFf
            .fFFf.
        `,
    },
    gem: {
        legend: { ...ICE, ...MONOCHROME },
        grid: `
            .HHIIi.
            H*HIIii
            IIHIiii
            .IHIii.
            ..IIi..
            ...i...
        `,
    },
    skull: {
        legend: { ...BONE, ...MONOCHROME },
        grid: `
            .MMMMMN.
            MMMMMMMN
            M@@MM@@N
            M@@MM@@N
            NMMnnMNn
            .MMMMMN.
            .M.MN.N.
        `,
    },
    lightning: {
        legend: GOLD,
        grid: `
            ...ZZY
            ..ZZY.
            .ZZY..
            ZZYYYy
            ..ZYy.
            .ZYy..
            .Yy...
            Y.....
        `,
    },
    crown: {
        legend: { ...RED, ...GOLD, ...BLUE },
        grid: `
            Z..Z..Y
            ZY.Z.Yy
            ZYZYYYy
            ZBYRYBy
            Yyyyyyy
        `,
    },
    flower: {
        legend: { ...GOLD, ...GREEN, ...PINK },
        grid: `
            ..OOP..
            .OOPPP.
            .OPZPp.
            .PPPPp.
            ..Ppp..
            LG.G.LG
            .GgGGg.
            ...g...
        `,
    },
    moon: {
        legend: GOLD,
        grid: `
            ..ZZZ.
            .ZZY..
            ZZY...
            ZZY...
            ZZYY..
            .YYYYy
            ..yyy.
        `,
    },
    leaf: {
        legend: GREEN,
        grid: `
            ...LLG
            .LLGLg
            .LGLGg
            LGLGg.
            .Lggg.
            g.....
        `,
    },
    snowflake: {
        legend: { ...ICE, ...MONOCHROME },
        grid: `
            .I.H.I.
            II.H.II
            ..HHH..
            HHH*HHH
            ..HHH..
            II.H.II
            .I.H.I.
        `,
    },
    waterDrop: {
        legend: { ...BLUE, ...MONOCHROME },
        grid: `
            ..A..
            ..A..
            .ABB.
            A*BBb
            AABBb
            BBBbb
            .bbb.
        `,
    },
    paw: {
        legend: PINK,
        grid: `
            ..P.P..
            ..P.P..
            P.....P
            P.OPP.p
            .OPPPp.
            .PPppp.
        `,
    },
    bow: {
        legend: { ...RED, ...GOLD },
        grid: `
            QR...RR
            QRRYRRr
            RRrYrRr
            Rr...rr
        `,
    },
} satisfies Record<string, Sprite>;
