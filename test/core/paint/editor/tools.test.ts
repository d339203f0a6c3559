import { getStampBitmap } from '@/core/catalog/stamps/stamps';
import { createBitmap, cropBitmap, flipBitmap, getPixel } from '@/core/paint/bitmap';
import { formatHexColor, getAlpha, packColor, TRANSPARENT } from '@/core/paint/color';

import { createPictureDocument, createSkinDocument, paintStroke } from './testDocuments';
import { createTestPart } from '../../model/createTestPart';
import { BLUE, createSolidBitmap, findPixels, generateBitmap, RED, WHITE } from '../testBitmaps';

const DIVIDED_BITMAP = generateBitmap(16, 1, (x) => (x === 2 || x === 13 ? BLUE : WHITE));

describe('draw', () => {
    it.each([
        [1, 1],
        [2, 4],
        [3, 9],
    ])('with brush %d paints %d pixels', (brushSizePx, expectedCount) => {
        const bitmap = paintStroke(createPictureDocument({ brushSizePx }), [5, 5]);

        expect(findPixels(bitmap, RED)).toHaveLength(expectedCount);
    });

    it('marks no other face from the corner of a face', () => {
        const bitmap = paintStroke(createSkinDocument({ brushSizePx: 3 }), [8, 8]);

        expect(findPixels(bitmap, RED)).toEqual([
            [8, 8],
            [9, 8],
            [8, 9],
            [9, 9],
        ]);
    });

    it('ignores an unused area of a skin', () => {
        expect(findPixels(paintStroke(createSkinDocument(), [0, 0]), RED)).toEqual([]);
    });

    it('paints at half alpha when translucent', () => {
        const bitmap = paintStroke(createPictureDocument({ isTranslucent: true }), [0, 0]);

        expect(getAlpha(bitmap.pixels[0])).toBe(128);
    });
});

describe('fill', () => {
    it('changes exactly the 64 pixels of an 8×8 face', () => {
        const bitmap = paintStroke(createSkinDocument({ tool: 'fill' }), [10, 10]);

        expect(findPixels(bitmap, RED)).toHaveLength(64);
    });

    it('stops at another colour', () => {
        const bitmap = paintStroke(createPictureDocument({ tool: 'fill' }, DIVIDED_BITMAP), [0, 0]);

        expect(findPixels(bitmap, RED).map(([x]) => x)).toEqual([0, 1]);
    });

    it('uses three shades when textured', () => {
        const bitmap = paintStroke(createPictureDocument({ tool: 'fill', isTextured: true }), [0, 0]);

        expect(new Set([...bitmap.pixels].map(formatHexColor))).toEqual(new Set(['#eb0000', '#ff0000', '#ff1212']));
    });

    it('covers a textured area as one colour', () => {
        const texturedBitmap = paintStroke(createPictureDocument({ tool: 'fill', isTextured: true }), [0, 0]);

        const bitmap = paintStroke(createPictureDocument({ tool: 'fill', color: BLUE }, texturedBitmap), [0, 0]);

        expect(findPixels(bitmap, BLUE)).toHaveLength(256);
    });
});

describe('shade', () => {
    it.each([
        ['lighter', '#ff3333'],
        ['darker', '#cc0000'],
    ])('makes a pixel 10%% %s once per stroke', (shadeDirection, expectedHex) => {
        const paintDocument = createPictureDocument({ tool: 'shade', shadeDirection }, createSolidBitmap(4, 4, RED));

        const bitmap = paintStroke(paintDocument, [0, 0], [1, 0], [0, 0]);

        expect(formatHexColor(bitmap.pixels[0])).toBe(expectedHex);
    });
});

