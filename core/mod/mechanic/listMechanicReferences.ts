import type { FieldReference, Reference } from '@/core/mod/reference';

import type { Mechanic } from './mechanicSchema';
import type { Action, Rule } from './ruleSchema';

export function listMechanicReferences(mechanic: Mechanic): FieldReference[] {
    switch (mechanic.template) {
        case 'necromancer':
            return listSetFields({ mob: mechanic.mob, minion: mechanic.minion, reward: mechanic.reward.item });
        case 'shards':
            return listSetFields({
                shard: mechanic.shard,
                sourceMob: mechanic.sourceMob,
                reward: mechanic.reward.item,
            });
        case 'nightWaves':
            return listSetFields({ mob: mechanic.mob, horn: mechanic.horn, reward: mechanic.reward.item });
        case 'hunt':
            return listSetFields({ target: mechanic.target, reward: mechanic.reward.item });
        case 'fireSword':
        case 'cursedBlade':
        case 'healingTotem':
            return listSetFields({ item: mechanic.item });
        case 'trader':
            return [
                { field: 'mob', reference: mechanic.mob },
                ...mechanic.trades.flatMap(({ costs, result }, index) =>
                    [...costs, result].map(({ item }) => ({ field: `trades.${index}`, reference: item })),
                ),
            ];
        case 'starterKit':
            return mechanic.stacks.map(({ item }, index) => ({ field: `stacks.${index}`, reference: item }));
        case 'rule':
            return listRuleReferences(mechanic);
    }
}

function listRuleReferences({ trigger, actions }: Rule): FieldReference[] {
    return [
        ...listSetFields({ trigger: 'subject' in trigger ? trigger.subject : null }),
        ...actions.flatMap((action, index) => listSetFields({ [`actions.${index}`]: getActionReference(action) })),
    ];
}

function getActionReference(action: Action): Reference | null {
    if (action.type === 'summon') return action.mob;
    return action.type === 'give' ? action.stack.item : null;
}

function listSetFields(referencesByField: Record<string, Reference | null>): FieldReference[] {
    return Object.entries(referencesByField).flatMap(([field, reference]) => (reference ? { field, reference } : []));
}
