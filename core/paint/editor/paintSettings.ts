import type { StampId } from '@/core/catalog/stamps/stamps';
import { parseHexColor, type Color } from '@/core/paint/color';

export const PAINT_TOOLS = ['draw', 'fill', 'pick', 'erase', 'shade', 'stamp'] as const;
export const BRUSH_SIZES_PX = [1, 2, 3];
export const SHADE_DIRECTIONS = ['lighter', 'darker'] as const;

export type PaintTool = (typeof PAINT_TOOLS)[number];
/** The tools that paint with `color`. */
export type ColorTool = Extract<PaintTool, 'draw' | 'fill'>;
export type ShadeDirection = (typeof SHADE_DIRECTIONS)[number];

export type PaintSettings = {
    tool: PaintTool;
    /** Always opaque; see `isTranslucent`. */
    color: Color;
    brushSizePx: number;
    isMirrored: boolean;
    /** Varies the lightness of `color` from pixel to pixel. */
    isTextured: boolean;
    /** Paints `color` at half alpha. */
    isTranslucent: boolean;
    shadeDirection: ShadeDirection;
    stampId: StampId;
};

export const DEFAULT_PAINT_SETTINGS: PaintSettings = {
    tool: 'draw',
    color: parseHexColor('#E84141'),
    brushSizePx: 1,
    isMirrored: false,
    isTextured: false,
    isTranslucent: false,
    shadeDirection: 'darker',
    stampId: 'friendlyEyes',
};

export function isColorTool(tool: PaintTool): tool is ColorTool {
    return tool === 'draw' || tool === 'fill';
}
