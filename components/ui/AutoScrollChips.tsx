import { useEffect, useRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Chip, type Option } from './Chip';

type AutoScrollChipsProps<Value> = {
    label: string;
    options: Option<Value>[];
    value: Value;
    onChange: (value: Value) => void;
};

// Keeps a piece of the previous chip in view, which shows that the row scrolls.
const SCROLL_MARGIN = 48;

/** A row of exclusive choices that scrolls to `value`, for a selection that other controls also change. */
export function AutoScrollChips<Value>({ label, options, value, onChange }: AutoScrollChipsProps<Value>) {
    const scrollViewRef = useRef<ScrollView>(null);
    const rowRef = useRef<View>(null);
    const selectedChipRef = useRef<View>(null);

    useEffect(() => {
        if (!rowRef.current) return;
        selectedChipRef.current?.measureLayout(rowRef.current, (x) =>
            scrollViewRef.current?.scrollTo({ x: Math.max(x - SCROLL_MARGIN, 0) }),
        );
    }, [value]);

    return (
        <ScrollView ref={scrollViewRef} horizontal showsHorizontalScrollIndicator={false}>
            <View ref={rowRef} role="radiogroup" aria-label={label} collapsable={false} style={styles.row}>
                {options.map((option) => {
                    const isSelected = option.value === value;
                    return (
                        <View key={option.label} ref={isSelected ? selectedChipRef : undefined} collapsable={false}>
                            <Chip
                                role="radio"
                                label={option.label}
                                isSelected={isSelected}
                                onPress={() => onChange(option.value)}
                            />
                        </View>
                    );
                })}
            </View>
        </ScrollView>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', gap: 8, paddingRight: 8 },
});
