import { listLineCells, listOutlineCells } from './grid';
import { isBarrier, type TileKind } from './tiles';

export const TOOLS = [
    'select',
    'room',
    'wall',
    'window',
    'door',
    'keyDoor',
    'ladder',
    'trap',
    'chest',
    'erase',
] as const;

export type Tool = (typeof TOOLS)[number];
export type DrawingTool = Exclude<Tool, 'select'>;

/** Lists the cells that `tool` covers for a drag through the cells of `path`, which must not be empty. */
export function listStrokeCells(tool: DrawingTool, path: number[]): number[] {
    const endIndex = path[path.length - 1];
    switch (tool) {
        case 'room':
            return listOutlineCells(path[0], endIndex);
        case 'keyDoor':
        case 'ladder':
        case 'chest':
            return [endIndex];
        case 'wall':
        case 'window':
        case 'door':
        case 'trap':
        case 'erase':
            return path.flatMap((cellIndex, index) =>
                index === 0 ? cellIndex : listLineCells(path[index - 1], cellIndex),
            );
    }
}

/** Returns what a finished drag draws. A room keeps the doors and windows of the walls that it shares. */
export function resolveStroke(
    tool: DrawingTool,
    path: number[],
    tiles: string,
): { kind: TileKind; cellIndices: number[] } {
    const cellIndices = listStrokeCells(tool, path);
    if (tool === 'room') return { kind: 'wall', cellIndices: cellIndices.filter((index) => !isBarrier(tiles[index])) };
    return { kind: tool === 'erase' ? 'empty' : tool, cellIndices };
}
