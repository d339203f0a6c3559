import { colors, planColors } from '@/components/ui/theme';
import { LOCK_HEX_COLORS } from '@/core/catalog/structures/structureSprites';
import type { KeyDoor } from '@/core/mod/structure/structureSchema';
import { NO_ROOM, type FloorLayout } from '@/core/structure/rooms';
import { isBarrier, listOccupiedCells, listTileCells } from '@/core/structure/tiles';

import { createGlyphPath, createOutlinePath, GLYPHS, GRID_LINES_PATH, GROUND_PATH } from './planPaths';

/** One SVG path, which can cover any number of cells. Lists of shapes run from back to front. */
export type PlanShape = { path: string; fill?: string; stroke?: string; strokeWidth?: number };

/** `lowerTiles` is the floor below, whose ladders show through, as do its walls where no room covers them. */
export function listFloorShapes(layout: FloorLayout, keyDoors: KeyDoor[], lowerTiles: string): PlanShape[] {
    const { tiles, rooms, roomIndices } = layout;
    const windows = listTileCells(tiles, 'window');
    const walls = [...listTileCells(tiles, 'wall'), ...windows];
    const doors = listTileCells(tiles, 'door');
    const lowerWalls = listOccupiedCells(lowerTiles).filter(
        (cellIndex) => isBarrier(lowerTiles[cellIndex]) && roomIndices[cellIndex] === NO_ROOM,
    );

    return [
        { path: GROUND_PATH, fill: planColors.ground },
        ...planColors.rooms.map((fill, colorIndex) => {
            const cellIndices = rooms.filter((_, index) => index % planColors.rooms.length === colorIndex).flat();
            return { path: createGlyphPath(cellIndices, GLYPHS.cell), fill };
        }),
        { path: GRID_LINES_PATH, stroke: planColors.gridLine, strokeWidth: 0.8 },
        { path: createGlyphPath(lowerWalls, GLYPHS.block), fill: planColors.lowerWall },
        { path: createGlyphPath(listTileCells(lowerTiles, 'ladder'), GLYPHS.ladder), stroke: planColors.lowerLadder },
        { path: createGlyphPath(walls, GLYPHS.block), fill: planColors.wall },
        { path: createGlyphPath(walls, GLYPHS.topBevel), fill: planColors.wallHighlight },
        { path: createGlyphPath(walls, GLYPHS.bottomBevel), fill: planColors.wallShadow },
        { path: createGlyphPath(windows, GLYPHS.pane), fill: planColors.window },
        { path: createGlyphPath(doors, GLYPHS.block), fill: planColors.door },
        { path: createGlyphPath(doors, GLYPHS.door), stroke: colors.text },
        { path: createGlyphPath(listTileCells(tiles, 'ladder'), GLYPHS.ladder), stroke: planColors.ladder },
        { path: createGlyphPath(listTileCells(tiles, 'trap'), GLYPHS.trap), stroke: planColors.trap },
        { path: createGlyphPath(listTileCells(tiles, 'chest'), GLYPHS.chest), stroke: planColors.chest },
        ...keyDoors.flatMap(({ cellIndex, color }) => [
            { path: createGlyphPath([cellIndex], GLYPHS.block), fill: LOCK_HEX_COLORS[color] },
            { path: createGlyphPath([cellIndex], GLYPHS.key), stroke: colors.background },
        ]),
    ];
}

export function listMarkerShapes(selectedCells: number[], problemCells: number[]): PlanShape[] {
    return [
        { path: createOutlinePath(selectedCells), stroke: colors.text },
        { path: createGlyphPath(problemCells, GLYPHS.cell), stroke: colors.warning },
        { path: createGlyphPath(problemCells, GLYPHS.problemBadge), fill: colors.warning },
        { path: createGlyphPath(problemCells, GLYPHS.problemMark), stroke: colors.background },
    ];
}
