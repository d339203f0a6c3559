import { useMemo } from 'react';

import { ITEM_IMAGES } from '@/assets/generated/itemImages';
import { SquareImage } from '@/components/ui/SquareImage';
import { COMMON_ITEM_NAMES_BY_CATEGORY, ITEM_CATEGORIES } from '@/core/catalog/items/commonItems';
import { createVanillaReference, type Reference } from '@/core/mod/reference';
import { useTranslate } from '@/hooks/useTranslate';

import type { Catalog } from './CatalogBrowser';

/** The items that the user can pick. An entry's key is the `id` of its reference. */
export function useItemCatalog(): Catalog<Reference> {
    const translate = useTranslate();

    return useMemo(
        () => ({
            isCompact: true,
            searchLabel: translate('itemPicker.search'),
            categories: ITEM_CATEGORIES.map((value) => ({ value, label: translate(`itemCategory.${value}`) })),
            entries: ITEM_CATEGORIES.flatMap((category) =>
                COMMON_ITEM_NAMES_BY_CATEGORY[category].map((name) => ({
                    key: createVanillaReference(name).id,
                    value: createVanillaReference(name),
                    label: translate(`item.${name}`),
                    keywords: name,
                    categories: [category],
                    renderImage: (size: number) => <SquareImage source={ITEM_IMAGES[name]} size={size} />,
                })),
            ),
        }),
        [translate],
    );
}
