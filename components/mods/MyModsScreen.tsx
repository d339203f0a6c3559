import { useCallback } from 'react';

import { BrandHeader } from '@/components/shell/AppHeader';
import { FailureMessage } from '@/components/shell/FailureMessage';
import { PageTitle } from '@/components/shell/PageTitle';
import { Screen } from '@/components/shell/Screen';
import { SkeletonList } from '@/components/ui/SkeletonList';
import { useModList } from '@/hooks/queries/useModList';
import { useTranslate } from '@/hooks/useTranslate';
import type { ModSummary } from '@/storage/modIndex';

import { ModList } from './ModList';
import { NoModsMessage } from './NoModsMessage';
import { useModActions } from './useModActions';

export function MyModsScreen() {
    const translate = useTranslate();
    const { data: modList, isError, refetch } = useModList();
    const { openModSheet, modSheet } = useModActions();
    const openMenu = useCallback((summary: ModSummary) => openModSheet('menu', summary), [openModSheet]);

    function renderContent() {
        if (isError)
            return <FailureMessage description={translate('failure.listMods')} onRetry={() => void refetch()} />;
        if (!modList) return <SkeletonList />;
        if (modList.summaries.length + modList.damagedModIds.length === 0) return <NoModsMessage />;
        return (
            <ModList
                {...modList}
                onOpenMenu={openMenu}
                onSelectDamagedMod={(id) => openModSheet('delete', { id, name: translate('myMods.damaged.title') })}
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
