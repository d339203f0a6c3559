import { minBy } from 'es-toolkit/array/minBy';
import { range } from 'es-toolkit/math/range';

import { DIRECTIONS, offsetPosition, type Direction, type Position } from './direction';

export const GRID_SIZE = 32;
export const CELL_COUNT = GRID_SIZE * GRID_SIZE;

/** A cell is identified by its index, counted row by row from the north-west corner. */
export const CELL_INDICES = range(CELL_COUNT);

/** For each cell, the cells that share an edge with it. */
export const NEIGHBOR_INDICES = CELL_INDICES.map((cellIndex) =>
    DIRECTIONS.flatMap((direction) => findNeighborIndex(cellIndex, direction) ?? []),
);

export const BORDER_INDICES = listOutlineCells(0, CELL_COUNT - 1);

/** The limits are inclusive. */
export type CellBounds = { minX: number; maxX: number; minZ: number; maxZ: number };

export function getCellIndex({ x, z }: Position): number {
    return z * GRID_SIZE + x;
}

export function getCellPosition(cellIndex: number): Position {
    return { x: cellIndex % GRID_SIZE, z: Math.floor(cellIndex / GRID_SIZE) };
}

export function isInsideGrid({ x, z }: Position): boolean {
    return x >= 0 && x < GRID_SIZE && z >= 0 && z < GRID_SIZE;
}

export function findNeighborIndex(cellIndex: number, direction: Direction): number | undefined {
    const position = offsetPosition(getCellPosition(cellIndex), direction);
    return isInsideGrid(position) ? getCellIndex(position) : undefined;
}

/** `cellIndices` must not be empty. */
export function calculateCellBounds(cellIndices: number[]): CellBounds {
    const xValues = cellIndices.map((cellIndex) => cellIndex % GRID_SIZE);
    return {
        minX: Math.min(...xValues),
        maxX: Math.max(...xValues),
        minZ: getCellPosition(Math.min(...cellIndices)).z,
        maxZ: getCellPosition(Math.max(...cellIndices)).z,
    };
}

export function findNearestCell(cellIndices: number[], target: Position): number | undefined {
    return minBy(cellIndices, (cellIndex) => {
        const { x, z } = getCellPosition(cellIndex);
        return Math.hypot(x - target.x, z - target.z);
    });
}

/** Returns the one of `cellIndices`, which must not be empty, that is nearest to the centre of their bounds. */
export function getCentralCell(cellIndices: number[]): number {
    const { minX, maxX, minZ, maxZ } = calculateCellBounds(cellIndices);
    return findNearestCell(cellIndices, { x: (minX + maxX) / 2, z: (minZ + maxZ) / 2 }) ?? cellIndices[0];
}

/** Lists the cells of a straight line, without `startIndex` and with `endIndex`. */
export function listLineCells(startIndex: number, endIndex: number): number[] {
    const start = getCellPosition(startIndex);
    const end = getCellPosition(endIndex);
    const stepCount = Math.max(Math.abs(end.x - start.x), Math.abs(end.z - start.z));
    return range(1, stepCount + 1).map((step) =>
        getCellIndex({
            x: Math.round(start.x + ((end.x - start.x) * step) / stepCount),
            z: Math.round(start.z + ((end.z - start.z) * step) / stepCount),
        }),
    );
}

/** Lists the outermost cells of the rectangle between two opposite corners. */
export function listOutlineCells(startIndex: number, endIndex: number): number[] {
    const { minX, maxX, minZ, maxZ } = calculateCellBounds([startIndex, endIndex]);
    return range(minZ, maxZ + 1).flatMap((z) =>
        range(minX, maxX + 1)
            .filter((x) => x === minX || x === maxX || z === minZ || z === maxZ)
            .map((x) => getCellIndex({ x, z })),
    );
}

/** Splits `cellIndices` into the groups whose cells are connected by shared edges. */
export function listConnectedRegions(cellIndices: number[]): number[][] {
    const isUnvisited = new Uint8Array(CELL_COUNT);
    for (const cellIndex of cellIndices) isUnvisited[cellIndex] = 1;

    const regions: number[][] = [];
    for (const startIndex of cellIndices) {
        if (!isUnvisited[startIndex]) continue;
        isUnvisited[startIndex] = 0;
        const region = [startIndex];
        for (const cellIndex of region) {
            for (const neighborIndex of NEIGHBOR_INDICES[cellIndex]) {
                if (!isUnvisited[neighborIndex]) continue;
                isUnvisited[neighborIndex] = 0;
                region.push(neighborIndex);
            }
        }
        regions.push(region);
    }
    return regions;
}
