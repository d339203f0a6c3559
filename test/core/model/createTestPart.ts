import type { Part } from '@/core/model/modelSchema';

/** Creates an 8×8×8 root part named `body` that stands on y = 0, unless overridden. */
export function createTestPart(overrides = {}): Part {
    return {
        id: 'body',
        type: 'body',
        parentId: null,
        mirrorPartId: null,
        size: [8, 8, 8],
        origin: [-4, 0, -4],
        rotation: [0, 0, 0],
        pivotRatio: null,
        uv: [0, 0],
        ...overrides,
    };
}

/** Creates a 2×6×2 child of `body`, unless overridden. */
export function createTestLimb(id, type, origin, overrides = {}) {
    return createTestPart({ id, type, origin, parentId: 'body', size: [2, 6, 2], ...overrides });
}
