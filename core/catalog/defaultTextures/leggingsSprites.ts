import { BLUE, BONE, GOLD, GREEN, ICE, MONOCHROME, OBSIDIAN, PURPLE, RED, STEEL, WOOD } from './colorRamps';
import type { Sprite } from '../sprites/sprite';

export const LEGGINGS_SPRITES = {
    ice: {
        legend: { ...GOLD, ...ICE, ...MONOCHROME },
        grid: `
            ................
            ...3333333333...
            ..3ZZYY**YYYy3..
            ..5HHIIYyIIIi5..
            ..5HIIIIIIIIi5..
            ..5HIIIiiIIIi5..
            ..5HIIi55HIIi5..
            ..5HIIi55HIIi5..
            .5HH*Ii55H*IIi5.
            ..5IHii55IHii5..
            ..5HIIi55HIIi5..
            ..5HIIi55HIIi5..
            ..3ZYYy33ZYYy3..
            ..5IIii55IIii5..
            ...5555..5555...
            ................
        `,
    },
    dragon: {
        legend: { ...RED, ...GOLD, ...OBSIDIAN, ...BONE },
        grid: `
            ................
            ...####33####...
            ..1JKKKZYKKKk1..
            .1QQRRRYyRRRRr1.
            1QQrRrRRRRrRrrr1
            3ZYYYyRrrRZYYyy3
            .%1QRRr11QRRr1%.
            %M%QrRr11QRrr%M%
            %MNZYYr11QZYyMN%
            .%3YYyr11QYyy3%.
            ..1QRRr11QRRr1..
            ..1QrRr11QRrr1..
            ..1QRrr11QrRr1..
            ..3ZYyy33ZYyy3..
            ...3333..3333...
            ................
        `,
    },
    knight: {
        legend: { ...GOLD, ...BLUE, ...WOOD, ...STEEL, ...MONOCHROME },
        grid: `
            ................
            ...9999339999...
            ..9XWWWZYWWWw9..
            ..0TTSABBbSSs0..
            .0TTSSAZYbSSss0.
            .0SsssAYybssss0.
            ..0TSSABBbSSs0..
            ..0TSSsBbTSSs0..
            ..3ZYYy33ZYYy3..
            ..3Y*Yy33Y*Yy3..
            ..0Tyys00Tyys0..
            ..0TSSs00TSSs0..
            ..0TSSs00TSSs0..
            ..0Ssss00Ssss0..
            ...0000..0000...
            ................
        `,
    },
    shadow: {
        legend: { ...GREEN, ...PURPLE, ...OBSIDIAN },
        grid: `
            ................
            ..4444444444....
            .4LGGGGGGGLG4...
            .7UUVVVVVVgGG4..
            .7UVVVVVVVVvGg4.
            .7UVVVvvUVVv4g4.
            .7UVVv77UVVv74..
            7UUVVv77UVVVv7..
            7UVVVv77UVVVv7..
            7VVvvv77VVvvv7..
            .#JKKk##JKKk#...
            .4LGGg44LGGg4...
            .7UVVv77UVVv7...
            .7Vvvv77Vvvv7...
            ..7777..7777....
            ................
        `,
    },
} satisfies Record<string, Sprite>;
