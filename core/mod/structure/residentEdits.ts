import type { Reference } from '@/core/mod/reference';
import { CELL_INDICES, findNearestCell, getCellPosition, getCentralCell } from '@/core/structure/grid';
import { detectRooms, findRoom } from '@/core/structure/rooms';
import { TILES } from '@/core/structure/tiles';

import { clearDeletedKeyHolders } from './keyEdits';
import { MAX_RESIDENTS_PER_FLOOR, type Floor } from './structureSchema';

export function canAddResident(floor: Floor, room: number[]): boolean {
    return floor.residents.length < MAX_RESIDENTS_PER_FLOOR && listVacantCells(floor, room).length > 0;
}

/** Adds one `mob` near the centre of `room`, unless the room or the floor is full. */
export function addResident(floor: Floor, room: number[], mob: Reference, residentId: string): void {
    if (!canAddResident(floor, room)) return;
    floor.residents.push({ id: residentId, cellIndex: getCentralCell(listVacantCells(floor, room)), mob, count: 1 });
}

export function removeResident(floors: Floor[], floorIndex: number, residentId: string): void {
    floors[floorIndex].residents = floors[floorIndex].residents.filter(({ id }) => id !== residentId);
    clearDeletedKeyHolders(floors);
}

/** Moves each resident whose cell was drawn over to the nearest vacant cell of its former room, or removes it. */
export function relocateResidents(floor: Floor, previousTiles: string): void {
    const displacedResidents = floor.residents.filter(({ cellIndex }) => floor.tiles[cellIndex] !== TILES.empty);
    if (displacedResidents.length === 0) return;

    const previousLayout = detectRooms(previousTiles);
    for (const resident of displacedResidents) {
        const vacantCells = listVacantCells(floor, findRoom(previousLayout, resident.cellIndex) ?? CELL_INDICES);
        const cellIndex = findNearestCell(vacantCells, getCellPosition(resident.cellIndex));
        if (cellIndex === undefined) floor.residents = floor.residents.filter(({ id }) => id !== resident.id);
        else resident.cellIndex = cellIndex;
    }
}

function listVacantCells({ tiles, residents }: Floor, cellIndices: number[]): number[] {
    const residentCells = residents.map(({ cellIndex }) => cellIndex);
    return cellIndices.filter((cellIndex) => tiles[cellIndex] === TILES.empty && !residentCells.includes(cellIndex));
}
