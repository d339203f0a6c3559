import { useItemCatalog } from '@/components/common/useItemCatalog';
import type { Reference } from '@/core/mod/reference';

import { CatalogSheet, type PickerSheetProps } from './CatalogSheet';

export function ItemPickerSheet(props: PickerSheetProps<Reference>) {
    return <CatalogSheet catalog={useItemCatalog()} {...props} />;
}
