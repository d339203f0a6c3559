import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useState, type ReactElement, type Ref } from 'react';
import { StyleSheet, View } from 'react-native';

import { postponeThumbnails } from '@/hooks/queries/thumbnailQueue';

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
    const [width, setWidth] = useState(0);

    return (
        <View style={styles.container} onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
            <FlashList
                ref={listRef}
                data={items}
                keyExtractor={getKey}
                renderItem={({ item }) => renderCard(item)}
                numColumns={Math.max(MIN_COLUMN_COUNT, Math.floor(width / minCardWidth))}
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
