import { router } from 'expo-router';
import BookOpen from 'lucide-react-native/icons/book-open';
import Earth from 'lucide-react-native/icons/earth';

import { getGuideRoute } from '@/components/shell/navigation';
import { Button } from '@/components/ui/Button';
import { SkeletonList } from '@/components/ui/SkeletonList';
import { useOpenMod } from '@/context/OpenModContext';
import { useIsFirstPlay } from '@/hooks/useIsFirstPlay';
import type { SheetController } from '@/hooks/useSheet';
import { useTranslate } from '@/hooks/useTranslate';

import { SentStep } from './SentStep';

type AddonSentStepProps = {
    dismissSheet: SheetController['dismissSheet'];
    onTryInWorld: () => void;
};

const ACTIVATE_INSTRUCTIONS = {
    guideId: 'activate',
    titleId: 'play.sent.title',
    stepIds: ['play.sent.import', 'play.sent.openWorld', 'play.sent.activate'],
} as const;

const UPDATE_INSTRUCTIONS = {
    guideId: 'update',
    titleId: 'play.sent.update.title',
    stepIds: ['play.sent.import', 'play.sent.update.editWorld', 'play.sent.update.checkVersion'],
} as const;

export function AddonSentStep({ dismissSheet, onTryInWorld }: AddonSentStepProps) {
    const translate = useTranslate();
    const isFirstPlay = useIsFirstPlay(useOpenMod());

    if (isFirstPlay === undefined) return <SkeletonList />;

    const { guideId, ...instructions } = isFirstPlay ? ACTIVATE_INSTRUCTIONS : UPDATE_INSTRUCTIONS;
    return (
        <SentStep instructions={instructions}>
            <Button
                label={translate(`play.sent.guide.${guideId}`)}
                icon={BookOpen}
                variant="link"
                size="small"
                onPress={() => dismissSheet(() => router.navigate(getGuideRoute(guideId)))}
            />
            <Button label={translate('play.world')} icon={Earth} onPress={onTryInWorld} />
        </SentStep>
    );
}
