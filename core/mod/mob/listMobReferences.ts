import type { FieldReference } from '@/core/mod/reference';

import type { Mob } from './mobSchema';

export function listMobReferences({ behavior, tameItem, drops }: Mob): FieldReference[] {
    const dropReferences = drops.map(({ item }, index) => ({ field: `drops.${index}`, reference: item }));
    return behavior === 'tameable' ? [{ field: 'tameItem', reference: tameItem }, ...dropReferences] : dropReferences;
}
