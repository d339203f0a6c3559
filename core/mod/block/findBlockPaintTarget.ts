import type { PaintTarget } from '@/core/mod/paintTarget';

import type { Block } from './blockSchema';

export function findBlockPaintTarget(block: Block, field: string): PaintTarget | undefined {
    return undefined;
}
