import { createVanillaLootEntry } from '@/core/mod/structure/loot';

import type { StructureTemplate } from '../structureTemplate';

/** The key is in the pantry, behind cobwebs and a spider. It opens the treasure room upstairs. */
export const houseTemplate: StructureTemplate = {
    theme: 'wood',
    roofStyle: 'gable',
    floorGrids: [
        `
        ###W#####W###
        #p.w#......L#
        #.w.#.......#
        W.s.#...v...W
        #...D.......#
        W..x#.....c.W
        #...#.......#
        #w..#......f#
        ##W###D#WW###
        `,
        `
        ###W#####W###
        #t......#...#
        #.......#...#
        W.......#...W
        #...B...1...#
        W.......#.x.W
        #.......#...#
        #.......#...#
        ##WW##W##WW##
        `,
    ],
    legend: {
        1: { type: 'keyDoor', color: 'gold' },
        B: { type: 'boss' },
        v: { type: 'resident', mobName: 'villager', count: 1 },
        c: { type: 'resident', mobName: 'cat', count: 2 },
        s: { type: 'resident', mobName: 'spider', count: 1 },
        w: { type: 'trap', kind: 'web' },
        x: { type: 'trap', kind: 'freeze' },
        f: {
            type: 'chest',
            lootEntries: [createVanillaLootEntry('stone_sword', 1, 1), createVanillaLootEntry('torch', 4, 8)],
        },
        p: {
            type: 'chest',
            key: 'gold',
            lootEntries: [
                createVanillaLootEntry('bread', 2, 4),
                createVanillaLootEntry('cookie', 3, 8),
                createVanillaLootEntry('cake', 1, 1, 4),
            ],
        },
        t: {
            type: 'chest',
            lootEntries: [
                createVanillaLootEntry('emerald', 3, 8),
                createVanillaLootEntry('gold_ingot', 2, 6),
                createVanillaLootEntry('diamond', 1, 2, 5),
            ],
        },
    },
};
