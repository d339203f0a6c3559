import { DIRECTIONS, reverseDirection, type Direction } from './direction';
import { findNeighborIndex, NEIGHBOR_INDICES } from './grid';
import { isCovered, type FloorLayout } from './rooms';
import { getNeighborTile, isBarrier, listTileCells, TILES } from './tiles';

export function isOutdoorSide(layout: FloorLayout, cellIndex: number, direction: Direction): boolean {
    const neighborIndex = findNeighborIndex(cellIndex, direction);
    return neighborIndex === undefined || !isCovered(layout, neighborIndex);
}

/** Lists the doors, then the key doors, that have an outdoor side. */
export function listOuterDoorways(layout: FloorLayout): number[] {
    return [...listTileCells(layout.tiles, 'door'), ...listTileCells(layout.tiles, 'keyDoor')].filter((cellIndex) =>
        DIRECTIONS.some((direction) => isOutdoorSide(layout, cellIndex, direction)),
    );
}

/** Returns the direction in which a player walks through a door, inwards if it is an outer door. */
export function getDoorDirection(layout: FloorLayout, cellIndex: number): Direction {
    const isOpenSide = (direction: Direction) => !isBarrier(getNeighborTile(layout.tiles, cellIndex, direction));
    const passages = DIRECTIONS.filter((direction) => isOpenSide(direction) && isOpenSide(reverseDirection(direction)));
    const inwardDirection = passages.find((direction) => isOutdoorSide(layout, cellIndex, reverseDirection(direction)));
    return inwardDirection ?? passages.at(0) ?? 'north';
}

/** Returns the direction in which a player enters the building. A door at the bottom of the plan has priority. */
export function getEntranceDirection(groundLayout: FloorLayout): Direction {
    const directions = listOuterDoorways(groundLayout).map((cellIndex) => getDoorDirection(groundLayout, cellIndex));
    return DIRECTIONS.find((direction) => directions.includes(direction)) ?? 'north';
}

/** Returns the side on which a wall supports the ladder. */
export function findLadderSupport(tiles: string, cellIndex: number): Direction | undefined {
    return DIRECTIONS.find((direction) => getNeighborTile(tiles, cellIndex, direction) === TILES.wall);
}

/** Returns the neighbouring cell that can become a wall behind the ladder at `ladderIndex`. */
export function findPillarCell(tiles: string, ladderIndex: number): number | undefined {
    const findNeighbor = (tile: string) => NEIGHBOR_INDICES[ladderIndex].find((cellIndex) => tiles[cellIndex] === tile);
    return findNeighbor(TILES.window) ?? findNeighbor(TILES.empty);
}

/** Faces each chest away from a wall. Neighbours face different ways, so that the game does not join them. */
export function getChestDirections(tiles: string): Map<number, Direction> {
    const directionsByCell = new Map<number, Direction>();
    for (const cellIndex of listTileCells(tiles, 'chest')) {
        const usedDirections = NEIGHBOR_INDICES[cellIndex].map((neighborIndex) => directionsByCell.get(neighborIndex));
        const candidates = DIRECTIONS.filter((direction) => !usedDirections.includes(direction));
        const openSides = candidates.filter((side) => getNeighborTile(tiles, cellIndex, side) === TILES.empty);
        const bestSide = openSides.find((side) => isBarrier(getNeighborTile(tiles, cellIndex, reverseDirection(side))));
        directionsByCell.set(cellIndex, bestSide ?? openSides.at(0) ?? candidates[0]);
    }
    return directionsByCell;
}
