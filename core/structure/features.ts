import type { Chest, Floor, KeyDoor, Resident, Trap } from '@/core/mod/structure/structureSchema';

import { findRoom, type FloorLayout } from './rooms';

/** Something on a floor that has settings. */
export type Feature =
    | { type: 'chest'; chest: Chest }
    | { type: 'trap'; trap: Trap }
    | { type: 'keyDoor'; keyDoor: KeyDoor }
    | RoomFeature;

/** `roomIndex` is `NO_ROOM` for the single cell of a resident whose walls have been opened. */
export type RoomFeature = { type: 'room'; roomIndex: number; cellIndices: number[]; residents: Resident[] };

export function findFeature(floor: Floor, layout: FloorLayout, cellIndex: number): Feature | undefined {
    const isInCell = (candidate: { cellIndex: number }) => candidate.cellIndex === cellIndex;
    const chest = floor.chests.find(isInCell);
    if (chest) return { type: 'chest', chest };
    const trap = floor.traps.find(isInCell);
    if (trap) return { type: 'trap', trap };
    const keyDoor = floor.keyDoors.find(isInCell);
    if (keyDoor) return { type: 'keyDoor', keyDoor };

    const room = findRoom(layout, cellIndex);
    const cellIndices = room ?? [cellIndex];
    const residents = floor.residents.filter((resident) => cellIndices.includes(resident.cellIndex));
    if (!room && residents.length === 0) return undefined;
    return { type: 'room', roomIndex: layout.roomIndices[cellIndex], cellIndices, residents };
}
