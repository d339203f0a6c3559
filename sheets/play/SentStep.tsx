import { router } from 'expo-router';
import BookOpen from 'lucide-react-native/icons/book-open';
import Check from 'lucide-react-native/icons/check';
import Send from 'lucide-react-native/icons/send';
import { useEffect } from 'react';

import { ModIllustration } from '@/components/common/ModIllustration';
import { getGuideRoute } from '@/components/shell/guideRoute';
import { Button } from '@/components/ui/Button';
import { playSuccessHaptic } from '@/components/ui/haptics';
import { MessageBlock } from '@/components/ui/MessageBlock';
import { NumberedSteps } from '@/components/ui/NumberedSteps';
import { Row } from '@/components/ui/Row';
import { SkeletonList } from '@/components/ui/SkeletonList';
import { useOpenMod } from '@/context/OpenModContext';
import { formatVersion } from '@/core/mod/version';
import { useIsFirstPlay } from '@/hooks/useIsFirstPlay';
import type { SheetController } from '@/hooks/useSheet';
import { useTranslate } from '@/hooks/useTranslate';

import { ShareSheetHint } from './ShareSheetHint';

type SentStepProps = { dismissSheet: SheetController['dismissSheet']; onSendAgain: () => void };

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

export function SentStep({ dismissSheet, onSendAgain }: SentStepProps) {
    const translate = useTranslate();
    const mod = useOpenMod();
    const isFirstPlay = useIsFirstPlay(mod);

    useEffect(() => playSuccessHaptic(), []);

    if (isFirstPlay === undefined) return <SkeletonList />;

    const { guideId, titleId, stepIds } = isFirstPlay ? ACTIVATE_INSTRUCTIONS : UPDATE_INSTRUCTIONS;
    const stepValues = { name: mod.name, version: formatVersion(mod.version) };
    return (
        <>
            <MessageBlock illustration={<ModIllustration size={96} />} title={translate(titleId)} />
            <ShareSheetHint />
            <NumberedSteps steps={stepIds.map((stepId) => translate(stepId, stepValues))} />
            <Button
                label={translate(`play.sent.guide.${guideId}`)}
                icon={BookOpen}
                variant="link"
                size="small"
                onPress={() => dismissSheet(() => router.navigate(getGuideRoute(guideId)))}
            />
            <Row>
                <Button isFlexible label={translate('play.sent.sendAgain')} icon={Send} onPress={onSendAgain} />
                <Button
                    isFlexible
                    label={translate('common.done')}
                    icon={Check}
                    variant="primary"
                    onPress={dismissSheet}
                />
            </Row>
        </>
    );
}
