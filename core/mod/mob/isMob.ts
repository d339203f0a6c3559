import type { ModElement } from '@/core/mod/elementSchema';

import type { Mob } from './mobSchema';

export function isMob(element: ModElement): element is Mob {
    return element.kind === 'mob' || element.kind === 'creature';
}
