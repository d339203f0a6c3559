import { router } from 'expo-router';
import { ScrollView, StyleSheet, View } from 'react-native';

import { CategoryGradient } from '@/components/common/CategoryGradient';
import { getGuideRoute } from '@/components/shell/navigation';
import { AppText } from '@/components/ui/AppText';
import { FittedText } from '@/components/ui/FittedText';
import { SquareImage } from '@/components/ui/SquareImage';
import { layout, radii } from '@/components/ui/theme';
import { Touchable } from '@/components/ui/Touchable';
import { useTranslate } from '@/hooks/useTranslate';
import { useWindowSizeClass } from '@/hooks/useWindowSizeClass';

import type { Guide } from './guide';

type GuideCardsProps = { guides: Guide[] };

/** A carousel on a phone, and two columns on a tablet. */
export function GuideCards({ guides }: GuideCardsProps) {
    const { isWide } = useWindowSizeClass();
    const cards = guides.map((guide) => <GuideCard key={guide.id} guide={guide} isWide={isWide} />);

    if (isWide) return <View style={styles.grid}>{cards}</View>;
    return (
        <ScrollView
            horizontal
            showsHorizontalScrollIndicator={false}
            style={styles.carousel}
            contentContainerStyle={styles.carouselContent}
        >
            {cards}
        </ScrollView>
    );
}

function GuideCard({ guide: { id, category, image }, isWide }: { guide: Guide; isWide: boolean }) {
    const translate = useTranslate();
    const title = translate(`guide.${id}.title`);
    const summary = translate(`guide.${id}.summary`);

    return (
        <Touchable
            label={title}
            description={summary}
            onPress={() => router.navigate(getGuideRoute(id))}
            style={isWide ? styles.gridCell : styles.carouselCell}
        >
            <CategoryGradient category={category} style={styles.card}>
                <SquareImage source={image} size={isWide ? 144 : 104} style={styles.image} />
                <FittedText variant="headerTitle">{title}</FittedText>
                <AppText variant="caption">{summary}</AppText>
            </CategoryGradient>
        </Touchable>
    );
}

const styles = StyleSheet.create({
    grid: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
    gridCell: { flexBasis: '40%', flexGrow: 1 },
    carousel: { marginHorizontal: -layout.screenInset },
    carouselContent: { paddingHorizontal: layout.screenInset, gap: 8 },
    carouselCell: { width: 168 },
    card: { flexGrow: 1, padding: 12, alignItems: 'stretch', justifyContent: 'flex-start', borderRadius: radii.medium },
    image: { alignSelf: 'center' },
});
