import { getUsedItem } from '@/core/mod/mechanic/getUsedItem';
import { isMechanic } from '@/core/mod/mechanic/isMechanic';

import type { CompileContext } from '../compileContext';

/** Returns the components that the mod's mechanics add to the item element `itemId`. */
export function buildRuleItemComponents(itemId: string, { mod }: CompileContext): Record<string, unknown> {
    const isUsable = mod.elements.some((element) => isMechanic(element) && getUsedItem(element)?.id === itemId);
    // On a touch screen, an item with no use of its own needs a button.
    return isUsable ? { 'minecraft:interact_button': true } : {};
}
