import type { Floor, TrapKind } from '@/core/mod/structure/structureSchema';

import { FLOOR_HEIGHT, setColumn, type BlockVolume, type StructureBlock } from './blockVolume';
import { DIRECTIONS, offsetPosition, rotateDirection, type Direction } from '../direction';
import { calculateCellBounds, getCellPosition, getCentralCell } from '../grid';
import {
    findLadderSupport,
    getChestDirections,
    getDoorDirection,
    isOutdoorSide,
    listOuterDoorways,
} from '../orientation';
import type { FloorLayout } from '../rooms';
import { getNeighborTile, isBarrier, listTileCells, TILES } from '../tiles';

const LANTERN_SPACING = 5;
const LANTERN_WALL_DISTANCE = 2;

const WALL: StructureBlock = { type: 'wall' };
const CORNER: StructureBlock = { type: 'corner' };
const FLOOR: StructureBlock = { type: 'floor' };
const WINDOW: StructureBlock = { type: 'window' };
const LANTERN: StructureBlock = { type: 'lantern' };
const INDOOR_AIR: StructureBlock = { type: 'air', isIndoors: true };
const OUTDOOR_AIR: StructureBlock = { type: 'air', isIndoors: false };

// A column runs from the floor layer to the ceiling, which the next floor then overwrites with its own floor layer.
const ROOM_COLUMN = [FLOOR, INDOOR_AIR, INDOOR_AIR, INDOOR_AIR, FLOOR];
const WALL_COLUMN = [WALL, WALL, WALL, WALL, WALL];
const CORNER_COLUMN = [CORNER, CORNER, CORNER, CORNER, CORNER];
const WINDOW_COLUMN = [WALL, WALL, WINDOW, WALL, WALL];

/** Places everything of one floor except its ladders. `floorY` is the height of its floor layer. */
export function placeFloor(volume: BlockVolume, floor: Floor, layout: FloorLayout, floorY: number): void {
    const { tiles } = floor;
    const placeColumn = (cellIndex: number, blocks: StructureBlock[], offsetY = 0) =>
        setColumn(volume, getCellPosition(cellIndex), floorY + offsetY, blocks);

    for (const room of layout.rooms) {
        for (const cellIndex of room) placeColumn(cellIndex, ROOM_COLUMN);
        for (const cellIndex of listLanternCells(tiles, room)) placeColumn(cellIndex, [LANTERN], FLOOR_HEIGHT - 1);
    }
    for (const cellIndex of listTileCells(tiles, 'wall')) {
        placeColumn(cellIndex, isCorner(tiles, cellIndex) ? CORNER_COLUMN : WALL_COLUMN);
    }
    for (const cellIndex of listTileCells(tiles, 'window')) placeColumn(cellIndex, WINDOW_COLUMN);
    for (const cellIndex of listTileCells(tiles, 'door')) placeColumn(cellIndex, createDoorColumn(layout, cellIndex));
    for (const { cellIndex, color } of floor.keyDoors) {
        placeColumn(cellIndex, [FLOOR, { type: 'lock', color }, { type: 'lock', color }, WALL, WALL]);
    }
    for (const { cellIndex, kind } of floor.traps) placeColumn(cellIndex, createTrapColumn(kind));
    for (const [cellIndex, direction] of getChestDirections(tiles)) {
        const chest = floor.chests.find((candidate) => candidate.cellIndex === cellIndex);
        if (chest) placeColumn(cellIndex, [FLOOR, { type: 'chest', direction, chestId: chest.id }]);
    }
    for (const { id, cellIndex } of floor.residents) {
        placeColumn(cellIndex, [FLOOR]);
        const { x, z } = getCellPosition(cellIndex);
        volume.spawnPoints.push({ x: x - volume.origin.x, y: floorY + 1, z: z - volume.origin.z, residentId: id });
    }
}

/** A ladder continues through the ceiling where `hasOpening` is true for its cell. */
export function placeLadders(
    volume: BlockVolume,
    tiles: string,
    floorY: number,
    hasOpening: (cellIndex: number) => boolean,
): void {
    for (const cellIndex of listTileCells(tiles, 'ladder')) {
        const direction = findLadderSupport(tiles, cellIndex);
        if (!direction) continue;
        const height = hasOpening(cellIndex) ? FLOOR_HEIGHT : FLOOR_HEIGHT - 1;
        const column = new Array<StructureBlock>(height).fill({ type: 'ladder', direction });
        setColumn(volume, getCellPosition(cellIndex), floorY + 1, column);
    }
}

/** Clears the terrain in front of each entrance. */
export function placeDoorsteps(volume: BlockVolume, groundLayout: FloorLayout): void {
    for (const cellIndex of listOuterDoorways(groundLayout)) {
        for (const side of DIRECTIONS.filter((direction) => isOutdoorSide(groundLayout, cellIndex, direction))) {
            setColumn(volume, offsetPosition(getCellPosition(cellIndex), side), 0, [FLOOR, OUTDOOR_AIR, OUTDOOR_AIR]);
        }
    }
}

/** A wall is a corner unless barriers continue on two opposite sides of it. */
function isCorner(tiles: string, cellIndex: number): boolean {
    const hasBarrier = (direction: Direction) => isBarrier(getNeighborTile(tiles, cellIndex, direction));
    return !(hasBarrier('east') && hasBarrier('west')) && !(hasBarrier('north') && hasBarrier('south'));
}

function createDoorColumn(layout: FloorLayout, cellIndex: number): StructureBlock[] {
    const direction = getDoorDirection(layout, cellIndex);
    const hasDoorOnLeft = getNeighborTile(layout.tiles, cellIndex, rotateDirection(direction, 3)) === TILES.door;
    const door = { type: 'door', direction, isHingeFlipped: hasDoorOnLeft } as const;
    return [FLOOR, { ...door, isUpperHalf: false }, { ...door, isUpperHalf: true }, WALL, WALL];
}

function createTrapColumn(kind: TrapKind): StructureBlock[] {
    switch (kind) {
        case 'magma':
            return [{ type: 'magma' }];
        case 'web':
            return [FLOOR, { type: 'web' }];
        case 'arrows':
            return [{ type: 'dispenser' }, { type: 'pressurePlate' }];
        case 'tnt':
            return [{ type: 'tnt' }, { type: 'pressurePlate' }];
        case 'spikes':
        case 'poison':
        case 'freeze':
        case 'ambush':
            return [{ type: 'hiddenTrap', kind }];
    }
}

/** Spreads lanterns over `room`. A room too small for the pattern gets one in its centre. */
function listLanternCells(tiles: string, room: number[]): number[] {
    const { minX, minZ } = calculateCellBounds(room);
    const candidates = room.filter((cellIndex) => tiles[cellIndex] !== TILES.ladder);
    const spacedCells = candidates.filter((cellIndex) => {
        const { x, z } = getCellPosition(cellIndex);
        return (
            (x - minX) % LANTERN_SPACING === LANTERN_WALL_DISTANCE &&
            (z - minZ) % LANTERN_SPACING === LANTERN_WALL_DISTANCE
        );
    });
    return spacedCells.length === 0 && candidates.length > 0 ? [getCentralCell(candidates)] : spacedCells;
}
