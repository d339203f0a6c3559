import { FlashList, type ListRenderItem } from '@shopify/flash-list';
import { useCallback } from 'react';
import { StyleSheet, View } from 'react-native';

import { layout } from '@/components/ui/theme';
import { postponeThumbnails } from '@/hooks/queries/thumbnailQueue';
import { useWindowSizeClass } from '@/hooks/useWindowSizeClass';
import type { ModSummary } from '@/storage/modIndex';

import { DamagedModRow } from './DamagedModRow';
import { ModListRow } from './ModListRow';

type ModListProps = {
    summaries: ModSummary[];
    damagedModIds: string[];
    onOpenMenu: (summary: ModSummary) => void;
    onSelectDamagedMod: (modId: string) => void;
};

export function ModList({ summaries, damagedModIds, onOpenMenu, onSelectDamagedMod }: ModListProps) {
    const { isWide } = useWindowSizeClass();
    const renderRow: ListRenderItem<ModSummary> = useCallback(
        ({ item }) => (
            <View style={styles.cell}>
                <ModListRow summary={item} iconSize={isWide ? 104 : 76} onOpenMenu={onOpenMenu} />
            </View>
        ),
        [isWide, onOpenMenu],
    );
    const damagedRows = damagedModIds.map((modId) => (
        <View key={modId} style={styles.cell}>
            <DamagedModRow onPress={() => onSelectDamagedMod(modId)} />
        </View>
    ));

    return (
        <FlashList
            data={summaries}
            numColumns={isWide ? 2 : 1}
            keyExtractor={({ id }) => id}
            renderItem={renderRow}
            ListFooterComponent={<>{damagedRows}</>}
            maintainVisibleContentPosition={{ disabled: true }}
            onScroll={postponeThumbnails}
            contentContainerStyle={styles.list}
        />
    );
}

const styles = StyleSheet.create({
    list: { paddingHorizontal: layout.screenInset / 2, paddingTop: 12 },
    cell: { paddingHorizontal: layout.screenInset / 2, paddingBottom: 8 },
});
