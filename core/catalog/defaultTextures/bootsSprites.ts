import { BLUE, BONE, GOLD, GREEN, ICE, MONOCHROME, OBSIDIAN, PURPLE, RED, STEEL, WOOD } from './colorRamps';
import type { Sprite } from '../sprites/sprite';

export const BOOTS_SPRITES = {
    ice: {
        legend: { ...GOLD, ...ICE, ...MONOCHROME },
        grid: `
            ................
            ................
            ...5..5..5..5...
            ..5H55H55H55I5..
            ..5HHHI55HHIi5..
            ..3ZYYy33ZYYy3..
            ..5HIIi55HIIi5..
            ..5HIIi55HIIi5..
            ..5H*Ii55H*Ii5..
            ..5HIIi55HIIi5..
            .5HHIIi55HIIIi5.
            5HHIIIi55HIIIIi5
            5HIIIii55IIIIii5
            3YYYYyy33YYYyyy3
            .333333..333333.
            ................
        `,
    },
    dragon: {
        legend: { ...RED, ...GOLD, ...BONE },
        grid: `
            ................
            ................
            .%............%.
            %M%3333..3333%M%
            %MNZYYy33ZYYyMN%
            .%NQRRr11QRRrn%.
            ..1QrRr11QRrr1..
            ..1QRrr11QrRr1..
            ..1QrRr11QRrr1..
            ..1ZYYy33ZYYy1..
            .1QQRRr11QRRRr1.
            1QQRRRr11QRRRRr1
            %MrMrMr11rMrMrM%
            %M%N%N%..%N%N%N%
            .%.%.%....%.%.%.
            ................
        `,
    },
    knight: {
        legend: { ...GOLD, ...BLUE, ...WOOD, ...STEEL },
        grid: `
            ................
            ................
            ....33....33....
            ...3ZY3..3ZY3...
            ..3ZABy33ZABy3..
            ..3YBby33YBby3..
            ..0Tyys00Tyys0..
            ..0TSSs00TSSs0..
            ..0TSSs00TSSs0..
            ...0Sss00TSs0...
            ..0WWYw99WYWw0..
            .0TTSSs00TSSSs0.
            0TTsTSs00TSsTSs0
            0SSsSss00SSsSss0
            .000000..000000.
            ................
        `,
    },
    shadow: {
        legend: { ...GREEN, ...PURPLE, ...OBSIDIAN },
        grid: `
            ................
            ................
            ...7777..7777...
            ..7UUVv77UUVv7..
            ..7VVvv77VVvv7..
            ...#JKk##JKk#...
            ...7UVv77UVv7...
            .4.4LGg44LGg4.4.
            4L47UVv77UVv74G4
            7U77UVv77UVv77v7
            7UVUVVv77UVVVVv7
            .7VVVVv77VVVVv7.
            ..#JKKk##JKKk#..
            ...####..####...
            ................
            ................
        `,
    },
} satisfies Record<string, Sprite>;
