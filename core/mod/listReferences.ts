import { listBlockReferences } from './block/listBlockReferences';
import type { ModElement } from './elementSchema';
import { listItemReferences } from './item/listItemReferences';
import { listMechanicReferences } from './mechanic/listMechanicReferences';
import { listMobReferences } from './mob/listMobReferences';
import type { FieldReference } from './reference';
import { listStructureReferences } from './structure/listStructureReferences';

/** Lists the references that the export of `element` depends on. */
export function listReferences(element: ModElement): FieldReference[] {
    switch (element.kind) {
        case 'mob':
        case 'creature':
            return listMobReferences(element);
        case 'weapon':
        case 'tool':
        case 'shield':
        case 'armor':
        case 'questItem':
        case 'food':
            return listItemReferences(element);
        case 'block':
            return listBlockReferences(element);
        case 'mechanic':
            return listMechanicReferences(element);
        case 'structure':
            return listStructureReferences(element);
    }
}
