import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useState, type ReactElement, type Ref } from 'react';
import { StyleSheet, useWindowDimensions, View, type LayoutChangeEvent } from 'react-native';

import { postponeThumbnails } from '@/hooks/queries/thumbnailQueue';

import { layout } from './theme';

type PictureGridProps<Item> = {
    items: Item[];
    getKey: (item: Item) => string;
    /** Returns a `PictureCard`. Cells are recycled, so it must keep no state. */
    renderCard: (item: Item) => ReactElement;
    minCardWidth: number;
    /** Scrolls with the cards, above them. */
    header?: ReactElement;
    emptyState?: ReactElement;
    listRef?: Ref<FlashListRef<Item>>;
    /** Space after the last row, to clear the home indicator. */
    bottomInset?: number;
};

const MIN_COLUMN_COUNT = 3;

/** A virtualised grid with as many columns as fit. */
export function PictureGrid<Item>({
    items,
    getKey,
    renderCard,
    minCardWidth,
    header,
    emptyState,
    listRef,
    bottomInset = 0,
}: PictureGridProps<Item>) {
    const countColumns = (width: number) => Math.max(MIN_COLUMN_COUNT, Math.floor(width / minCardWidth));
    // The estimate is usually right, which spares every card a second render after the layout.
    const estimatedWidth = Math.min(useWindowDimensions().width, layout.maxContentWidth);
    const [columnCount, setColumnCount] = useState(countColumns(estimatedWidth));

    function handleLayout({ nativeEvent }: LayoutChangeEvent): void {
        // A hidden screen reports a width of 0.
        if (nativeEvent.layout.width > 0) setColumnCount(countColumns(nativeEvent.layout.width));
    }

    return (
        <View style={styles.container} onLayout={handleLayout}>
            <FlashList
                ref={listRef}
                data={items}
                keyExtractor={getKey}
                renderItem={({ item }) => renderCard(item)}
                numColumns={columnCount}
                ListHeaderComponent={header}
                ListEmptyComponent={emptyState}
                onScroll={postponeThumbnails}
                maintainVisibleContentPosition={{ disabled: true }}
                keyboardShouldPersistTaps="handled"
                keyboardDismissMode="on-drag"
                contentContainerStyle={{ padding: 4, paddingBottom: 4 + bottomInset }}
            />
        </View>
    );
}

const styles = StyleSheet.create({
    container: { flex: 1 },
});
