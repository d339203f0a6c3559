import { router } from 'expo-router';
import Check from 'lucide-react-native/icons/check';

import type { MobProps } from '@/components/mob/useEditMob';
import { useMobSkin } from '@/components/mob/useMobSkin';
import { AppHeader } from '@/components/shell/AppHeader';
import { FailureMessage } from '@/components/shell/FailureMessage';
import { getElementRoute } from '@/components/shell/navigation';
import { Screen } from '@/components/shell/Screen';
import { DoubleTapGuard } from '@/components/ui/DoubleTapGuard';
import { IconButton } from '@/components/ui/IconButton';
import { SkeletonList } from '@/components/ui/SkeletonList';
import { useOpenMod } from '@/context/OpenModContext';
import { useTextureBitmap } from '@/hooks/queries/useTextureBitmap';
import { useTranslate } from '@/hooks/useTranslate';

import { BodyEditor } from './BodyEditor';

export function CreatureBuilder({ mob }: MobProps) {
    const translate = useTranslate();
    const modId = useOpenMod().id;
    const skin = useMobSkin(mob);
    const { isError, refetch } = useTextureBitmap(modId, mob.skin);

    function renderContent() {
        if (skin) return <BodyEditor mob={mob} skin={skin} />;
        if (!isError) return <SkeletonList />;
        return <FailureMessage description={translate('creature.unreadableSkin')} onRetry={() => void refetch()} />;
    }

    return (
        <Screen
            header={
                <AppHeader
                    title={mob.displayName}
                    action={
                        <IconButton
                            label={translate('common.done')}
                            icon={Check}
                            onPress={() => router.dismissTo(getElementRoute(modId, mob.id))}
                        />
                    }
                />
            }
            // An empty band tints the area behind the header to match the 3D view.
            band={skin ? null : undefined}
        >
            {renderContent()}
            <DoubleTapGuard />
        </Screen>
    );
}
