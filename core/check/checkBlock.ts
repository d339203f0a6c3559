import type { Block } from '@/core/mod/block/blockSchema';
import type { Mod } from '@/core/mod/modSchema';

import type { ElementProblem } from './problem';

export function checkBlock(block: Block, mod: Mod): ElementProblem[] {
    return [];
}
