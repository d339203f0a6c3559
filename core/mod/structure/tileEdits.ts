import { uniq } from 'es-toolkit/array/uniq';

import type { IdGenerator } from '@/core/mod/createMod';
import { findLadderSupport, findPillarCell } from '@/core/structure/orientation';
import { replaceTiles, TILES, type TileKind } from '@/core/structure/tiles';

import { assignReachableKeyHolder, clearDeletedKeyHolders, listUnusedLockColors } from './keyEdits';
import { DEFAULT_ROLL_COUNT } from './loot';
import { relocateResidents } from './residentEdits';
import { MAX_CHESTS_PER_FLOOR, type Floor } from './structureSchema';

export type TileStroke = { floorIndex: number; cellIndices: number[]; kind: TileKind };

/** Returns how many more tiles of `kind` the floor accepts. */
export function countRemainingTiles(floors: Floor[], floorIndex: number, kind: TileKind): number {
    if (kind === 'chest') return MAX_CHESTS_PER_FLOOR - floors[floorIndex].chests.length;
    return kind === 'keyDoor' ? listUnusedLockColors(floors).length : Infinity;
}

/** Sets the stroke's cells, as far as the limits allow. A cell that already has the tile keeps its settings. */
export function drawTiles(floors: Floor[], stroke: TileStroke, generateId: IdGenerator): void {
    const { floorIndex, kind } = stroke;
    const floor = floors[floorIndex];
    const previousTiles = floor.tiles;
    const previousHolderCount = floor.chests.length + floor.residents.length;
    const cellIndices = uniq(stroke.cellIndices)
        .filter((cellIndex) => previousTiles[cellIndex] !== TILES[kind])
        .slice(0, countRemainingTiles(floors, floorIndex, kind));
    if (cellIndices.length === 0) return;

    const isUntouched = ({ cellIndex }: { cellIndex: number }) => !cellIndices.includes(cellIndex);
    floor.tiles = replaceTiles(previousTiles, cellIndices, kind);
    floor.chests = floor.chests.filter(isUntouched);
    floor.traps = floor.traps.filter(isUntouched);
    floor.keyDoors = floor.keyDoors.filter(isUntouched);
    relocateResidents(floor, previousTiles);
    if (floor.chests.length + floor.residents.length < previousHolderCount) clearDeletedKeyHolders(floors);

    for (const cellIndex of cellIndices) {
        if (kind === 'chest')
            floor.chests.push({ id: generateId(), cellIndex, rollCount: DEFAULT_ROLL_COUNT, lootEntries: [] });
        if (kind === 'trap') floor.traps.push({ cellIndex, kind: floor.traps.at(-1)?.kind ?? 'spikes' });
        if (kind === 'keyDoor') addKeyDoor(floors, floorIndex, cellIndex);
        if (kind === 'ladder') addLadderSupport(floors, floorIndex, cellIndex, generateId);
    }
}

/** The game removes a ladder that has no solid block behind it. */
export function addLadderSupport(
    floors: Floor[],
    floorIndex: number,
    ladderIndex: number,
    generateId: IdGenerator,
): void {
    const { tiles } = floors[floorIndex];
    const pillarIndex = findPillarCell(tiles, ladderIndex);
    if (findLadderSupport(tiles, ladderIndex) || pillarIndex === undefined) return;
    drawTiles(floors, { floorIndex, cellIndices: [pillarIndex], kind: 'wall' }, generateId);
}

function addKeyDoor(floors: Floor[], floorIndex: number, cellIndex: number): void {
    const [color] = listUnusedLockColors(floors);
    floors[floorIndex].keyDoors.push({ cellIndex, color, keyHolderId: null });
    assignReachableKeyHolder(floors, color);
}
