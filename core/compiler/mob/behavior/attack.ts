import { round } from 'es-toolkit/math/round';

import type { CompileContext } from '@/core/compiler/compileContext';
import { deriveName } from '@/core/mod/identifiers';
import type { Mob, MobSettings } from '@/core/mod/mob/mobSchema';

import { createSelfTrigger, type EntityFragment } from '../entityFragment';
import type { ProjectileStyle } from '../projectileArt';
import { calculateGoalMultiplier } from './speed';
import { getTamedGroupName } from './targeting';

// The blast's volume grows with `attackDamage`, and the creeper's damage gives the creeper's power.
const CREEPER_POWER = 3;
const CREEPER_DAMAGE = 3;
const MIN_EXPLOSION_POWER = 1;
const MIN_FUSE_RANGE_BLOCKS = 2.5;
const FUSE_REACH_BLOCKS = 1.5;
const FUSE_ESCAPE_BLOCKS = 3.5;

/** Returns what the mob shoots, or null if it never shoots. */
export function getProjectileStyle({ behavior, attackStyle }: MobSettings): ProjectileStyle | null {
    return behavior === 'peaceful' || attackStyle === 'melee' || attackStyle === 'explode' ? null : attackStyle;
}

/** Names the projectiles of the mob `mobName` before and after it is tamed. */
export function getProjectileNames(mobName: string): { wildName: string; tamedName: string } {
    return { wildName: deriveName(mobName, 'projectile'), tamedName: deriveName(mobName, 'projectile', 1) };
}

/** `widthBlocks` is the width of the collision box after scaling. */
export function buildAttackFragment(mob: Mob, widthBlocks: number, context: CompileContext): EntityFragment {
    if (mob.behavior === 'peaceful') return {};
    switch (mob.attackStyle) {
        case 'melee':
            return buildMeleeFragment(mob);
        case 'arrow':
        case 'fireball':
        case 'snowball':
            return buildRangedFragment(mob, context);
        case 'explode':
            return buildExplosionFragment(mob, widthBlocks, context);
    }
}

function buildMeleeFragment(mob: Mob): EntityFragment {
    return {
        components: {
            'minecraft:attack': { damage: mob.attackDamage },
            'minecraft:behavior.melee_box_attack': buildAttackGoal(mob),
        },
    };
}

function buildRangedFragment(mob: Mob, { namespace, getName }: CompileContext): EntityFragment {
    const { wildName, tamedName } = getProjectileNames(getName(mob.id));
    const tamedComponents = { 'minecraft:shooter': { def: `${namespace}:${tamedName}` } };
    return {
        ...(mob.behavior === 'tameable' && { componentGroups: { [getTamedGroupName(namespace)]: tamedComponents } }),
        components: {
            'minecraft:shooter': { def: `${namespace}:${wildName}` },
            'minecraft:behavior.ranged_attack': {
                ...buildAttackGoal(mob),
                attack_interval_min: 1,
                attack_interval_max: 3,
                attack_radius: 15,
                swing: true,
            },
        },
    };
}

function buildExplosionFragment(mob: Mob, widthBlocks: number, { namespace }: CompileContext): EntityFragment {
    const explodingGroup = `${namespace}:exploding`;
    const startEvent = `${namespace}:start_exploding`;
    const stopEvent = `${namespace}:stop_exploding`;
    const fuseRange = Math.max(MIN_FUSE_RANGE_BLOCKS, widthBlocks / 2 + FUSE_REACH_BLOCKS);
    return {
        components: {
            // With no reach, the melee goal only approaches the target.
            'minecraft:attack': { damage: 0 },
            'minecraft:behavior.melee_attack': { ...buildAttackGoal(mob), reach_multiplier: 0 },
            'minecraft:target_nearby_sensor': {
                inside_range: round(fuseRange, 1),
                outside_range: round(fuseRange + FUSE_ESCAPE_BLOCKS, 1),
                must_see: true,
                on_inside_range: createSelfTrigger(startEvent),
                on_outside_range: createSelfTrigger(stopEvent),
                on_vision_lost_inside_range: createSelfTrigger(stopEvent),
            },
            'minecraft:on_target_escape': createSelfTrigger(stopEvent),
        },
        componentGroups: { [explodingGroup]: { 'minecraft:explode': buildExplosion(mob) } },
        events: {
            [startEvent]: { add: { component_groups: [explodingGroup] } },
            [stopEvent]: { remove: { component_groups: [explodingGroup] } },
        },
    };
}

function buildExplosion({ attackDamage, explosionBreaksBlocks }: Mob): object {
    const power = CREEPER_POWER * Math.cbrt(attackDamage / CREEPER_DAMAGE);
    return {
        fuse_length: 1.5,
        fuse_lit: true,
        power: round(Math.max(power, MIN_EXPLOSION_POWER), 2),
        ...(attackDamage === 0 && { damage_scaling: 0 }),
        causes_fire: false,
        allow_underwater: true,
        breaks_blocks: explosionBreaksBlocks,
        destroy_affected_by_griefing: explosionBreaksBlocks,
    };
}

function buildAttackGoal(mob: Mob): object {
    return { priority: 4, speed_multiplier: calculateGoalMultiplier(mob) };
}
