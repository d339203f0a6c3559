import { PACK_ICON_SIZE_PX, type Mod } from '@/core/mod/modSchema';
import type { TextureLoader } from '@/core/mod/textureSchema';
import { createBitmap, type Bitmap } from '@/core/paint/bitmap';
import { mixColors, parseHexColor } from '@/core/paint/color';
import { drawBitmap } from '@/core/paint/drawBitmap';
import { resizeNearest } from '@/core/paint/resizeBitmap';
import type { ProgressListener } from '@/core/progress/progressListener';

import { CATEGORY_GRADIENTS, getElementCategory, type ElementCategory } from './elementCategory';
import { renderElementThumbnail } from './elementThumbnail';

const EMPTY_MOD_CATEGORY: ElementCategory = 'structure';
const ICON_MARGIN_RATIO = 1 / 8;

/** Returns the painted icon, or else the first element on the gradient of its category. */
export async function renderModIcon(
    mod: Mod,
    loadTexture: TextureLoader,
    sizePx = PACK_ICON_SIZE_PX,
    onProgress?: ProgressListener,
): Promise<Bitmap> {
    if (mod.icon) return resizeNearest(await loadTexture(mod.icon), sizePx, sizePx);

    const firstElement = mod.elements.at(0);
    if (!firstElement) return renderGradient(EMPTY_MOD_CATEGORY, sizePx);

    const icon = renderGradient(getElementCategory(firstElement), sizePx);
    const marginPx = sizePx * ICON_MARGIN_RATIO;
    const thumbnail = await renderElementThumbnail(firstElement, loadTexture, sizePx - 2 * marginPx, onProgress);
    drawBitmap(icon, thumbnail, marginPx, marginPx);
    return icon;
}

function renderGradient(category: ElementCategory, sizePx: number): Bitmap {
    const [topColor, bottomColor] = CATEGORY_GRADIENTS[category].map(parseHexColor);
    const bitmap = createBitmap(sizePx, sizePx);
    for (let y = 0; y < sizePx; y++) {
        bitmap.pixels.fill(mixColors(topColor, bottomColor, y / (sizePx - 1)), y * sizePx, (y + 1) * sizePx);
    }
    return bitmap;
}
