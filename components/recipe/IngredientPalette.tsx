import { compact } from 'es-toolkit/array/compact';
import { uniq } from 'es-toolkit/array/uniq';
import Search from 'lucide-react-native/icons/search';
import { useState, type PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { RECENT_CATEGORY, type CatalogEntry } from '@/components/common/CatalogBrowser';
import { useCardSizes } from '@/components/common/useCardSizes';
import { useItemCatalog } from '@/components/common/useItemCatalog';
import { AppText } from '@/components/ui/AppText';
import { FilterChips } from '@/components/ui/FilterChips';
import { IconButton } from '@/components/ui/IconButton';
import { PictureCard } from '@/components/ui/PictureCard';
import { PictureGrid } from '@/components/ui/PictureGrid';
import { Row } from '@/components/ui/Row';
import { colors } from '@/components/ui/theme';
import { createVanillaReference, type Reference } from '@/core/mod/reference';
import { useRecentItems } from '@/hooks/useRecentItems';
import { useTranslate } from '@/hooks/useTranslate';
import { useWindowSizeClass } from '@/hooks/useWindowSizeClass';
import { ItemPickerSheet } from '@/sheets/ItemPickerSheet';

type IngredientPaletteProps = PropsWithChildren<{
    hint: string;
    /** The id of the element that the recipe makes. */
    resultId: string;
    /** The items that the recipe already holds. */
    ingredients: Reference[];
    selectedItem: Reference | null;
    onSelect: (item: Reference) => void;
}>;

/** They follow the recent items, so that the first category is never empty. */
const SUGGESTED_ITEMS = [
    ...['stick', 'diamond', 'iron_ingot', 'gold_ingot', 'emerald', 'redstone'],
    ...['oak_planks', 'cobblestone', 'bone', 'leather', 'feather', 'string'],
    ...['blaze_rod', 'ender_pearl', 'wheat', 'sugar', 'apple', 'egg'],
].map(createVanillaReference);

/** The items to place in a recipe. `children` scroll with them, above the heading. */
export function IngredientPalette({
    hint,
    resultId,
    ingredients,
    selectedItem,
    onSelect,
    children,
}: IngredientPaletteProps) {
    const translate = useTranslate();
    const { entries, recentEntries = [], categories, searchLabel } = useItemCatalog();
    const { isShort } = useWindowSizeClass();
    const { minCardWidth, pictureSize } = useCardSizes(true);
    const { addRecentItem } = useRecentItems();
    const [category, setCategory] = useState(RECENT_CATEGORY);
    const [isSearchOpen, setIsSearchOpen] = useState(false);
    // Filling a slot must not move the cards, so only the ingredients from when the screen opened count.
    const [initialIngredients] = useState(ingredients);

    function listCategoryEntries(listedCategory: string): CatalogEntry<Reference>[] {
        return entries.filter((entry) => entry.categories.includes(listedCategory));
    }

    function listSuggestedEntries(): CatalogEntry<Reference>[] {
        const findEntries = (items: Reference[]) =>
            compact(items.map(({ id }) => entries.find(({ key }) => key === id)));
        const modEntries = listCategoryEntries('mod').filter(({ key }) => key !== resultId);
        return uniq([
            ...recentEntries,
            ...findEntries(initialIngredients),
            ...modEntries,
            ...findEntries(SUGGESTED_ITEMS),
        ]);
    }

    function handleCardPress(item: Reference): void {
        if (category !== RECENT_CATEGORY) addRecentItem(item.id);
        onSelect(item);
    }

    function handleSearchResult(item: Reference): void {
        setCategory(RECENT_CATEGORY);
        onSelect(item);
    }

    const searchButton = <IconButton label={searchLabel} icon={Search} onPress={() => setIsSearchOpen(true)} />;
    const header = (
        <>
            <View style={styles.options}>{children}</View>
            {!isShort && (
                <Row style={styles.heading}>
                    <View style={styles.flexible}>
                        <AppText role="heading" variant="sectionTitle">
                            {translate('recipe.ingredients')}
                        </AppText>
                        <AppText variant="caption" color={colors.textMuted}>
                            {hint}
                        </AppText>
                    </View>
                    {searchButton}
                </Row>
            )}
            <Row gap={0} style={styles.chips}>
                <View style={styles.flexible}>
                    <FilterChips
                        options={[{ value: RECENT_CATEGORY, label: translate('catalog.recent') }, ...categories]}
                        value={category}
                        onChange={setCategory}
                    />
                </View>
                {isShort && searchButton}
            </Row>
        </>
    );

    return (
        <>
            <PictureGrid
                header={header}
                items={category === RECENT_CATEGORY ? listSuggestedEntries() : listCategoryEntries(category)}
                getKey={({ key }) => key}
                minCardWidth={minCardWidth}
                renderCard={({ key, label, value, renderImage }) => (
                    <PictureCard
                        isCompact
                        label={label}
                        isSelected={key === selectedItem?.id}
                        onPress={() => handleCardPress(value)}
                    >
                        {renderImage(pictureSize)}
                    </PictureCard>
                )}
            />
            {isSearchOpen && (
                <ItemPickerSheet
                    title={translate('recipe.pickerTitle')}
                    selectedKey={selectedItem?.id}
                    onSelect={handleSearchResult}
                    onClose={() => setIsSearchOpen(false)}
                />
            )}
        </>
    );
}

const styles = StyleSheet.create({
    options: { paddingHorizontal: 4, gap: 8 },
    heading: { paddingLeft: 12, paddingRight: 4, paddingVertical: 8 },
    flexible: { flex: 1 },
    chips: { marginHorizontal: -4, marginBottom: 4 },
});
