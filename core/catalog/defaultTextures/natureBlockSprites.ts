import type { BlockSprites } from './blockSprites';
import type { Sprite } from '../sprites/sprite';

export const ORE_BLOCK: BlockSprites = {
    side: {
        legend: {
            T: '#858999',
            S: '#767A8A',
            s: '#686B7C',
            k: '#525566',
            W: '#F0FFFF',
            H: '#9AF7F2',
            C: '#45DDE6',
            c: '#1AA3BD',
        },
        grid: `
            SSssssSSSSssTTss
            SSHWssSSSSssTTss
            SHCCcTTSSsWSSSSS
            SkCckTTSSHCcSSSS
            sskkTTTTSkckSSHT
            ssssTTTTSSSSSScT
            TSSSSWCssSSSSssT
            TSSSSCcssSSSSssT
            TTssTkkTTTsHWSSS
            TTssTTTTTTHCCcSS
            SSSSSSSTTSkCckSS
            SSSSWSSTTSSkkSSS
            TTsHCcssSSSSTTSS
            TTskckssHSSSTWCS
            sSSSSSSScssssCcs
            sSSSSSSSSsssskks
        `,
    },
};

export const CRYSTAL_BLOCK: BlockSprites = {
    side: {
        legend: { W: '#FFFFFF', L: '#E6CCFF', U: '#C79BFB', V: '#AE74F7', v: '#8A52E0', k: '#6232B5' },
        grid: `
            kUUVVvvkkUUWVvvk
            VkUUvvkLVkUUvvkL
            VVkUvkLLVVkUvkLL
            UVVkkLLUUVVkkLLU
            UvvkkUUUUvvkkUUU
            vvkLVkUUvvkLVkUU
            vkLWVVkUvkLLVVkU
            kLWWWVVkkLLVVVVk
            kUUWVvvkkUUVVvvk
            VkUUvvkLVkUUvvkL
            VVkUvkLLVVkUvkLL
            UVVkkLLUUVVkkLLU
            UvvkkUUUUvvkkUUU
            vvkLVkUUvvkLVkUU
            vkLLVVkUvkLWVVkU
            kLLVVVVkkLWWWVVk
        `,
    },
};

export const LAVA_BLOCK: BlockSprites = {
    side: {
        legend: { E: '#FFE873', F: '#FFAE2E', f: '#F0562A', r: '#B02C1E', k: '#661C1A' },
        grid: `
            fFFEFFFFfrkkrfFF
            rrffFFEfrkkkrfEf
            rkrrrfEfrkkkrfEf
            rkkkrfEffrrkrfEf
            rkkrrfEEFffrfFFf
            frrrfEffFEFfEFFF
            EFffEfrrffFEfffF
            fFFEfrrkkrfFfrrr
            rfFFfrrkkrFFrkkk
            rfFEFfrrrrFFrkkk
            rFFfFEffrfFfrkkk
            fEfrffEFffEfrkrr
            FFrrrrfFEFEffrrf
            FfrkkrrfFEFEFFfF
            FfrrrkrfEffffFEE
            EFFffrfEFfrrrfFE
        `,
    },
};

