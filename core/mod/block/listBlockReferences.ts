import type { FieldReference } from '@/core/mod/reference';

import type { Block } from './blockSchema';

export function listBlockReferences(block: Block): FieldReference[] {
    return [];
}
