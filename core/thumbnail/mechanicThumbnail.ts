import type { Mechanic } from '@/core/mod/mechanic/mechanicSchema';
import { createBitmap, type Bitmap } from '@/core/paint/bitmap';

export function renderMechanicThumbnail(mechanic: Mechanic, sizePx: number): Bitmap {
    return createBitmap(sizePx, sizePx);
}

export function listMechanicAppearanceFields(mechanic: Mechanic): unknown[] {
    return [];
}
