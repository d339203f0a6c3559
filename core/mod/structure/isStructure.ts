import type { ModElement } from '@/core/mod/elementSchema';

import type { Structure } from './structureSchema';

export function isStructure(element: ModElement): element is Structure {
    return element.kind === 'structure';
}
