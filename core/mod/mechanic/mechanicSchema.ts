import { z } from 'zod';

import { CHANCE_PERCENT_RANGE } from '@/core/mod/dropSchema';
import { effectIdSchema } from '@/core/mod/effectSchema';
import { elementBaseSchema } from '@/core/mod/elementBaseSchema';
import { createRangeSchema, type NumberRange } from '@/core/mod/numberRange';
import { referenceSchema } from '@/core/mod/reference';

import {
    BURN_SECONDS_RANGE,
    ITEM_USE_COOLDOWN_SECONDS_RANGE,
    MAX_MESSAGE_LENGTH,
    RADIUS_BLOCKS_RANGE,
    ruleSchema,
} from './ruleSchema';
import { stackSchema } from './stackSchema';

export const MAX_PHASE_COUNT = 3;
export const MAX_TRADE_COUNT = 8;
export const MAX_TRADE_COST_COUNT = 2;
export const MAX_KIT_STACK_COUNT = 9;
export const MINIONS_PER_PHASE_RANGE: NumberRange = { min: 0, max: 10, step: 1 };
export const SHARD_COUNT_RANGE: NumberRange = { min: 2, max: 64, step: 1 };
export const WAVE_COUNT_RANGE: NumberRange = { min: 1, max: 10, step: 1 };
export const MOBS_PER_WAVE_RANGE: NumberRange = { min: 1, max: 10, step: 1 };
export const KILL_COUNT_RANGE: NumberRange = { min: 1, max: 200, step: 1 };
export const CURSE_SECONDS_RANGE: NumberRange = { min: 1, max: 30, step: 1 };
export const BLADE_HEALING_LEVEL_RANGE: NumberRange = { min: 0, max: 2, step: 1 };
export const TOTEM_HEALING_LEVEL_RANGE: NumberRange = { min: 1, max: 3, step: 1 };
export const TOTEM_HEALING_SECONDS_RANGE: NumberRange = { min: 3, max: 30, step: 1 };

const mechanicBaseSchema = elementBaseSchema.extend({ kind: z.literal('mechanic') });

const tradeSchema = z.object({ costs: z.array(stackSchema).min(1).max(MAX_TRADE_COST_COUNT), result: stackSchema });

export const mechanicSchema = z.discriminatedUnion('template', [
    mechanicBaseSchema.extend({
        template: z.literal('necromancer'),
        /** The boss: one of the mod's mobs, whose own health is divided among the phases. */
        mob: referenceSchema,
        /** 0 is a problem that Check reports, not a damaged document. */
        phaseCount: z.int().min(0).max(MAX_PHASE_COUNT),
        minion: referenceSchema,
        minionsPerPhase: createRangeSchema(MINIONS_PER_PHASE_RANGE),
        reward: stackSchema,
    }),
    mechanicBaseSchema.extend({
        template: z.literal('shards'),
        shard: referenceSchema,
        shardCount: createRangeSchema(SHARD_COUNT_RANGE),
        /** Null if the shards come only from elsewhere, such as a chest. */
        sourceMob: referenceSchema.nullable(),
        dropChancePercent: createRangeSchema(CHANCE_PERCENT_RANGE),
        reward: stackSchema,
    }),
    mechanicBaseSchema.extend({
        template: z.literal('nightWaves'),
        mob: referenceSchema,
        waveCount: createRangeSchema(WAVE_COUNT_RANGE),
        mobsPerWave: createRangeSchema(MOBS_PER_WAVE_RANGE),
        /** The item that skips the day, if any. */
        horn: referenceSchema.nullable(),
        reward: stackSchema,
    }),
    mechanicBaseSchema.extend({
        template: z.literal('hunt'),
        target: referenceSchema.nullable(),
        killCount: createRangeSchema(KILL_COUNT_RANGE),
        isRepeatable: z.boolean(),
        reward: stackSchema,
    }),
    mechanicBaseSchema.extend({
        template: z.literal('fireSword'),
        item: referenceSchema,
        burnSeconds: createRangeSchema(BURN_SECONDS_RANGE),
        chancePercent: createRangeSchema(CHANCE_PERCENT_RANGE),
    }),
    mechanicBaseSchema.extend({
        template: z.literal('cursedBlade'),
        item: referenceSchema,
        victimEffectId: effectIdSchema,
        wielderEffectId: effectIdSchema,
        /** The duration of both effects. */
        curseSeconds: createRangeSchema(CURSE_SECONDS_RANGE),
        /** The level of the wielder's instant health, or 0 for none. */
        healingLevel: createRangeSchema(BLADE_HEALING_LEVEL_RANGE),
    }),
    mechanicBaseSchema.extend({
        template: z.literal('healingTotem'),
        item: referenceSchema,
        /** The level of regeneration. */
        healingLevel: createRangeSchema(TOTEM_HEALING_LEVEL_RANGE),
        healingSeconds: createRangeSchema(TOTEM_HEALING_SECONDS_RANGE),
        radiusBlocks: createRangeSchema(RADIUS_BLOCKS_RANGE),
        cooldownSeconds: createRangeSchema(ITEM_USE_COOLDOWN_SECONDS_RANGE),
    }),
    mechanicBaseSchema.extend({
        template: z.literal('trader'),
        /** One of the mod's mobs. */
        mob: referenceSchema,
        trades: z.array(tradeSchema).max(MAX_TRADE_COUNT),
    }),
    mechanicBaseSchema.extend({
        template: z.literal('starterKit'),
        stacks: z.array(stackSchema).max(MAX_KIT_STACK_COUNT),
        greeting: z.string().max(MAX_MESSAGE_LENGTH),
    }),
    mechanicBaseSchema.extend({ template: z.literal('rule'), ...ruleSchema.shape }),
]);

export const MECHANIC_TEMPLATES = mechanicSchema.options.map(({ shape }) => shape.template.value);

export type Mechanic = z.infer<typeof mechanicSchema>;
export type MechanicTemplate = Mechanic['template'];
export type MechanicOf<Template extends MechanicTemplate> = Extract<Mechanic, { template: Template }>;
export type Trade = z.infer<typeof tradeSchema>;
