import { FORMAT_VERSIONS } from '@/core/compiler/formatVersions';
import {
    AXIS_INDICES,
    type Animation,
    type Channel,
    type InputName,
    type Wave,
} from '@/core/model/animation/animation';

/** A Molang expression for each axis of each animated property. */
type Bone = Partial<Record<Channel['property'], (string | 0)[]>>;

const INPUT_EXPRESSIONS: Record<InputName, string> = {
    timeSeconds: 'query.life_time',
    distanceMoved: 'query.modified_distance_moved',
    speedRatio: 'query.modified_move_speed',
    // The variable can be unset or negative between attacks.
    attackProgress: 'math.clamp((variable.attack_time ?? 0), 0, 1)',
    targetPitchDegrees: 'query.target_x_rotation',
    targetYawDegrees: 'query.target_y_rotation',
    isAirborne: '(!query.is_on_ground && !query.is_in_water)',
    isInWater: 'query.is_in_water',
    isSitting: 'query.is_sitting',
};

export function buildAnimationFile(animations: Animation[], getAnimationId: (animation: Animation) => string): object {
    return {
        format_version: FORMAT_VERSIONS.animation,
        animations: Object.fromEntries(
            animations.map((animation) => [getAnimationId(animation), { loop: true, bones: buildBones(animation) }]),
        ),
    };
}

/** Builds the client entity's `scripts.animate`, which plays each animation at its weight. */
export function buildAnimateScript(animations: Animation[]): (string | object)[] {
    return animations.map(({ name, weightInput }) =>
        weightInput === null ? name : { [name]: INPUT_EXPRESSIONS[weightInput] },
    );
}

/** Sums the channels of each axis. An axis without one stays 0. */
function buildBones({ channels }: Animation): object {
    const bonesByPartId = new Map<string, Bone>();
    for (const channel of channels) {
        const bone = bonesByPartId.get(channel.partId) ?? {};
        bonesByPartId.set(channel.partId, bone);
        const vector = (bone[channel.property] ??= [0, 0, 0]);
        const axisIndex = AXIS_INDICES[channel.axis];
        const term = formatChannel(channel);
        vector[axisIndex] = vector[axisIndex] === 0 ? term : `${vector[axisIndex]} + ${term}`;
    }
    return Object.fromEntries(bonesByPartId);
}

function formatChannel({ amplitude, signal }: Channel): string {
    switch (signal.shape) {
        case 'constant':
            return `${amplitude}`;
        case 'linear':
            return `${INPUT_EXPRESSIONS[signal.input]} * ${amplitude}`;
        case 'sine':
            return `${formatSine(signal)} * ${amplitude}`;
        case 'rectifiedSine':
            return `math.abs(${formatSine(signal)}) * ${amplitude}`;
    }
}

function formatSine({ input, degreesPerUnit, phaseDegrees }: Wave): string {
    const angle = `${INPUT_EXPRESSIONS[input]} * ${degreesPerUnit}`;
    if (phaseDegrees === 0) return `math.sin(${angle})`;
    return `math.sin(${angle} ${phaseDegrees < 0 ? '-' : '+'} ${Math.abs(phaseDegrees)})`;
}
