import { range } from 'es-toolkit/math/range';
import { pick } from 'es-toolkit/object/pick';

import { deriveName } from '@/core/mod/identifiers';
import { MAX_PHASE_COUNT, type MechanicOf } from '@/core/mod/mechanic/mechanicSchema';
import { HEALTH_POINTS_PER_HEART, type Mob } from '@/core/mod/mob/mobSchema';

import { combinePackContents } from '../combinePackContents';
import type { CompileContext } from '../compileContext';
import { getProjectileStyle } from '../mob/behavior/attack';
import { buildMovementFragment } from '../mob/behavior/movement';
import { buildPersistenceFragment } from '../mob/behavior/persistence';
import { compileMob } from '../mob/compileMob';
import { compileProjectile } from '../mob/compileProjectile';
import { createSelfTrigger, type Components, type EntityFragment } from '../mob/entityFragment';
import type { PackContent } from '../packContent';

export const BOSS_RANGE_BLOCKS = 32;

const SPEED_GAIN_PER_PHASE = 0.25;
const DAMAGE_GAIN_PER_PHASE = 0.25;
const SPEED_COMPONENT_NAMES = ['minecraft:movement', 'minecraft:flying_speed', 'minecraft:underwater_movement'];

export function getPhaseProperty(namespace: string): string {
    return `${namespace}:phase`;
}

/** Compiles `mob` as a hostile, unrideable boss that drops the reward. Each phase has an equal share of its health. */
export function compileBossMob(mob: Mob, boss: MechanicOf<'necromancer'>, context: CompileContext): PackContent {
    const { item, count } = boss.reward;
    const rewardDrop = { item, minCount: count, maxCount: count, chancePercent: 100 };
    const bossMob: Mob = { ...mob, behavior: 'hostile', isRideable: false, drops: [...mob.drops, rewardDrop] };
    const laterPhases = range(2, boss.phaseCount + 1).map((phase) => {
        const { components, projectile } = compilePhaseAttack(bossMob, phase, context);
        const phaseComponents = { ...components, ...buildPhaseSpeed(bossMob, phase) };
        const maxHealth = calculatePhaseHealth(bossMob, phase, boss.phaseCount);
        return { projectile, fragment: buildPhaseFragment(phase, maxHealth, phaseComponents, context.namespace) };
    });
    const fragments = [
        buildBossFragment(bossMob, context),
        buildPersistenceFragment(bossMob),
        ...laterPhases.map(({ fragment }) => fragment),
    ];
    return combinePackContents([
        compileMob(bossMob, context, fragments),
        ...laterPhases.map(({ projectile = {} }) => projectile),
    ]);
}

function buildBossFragment(mob: Mob, { namespace, getDisplayName }: CompileContext): EntityFragment {
    return {
        // The range ignores `phaseCount`, so that a saved boss stays valid when an update lowers it.
        properties: { [getPhaseProperty(namespace)]: { type: 'int', range: [1, MAX_PHASE_COUNT], default: 1 } },
        components: {
            'minecraft:boss': { name: getDisplayName(mob), hud_range: BOSS_RANGE_BLOCKS, should_darken_sky: true },
            // Without the filter, a stray hit would turn the boss against its minions.
            'minecraft:behavior.hurt_by_target': {
                entity_types: { filters: { test: 'is_family', subject: 'other', value: 'player' }, max_dist: 64 },
            },
        },
    };
}

/** Returns the health points at which `phase` begins. */
function calculatePhaseHealth({ healthHearts }: Mob, phase: number, phaseCount: number): number {
    return Math.floor((healthHearts * HEALTH_POINTS_PER_HEART * (phaseCount - phase + 1)) / phaseCount);
}

function buildPhaseFragment(
    phase: number,
    maxHealth: number,
    components: Components,
    namespace: string,
): EntityFragment {
    const property = getPhaseProperty(namespace);
    const group = `${namespace}:phase_${phase}`;
    const event = `${namespace}:enter_phase_${phase}`;
    const filters = {
        all_of: [
            { test: 'int_property', domain: property, value: phase - 1 },
            { test: 'actor_health', operator: '>', value: 0 },
            { test: 'actor_health', operator: '<=', value: maxHealth },
        ],
    };
    return {
        components: { 'minecraft:environment_sensor': { triggers: [{ filters, ...createSelfTrigger(event) }] } },
        componentGroups: { [group]: components },
        events: { [event]: { set_property: { [property]: phase }, add: { component_groups: [group] } } },
    };
}

function buildPhaseSpeed(mob: Mob, phase: number): Components {
    const speedBps = mob.speedBps * (1 + SPEED_GAIN_PER_PHASE * (phase - 1));
    const { components = {} } = buildMovementFragment({ ...mob, speedBps });
    return pick(components, SPEED_COMPONENT_NAMES);
}

/** A shooter's damage belongs to its projectile, so each phase has its own. */
function compilePhaseAttack(
    mob: Mob,
    phase: number,
    context: CompileContext,
): { components: Components; projectile?: PackContent } {
    const damage = Math.ceil(mob.attackDamage * (1 + DAMAGE_GAIN_PER_PHASE * (phase - 1)));
    const style = getProjectileStyle(mob);
    if (style === null) return { components: { 'minecraft:attack': { damage } } };

    const name = deriveName(context.getName(mob.id), 'projectile', phase);
    return {
        components: { 'minecraft:shooter': { def: `${context.namespace}:${name}` } },
        projectile: compileProjectile({ name, displayName: context.getDisplayName(mob), style, damage }, context),
    };
}
