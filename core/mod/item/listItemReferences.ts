import type { FieldReference } from '@/core/mod/reference';

import type { Item } from './itemSchema';

export function listItemReferences(item: Item): FieldReference[] {
    return [];
}
