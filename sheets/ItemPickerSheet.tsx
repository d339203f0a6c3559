import { useItemCatalog, type ItemFilter } from '@/components/common/useItemCatalog';
import type { Reference } from '@/core/mod/reference';
import { useRecentItems } from '@/hooks/useRecentItems';

import { CatalogSheet, type PickerSheetProps } from './CatalogSheet';

type ItemPickerSheetProps = PickerSheetProps<Reference> & { filter?: ItemFilter };

export function ItemPickerSheet({ filter, onSelect, ...sheetProps }: ItemPickerSheetProps) {
    const catalog = useItemCatalog(filter);
    const { addRecentItem } = useRecentItems();

    function handleSelect(item: Reference): void {
        addRecentItem(item.id);
        onSelect(item);
    }

    return <CatalogSheet catalog={catalog} onSelect={handleSelect} {...sheetProps} />;
}
