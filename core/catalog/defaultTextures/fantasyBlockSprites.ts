import type { BlockSprites } from './blockSprites';

export const CANDY_BLOCK: BlockSprites = {
    side: {
        legend: { W: '#FFFFFF', w: '#FFE0EC', O: '#FF9CBF', P: '#FF4F87', p: '#DB2E68' },
        grid: `
            OPPpwWWWOPPpwWWW
            PPpwWWWOPPpwWWWO
            PpwWWWOPPpwWWWOP
            pwWWWOPPpwWWWOPP
            wWWWOPPpwWWWOPPp
            WWWOPPpwWWWOPPpw
            WWOPPpwWWWOPPpwW
            WOPPpwWWWOPPpwWW
            OPPpwWWWOPPpwWWW
            PPpwWWWOPPpwWWWO
            PpwWWWOPPpwWWWOP
            pwWWWOPPpwWWWOPP
            wWWWOPPpwWWWOPPp
            WWWOPPpwWWWOPPpw
            WWOPPpwWWWOPPpwW
            WOPPpwWWWOPPpwWW
        `,
    },
};

export const LUCKY_BLOCK: BlockSprites = {
    side: {
        legend: { Z: '#FFEE94', Y: '#E89B1C', y: '#A8650F', V: '#FFC935', v: '#B86E12', W: '#FFFFFF' },
        grid: `
            ZZZZZZZZZZZZZZZy
            ZYYYYYYYYYYYYYYy
            ZYYVVVVVVVVVVYYy
            ZYVVVVWWWWVVVVYy
            ZYVVVWWvvWWVVVYy
            ZYVZVWWvVWWvVVYy
            ZYVVVVvvVWWvVVYy
            ZYVVVVVVWWvvVVYy
            ZYVVVVVWWvvVVVYy
            ZYVZVVVWWvVVVVYy
            ZYVVVVVVvvVVZVYy
            ZYVVVVVWWVVVVVYy
            ZYVVVVVWWvVVVVYy
            ZYYVVVVVvvVVVYYy
            ZYYYYYYYYYYYYYYy
            yyyyyyyyyyyyyyyy
        `,
    },
};

export const RAINBOW_BLOCK: BlockSprites = {
    side: {
        legend: {
            R: '#F5484A',
            O: '#FF9433',
            Y: '#FFDD40',
            G: '#5FCE4E',
            C: '#45D0EB',
            B: '#3F74F0',
            V: '#9A5CF0',
            P: '#FF73B8',
        },
        grid: `
            RRRRRROOOORRRRRR
            RRROOOOOOOOOORRR
            OOOOOOYYYYOOOOOO
            OOOYYYYYYYYYYOOO
            YYYYYYGGGGYYYYYY
            YYYGGGGGGGGGGYYY
            GGGGGGCCCCGGGGGG
            GGGCCCCCCCCCCGGG
            CCCCCCBBBBCCCCCC
            CCCBBBBBBBBBBCCC
            BBBBBBVVVVBBBBBB
            BBBVVVVVVVVVVBBB
            VVVVVVPPPPVVVVVV
            VVVPPPPPPPPPPVVV
            PPPPPPRRRRPPPPPP
            PPPRRRRRRRRRRPPP
        `,
    },
};
