import { modelSchema } from '@/core/model/modelSchema';

import { createTestPart } from './createTestPart';

it.each([
    ['a repeated id', [{}, {}], 'unique'],
    ['a missing parent', [{ parentId: 'missing' }], 'parentId'],
    ['a part that is its own parent', [{ parentId: 'body' }], 'parentId'],
    ['a cycle', [{ parentId: 'head' }, { id: 'head', parentId: 'body' }], 'parentId'],
    ['a one-sided pair', [{ mirrorPartId: 'head' }, { id: 'head' }], 'mirrorPartId'],
    [
        'a part paired with its child',
        [{ mirrorPartId: 'head' }, { id: 'head', parentId: 'body', mirrorPartId: 'body' }],
        'mirrorPartId',
    ],
    ['a net past the right edge', [{ uv: [33, 0] }], 'UV net'],
    ['a net past the bottom edge', [{ uv: [0, 49] }], 'UV net'],
    ['a distant origin', [{ origin: [0, 257, 0] }], '256'],
])('rejects %s', (_, partOverrides, expectedText) => {
    const model = { parts: partOverrides.map(createTestPart), textureWidth: 64, textureHeight: 64 };

    expect(modelSchema.safeParse(model).error.issues[0].message).toContain(expectedText);
});

it('accepts a net that ends at the edges of the texture', () => {
    const model = { parts: [createTestPart({ uv: [32, 48] })], textureWidth: 64, textureHeight: 64 };

    expect(modelSchema.safeParse(model).success).toBe(true);
});
