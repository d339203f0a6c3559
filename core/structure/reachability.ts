import type { Floor } from '@/core/mod/structure/structureSchema';

import { BORDER_INDICES, CELL_COUNT, NEIGHBOR_INDICES } from './grid';
import { isCovered, type FloorLayout } from './rooms';
import { isLadderExit, TILES } from './tiles';

export type CellLocation = { floorIndex: number; cellIndex: number };

/** A chest or a resident. */
type KeyHolder = CellLocation & { id: string };

export function listKeyHolders(floors: Floor[]): KeyHolder[] {
    return floors.flatMap(({ chests, residents }, floorIndex) =>
        [...chests, ...residents].map(({ id, cellIndex }) => ({ id, floorIndex, cellIndex })),
    );
}

/**
 * Traverses the building from outdoors, collecting keys and opening their doors. Returns a flag for each cell of
 * each floor. A chest or a locked door counts as reached when the player can stand beside it.
 */
export function findReachableCells(floors: Floor[], layouts: FloorLayout[]): Uint8Array[] {
    const isReached = floors.map(() => new Uint8Array(CELL_COUNT));
    const stack: CellLocation[] = [];

    function visitCell(floorIndex: number, cellIndex: number): void {
        if (isReached[floorIndex][cellIndex]) return;
        const tile = layouts[floorIndex].tiles[cellIndex];
        if (tile === TILES.wall || tile === TILES.window || !hasFloorBlock(layouts, floorIndex, cellIndex)) return;
        isReached[floorIndex][cellIndex] = 1;
        if (tile !== TILES.chest && tile !== TILES.keyDoor) stack.push({ floorIndex, cellIndex });
    }

    function visitNeighbors({ floorIndex, cellIndex }: CellLocation): void {
        for (const neighborIndex of NEIGHBOR_INDICES[cellIndex]) visitCell(floorIndex, neighborIndex);
        if (canClimbFrom(layouts, floorIndex, cellIndex)) visitCell(floorIndex + 1, cellIndex);
        if (canClimbFrom(layouts, floorIndex - 1, cellIndex)) visitCell(floorIndex - 1, cellIndex);
    }

    const holders = listKeyHolders(floors);
    const lockedDoors = new Set(
        floors.flatMap(({ keyDoors }, floorIndex) => keyDoors.map((keyDoor) => ({ ...keyDoor, floorIndex }))),
    );
    const isLocationReached = ({ floorIndex, cellIndex }: CellLocation) => isReached[floorIndex][cellIndex] === 1;

    for (const cellIndex of BORDER_INDICES) visitCell(0, cellIndex);
    do {
        for (let location = stack.pop(); location; location = stack.pop()) visitNeighbors(location);
        for (const door of lockedDoors) {
            const hasKey = holders.some((holder) => holder.id === door.keyHolderId && isLocationReached(holder));
            if (!hasKey || !isLocationReached(door)) continue;
            lockedDoors.delete(door);
            stack.push(door);
        }
    } while (stack.length > 0);
    return isReached;
}

function hasFloorBlock(layouts: FloorLayout[], floorIndex: number, cellIndex: number): boolean {
    return (
        floorIndex === 0 || isCovered(layouts[floorIndex], cellIndex) || isCovered(layouts[floorIndex - 1], cellIndex)
    );
}

function canClimbFrom(layouts: FloorLayout[], floorIndex: number, cellIndex: number): boolean {
    if (floorIndex < 0 || floorIndex + 1 >= layouts.length) return false;
    return (
        layouts[floorIndex].tiles[cellIndex] === TILES.ladder && isLadderExit(layouts[floorIndex + 1].tiles[cellIndex])
    );
}
