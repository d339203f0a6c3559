import type { FlashListRef } from '@shopify/flash-list';
import SearchX from 'lucide-react-native/icons/search-x';
import { useMemo, useRef, useState, type ReactNode, type RefObject } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Option } from '@/components/ui/Chip';
import { FilterChips } from '@/components/ui/FilterChips';
import { IconBadge } from '@/components/ui/IconBadge';
import { Illustration } from '@/components/ui/Illustration';
import { MessageBlock } from '@/components/ui/MessageBlock';
import { PictureCard } from '@/components/ui/PictureCard';
import { PictureGrid } from '@/components/ui/PictureGrid';
import { SearchField } from '@/components/ui/SearchField';
import { layout } from '@/components/ui/theme';
import { useLocale } from '@/context/LocaleContext';
import { searchEntries } from '@/core/text/searchEntries';
import { useTranslate } from '@/hooks/useTranslate';
import { indexEnglishTexts } from '@/i18n/indexEnglishTexts';
import { loadLocale } from '@/i18n/loadLocale';

import { useCardSizes } from './useCardSizes';

export type CatalogEntry<Value> = {
    key: string;
    value: Value;
    label: string;
    /** Other words that find the entry. */
    keywords: string;
    categories: readonly string[];
    /** Lists the entry only among search results. */
    isSearchOnly?: boolean;
    renderImage: (size: number) => ReactNode;
};

export type Catalog<Value> = {
    entries: CatalogEntry<Value>[];
    /** The entries that the user picked last, newest first. They get a category of their own. */
    recentEntries?: CatalogEntry<Value>[];
    categories: Option<string>[];
    searchLabel: string;
    /** Uses smaller cards. */
    isCompact?: boolean;
};

type CatalogBrowserProps<Value> = {
    catalog: Catalog<Value>;
    selectedKey?: string | null;
    onSelect: (value: Value) => void;
    listRef?: RefObject<FlashListRef<CatalogEntry<Value>> | null>;
    bottomInset?: number;
};

const ALL_CATEGORIES = 'all';
export const RECENT_CATEGORY = 'recent';
const MAX_SMALL_ENTRY_COUNT = 6;

/** A small catalog fits two rows, so it needs no search and no tall sheet. */
export function isSmallCatalog({ entries }: Catalog<unknown>): boolean {
    return entries.length <= MAX_SMALL_ENTRY_COUNT;
}

/** A searchable grid of pictures with category chips. A search covers every category. */
export function CatalogBrowser<Value>({
    catalog,
    selectedKey,
    onSelect,
    listRef,
    bottomInset,
}: CatalogBrowserProps<Value>) {
    const translate = useTranslate();
    const ownListRef = useRef<FlashListRef<CatalogEntry<Value>>>(null);
    const gridRef = listRef ?? ownListRef;
    const [filter, setFilter] = useState({ query: '', category: ALL_CATEGORIES });
    const { minCardWidth, pictureSize } = useCardSizes(catalog.isCompact);
    const locale = useLocale();
    const englishTexts = useMemo(() => indexEnglishTexts(loadLocale(locale)), [locale]);
    const entries =
        filter.query.trim() === ''
            ? listCategoryEntries(catalog, filter.category)
            : searchEntries(catalog.entries, filter.query, englishTexts);

    function changeFilter(query: string, category: string): void {
        setFilter({ query, category });
        gridRef.current?.scrollToOffset({ offset: 0, animated: false });
    }

    return (
        <View style={styles.container}>
            {!isSmallCatalog(catalog) && (
                <View style={styles.search}>
                    <SearchField
                        label={catalog.searchLabel}
                        value={filter.query}
                        onChange={(query) => changeFilter(query, ALL_CATEGORIES)}
                    />
                </View>
            )}
            {catalog.categories.length > 1 && (
                <FilterChips
                    options={[
                        { value: ALL_CATEGORIES, label: translate('common.all') },
                        ...(catalog.recentEntries?.length
                            ? [{ value: RECENT_CATEGORY, label: translate('catalog.recent') }]
                            : []),
                        ...catalog.categories,
                    ]}
                    value={filter.category}
                    onChange={(category) => changeFilter('', category)}
                />
            )}
            <PictureGrid
                listRef={gridRef}
                items={entries}
                getKey={({ key }) => key}
                minCardWidth={minCardWidth}
                bottomInset={bottomInset}
                renderCard={({ key, label, value, renderImage }) => (
                    <PictureCard
                        label={label}
                        isCompact={catalog.isCompact}
                        isSelected={key === selectedKey}
                        onPress={() => onSelect(value)}
                    >
                        {renderImage(pictureSize)}
                    </PictureCard>
                )}
                emptyState={<NoSearchResults />}
            />
        </View>
    );
}

function NoSearchResults() {
    const translate = useTranslate();

    return (
        <MessageBlock
            illustration={
                <Illustration>
                    <IconBadge icon={SearchX} tone="info" size={72} />
                </Illustration>
            }
            title={translate('search.noResults.title')}
            description={translate('search.noResults.description')}
        />
    );
}

function listCategoryEntries<Value>(
    { entries, recentEntries = [] }: Catalog<Value>,
    category: string,
): CatalogEntry<Value>[] {
    if (category === RECENT_CATEGORY) return recentEntries;
    if (category !== ALL_CATEGORIES) return entries.filter(({ categories }) => categories.includes(category));
    return entries.filter(({ isSearchOnly }) => !isSearchOnly);
}

const styles = StyleSheet.create({
    container: { flex: 1, gap: 6 },
    search: { paddingHorizontal: layout.screenInset, paddingTop: 12, paddingBottom: 4 },
});
