import type { FieldReference, Reference, ReferenceType } from '@/core/mod/reference';

import type { Mechanic, Trade } from './mechanicSchema';
import { SUBJECT_TYPES } from './ruleEdits';
import type { Action, Trigger } from './ruleSchema';

export function listMechanicReferences(mechanic: Mechanic): FieldReference[] {
    switch (mechanic.template) {
        case 'necromancer':
            return [
                ...listFields('mob', { mob: mechanic.mob, minion: mechanic.minion }),
                ...listFields('item', { reward: mechanic.reward.item }),
            ];
        case 'shards':
            return [
                ...listFields('mob', { sourceMob: mechanic.sourceMob }),
                ...listFields('item', { shard: mechanic.shard, reward: mechanic.reward.item }),
            ];
        case 'nightWaves':
            return [
                ...listFields('mob', { mob: mechanic.mob }),
                ...listFields('item', { horn: mechanic.horn, reward: mechanic.reward.item }),
            ];
        case 'hunt':
            return [
                ...listFields('mob', { target: mechanic.target }),
                ...listFields('item', { reward: mechanic.reward.item }),
            ];
        case 'fireSword':
        case 'cursedBlade':
        case 'healingTotem':
            return listFields('item', { item: mechanic.item });
        case 'trader':
            return [...listFields('mob', { mob: mechanic.mob }), ...mechanic.trades.flatMap(listTradeReferences)];
        case 'starterKit':
            return mechanic.stacks.flatMap(({ item }, index) => listFields('item', { [`stacks.${index}`]: item }));
        case 'rule':
            return [...listTriggerReferences(mechanic.trigger), ...mechanic.actions.flatMap(listActionReferences)];
    }
}

function listTradeReferences({ costs, result }: Trade, index: number): FieldReference[] {
    return [...costs, result].flatMap(({ item }) => listFields('item', { [`trades.${index}`]: item }));
}

function listTriggerReferences(trigger: Trigger): FieldReference[] {
    if (trigger.event === 'playerJoined') return [];
    const subjectType = SUBJECT_TYPES[trigger.event];
    return listFields(subjectType === 'food' ? 'item' : subjectType, { trigger: trigger.subject });
}

function listActionReferences(action: Action, index: number): FieldReference[] {
    const field = `actions.${index}`;
    if (action.type === 'summon') return listFields('mob', { [field]: action.mob });
    return action.type === 'give' ? listFields('item', { [field]: action.stack.item }) : [];
}

/** Omits each field whose reference is null. */
function listFields(
    expectedType: ReferenceType,
    referencesByField: Record<string, Reference | null>,
): FieldReference[] {
    return Object.entries(referencesByField).flatMap(([field, reference]) =>
        reference ? { field, reference, expectedType } : [],
    );
}
