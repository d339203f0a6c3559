import type { FieldReference } from '@/core/mod/reference';

import type { Structure } from './structureSchema';

export function listStructureReferences(structure: Structure): FieldReference[] {
    return [];
}
