import { deriveName } from '@/core/mod/identifiers';
import type { ActionOf, Trigger } from '@/core/mod/mechanic/ruleSchema';
import { getVictimTag } from '@/pack-script/protocol';

import { combinePackContents } from '../combinePackContents';
import type { CompiledAction } from './compiledAction';
import type { MechanicContext } from './mechanicContext';
import { compileMarker } from '../functions/compileMarker';

const MIN_CAST_DISTANCE_BLOCKS = 8;
const BLAST_RADIUS_BLOCKS_PER_POWER = 2;
// Resistance at amplifier 4 cancels all damage. The last argument hides the particles.
const DAMAGE_PROTECTION_COMMAND = 'effect @s resistance 1 4 true';
const FIRE_PROTECTION_COMMAND = 'effect @s fire_resistance 10 0 true';

type Hazard = { entityId: string; castDistanceBlocks: number; protectionCommands: string[] };

const LIGHTNING: Hazard = {
    entityId: 'minecraft:lightning_bolt',
    castDistanceBlocks: MIN_CAST_DISTANCE_BLOCKS,
    protectionCommands: [DAMAGE_PROTECTION_COMMAND, FIRE_PROTECTION_COMMAND],
};

export function compileLightning(trigger: Trigger, { namespace }: MechanicContext): CompiledAction {
    return { commands: buildHazardCommands(LIGHTNING, trigger, namespace) };
}

export function compileExplosion(
    { power, breaksBlocks }: ActionOf<'explosion'>,
    actionIndex: number,
    trigger: Trigger,
    context: MechanicContext,
): CompiledAction {
    const name = deriveName(context.name, 'explosion', actionIndex);
    const hazard = {
        entityId: `${context.namespace}:${name}`,
        castDistanceBlocks: Math.max(MIN_CAST_DISTANCE_BLOCKS, power * BLAST_RADIUS_BLOCKS_PER_POWER),
        protectionCommands: [DAMAGE_PROTECTION_COMMAND],
    };
    const explode = { fuse_lit: true, fuse_length: 0.1, power, breaks_blocks: breaksBlocks, causes_fire: false };
    return {
        commands: buildHazardCommands(hazard, trigger, context.namespace),
        content: combinePackContents([
            compileMarker({ name, isPersistent: false, components: { 'minecraft:explode': explode } }, context),
            // A death message names the entity.
            { langEntries: { [`entity.${hazard.entityId}.name`]: context.displayName } },
        ]),
    };
}

/** Spares the player who triggers the hazard, except for a stepped-on block or a food, which act as traps. */
function buildHazardCommands(hazard: Hazard, trigger: Trigger, namespace: string): string[] {
    const { entityId, protectionCommands } = hazard;
    switch (trigger.event) {
        case 'itemUsed':
            return buildCastCommands(hazard, getVictimTag(namespace));
        case 'blockSteppedOn':
        case 'foodEaten':
            return [`summon ${entityId} ~ ~ ~`];
        case 'mobHit':
        case 'mobDefeated':
        case 'blockBroken':
        case 'playerJoined':
            return [...protectionCommands, `summon ${entityId} ~ ~ ~`];
    }
}

/** Casts the hazard at the mob that the player aims at, or without one ahead of them at a safe distance. */
function buildCastCommands({ entityId, castDistanceBlocks, protectionCommands }: Hazard, victimTag: string): string[] {
    const aimedMob = `@e[tag=${victimTag}]`;
    const nearAimedMob = `@e[tag=${victimTag},r=${castDistanceBlocks}]`;
    return [
        ...protectionCommands.map((command) => `execute at @s if entity ${nearAimedMob} run ${command}`),
        `execute at ${aimedMob} run summon ${entityId} ~ ~ ~`,
        `execute unless entity ${aimedMob} at @s rotated ~ 0 run summon ${entityId} ^ ^ ^${castDistanceBlocks}`,
    ];
}
