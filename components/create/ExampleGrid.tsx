import { StyleSheet, View } from 'react-native';

import { EXAMPLE_IDS } from '@/core/catalog/examples/exampleIds';

import { ExampleCard } from './ExampleCard';

type ExampleGridProps = { columnCount: number; hasDescriptions?: boolean };

export function ExampleGrid({ columnCount, hasDescriptions }: ExampleGridProps) {
    return (
        <View style={styles.grid}>
            {EXAMPLE_IDS.map((exampleId) => (
                <ExampleCard
                    key={exampleId}
                    exampleId={exampleId}
                    hasDescription={hasDescriptions}
                    style={[styles.card, { width: `${100 / columnCount}%` }]}
                />
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    grid: { marginHorizontal: -4, flexDirection: 'row', flexWrap: 'wrap', rowGap: 16 },
    card: { paddingHorizontal: 4 },
});
