import { vec3 } from 'gl-matrix';

import { calculatePartMatrices, REST_POSE } from '@/core/model/partMatrices';

import { createTestLimb, createTestPart } from './createTestPart';

/** Creates a part whose pivot is (3, 8, 4). */
function createRotatedPart(rotation) {
    return createTestPart({ origin: [1, 2, 3], size: [4, 6, 2], pivotRatio: [0.5, 1, 0.5], rotation });
}

function createBodyPose(rotation, position) {
    return new Map([['body', { rotation, position }]]);
}

function transformTestPoint(matrix) {
    return [...vec3.transformMat4([0, 0, 0], [5, 2, 3], matrix)].map((coordinate) => Number(coordinate.toFixed(4)));
}

it.each([
    { rotation: [90, 0, 0], expected: [5, 7, 10] },
    { rotation: [0, 90, 0], expected: [2, 2, 2] },
    { rotation: [0, 0, 90], expected: [-3, 6, 3] },
    { rotation: [30, 45, 60], expected: [-0.4714, 2.6204, 4.0947] },
])('rotates (5, 2, 3) by $rotation to $expected', ({ rotation, expected }) => {
    const [matrix] = calculatePartMatrices([createRotatedPart(rotation)], REST_POSE);

    expect(transformTestPoint(matrix)).toEqual(expected);
});

it('adds the pose to the rest rotation on each axis', () => {
    const [matrix] = calculatePartMatrices([createRotatedPart([10, 45, 0])], createBodyPose([20, 0, 60], [0, 0, 0]));

    expect(transformTestPoint(matrix)).toEqual([-0.4714, 2.6204, 4.0947]);
});

it('translates a part after rotating it', () => {
    const [matrix] = calculatePartMatrices([createRotatedPart([90, 0, 0])], createBodyPose([0, 0, 0], [1, 2, 3]));

    expect(transformTestPoint(matrix)).toEqual([6, 9, 13]);
});

it('rotates a child with a parent that is listed after it', () => {
    const parts = [createTestLimb('leg', 'leg', [0, 0, 0]), createRotatedPart([90, 0, 0])];

    const [childMatrix] = calculatePartMatrices(parts, REST_POSE);

    expect(transformTestPoint(childMatrix)).toEqual([5, 7, 10]);
});
