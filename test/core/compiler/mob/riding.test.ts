import { createTestLimb, createTestPart } from '@/test/core/model/createTestPart';

import { compileTestEntity, createTestModel } from './compileTestMob';

const TORSO = createTestPart({ size: [8, 16, 16], origin: [-4, 0, -4] });

function compileSeatPosition(parts, scale = 1) {
    const { components } = compileTestEntity({ isRideable: true, model: createTestModel(parts), scale });
    return components['minecraft:rideable'].seats[0].position;
}

it.each([
    [false, 'minecraft:input_ground_controlled'],
    [true, 'minecraft:input_air_controlled'],
])('steers a mount whose canFly is %s with %s', (canFly, expectedName) => {
    const { components } = compileTestEntity({ isRideable: true, canFly });

    expect(Object.keys(components).filter((name) => name.endsWith('_controlled'))).toEqual([expectedName]);
});

it('turns gravity off for a flying mount', () => {
    const { components } = compileTestEntity({ isRideable: true, canFly: true });

    expect(components['minecraft:physics']).toEqual({ has_gravity: false });
});

it("restores a flying mount's speed when the rider leaves", () => {
    const { components, events } = compileTestEntity({ isRideable: true, canFly: true });

    expect(events[components['minecraft:rideable'].on_rider_exit_event]).toEqual({
        remove: { component_groups: ['ns:ridden'] },
        add: { component_groups: ['ns:unridden'] },
    });
});

describe('a tameable mount', () => {
    it('is rideable only once tamed', () => {
        const entity = compileTestEntity({ isRideable: true, behavior: 'tameable' });

        expect(entity.components['minecraft:rideable']).toBeUndefined();
        expect(entity.component_groups['ns:tamed']['minecraft:rideable']).toBeDefined();
    });

    it('does not sit', () => {
        const entity = compileTestEntity({ isRideable: true, behavior: 'tameable' });

        expect(entity.component_groups['ns:tamed']['minecraft:sittable']).toBeUndefined();
    });
});

describe('the seat', () => {
    it('is on the centre of the torso, with +Z forward', () => {
        expect(compileSeatPosition([TORSO])).toEqual([0, 0.8, -0.25]);
    });

    it('is on top of a hump', () => {
        const hump = createTestLimb('hump', 'other', [-3, 16, 0], { size: [6, 8, 8] });

        expect(compileSeatPosition([TORSO, hump])).toEqual([0, 1.3, -0.25]);
    });

    it('ignores a thin fin', () => {
        const fin = createTestLimb('fin', 'other', [-0.5, 16, 0], { size: [1, 8, 8] });

        expect(compileSeatPosition([TORSO, fin])).toEqual([0, 0.8, -0.25]);
    });

    it("does not scale the rider's hip height", () => {
        expect(compileSeatPosition([TORSO], 4)).toEqual([0, 0.95, -0.25]);
    });
});
