import { useEffect, useRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Chip } from '@/components/ui/Chip';

type PartChipsProps<Id> = {
    label: string;
    entries: { partIds: Id[]; name: string }[];
    selectedId: Id;
    onSelect: (partId: Id) => void;
};

// Keeps a piece of the previous chip in view, which shows that the row scrolls.
const SCROLL_MARGIN = 48;

/** A scrolling row of parts. It follows the selection, which also changes in the 3D view. */
export function PartChips<Id>({ label, entries, selectedId, onSelect }: PartChipsProps<Id>) {
    const scrollViewRef = useRef<ScrollView>(null);
    const rowRef = useRef<View>(null);
    const selectedChipRef = useRef<View>(null);

    useEffect(() => {
        if (!rowRef.current) return;
        selectedChipRef.current?.measureLayout(rowRef.current, (x) =>
            scrollViewRef.current?.scrollTo({ x: Math.max(x - SCROLL_MARGIN, 0) }),
        );
    }, [selectedId]);

    return (
        <ScrollView ref={scrollViewRef} horizontal showsHorizontalScrollIndicator={false}>
            <View ref={rowRef} role="radiogroup" aria-label={label} collapsable={false} style={styles.row}>
                {entries.map(({ partIds, name }) => {
                    const isSelected = partIds.includes(selectedId);
                    return (
                        <View key={name} ref={isSelected ? selectedChipRef : undefined} collapsable={false}>
                            <Chip
                                role="radio"
                                label={name}
                                isSelected={isSelected}
                                onPress={() => onSelect(partIds[0])}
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
