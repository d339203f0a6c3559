import { ScrollView, StyleSheet } from 'react-native';

import { Chip, type Option } from './Chip';
import { layout } from './theme';

type FilterChipsProps<Value> = {
    options: Option<Value>[];
    value: Value;
    onChange: (value: Value) => void;
};

/** One horizontally scrolling row of exclusive choices. */
export function FilterChips<Value extends string | number>({ options, value, onChange }: FilterChipsProps<Value>) {
    return (
        <ScrollView
            horizontal
            role="radiogroup"
            showsHorizontalScrollIndicator={false}
            keyboardShouldPersistTaps="handled"
            style={styles.scrollView}
            contentContainerStyle={styles.content}
        >
            {options.map((option) => (
                <Chip
                    key={option.value}
                    role="radio"
                    label={option.label}
                    icon={option.icon}
                    isSelected={option.value === value}
                    onPress={() => onChange(option.value)}
                />
            ))}
        </ScrollView>
    );
}

const styles = StyleSheet.create({
    scrollView: { flexGrow: 0, flexShrink: 0 },
    content: { paddingHorizontal: layout.screenInset, gap: 8 },
});
