import { listOutlineCells } from '@/core/structure/grid';
import { detectRooms } from '@/core/structure/rooms';
import { EMPTY_TILES, replaceTiles } from '@/core/structure/tiles';

import { createTestStructure } from '../../support/createTestStructure';

it.each([
    ['closed walls', '#### #..# ####', [2]],
    ['walls with a gap', '#### #... ####', []],
    ['two spaces with a door between them', '###### #.D..W ######', [1, 2]],
    ['walls that touch diagonally', '.#. #.# .#.', [1]],
    ['a space with a chest, a trap and a ladder', '##### #cxL# #####', [3]],
])('finds the room sizes of %s', (_, grid, expectedSizes) => {
    const [{ tiles }] = createTestStructure([grid]).floors;

    expect(detectRooms(tiles).rooms.map((room) => room.length)).toEqual(expectedSizes);
});

it('finds a room whose walls are the border of the grid', () => {
    const tiles = replaceTiles(EMPTY_TILES, listOutlineCells(0, 1023), 'wall');

    expect(detectRooms(tiles).rooms[0]).toHaveLength(900);
});
