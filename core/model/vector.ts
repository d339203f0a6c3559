import type { Vector3 } from './modelSchema';

/** The indices of x, y and z in a `Vector3`. */
export const AXES = [0, 1, 2] as const;

export type AxisIndex = (typeof AXES)[number];

export function createVector(getComponent: (axis: AxisIndex) => number): Vector3 {
    return [getComponent(0), getComponent(1), getComponent(2)];
}

export function replaceComponent(vector: Vector3, replacedAxis: AxisIndex, value: number): Vector3 {
    return createVector((axis) => (axis === replacedAxis ? value : vector[axis]));
}