export const GRASS_BLOCK: BlockSprites = {
    top: {
        legend: { L: '#7FD95A', G: '#66C64B', g: '#4FAD45', W: '#FFFFFF', Y: '#FFD23F', F: '#FF9CC6' },
        grid: `
            GGGGLLGGGGGGGGGG
            GGGGLLGGLGGGGGGG
            GggGWLLGLgLLLLLG
            GggWYWLGGLLLLLLG
            LLggWGLLGGLLFGLL
            LLggGGLLGGLLGGLL
            GLgLLLLLLGGGGGGG
            GLgLLLLLLGGGGGGG
            LLggLLGGGGGGGLGG
            LLggLLGGGGGGGLgG
            LggGGggGGggWGGGL
            LggGGggGGgWYWGGL
            LLGFGGggLLGWggGG
            LLGGGGgLLLGGggGG
            gGGLLGGLgggLLGGg
            gGGLLGGGGggLLGGg
        `,
    },
    side: {
        legend: {
            L: '#7FD95A',
            G: '#66C64B',
            g: '#4FAD45',
            E: '#A36D40',
            D: '#935F37',
            d: '#825030',
            k: '#613A25',
            P: '#CDB9A0',
            p: '#AD967E',
        },
        grid: `
            LLLLLLLLLLLLLLLL
            GGGGGGGGGGLLLLGG
            GLLGgLLGGLgLLGgg
            gLLgkgLGggkLLgkk
            kggkDkLLkkDggkdd
            DkkDDDggDDDkkEdd
            DDDdddkkEDDDDDDD
            DDDddddEEDDDDDDD
            DDDDDDDDDDDDDpDD
            DDPpDDDDDDDDDDDD
            DDDDDEEDDDDDDddD
            DDDDDEEDDDDDDddD
            DDDDDDpDDDDDEEDD
            DDDDDDDDDDDPpEDD
            dDDDDDDDDddddDDd
            dDDDDDDDDddddDDd
        `,
    },
    bottom: {
        legend: { E: '#A36D40', D: '#935F37', d: '#825030', P: '#CDB9A0', p: '#AD967E' },
        grid: `
            ddDDDDddDDEEDDDD
            ddDDDDddDDEEDDDD
            DDDpDEEDDEEddDDD
            DDDDDEEDPpEddDDD
            DDDDDDEEDDDDEEdd
            DDDDDDEEDDDDEEdd
            DDDddddEEDDDDDDD
            DDDddddEEDDDDDDD
            DDDDDDDDDDDDDpDD
            DDPpDDDDDDDDDDDD
            DDDDDEEDDDDDDddD
            DDDDDEEDDDDDDddD
            DDDDDDpDDDDDEEDD
            DDDDDDDDDDDPpEDD
            dDDDDDDDDddddDDd
            dDDDDDDDDddddDDd
        `,
    },
};

const LOG_END: Sprite = {
    legend: { W: '#86542C', w: '#6E4224', Y: '#F0C886', X: '#E0B06A', x: '#B98246' },
    grid: `
        WWWwwwWWWwwwWWWw
        WYXXxxxxxxxxXXYw
        WXxxYYYYYYYYxxXw
        wXxYYXXXXXXYYxXW
        wxYYXxxxxxxXYYxW
        wxYXxxYYYYxxXYxW
        WxYXxYXXXXYxXYxw
        WxYXxYXxxXYxXYxw
        WxYXxYXxxXYxXYxw
        wxYXxYXXXXYxXYxW
        wxYXxxYYYYxxXYxW
        wxYYXxxxxxxXYYxW
        WXxYYXXXXXXYYxXw
        WXxxYYYYYYYYxxXw
        WYXXxxxxxxxxXXYw
        wwwWWWwwwWWWwwwW
    `,
};

export const LOG_BLOCK: BlockSprites = {
    top: LOG_END,
    side: {
        legend: { L: '#A06A3A', W: '#86542C', w: '#6E4224', k: '#4F2E1B', X: '#E0B06A', x: '#B98246' },
        grid: `
            WWwkLWwWWWkLWwkL
            WWwkkLWwWWkLWwkL
            WWwkkLWwWWkLWwkL
            WWwkkLWwWWkLWWwk
            WWwkkLWwWWkLWWwk
            WWwkkLWwWWkLWWwk
            LWWwkLWkkkLWWWwk
            LWWwkLkXXkLWWWwk
            LWWwkLkXxkLWWWwk
            LWWwkLkxxkLWWWwk
            LWWwkLWkkkLWWWwk
            LWWwLWwWWkLWWWwk
            LWWwLWwWWWkLWWwk
            LWWwLWwWWWkLWwkL
            LWWwLWwWWWkLWwkL
            LWWwLWwWWWkLWwkL
        `,
    },
    bottom: LOG_END,
};

export const CLOUD_BLOCK: BlockSprites = {
    side: {
        legend: { W: '#FFFFFF', H: '#9FD4FF', c: '#DCEEFF', b: '#C2E0FF' },
        grid: `
            HHHWWWHHHHHHHHHH
            HHWWWWWHHHHHHHHH
            HWWWWWWWWHHHWWHH
            WWWWWWWWWWHWWWWW
            cWWWWWWWWcHHccbH
            HccWWcccbHHHHHHH
            HHbccbbHHHHHHHHH
            HHHHHHHHHHHHHHHH
            HHHHHHHHHHHWWWHH
            HHHHHHHHHHWWWWWH
            WHHHWWHHHWWWWWWW
            WWHWWWWWWWWWWWWW
            WcHHccbHcWWWWWWW
            bHHHHHHHHccWWccc
            HHHHHHHHHHbccbbH
            HHHHHHHHHHHHHHHH
        `,
    },
};
