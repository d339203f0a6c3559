import type { CompileContext } from '@/core/compiler/compileContext';
import { HEALTH_POINTS_PER_HEART, type Mob } from '@/core/mod/mob/mobSchema';

import { hasSpawnRules } from '../buildSpawnRules';
import type { EntityFragment } from '../entityFragment';
import type { ModelMetrics } from '../measureModel';
import { buildAttackFragment } from './attack';
import { calculateCollisionBox, type CollisionBox } from './collisionBox';
import { buildMovementFragment } from './movement';
import { buildRidingFragments } from './riding';
import { buildTargetingFragment } from './targeting';

// A zombie has 10 hearts and gives 5 experience points.
const EXPERIENCE_PER_HEART = 0.5;

const PLAYER_SPACE_HEIGHT_BLOCKS = 2;

const LAVA_DAMAGE = { filters: { test: 'in_lava', subject: 'self', value: true }, cause: 'lava', damage_per_tick: 4 };

/** Lists the fragments of a mob's behaviour entity. Among its goals, the lower `priority` number wins. */
export function buildMobFragments(mob: Mob, metrics: ModelMetrics, context: CompileContext): EntityFragment[] {
    const collisionBox = calculateCollisionBox(mob, metrics);
    return [
        buildCommonFragment(mob, collisionBox, context),
        buildMovementFragment(mob),
        buildTargetingFragment(mob, context),
        buildAttackFragment(mob, collisionBox.width * mob.scale, context),
        ...buildRidingFragments(mob, metrics, context.namespace),
        buildFireFragment(mob),
        buildSpawningFragment(mob),
    ];
}

function buildCommonFragment(mob: Mob, collisionBox: CollisionBox, context: CompileContext): EntityFragment {
    const healthPoints = mob.healthHearts * HEALTH_POINTS_PER_HEART;
    const experience = Math.ceil(mob.healthHearts * EXPERIENCE_PER_HEART);
    return {
        components: {
            // Without the namespace, the name could be one of the game's own families.
            'minecraft:type_family': { family: [`${context.namespace}_${context.getName(mob.id)}`, 'mob'] },
            'minecraft:health': { value: healthPoints, max: healthPoints },
            'minecraft:scale': { value: mob.scale },
            'minecraft:collision_box': collisionBox,
            'minecraft:physics': {},
            'minecraft:pushable': { is_pushable: true, is_pushable_by_piston: true },
            'minecraft:nameable': {},
            ...(mob.behavior !== 'hostile' && { 'minecraft:leashable': {} }),
            'minecraft:breathable': {
                total_supply: 15,
                suffocate_time: 0,
                // A tall mob that spawns in a room would suffocate in its ceiling.
                ...(collisionBox.height * mob.scale > PLAYER_SPACE_HEIGHT_BLOCKS && { breathes_solids: true }),
            },
            'minecraft:follow_range': { value: 32, max: 32 },
            'minecraft:ambient_sound_interval': { value: 8, range: 16, event_name: 'ambient' },
            'minecraft:experience_reward': { on_death: `query.last_hit_by_player ? ${experience} : 0` },
            'minecraft:behavior.look_at_player': { priority: 8, look_distance: 8 },
            'minecraft:behavior.random_look_around': { priority: 9 },
        },
    };
}

function buildFireFragment({ isFireImmune, burnsInDaylight }: Mob): EntityFragment {
    if (isFireImmune) return { components: { 'minecraft:fire_immune': {} } };
    return {
        components: {
            'minecraft:hurt_on_condition': { damage_conditions: [LAVA_DAMAGE] },
            ...(burnsInDaylight && { 'minecraft:burns_in_daylight': {} }),
        },
    };
}

function buildSpawningFragment(mob: Mob): EntityFragment {
    if (!hasSpawnRules(mob)) return {};
    return {
        components: {
            'minecraft:despawn': { despawn_from_distance: {} },
            // In an ocean every mob spawns underwater, where it would otherwise drown.
            ...(mob.spawnBiomes.includes('ocean') && { 'minecraft:breathable': { breathes_water: true } }),
        },
    };
}
