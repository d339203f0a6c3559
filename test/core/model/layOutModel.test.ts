import { array, assert, integer, property, tuple } from 'fast-check';

import { layOutModel } from '@/core/model/layOutModel';

import { createTestPart } from './createTestPart';
import { listUvFaults } from './listUvFaults';

it.each([
    { partCount: 1, size: [8, 8, 8], textureWidth: 64, textureHeight: 64 },
    { partCount: 1, size: [32, 32, 32], textureWidth: 128, textureHeight: 64 },
    { partCount: 64, size: [32, 32, 32], textureWidth: 1024, textureHeight: 512 },
])('fits $partCount × $size into $textureWidth×$textureHeight', ({ partCount, size, ...expectedSize }) => {
    const parts = Array(partCount).fill(createTestPart({ size }));

    expect(layOutModel(parts)).toMatchObject(expectedSize);
});

it('gives every face of arbitrary parts its own region of the texture', () => {
    const lengthPx = integer({ min: 1, max: 32 });
    const part = tuple(lengthPx, lengthPx, lengthPx).map((size) => createTestPart({ size }));

    assert(
        property(array(part, { maxLength: 64, size: 'max' }), (parts) => {
            expect(listUvFaults(layOutModel(parts))).toEqual([]);
        }),
        { seed: 1 },
    );
});
