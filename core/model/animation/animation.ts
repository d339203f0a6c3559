/** What an animation reads from the mob. The game supplies it through Molang, and the editor simulates it. */
export type AnimationInputs = {
    timeSeconds: number;
    /** The position in the walk cycle, in the game's own unit. */
    distanceMoved: number;
    /** 0 at rest and 1 at a sprint. */
    speedRatio: number;
    /** Rises from 0 to 1 during one attack. */
    attackProgress: number;
    targetPitchDegrees: number;
    targetYawDegrees: number;
    isAirborne: boolean;
    isInWater: boolean;
    isSitting: boolean;
};

export type InputName = keyof AnimationInputs;

/** sin(`input` × `degreesPerUnit` + `phaseDegrees`). `rectifiedSine` is its absolute value. */
export type Wave = {
    shape: 'sine' | 'rectifiedSine';
    input: InputName;
    degreesPerUnit: number;
    phaseDegrees: number;
};

export type Signal = { shape: 'constant' } | { shape: 'linear'; input: InputName } | Wave;

export const AXIS_INDICES = { x: 0, y: 1, z: 2 } as const;

export type AxisName = keyof typeof AXIS_INDICES;

/** Adds `amplitude` × `signal` to one axis of a part's rest pose: degrees of rotation or pixels of position. */
export type Channel = {
    partId: string;
    property: 'rotation' | 'position';
    axis: AxisName;
    amplitude: number;
    signal: Signal;
};

export type Animation = {
    name: 'idle' | 'walk' | 'attack' | 'flap' | 'swim' | 'tail' | 'look' | 'sit';
    /** The input that multiplies every channel, or null for an animation that always plays in full. */
    weightInput: InputName | null;
    channels: Channel[];
};
