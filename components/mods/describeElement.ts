import type { ModElement } from '@/core/mod/elementSchema';
import type { Translate } from '@/core/text/message';

/** Returns the line under an element's name in the Mod Editor. */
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
    }
}
