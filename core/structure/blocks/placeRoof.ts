import type { RoofStyle } from '@/core/mod/structure/structureSchema';

import { getBlockIndex, setColumn, type BlockVolume, type StructureBlock } from './blockVolume';
import { DIRECTIONS, offsetPosition, reverseDirection, type Direction, type Position } from '../direction';
import { calculateCellBounds, getCellPosition, getCentralCell, GRID_SIZE } from '../grid';
import { isOutdoorSide } from '../orientation';
import { NO_ROOM, type FloorLayout } from '../rooms';
import { isBarrier, TILES } from '../tiles';

const MAX_SLOPE_HEIGHT = 7;
const EAVE_OFFSETS = [-1, 0, 1];

const WALL: StructureBlock = { type: 'wall' };
const SLAB: StructureBlock = { type: 'slab' };
const FLAGPOLE: StructureBlock = { type: 'flagpole' };
const FLAGPOLE_COLUMN = [FLAGPOLE, FLAGPOLE, FLAGPOLE, FLAGPOLE, FLAGPOLE, FLAGPOLE];
const FLAG_COLUMN: StructureBlock[] = [{ type: 'flag' }, { type: 'flag' }];
const CHIMNEY_COLUMN: StructureBlock[] = [{ type: 'chimney' }, { type: 'chimney' }, { type: 'chimney' }];

/** The most layers that any roof adds above its ceiling. */
export const MAX_ROOF_HEIGHT = MAX_SLOPE_HEIGHT + CHIMNEY_COLUMN.length - 1;

/** Connected cells of one floor that no other floor covers. */
export type RoofArea = { layout: FloorLayout; cellIndices: number[]; ceilingY: number };

export function isSlopedRoof(style: RoofStyle): boolean {
    return style === 'gable' || style === 'pyramid';
}

/** Places stairs that rise from eaves one block outside the area. The space under them is solid, so nothing spawns. */
export function placeSlopedRoof(volume: BlockVolume, { cellIndices, ceilingY }: RoofArea, style: RoofStyle): void {
    const { minX, maxX, minZ, maxZ } = calculateCellBounds(cellIndices);
    const gableSides: Direction[] = maxX - minX >= maxZ - minZ ? ['north', 'south'] : ['east', 'west'];
    const eaveSides = style === 'gable' ? gableSides : DIRECTIONS;
    const positions = cellIndices.map(getCellPosition);
    const areaKeys = new Set(positions.map(getPositionKey));
    const roofPositions = addEaves(positions);
    const chimneyKey = style === 'gable' ? getPositionKey({ x: maxX - 2, z: maxZ - 2 }) : undefined;

    function measureEaveDistance(position: Position, side: Direction): number {
        const key = getPositionKey(position);
        const keyStep = getPositionKey(offsetPosition(position, side)) - key;
        let distance = 0;
        while (distance < MAX_SLOPE_HEIGHT && roofPositions.has(key + keyStep * (distance + 1))) distance++;
        return distance;
    }

    for (const [key, position] of roofPositions) {
        const distances = eaveSides.map((side) => measureEaveDistance(position, side));
        const height = Math.min(...distances);
        const nearestSides = eaveSides.filter((_, index) => distances[index] === height);
        // Ridges and hips are slabs, because the state that bends stairs around a corner depends on the game's version.
        const cover: StructureBlock =
            nearestSides.length > 1 ? SLAB : { type: 'stairs', direction: reverseDirection(nearestSides[0]) };
        const filling = areaKeys.has(key) ? new Array<StructureBlock>(height - 1).fill(WALL) : [];
        const top = key === chimneyKey && areaKeys.has(key) ? CHIMNEY_COLUMN : [cover];
        fillColumn(volume, position, ceilingY + height - filling.length, [...filling, ...top]);
    }
}

/** Lines the outer walls of a flat roof with slabs or battlements, except where something already stands. */
export function placeParapet(volume: BlockVolume, { layout, cellIndices, ceilingY }: RoofArea, style: RoofStyle): void {
    for (const cellIndex of cellIndices.filter((index) => isBarrier(layout.tiles[index]))) {
        const position = getCellPosition(cellIndex);
        const isOuterWall = DIRECTIONS.some((direction) => isOutdoorSide(layout, cellIndex, direction));
        if (!isOuterWall || volume.blocks[getBlockIndex(volume, position, ceilingY + 1)] !== null) continue;
        const battlement = (position.x + position.z) % 2 === 0 ? [WALL, WALL] : [WALL];
        setColumn(volume, position, ceilingY + 1, style === 'battlements' ? battlement : [SLAB]);
    }
}

export function placeFlag(volume: BlockVolume, { layout, cellIndices, ceilingY }: RoofArea): void {
    const roomCells = cellIndices.filter(
        (index) => layout.roomIndices[index] !== NO_ROOM && layout.tiles[index] !== TILES.ladder,
    );
    if (roomCells.length === 0) return;
    const position = getCellPosition(getCentralCell(roomCells));
    const flagY = ceilingY + 1 + FLAGPOLE_COLUMN.length - FLAG_COLUMN.length;
    setColumn(volume, position, ceilingY + 1, FLAGPOLE_COLUMN);
    setColumn(volume, offsetPosition(position, 'east', 1), flagY, FLAG_COLUMN);
    setColumn(volume, offsetPosition(position, 'east', 2), flagY, FLAG_COLUMN);
}

/** Like `setColumn`, but keeps the blocks of floors that the roof touches. */
function fillColumn(volume: BlockVolume, position: Position, bottomY: number, blocks: StructureBlock[]): void {
    blocks.forEach((block, offset) => {
        volume.blocks[getBlockIndex(volume, position, bottomY + offset)] ??= block;
    });
}

/** Unlike a cell index, the key is also unique for the eaves outside the grid. */
function getPositionKey({ x, z }: Position): number {
    return z * 2 * GRID_SIZE + x;
}

/** Returns `positions` and the eight neighbours of each, by their key. */
function addEaves(positions: Position[]): Map<number, Position> {
    const positionsByKey = new Map<number, Position>();
    for (const { x, z } of positions) {
        for (const offsetX of EAVE_OFFSETS) {
            for (const offsetZ of EAVE_OFFSETS) {
                const position = { x: x + offsetX, z: z + offsetZ };
                positionsByKey.set(getPositionKey(position), position);
            }
        }
    }
    return positionsByKey;
}
