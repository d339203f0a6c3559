import type { MechanicOf } from '@/core/mod/mechanic/mechanicSchema';

import { combinePackContents } from '../combinePackContents';
import { formatRawCounter } from '../functions/rawText';
import type { PackContent } from '../packContent';
import { compileTrigger } from './compileTrigger';
import type { MechanicContext } from './mechanicContext';
import { buildRewardCommands } from './playerCommands';

export function compileHunt(hunt: MechanicOf<'hunt'>, context: MechanicContext): PackContent {
    const { target, killCount, isRepeatable, reward } = hunt;
    if (target === null) throw new Error(`target of hunt ${hunt.id} must be set, got null`);

    const { getStateName, getFunctionPath } = context;
    const killObjective = getStateName('kill_count');
    const completeTag = getStateName('complete');
    const hunter = isRepeatable ? '@s' : `@s[tag=!${completeTag}]`;
    const triggerCommand = `execute if entity ${hunter} run function ${getFunctionPath('count_kill')}`;
    return combinePackContents([
        compileTrigger({ event: 'mobDefeated', subject: target }, [triggerCommand], context),
        {
            objectives: [killObjective],
            behaviorFiles: context.createFunctionFiles({
                count_kill: [
                    `scoreboard players add @s ${killObjective} 1`,
                    `titleraw @s actionbar ${formatRawCounter(context.displayName, killObjective, killCount)}`,
                    `execute if score @s ${killObjective} matches ${killCount}.. run function ${getFunctionPath('give_reward')}`,
                ],
                give_reward: [
                    `scoreboard players set @s ${killObjective} 0`,
                    `tag @s add ${completeTag}`,
                    ...buildRewardCommands(reward, context.translate('game.huntComplete'), context),
                ],
            }),
        },
    ]);
}
