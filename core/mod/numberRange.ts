import { clamp } from 'es-toolkit/math/clamp';
import { round } from 'es-toolkit/math/round';
import { z } from 'zod';

/** The limits of one numeric field, shared by its schema, its slider and its checks. */
export type NumberRange = { min: number; max: number; step: number };

export function createRangeSchema({ min, max, step }: NumberRange) {
    return z.number().min(min).max(max).multipleOf(step);
}

/** Returns the value of `range` that is nearest to `value`. */
export function snapToRange(value: number, { min, max, step }: NumberRange): number {
    return clamp(round(Math.round(value / step) * step, 4), min, max);
}
