import { listBlockFacts } from '@/core/mod/block/listBlockFacts';
import type { ModElement } from '@/core/mod/elementSchema';
import { listItemFacts } from '@/core/mod/item/listItemFacts';
import { listMechanicFacts } from '@/core/mod/mechanic/listMechanicFacts';
import { listStructureFacts } from '@/core/mod/structure/listStructureFacts';
import type { Translate } from '@/core/text/message';

/** Returns the line under an element's name in a list. */
export function describeElement(element: ModElement, translate: Translate): string {
    return listFacts(element, translate).join(' · ');
}

function listFacts(element: ModElement, translate: Translate): string[] {
    switch (element.kind) {
        case 'mob':
        case 'creature':
            return [
                translate(`category.${element.kind}`),
                translate('health.value', { count: element.healthHearts }),
                translate(`behavior.${element.behavior}`),
            ];
        case 'weapon':
        case 'tool':
        case 'shield':
        case 'armor':
        case 'questItem':
        case 'food':
            return listItemFacts(element, translate);
        case 'block':
            return listBlockFacts(element, translate);
        case 'mechanic':
            return listMechanicFacts(element, translate);
        case 'structure':
            return listStructureFacts(element, translate);
    }
}
