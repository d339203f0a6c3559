import { checkStructure } from '@/core/check/checkStructure';
import { createVanillaLootEntry } from '@/core/mod/structure/loot';
import { createSampleContext } from '@/dev/samples/sampleMod';

import { createTestStructure, getPlanCellIndex } from '../../support/createTestStructure';

function createCheckedStructure(floorGrids) {
    const legend = {
        e: { type: 'chest', lootEntries: [] },
        i: { type: 'chest', lootEntries: [createVanillaLootEntry('diamond', 5, 2)] },
    };
    return createTestStructure(floorGrids, { legend });
}

function listProblems(structure) {
    return checkStructure(structure, { elements: [structure] });
}

function applyFirstFix(structure) {
    listProblems(structure)[0].fix.edit({ elements: [structure] }, createSampleContext('fix'));
}

it('reports an empty structure as an error', () => {
    expect(listProblems(createTestStructure(['.']))).toMatchObject([
        { severity: 'error', titleId: 'problem.structure.empty.title' },
    ]);
});

it.each([
    ['noEntrance', 'error', ['### #.# ###'], [0, 1, 2]],
    ['unreachableRoom', 'warning', ['##### #.#.# #D###'], [0, 3, 1]],
    ['unreachableFloor', 'warning', ['### #.# #D#', '### #.# ###'], [1, 1, 1]],
    ['unreachableKey', 'error', ['##### #.1g# #D###'], [0, 2, 1]],
    ['missingKey', 'error', ['##### #.1.# #D###'], [0, 2, 1]],
    ['unsupportedLadder', 'error', ['#W# WLW #D#'], [0, 1, 1]],
    ['blockedLadder', 'warning', ['### #L# #D#', '... .#. ...'], [1, 1, 1]],
    ['emptyChest', 'warning', ['#### #.e# #D##'], [0, 2, 1]],
    ['outdoorResident', 'warning', ['### #z. ###'], [0, 1, 1]],
])('reports %s with severity %s at its cell', (kind, severity, floorGrids, [floorIndex, x, z]) => {
    const structure = createCheckedStructure(floorGrids);

    expect(listProblems(structure)).toMatchObject([
        {
            severity,
            titleId: `problem.structure.${kind}.title`,
            field: `floors.${floorIndex}.${getPlanCellIndex(structure, x, z)}`,
        },
    ]);
});

it('reports loot with min 5 and max 2 at its entry', () => {
    const structure = createCheckedStructure(['#### #.i# #D##']);

    expect(listProblems(structure)).toMatchObject([{ severity: 'error', field: 'floors.0.496.0' }]);
});

it('only warns about a chest that blocks the entrance', () => {
    expect(listProblems(createTestStructure(['#### #..# #c.# #D##']))).toMatchObject([
        { severity: 'warning', titleId: 'problem.structure.unreachableRoom.title' },
    ]);
});

it('reports both of two keys that are locked behind each other', () => {
    expect(listProblems(createTestStructure(['####### #r1.2g# ###D###']))).toHaveLength(2);
});

it('accepts a key behind another key door that can be opened', () => {
    expect(listProblems(createTestStructure(['####### #g#r#.# #.1.2.# #D#####']))).toEqual([]);
});

it('accepts a room that is entered from the floor above', () => {
    expect(listProblems(createTestStructure(['##### #L#L# #D###', '##### #...# #####']))).toEqual([]);
});

it.each([
    ['inverted loot', ['#### #.i# #D##']],
    ['a key behind its own door', ['###### #c.1g# ##D###']],
    ['a locked entrance', ['### #g# #1#']],
    ['a key door with nothing to hold its key', ['####### #...#.# #...1.# #...#.# ##D####']],
    ['a ladder without a wall', ['#W# WLW #D#']],
    ['a building without an entrance', ['### #.# ###']],
    ['a building whose south side is lined with chests', ['#### #..# #cc# ####']],
    ['a building whose only door is blocked by a chest', ['#### #..# #c.# #D##']],
    ['a room without a door', ['##### #.#.# #D###']],
    ['a floor without a ladder', ['#### #..# #D##', '#### #..# ####']],
])('fixes %s', (_, floorGrids) => {
    const structure = createCheckedStructure(floorGrids);

    applyFirstFix(structure);

    expect(listProblems(structure)).toEqual([]);
});

it('opens a closed room towards another room rather than outdoors', () => {
    const structure = createTestStructure(['##### #.#.# #D###']);

    applyFirstFix(structure);

    expect(structure.floors[0].tiles[getPlanCellIndex(structure, 2, 1)]).toBe('D');
});

it('puts a new chest for a key in a room rather than outdoors', () => {
    const structure = createTestStructure(['####### #...#.# #...1.# #...#.# ##D####']);

    applyFirstFix(structure);

    expect(structure.floors[0].chests).toMatchObject([{ cellIndex: getPlanCellIndex(structure, 2, 2) }]);
});

it.each([
    ['walls that are two cells thick', ['##### ##### ##.## ##### #####']],
    ['a floor above an empty one', ['### #.# #D#', '... ... ...', '### #.# ###']],
])('offers no fix for %s', (_, floorGrids) => {
    expect(listProblems(createTestStructure(floorGrids))).toMatchObject([{ fix: undefined }]);
});
