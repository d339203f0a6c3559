import { serialize } from 'node:v8';

import { range } from 'es-toolkit';

import { createBitmap } from '@/core/paint/bitmap';
import { PaintDocument } from '@/core/paint/editor/PaintDocument';
import { recolorBitmap } from '@/core/paint/recolor';

import { createPictureDocument, createSkinDocument, paintStroke } from './testDocuments';
import { BLUE, createNoiseBitmap, createSolidBitmap, findPixels, RED } from '../testBitmaps';

/** Returns the history after 50 steps that each change every pixel of a 1024×512 skin with `colorCount` colours. */
function recordFullSteps(colorCount) {
    const paintDocument = new PaintDocument(createBitmap(1024, 512), null);
    const pixels = new Uint32Array(1024 * 512 + 50).map((_, index) => index % colorCount);
    range(50).forEach((offset) =>
        paintDocument.replaceBitmap({ width: 1024, height: 512, pixels: pixels.subarray(offset, offset + 1024 * 512) }),
    );
    return paintDocument.getState().history;
}

it('undoes a whole stroke in one step', () => {
    const paintDocument = createPictureDocument();
    paintStroke(paintDocument, [1, 1], [2, 1]);

    paintDocument.undoStep();

    expect(findPixels(paintDocument.getState().bitmap, RED)).toEqual([]);
});

it('redoes an undone stroke', () => {
    const paintDocument = createPictureDocument();
    paintStroke(paintDocument, [1, 1]);
    paintDocument.undoStep();

    paintDocument.redoStep();

    expect(findPixels(paintDocument.getState().bitmap, RED)).toEqual([[1, 1]]);
});

it('restores a texture with more than 256 colours', () => {
    const paintDocument = createPictureDocument({}, createNoiseBitmap(32, 32));
    paintDocument.replaceBitmap(createSolidBitmap(32, 32));

    paintDocument.undoStep();

    expect(paintDocument.getState().bitmap).toEqual(createNoiseBitmap(32, 32));
});

it('adds no undo step for filling a face again', () => {
    const paintDocument = createSkinDocument({ tool: 'fill' });
    paintStroke(paintDocument, [10, 10]);

    paintStroke(paintDocument, [12, 12]);

    expect(paintDocument.getState().history.past).toHaveLength(1);
});

it('never changes a bitmap that it has handed out', () => {
    const paintDocument = createPictureDocument();
    const firstBitmap = paintStroke(paintDocument, [1, 1]);

    paintStroke(paintDocument, [2, 2]);

    expect(findPixels(firstBitmap, RED)).toEqual([[1, 1]]);
});

it('starts a second preset from the pixels before the first', () => {
    const paintDocument = createPictureDocument({}, createNoiseBitmap(8, 8));
    paintDocument.applyPreset('shadow');

    paintDocument.applyPreset('fire');

    expect(paintDocument.getState().bitmap).toEqual(recolorBitmap(createNoiseBitmap(8, 8), 'fire'));
});

it('includes a stroke made after a preset in the source of the next one', () => {
    const paintDocument = createPictureDocument();
    paintDocument.applyPreset('shadow');

    paintStroke(paintDocument, [1, 1]);

    expect(findPixels(paintDocument.getRecolorSource(), RED)).toEqual([[1, 1]]);
});

it('lists each recent colour once, latest first', () => {
    const paintDocument = createPictureDocument();
    paintStroke(paintDocument, [1, 1]);
    paintDocument.selectColor(BLUE);
    paintStroke(paintDocument, [2, 2]);

    paintStroke(paintDocument, [3, 3]);

    expect(paintDocument.getState().recentColors).toEqual([BLUE, RED]);
});

it('holds 50 full steps of the largest skin in under 30 MB', () => {
    const history = recordFullSteps(200);

    expect(history.past).toHaveLength(50);
    expect(serialize(history).byteLength).toBeLessThan(30_000_000);
});

it('drops the oldest steps of a photographic skin to stay under 30 MB', () => {
    expect(serialize(recordFullSteps(5000)).byteLength).toBeLessThan(30_000_000);
});
