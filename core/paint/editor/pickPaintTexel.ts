import { pickTexel, type ModelRay, type PickBox } from '@/core/model/pickTexel';
import { getPixel, type Bitmap, type Point } from '@/core/paint/bitmap';
import { getAlpha } from '@/core/paint/color';

/**
 * Returns the near texel of the first box that shows any paint along `ray`. A touch therefore passes through the
 * cut-out of a wing to the body behind it, but closes a hole in a face. With no paint in line, the nearest box wins.
 */
export function pickPaintTexel(boxes: PickBox[], ray: ModelRay, bitmap: Bitmap): Point | undefined {
    const isPainted = (texel: Point) => getAlpha(getPixel(bitmap, texel)) > 0;
    return pickTexel(boxes, ray, (hit) => isPainted(hit) || isPainted(hit.exit));
}
