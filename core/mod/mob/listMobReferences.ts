import { listDropReferences } from '@/core/mod/listDropReferences';
import type { FieldReference } from '@/core/mod/reference';

import type { Mob } from './mobSchema';

export function listMobReferences({ behavior, tameItem, drops }: Mob): FieldReference[] {
    const dropReferences = listDropReferences(drops);
    return behavior === 'tameable'
        ? [{ field: 'tameItem', reference: tameItem, expectedType: 'item' }, ...dropReferences]
        : dropReferences;
}
