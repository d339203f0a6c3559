import { partition } from 'es-toolkit/array/partition';

import { MAX_CHESTS_PER_FLOOR, type Floor } from '@/core/mod/structure/structureSchema';

import { DIRECTIONS } from './direction';
import { calculateCellBounds, findNearestCell, findNeighborIndex, getCellPosition, NEIGHBOR_INDICES } from './grid';
import { findLadderSupport } from './orientation';
import { NO_ROOM, type FloorLayout } from './rooms';
import { isBesideDoorway, listTileCells, TILES } from './tiles';

/**
 * Returns the wall or window where a door connects `closedCells` with a cell flagged in `isReached`. It prefers
 * a door from another room to one from outdoors, and then the middle of the south side.
 */
export function findDoorCell(
    { tiles, roomIndices }: FloorLayout,
    closedCells: number[],
    isReached: Uint8Array,
    isGroundFloor: boolean,
): number | undefined {
    const passages = closedCells
        .filter((cellIndex) => tiles[cellIndex] !== TILES.chest)
        .flatMap((cellIndex) =>
            DIRECTIONS.flatMap((direction) => {
                const doorIndex = findNeighborIndex(cellIndex, direction);
                if (doorIndex === undefined || !isWallOrWindow(tiles[doorIndex])) return [];

                const originIndex = findNeighborIndex(doorIndex, direction);
                if (originIndex === undefined) return isGroundFloor ? { doorIndex, isIndoor: false } : [];
                const isOpen = isReached[originIndex] === 1 && tiles[originIndex] !== TILES.chest;
                return isOpen ? { doorIndex, isIndoor: roomIndices[originIndex] !== NO_ROOM } : [];
            }),
        );
    const [indoorPassages, outdoorPassages] = partition(passages, ({ isIndoor }) => isIndoor);
    const { minX, maxX, maxZ } = calculateCellBounds(closedCells);
    return findNearestCell(
        (indoorPassages.length > 0 ? indoorPassages : outdoorPassages).map(({ doorIndex }) => doorIndex),
        { x: (minX + maxX) / 2, z: maxZ + 1 },
    );
}

/** Returns a cell of `lowerTiles`, flagged in `isReached` and beside a wall, where a ladder leads to `closedCells`. */
export function findLadderCell(
    lowerTiles: string,
    upperTiles: string,
    closedCells: number[],
    isReached: Uint8Array,
): number | undefined {
    return closedCells.find(
        (cellIndex) =>
            isReached[cellIndex] === 1 &&
            lowerTiles[cellIndex] === TILES.empty &&
            upperTiles[cellIndex] === TILES.empty &&
            findLadderSupport(lowerTiles, cellIndex) !== undefined,
    );
}

/**
 * Returns a cell of the ground floor, flagged in `isReached` and near `keyDoorIndex`, where a chest is in nobody's
 * way. It prefers a cell in a room to one outdoors.
 */
export function findKeyChestCell(
    { tiles, chests, residents }: Floor,
    { roomIndices }: FloorLayout,
    keyDoorIndex: number,
    isReached: Uint8Array,
): number | undefined {
    if (chests.length >= MAX_CHESTS_PER_FLOOR) return undefined;

    const residentCells = residents.map(({ cellIndex }) => cellIndex);
    const [roomCells, outdoorCells] = partition(
        listTileCells(tiles, 'empty').filter((cellIndex) => isReached[cellIndex] && !residentCells.includes(cellIndex)),
        (cellIndex) => roomIndices[cellIndex] !== NO_ROOM,
    );
    const isSurroundedBySpace = (cellIndex: number) =>
        NEIGHBOR_INDICES[cellIndex].every((neighborIndex) => tiles[neighborIndex] === TILES.empty);
    const isClearOfDoorways = (cellIndex: number) => !isBesideDoorway(tiles, cellIndex);
    const target = getCellPosition(keyDoorIndex);
    return (
        findNearestCell(roomCells.filter(isSurroundedBySpace), target) ??
        findNearestCell(outdoorCells.filter(isClearOfDoorways), target)
    );
}

function isWallOrWindow(tile: string): boolean {
    return tile === TILES.wall || tile === TILES.window;
}
