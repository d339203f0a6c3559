import type { ModElement } from '@/core/mod/elementSchema';

import type { Armor, Item } from './itemSchema';

export function isItem(element: ModElement): element is Item {
    return 'itemType' in element;
}

export function isArmor(element: ModElement): element is Armor {
    return element.kind === 'armor';
}
