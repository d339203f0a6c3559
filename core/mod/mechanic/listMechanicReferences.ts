import type { FieldReference } from '@/core/mod/reference';

import type { Mechanic } from './mechanicSchema';

export function listMechanicReferences(mechanic: Mechanic): FieldReference[] {
    return [];
}
