import { BLUE, BONE, FIRE, GOLD, GREEN, ICE, MONOCHROME, PURPLE, RED, STEEL } from './colorRamps';
import type { Sprite } from '../sprites/sprite';

export const HELMET_SPRITES = {
    ice: {
        legend: { ...GOLD, ...ICE, ...MONOCHROME },
        grid: `
            ................
            .......55.......
            ..5...5HH5...5..
            .5H5.55HI55.5I5.
            .5HI5HHHIII5Ii5.
            .5HIHHIIIIIIIi5.
            ..5HHIIZYIIIi5..
            .5HHIIZ**YIIii5.
            .3ZZYYYYYYYYyy3.
            .5HIi55HI55Iii5.
            .5HI555HI555Ii5.
            .5HI555Ii555Ii5.
            .5HII555555IIi5.
            .5IIii5..5Iiii5.
            ..5555....5555..
            ................
        `,
    },
    dragon: {
        legend: { ...RED, ...FIRE, ...GOLD, ...BONE },
        grid: `
            ................
            .%............%.
            %M%....33....%M%
            %M%...1ZY1...%N%
            %MN%.1QZYR1.%MN%
            %MNN1QQRYRR1MNn%
            .%NnQQRRRRRRNn%.
            ..1QQRRRRRRRr1..
            ..1Q11RRRR11r1..
            .1QQFE1RR1EFrr1.
            .1QR1FFRRFF1rr1.
            .1QRRRRQRRRRrr1.
            ..1RrM1111Mrr1..
            ..1RrM%11%Mrr1..
            ..3Yy3....3yy3..
            ...33......33...
        `,
    },
    knight: {
        legend: { ...GOLD, ...BLUE, ...STEEL, ...MONOCHROME },
        grid: `
            .......6666.....
            ......6AAAB6....
            .....6ABBBBb6...
            ....00ZY06Bbb6..
            ...0TTZYSS06b6..
            ..0TTSSSSSs06...
            .0TTSSSSSSSs0...
            .3ZZYYYYYYyy3...
            .3Z@@@@@@@@y3...
            .3ZYYY@@YYyy3...
            .0TSSY@@ySss0...
            .0TS0SYyS0ss0...
            .0TS0STSS0ss0...
            ..0SSSTSsss0....
            ...00Ssss00.....
            .....0000.......
        `,
    },
    shadow: {
        legend: { ...GREEN, ...PURPLE, ...MONOCHROME },
        grid: `
            ........7777....
            ......77UVVv7...
            .....7UUVVv7....
            ....7UUVVVVv7...
            ...7UUVVVVVVv7..
            ..7UUVVvvVVVv7..
            ..7UVVv@@vVVv7..
            .7UUVv@@@@vVVv7.
            .7UVv@@@@@@vVv7.
            .7UV@LL@@LL@Vv7.
            .7UV@@G@@G@@Vv7.
            .7UVv@@@@@@vvv7.
            ..7VVVv@@vVvv7..
            .7UVVVVLGVVvvv7.
            7UVv7vvGgvv7vvv7
            .777.774477.777.
        `,
    },
} satisfies Record<string, Sprite>;
