import type { ElementKind } from '@/core/mod/elementSchema';
import type { Mod } from '@/core/mod/modSchema';
import { snapToRange, type NumberRange } from '@/core/mod/numberRange';
import { createElementReference, createVanillaReference } from '@/core/mod/reference';
import type { Translate } from '@/core/text/message';

import {
    COOLDOWN_SECONDS_RANGE,
    ITEM_USE_COOLDOWN_SECONDS_RANGE,
    type Action,
    type ActionType,
    type Rule,
    type Trigger,
    type TriggerEvent,
} from './ruleSchema';
import { createVanillaStack } from './stackSchema';

type SubjectType = 'item' | 'food' | 'mob' | 'block';

export const DEFAULT_RULE_SETTINGS = { chancePercent: 100, cooldownSeconds: 0, radiusBlocks: 8 };

export const SUBJECT_TYPES: Record<Exclude<TriggerEvent, 'playerJoined'>, SubjectType> = {
    itemUsed: 'item',
    mobHit: 'item',
    foodEaten: 'food',
    mobDefeated: 'mob',
    blockSteppedOn: 'block',
    blockBroken: 'block',
};

const DEFAULT_SUBJECTS: Record<SubjectType, { elementKinds: ElementKind[]; vanillaName: string }> = {
    item: { elementKinds: ['questItem', 'weapon', 'tool'], vanillaName: 'stick' },
    food: { elementKinds: ['food'], vanillaName: 'apple' },
    mob: { elementKinds: ['mob', 'creature'], vanillaName: 'zombie' },
    block: { elementKinds: ['block'], vanillaName: 'gold_block' },
};

export function getCooldownRange({ event }: Trigger): NumberRange {
    return event === 'itemUsed' ? ITEM_USE_COOLDOWN_SECONDS_RANGE : COOLDOWN_SECONDS_RANGE;
}

export function changeTriggerEvent(rule: Rule, event: TriggerEvent, mod: Mod): void {
    if (rule.trigger.event === event) return;
    rule.trigger = createTrigger(event, rule.trigger, mod);
    rule.cooldownSeconds = snapToRange(rule.cooldownSeconds, getCooldownRange(rule.trigger));
}

/** Keeps the previous subject if it suits `event`, and otherwise prefers the mod's last element that does. */
function createTrigger(event: TriggerEvent, previous: Trigger, mod: Mod): Trigger {
    if (event === 'playerJoined') return { event, isFirstJoinOnly: false };
    if (previous.event !== 'playerJoined' && SUBJECT_TYPES[previous.event] === SUBJECT_TYPES[event]) {
        return { event, subject: previous.subject };
    }

    const { elementKinds, vanillaName } = DEFAULT_SUBJECTS[SUBJECT_TYPES[event]];
    const element = mod.elements.findLast(({ kind }) => elementKinds.includes(kind));
    return { event, subject: element ? createElementReference(element.id) : createVanillaReference(vanillaName) };
}

export function createAction(type: ActionType, translate: Translate): Action {
    switch (type) {
        case 'effect':
            return { type, target: 'player', effect: { effectId: 'speed', durationSeconds: 10, level: 2 } };
        case 'lightning':
            return { type };
        case 'explosion':
            return { type, power: 2, breaksBlocks: false };
        case 'summon':
            return { type, mob: createVanillaReference('wolf'), count: 1 };
        case 'give':
            return { type, target: 'player', stack: createVanillaStack('diamond', 1) };
        case 'message':
            return { type, target: 'player', text: translate('action.message.defaultText'), channel: 'chat' };
        case 'sound':
            return { type, soundId: 'levelUp' };
        case 'projectile':
            return { type, projectileId: 'fireball' };
        case 'teleport':
            return { type, target: 'player', direction: 'forward', distanceBlocks: 8 };
        case 'ignite':
            return { type, target: 'hitMob', burnSeconds: 5 };
    }
}
