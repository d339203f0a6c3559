import type { Direction } from './direction';
import { CELL_COUNT, CELL_INDICES, findNeighborIndex, NEIGHBOR_INDICES } from './grid';

/** The character that stores each kind of tile. A floor's `tiles` string has one character per cell. */
export const TILES = {
    empty: '.',
    wall: '#',
    window: 'W',
    door: 'D',
    keyDoor: 'K',
    ladder: 'L',
    trap: 'T',
    chest: 'C',
} as const;

export type TileKind = keyof typeof TILES;

export const EMPTY_TILES = TILES.empty.repeat(CELL_COUNT);

/** A barrier separates rooms. */
export function isBarrier(tile: string): boolean {
    return tile === TILES.wall || tile === TILES.window || tile === TILES.door || tile === TILES.keyDoor;
}

export function isBesideDoorway(tiles: string, cellIndex: number): boolean {
    return NEIGHBOR_INDICES[cellIndex].some((index) => tiles[index] === TILES.door || tiles[index] === TILES.keyDoor);
}

/** Whether a ladder on the floor below can come up through a cell that holds `tile`. */
export function isLadderExit(tile: string): boolean {
    return tile === TILES.empty || tile === TILES.ladder;
}

/** Everything beyond the grid is empty. */
export function getNeighborTile(tiles: string, cellIndex: number, direction: Direction): string {
    const neighborIndex = findNeighborIndex(cellIndex, direction);
    return neighborIndex === undefined ? TILES.empty : tiles[neighborIndex];
}

export function listTileCells(tiles: string, kind: TileKind): number[] {
    const cellIndices: number[] = [];
    for (let index = tiles.indexOf(TILES[kind]); index !== -1; index = tiles.indexOf(TILES[kind], index + 1)) {
        cellIndices.push(index);
    }
    return cellIndices;
}

export function listOccupiedCells(tiles: string): number[] {
    return CELL_INDICES.filter((cellIndex) => tiles[cellIndex] !== TILES.empty);
}

export function replaceTiles(tiles: string, cellIndices: number[], kind: TileKind): string {
    const characters = tiles.split('');
    for (const cellIndex of cellIndices) characters[cellIndex] = TILES[kind];
    return characters.join('');
}
