import type { Vector3 } from './modelSchema';

/** A camera direction. Yaw 0 faces the mob's front, positive yaw shows its right side, positive pitch its top. */
export type ViewAngles = { yawDegrees: number; pitchDegrees: number };

export const THREE_QUARTER_VIEW: ViewAngles = { yawDegrees: 35, pitchDegrees: 15 };

/** The lighting of thumbnails and of the 3D view. Intensities are factors on the sRGB value of a texel. */
export const LIGHTING = {
    ambientIntensity: 0.7,
    keyIntensity: 0.42,
    /** A unit vector towards the key light: x right, y up, z towards the camera. */
    keyDirection: [0.2, 0.64, 0.74] satisfies Vector3,
};
