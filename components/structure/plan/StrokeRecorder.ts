import { clamp } from 'es-toolkit/math/clamp';

import type { Position } from '@/core/structure/direction';
import { getCellIndex, GRID_SIZE } from '@/core/structure/grid';

/** Collects the cells under a dragging finger. It outlives renders, which replace the gesture's callbacks. */
export class StrokeRecorder {
    /** Null while no stroke is in progress. */
    path: number[] | null = null;

    startStroke(position: Position): void {
        this.path = [getNearestCellIndex(position)];
    }

    /** Returns the path if `position` added a cell to it. */
    extendStroke(position: Position): number[] | undefined {
        const cellIndex = getNearestCellIndex(position);
        if (!this.path || this.path.at(-1) === cellIndex) return undefined;
        this.path.push(cellIndex);
        return this.path;
    }

    clearStroke(): void {
        this.path = null;
    }
}

function getNearestCellIndex({ x, z }: Position): number {
    return getCellIndex({ x: clamp(x, 0, GRID_SIZE - 1), z: clamp(z, 0, GRID_SIZE - 1) });
}
