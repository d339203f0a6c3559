import { useMobBaseCatalog } from '@/components/common/useMobBaseCatalog';
import type { MobBaseId } from '@/core/catalog/mobs/mobBases';

import { CatalogSheet, type PickerSheetProps } from './CatalogSheet';

export function MobBasePickerSheet(props: PickerSheetProps<MobBaseId>) {
    return <CatalogSheet catalog={useMobBaseCatalog()} {...props} />;
}
