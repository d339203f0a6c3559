import type { Item } from '@/core/mod/item/itemSchema';

export function ItemEditor({ item }: { item: Item }) {
    return null;
}
