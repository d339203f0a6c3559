import { rangeRight } from 'es-toolkit/math/rangeRight';

import { isInstantEffect, type Effect } from '@/core/mod/effectSchema';
import { deriveName } from '@/core/mod/identifiers';
import type { Action, ActionOf, ActionTarget, Rule } from '@/core/mod/mechanic/ruleSchema';
import { getScriptEventId } from '@/pack-script/protocol';

import type { CompiledAction } from './compiledAction';
import { compileExplosion, compileLightning } from './compileHazards';
import { listTargetSelectors } from './listTargetSelectors';
import type { MechanicContext } from './mechanicContext';
import { buildGiveCommand } from './playerCommands';
import { buildSummonCommands } from '../functions/buildSummonCommands';
import { formatRawText } from '../functions/rawText';
import { SOUND_NAMES } from '../functions/soundNames';
import { compileProjectile } from '../mob/compileProjectile';
import type { PackContent } from '../packContent';
import { sanitizeText } from '../sanitizeText';

const SOUND_RADIUS_BLOCKS = 16;
const FIREBALL_DAMAGE = 6;
const MAX_TELEPORT_RISE_BLOCKS = 6;
const VANILLA_PROJECTILE_IDS = {
    arrow: 'minecraft:arrow',
    snowball: 'minecraft:snowball',
    egg: 'minecraft:egg',
    windCharge: 'minecraft:wind_charge_projectile',
};

export function compileAction(action: Action, index: number, rule: Rule, context: MechanicContext): CompiledAction {
    const { namespace } = context;
    const runAsTarget = (target: ActionTarget, command: string) => ({
        commands: listTargetSelectors(target, rule, namespace).map(
            (selector) => `execute at @s as ${selector} at @s run ${command}`,
        ),
    });

    switch (action.type) {
        case 'effect':
            return runAsTarget(action.target, buildEffectCommand(action.effect));
        case 'lightning':
            return compileLightning(rule.trigger, context);
        case 'explosion':
            return compileExplosion(action, index, rule.trigger, context);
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
        case 'teleport': {
            const { command, content } = compileTeleport(action, context);
            return { ...runAsTarget(action.target, command), content };
        }
        case 'ignite': {
            const eventId = getScriptEventId(namespace, 'ignite');
            return runAsTarget(action.target, `scriptevent ${eventId} ${action.burnSeconds}`);
        }
    }
}

/** The command counts the duration of an instant effect in ticks, and of any other in seconds. */
function buildEffectCommand({ effectId, durationSeconds, level }: Effect): string {
    return `effect @s ${effectId} ${isInstantEffect(effectId) ? 1 : durationSeconds} ${level - 1}`;
}

function compileTeleport(
    { direction, distanceBlocks }: ActionOf<'teleport'>,
    { getFunctionPath, createFunctionFiles }: MechanicContext,
): { command: string; content?: PackContent } {
    if (direction === 'random') return { command: `spreadplayers ~ ~ 1 ${distanceBlocks} @s` };

    // `checkForBlocks` refuses a destination inside a block (bedrock-samples, mojang-commands.json), as on any slope.
    // Of these attempts the last that succeeds counts, which is the lowest free position.
    const attempts = rangeRight(MAX_TELEPORT_RISE_BLOCKS + 1).map((riseBlocks) => `tp @s ~ ~${riseBlocks} ~ true`);
    return {
        command: `execute rotated ~ 0 positioned ^ ^ ^${distanceBlocks} run function ${getFunctionPath('teleport_target')}`,
        content: { behaviorFiles: createFunctionFiles({ teleport_target: attempts }) },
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
        content: compileProjectile({ name, displayName, style: 'fireball', damage: FIREBALL_DAMAGE }, context),
    };
}
