import { buildBaseModel } from '@/core/catalog/mobs/buildBaseModel';
import type { ModelArt } from '@/core/catalog/mobs/mobBase';
import { paintBaseSkin } from '@/core/catalog/mobs/paintBaseSkin';
import { renderSprite, type Sprite } from '@/core/catalog/sprites/sprite';
import type { ViewAngles } from '@/core/model/presentation';
import { renderModel } from '@/core/model/renderModel';
import type { Bitmap } from '@/core/paint/bitmap';
import { downsampleBitmap, resizeNearest } from '@/core/paint/resizeBitmap';

export const SUPERSAMPLING_FACTOR = 2;

/** Calls `render` at a multiple of `sizePx` and shrinks the result, which smooths its edges. */
export function renderSupersampled(sizePx: number, render: (renderSizePx: number) => Bitmap): Bitmap {
    return downsampleBitmap(render(sizePx * SUPERSAMPLING_FACTOR), SUPERSAMPLING_FACTOR);
}

export function renderModelArt(art: ModelArt, sizePx: number, view?: ViewAngles): Bitmap {
    const { parts } = buildBaseModel(art);
    return renderSupersampled(sizePx, (renderSizePx) => renderModel(parts, paintBaseSkin(art), renderSizePx, view));
}

export function renderSquareSprite(sprite: Sprite, sizePx: number): Bitmap {
    return resizeNearest(renderSprite(sprite), sizePx, sizePx);
}
