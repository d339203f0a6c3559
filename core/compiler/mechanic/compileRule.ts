import type { Rule } from '@/core/mod/mechanic/ruleSchema';

import { combinePackContents } from '../combinePackContents';
import { TICKS_PER_SECOND } from '../functions/compileScheduler';
import { formatRawText } from '../functions/rawText';
import type { PackContent } from '../packContent';
import { compileAction } from './compileAction';
import { compileTrigger } from './compileTrigger';
import type { MechanicContext } from './mechanicContext';

/** `extraCommands` run after the rule's actions. */
export function compileRule(rule: Rule, context: MechanicContext, extraCommands: string[] = []): PackContent {
    const cooldownObjective = context.getStateName('cooldown');
    const randomObjective = context.getStateName('random');
    const actions = rule.actions.map((action, index) => compileAction(action, index, rule, context));
    const hasScriptAction = rule.actions.some(({ type }) => type === 'ignite' || type === 'projectile');
    const triggerCommands = [
        `scoreboard players add @s ${cooldownObjective} 0`,
        `scoreboard players random @s ${randomObjective} 1 100`,
        ...buildCooldownNotice(rule, cooldownObjective, context),
        `execute if entity @s[scores={${cooldownObjective}=..0,${randomObjective}=..${rule.chancePercent}}] run function ${context.getFunctionPath('run_actions')}`,
    ];
    return combinePackContents([
        compileTrigger(rule.trigger, triggerCommands, context),
        {
            scriptData: hasScriptAction ? {} : undefined,
            objectives: [cooldownObjective, randomObjective],
            tickCommands: [`scoreboard players remove @a[scores={${cooldownObjective}=1..}] ${cooldownObjective} 1`],
            behaviorFiles: context.createFunctionFiles({
                run_actions: [
                    `scoreboard players set @s ${cooldownObjective} ${rule.cooldownSeconds * TICKS_PER_SECOND}`,
                    ...actions.flatMap(({ commands }) => commands),
                    ...extraCommands,
                ],
            }),
        },
        ...actions.map(({ content = {} }) => content),
    ]);
}

/** Explains why using the item did nothing, except in the first second, while the button may still be held. */
function buildCooldownNotice(rule: Rule, cooldownObjective: string, { translate }: MechanicContext): string[] {
    const maxTicks = (rule.cooldownSeconds - 1) * TICKS_PER_SECOND;
    if (rule.trigger.event !== 'itemUsed' || maxTicks <= 0) return [];

    const notice = formatRawText(translate('game.cooldown'));
    return [`titleraw @s[scores={${cooldownObjective}=1..${maxTicks}}] actionbar ${notice}`];
}
