import { glMatrix } from 'gl-matrix';

import type { Vector3 } from '../modelSchema';
import type { Pose } from '../partMatrices';
import { AXIS_INDICES, type Animation, type AnimationInputs, type Signal } from './animation';

export type PreviewMode = 'idle' | 'walk' | 'attack';

type PreviewState = { mode: PreviewMode; timeSeconds: number; medium: 'ground' | 'air' | 'water' };

const WALK_SPEED_RATIO = 0.8;
const WALK_DISTANCE_PER_SECOND = 10;
const ATTACK_INTERVAL_SECONDS = 1;
const ATTACK_DURATION_SECONDS = 0.5;

export function evaluatePreviewPose(animations: Animation[], { mode, timeSeconds, medium }: PreviewState): Pose {
    const attackProgress = Math.min((timeSeconds % ATTACK_INTERVAL_SECONDS) / ATTACK_DURATION_SECONDS, 1);
    return evaluatePose(animations, {
        timeSeconds,
        distanceMoved: mode === 'walk' ? timeSeconds * WALK_DISTANCE_PER_SECOND : 0,
        speedRatio: mode === 'walk' ? WALK_SPEED_RATIO : 0,
        attackProgress: mode === 'attack' ? attackProgress : 0,
        targetPitchDegrees: 0,
        targetYawDegrees: 0,
        isAirborne: medium === 'air',
        isInWater: medium === 'water',
        isSitting: false,
    });
}

export function evaluatePose(animations: Animation[], inputs: AnimationInputs): Pose {
    const pose = new Map<string, { rotation: Vector3; position: Vector3 }>();
    for (const { weightInput, channels } of animations) {
        const weight = weightInput === null ? 1 : Number(inputs[weightInput]);
        if (weight === 0) continue;

        for (const { partId, property, axis, amplitude, signal } of channels) {
            const partPose = pose.get(partId) ?? { rotation: [0, 0, 0], position: [0, 0, 0] };
            partPose[property][AXIS_INDICES[axis]] += weight * amplitude * evaluateSignal(signal, inputs);
            pose.set(partId, partPose);
        }
    }
    return pose;
}

function evaluateSignal(signal: Signal, inputs: AnimationInputs): number {
    switch (signal.shape) {
        case 'constant':
            return 1;
        case 'linear':
            return Number(inputs[signal.input]);
        case 'sine': {
            const degrees = Number(inputs[signal.input]) * signal.degreesPerUnit + signal.phaseDegrees;
            return Math.sin(glMatrix.toRadian(degrees));
        }
        case 'rectifiedSine':
            return Math.abs(evaluateSignal({ ...signal, shape: 'sine' }, inputs));
    }
}
