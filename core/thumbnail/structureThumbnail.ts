import type { Structure } from '@/core/mod/structure/structureSchema';
import { createBitmap, type Bitmap } from '@/core/paint/bitmap';

export function renderStructureThumbnail(structure: Structure, sizePx: number): Bitmap {
    return createBitmap(sizePx, sizePx);
}

export function listStructureAppearanceFields(structure: Structure): unknown[] {
    return [];
}
