import { createBitmap, type Bitmap } from '@/core/paint/bitmap';

import type { Part } from './modelSchema';
import { THREE_QUARTER_VIEW, type ViewAngles } from './presentation';
import { combineViewBounds, projectQuads, type ViewBounds } from './projectQuads';
import { listPosedQuads, type Quad } from './quads';
import { rasterizeQuad, type RenderTarget } from './rasterizeQuad';

const FILL_RATIO = 0.94;

/** Renders the model on the CPU, framed to fill a transparent square. */
export function renderModel(parts: Part[], texture: Bitmap, sizePx: number, view = THREE_QUARTER_VIEW): Bitmap {
    return renderQuads(listPosedQuads(parts), texture, sizePx, view);
}

export function renderQuads(quads: Quad[], texture: Bitmap, sizePx: number, view: ViewAngles): Bitmap {
    const viewQuads = projectQuads(quads, view);
    const target = createRenderTarget(combineViewBounds(viewQuads), sizePx);
    for (const quad of viewQuads) rasterizeQuad(target, quad, texture);
    return target.image;
}

function createRenderTarget({ left, top, right, bottom }: ViewBounds, sizePx: number): RenderTarget {
    const scale = (sizePx * FILL_RATIO) / Math.max(right - left, bottom - top, 1);
    const firstPixelDistance = (sizePx - 1) / 2 / scale;
    return {
        image: createBitmap(sizePx, sizePx),
        depths: new Float32Array(sizePx * sizePx).fill(-Infinity),
        left: (left + right) / 2 - firstPixelDistance,
        top: (top + bottom) / 2 - firstPixelDistance,
        scale,
    };
}
