import { vec3 } from 'gl-matrix';

import { buildAnimations } from '@/core/model/animation/buildAnimations';
import { evaluatePreviewPose } from '@/core/model/animation/evaluatePose';
import { listPosedQuads } from '@/core/model/quads';

import { TEST_BODIES } from './testBodies';

function listCorners(parts, mode, timeSeconds) {
    const pose = evaluatePreviewPose(buildAnimations(parts), { mode, timeSeconds, medium: 'ground' });
    return listPosedQuads(parts, pose).flatMap(({ corners }) => corners);
}

function getMaxDistancePx(corners, otherCorners) {
    return Math.max(...corners.map((corner, index) => vec3.distance(corner, otherCorners[index])));
}

describe.each(Object.entries(TEST_BODIES))('a %s', (_, parts) => {
    it('moves visibly while idle', () => {
        expect(getMaxDistancePx(listCorners(parts, 'idle', 0.75), listCorners(parts, 'idle', 2))).toBeGreaterThan(0.25);
    });

    it.each(['walk', 'attack'])('looks different in %s than while idle', (mode) => {
        expect(getMaxDistancePx(listCorners(parts, mode, 0.25), listCorners(parts, 'idle', 0.25))).toBeGreaterThan(1);
    });
});

it.each([
    ['ground', 0.98],
    ['water', 11.58],
    ['air', 40.98],
] as const)('in medium %s lifts a wing by %d° after 0.125 s', (medium, expectedDegrees) => {
    const pose = evaluatePreviewPose(buildAnimations(TEST_BODIES.dragon), { mode: 'idle', timeSeconds: 0.125, medium });

    expect(pose.get('wing_right').rotation[2]).toBeCloseTo(expectedDegrees);
});
