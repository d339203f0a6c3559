import type { Block } from '@/core/mod/block/blockSchema';

import type { CompileContext } from '../compileContext';
import type { PackContent } from '../packContent';

export function compileBlock(block: Block, context: CompileContext): PackContent {
    return {};
}
