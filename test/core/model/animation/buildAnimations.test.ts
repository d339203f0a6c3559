import { buildAnimations, buildSitAnimation } from '@/core/model/animation/buildAnimations';

import { createTestLimb, createTestPart } from '../createTestPart';
import { TEST_BODIES } from './testBodies';

/** Returns the amplitudes of one animation by `<partId>.<property>.<axis>`. */
function getAmplitudes(parts, animationName) {
    const { channels } = [...buildAnimations(parts), buildSitAnimation(parts)].find(
        ({ name }) => name === animationName,
    );
    return Object.fromEntries(
        channels.map(({ partId, property, axis, amplitude }) => [`${partId}.${property}.${axis}`, amplitude]),
    );
}

it('swings diagonal legs together', () => {
    expect(getAmplitudes(TEST_BODIES.dragon, 'walk')).toEqual({
        'front_leg_right.rotation.x': 45,
        'front_leg_left.rotation.x': -45,
        'back_leg_right.rotation.x': -45,
        'back_leg_left.rotation.x': 45,
    });
});

it('swings an arm against the leg on its side', () => {
    expect(getAmplitudes(TEST_BODIES.biped, 'walk')).toMatchObject({
        'leg_right.rotation.x': 45,
        'arm_right.rotation.x': -35,
    });
});

it('swings sideways legs about the vertical axis', () => {
    expect(getAmplitudes(TEST_BODIES.spider, 'walk')).toEqual({
        'leg_right.rotation.y': 22.5,
        'leg_left.rotation.y': 22.5,
    });
});

it('flaps the wings symmetrically', () => {
    expect(getAmplitudes(TEST_BODIES.dragon, 'flap')).toMatchObject({
        'wing_right.rotation.z': 40,
        'wing_left.rotation.z': -40,
    });
});

it('attacks with the head when there are no arms', () => {
    expect(getAmplitudes(TEST_BODIES.dragon, 'attack')).toMatchObject({ 'head.rotation.x': 30 });
});

it.each([
    [0, -100],
    [-80, -45],
])('swings an arm that rests at %d° by %d° in an attack', (restDegrees, expectedDegrees) => {
    const parts = [createTestPart(), createTestLimb('arm', 'arm', [-6, 2, 0], { rotation: [restDegrees, 0, 0] })];

    expect(getAmplitudes(parts, 'attack')).toEqual({ 'arm.rotation.x': expectedDegrees });
});

it('does not turn a head that is attached to a head', () => {
    const parts = [...TEST_BODIES.snake, createTestLimb('jaw', 'head', [-1, 8, -6], { parentId: 'head' })];

    expect(getAmplitudes(parts, 'look')).toEqual({ 'head.rotation.x': 1, 'head.rotation.y': 1 });
});

it('lowers a sitting body onto its folded legs', () => {
    const parts = [createTestPart({ origin: [-4, 6, -4] }), createTestLimb('leg', 'leg', [-1, 0, -1])];

    expect(getAmplitudes(parts, 'sit')).toEqual({ 'leg.rotation.x': -80, 'body.position.y': -4 });
});

it('stops lowering a sitting body when it reaches the ground', () => {
    const parts = [createTestPart({ origin: [-4, 2, -4] }), createTestLimb('leg', 'leg', [4, 0, -1])];

    expect(getAmplitudes(parts, 'sit')).toMatchObject({ 'body.position.y': -2 });
});

it('builds no animation for a model without parts', () => {
    expect(buildAnimations([])).toEqual([]);
});

it('stops lowering a sitting body when another part reaches the ground', () => {
    const parts = [
        createTestPart({ origin: [-4, 6, -4] }),
        createTestLimb('leg', 'leg', [-1, 0, -1]),
        createTestLimb('cape', 'other', [-1, 2, 4]),
    ];

    expect(getAmplitudes(parts, 'sit')).toMatchObject({ 'body.position.y': -2 });
});
