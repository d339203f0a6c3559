import type { IdGenerator } from '@/core/mod/createMod';
import { listOuterDoorways } from '@/core/structure/orientation';
import { detectRooms } from '@/core/structure/rooms';
import { replaceTiles } from '@/core/structure/tiles';

import { createEmptyFloor } from './createStructure';
import { clearDeletedKeyHolders, listUnusedLockColors } from './keyEdits';
import { MAX_FLOOR_COUNT, type Floor } from './structureSchema';

export function addFloor(floors: Floor[]): void {
    if (floors.length < MAX_FLOOR_COUNT) floors.push(createEmptyFloor());
}

/**
 * Inserts a copy above the floor. The entrances of the ground floor become windows, and key doors for which no
 * colour is left become plain doors.
 */
export function copyFloor(floors: Floor[], floorIndex: number, generateId: IdGenerator): void {
    if (floors.length >= MAX_FLOOR_COUNT) return;
    const source = floors[floorIndex];
    const copyIds = new Map<string | null, string>();

    function copyHolder<Holder extends { id: string }>(holder: Holder): Holder {
        const id = generateId();
        copyIds.set(holder.id, id);
        return { ...holder, id };
    }

    const entrances = floorIndex === 0 ? listOuterDoorways(detectRooms(source.tiles)) : [];
    const keyDoors = source.keyDoors.filter(({ cellIndex }) => !entrances.includes(cellIndex));
    const colors = listUnusedLockColors(floors);
    const unlockedCells = keyDoors.slice(colors.length).map(({ cellIndex }) => cellIndex);
    const chests = source.chests.map(copyHolder);
    const residents = source.residents.map(copyHolder);

    floors.splice(floorIndex + 1, 0, {
        tiles: replaceTiles(replaceTiles(source.tiles, entrances, 'window'), unlockedCells, 'door'),
        chests,
        residents,
        traps: source.traps.map((trap) => ({ ...trap })),
        keyDoors: keyDoors.slice(0, colors.length).map(({ cellIndex, keyHolderId }, index) => ({
            cellIndex,
            color: colors[index],
            keyHolderId: copyIds.get(keyHolderId) ?? keyHolderId,
        })),
    });
}

/** Deleting the only floor leaves an empty one. */
export function deleteFloor(floors: Floor[], floorIndex: number): void {
    floors.splice(floorIndex, 1);
    if (floors.length === 0) addFloor(floors);
    clearDeletedKeyHolders(floors);
}
