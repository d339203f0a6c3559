import type { BlockSprites } from './blockSprites';

export const BRICKS_BLOCK: BlockSprites = {
    side: {
        legend: { L: '#E8785A', R: '#CC523E', r: '#A53A34', M: '#E3D3BC' },
        grid: `
            LLLLLLrMLLLLLLrM
            LRRRRRrMLRRRRRrM
            RRrrrrrMRRrrrrrM
            MMMMMMMMMMMMMMMM
            LLrMLLLLLLrMLLLL
            RRrMLRRRRRrMLRRR
            rrrMRRrrrrrMRRrr
            MMMMMMMMMMMMMMMM
            LLLLLLrMLLLLLLrM
            LRRRRRrMLRRRRRrM
            RRrrrrrMRRrrrrrM
            MMMMMMMMMMMMMMMM
            LLrMLLLLLLrMLLLL
            RRrMLRRRRRrMLRRR
            rrrMRRrrrrrMRRrr
            MMMMMMMMMMMMMMMM
        `,
    },
};

export const PLANKS_BLOCK: BlockSprites = {
    side: {
        legend: { L: '#E8B670', W: '#D69D57', w: '#BD8243', k: '#82522B', N: '#66606B' },
        grid: `
            LLLLLLLLLWWWWkLL
            WWwwwWWWWWWNWkWN
            WWWWWWwwwwwwWkWW
            kkkkkkkkkkkkkkkk
            LLWWWWkLLLLLLLLL
            WWWWNWkWNWWwwwWW
            wwwwwWkWWWWWWWWw
            kkkkkkkkkkkkkkkk
            LLLLLLWWWWkLLLLL
            wwWWWWWWNWkWNWWw
            WWWwwwwwwWkWWWWW
            kkkkkkkkkkkkkkkk
            WWWkLLLLLLLLLLLW
            WNWkWNWWwwwWWWWW
            wwWkWWWWWWWWwwww
            kkkkkkkkkkkkkkkk
        `,
    },
};

export const GLASS_BLOCK: BlockSprites = {
    side: {
        legend: { F: '#D6F6FF', f: '#7CC4E8', H: '#FFFFFFCC', g: '#9ADFFF4D' },
        grid: `
            FFFFFFFFFFFFFFFf
            FFggggggggggggFf
            FgggggHggggggggf
            FggggHgggggggggf
            FgggHggggggggggf
            FggHggHggggggggf
            FgHggHgggggggggf
            FgggHggggggggggf
            Fggggggggggggggf
            Fggggggggggggggf
            Fggggggggggggggf
            FggggggggggggHgf
            FgggggggggggHggf
            FggggggggggHgggf
            FFggggggggggggff
            ffffffffffffffff
        `,
    },
};

export const METAL_BLOCK: BlockSprites = {
    side: {
        legend: { T: '#EEF3FA', H: '#D0D9E8', S: '#AEB9CE', s: '#7F8BA8', k: '#59637F' },
        grid: `
            TTTTTTTTTTTTTTTk
            TSSSSSSSSSSSSSSk
            TSTsSSSSSSSSTsSk
            TSskSSSSSSSSskSk
            TSSSsssssssTSSSk
            TSSSsSSHHSSTSSSk
            TSSSsSHHSSHTSSSk
            TSSSsHHSSHSTSSSk
            TSSSsHSSHSSTSSSk
            TSSSsSSHSSSTSSSk
            TSSSsSHSSSSTSSSk
            TSSSTTTTTTTTSSSk
            TSTsSSSSSSSSTsSk
            TSskSSSSSSSSskSk
            TSSSSSSSSSSSSSSk
            kkkkkkkkkkkkkkkk
        `,
    },
};

export const LAMP_BLOCK: BlockSprites = {
    side: {
        legend: { W: '#FFFFFF', E: '#FFF5B8', Y: '#FFDD5C', F: '#FFAE2E', L: '#B5793C', B: '#82502A', b: '#57331C' },
        grid: `
            LLLLLLLLLLLLLLLb
            LEBBBBBBBBBBBBEb
            LBFFBFFYYFFBFFBb
            LBFBFYYYYYYFBFBb
            LBBFYYEEEEYYFBBb
            LBFYYEEEEEEYYFBb
            LBFYEEWWWWEEYFBb
            LBYYEEWWWWEEYYBb
            LBYYEEWWWWEEYYBb
            LBFYEEWWWWEEYFBb
            LBFYYEEEEEEYYFBb
            LBBFYYEEEEYYFBBb
            LBFBFYYYYYYFBFBb
            LBFFBFFYYFFBFFBb
            LEBBBBBBBBBBBBEb
            bbbbbbbbbbbbbbbb
        `,
    },
};
