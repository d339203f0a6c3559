import { dropRightWhile } from 'es-toolkit/array/dropRightWhile';

import type { Floor, RoofStyle, StructurePlan } from '@/core/mod/structure/structureSchema';

import { FLOOR_HEIGHT, type BlockVolume } from './blockVolume';
import { placeDoorsteps, placeFloor, placeLadders } from './placeFloor';
import { isSlopedRoof, MAX_ROOF_HEIGHT, placeFlag, placeParapet, placeSlopedRoof, type RoofArea } from './placeRoof';
import { calculateCellBounds, CELL_INDICES, listConnectedRegions, type CellBounds } from '../grid';
import { detectRooms, isCovered, NO_ROOM, type FloorLayout } from '../rooms';
import { EMPTY_TILES, isBesideDoorway, isLadderExit, listOccupiedCells, TILES } from '../tiles';

/** Space for eaves and doorsteps on each side. */
const MARGIN = 1;
const EMPTY_PLAN_BOUNDS: CellBounds = { minX: 11, maxX: 20, minZ: 11, maxZ: 20 };

/** Converts a plan to the blocks that both the preview and the export use. */
export function buildBlockVolume(plan: Omit<StructurePlan, 'theme'>): BlockVolume {
    const floors = dropRightWhile(
        plan.floors,
        ({ tiles, residents }) => tiles === EMPTY_TILES && residents.length === 0,
    );
    const layouts = floors.map(({ tiles }) => detectRooms(tiles));
    const volume = createVolume(calculatePlanBounds(floors), floors.length);

    if (layouts.length > 0) placeDoorsteps(volume, layouts[0]);
    floors.forEach((floor, floorIndex) => placeFloor(volume, floor, layouts[floorIndex], floorIndex * FLOOR_HEIGHT));
    floors.forEach(({ tiles }, floorIndex) => {
        const upperFloor = floors.at(floorIndex + 1);
        for (const area of listRoofAreas(layouts, floorIndex)) placeRoof(volume, area, plan.roofStyle, upperFloor);
        placeLadders(volume, tiles, floorIndex * FLOOR_HEIGHT, (cellIndex) =>
            upperFloor ? isLadderExit(upperFloor.tiles[cellIndex]) : !isSlopedRoof(plan.roofStyle),
        );
    });
    return volume;
}

/** Returns the bounds of everything on `floors`, or the middle of the grid if they are empty. */
export function calculatePlanBounds(floors: Floor[]): CellBounds {
    const cellIndices = floors.flatMap(({ tiles, residents }) => [
        ...listOccupiedCells(tiles),
        ...residents.map(({ cellIndex }) => cellIndex),
    ]);
    return cellIndices.length > 0 ? calculateCellBounds(cellIndices) : EMPTY_PLAN_BOUNDS;
}

function createVolume({ minX, maxX, minZ, maxZ }: CellBounds, floorCount: number): BlockVolume {
    const sizeX = maxX - minX + 1 + 2 * MARGIN;
    const sizeY = floorCount * FLOOR_HEIGHT + 1 + MAX_ROOF_HEIGHT;
    const sizeZ = maxZ - minZ + 1 + 2 * MARGIN;
    const blocks = new Array<null>(sizeX * sizeY * sizeZ).fill(null);
    return { origin: { x: minX - MARGIN, z: minZ - MARGIN }, sizeX, sizeY, sizeZ, blocks, spawnPoints: [] };
}

function listRoofAreas(layouts: FloorLayout[], floorIndex: number): RoofArea[] {
    const layout = layouts[floorIndex];
    const upperLayout = layouts.at(floorIndex + 1);
    const exposedCells = CELL_INDICES.filter(
        (cellIndex) => isCovered(layout, cellIndex) && !(upperLayout && isCovered(upperLayout, cellIndex)),
    );
    const ceilingY = (floorIndex + 1) * FLOOR_HEIGHT;
    return listConnectedRegions(exposedCells).map((cellIndices) => ({ layout, cellIndices, ceilingY }));
}

function placeRoof(volume: BlockVolume, area: RoofArea, style: RoofStyle, upperFloor: Floor | undefined): void {
    const coversRoom = area.cellIndices.some((cellIndex) => area.layout.roomIndices[cellIndex] !== NO_ROOM);
    const staysFlat = !coversRoom || (upperFloor !== undefined && isTerrace(area, upperFloor));
    if (isSlopedRoof(style) && !staysFlat) placeSlopedRoof(volume, area, style);
    else placeParapet(volume, area, style);
    if (style === 'battlements' && !upperFloor) placeFlag(volume, area);
}

/** A terrace is a roof that a ladder or a door leads to, or on which something stands. */
function isTerrace({ layout, cellIndices }: RoofArea, { tiles, residents }: Floor): boolean {
    return cellIndices.some(
        (cellIndex) =>
            layout.tiles[cellIndex] === TILES.ladder ||
            tiles[cellIndex] !== TILES.empty ||
            residents.some((resident) => resident.cellIndex === cellIndex) ||
            isBesideDoorway(tiles, cellIndex),
    );
}
