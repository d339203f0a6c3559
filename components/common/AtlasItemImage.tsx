import { StyleSheet, View } from 'react-native';

import { ATLAS_IMAGES } from '@/assets/generated/atlasImages';
import { SquareImage } from '@/components/ui/SquareImage';
import { ATLAS_COLUMN_COUNT, getAtlasCell } from '@/core/catalog/items/itemAtlas';

type AtlasItemImageProps = {
    /** The index of the item in `SEARCH_ONLY_ITEM_IDS`. */
    itemIndex: number;
    size: number;
};

const PAGES = Object.values(ATLAS_IMAGES);

export function AtlasItemImage({ itemIndex, size }: AtlasItemImageProps) {
    const { pageIndex, row, column } = getAtlasCell(itemIndex);

    return (
        <View style={[styles.cell, { width: size, height: size }]}>
            <SquareImage
                source={PAGES[pageIndex]}
                size={size * ATLAS_COLUMN_COUNT}
                style={[styles.page, { left: -column * size, top: -row * size }]}
            />
        </View>
    );
}

const styles = StyleSheet.create({
    cell: { overflow: 'hidden' },
    page: { position: 'absolute' },
});
