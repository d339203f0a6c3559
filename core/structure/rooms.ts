import { DIRECTIONS } from './direction';
import { CELL_COUNT, CELL_INDICES, listConnectedRegions, NEIGHBOR_INDICES } from './grid';
import { isBarrier } from './tiles';

export const NO_ROOM = -1;

export type FloorLayout = {
    tiles: string;
    /** The cell indices of each room. Rooms are ordered by their first cell. */
    rooms: number[][];
    /** For each cell, its index into `rooms`, or `NO_ROOM` for a barrier or an outdoor cell. */
    roomIndices: Int16Array;
};

/** A room is a region that barriers separate from the border of the grid. */
export function detectRooms(tiles: string): FloorLayout {
    const regions = listConnectedRegions(CELL_INDICES.filter((cellIndex) => !isBarrier(tiles[cellIndex])));
    const rooms = regions.filter((region) =>
        region.every((cellIndex) => NEIGHBOR_INDICES[cellIndex].length === DIRECTIONS.length),
    );
    const roomIndices = new Int16Array(CELL_COUNT).fill(NO_ROOM);
    rooms.forEach((room, roomIndex) => {
        for (const cellIndex of room) roomIndices[cellIndex] = roomIndex;
    });
    return { tiles, rooms, roomIndices };
}

export function findRoom({ rooms, roomIndices }: FloorLayout, cellIndex: number): number[] | undefined {
    return roomIndices[cellIndex] === NO_ROOM ? undefined : rooms[roomIndices[cellIndex]];
}

/** A covered cell belongs to a room or a barrier, and gets a floor and a ceiling. */
export function isCovered({ tiles, roomIndices }: FloorLayout, cellIndex: number): boolean {
    return roomIndices[cellIndex] !== NO_ROOM || isBarrier(tiles[cellIndex]);
}
