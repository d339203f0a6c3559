import { StyleSheet } from 'react-native';

import { CategoryGradient } from '@/components/common/CategoryGradient';
import { ListRow } from '@/components/ui/ListRow';
import { SquareImage } from '@/components/ui/SquareImage';
import { useTranslate } from '@/hooks/useTranslate';

import type { Guide } from './guide';

type GuideRowProps = { guide: Guide; onPress: () => void };

export function GuideRow({ guide, onPress }: GuideRowProps) {
    const translate = useTranslate();

    return (
        <ListRow
            title={translate(`guide.${guide.id}.title`)}
            subtitle={translate(`guide.${guide.id}.summary`)}
            leading={
                <CategoryGradient category={guide.category} style={styles.thumbnail}>
                    <SquareImage source={guide.image} size={48} />
                </CategoryGradient>
            }
            onPress={onPress}
        />
    );
}

const styles = StyleSheet.create({
    thumbnail: { padding: 4 },
});
