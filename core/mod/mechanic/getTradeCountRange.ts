import { getItemStackSize } from '@/core/mod/item/getItemStackSize';
import type { Mod } from '@/core/mod/modSchema';
import type { NumberRange } from '@/core/mod/numberRange';
import type { Reference } from '@/core/mod/reference';

import { STACK_COUNT_RANGE } from './stackSchema';

/** Each side of a trade is one inventory slot. */
export function getTradeCountRange(item: Reference, mod: Mod): NumberRange {
    return { ...STACK_COUNT_RANGE, max: getItemStackSize(item, mod) };
}
