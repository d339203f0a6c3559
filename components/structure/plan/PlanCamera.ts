import { clamp } from 'es-toolkit/math/clamp';

import type { Position } from '@/core/structure/direction';
import { GRID_SIZE, type CellBounds } from '@/core/structure/grid';

/** The size of the viewport, where the grid's top left corner is in it, and how large a cell is, in points. */
export type PlanView = { width: number; height: number; left: number; top: number; cellSize: number };

/** The view before the first layout. */
export const EMPTY_VIEW: PlanView = { width: 0, height: 0, left: 0, top: 0, cellSize: 0 };

const MAX_CELL_SIZE = 64;
const MIN_FRAMED_CELL_COUNT = 9;
const FRAME_MARGIN_CELLS = 1;

/** The zoom and pan of the plan. It reports each change to `onChange`, so that no finger move causes a React render. */
export class PlanCamera {
    private view = EMPTY_VIEW;

    constructor(private readonly onChange: (view: PlanView) => void) {}

    getView(): PlanView {
        return this.view;
    }

    /** The first layout frames the result of `getInitialBounds`. A later one leaves the cells where they are. */
    setViewportSize(width: number, height: number, getInitialBounds: () => CellBounds): void {
        const isFirstLayout = this.view.width === 0;
        this.view = { ...this.view, width, height };
        if (isFirstLayout) this.frameBounds(getInitialBounds());
    }

    frameBounds({ minX, maxX, minZ, maxZ }: CellBounds): void {
        const { width, height } = this.view;
        const columnCount = Math.max(maxX - minX + 1 + 2 * FRAME_MARGIN_CELLS, MIN_FRAMED_CELL_COUNT);
        const rowCount = Math.max(maxZ - minZ + 1 + 2 * FRAME_MARGIN_CELLS, MIN_FRAMED_CELL_COUNT);
        const cellSize = Math.min(width / columnCount, height / rowCount, MAX_CELL_SIZE);
        this.setView({
            left: (width - (minX + maxX + 1) * cellSize) / 2,
            top: (height - (minZ + maxZ + 1) * cellSize) / 2,
            cellSize,
        });
    }

    panBy(deltaX: number, deltaY: number): void {
        this.setView({ ...this.view, left: this.view.left + deltaX, top: this.view.top + deltaY });
    }

    /** Keeps the viewport point (`focalX`, `focalY`) on the same spot of the plan. */
    zoomBy(factor: number, focalX = this.view.width / 2, focalY = this.view.height / 2): void {
        const minCellSize = Math.min(this.view.width, this.view.height) / (GRID_SIZE + 2 * FRAME_MARGIN_CELLS);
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
    private setView({ left, top, cellSize }: Omit<PlanView, 'width' | 'height'>): void {
        const { width, height } = this.view;
        const gridSize = GRID_SIZE * cellSize;
        this.view = {
            width,
            height,
            left: clamp(left, width / 2 - gridSize, width / 2),
            top: clamp(top, height / 2 - gridSize, height / 2),
            cellSize,
        };
        this.onChange(this.view);
    }
}
