import { isMechanic } from '@/core/mod/mechanic/isMechanic';
import type { Mechanic } from '@/core/mod/mechanic/mechanicSchema';
import type { Reference } from '@/core/mod/reference';

import type { CompileContext } from '../compileContext';

/** Returns the components that the mod's mechanics add to the item element `itemId`. */
export function buildRuleItemComponents(itemId: string, { mod }: CompileContext): Record<string, unknown> {
    const isUsable = mod.elements.some((element) => isMechanic(element) && getUsedItem(element)?.id === itemId);
    // On a touch screen, an item with no use of its own needs a button.
    return isUsable ? { 'minecraft:interact_button': true } : {};
}

function getUsedItem(mechanic: Mechanic): Reference | null {
    if (mechanic.template === 'nightWaves') return mechanic.horn;
    if (mechanic.template === 'healingTotem') return mechanic.item;
    return mechanic.template === 'rule' && mechanic.trigger.event === 'itemUsed' ? mechanic.trigger.subject : null;
}
