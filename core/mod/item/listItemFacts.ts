import type { Translate } from '@/core/text/message';

import type { Item } from './itemSchema';

export function listItemFacts(item: Item, translate: Translate): string[] {
    return [];
}
