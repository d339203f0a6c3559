import { listPlacedBlockIds } from '@/core/catalog/items/vanillaItems';
import type { Trigger } from '@/core/mod/mechanic/ruleSchema';
import type { ScriptTrigger } from '@/pack-script/scriptData';

import { combinePackContents } from '../combinePackContents';
import { buildJoinDelayCommands } from '../functions/buildJoinDelayCommands';
import { compileStepPoll } from '../functions/compileStepPoll';
import { resolveMobTypeId } from '../mob/resolveMobTypeId';
import type { PackContent } from '../packContent';
import type { MechanicContext } from './mechanicContext';

/** Runs `commands` as the player, at the position of the event, whenever `trigger` fires. */
export function compileTrigger(trigger: Trigger, commands: string[], context: MechanicContext): PackContent {
    return combinePackContents([
        { behaviorFiles: context.createFunctionFiles({ handle_trigger: commands }) },
        compileDetection(trigger, context.getFunctionPath('handle_trigger'), context),
    ]);
}

function compileDetection(trigger: Trigger, functionPath: string, context: MechanicContext): PackContent {
    switch (trigger.event) {
        case 'itemUsed':
        case 'mobHit':
        case 'foodEaten':
            return compileScriptTrigger(trigger.event, context.resolveReference(trigger.subject), functionPath);
        case 'mobDefeated':
            return compileScriptTrigger(trigger.event, resolveMobTypeId(trigger.subject, context), functionPath);
        case 'blockBroken': {
            const blockIds = listPlacedBlockIds(context.resolveReference(trigger.subject));
            return combinePackContents(blockIds.map((id) => compileScriptTrigger('blockBroken', id, functionPath)));
        }
        case 'blockSteppedOn': {
            const blockId = context.resolveReference(trigger.subject);
            return compileStepPoll({ name: 'block', blockId, commands: [`function ${functionPath}`] }, context);
        }
        case 'playerJoined':
            return compileJoinPoll(trigger.isFirstJoinOnly, functionPath, context);
    }
}

function compileScriptTrigger(event: ScriptTrigger['event'], typeId: string | null, functionPath: string): PackContent {
    return { scriptData: { triggers: [{ event, typeId, functionPath }] } };
}

/** Fires for each player who lacks a tag. To fire on every join, the script removes that tag when a player joins. */
function compileJoinPoll(isFirstJoinOnly: boolean, functionPath: string, context: MechanicContext): PackContent {
    const { getStateName, getFunctionPath, createFunctionFiles } = context;
    const joinedTag = getStateName('joined');
    const delayObjective = getStateName('join_delay');
    const poll: PackContent = {
        objectives: [delayObjective],
        secondCommands: buildJoinDelayCommands(`tag=!${joinedTag}`, delayObjective, getFunctionPath('finish_join')),
        behaviorFiles: createFunctionFiles({ finish_join: [`tag @s add ${joinedTag}`, `function ${functionPath}`] }),
    };
    if (isFirstJoinOnly) return poll;

    return combinePackContents([
        poll,
        compileScriptTrigger('playerJoined', null, getFunctionPath('start_join')),
        { behaviorFiles: createFunctionFiles({ start_join: [`tag @s remove ${joinedTag}`] }) },
    ]);
}
