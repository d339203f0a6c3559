import { renderSprite, type Sprite } from '@/core/catalog/sprites/sprite';
import { renderCube } from '@/core/model/cubeModel';
import type { Bitmap } from '@/core/paint/bitmap';
import type { PixelGrid } from '@/core/paint/pixelGrid';
import { downsampleBitmap, resizeNearest } from '@/core/paint/resizeBitmap';

import { createRampSprite, type RampColors } from './rampSprite';

const CUBE_SUPERSAMPLING_FACTOR = 2;

export type ItemIcon = { shape: 'flat'; sprite: Sprite } | { shape: 'cube'; top: Sprite; side: Sprite };

export function createFlatIcon(grid: PixelGrid, colors: RampColors): ItemIcon {
    return { shape: 'flat', sprite: createRampSprite(grid, colors) };
}

export function createCubeIcon(sideGrid: PixelGrid, colors: RampColors, topGrid = sideGrid): ItemIcon {
    return { shape: 'cube', top: createRampSprite(topGrid, colors), side: createRampSprite(sideGrid, colors) };
}

export function renderItemIcon(icon: ItemIcon, sizePx: number): Bitmap {
    switch (icon.shape) {
        case 'flat':
            return resizeNearest(renderSprite(icon.sprite), sizePx, sizePx);
        case 'cube': {
            const top = renderSprite(icon.top);
            const side = renderSprite(icon.side);
            const cube = renderCube({ top, side, bottom: top }, sizePx * CUBE_SUPERSAMPLING_FACTOR);
            return downsampleBitmap(cube, CUBE_SUPERSAMPLING_FACTOR);
        }
    }
}
