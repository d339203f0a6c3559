import type { PropsWithChildren } from 'react';

import { AppHeader } from '@/components/shell/AppHeader';
import { FailureMessage } from '@/components/shell/FailureMessage';
import { NotFoundScreen } from '@/components/shell/NotFoundScreen';
import { Screen } from '@/components/shell/Screen';
import { SkeletonList } from '@/components/ui/SkeletonList';
import { OpenModContext } from '@/context/OpenModContext';
import { useMod } from '@/hooks/queries/useMod';
import { useTranslate } from '@/hooks/useTranslate';

type ModLoaderProps = PropsWithChildren<{ modId: string }>;

/** Provides the mod to `useOpenMod`, and shows the loading, failed and not-found states until it can. */
export function ModLoader({ modId, children }: ModLoaderProps) {
    const translate = useTranslate();
    const { data: mod, isError, refetch } = useMod(modId);

    if (mod) return <OpenModContext value={mod}>{children}</OpenModContext>;
    if (mod === null) return <NotFoundScreen />;
    return (
        <Screen header={<AppHeader title={translate('mod.title')} />}>
            {isError ? (
                <FailureMessage description={translate('failure.loadMod')} onRetry={() => void refetch()} />
            ) : (
                <SkeletonList />
            )}
        </Screen>
    );
}
