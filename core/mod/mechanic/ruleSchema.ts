import { z } from 'zod';

import { CHANCE_PERCENT_RANGE } from '@/core/mod/dropSchema';
import { effectSchema } from '@/core/mod/effectSchema';
import { createRangeSchema, type NumberRange } from '@/core/mod/numberRange';
import { referenceSchema } from '@/core/mod/reference';

import { stackSchema } from './stackSchema';

export const MAX_ACTION_COUNT = 5;
export const MAX_MESSAGE_LENGTH = 100;
export const COOLDOWN_SECONDS_RANGE: NumberRange = { min: 0, max: 300, step: 1 };
/** Holding the use button repeats its event several times a second. */
export const ITEM_USE_COOLDOWN_SECONDS_RANGE: NumberRange = { ...COOLDOWN_SECONDS_RANGE, min: 1 };
export const RADIUS_BLOCKS_RANGE: NumberRange = { min: 1, max: 16, step: 1 };
export const EXPLOSION_POWER_RANGE: NumberRange = { min: 1, max: 6, step: 1 };
export const SUMMON_COUNT_RANGE: NumberRange = { min: 1, max: 10, step: 1 };
export const TELEPORT_DISTANCE_BLOCKS_RANGE: NumberRange = { min: 2, max: 32, step: 1 };
export const BURN_SECONDS_RANGE: NumberRange = { min: 1, max: 30, step: 1 };

const SUBJECT_EVENTS = ['itemUsed', 'mobHit', 'foodEaten', 'mobDefeated', 'blockSteppedOn', 'blockBroken'] as const;
export const TRIGGER_EVENTS = [...SUBJECT_EVENTS, 'playerJoined'] as const;
export const PLAYER_TARGETS = ['player', 'nearbyPlayers'] as const;
export const ACTION_TARGETS = ['player', 'hitMob', 'nearbyPlayers', 'nearbyMobs'] as const;
export const MESSAGE_CHANNELS = ['chat', 'title'] as const;
export const SOUND_IDS = ['levelUp', 'chime', 'magic', 'horn', 'roar', 'thunder', 'bell', 'burp'] as const;
export const PROJECTILE_IDS = ['fireball', 'arrow', 'snowball', 'egg', 'windCharge'] as const;
export const TELEPORT_DIRECTIONS = ['forward', 'random'] as const;

const triggerSchema = z.discriminatedUnion('event', [
    /** `subject` is the item, mob or block of the event. For `mobHit` it is the held item. */
    z.object({ event: z.enum(SUBJECT_EVENTS), subject: referenceSchema }),
    z.object({ event: z.literal('playerJoined'), isFirstJoinOnly: z.boolean() }),
]);

/** An action without a `target` happens at the position of the event. */
const actionSchema = z.discriminatedUnion('type', [
    z.object({ type: z.literal('effect'), target: z.enum(ACTION_TARGETS), effect: effectSchema }),
    z.object({ type: z.literal('lightning') }),
    z.object({
        type: z.literal('explosion'),
        power: createRangeSchema(EXPLOSION_POWER_RANGE),
        breaksBlocks: z.boolean(),
    }),
    z.object({ type: z.literal('summon'), mob: referenceSchema, count: createRangeSchema(SUMMON_COUNT_RANGE) }),
    z.object({ type: z.literal('give'), target: z.enum(PLAYER_TARGETS), stack: stackSchema }),
    z.object({
        type: z.literal('message'),
        target: z.enum(PLAYER_TARGETS),
        text: z.string().max(MAX_MESSAGE_LENGTH),
        channel: z.enum(MESSAGE_CHANNELS),
    }),
    z.object({ type: z.literal('sound'), soundId: z.enum(SOUND_IDS) }),
    z.object({ type: z.literal('projectile'), projectileId: z.enum(PROJECTILE_IDS) }),
    z.object({
        type: z.literal('teleport'),
        target: z.enum(ACTION_TARGETS),
        direction: z.enum(TELEPORT_DIRECTIONS),
        distanceBlocks: createRangeSchema(TELEPORT_DISTANCE_BLOCKS_RANGE),
    }),
    z.object({
        type: z.literal('ignite'),
        target: z.enum(ACTION_TARGETS),
        burnSeconds: createRangeSchema(BURN_SECONDS_RANGE),
    }),
]);

export const ACTION_TYPES = actionSchema.options.map(({ shape }) => shape.type.value);

export const ruleSchema = z.object({
    trigger: triggerSchema,
    actions: z.array(actionSchema).max(MAX_ACTION_COUNT),
    chancePercent: createRangeSchema(CHANCE_PERCENT_RANGE),
    /** Counted for each player separately. */
    cooldownSeconds: createRangeSchema(COOLDOWN_SECONDS_RANGE),
    /** The reach of the targets `nearbyPlayers` and `nearbyMobs`, measured from the player. */
    radiusBlocks: createRangeSchema(RADIUS_BLOCKS_RANGE),
});

export type Rule = z.infer<typeof ruleSchema>;
export type Trigger = Rule['trigger'];
export type TriggerEvent = Trigger['event'];
export type Action = z.infer<typeof actionSchema>;
export type ActionType = Action['type'];
export type ActionOf<Type extends ActionType> = Extract<Action, { type: Type }>;
export type ActionTarget = (typeof ACTION_TARGETS)[number];
