import { renderModel } from '@/core/model/renderModel';
import { createBitmap } from '@/core/paint/bitmap';

import { createTestPart } from './createTestPart';

const OPAQUE_WHITE = 0xffffffff;
const CUBE = createTestPart({ size: [2, 2, 2] });

/** Renders `CUBE` at 2×2 with one opaque texel, and returns the two rows with `#` for an opaque pixel. */
function renderTexel([x, y]: number[], view) {
    const texture = createBitmap(8, 4);
    texture.pixels[y * texture.width + x] = OPAQUE_WHITE;
    const characters = [...renderModel([CUBE], texture, 2, view).pixels].map((pixel) => (pixel === 0 ? '.' : '#'));
    return [characters.slice(0, 2).join(''), characters.slice(2).join('')];
}

it.each([
    { face: 'front', texel: [2, 2], yawDegrees: 0, pitchDegrees: 0 },
    { face: 'right', texel: [0, 2], yawDegrees: 90, pitchDegrees: 0 },
    { face: 'back', texel: [6, 2], yawDegrees: 180, pitchDegrees: 0 },
    { face: 'left', texel: [4, 2], yawDegrees: -90, pitchDegrees: 0 },
    { face: 'top', texel: [2, 0], yawDegrees: 0, pitchDegrees: 90 },
])('draws the first texel of the $face face at the top left when facing it', ({ texel, yawDegrees, pitchDegrees }) => {
    expect(renderTexel(texel, { yawDegrees, pitchDegrees })).toEqual(['#.', '..']);
});

it('shows the back face through a transparent front face', () => {
    expect(renderTexel([6, 2], { yawDegrees: 0, pitchDegrees: 0 })).toEqual(['.#', '..']);
});
