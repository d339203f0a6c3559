import { clamp } from 'es-toolkit/math/clamp';

import { findNearestCell, getCellIndex, getCellPosition, GRID_SIZE, listLineCells, listOutlineCells } from './grid';
import { detectRooms, NO_ROOM } from './rooms';
import { isBarrier, isBesideDoorway, listTileCells, type TileKind } from './tiles';

export const TOOLS = [
    'select',
    'room',
    'wall',
    'window',
    'door',
    'keyDoor',
    'ladder',
    'trap',
    'chest',
    'erase',
] as const;

export type Tool = (typeof TOOLS)[number];
export type DrawingTool = Exclude<Tool, 'select'>;

/** The distance from a tap with the Room tool to the walls that it draws. */
const TAPPED_ROOM_RADIUS = 2;

/** Tells whether the tiles that `tool` draws have settings. */
export function isFeatureTool(tool: Tool): boolean {
    return tool === 'chest' || tool === 'trap' || tool === 'keyDoor';
}

/** Lists the cells that `tool` covers for a drag through the cells of `path`, which must not be empty. */
export function listStrokeCells(tool: DrawingTool, path: number[]): number[] {
    const endIndex = path[path.length - 1];
    switch (tool) {
        case 'room':
            return listOutlineCells(path[0], endIndex);
        case 'keyDoor':
        case 'ladder':
        case 'chest':
            return [endIndex];
        case 'wall':
        case 'window':
        case 'door':
        case 'trap':
        case 'erase':
            return path.flatMap((cellIndex, index) =>
                index === 0 ? cellIndex : listLineCells(path[index - 1], cellIndex),
            );
    }
}

/**
 * Returns what a finished drag draws. A room keeps the doors and windows of the walls that it shares, and a ladder,
 * trap or chest never opens a wall.
 */
export function resolveStroke(
    tool: DrawingTool,
    path: number[],
    tiles: string,
): { kind: TileKind; cellIndices: number[] } {
    const isRoomTap = tool === 'room' && path.length === 1 && !isBarrier(tiles[path[0]]);
    const cellIndices = isRoomTap ? listTappedRoomCells(path[0]) : listStrokeCells(tool, path);
    const openCells = cellIndices.filter((cellIndex) => !isBarrier(tiles[cellIndex]));
    switch (tool) {
        case 'room':
            return { kind: 'wall', cellIndices: openCells };
        case 'ladder':
        case 'trap':
        case 'chest': {
            const adjacentIndex = openCells.length === 0 ? findAdjacentEmptyCell(tiles, cellIndices[0]) : undefined;
            return { kind: tool, cellIndices: adjacentIndex === undefined ? openCells : [adjacentIndex] };
        }
        case 'erase':
            return { kind: 'empty', cellIndices };
        case 'wall':
        case 'window':
        case 'door':
        case 'keyDoor':
            return { kind: tool, cellIndices };
    }
}

function listTappedRoomCells(cellIndex: number): number[] {
    const clampCenter = (value: number) => clamp(value, TAPPED_ROOM_RADIUS, GRID_SIZE - 1 - TAPPED_ROOM_RADIUS);
    const { x, z } = getCellPosition(cellIndex);
    const getCorner = (offset: number) => getCellIndex({ x: clampCenter(x) + offset, z: clampCenter(z) + offset });
    return listOutlineCells(getCorner(-TAPPED_ROOM_RADIUS), getCorner(TAPPED_ROOM_RADIUS));
}

/** Searches the eight cells around `cellIndex` for one that blocks no doorway, and prefers one in a room. */
function findAdjacentEmptyCell(tiles: string, cellIndex: number): number | undefined {
    const center = getCellPosition(cellIndex);
    const { roomIndices } = detectRooms(tiles);
    const adjacentCells = listTileCells(tiles, 'empty').filter((emptyIndex) => {
        const { x, z } = getCellPosition(emptyIndex);
        return Math.abs(x - center.x) <= 1 && Math.abs(z - center.z) <= 1 && !isBesideDoorway(tiles, emptyIndex);
    });
    const roomCells = adjacentCells.filter((emptyIndex) => roomIndices[emptyIndex] !== NO_ROOM);
    return findNearestCell(roomCells, center) ?? findNearestCell(adjacentCells, center);
}
