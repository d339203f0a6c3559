import { getUsedItem } from '@/core/mod/mechanic/getUsedItem';
import { createTemplateGuard, isMechanic } from '@/core/mod/mechanic/isMechanic';
import type { Mod } from '@/core/mod/modSchema';

const isRule = createTemplateGuard('rule');

/** Tells whether using the item element `itemId` starts one of the mod's mechanics. */
export function hasUseMechanic(itemId: string, mod: Mod): boolean {
    return mod.elements.some((element) => isMechanic(element) && getUsedItem(element)?.id === itemId);
}

export function hasFoodEatenRule(foodId: string, mod: Mod): boolean {
    return mod.elements
        .filter(isRule)
        .some(({ trigger }) => trigger.event === 'foodEaten' && trigger.subject.id === foodId);
}
