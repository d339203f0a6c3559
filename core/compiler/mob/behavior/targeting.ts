import { round } from 'es-toolkit/math/round';

import type { CompileContext } from '@/core/compiler/compileContext';
import { HEALTH_POINTS_PER_HEART, type MobSettings } from '@/core/mod/mob/mobSchema';

import { createGroupSwap, createSelfTrigger, type Components, type EntityFragment } from '../entityFragment';
import { calculateGoalMultiplier } from './speed';

const PANIC_MULTIPLIER = 1.25;
const TEMPT_RADIUS_BLOCKS = 16;
const FULL_HEAL_ITEM_COUNT = 5;

const NEUTRAL_COMPONENTS: Components = { 'minecraft:behavior.hurt_by_target': { priority: 3 } };
const HOSTILE_COMPONENTS: Components = {
    ...NEUTRAL_COMPONENTS,
    'minecraft:type_family': { family: ['monster'] },
    'minecraft:behavior.nearest_attackable_target': {
        priority: 4,
        must_see: true,
        reselect_targets: true,
        entity_types: [{ filters: { test: 'is_family', subject: 'other', value: 'player' }, max_dist: 24 }],
    },
};

const OWNER_DEFENSE_GOALS: Components = {
    'minecraft:behavior.owner_hurt_by_target': { priority: 1 },
    'minecraft:behavior.owner_hurt_target': { priority: 2 },
};

export function getTamedGroupName(namespace: string): string {
    return `${namespace}:tamed`;
}

/** Builds the goals by which `mob.behavior` decides whom the mob attacks, flees or follows. */
export function buildTargetingFragment(mob: MobSettings, context: CompileContext): EntityFragment {
    switch (mob.behavior) {
        case 'peaceful': {
            const speedMultiplier = round(PANIC_MULTIPLIER * calculateGoalMultiplier(mob), 4);
            return { components: { 'minecraft:behavior.panic': { priority: 1, speed_multiplier: speedMultiplier } } };
        }
        case 'neutral':
            return { components: NEUTRAL_COMPONENTS };
        case 'hostile':
            return { components: HOSTILE_COMPONENTS };
        case 'tameable':
            return buildTamingFragment(mob, context);
    }
}

function buildTamingFragment(mob: MobSettings, { namespace, resolveReference }: CompileContext): EntityFragment {
    const wildGroup = `${namespace}:wild`;
    const tamedGroup = getTamedGroupName(namespace);
    const tameEvent = `${namespace}:on_tame`;
    const tameItemId = resolveReference(mob.tameItem);
    const wildComponents = {
        'minecraft:tameable': {
            probability: 0.33,
            tame_items: [tameItemId],
            tame_event: createSelfTrigger(tameEvent),
        },
    };
    return {
        // The base repeats `wildComponents`, because a custom spawn event replaces `entity_spawned`.
        components: { ...NEUTRAL_COMPONENTS, ...wildComponents, ...buildTemptGoal(mob, tameItemId) },
        componentGroups: { [wildGroup]: wildComponents, [tamedGroup]: buildTamedComponents(mob, tameItemId) },
        events: {
            'minecraft:entity_spawned': { add: { component_groups: [wildGroup] } },
            [tameEvent]: createGroupSwap(wildGroup, tamedGroup),
        },
    };
}

/** Without this goal, a fast or flying mob does not stay within reach for long enough to be fed or mounted. */
function buildTemptGoal(mob: MobSettings, itemId: string): Components {
    return {
        'minecraft:behavior.tempt': {
            priority: 5,
            speed_multiplier: calculateGoalMultiplier(mob),
            within_radius: TEMPT_RADIUS_BLOCKS,
            can_tempt_vertically: true,
            items: [itemId],
        },
    };
}

/** A mount cannot sit, because sitting and mounting use the same button. */
export function canSit({ behavior, isRideable }: MobSettings): boolean {
    return behavior === 'tameable' && !isRideable;
}

function buildTamedComponents(mob: MobSettings, tameItemId: string): Components {
    const healAmount = Math.ceil((mob.healthHearts * HEALTH_POINTS_PER_HEART) / FULL_HEAL_ITEM_COUNT);
    return {
        'minecraft:is_tamed': {},
        'minecraft:persistent': {},
        'minecraft:healable': { items: [{ item: tameItemId, heal_amount: healAmount }] },
        // A harmless pet would only die in its owner's fights.
        ...(mob.attackDamage > 0 && OWNER_DEFENSE_GOALS),
        'minecraft:behavior.follow_owner': {
            priority: 5,
            speed_multiplier: calculateGoalMultiplier(mob),
            start_distance: 10,
            stop_distance: 2,
        },
        ...(canSit(mob) && { 'minecraft:sittable': {}, 'minecraft:behavior.stay_while_sitting': { priority: 2 } }),
    };
}
