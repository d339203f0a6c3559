import type { Sprite } from './sprite';

export const LOGO_SPRITE: Sprite = {
    legend: { Y: '#FFC53D', W: '#FFFFFF', N: '#1B2F6B' },
    grid: `
        YY......YY
        YY......YY
        WWWWWWWWWW
        WWWWWWWWWW
        WNNWWWWNNW
        WNNWWWWNNW
        WWWWWWWWWW
        WWWNWWNWWW
        WWWNNNNWWW
        WWWWWWWWWW
    `,
};

export const HEART_SPRITE: Sprite = {
    legend: { H: '#FFD0D6', R: '#FF4D5E', r: '#D12A42', o: '#5C1019' },
    grid: `
        .oo...oo.
        oRRo.oRRo
        RHRRoRRRr
        RRRRRRRRr
        oRRRRRRro
        .oRRRRro.
        ..oRRro..
        ...oRo...
        ....o....
    `,
};
