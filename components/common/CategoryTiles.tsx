import { StyleSheet, View } from 'react-native';

import { INTERFACE_IMAGES } from '@/assets/generated/interfaceImages';
import { MOB_IMAGES } from '@/assets/generated/mobImages';
import { STRUCTURE_IMAGES } from '@/assets/generated/structureImages';
import { AppText } from '@/components/ui/AppText';
import { FittedText } from '@/components/ui/FittedText';
import { SquareImage } from '@/components/ui/SquareImage';
import { radii } from '@/components/ui/theme';
import { Touchable } from '@/components/ui/Touchable';
import type { ElementCategory } from '@/core/thumbnail/elementCategory';
import { useTranslate } from '@/hooks/useTranslate';
import { useWindowSizeClass } from '@/hooks/useWindowSizeClass';

import { CategoryGradient } from './CategoryGradient';

type CategoryTilesProps = { onSelect: (category: ElementCategory) => void };

const LARGE_TILES = [
    { category: 'mob', image: MOB_IMAGES.zombie },
    { category: 'creature', image: MOB_IMAGES.dragon },
] as const;

const SMALL_TILES = [
    { category: 'weapon', image: INTERFACE_IMAGES.sword },
    { category: 'armor', image: INTERFACE_IMAGES.chestplate },
    { category: 'questItem', image: INTERFACE_IMAGES.shard },
    { category: 'food', image: INTERFACE_IMAGES.burger },
    { category: 'block', image: INTERFACE_IMAGES.ore },
    { category: 'mechanic', image: MOB_IMAGES.necromancer },
    { category: 'structure', image: STRUCTURE_IMAGES.tower },
    { category: 'customStructure', image: STRUCTURE_IMAGES.house },
] as const;

const TILE_METRICS = {
    narrow: { largeImageSize: 84, largeLabelOffset: 82, smallImageSize: 50, smallTileHeight: 66 },
    regular: { largeImageSize: 104, largeLabelOffset: 98, smallImageSize: 60, smallTileHeight: 84 },
    wide: { largeImageSize: 160, largeLabelOffset: 114, smallImageSize: 84, smallTileHeight: 112 },
};

/** One tile for each kind of element that the user can make. */
export function CategoryTiles({ onSelect }: CategoryTilesProps) {
    const translate = useTranslate();
    const { isNarrow, isWide } = useWindowSizeClass();
    const phoneMetrics = isNarrow ? TILE_METRICS.narrow : TILE_METRICS.regular;
    const { largeImageSize, largeLabelOffset, smallImageSize, smallTileHeight } = isWide
        ? TILE_METRICS.wide
        : phoneMetrics;

    return (
        <View style={styles.grid}>
            {LARGE_TILES.map(({ category, image }) => (
                <Touchable
                    key={category}
                    label={translate(`category.${category}`)}
                    description={translate(`category.${category}.hint`)}
                    onPress={() => onSelect(category)}
                    style={styles.largeTile}
                >
                    <CategoryGradient
                        category={category}
                        style={[styles.largeGradient, { paddingTop: largeLabelOffset }]}
                    >
                        <SquareImage source={image} size={largeImageSize} style={styles.largeImage} />
                        <FittedText variant={isWide ? 'title' : 'headerTitle'}>
                            {translate(`category.${category}`)}
                        </FittedText>
                        <AppText variant="caption">{translate(`category.${category}.hint`)}</AppText>
                    </CategoryGradient>
                </Touchable>
            ))}
            {SMALL_TILES.map(({ category, image }) => (
                <Touchable
                    key={category}
                    label={translate(`category.${category}`)}
                    onPress={() => onSelect(category)}
                    style={styles.smallTile}
                >
                    <CategoryGradient category={category} style={[styles.smallGradient, { height: smallTileHeight }]}>
                        <SquareImage source={image} size={smallImageSize} />
                    </CategoryGradient>
                    <FittedText variant={isWide ? 'label' : 'iconLabel'} isCentered>
                        {translate(`category.${category}`)}
                    </FittedText>
                </Touchable>
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    grid: { margin: -4, flexDirection: 'row', flexWrap: 'wrap' },
    largeTile: { width: '50%', padding: 4 },
    largeGradient: {
        flexGrow: 1,
        padding: 10,
        alignItems: 'stretch',
        justifyContent: 'flex-start',
        borderRadius: radii.medium,
    },
    largeImage: { position: 'absolute', top: 6, right: 6 },
    smallTile: { width: '25%', padding: 4, gap: 4 },
    smallGradient: { borderRadius: radii.medium },
});
