import type { FieldReference } from '@/core/mod/reference';

import { formatCellField } from './cellField';
import type { Structure } from './structureSchema';

export function listStructureReferences({ floors }: Structure): FieldReference[] {
    return floors.flatMap(({ residents, chests }, floorIndex) => [
        ...residents.map(({ cellIndex, mob }): FieldReference => ({
            field: formatCellField({ floorIndex, cellIndex }),
            reference: mob,
            expectedType: 'mob',
        })),
        ...chests.flatMap(({ cellIndex, lootEntries }) =>
            lootEntries.map(({ item }, entryIndex): FieldReference => ({
                field: formatCellField({ floorIndex, cellIndex }, entryIndex),
                reference: item,
                expectedType: 'item',
            })),
        ),
    ]);
}
