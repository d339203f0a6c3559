import type { PaintTarget } from '@/core/mod/paintTarget';

import type { Item } from './itemSchema';

export function findItemPaintTarget(item: Item, field: string): PaintTarget | undefined {
    return undefined;
}
