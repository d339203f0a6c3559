import { memo } from 'react';
import { G, Path, Rect } from 'react-native-svg';

import { colors, planColors } from '@/components/ui/theme';
import { LOCK_HEX_COLORS } from '@/core/catalog/structures/structureSprites';
import type { KeyDoor } from '@/core/mod/structure/structureSchema';
import type { FloorLayout } from '@/core/structure/rooms';
import { isBarrier, listOccupiedCells, listTileCells } from '@/core/structure/tiles';

import { GlyphLayer } from './GlyphLayer';
import { GLYPHS, GRID_LINES_PATH, PLAN_SIZE } from './planPaths';

type FloorDrawingProps = { layout: FloorLayout; keyDoors: KeyDoor[]; lowerTiles: string };

export const FloorDrawing = memo(function FloorDrawing({ layout, keyDoors, lowerTiles }: FloorDrawingProps) {
    const { tiles, rooms } = layout;
    const windows = listTileCells(tiles, 'window');
    const walls = [...listTileCells(tiles, 'wall'), ...windows];
    const doors = listTileCells(tiles, 'door');
    const lowerWalls = listOccupiedCells(lowerTiles).filter((cellIndex) => isBarrier(lowerTiles[cellIndex]));

    return (
        <>
            <Rect width={PLAN_SIZE} height={PLAN_SIZE} fill={planColors.ground} />
            {planColors.rooms.map((color, colorIndex) => (
                <GlyphLayer
                    key={color}
                    cellIndices={rooms.filter((_, index) => index % planColors.rooms.length === colorIndex).flat()}
                    glyph={GLYPHS.cell}
                    fill={color}
                />
            ))}
            <Path d={GRID_LINES_PATH} stroke={planColors.gridLine} strokeWidth={0.8} />
            <GlyphLayer cellIndices={lowerWalls} glyph={GLYPHS.block} fill={planColors.lowerWall} />
            <GlyphLayer
                cellIndices={listTileCells(lowerTiles, 'ladder')}
                glyph={GLYPHS.ladder}
                stroke={planColors.lowerLadder}
            />
            <GlyphLayer cellIndices={walls} glyph={GLYPHS.block} fill={planColors.wall} />
            <GlyphLayer cellIndices={walls} glyph={GLYPHS.topBevel} fill={planColors.wallHighlight} />
            <GlyphLayer cellIndices={walls} glyph={GLYPHS.bottomBevel} fill={planColors.wallShadow} />
            <GlyphLayer cellIndices={windows} glyph={GLYPHS.pane} fill={planColors.window} />
            <GlyphLayer cellIndices={doors} glyph={GLYPHS.block} fill={planColors.door} />
            <GlyphLayer cellIndices={doors} glyph={GLYPHS.door} stroke={colors.text} />
            <GlyphLayer cellIndices={listTileCells(tiles, 'ladder')} glyph={GLYPHS.ladder} stroke={planColors.ladder} />
            <GlyphLayer cellIndices={listTileCells(tiles, 'trap')} glyph={GLYPHS.trap} stroke={planColors.trap} />
            <GlyphLayer cellIndices={listTileCells(tiles, 'chest')} glyph={GLYPHS.chest} stroke={planColors.chest} />
            {keyDoors.map(({ cellIndex, color }) => (
                <G key={color}>
                    <GlyphLayer cellIndices={[cellIndex]} glyph={GLYPHS.block} fill={LOCK_HEX_COLORS[color]} />
                    <GlyphLayer cellIndices={[cellIndex]} glyph={GLYPHS.key} stroke={colors.background} />
                </G>
            ))}
        </>
    );
});
