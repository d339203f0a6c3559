import { createTestLimb, createTestPart } from '@/test/core/model/createTestPart';

import { compileTestEntity, createTestModel } from './compileTestMob';

const TORSO = createTestPart({ size: [8, 17, 24] });

function compileCollisionBox(parts, overrides = {}) {
    return compileTestEntity({ model: createTestModel(parts), ...overrides }).components['minecraft:collision_box'];
}

it('fits a zombie through a doorway', () => {
    expect(compileTestEntity().components['minecraft:collision_box']).toEqual({ width: 0.5, height: 1.938 });
});

it('averages the width and the depth', () => {
    expect(compileCollisionBox([TORSO])).toEqual({ width: 1, height: 1 });
});

it('ignores wings', () => {
    const wing = createTestLimb('wing', 'wing', [4, 8, 0], { size: [32, 1, 8] });

    expect(compileCollisionBox([TORSO, wing])).toEqual({ width: 1, height: 1 });
});

it('uses every part of a model without a body, head or leg', () => {
    expect(compileCollisionBox([{ ...TORSO, type: 'other' }])).toEqual({ width: 1, height: 1 });
});

it('leaves scaling to the game', () => {
    expect(compileCollisionBox([TORSO], { scale: 6 })).toEqual({ width: 1, height: 1 });
});

it('is at least 0.25 blocks after scaling', () => {
    expect(compileCollisionBox([TORSO], { scale: 0.2 })).toEqual({ width: 1.25, height: 1.25 });
});

it('is at most 1.5 blocks after scaling for a melee flyer', () => {
    expect(compileCollisionBox([TORSO], { scale: 6, canFly: true })).toEqual({ width: 0.25, height: 0.25 });
});

it('keeps its full size for a ranged flyer', () => {
    const overrides = { scale: 6, canFly: true, attackStyle: 'fireball' };

    expect(compileCollisionBox([TORSO], overrides)).toEqual({ width: 1, height: 1 });
});
