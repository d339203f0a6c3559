import type { Reference } from '@/core/mod/reference';

import type { Mechanic } from './mechanicSchema';

/** Returns the item whose use starts `mechanic`, if there is one. */
export function getUsedItem(mechanic: Mechanic): Reference | null {
    if (mechanic.template === 'nightWaves') return mechanic.horn;
    if (mechanic.template === 'healingTotem') return mechanic.item;
    return mechanic.template === 'rule' && mechanic.trigger.event === 'itemUsed' ? mechanic.trigger.subject : null;
}
