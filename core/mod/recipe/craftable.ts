import type { Block } from '@/core/mod/block/blockSchema';
import { isBlock } from '@/core/mod/block/isBlock';
import type { ModElement } from '@/core/mod/elementSchema';
import { isItem } from '@/core/mod/item/isItem';
import type { Item } from '@/core/mod/item/itemSchema';

export const FULL_STACK_SIZE = 64;

/** An element that an inventory can hold, and that can therefore be an ingredient and have a recipe. */
export type Craftable = Item | Block;

export function isCraftable(element: ModElement): element is Craftable {
    return isItem(element) || isBlock(element);
}

export function getMaxStackSize(element: Craftable): number {
    const isUnstackable = 'durability' in element || (isItem(element) && element.itemType === 'staff');
    return isUnstackable ? 1 : FULL_STACK_SIZE;
}
