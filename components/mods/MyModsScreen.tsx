import { FlashList } from '@shopify/flash-list';
import { useCallback } from 'react';
import { StyleSheet, View } from 'react-native';

import { BrandHeader } from '@/components/shell/AppHeader';
import { FailureMessage } from '@/components/shell/FailureMessage';
import { PageTitle } from '@/components/shell/PageTitle';
import { Screen } from '@/components/shell/Screen';
import { SkeletonList } from '@/components/ui/SkeletonList';
import { layout } from '@/components/ui/theme';
import { useModList } from '@/hooks/queries/useModList';
import { useTranslate } from '@/hooks/useTranslate';
import { useWindowSizeClass } from '@/hooks/useWindowSizeClass';
import type { ModSummary } from '@/storage/modIndex';

import { DamagedModRow } from './DamagedModRow';
import { ModListRow } from './ModListRow';
import { NoModsMessage } from './NoModsMessage';
import { useModActions } from './useModActions';

export function MyModsScreen() {
    const translate = useTranslate();
    const { isWide } = useWindowSizeClass();
    const { data: modList, isError, refetch } = useModList();
    const { openModSheet, modSheet } = useModActions();
    const openMenu = useCallback((summary: ModSummary) => openModSheet('menu', summary), [openModSheet]);

    function renderContent() {
        if (isError)
            return <FailureMessage description={translate('failure.listMods')} onRetry={() => void refetch()} />;
        if (!modList) return <SkeletonList />;
        if (modList.summaries.length + modList.damagedModIds.length === 0) return <NoModsMessage />;

        const damagedRows = modList.damagedModIds.map((id) => (
            <View key={id} style={styles.row}>
                <DamagedModRow
                    onPress={() => openModSheet('delete', { id, name: translate('myMods.damaged.title') })}
                />
            </View>
        ));
        return (
            <FlashList
                data={modList.summaries}
                numColumns={isWide ? 2 : 1}
                keyExtractor={({ id }) => id}
                renderItem={({ item }) => (
                    <View style={styles.row}>
                        <ModListRow summary={item} onOpenMenu={openMenu} />
                    </View>
                )}
                ListFooterComponent={<>{damagedRows}</>}
                maintainVisibleContentPosition={{ disabled: true }}
                contentContainerStyle={styles.list}
            />
        );
    }

    return (
        <Screen header={<BrandHeader />} band={<PageTitle title={translate('tab.mods')} />}>
            {renderContent()}
            {modSheet}
        </Screen>
    );
}

const styles = StyleSheet.create({
    list: { paddingHorizontal: layout.screenInset / 2, paddingTop: 12 },
    row: { paddingHorizontal: layout.screenInset / 2, paddingBottom: 8 },
});
