import { isInstantEffect, type Effect } from '@/core/mod/effectSchema';
import { deriveName } from '@/core/mod/identifiers';
import { resolveActionTarget } from '@/core/mod/mechanic/actionTargets';
import type { Action, ActionOf, ActionTarget, Rule } from '@/core/mod/mechanic/ruleSchema';
import { getScriptEventId, getVictimTag } from '@/pack-script/protocol';

import { combinePackContents } from '../combinePackContents';
import { compileMarker } from '../functions/compileMarker';
import { formatRawText } from '../functions/rawText';
import { compileProjectile } from '../mob/compileProjectile';
import type { PackContent } from '../packContent';
import { sanitizeText } from '../sanitizeText';
import { buildGiveCommand, buildSummonCommands, SOUND_NAMES } from './commands';
import type { MechanicContext } from './mechanicContext';

/** `commands` run as the player at the position of the event. `entity` is one that they summon. */
type CompiledAction = { commands: string[]; entity?: PackContent };

const CAST_DISTANCE_BLOCKS = 8;
const SOUND_RADIUS_BLOCKS = 16;
const FIREBALL_DAMAGE = 6;
const VANILLA_PROJECTILE_IDS = {
    arrow: 'minecraft:arrow',
    snowball: 'minecraft:snowball',
    egg: 'minecraft:egg',
    windCharge: 'minecraft:wind_charge_projectile',
};

export function compileAction(action: Action, index: number, rule: Rule, context: MechanicContext): CompiledAction {
    const { namespace } = context;
    const runAsTarget = (target: ActionTarget, command: string) => ({
        commands: [`execute at @s as ${buildSelector(target, rule, namespace)} at @s run ${command}`],
    });

    switch (action.type) {
        case 'effect':
            return runAsTarget(action.target, buildEffectCommand(action.effect));
        case 'lightning':
            return { commands: [buildHazardCommand('minecraft:lightning_bolt', rule)] };
        case 'explosion':
            return compileExplosion(action, deriveName(context.name, 'explosion', index), rule, context);
        case 'summon':
            return { commands: buildSummonCommands(action.mob, action.count, context) };
        case 'give':
            return runAsTarget(action.target, buildGiveCommand(action.stack, context));
        case 'message': {
            if (sanitizeText(action.text) === '') return { commands: [] };
            const command = action.channel === 'chat' ? 'tellraw @s' : 'titleraw @s title';
            return runAsTarget(action.target, `${command} ${formatRawText(action.text)}`);
        }
        case 'sound': {
            const listeners = `@a[r=${SOUND_RADIUS_BLOCKS}]`;
            return { commands: [`execute at @s run playsound ${SOUND_NAMES[action.soundId]} ${listeners} ~ ~ ~`] };
        }
        case 'projectile':
            return compileLaunch(action, context);
        case 'teleport':
            return runAsTarget(action.target, buildTeleportCommand(action));
        case 'ignite': {
            const eventId = getScriptEventId(namespace, 'ignite');
            return runAsTarget(action.target, `scriptevent ${eventId} ${action.burnSeconds}`);
        }
    }
}

function buildSelector(target: ActionTarget, { trigger, radiusBlocks }: Rule, namespace: string): string {
    switch (resolveActionTarget(target, trigger)) {
        case 'player':
            return '@s';
        case 'hitMob':
            return `@e[tag=${getVictimTag(namespace)}]`;
        case 'nearbyPlayers':
            return `@e[type=player,r=${radiusBlocks}]`;
        case 'nearbyMobs':
            return `@e[family=mob,r=${radiusBlocks}]`;
    }
}

/** The command counts the duration of an instant effect in ticks, and of any other in seconds. */
function buildEffectCommand({ effectId, durationSeconds, level }: Effect): string {
    return `effect @s ${effectId} ${isInstantEffect(effectId) ? 1 : durationSeconds} ${level - 1}`;
}

/** The last argument of `tp` refuses a destination inside a block. */
function buildTeleportCommand({ direction, distanceBlocks }: ActionOf<'teleport'>): string {
    return direction === 'forward'
        ? `execute rotated ~ 0 run tp @s ^ ^ ^${distanceBlocks} true`
        : `spreadplayers ~ ~ 1 ${distanceBlocks} @s`;
}

/** Summons a harmful entity. A used item casts it ahead, because the position of that event is the player's own. */
function buildHazardCommand(entityId: string, { trigger }: Rule): string {
    return trigger.event === 'itemUsed'
        ? `execute at @s rotated ~ 0 run summon ${entityId} ^ ^ ^${CAST_DISTANCE_BLOCKS}`
        : `summon ${entityId} ~ ~ ~`;
}

function compileExplosion(
    { power, breaksBlocks }: ActionOf<'explosion'>,
    name: string,
    rule: Rule,
    context: MechanicContext,
): CompiledAction {
    const identifier = `${context.namespace}:${name}`;
    const explode = { fuse_lit: true, fuse_length: 0.1, power, breaks_blocks: breaksBlocks, causes_fire: false };
    return {
        commands: [buildHazardCommand(identifier, rule)],
        entity: combinePackContents([
            compileMarker({ name, isPersistent: false, components: { 'minecraft:explode': explode } }, context),
            // A death message names the entity.
            { langEntries: { [`entity.${identifier}.name`]: context.displayName } },
        ]),
    };
}

function compileLaunch({ projectileId }: ActionOf<'projectile'>, context: MechanicContext): CompiledAction {
    const { namespace, displayName } = context;
    const command = `scriptevent ${getScriptEventId(namespace, 'launch_projectile')}`;
    if (projectileId !== 'fireball') return { commands: [`${command} ${VANILLA_PROJECTILE_IDS[projectileId]}`] };

    // The game's own fireball is not summonable.
    const name = deriveName(context.name, 'projectile');
    return {
        commands: [`${command} ${namespace}:${name}`],
        entity: compileProjectile({ name, displayName, style: 'fireball', damage: FIREBALL_DAMAGE }, context),
    };
}
