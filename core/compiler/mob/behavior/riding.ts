import type { MobSettings } from '@/core/mod/mob/mobSchema';

import { createGroupSwap, type Components, type EntityFragment } from '../entityFragment';
import type { ModelMetrics } from '../measureModel';
import { calculateSeatPosition } from './seat';
import { calculateFlyingSpeed, calculateRiddenFlyingSpeed } from './speed';
import { getTamedGroupName } from './targeting';

const GROUND_CONTROLS: Components = {
    'minecraft:input_ground_controlled': {},
    // The default step is half a block, at which a mount stops at every hill.
    'minecraft:variable_max_auto_step': { base_value: 1.0625, controlled_value: 1.0625 },
    'minecraft:can_power_jump': {},
    // The middle of the range of the game's horses.
    'minecraft:horse.jump_strength': { value: 0.7 },
};

export function buildRidingFragments(mob: MobSettings, metrics: ModelMetrics, namespace: string): EntityFragment[] {
    if (!mob.isRideable) return [];

    /** A tameable mob carries a rider only once it is tamed. */
    function createMountFragment(components: Components): EntityFragment {
        return mob.behavior === 'tameable'
            ? { componentGroups: { [getTamedGroupName(namespace)]: components } }
            : { components };
    }

    const seatFragment = createMountFragment({
        'minecraft:is_tamed': {},
        'minecraft:behavior.player_ride_tamed': { priority: 1 },
        'minecraft:rideable': {
            seat_count: 1,
            family_types: ['player'],
            interact_text: 'action.interact.ride.horse',
            seats: [{ position: calculateSeatPosition(metrics, mob.scale) }],
        },
    });
    if (!mob.canFly) return [seatFragment, createMountFragment(GROUND_CONTROLS)];

    const mountEvent = `${namespace}:on_mount`;
    const dismountEvent = `${namespace}:on_dismount`;
    const riddenGroup = `${namespace}:ridden`;
    const unriddenGroup = `${namespace}:unridden`;
    return [
        seatFragment,
        createMountFragment({
            'minecraft:rideable': { on_rider_enter_event: mountEvent, on_rider_exit_event: dismountEvent },
            'minecraft:input_air_controlled': { strafe_speed_modifier: 1, backwards_movement_modifier: 0.5 },
        }),
        {
            components: { 'minecraft:physics': { has_gravity: false } },
            // Removing a group also removes the base component of the same name, so two groups swap the speed.
            componentGroups: {
                [riddenGroup]: { 'minecraft:flying_speed': { value: calculateRiddenFlyingSpeed(mob) } },
                [unriddenGroup]: { 'minecraft:flying_speed': { value: calculateFlyingSpeed(mob) } },
            },
            events: {
                [mountEvent]: createGroupSwap(unriddenGroup, riddenGroup),
                [dismountEvent]: createGroupSwap(riddenGroup, unriddenGroup),
            },
        },
    ];
}
