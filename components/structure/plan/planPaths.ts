import { DIRECTIONS, type Direction } from '@/core/structure/direction';
import { CELL_INDICES, findNeighborIndex, getCellPosition, GRID_SIZE } from '@/core/structure/grid';

/** The size of a cell in plan coordinates. */
export const CELL_SIZE = 24;
export const PLAN_SIZE = GRID_SIZE * CELL_SIZE;

/** SVG subpaths, each in relative commands that start from the top left corner of a cell. */
type Glyph = string[];

export const GLYPHS = {
    cell: ['h24v24h-24z'],
    block: ['m.4 .4h23.2v23.2h-23.2z'],
    topBevel: ['m.4 .4h23.2v2h-23.2z'],
    bottomBevel: ['m.4 19.6h23.2v4h-23.2z'],
    pane: ['m4 4h16v14h-16z'],
    door: ['m8 18v-12h8v12', 'm5.5 18h13', 'm13.4 12h.1'],
    key: ['m11.5 9a3.5 3.5 0 1 0 7 0a3.5 3.5 0 1 0 -7 0', 'm12.4 11.6l-6.4 6.4', 'm7 17l2 2', 'm9.6 14.4l2 2'],
    ladder: ['m7.5 4.5v15', 'm16.5 4.5v15', 'm7.5 8h9', 'm7.5 12h9', 'm7.5 16h9'],
    trap: ['m12 4.5c.6 4 5 5.5 5 10a5 5 0 0 1 -10 0c0 -1.3 .4 -2.3 1.2 -3.2c.3 1.5 1 2 1.8 2c1.5 -2 -1.2 -5.3 2 -8.8z'],
    chest: ['m5 18v-8a4 4 0 0 1 4 -4h6a4 4 0 0 1 4 4v8z', 'm5 11.5h14', 'm12 10v4'],
    problemBadge: ['m17 2a5 5 0 1 0 10 0a5 5 0 1 0 -10 0'],
    problemMark: ['m22 -.6v2.8', 'm22 4.7v.1'],
} satisfies Record<string, Glyph>;

const EDGE_GLYPHS: Record<Direction, Glyph> = {
    north: ['h24'],
    east: ['m24 0v24'],
    south: ['m0 24h24'],
    west: ['v24'],
};

const CELL_MOVE_COMMANDS = CELL_INDICES.map(getCellPosition).map(({ x, z }) => `M${x * CELL_SIZE} ${z * CELL_SIZE}`);

export const GROUND_PATH = `M0 0h${PLAN_SIZE}v${PLAN_SIZE}h${-PLAN_SIZE}z`;

export const GRID_LINES_PATH = Array.from({ length: GRID_SIZE + 1 }, (_, index) => {
    const offset = index * CELL_SIZE;
    return `M${offset} 0v${PLAN_SIZE}M0 ${offset}h${PLAN_SIZE}`;
}).join('');

/** Returns one path that repeats `glyph` in each of `cellIndices`. */
export function createGlyphPath(cellIndices: number[], glyph: Glyph): string {
    if (cellIndices.length === 0) return '';
    const moveCommands = cellIndices.map((cellIndex) => CELL_MOVE_COMMANDS[cellIndex]);
    return glyph.map((subpath) => moveCommands.join(subpath) + subpath).join('');
}

export function createOutlinePath(cellIndices: number[]): string {
    const region = new Set<number | undefined>(cellIndices);
    return DIRECTIONS.map((direction) => {
        const edgeCells = cellIndices.filter((cellIndex) => !region.has(findNeighborIndex(cellIndex, direction)));
        return createGlyphPath(edgeCells, EDGE_GLYPHS[direction]);
    }).join('');
}
