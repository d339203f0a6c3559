import { uniq } from 'es-toolkit/array/uniq';

import type { Part } from '../modelSchema';
import { REST_POSE, type Pose } from '../partMatrices';
import { calculateLowestY } from '../partSpace';
import { getBoxCenter, isOnRightSide, isSidewaysLimb } from '../pivot';
import type { Animation, AxisName, Channel, InputName, Signal, Wave } from './animation';
import { buildRig, type Rig } from './rig';

const CONSTANT: Signal = { shape: 'constant' };
const IDLE_WAVE = createSineWave('timeSeconds', 90);
const TAIL_WAVE = createSineWave('timeSeconds', 180);
const HOVER_WAVE = createSineWave('timeSeconds', 150);
const SWIM_WAVE = createSineWave('timeSeconds', 360);
const FLAP_WAVE = createSineWave('timeSeconds', 720);
const STRIDE_WAVE = createSineWave('distanceMoved', 38);
const ATTACK_WAVE = createSineWave('attackProgress', 180);
const IDLE_BOUNCE_WAVE: Wave = { ...IDLE_WAVE, shape: 'rectifiedSine' };
const HOP_WAVE: Wave = { ...createSineWave('distanceMoved', 19), shape: 'rectifiedSine' };

const SEGMENT_PHASE_LAG_DEGREES = 40;
const ATTACK_ARM_PITCH_DEGREES = -100;
const MIN_ATTACK_SWING_DEGREES = 45;
const SIT_LEG_PITCH_DEGREES = -80;
const SIT_ARM_PITCH_DEGREES = -45;
const MIN_SIT_DESCENT_PX = 1;

/** Generates the animations of a model from its part types. An animation that would move no part is omitted. */
export function buildAnimations(parts: Part[]): Animation[] {
    const rig = buildRig(parts);
    const animations: Animation[] = [
        { name: 'idle', weightInput: null, channels: buildIdleChannels(rig) },
        { name: 'walk', weightInput: 'speedRatio', channels: buildWalkChannels(rig) },
        { name: 'attack', weightInput: null, channels: buildAttackChannels(rig) },
        { name: 'flap', weightInput: 'isAirborne', channels: buildFlapChannels(rig) },
        { name: 'swim', weightInput: 'isInWater', channels: buildSwimChannels(rig) },
        { name: 'tail', weightInput: null, channels: buildTailChannels(rig, 12, TAIL_WAVE) },
        { name: 'look', weightInput: null, channels: buildLookChannels(rig) },
    ];
    return animations.filter(({ channels }) => channels.length > 0);
}

export function buildSitAnimation(parts: Part[]): Animation {
    return { name: 'sit', weightInput: 'isSitting', channels: buildSitChannels(buildRig(parts), parts) };
}

function buildIdleChannels(rig: Rig): Channel[] {
    const limbChannels = [
        ...rig.heads.map((head) => createRotation(head, 'x', 3, IDLE_WAVE)),
        ...rig.arms.flatMap((arm) => [
            createRotation(arm, 'z', 3 * getSideSign(arm), CONSTANT),
            createRotation(arm, 'z', 3 * getSideSign(arm), IDLE_WAVE),
        ]),
        ...buildWingChannels(rig, 5, IDLE_WAVE),
    ];
    if (rig.legs.length > 0 && limbChannels.length > 0) return limbChannels;
    return [...limbChannels, ...rig.roots.map((root) => createTranslation(root, 'y', 0.8, IDLE_BOUNCE_WAVE))];
}

function buildWalkChannels(rig: Rig): Channel[] {
    return [...buildGaitChannels(rig), ...rig.arms.map((arm) => createSwing(arm, -35, STRIDE_WAVE))];
}

/** A body with legs strides, one with only a tail slithers, and one with neither hops. */
function buildGaitChannels(rig: Rig): Channel[] {
    if (rig.legs.length > 0) return buildLegChannels(rig, 45, STRIDE_WAVE);
    if (rig.tailSegments.length > 0) {
        return [
            ...rig.roots.map((root) => createRotation(root, 'y', 10, STRIDE_WAVE)),
            ...buildTailChannels(rig, 15, delayWave(STRIDE_WAVE, 1)),
        ];
    }
    return rig.roots.flatMap((root) => [
        createTranslation(root, 'y', 4, HOP_WAVE),
        createRotation(root, 'x', -6, STRIDE_WAVE),
    ]);
}

function buildAttackChannels({ roots, heads, arms }: Rig): Channel[] {
    if (arms.length > 0) {
        return arms.map((arm) => {
            // An arm that is raised at rest, such as a zombie's, has less far to go.
            const swingDegrees = Math.max(arm.rotation[0] - ATTACK_ARM_PITCH_DEGREES, MIN_ATTACK_SWING_DEGREES);
            return createSwing(arm, -swingDegrees, ATTACK_WAVE);
        });
    }
    return [
        ...heads.map((head) => createRotation(head, 'x', 30, ATTACK_WAVE)),
        ...roots.flatMap((root) => [
            createTranslation(root, 'z', -3, ATTACK_WAVE),
            createRotation(root, 'x', 6, ATTACK_WAVE),
        ]),
    ];
}

