import { renderSprite, type Sprite } from '@/core/catalog/sprites/sprite';
import { CUBE_MODEL, CUBE_VIEW } from '@/core/model/cubeModel';
import { listFaces } from '@/core/model/faces';
import { layOutModel } from '@/core/model/layOutModel';
import type { Part } from '@/core/model/modelSchema';
import { renderModel } from '@/core/model/renderModel';
import { createBitmap, cropBitmap, type Bitmap } from '@/core/paint/bitmap';
import { drawBitmap } from '@/core/paint/drawBitmap';
import type { PixelGrid } from '@/core/paint/pixelGrid';
import { downsampleBitmap, resizeNearest } from '@/core/paint/resizeBitmap';

import { createRampSprite, type RampColors } from './rampSprite';

const CUBE_SUPERSAMPLING_FACTOR = 2;

export type IconBox = Pick<Part, 'origin' | 'size'>;

/** `boxes` give the block another form than a full cube. */
type CubeIcon = { shape: 'cube'; top: Sprite; side: Sprite; boxes?: IconBox[] };

export type ItemIcon = { shape: 'flat'; sprite: Sprite } | CubeIcon;

export function createFlatIcon(grid: PixelGrid, colors: RampColors): ItemIcon {
    return { shape: 'flat', sprite: createRampSprite(grid, colors) };
}

export function createCubeIcon(sideGrid: PixelGrid, colors: RampColors, topGrid = sideGrid): ItemIcon {
    return { shape: 'cube', top: createRampSprite(topGrid, colors), side: createRampSprite(sideGrid, colors) };
}

/** Replaces the first ramps of `icon` with `colors`, and keeps the others. */
export function recolorIcon(icon: ItemIcon, colors: RampColors): ItemIcon {
    const recolorSprite = ({ grid, legend }: Sprite): Sprite => ({
        grid,
        legend: { ...legend, ...createRampSprite(grid, colors).legend },
    });
    return icon.shape === 'flat'
        ? { ...icon, sprite: recolorSprite(icon.sprite) }
        : { ...icon, top: recolorSprite(icon.top), side: recolorSprite(icon.side) };
}

export function renderItemIcon(icon: ItemIcon, sizePx: number): Bitmap {
    return icon.shape === 'flat'
        ? resizeNearest(renderSprite(icon.sprite), sizePx, sizePx)
        : downsampleBitmap(renderCubeIcon(icon, sizePx * CUBE_SUPERSAMPLING_FACTOR), CUBE_SUPERSAMPLING_FACTOR);
}

function renderCubeIcon({ top, side, boxes = CUBE_MODEL.parts }: CubeIcon, sizePx: number): Bitmap {
    const [topBitmap, sideBitmap] = [top, side].map(renderSprite);
    const model = layOutModel(boxes.map((box, index) => ({ ...CUBE_MODEL.parts[0], ...box, id: `box_${index}` })));
    const texture = createBitmap(model.textureWidth, model.textureHeight);
    for (const { name, rect } of model.parts.flatMap(listFaces)) {
        const faceBitmap = name === 'top' || name === 'bottom' ? topBitmap : sideBitmap;
        drawBitmap(texture, cropBitmap(faceBitmap, { ...rect, x: 0, y: 0 }), rect.x, rect.y);
    }
    return renderModel(model.parts, texture, sizePx, CUBE_VIEW);
}
