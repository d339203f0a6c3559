import { findReachableCells, listKeyHolders } from '@/core/structure/reachability';
import { detectRooms } from '@/core/structure/rooms';

import { LOCK_COLORS, type Floor, type KeyDoor, type LockColor } from './structureSchema';

export function listKeyDoors(floors: Floor[]): KeyDoor[] {
    return floors.flatMap(({ keyDoors }) => keyDoors);
}

/** Lists the colours of the keys that the chest or resident `holderId` has. */
export function listHeldKeys(floors: Floor[], holderId: string): LockColor[] {
    return listKeyDoors(floors)
        .filter(({ keyHolderId }) => keyHolderId === holderId)
        .map(({ color }) => color);
}

export function listUnusedLockColors(floors: Floor[]): LockColor[] {
    const usedColors = listKeyDoors(floors).map(({ color }) => color);
    return LOCK_COLORS.filter((color) => !usedColors.includes(color));
}

export function setKeyHolder(floors: Floor[], color: LockColor, holderId: string | null): void {
    const keyDoor = listKeyDoors(floors).find((door) => door.color === color);
    if (keyDoor) keyDoor.keyHolderId = holderId;
}

/** Gives the key of `color` to the first holder that a player can reach without it, if there is one. */
export function assignReachableKeyHolder(floors: Floor[], color: LockColor): void {
    setKeyHolder(floors, color, null);
    const isReached = findReachableCells(
        floors,
        floors.map(({ tiles }) => detectRooms(tiles)),
    );
    const holder = listKeyHolders(floors).find(({ floorIndex, cellIndex }) => isReached[floorIndex][cellIndex]);
    if (holder) setKeyHolder(floors, color, holder.id);
}

export function clearDeletedKeyHolders(floors: Floor[]): void {
    const holderIds = listKeyHolders(floors).map(({ id }) => id);
    for (const keyDoor of listKeyDoors(floors)) {
        if (keyDoor.keyHolderId !== null && !holderIds.includes(keyDoor.keyHolderId)) keyDoor.keyHolderId = null;
    }
}
