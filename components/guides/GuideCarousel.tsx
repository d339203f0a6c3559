import { router } from 'expo-router';
import { ScrollView, StyleSheet } from 'react-native';

import { CategoryGradient } from '@/components/common/CategoryGradient';
import { getGuideRoute } from '@/components/shell/guideRoute';
import { AppText } from '@/components/ui/AppText';
import { FittedText } from '@/components/ui/FittedText';
import { SquareImage } from '@/components/ui/SquareImage';
import { layout, radii } from '@/components/ui/theme';
import { Touchable } from '@/components/ui/Touchable';
import { useTranslate } from '@/hooks/useTranslate';

import type { Guide } from './guide';

type GuideCarouselProps = { guides: Guide[] };

export function GuideCarousel({ guides }: GuideCarouselProps) {
    const translate = useTranslate();

    return (
        <ScrollView
            horizontal
            showsHorizontalScrollIndicator={false}
            style={styles.carousel}
            contentContainerStyle={styles.cards}
        >
            {guides.map(({ id, category, image }) => (
                <Touchable
                    key={id}
                    label={translate(`guide.${id}.title`)}
                    description={translate(`guide.${id}.summary`)}
                    onPress={() => router.navigate(getGuideRoute(id))}
                >
                    <CategoryGradient category={category} style={styles.card}>
                        <SquareImage source={image} size={104} style={styles.image} />
                        <FittedText variant="headerTitle">{translate(`guide.${id}.title`)}</FittedText>
                        <AppText variant="caption">{translate(`guide.${id}.summary`)}</AppText>
                    </CategoryGradient>
                </Touchable>
            ))}
        </ScrollView>
    );
}

const styles = StyleSheet.create({
    carousel: { marginHorizontal: -layout.screenInset },
    cards: { paddingHorizontal: layout.screenInset, gap: 8 },
    card: {
        width: 168,
        flexGrow: 1,
        padding: 12,
        alignItems: 'stretch',
        justifyContent: 'flex-start',
        borderRadius: radii.medium,
    },
    image: { alignSelf: 'center' },
});
