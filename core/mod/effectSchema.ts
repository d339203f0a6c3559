import { z } from 'zod';

import { createRangeSchema, type NumberRange } from './numberRange';

export const EFFECT_DURATION_SECONDS_RANGE: NumberRange = { min: 1, max: 600, step: 1 };
export const EFFECT_LEVEL_RANGE: NumberRange = { min: 1, max: 5, step: 1 };

const HELPFUL_EFFECT_IDS = [
    'speed',
    'jump_boost',
    'strength',
    'regeneration',
    'instant_health',
    'absorption',
    'health_boost',
    'resistance',
    'fire_resistance',
    'water_breathing',
    'night_vision',
    'invisibility',
    'haste',
    'slow_falling',
    'levitation',
] as const;
const HARMFUL_EFFECT_IDS = [
    'slowness',
    'weakness',
    'mining_fatigue',
    'hunger',
    'nausea',
    'blindness',
    'darkness',
    'poison',
    'wither',
    'instant_damage',
] as const;

/** The game's effect names without a namespace, in display order. */
export const EFFECT_IDS = [...HELPFUL_EFFECT_IDS, ...HARMFUL_EFFECT_IDS] as const;

export const effectIdSchema = z.enum(EFFECT_IDS);

export const effectSchema = z.object({
    effectId: effectIdSchema,
    /** Has no meaning for an instant effect. */
    durationSeconds: createRangeSchema(EFFECT_DURATION_SECONDS_RANGE),
    /** The game's amplifier plus 1. */
    level: createRangeSchema(EFFECT_LEVEL_RANGE),
});

export type EffectId = z.infer<typeof effectIdSchema>;
export type Effect = z.infer<typeof effectSchema>;

export function isHarmfulEffect(effectId: EffectId): boolean {
    return HARMFUL_EFFECT_IDS.some((harmfulId) => harmfulId === effectId);
}

/** An instant effect changes health once, so it is given for one tick whatever its `durationSeconds`. */
export function isInstantEffect(effectId: EffectId): boolean {
    return effectId === 'instant_health' || effectId === 'instant_damage';
}
