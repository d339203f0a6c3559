import { isUnstackableVanillaItem } from '@/core/catalog/items/vanillaItems';
import { findElement } from '@/core/mod/elementEdits';
import type { Mod } from '@/core/mod/modSchema';
import { FULL_STACK_SIZE, getMaxStackSize, isCraftable } from '@/core/mod/recipe/craftable';
import type { Reference } from '@/core/mod/reference';

/** Returns how many of `item` fit one inventory slot. A vanilla item that stacks to 16 counts as stacking to 64. */
export function getItemStackSize(item: Reference, mod: Mod): number {
    const element = findElement(mod, item.id);
    if (element && isCraftable(element)) return getMaxStackSize(element);
    return isUnstackableVanillaItem(item.id) ? 1 : FULL_STACK_SIZE;
}
