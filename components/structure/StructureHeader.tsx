import { router } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import Play from 'lucide-react-native/icons/play';
import { memo } from 'react';

import { useNavigateUp } from '@/components/editor/useNavigateUp';
import { AppHeader } from '@/components/shell/AppHeader';
import { getCheckRoute, getModRoute } from '@/components/shell/navigation';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Row';
import { usePlayFlow } from '@/hooks/usePlayFlow';
import { useTranslate } from '@/hooks/useTranslate';
import { PlaySheet } from '@/sheets/play/PlaySheet';

type StructureHeaderProps = {
    modId: string;
    title: string;
    /** Done then returns to the remaining problems instead of the mod. */
    isOpenedFromCheck: boolean;
};

export const StructureHeader = memo(function StructureHeader({
    modId,
    title,
    isOpenedFromCheck,
}: StructureHeaderProps) {
    const translate = useTranslate();
    const playFlow = usePlayFlow(modId);
    const returnToCheck = useNavigateUp(getCheckRoute(modId));
    const openMod = () => router.dismissTo(getModRoute(modId));

    return (
        <>
            <AppHeader
                title={title}
                action={
                    <Row gap={0}>
                        <IconButton
                            label={translate('play.game')}
                            icon={Play}
                            onPress={() => playFlow.startFlow('game')}
                        />
                        <IconButton
                            label={translate('common.done')}
                            icon={Check}
                            onPress={isOpenedFromCheck ? returnToCheck : openMod}
                        />
                    </Row>
                }
            />
            <PlaySheet flow={playFlow} />
        </>
    );
});
