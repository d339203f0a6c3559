import { findElement } from '@/core/mod/elementEdits';
import type { Mod } from '@/core/mod/modSchema';
import type { NumberRange } from '@/core/mod/numberRange';
import { getMaxStackSize, isCraftable } from '@/core/mod/recipe/craftable';
import type { Reference } from '@/core/mod/reference';

import { STACK_COUNT_RANGE } from './stackSchema';

/** Each side of a trade is one inventory slot. Only the stack sizes of the mod's own items are known. */
export function getTradeCountRange(item: Reference, mod: Mod): NumberRange {
    const element = findElement(mod, item.id);
    return element && isCraftable(element)
        ? { ...STACK_COUNT_RANGE, max: getMaxStackSize(element) }
        : STACK_COUNT_RANGE;
}
