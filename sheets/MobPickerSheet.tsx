import { useMobCatalog } from '@/components/common/useMobCatalog';
import type { Reference } from '@/core/mod/reference';

import { CatalogSheet, type PickerSheetProps } from './CatalogSheet';

type MobPickerSheetProps = PickerSheetProps<Reference> & {
    /** Leaves out the game's mobs. */
    isModOnly?: boolean;
};

export function MobPickerSheet({ isModOnly = false, ...props }: MobPickerSheetProps) {
    return <CatalogSheet catalog={useMobCatalog(isModOnly)} {...props} />;
}
