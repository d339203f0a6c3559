import type { Translate } from '@/core/text/message';

import type { Block } from './blockSchema';

export function listBlockFacts(block: Block, translate: Translate): string[] {
    return [];
}
