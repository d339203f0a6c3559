import { clamp } from 'es-toolkit';

import type { Position } from '@/core/structure/direction';
import { GRID_SIZE, type CellBounds } from '@/core/structure/grid';

/** Where the grid's top left corner is in the viewport, and how large a cell is, in points. */
export type PlanView = { left: number; top: number; cellSize: number };

const MAX_CELL_SIZE = 64;
const MIN_FRAMED_CELL_COUNT = 9;
const FRAME_MARGIN_CELLS = 1;

/** The zoom and pan of the plan. It reports each change to `onChange`, so that no gesture causes a React render. */
export class PlanCamera {
    private view: PlanView = { left: 0, top: 0, cellSize: 1 };
    private width = 0;
    private height = 0;

    constructor(private readonly onChange: (view: PlanView) => void) {}

    getView(): PlanView {
        return this.view;
    }

    /** The first layout frames `initialBounds`. A later one leaves the cells where they are. */
    setViewportSize(width: number, height: number, initialBounds: CellBounds): void {
        const isFirstLayout = this.width === 0;
        this.width = width;
        this.height = height;
        if (isFirstLayout) this.frameBounds(initialBounds);
    }

    frameBounds({ minX, maxX, minZ, maxZ }: CellBounds): void {
        const columnCount = Math.max(maxX - minX + 1 + 2 * FRAME_MARGIN_CELLS, MIN_FRAMED_CELL_COUNT);
        const rowCount = Math.max(maxZ - minZ + 1 + 2 * FRAME_MARGIN_CELLS, MIN_FRAMED_CELL_COUNT);
        const cellSize = Math.min(this.width / columnCount, this.height / rowCount, MAX_CELL_SIZE);
        this.setView({
            left: (this.width - (minX + maxX + 1) * cellSize) / 2,
            top: (this.height - (minZ + maxZ + 1) * cellSize) / 2,
            cellSize,
        });
    }

    panBy(deltaX: number, deltaY: number): void {
        this.setView({ ...this.view, left: this.view.left + deltaX, top: this.view.top + deltaY });
    }

    /** Keeps the viewport point (`focalX`, `focalY`) on the same spot of the plan. */
    zoomBy(factor: number, focalX = this.width / 2, focalY = this.height / 2): void {
        const minCellSize = Math.min(this.width, this.height) / (GRID_SIZE + 2 * FRAME_MARGIN_CELLS);
        const cellSize = clamp(this.view.cellSize * factor, minCellSize, MAX_CELL_SIZE);
        const ratio = cellSize / this.view.cellSize;
        this.setView({
            left: focalX - (focalX - this.view.left) * ratio,
            top: focalY - (focalY - this.view.top) * ratio,
            cellSize,
        });
    }

    /** Returns the plan position under a viewport point, which can lie beyond the grid. */
    getPositionAt(pointX: number, pointY: number): Position {
        const { left, top, cellSize } = this.view;
        return { x: Math.floor((pointX - left) / cellSize), z: Math.floor((pointY - top) / cellSize) };
    }

    /** The centre of the viewport always stays on the grid. */
    private setView({ left, top, cellSize }: PlanView): void {
        const gridSize = GRID_SIZE * cellSize;
        this.view = {
            left: clamp(left, this.width / 2 - gridSize, this.width / 2),
            top: clamp(top, this.height / 2 - gridSize, this.height / 2),
            cellSize,
        };
        this.onChange(this.view);
    }
}
