import { StyleSheet, View, type ImageSourcePropType } from 'react-native';

import { MOB_IMAGES } from '@/assets/generated/mobImages';
import { AppText } from '@/components/ui/AppText';
import { Row } from '@/components/ui/Row';
import { SquareImage } from '@/components/ui/SquareImage';
import { radii } from '@/components/ui/theme';
import { Touchable } from '@/components/ui/Touchable';
import type { MessageId } from '@/core/text/message';
import type { ElementCategory } from '@/core/thumbnail/elementCategory';
import { useTranslate } from '@/hooks/useTranslate';

import { CategoryGradient } from './CategoryGradient';

type CategoryTilesProps = { onSelect: (category: ElementCategory) => void };

const LARGE_TILES: { category: ElementCategory; hintId: MessageId; image: ImageSourcePropType }[] = [
    { category: 'mob', hintId: 'category.mob.hint', image: MOB_IMAGES.zombie },
];

/** One tile for each kind of element that the user can make. */
export function CategoryTiles({ onSelect }: CategoryTilesProps) {
    const translate = useTranslate();

    return (
        <Row>
            {LARGE_TILES.map(({ category, hintId, image }) => (
                <Touchable
                    key={category}
                    label={translate(`category.${category}`)}
                    accessibilityHint={translate(hintId)}
                    onPress={() => onSelect(category)}
                    style={styles.largeTile}
                >
                    <CategoryGradient category={category} style={styles.largeGradient}>
                        <SquareImage source={image} size={104} style={styles.largeImage} />
                        <View>
                            <AppText variant="headerTitle">{translate(`category.${category}`)}</AppText>
                            <AppText variant="caption">{translate(hintId)}</AppText>
                        </View>
                    </CategoryGradient>
                </Touchable>
            ))}
        </Row>
    );
}

const styles = StyleSheet.create({
    largeTile: { flex: 1 },
    largeGradient: {
        height: 156,
        padding: 10,
        alignItems: 'stretch',
        justifyContent: 'flex-end',
        borderRadius: radii.medium,
    },
    largeImage: { position: 'absolute', top: 6, right: 6 },
});
