import { calculateBounds, calculateModelBounds, listPartQuads } from '@/core/model/quads';

import { createTestPart } from './createTestPart';

const PART = createTestPart({ origin: [1, 2, 3], size: [4, 6, 2], uv: [10, 20] });

function listVertices(faceName) {
    const { face, corners } = listPartQuads(PART, 0).find((quad) => quad.face.name === faceName);
    const { x, y, width, height } = face.rect;
    return [
        { position: corners[0], texel: [x, y] },
        { position: corners[1], texel: [x + width, y] },
        { position: corners[2], texel: [x, y + height] },
        { position: corners[3], texel: [x + width, y + height] },
    ];
}

// The expected values are the output of Blockbench's box UV code, converted to Bedrock coordinates.
it.each([
    ['right', [1, 8, 5], [10, 22]],
    ['right', [1, 2, 3], [12, 28]],
    ['left', [5, 8, 3], [16, 22]],
    ['left', [5, 2, 5], [18, 28]],
    ['top', [5, 8, 3], [16, 22]],
    ['top', [1, 8, 5], [12, 20]],
    ['bottom', [5, 2, 5], [20, 20]],
    ['bottom', [1, 2, 3], [16, 22]],
    ['back', [5, 8, 5], [18, 22]],
    ['back', [1, 2, 5], [22, 28]],
    ['front', [1, 8, 3], [12, 22]],
    ['front', [5, 2, 3], [16, 28]],
])('maps the %s face at %j to texel %j', (faceName, position, texel) => {
    expect(listVertices(faceName)).toContainEqual({ position, texel });
});

it('moves every face outwards by the inflation', () => {
    const corners = listPartQuads(PART, 0.5).flatMap((quad) => quad.corners);

    expect(calculateBounds(corners)).toEqual({ min: [0.5, 1.5, 2.5], max: [5.5, 8.5, 5.5] });
});

it('gives a model without parts empty bounds', () => {
    expect(calculateModelBounds([])).toEqual({ min: [0, 0, 0], max: [0, 0, 0] });
});
