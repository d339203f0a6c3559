import { createPickBoxes } from '@/core/model/pickTexel';
import { TRANSPARENT } from '@/core/paint/color';
import { pickPaintTexel } from '@/core/paint/editor/pickPaintTexel';

import { createTestPart } from '../../model/createTestPart';
import { generateBitmap, WHITE } from '../testBitmaps';

const BOXES = createPickBoxes([createTestPart({ id: 'wing', origin: [-4, 0, -20] }), createTestPart({ uv: [0, 16] })]);

it.each([
    ['passes through a cut-out to the part behind it', (x, y) => y >= 16, { x: 8, y: 24 }],
    ['picks a hole through which the same part shows', (x) => x >= 16, { x: 8, y: 8 }],
    ['picks the nearest part of a transparent model', () => false, { x: 8, y: 8 }],
])('%s', (_, isPainted, expectedTexel) => {
    const bitmap = generateBitmap(64, 64, (x, y) => (isPainted(x, y) ? WHITE : TRANSPARENT));

    const texel = pickPaintTexel(BOXES, { origin: [-3.5, 7.5, -50], direction: [0, 0, 1] }, bitmap);

    expect(texel).toMatchObject(expectedTexel);
});
