import { createVanillaLootEntry } from '@/core/mod/structure/loot';

import type { StructureTemplate } from '../structureTemplate';

/** The west wing has the key to the east wing, whose guard has the key to the boss. The vault is above the boss. */
export const dungeonTemplate: StructureTemplate = {
    theme: 'dungeon',
    roofStyle: 'pyramid',
    floorGrids: [
        `
        ....#########....
        ....#L.....m#....
        #####.......#####
        #g.w#...B...#..e#
        #...#.......#...#
        W.s.#m.....m#.k.W
        #w..####2####...#
        #...#.a...a.#..p#
        ##D##.......##D##
        #...#...z...#...#
        W.z.D.......1.h.W
        #..p#.x...x.#...#
        #f..##W#D#W##..b#
        ##W##.......##W##
        `,
        `
        ....###W#W###....
        ....#......t#....
        ....W.......W....
        ....#...x...#....
        ....W.......W....
        ....#t......#....
        ....##W#D#W##....
        .................
        .................
        #####.......#####
        #...D.......D...#
        W...#.......#...W
        #...#.......#...#
        ##W##.......##W##
        `,
    ],
    legend: {
        1: { type: 'keyDoor', color: 'gold' },
        2: { type: 'keyDoor', color: 'red' },
        B: { type: 'boss' },
        z: { type: 'resident', mobName: 'zombie', count: 2 },
        s: { type: 'resident', mobName: 'cave_spider', count: 2 },
        h: { type: 'resident', mobName: 'skeleton', count: 2 },
        k: { type: 'resident', mobName: 'wither_skeleton', count: 1, key: 'red' },
        a: { type: 'trap', kind: 'arrows' },
        b: { type: 'trap', kind: 'ambush' },
        m: { type: 'trap', kind: 'magma' },
        p: { type: 'trap', kind: 'poison' },
        w: { type: 'trap', kind: 'web' },
        x: { type: 'trap', kind: 'spikes' },
        f: {
            type: 'chest',
            lootEntries: [createVanillaLootEntry('iron_sword', 1, 1), createVanillaLootEntry('bread', 3, 6)],
        },
        g: {
            type: 'chest',
            key: 'gold',
            lootEntries: [createVanillaLootEntry('bow', 1, 1), createVanillaLootEntry('arrow', 8, 16)],
        },
        e: {
            type: 'chest',
            lootEntries: [
                createVanillaLootEntry('golden_apple', 1, 2),
                createVanillaLootEntry('diamond_chestplate', 1, 1, 5),
            ],
        },
        t: {
            type: 'chest',
            lootEntries: [
                createVanillaLootEntry('diamond', 3, 6),
                createVanillaLootEntry('netherite_ingot', 1, 2, 5),
                createVanillaLootEntry('totem_of_undying', 1, 1, 5),
            ],
        },
    },
};
