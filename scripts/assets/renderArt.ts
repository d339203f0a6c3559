import { buildBaseModel } from '@/core/catalog/mobs/buildBaseModel';
import type { ModelArt } from '@/core/catalog/mobs/mobBase';
import { paintBaseSkin } from '@/core/catalog/mobs/paintBaseSkin';
import { renderSprite, type Sprite } from '@/core/catalog/sprites/sprite';
import type { ViewAngles } from '@/core/model/presentation';
import { renderModel } from '@/core/model/renderModel';
import type { Bitmap } from '@/core/paint/bitmap';
import { downsampleBitmap, resizeNearest } from '@/core/paint/resizeBitmap';

const SUPERSAMPLING_FACTOR = 2;

export function renderModelArt(art: ModelArt, sizePx: number, view?: ViewAngles): Bitmap {
    const image = renderModel(buildBaseModel(art).parts, paintBaseSkin(art), sizePx * SUPERSAMPLING_FACTOR, view);
    return downsampleBitmap(image, SUPERSAMPLING_FACTOR);
}

export function renderSquareSprite(sprite: Sprite, sizePx: number): Bitmap {
    return resizeNearest(renderSprite(sprite), sizePx, sizePx);
}
