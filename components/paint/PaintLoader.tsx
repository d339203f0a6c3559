import { useQuery } from '@tanstack/react-query';
import type { Href } from 'expo-router';
import WandSparkles from 'lucide-react-native/icons/wand-sparkles';
import { useId, useState } from 'react';

import { ActionBar } from '@/components/shell/ActionBar';
import { AppHeader } from '@/components/shell/AppHeader';
import { FailureMessage } from '@/components/shell/FailureMessage';
import { getElementRoute, getModRoute } from '@/components/shell/navigation';
import { NotFoundScreen } from '@/components/shell/NotFoundScreen';
import { Screen } from '@/components/shell/Screen';
import { Button } from '@/components/ui/Button';
import { SkeletonList } from '@/components/ui/SkeletonList';
import { useOpenMod } from '@/context/OpenModContext';
import { useServices } from '@/context/ServicesContext';
import { useStorage } from '@/context/StorageContext';
import type { PaintTarget } from '@/core/mod/paintTarget';
import type { TextureLoader } from '@/core/mod/textureSchema';
import { PaintDocument } from '@/core/paint/editor/PaintDocument';
import { resolvePaintTarget } from '@/core/paint/editor/resolvePaintTarget';
import { useTranslate } from '@/hooks/useTranslate';
import { readSetting, RECENT_COLORS_SETTING } from '@/storage/settings';

import { PaintScreen } from './PaintScreen';

type PaintLoaderProps = { elementId?: string; field?: string };
type DocumentLoaderProps = { target: PaintTarget; parentRoute: Href };

export function PaintLoader({ elementId, field }: PaintLoaderProps) {
    const mod = useOpenMod();
    const target = resolvePaintTarget(mod, elementId, field);
    const parentRoute = elementId === undefined ? getModRoute(mod.id) : getElementRoute(mod.id, elementId);
    return target ? <DocumentLoader target={target} parentRoute={parentRoute} /> : <NotFoundScreen />;
}

function DocumentLoader({ target, parentRoute }: DocumentLoaderProps) {
    const translate = useTranslate();
    const { textureStore } = useStorage();
    const { settingsStore } = useServices();
    const modId = useOpenMod().id;
    const mountId = useId();
    // Every stroke replaces `target.texture`, but the document is loaded only once.
    const [initialTexture, setInitialTexture] = useState(target.texture);

    const { data, isError, refetch } = useQuery({
        queryKey: ['paintDocument', mountId, initialTexture?.id],
        async queryFn() {
            const loadTexture: TextureLoader = (texture) => textureStore.loadBitmap(modId, texture);
            const defaultBitmap = await target.createDefaultBitmap(loadTexture);
            const bitmap = initialTexture ? await loadTexture(initialTexture) : defaultBitmap;
            const recentColors = (await readSetting(settingsStore, RECENT_COLORS_SETTING)) ?? [];
            return { paintDocument: new PaintDocument(bitmap, target.model, recentColors), defaultBitmap };
        },
        gcTime: 0,
    });

    if (data) return <PaintScreen target={target} parentRoute={parentRoute} {...data} />;
    return (
        <Screen header={<AppHeader title={translate('common.paint')} />}>
            {isError ? (
                <>
                    <FailureMessage description={translate('paint.loadFailure')} onRetry={() => void refetch()} />
                    <ActionBar>
                        <Button
                            isFlexible
                            label={translate('common.useDefaultTexture')}
                            icon={WandSparkles}
                            onPress={() => setInitialTexture(null)}
                        />
                    </ActionBar>
                </>
            ) : (
                <SkeletonList />
            )}
        </Screen>
    );
}
