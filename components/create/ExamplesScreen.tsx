import { StyleSheet, View } from 'react-native';

import { AppHeader } from '@/components/shell/AppHeader';
import { PageTitle } from '@/components/shell/PageTitle';
import { Screen } from '@/components/shell/Screen';
import { ScrollingBody } from '@/components/shell/ScrollingBody';
import { EXAMPLE_IDS } from '@/core/catalog/examples/exampleIds';
import { useTranslate } from '@/hooks/useTranslate';

import { ExampleCard } from './ExampleCard';

export function ExamplesScreen() {
    const translate = useTranslate();

    return (
        <Screen
            header={<AppHeader title={translate('examples.header')} />}
            band={<PageTitle title={translate('examples.title')} description={translate('examples.description')} />}
        >
            <ScrollingBody>
                <View style={styles.grid}>
                    {EXAMPLE_IDS.map((exampleId) => (
                        <ExampleCard key={exampleId} hasDescription exampleId={exampleId} style={styles.card} />
                    ))}
                </View>
            </ScrollingBody>
        </Screen>
    );
}

const styles = StyleSheet.create({
    grid: { padding: 2, flexDirection: 'row', flexWrap: 'wrap', rowGap: 16 },
    card: { width: '50%', paddingHorizontal: 6 },
});
