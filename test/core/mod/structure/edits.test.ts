import { randomUUID } from 'node:crypto';

import { range } from 'es-toolkit';

import { addFloor, copyFloor, deleteFloor } from '@/core/mod/structure/floorEdits';
import { structureSchema } from '@/core/mod/structure/structureSchema';
import { drawTiles } from '@/core/mod/structure/tileEdits';

import { createTestStructure, getPlanCellIndex } from '../../../support/createTestStructure';

function drawTile(structure, kind, x, z) {
    drawTiles(structure.floors, { floorIndex: 0, kind, cellIndices: [getPlanCellIndex(structure, x, z)] }, randomUUID);
}

describe('drawTiles', () => {
    it('moves a resident aside within its room when a wall covers it', () => {
        const structure = createTestStructure(['###### #.z#.# ######']);

        drawTile(structure, 'wall', 2, 1);

        expect(structure.floors[0].residents).toMatchObject([
            { cellIndex: getPlanCellIndex(structure, 1, 1), count: 2 },
        ]);
    });

    it('keeps a resident when its room is opened', () => {
        const structure = createTestStructure(['### #z# ###']);

        drawTile(structure, 'empty', 1, 0);

        expect(structure.floors[0].residents).toHaveLength(1);
    });

    it('keeps the loot of a chest that is drawn again', () => {
        const structure = createTestStructure(['### #c# ###']);

        drawTile(structure, 'chest', 1, 1);

        expect(structure.floors[0].chests[0].lootEntries).toHaveLength(1);
    });

    it('puts the key of a new key door in a chest in front of it', () => {
        const structure = createTestStructure(['####### #c.#.c# ####D##']);

        drawTile(structure, 'keyDoor', 3, 1);

        const [{ keyDoors, chests }] = structure.floors;
        expect(keyDoors).toMatchObject([{ color: 'gold', keyHolderId: chests[1].id }]);
    });

    it('clears the holder of a key when its chest is erased', () => {
        const structure = createTestStructure(['###### #.1.g# ###D##']);

        drawTile(structure, 'empty', 4, 1);

        expect(structure.floors[0].keyDoors[0].keyHolderId).toBeNull();
    });

    it('adds a pillar behind a ladder that has no wall', () => {
        const structure = createTestStructure(['##### #...# #...# #...# ##D##']);

        drawTile(structure, 'ladder', 2, 2);

        expect(structure.floors[0].tiles[getPlanCellIndex(structure, 2, 1)]).toBe('#');
    });

    it.each(['chest', 'keyDoor', 'trap', 'ladder'])(
        'stays within the schema when %s is drawn on every cell',
        (kind) => {
            const structure = createTestStructure(['.']);

            drawTiles(structure.floors, { floorIndex: 0, kind, cellIndices: range(1024) }, randomUUID);

            expect(structureSchema.safeParse(structure).error).toBeUndefined();
        },
    );
});

describe('floor edits', () => {
    it('turns the entrance into a window in a copy of the ground floor', () => {
        const structure = createTestStructure(['### #.# #D#']);

        copyFloor(structure.floors, 0, randomUUID);

        expect(structure.floors[1].tiles[getPlanCellIndex(structure, 1, 2)]).toBe('W');
    });

    it('gives a copied key door its own colour and the copied holder', () => {
        const { floors } = createTestStructure(['###### #.1.g# ###D##']);

        copyFloor(floors, 0, randomUUID);

        expect(floors[1].keyDoors).toMatchObject([{ color: 'red', keyHolderId: floors[1].chests[0].id }]);
    });

    it('adds no eleventh floor', () => {
        const { floors } = createTestStructure(new Array(10).fill('#'));

        addFloor(floors);

        expect(floors).toHaveLength(10);
    });

    it('leaves an empty floor when the only one is deleted', () => {
        const { floors } = createTestStructure(['#']);

        deleteFloor(floors, 0);

        expect(floors).toMatchObject([{ tiles: '.'.repeat(1024) }]);
    });
});
