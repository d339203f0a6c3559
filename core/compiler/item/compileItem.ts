import type { Item } from '@/core/mod/item/itemSchema';

import type { CompileContext } from '../compileContext';
import type { PackContent } from '../packContent';

export function compileItem(item: Item, context: CompileContext): PackContent {
    return {};
}
