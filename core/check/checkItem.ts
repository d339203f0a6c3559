import type { Item } from '@/core/mod/item/itemSchema';
import type { Mod } from '@/core/mod/modSchema';

import type { ElementProblem } from './problem';

export function checkItem(item: Item, mod: Mod): ElementProblem[] {
    return [];
}
