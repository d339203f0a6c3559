import { compact } from 'es-toolkit/array/compact';
import { useMemo } from 'react';

import { useOpenMod } from '@/context/OpenModContext';
import { COMMON_ITEM_NAMES_BY_CATEGORY, ITEM_CATEGORIES } from '@/core/catalog/items/commonItems';
import {
    formatVanillaItemId,
    SEARCH_ONLY_ITEM_IDS,
    VANILLA_BLOCK_IDS,
    VANILLA_FOOD_IDS,
    VANILLA_ITEM_IDS,
} from '@/core/catalog/items/vanillaItems';
import { isCraftable } from '@/core/mod/recipe/craftable';
import { createElementReference, createVanillaReference, type Reference } from '@/core/mod/reference';
import type { Translate } from '@/core/text/message';
import { useRecentItems } from '@/hooks/useRecentItems';
import { useTranslate } from '@/hooks/useTranslate';

import type { Catalog, CatalogEntry } from './CatalogBrowser';
import { ItemImage } from './ItemImage';

export type ItemFilter = 'any' | 'block' | 'food';

const CATEGORIES = ['mod', ...ITEM_CATEGORIES] as const;
const VANILLA_IDS_BY_FILTER = { any: VANILLA_ITEM_IDS, block: VANILLA_BLOCK_IDS, food: VANILLA_FOOD_IDS };

/** The items that the user can pick, those of the open mod first. An entry's key is the `id` of its reference. */
export function useItemCatalog(filter: ItemFilter = 'any'): Catalog<Reference> {
    const translate = useTranslate();
    const { elements } = useOpenMod();
    const { recentItemIds } = useRecentItems();
    const vanillaEntries = useMemo(() => listVanillaEntries(filter, translate), [filter, translate]);

    return useMemo(() => {
        const modEntries = elements
            .filter((element) => (filter === 'any' ? isCraftable(element) : element.kind === filter))
            .map(({ id, displayName }) => createEntry(createElementReference(id), displayName, ['mod']));
        const entries = [...modEntries, ...vanillaEntries];
        const usedCategories = CATEGORIES.filter((value) => entries.some((entry) => entry.categories.includes(value)));
        return {
            isCompact: true,
            searchLabel: translate('itemPicker.search'),
            categories: usedCategories.map((value) => ({ value, label: translate(`itemCategory.${value}`) })),
            entries,
            recentEntries: compact(recentItemIds.map((id) => entries.find(({ key }) => key === id))),
        };
    }, [elements, filter, vanillaEntries, recentItemIds, translate]);
}

function listVanillaEntries(filter: ItemFilter, translate: Translate): CatalogEntry<Reference>[] {
    const allowedIds = VANILLA_IDS_BY_FILTER[filter];
    const commonEntries = ITEM_CATEGORIES.flatMap((category) =>
        COMMON_ITEM_NAMES_BY_CATEGORY[category].map((name) =>
            createEntry(createVanillaReference(name), translate(`item.${name}`), [category]),
        ),
    );
    const searchOnlyEntries = SEARCH_ONLY_ITEM_IDS.map((id) => ({
        ...createEntry({ source: 'vanilla', id }, formatVanillaItemId(id), []),
        isSearchOnly: true,
    }));
    return [...commonEntries, ...searchOnlyEntries].filter(({ key }) => allowedIds.has(key));
}

function createEntry(item: Reference, label: string, categories: string[]): CatalogEntry<Reference> {
    return {
        key: item.id,
        value: item,
        label,
        keywords: item.source === 'vanilla' ? item.id.replace('minecraft:', '') : '',
        categories,
        renderImage: (size) => <ItemImage item={item} size={size} />,
    };
}
