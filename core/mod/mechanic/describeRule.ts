import { isInstantEffect } from '@/core/mod/effectSchema';
import { getItemName } from '@/core/mod/item/getItemName';
import { getMobName } from '@/core/mod/mob/mobReference';
import type { Mod } from '@/core/mod/modSchema';
import type { MessageId, MessageValues, Translate } from '@/core/text/message';

import { resolveActionTarget } from './actionTargets';
import type { Action, Rule, Trigger } from './ruleSchema';

/** A message that marks its key words with `<b>`. */
export type Sentence = { id: MessageId; values?: MessageValues };

export function describeRule(rule: Rule, mod: Mod, translate: Translate): Sentence[] {
    const { trigger, actions } = rule;
    const actionSentences = actions.map((action): Sentence => ({
        id: `action.${action.type}.summary`,
        values: {
            event: trigger.event,
            ...('target' in action && { target: resolveActionTarget(action.target, trigger) }),
            ...getActionValues(action, mod, translate),
        },
    }));
    return [
        { id: `trigger.${trigger.event}.summary`, values: getTriggerValues(trigger, mod, translate) },
        ...(actions.length > 0 ? actionSentences : [{ id: 'rule.noActions.summary' as const }]),
        ...describeChance(rule.chancePercent),
        ...describeCooldown(rule.cooldownSeconds),
    ];
}

export function describeChance(chancePercent: number): Sentence[] {
    return chancePercent < 100 ? [{ id: 'rule.chance.summary', values: { chance: chancePercent / 100 } }] : [];
}

export function describeCooldown(seconds: number): Sentence[] {
    return seconds > 0 ? [{ id: 'rule.cooldown.summary', values: { seconds } }] : [];
}

/** Returns the values of the messages about `trigger`. */
export function getTriggerValues(trigger: Trigger, mod: Mod, translate: Translate): MessageValues {
    if (trigger.event === 'playerJoined') return { join: trigger.isFirstJoinOnly ? 'first' : 'every' };

    const getSubjectName = trigger.event === 'mobDefeated' ? getMobName : getItemName;
    return { subject: getSubjectName(trigger.subject, mod, translate) };
}

function getActionValues(action: Action, mod: Mod, translate: Translate): MessageValues {
    switch (action.type) {
        case 'effect': {
            const { effectId, durationSeconds } = action.effect;
            return {
                effect: translate(`effect.${effectId}`),
                seconds: isInstantEffect(effectId) ? 0 : durationSeconds,
            };
        }
        case 'lightning':
        case 'explosion':
            return {};
        case 'summon':
            return { mob: getMobName(action.mob, mod, translate), count: action.count };
        case 'give':
            return { item: getItemName(action.stack.item, mod, translate), count: action.stack.count };
        case 'message':
            return { text: action.text };
        case 'sound':
            return { sound: translate(`action.sound.${action.soundId}`) };
        case 'projectile':
            return { projectile: action.projectileId };
        case 'teleport':
            return { direction: action.direction, count: action.distanceBlocks };
        case 'ignite':
            return { seconds: action.burnSeconds };
    }
}
