import { useMemo } from 'react';

import { MOB_IMAGES } from '@/assets/generated/mobImages';
import { SquareImage } from '@/components/ui/SquareImage';
import { MOB_CATEGORIES } from '@/core/catalog/mobs/mobBase';
import { MOB_BASE_IDS, MOB_BASES, type MobBaseId } from '@/core/catalog/mobs/mobBases';
import { useTranslate } from '@/hooks/useTranslate';

import type { Catalog } from './CatalogBrowser';

export function useMobBaseCatalog(): Catalog<MobBaseId> {
    const translate = useTranslate();

    return useMemo(
        () => ({
            searchLabel: translate('mobPicker.search'),
            categories: MOB_CATEGORIES.map((value) => ({ value, label: translate(`mobCategory.${value}`) })),
            entries: MOB_BASE_IDS.map((baseId) => ({
                key: baseId,
                value: baseId,
                label: translate(`mob.${baseId}.name`),
                keywords: translate(`mob.${baseId}.keywords`),
                categories: MOB_BASES[baseId].categories,
                renderImage: (size) => <SquareImage source={MOB_IMAGES[baseId]} size={size} />,
            })),
        }),
        [translate],
    );
}
