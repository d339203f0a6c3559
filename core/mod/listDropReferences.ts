import type { Drop } from './dropSchema';
import type { FieldReference } from './reference';

export function listDropReferences(drops: Drop[]): FieldReference[] {
    return drops.map(({ item }, index) => ({ field: `drops.${index}`, reference: item, expectedType: 'item' }));
}
