import { getItemStackSize } from '@/core/mod/item/getItemStackSize';
import type { Stack } from '@/core/mod/mechanic/stackSchema';

import type { CompileContext } from '../compileContext';
import type { JoinStack } from '../packContent';

/** Limits `count` to one inventory slot. */
export function createJoinStack({ item, count }: Stack, { mod, resolveReference }: CompileContext): JoinStack {
    return { itemId: resolveReference(item), count: Math.min(count, getItemStackSize(item, mod)) };
}