describe('pick', () => {
    it('takes the colour where the finger lifts and returns to Draw', () => {
        const paintDocument = createPictureDocument({ tool: 'pick' }, DIVIDED_BITMAP);

        paintStroke(paintDocument, [1, 0], [2, 0]);

        expect(paintDocument.getState().settings).toMatchObject({ color: BLUE, tool: 'draw' });
    });

    it('returns to Fill if that came before it', () => {
        const paintDocument = createPictureDocument({ tool: 'fill' });
        paintDocument.updateSettings({ tool: 'pick' });

        paintStroke(paintDocument, [1, 0]);

        expect(paintDocument.getState().settings.tool).toBe('fill');
    });

    it('ignores a transparent pixel', () => {
        const paintDocument = createPictureDocument({ tool: 'pick' }, createBitmap(4, 4));

        paintStroke(paintDocument, [1, 0]);

        expect(paintDocument.getState().settings).toMatchObject({ color: RED, tool: 'pick' });
    });
});

describe('stamp', () => {
    it('is placed only where the finger lifts', () => {
        const paintDocument = createPictureDocument({ tool: 'stamp', stampId: 'eye' }, createBitmap(16, 16));

        expect(findPixels(paintStroke(paintDocument, [3, 3], [9, 9]), TRANSPARENT)).toHaveLength(252);
    });

    it('is shifted inside the face', () => {
        const bitmap = paintStroke(createSkinDocument({ tool: 'stamp', stampId: 'eye' }), [8, 8]);

        expect(cropBitmap(bitmap, { x: 8, y: 8, width: 2, height: 2 })).toEqual(getStampBitmap('eye'));
    });
});

describe('mirror on a picture', () => {
    it('reflects brush 2 over x = 2–3 to x = 12–13', () => {
        const paintDocument = createPictureDocument({ brushSizePx: 2, isMirrored: true }, createSolidBitmap(16, 1));

        expect(findPixels(paintStroke(paintDocument, [2, 0]), RED).map(([x]) => x)).toEqual([2, 3, 12, 13]);
    });

    it.each([
        ['erase', TRANSPARENT],
        ['fill', RED],
        ['shade', packColor(0, 0, 204)],
    ])('applies to %s', (tool, expectedColor) => {
        const bitmap = paintStroke(createPictureDocument({ tool, isMirrored: true }, DIVIDED_BITMAP), [2, 0]);

        expect(getPixel(bitmap, { x: 13, y: 0 })).toBe(expectedColor);
    });

    it('flips a stamp', () => {
        const bitmap = paintStroke(createPictureDocument({ tool: 'stamp', stampId: 'eye', isMirrored: true }), [0, 0]);

        expect(cropBitmap(bitmap, { x: 14, y: 0, width: 2, height: 2 })).toEqual(flipBitmap(getStampBitmap('eye')));
    });
});

describe('mirror on a model', () => {
    const rightArm = createTestPart({ id: 'right', origin: [-12, 0, -4] });
    const leftArm = createTestPart({ id: 'left', origin: [4, 0, -4], uv: [0, 20] });
    const pairedArms = [
        createTestPart({ ...rightArm, mirrorPartId: 'left' }),
        createTestPart({ ...leftArm, mirrorPartId: 'right', origin: [4, 9, -4] }),
    ];

    it.each([
        ['within the front of a centred part', [createTestPart()], [9, 8], [14, 8]],
        ['from the right side of a part to its left side', [createTestPart()], [0, 8], [23, 8]],
        ['to the declared pair, wherever it is', pairedArms, [9, 8], [14, 28]],
        ['to an undeclared part at the reflected position', [rightArm, leftArm], [9, 8], [14, 28]],
    ])('reflects %s', (_, parts, texel, expectedTexel) => {
        const bitmap = paintStroke(createSkinDocument({ isMirrored: true }, parts), texel);

        expect(findPixels(bitmap, RED)).toEqual([texel, expectedTexel]);
    });

    it('adds nothing to limbs that share a UV region', () => {
        const paintDocument = createSkinDocument({ isMirrored: true }, [rightArm, { ...leftArm, uv: [0, 0] }]);

        expect(findPixels(paintStroke(paintDocument, [9, 8]), RED)).toEqual([[9, 8]]);
    });
});
