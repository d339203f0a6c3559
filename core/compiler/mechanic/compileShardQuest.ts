import { range } from 'es-toolkit/math/range';

import { getItemName } from '@/core/mod/item/getItemName';
import type { MechanicOf } from '@/core/mod/mechanic/mechanicSchema';
import { DEFAULT_RULE_SETTINGS } from '@/core/mod/mechanic/ruleEdits';

import { combinePackContents } from '../combinePackContents';
import { formatRawText } from '../functions/rawText';
import type { PackContent } from '../packContent';
import { compileRule } from './compileRule';
import type { MechanicContext } from './mechanicContext';
import { buildRewardCommands } from './playerCommands';

type ShardQuest = MechanicOf<'shards'>;

/** The quest's only state is the number of shards in each player's inventory. */
export function compileShardQuest(quest: ShardQuest, context: MechanicContext): PackContent {
    const { shard, shardCount, reward } = quest;
    const { mod, translate, getFunctionPath } = context;
    const shardId = context.resolveReference(shard);
    const shardName = getItemName(shard, mod, translate);
    return combinePackContents([
        {
            secondCommands: [
                `execute as @e[type=player,hasitem={item=${shardId},quantity=${shardCount}..}] run function ${getFunctionPath('give_reward')}`,
                `execute as @a[hasitem={item=${shardId},location=slot.weapon.mainhand}] run function ${getFunctionPath('show_progress')}`,
            ],
            behaviorFiles: context.createFunctionFiles({
                give_reward: [
                    `clear @s ${shardId} -1 ${shardCount}`,
                    ...buildRewardCommands(reward, translate('game.questComplete'), context),
                ],
                show_progress: range(1, shardCount).map((count) => {
                    const progress = formatRawText(`${shardName} ${count} / ${shardCount}`);
                    return `titleraw @s[hasitem={item=${shardId},quantity=${count}}] actionbar ${progress}`;
                }),
            }),
        },
        compileVanillaDrop(quest, context),
    ]);
}

/** The mod's own mobs drop shards by their loot tables. A vanilla table must not be overridden, so a rule gives them. */
function compileVanillaDrop(
    { shard, sourceMob, dropChancePercent }: ShardQuest,
    context: MechanicContext,
): PackContent {
    if (sourceMob?.source !== 'vanilla') return {};

    return compileRule(
        {
            ...DEFAULT_RULE_SETTINGS,
            trigger: { event: 'mobDefeated', subject: sourceMob },
            actions: [
                { type: 'give', target: 'player', stack: { item: shard, count: 1 } },
                { type: 'sound', soundId: 'chime' },
            ],
            chancePercent: dropChancePercent,
        },
        context,
    );
}
