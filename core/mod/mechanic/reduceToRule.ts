import type { EffectId } from '@/core/mod/effectSchema';

import type { MechanicOf } from './mechanicSchema';
import { DEFAULT_RULE_SETTINGS } from './ruleEdits';
import type { Action, ActionTarget, Rule } from './ruleSchema';

const VICTIM_EFFECT_LEVEL = 2;

/** Returns the rule that does what a ready-made mechanic promises. */
export function reduceToRule(mechanic: MechanicOf<'fireSword' | 'cursedBlade' | 'healingTotem' | 'starterKit'>): Rule {
    switch (mechanic.template) {
        case 'fireSword':
            return {
                ...DEFAULT_RULE_SETTINGS,
                trigger: { event: 'mobHit', subject: mechanic.item },
                actions: [{ type: 'ignite', target: 'hitMob', burnSeconds: mechanic.burnSeconds }],
                chancePercent: mechanic.chancePercent,
            };
        case 'cursedBlade': {
            const { item, victimEffectId, wielderEffectId, curseSeconds, healingLevel } = mechanic;
            return {
                ...DEFAULT_RULE_SETTINGS,
                trigger: { event: 'mobHit', subject: item },
                actions: [
                    createEffectAction('hitMob', victimEffectId, curseSeconds, VICTIM_EFFECT_LEVEL),
                    createEffectAction('player', wielderEffectId, curseSeconds, 1),
                    ...(healingLevel > 0 ? [createEffectAction('player', 'instant_health', 1, healingLevel)] : []),
                ],
                cooldownSeconds: 1,
            };
        }
        case 'healingTotem':
            return {
                ...DEFAULT_RULE_SETTINGS,
                trigger: { event: 'itemUsed', subject: mechanic.item },
                actions: [
                    createEffectAction('nearbyPlayers', 'regeneration', mechanic.healingSeconds, mechanic.healingLevel),
                    { type: 'sound', soundId: 'magic' },
                ],
                cooldownSeconds: mechanic.cooldownSeconds,
                radiusBlocks: mechanic.radiusBlocks,
            };
        case 'starterKit':
            return {
                ...DEFAULT_RULE_SETTINGS,
                trigger: { event: 'playerJoined', isFirstJoinOnly: true },
                actions: [
                    ...mechanic.stacks.map((stack): Action => ({ type: 'give', target: 'player', stack })),
                    { type: 'message', target: 'player', text: mechanic.greeting, channel: 'chat' },
                ],
            };
    }
}

function createEffectAction(target: ActionTarget, effectId: EffectId, durationSeconds: number, level: number): Action {
    return { type: 'effect', target, effect: { effectId, durationSeconds, level } };
}
