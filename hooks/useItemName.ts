import { findCommonItemName } from '@/core/catalog/items/commonItems';
import type { Reference } from '@/core/mod/reference';

import { useTranslate } from './useTranslate';

export function useItemName(item: Reference): string {
    const translate = useTranslate();
    const name = findCommonItemName(item.id);
    return translate(name ? `item.${name}` : 'itemPicker.unknownItem');
}
