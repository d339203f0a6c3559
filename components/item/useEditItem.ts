import { useOpenMod } from '@/context/OpenModContext';
import { isItem } from '@/core/mod/item/isItem';
import type { Item } from '@/core/mod/item/itemSchema';
import { useEditElement, type ElementMutations } from '@/hooks/mutations/useEditElement';

export type ItemProps<Variant extends Item = Item> = { item: Variant };

export function useEditItem(item: Item): ElementMutations<Item> {
    return useEditElement(useOpenMod().id, item.id, isItem);
}