function buildFlapChannels(rig: Rig): Channel[] {
    return [
        ...buildWingChannels(rig, 40, FLAP_WAVE),
        ...rig.roots.map((root) => createTranslation(root, 'y', 0.8, HOVER_WAVE)),
    ];
}

function buildSwimChannels(rig: Rig): Channel[] {
    return [
        ...buildLegChannels(rig, 20, SWIM_WAVE),
        ...buildWingChannels(rig, 15, SWIM_WAVE),
        ...buildTailChannels(rig, 12, SWIM_WAVE),
        ...rig.roots.map((root) => createRotation(root, 'y', -3, SWIM_WAVE)),
    ];
}

function buildLookChannels({ heads }: Rig): Channel[] {
    return heads.flatMap((head) => [
        createRotation(head, 'x', 1, { shape: 'linear', input: 'targetPitchDegrees' }),
        createRotation(head, 'y', 1, { shape: 'linear', input: 'targetYawDegrees' }),
    ]);
}

/** Points the upright legs forwards, lifts hanging arms, and lowers the body until some part meets the ground. */
function buildSitChannels({ roots, arms, legs }: Rig, parts: Part[]): Channel[] {
    const hangingArms = arms.filter((arm) => !isSidewaysLimb(arm) && arm.rotation[0] > SIT_ARM_PITCH_DEGREES);
    const limbChannels = [
        ...legs
            .filter(isUprightLeg)
            .map((leg) => createRotation(leg, 'x', SIT_LEG_PITCH_DEGREES - leg.rotation[0], CONSTANT)),
        ...hangingArms.map((arm) => createRotation(arm, 'x', SIT_ARM_PITCH_DEGREES - arm.rotation[0], CONSTANT)),
    ];
    const limbPose: Pose = new Map(
        limbChannels.map(({ partId, amplitude }) => [partId, { rotation: [amplitude, 0, 0], position: [0, 0, 0] }]),
    );
    const clearancePx = Math.round(calculateLowestY(parts, limbPose) - calculateLowestY(parts, REST_POSE));
    const descentPx = Math.max(clearancePx, MIN_SIT_DESCENT_PX);
    return [...limbChannels, ...roots.map((root) => createTranslation(root, 'y', -descentPx, CONSTANT))];
}

/** False for a spider's leg, and for a flipper that is more than twice as long as it is high. */
function isUprightLeg(leg: Part): boolean {
    const [, height, depth] = leg.size;
    return !isSidewaysLimb(leg) && depth <= 2 * height;
}

/** Each leg moves against its neighbours: the leg on the other side, and the legs in the adjacent rows. */
function buildLegChannels({ legs }: Rig, degrees: number, wave: Wave): Channel[] {
    const rowZs = uniq(legs.map((leg) => getBoxCenter(leg)[2])).sort((first, second) => first - second);
    return legs.map((leg) => {
        const rowSign = rowZs.indexOf(getBoxCenter(leg)[2]) % 2 === 0 ? 1 : -1;
        return createSwing(leg, degrees * getSideSign(leg) * rowSign, wave);
    });
}

/** Rotations accumulate along a wing, so each further segment gets a smaller share of `degrees`. */
function buildWingChannels({ wingSegments }: Rig, degrees: number, wave: Wave): Channel[] {
    return wingSegments.map(({ part, index }) =>
        createRotation(part, 'z', (degrees / (index + 1)) * getSideSign(part), delayWave(wave, index)),
    );
}

function buildTailChannels({ tailSegments }: Rig, degrees: number, wave: Wave): Channel[] {
    return tailSegments.map(({ part, index }) => createRotation(part, 'y', degrees, delayWave(wave, index)));
}

/** Swings `limb` backwards for positive `degrees`. A sideways limb turns half as far, to clear its neighbours. */
function createSwing(limb: Part, degrees: number, signal: Signal): Channel {
    return isSidewaysLimb(limb)
        ? createRotation(limb, 'y', (degrees / 2) * getSideSign(limb), signal)
        : createRotation(limb, 'x', degrees, signal);
}

function createRotation(part: Part, axis: AxisName, degrees: number, signal: Signal): Channel {
    return { partId: part.id, property: 'rotation', axis, amplitude: degrees, signal };
}

function createTranslation(part: Part, axis: AxisName, distancePx: number, signal: Signal): Channel {
    return { partId: part.id, property: 'position', axis, amplitude: distancePx, signal };
}

function createSineWave(input: InputName, degreesPerUnit: number): Wave {
    return { shape: 'sine', input, degreesPerUnit, phaseDegrees: 0 };
}

function delayWave(wave: Wave, segmentIndex: number): Wave {
    return { ...wave, phaseDegrees: wave.phaseDegrees - SEGMENT_PHASE_LAG_DEGREES * segmentIndex };
}

function getSideSign(part: Part): number {
    return isOnRightSide(part) ? 1 : -1;
}
