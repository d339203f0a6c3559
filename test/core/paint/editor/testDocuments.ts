import { PaintDocument } from '@/core/paint/editor/PaintDocument';

import { createTestPart } from '../../model/createTestPart';
import { createSolidBitmap, RED } from '../testBitmaps';

/** Creates a flat document, by default white and 16×16, whose paint colour is red. */
export function createPictureDocument(settings = {}, bitmap = createSolidBitmap(16, 16)) {
    const paintDocument = new PaintDocument(bitmap, null);
    paintDocument.updateSettings({ color: RED, ...settings });
    return paintDocument;
}

/** Creates a white 64×64 skin whose paint colour is red. The default part's front is at (8, 8) and is 8×8. */
export function createSkinDocument(settings = {}, parts = [createTestPart()]) {
    const paintDocument = new PaintDocument(createSolidBitmap(64, 64), { parts, textureWidth: 64, textureHeight: 64 });
    paintDocument.updateSettings({ color: RED, ...settings });
    return paintDocument;
}

/** Paints one stroke through `texels`, each [x, y], and returns the resulting bitmap. */
export function paintStroke(paintDocument, ...texels) {
    texels.forEach(([x, y]) => paintDocument.extendStroke({ x, y }));
    paintDocument.finishStroke();
    return paintDocument.getState().bitmap;
}
