import { clamp } from 'es-toolkit/math/clamp';

import { createBitmap, type Bitmap } from '@/core/paint/bitmap';
import { drawBitmap } from '@/core/paint/drawBitmap';
import { downsampleBitmap, resizeNearest } from '@/core/paint/resizeBitmap';

const MAX_SAMPLES_PER_AXIS = 4;

/** Centres `source` in a transparent bitmap and keeps its proportions. It is enlarged only by a whole factor. */
export function fitBitmap(source: Bitmap, width: number, height: number): Bitmap {
    const exactScale = Math.min(width / source.width, height / source.height);
    const scale = exactScale > 1 ? Math.floor(exactScale) : exactScale;
    const fittedWidth = Math.max(1, Math.round(source.width * scale));
    const fittedHeight = Math.max(1, Math.round(source.height * scale));
    const samplesPerAxis = clamp(Math.floor(1 / scale), 1, MAX_SAMPLES_PER_AXIS);
    const samples = resizeNearest(source, fittedWidth * samplesPerAxis, fittedHeight * samplesPerAxis);

    const result = createBitmap(width, height);
    const left = Math.floor((width - fittedWidth) / 2);
    const top = Math.floor((height - fittedHeight) / 2);
    drawBitmap(result, downsampleBitmap(samples, samplesPerAxis), left, top);
    return result;
}
