import { memoize } from 'es-toolkit/function/memoize';
import { clamp } from 'es-toolkit/math/clamp';

import { getStampBitmap } from '@/core/catalog/stamps/stamps';
import { containsPoint, getPixel, setPixel, type Bitmap, type Point, type Rect } from '@/core/paint/bitmap';
import { setAlpha, TRANSPARENT, type Color } from '@/core/paint/color';

import type { PaintSettings } from './paintSettings';
import { mirrorTexel, type Region } from './regions';
import { areSimilarColors, createNoiseShader, SHADE_LIGHTNESS_OFFSETS, shiftLightness } from './shading';

/** A stroke reads `source` and writes `target`, so passing over a pixel twice equals passing over it once. */
type StrokeBitmaps = { source: Bitmap; target: Bitmap };

/** Applies a tool at `texel`, which lies in `region`, and at its reflection if the region has a `mirrorRect`. */
export type ToolOperation = (texel: Point, region: Region) => void;

type Shader = (texel: Point) => Color;

const TRANSLUCENT_ALPHA = 128;

export function createToolOperation(bitmaps: StrokeBitmaps, settings: PaintSettings): ToolOperation {
    const { source, target } = bitmaps;
    switch (settings.tool) {
        case 'draw':
            return createBrush(target, settings.brushSizePx, createColorShader(settings));
        case 'erase':
            return createBrush(target, settings.brushSizePx, () => TRANSPARENT);
        case 'shade': {
            const offset = SHADE_LIGHTNESS_OFFSETS[settings.shadeDirection];
            const shadeColor = memoize((color: Color) => shiftLightness(color, offset));
            return createBrush(target, settings.brushSizePx, (texel) => shadeColor(getPixel(source, texel)));
        }
        case 'fill':
            return createFill(bitmaps, createColorShader(settings));
        case 'stamp':
            return createStamp(bitmaps, getStampBitmap(settings.stampId));
        case 'pick':
            return () => undefined;
    }
}

function createColorShader({ color, isTextured, isTranslucent }: PaintSettings): Shader {
    const paintColor = isTranslucent ? setAlpha(color, TRANSLUCENT_ALPHA) : color;
    return isTextured ? createNoiseShader(paintColor) : () => paintColor;
}

function createBrush(target: Bitmap, sizePx: number, getColor: Shader): ToolOperation {
    const offset = Math.floor((sizePx - 1) / 2);
    return ({ x, y }, region) => {
        for (let row = 0; row < sizePx; row++) {
            for (let column = 0; column < sizePx; column++) {
                paintTexel(target, { x: x - offset + column, y: y - offset + row }, region, getColor);
            }
        }
    };
}

/** The stamp follows the finger: each call removes the previous imprint. */
function createStamp({ source, target }: StrokeBitmaps, stamp: Bitmap): ToolOperation {
    return ({ x, y }, region) => {
        const left = region.rect.x + alignStamp(x - region.rect.x, stamp.width, region.rect.width);
        const top = region.rect.y + alignStamp(y - region.rect.y, stamp.height, region.rect.height);
        target.pixels.set(source.pixels);
        stamp.pixels.forEach((color, index) => {
            const texel = { x: left + (index % stamp.width), y: top + Math.floor(index / stamp.width) };
            if (color !== TRANSPARENT) paintTexel(target, texel, region, () => color);
        });
    };
}

/** Returns the offset that centres a stamp on `position`, shifted so that as much as possible is in the region. */
function alignStamp(position: number, stampLength: number, regionLength: number): number {
    const freeLength = regionLength - stampLength;
    return clamp(position - Math.floor(stampLength / 2), Math.min(0, freeLength), Math.max(0, freeLength));
}

function paintTexel(target: Bitmap, texel: Point, { rect, mirrorRect }: Region, getColor: Shader): void {
    if (!containsPoint(rect, texel)) return;
    setPixel(target, texel, getColor(texel));
    if (!mirrorRect) return;
    const mirroredTexel = mirrorTexel(texel, rect, mirrorRect);
    setPixel(target, mirroredTexel, getColor(mirroredTexel));
}

/** Fills once per stroke, so that a finger that slips does not fill the neighbouring area too. */
function createFill(bitmaps: StrokeBitmaps, getColor: Shader): ToolOperation {
    let hasFilled = false;
    return (texel, { rect, mirrorRect }) => {
        if (hasFilled) return;
        hasFilled = true;
        floodFill(bitmaps, texel, rect, getColor);
        if (mirrorRect) floodFill(bitmaps, mirrorTexel(texel, rect, mirrorRect), mirrorRect, getColor);
    };
}

function floodFill({ source, target }: StrokeBitmaps, seed: Point, rect: Rect, getColor: Shader): void {
    const seedColor = getPixel(source, seed);
    const matchesSeed = memoize((color: Color) => areSimilarColors(color, seedColor));
    const { width, pixels } = source;
    const visitedFlags = new Uint8Array(pixels.length);
    const pendingIndices: number[] = [];

    function visitPixel(index: number): void {
        visitedFlags[index] = 1;
        if (matchesSeed(pixels[index])) pendingIndices.push(index);
    }

    visitPixel(seed.y * width + seed.x);
    for (let index = pendingIndices.pop(); index !== undefined; index = pendingIndices.pop()) {
        const x = index % width;
        const y = (index - x) / width;
        target.pixels[index] = getColor({ x, y });
        if (x > rect.x && !visitedFlags[index - 1]) visitPixel(index - 1);
        if (x < rect.x + rect.width - 1 && !visitedFlags[index + 1]) visitPixel(index + 1);
        if (y > rect.y && !visitedFlags[index - width]) visitPixel(index - width);
        if (y < rect.y + rect.height - 1 && !visitedFlags[index + width]) visitPixel(index + width);
    }
}
