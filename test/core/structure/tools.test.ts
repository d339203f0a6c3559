import { listOutlineCells } from '@/core/structure/grid';
import { EMPTY_TILES, replaceTiles } from '@/core/structure/tiles';
import { resolveStroke } from '@/core/structure/tools';

it('fills the cells that a fast drag skipped', () => {
    expect(resolveStroke('wall', [0, 3], EMPTY_TILES).cellIndices).toEqual([0, 1, 2, 3]);
});

it('outlines a room between the first and the last cell of a drag', () => {
    expect(resolveStroke('room', [66, 500, 0], EMPTY_TILES)).toEqual({
        kind: 'wall',
        cellIndices: [0, 1, 2, 32, 34, 64, 65, 66],
    });
});

it('outlines a room of 5 by 5 cells, within the grid, around a tap', () => {
    expect(resolveStroke('room', [1], EMPTY_TILES).cellIndices).toEqual([
        0, 1, 2, 3, 4, 32, 36, 64, 68, 96, 100, 128, 129, 130, 131, 132,
    ]);
});

it('keeps a door in a wall that a new room shares', () => {
    const tiles = replaceTiles(EMPTY_TILES, [1], 'door');

    expect(resolveStroke('room', [0, 66], tiles).cellIndices).toEqual([0, 2, 32, 34, 64, 65, 66]);
});

it('places one chest, where the drag ends', () => {
    expect(resolveStroke('chest', [0, 1, 2], EMPTY_TILES).cellIndices).toEqual([2]);
});

describe('beside the walls of a room from cell 33 to cell 132', () => {
    const tiles = replaceTiles(EMPTY_TILES, listOutlineCells(33, 132), 'wall');

    it.each(['ladder', 'trap', 'chest'])('moves a %s that is tapped on a wall into the room', (tool) => {
        expect(resolveStroke(tool, [34], tiles).cellIndices).toEqual([66]);
    });

    it('moves a ladder that is tapped on a corner into the room', () => {
        expect(resolveStroke('ladder', [33], tiles).cellIndices).toEqual([66]);
    });

    it('keeps a chest that is tapped on a door out of the doorway', () => {
        expect(resolveStroke('chest', [34], replaceTiles(tiles, [34], 'door')).cellIndices).toEqual([67]);
    });

    it('skips the walls that a line of traps crosses', () => {
        expect(resolveStroke('trap', [64, 67], tiles).cellIndices).toEqual([64, 66, 67]);
    });
});
