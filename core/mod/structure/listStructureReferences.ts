import type { FieldReference } from '@/core/mod/reference';

import { formatCellField } from './cellField';
import type { Structure } from './structureSchema';

export function listStructureReferences({ floors }: Structure): FieldReference[] {
    return floors.flatMap(({ residents, chests }, floorIndex) => [
        ...residents.map(({ cellIndex, mob }) => ({
            field: formatCellField({ floorIndex, cellIndex }),
            reference: mob,
        })),
        ...chests.flatMap(({ cellIndex, lootEntries }) =>
            lootEntries.map(({ item }, entryIndex) => ({
                field: formatCellField({ floorIndex, cellIndex }, entryIndex),
                reference: item,
            })),
        ),
    ]);
}
