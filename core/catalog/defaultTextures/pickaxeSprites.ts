import { BONE, GOLD, ICE, MONOCHROME, OBSIDIAN, PINK, PURPLE, RED, STEEL, WOOD } from './colorRamps';
import type { Sprite } from '../sprites/sprite';

export const PICKAXE_SPRITES = {
    crystalPickaxe: {
        legend: { ...GOLD, ...ICE, ...PINK, ...WOOD },
        grid: `
            .....55555......
            ...55HHHHH55.3..
            ..5HHHIIIIHH3Z3.
            .5HIIiiiIIIZY3..
            5HIi5555iiZPYH5.
            .555....59YYIH5.
            ........9XWiIIi5
            .......9XW9iIIi5
            ......9XW9.5IIi5
            .....3XW9..5HIi5
            ....9ZY3...5HIi5
            ...9XW9....5Hi5.
            .33XW9....5HIi5.
            3ZYW9.....5Ii5..
            3Yy3......5i5...
            .33........5....
        `,
    },
    dragonPickaxe: {
        legend: { ...RED, ...GOLD, ...OBSIDIAN, ...BONE, ...MONOCHROME },
        grid: `
            .......%..%.....
            ......1M11M%.%..
            ....11QMQQN1%M%.
            ..%1QQRRRRRQMN%.
            .%MQRRrrrRZYR1..
            %MNrr1111rY@Rr%.
            .%%11...#JrRRNM%
            .......#JK1rRr1.
            ......3JK#1rRr%.
            .....#Yy3.1rRNM%
            ....3JK#..1QRr1.
            ...#Yy3...%Qr1..
            .11JK#...%MRr1..
            1QRK#....%MN%...
            1Rr1.....%M%....
            .11.......%.....
        `,
    },
    powerDrill: {
        legend: { ...RED, ...GOLD, ...STEEL, ...OBSIDIAN },
        grid: `
            ..............0.
            ............00T0
            ..........00TS0.
            ........00T0Ss0.
            ......00T0TS00..
            .....3T0TS0Ss0..
            ....3ZTS0TS00...
            ...3ZZYSs0Ss0...
            ..3ZZYYYSs00....
            ..3ZYRRYYss0....
            ..3ZYRrYYy3.....
            ..#3YYYYy3......
            .#JJKyyy3.......
            #JKKk#33........
            #Kkk#...........
            .###............
        `,
    },
    starPickaxe: {
        legend: { ...GOLD, ...PURPLE, ...PINK, ...MONOCHROME },
        grid: `
            ..........3.....
            .....77773Z3....
            ...77UUUU3ZY333.
            ..7UUVVVZZZYYYy3
            .7UVvvvvvZ*YYy3.
            .7Uv77773ZYYYy3.
            ..77....8Yy3Yy7.
            .......8OP87UVv7
            ......8OP8.7UVv7
            .....8**8..7UVv7
            ....8OP8...7UVv7
            ...8**8....7Uv7.
            .33OP8....7UVv7.
            3ZYP8.....7Vv7..
            3Yy3.......77...
            .33.............
        `,
    },
} satisfies Record<string, Sprite>;
