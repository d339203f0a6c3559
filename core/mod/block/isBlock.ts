import type { ModElement } from '@/core/mod/elementSchema';

import type { Block } from './blockSchema';

export function isBlock(element: ModElement): element is Block {
    return element.kind === 'block';
}
