import { router } from 'expo-router';
import { ScrollView, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Row';
import { EXAMPLE_IDS } from '@/core/catalog/examples/exampleIds';
import { useTranslate } from '@/hooks/useTranslate';
import { useWindowSizeClass } from '@/hooks/useWindowSizeClass';

import { ExampleCard } from './ExampleCard';
import { ExampleGrid } from './ExampleGrid';

/** The examples on the Create tab: a carousel on a phone, and a grid on a tablet. */
export function ExampleSection() {
    const translate = useTranslate();
    const { isWide } = useWindowSizeClass();

    return (
        <View>
            <Row gap={0} style={styles.heading}>
                <AppText role="heading" variant="sectionTitle">
                    {translate('examples.title')}
                </AppText>
                <Button
                    label={translate('examples.viewAll')}
                    variant="link"
                    size="small"
                    onPress={() => router.navigate('/examples')}
                />
            </Row>
            {isWide ? (
                <View style={styles.grid}>
                    <ExampleGrid columnCount={3} />
                </View>
            ) : (
                <ScrollView horizontal showsHorizontalScrollIndicator={false} contentContainerStyle={styles.cards}>
                    {EXAMPLE_IDS.map((exampleId) => (
                        <ExampleCard key={exampleId} exampleId={exampleId} style={styles.card} />
                    ))}
                </ScrollView>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    heading: { paddingLeft: 16, paddingRight: 2, justifyContent: 'space-between' },
    grid: { paddingHorizontal: 16 },
    cards: { paddingHorizontal: 16, gap: 8 },
    card: { width: 156 },
});
