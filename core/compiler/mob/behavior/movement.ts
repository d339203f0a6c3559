import type { MobSettings } from '@/core/mod/mob/mobSchema';

import type { Components, EntityFragment } from '../entityFragment';
import {
    calculateFlyingSpeed,
    calculateGoalMultiplier,
    calculateGroundMovement,
    calculateUnderwaterMovement,
} from './speed';

const FLOAT_GOAL = { 'minecraft:behavior.float': { priority: 0 } };
// `can_climb` covers ladders only.
const LAND_COMPONENTS = { ...FLOAT_GOAL, 'minecraft:can_climb': {} };
const WALK_NAVIGATION = { 'minecraft:navigation.walk': { can_path_over_water: true, avoid_damage_blocks: true } };
const CLIMB_NAVIGATION = { 'minecraft:navigation.climb': { can_path_over_water: true } };

export function isSwimmer({ canFly, locomotion }: MobSettings): boolean {
    return !canFly && locomotion === 'swim';
}

export function buildMovementFragment(mob: MobSettings): EntityFragment {
    const isStationary = mob.speedBps === 0;
    return {
        components: {
            'minecraft:movement': isStationary ? { value: 0, max: 0 } : { value: calculateGroundMovement(mob) },
            'minecraft:jump.static': {},
            // A stationary mob keeps its navigation, without which it does not shoot.
            ...(mob.canFly ? buildFlightComponents(mob) : buildLocomotionComponents(mob)),
            ...(!isStationary && buildWanderGoals(mob)),
        },
    };
}

/** Hovering is the only kind of flight with which a mob both chases and attacks. */
function buildFlightComponents(mob: MobSettings): Components {
    return {
        ...FLOAT_GOAL,
        'minecraft:can_fly': {},
        'minecraft:movement.hover': {},
        'minecraft:navigation.hover': {
            can_path_over_water: true,
            can_path_from_air: true,
            can_sink: false,
            avoid_water: true,
            avoid_damage_blocks: true,
        },
        'minecraft:flying_speed': { value: calculateFlyingSpeed(mob) },
        'minecraft:damage_sensor': { triggers: [{ cause: 'fall', deals_damage: 'no' }] },
    };
}

function buildLocomotionComponents(mob: MobSettings): Components {
    switch (mob.locomotion) {
        case 'walk':
            return { ...LAND_COMPONENTS, ...WALK_NAVIGATION, 'minecraft:movement.basic': {} };
        case 'hop':
            return { ...LAND_COMPONENTS, ...WALK_NAVIGATION, 'minecraft:movement.jump': { jump_delay: [0.16, 0.5] } };
        case 'climb':
            return { ...LAND_COMPONENTS, ...CLIMB_NAVIGATION, 'minecraft:movement.basic': {} };
        case 'swim':
            // Every swimmer is amphibious, because a new spawn egg is usually tried on land.
            return {
                'minecraft:movement.amphibious': {},
                'minecraft:navigation.generic': {
                    can_swim: true,
                    can_walk: true,
                    can_sink: false,
                    is_amphibious: true,
                    can_path_over_water: true,
                },
                'minecraft:underwater_movement': { value: calculateUnderwaterMovement(mob) },
                'minecraft:breathable': { breathes_water: true },
            };
    }
}

function buildWanderGoals(mob: MobSettings): Components {
    const goal = { priority: 7, speed_multiplier: calculateGoalMultiplier(mob) };
    if (mob.canFly) {
        const hoverGoal = { ...goal, xz_dist: 8, y_dist: 8, y_offset: -1, interval: 1, hover_height: [1, 4] };
        return { 'minecraft:behavior.random_hover': hoverGoal };
    }
    return {
        'minecraft:behavior.random_stroll': goal,
        ...(isSwimmer(mob) && {
            'minecraft:behavior.random_swim': { ...goal, priority: 6, interval: 0, xz_dist: 16, y_dist: 4 },
        }),
    };
}
