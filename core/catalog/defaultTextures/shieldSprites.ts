import { BLUE, BONE, FIRE, GOLD, MONOCHROME, OBSIDIAN, PURPLE, RED, STEEL, WOOD } from './colorRamps';
import type { Sprite } from '../sprites/sprite';

export const SHIELD_SPRITES = {
    knightShield: {
        legend: { ...GOLD, ...BLUE, ...STEEL },
        grid: `
            ..000000000000..
            .0TTTTTTTTTTTS0.
            .0TAAABZYBBBbs0.
            .0TAABBZYBBBbs0.
            .0TABBBZYBBBbs0.
            .0TZZZZZYYYYys0.
            .0TYYYYYYyyyys0.
            .0TABBBZYBBbbs0.
            .0TABBBZYBBbbs0.
            .0SSBBBZYBBbss0.
            ..0TBBBZYBbbs0..
            ..0SSBBZYbbss0..
            ...0SSBYybss0...
            ....0SSbbss0....
            .....00ss00.....
            .......00.......
        `,
    },
    vikingShield: {
        legend: { ...RED, ...WOOD, ...STEEL, ...MONOCHROME },
        grid: `
            .....000000.....
            ...00TTTTTS00...
            ..0TTXwQRwWSS0..
            .0TXXWwQRwWWWs0.
            .0TXWWwQRwWWws0.
            0TXwWWwQRwWWwWs0
            0TXwWWsTSswWwws0
            0TQQQQT*SSsRRrs0
            0TRRRRSSSssrrrs0
            0TXwWWwssswWwws0
            0SWwWWwRrwWWwws0
            .0SWWWwRrwWWws0.
            .0SWWWwRrwWwws0.
            ..0ssWwRrwwss0..
            ...00ssssss00...
            .....000000.....
        `,
    },
    skullShield: {
        legend: { ...RED, ...PURPLE, ...OBSIDIAN, ...BONE, ...MONOCHROME },
        grid: `
            .7.....77.....7.
            7U77.77UV77.77V7
            7UUU7UUVVVV7VVv7
            .7UVUVKKKKVVVv7.
            .7UKKKMMMMKKkv7.
            .7UKKMMMMMNKkv7.
            .7UKMMMMMMMNkv7.
            7UUKM@@MM@@Nkvv7
            .7UKM@RMMR@Nkv7.
            .7UKMMMnnMNNkv7.
            .7VVKKMMMNKkvv7.
            ..7VVKM@M@kvv7..
            ...7VVKKkkvv7...
            ....77Vvvv77....
            ......7vv7......
            .......77.......
        `,
    },
    sunShield: {
        legend: { ...RED, ...FIRE, ...GOLD, ...MONOCHROME },
        grid: `
            .......22.......
            ..22..2EF2..22..
            .2EF22EFFf22Ff2.
            .2FFFFZZZYFFff2.
            ..2FZZZYYYYYf2..
            ..2FZZYYYYYyf2..
            .2EZZYYQRYYYyf2.
            2EFZYYQ*RRYYyff2
            2FFZYYRRRrYYyff2
            .2fYYYYrrYYyyf2.
            ..2FYYYYYYyyf2..
            ..2FYyYYYyyyf2..
            .2FFffyyyyffff2.
            .2Ff22ffff22ff2.
            ..22..2ff2..22..
            .......22.......
        `,
    },
} satisfies Record<string, Sprite>;
