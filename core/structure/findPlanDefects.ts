import { listHeldKeys } from '@/core/mod/structure/keyEdits';
import type { Floor, LockColor } from '@/core/mod/structure/structureSchema';

import { findDoorCell, findKeyChestCell, findLadderCell } from './accessRepairs';
import { CELL_INDICES, getCentralCell } from './grid';
import { findLadderSupport, findPillarCell } from './orientation';
import { findReachableCells, listKeyHolders, type CellLocation } from './reachability';
import { detectRooms, isCovered, type FloorLayout } from './rooms';
import { EMPTY_TILES, isLadderExit, listTileCells, TILES } from './tiles';

/**
 * The optional indices name the cell where a new tile repairs the defect: `doorIndex` on the defect's floor,
 * `ladderIndex` on the floor below, and `chestIndex`, for the key, on the ground floor.
 */
export type PlanDefect = CellLocation &
    (
        | { kind: 'empty' | 'blockedLadder' | 'emptyChest' | 'outdoorResident' }
        | { kind: 'noEntrance' | 'unreachableRoom'; doorIndex?: number }
        | { kind: 'unreachableFloor'; ladderIndex?: number }
        | { kind: 'unsupportedLadder'; isFixable: boolean }
        | { kind: 'missingKey' | 'unreachableKey'; color: LockColor; hasReachableHolder: boolean; chestIndex?: number }
        | { kind: 'invertedLoot'; entryIndex: number; counts: { minCount: number; maxCount: number } }
    );

export function findPlanDefects(floors: Floor[]): PlanDefect[] {
    if (floors.every(({ tiles }) => tiles === EMPTY_TILES)) {
        return [{ kind: 'empty', floorIndex: 0, cellIndex: getCentralCell(CELL_INDICES) }];
    }
    const layouts = floors.map(({ tiles }) => detectRooms(tiles));
    return [
        ...findAccessDefects(floors, layouts),
        ...findKeyDefects(floors, layouts),
        ...floors.flatMap((floor, floorIndex) => [
            ...findLadderDefects(floors, floorIndex),
            ...findChestDefects(floors, floorIndex),
            ...findOutdoorResidents(floor, layouts, floorIndex),
        ]),
    ];
}

/** Treats every key door as unlocked, so that a misplaced key is reported once and not for each room behind it. */
function findAccessDefects(floors: Floor[], layouts: FloorLayout[]): PlanDefect[] {
    const unlockedLayouts = layouts.map((layout) => ({
        ...layout,
        tiles: layout.tiles.replaceAll(TILES.keyDoor, TILES.door),
    }));
    const isReached = findReachableCells(floors, unlockedLayouts);
    const defects: PlanDefect[] = [];
    for (const [floorIndex, layout] of layouts.entries()) {
        const { tiles, rooms } = layout;
        const findDoor = (cells: number[]) => findDoorCell(layout, cells, isReached[floorIndex], floorIndex === 0);
        // A player can break a chest that blocks the way in, so that closes its room and not the whole floor.
        const isFloorEntered = rooms.some((room) => room.some((cellIndex) => isReached[floorIndex][cellIndex]));
        if (rooms.length === 0 || isFloorEntered) {
            const closedRooms = rooms.filter((room) => !isRoomReached(room, tiles, isReached[floorIndex]));
            for (const room of closedRooms) {
                const cellIndex = getCentralCell(room);
                defects.push({ kind: 'unreachableRoom', floorIndex, cellIndex, doorIndex: findDoor(room) });
            }
            continue;
        }

        // The floors above are cut off for the same reason.
        const cellIndex = getCentralCell(rooms[0]);
        if (floorIndex === 0) {
            const doorIndex = findDoor(rooms.flat());
            return [{ kind: 'noEntrance', floorIndex, cellIndex: doorIndex ?? cellIndex, doorIndex }];
        }
        const ladderIndex = findLadderCell(
            floors[floorIndex - 1].tiles,
            tiles,
            rooms.flat(),
            isReached[floorIndex - 1],
        );
        return [...defects, { kind: 'unreachableFloor', floorIndex, cellIndex, ladderIndex }];
    }
    return defects;
}

/** A chest that blocks the doorway is reached, but the rest of its room is not. */
function isRoomReached(room: number[], tiles: string, isReached: Uint8Array): boolean {
    return (
        room.some((cellIndex) => isReached[cellIndex] && tiles[cellIndex] !== TILES.chest) ||
        room.every((cellIndex) => isReached[cellIndex])
    );
}

function findKeyDefects(floors: Floor[], layouts: FloorLayout[]): PlanDefect[] {
    if (floors.every(({ keyDoors }) => keyDoors.length === 0)) return [];
    const isReached = findReachableCells(floors, layouts);
    const reachableHolders = listKeyHolders(floors).filter(
        ({ floorIndex, cellIndex }) => isReached[floorIndex][cellIndex],
    );
    const hasReachableHolder = reachableHolders.length > 0;
    return floors.flatMap(({ keyDoors }, floorIndex) =>
        keyDoors
            .filter(({ keyHolderId }) => !reachableHolders.some(({ id }) => id === keyHolderId))
            .map(({ cellIndex, color, keyHolderId }) => ({
                kind: keyHolderId === null ? 'missingKey' : 'unreachableKey',
                floorIndex,
                cellIndex,
                color,
                hasReachableHolder,
                chestIndex: hasReachableHolder
                    ? undefined
                    : findKeyChestCell(floors[0], layouts[0], cellIndex, isReached[0]),
            })),
    );
}

function findLadderDefects(floors: Floor[], floorIndex: number): PlanDefect[] {
    const { tiles } = floors[floorIndex];
    const upperTiles = floors.at(floorIndex + 1)?.tiles ?? EMPTY_TILES;
    return listTileCells(tiles, 'ladder').flatMap((cellIndex): PlanDefect[] => {
        if (!findLadderSupport(tiles, cellIndex)) {
            const isFixable = findPillarCell(tiles, cellIndex) !== undefined;
            return [{ kind: 'unsupportedLadder', floorIndex, cellIndex, isFixable }];
        }
        return isLadderExit(upperTiles[cellIndex])
            ? []
            : [{ kind: 'blockedLadder', floorIndex: floorIndex + 1, cellIndex }];
    });
}

function findChestDefects(floors: Floor[], floorIndex: number): PlanDefect[] {
    return floors[floorIndex].chests.flatMap(({ id, cellIndex, lootEntries }): PlanDefect[] => {
        if (lootEntries.length === 0 && listHeldKeys(floors, id).length === 0) {
            return [{ kind: 'emptyChest', floorIndex, cellIndex }];
        }
        return lootEntries.flatMap(({ minCount, maxCount }, entryIndex) =>
            minCount > maxCount
                ? [{ kind: 'invertedLoot', floorIndex, cellIndex, entryIndex, counts: { minCount, maxCount } }]
                : [],
        );
    });
}

function findOutdoorResidents({ residents }: Floor, layouts: FloorLayout[], floorIndex: number): PlanDefect[] {
    return residents
        .filter(({ cellIndex }) => !isCovered(layouts[floorIndex], cellIndex))
        .map(({ cellIndex }) => ({ kind: 'outdoorResident', floorIndex, cellIndex }));
}
