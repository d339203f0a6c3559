import { createVanillaLootEntry } from '@/core/mod/structure/loot';

import type { StructureTemplate } from '../structureTemplate';

/** The guard on the second floor has the key to the ladder that leads to the boss and the treasure above it. */
export const towerTemplate: StructureTemplate = {
    theme: 'castle',
    roofStyle: 'battlements',
    floorGrids: [
        `
        #####W#####
        #L...#...e#
        #....#....#
        W.z..D..z.W
        #...x#....#
        ########D##
        #.......a.#
        W..a......W
        #.....x...#
        #f........#
        ###W#D#W###
        `,
        `
        #####W#####
        #.....#..L#
        #.....#...#
        W..x..1...W
        #.....#...#
        ##D########
        #..w.....f#
        W....k....W
        #.s.....w.#
        #w........#
        ##W##W##W##
        `,
        `
        ###W###W###
        #.........#
        #.........#
        W..#...#..W
        #.........#
        W....B....W
        #.........#
        W..#...#..W
        #.........#
        #L........#
        ###W#W#W###
        `,
        `
        ####WWW####
        #....t....#
        #.........#
        #...a.a...#
        W.........W
        W....x....W
        W.........W
        #.........#
        #.........#
        #........L#
        ####WWW####
        `,
    ],
    legend: {
        1: { type: 'keyDoor', color: 'gold' },
        B: { type: 'boss' },
        z: { type: 'resident', mobName: 'zombie', count: 2 },
        s: { type: 'resident', mobName: 'skeleton', count: 2 },
        k: { type: 'resident', mobName: 'pillager', count: 1, key: 'gold' },
        a: { type: 'trap', kind: 'arrows' },
        x: { type: 'trap', kind: 'spikes' },
        w: { type: 'trap', kind: 'web' },
        f: {
            type: 'chest',
            lootEntries: [createVanillaLootEntry('cooked_beef', 2, 5), createVanillaLootEntry('golden_apple', 1, 1, 3)],
        },
        e: {
            type: 'chest',
            lootEntries: [
                createVanillaLootEntry('iron_sword', 1, 1),
                createVanillaLootEntry('iron_chestplate', 1, 1),
                createVanillaLootEntry('shield', 1, 1),
            ],
        },
        t: {
            type: 'chest',
            lootEntries: [
                createVanillaLootEntry('diamond', 2, 5),
                createVanillaLootEntry('ender_pearl', 2, 4),
                createVanillaLootEntry('elytra', 1, 1, 4),
            ],
        },
    },
};
