import { ScrollView, StyleSheet } from 'react-native';

import { RadioChips, type RadioChipsProps } from './RadioChips';
import { layout } from './theme';

/** One horizontally scrolling row of exclusive choices. */
export function FilterChips<Value extends string | number>(chipsProps: RadioChipsProps<Value>) {
    return (
        <ScrollView
            horizontal
            role="radiogroup"
            showsHorizontalScrollIndicator={false}
            keyboardShouldPersistTaps="handled"
            style={styles.scrollView}
            contentContainerStyle={styles.content}
        >
            <RadioChips {...chipsProps} />
        </ScrollView>
    );
}

const styles = StyleSheet.create({
    scrollView: { flexGrow: 0, flexShrink: 0 },
    content: { paddingHorizontal: layout.screenInset, gap: 8 },
});
