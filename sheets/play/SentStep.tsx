import Check from 'lucide-react-native/icons/check';
import Send from 'lucide-react-native/icons/send';
import { useEffect } from 'react';

import { ModIllustration } from '@/components/common/ModIllustration';
import { Button } from '@/components/ui/Button';
import { playSuccessHaptic } from '@/components/ui/haptics';
import { MessageBlock } from '@/components/ui/MessageBlock';
import { NumberedSteps } from '@/components/ui/NumberedSteps';
import { Row } from '@/components/ui/Row';
import { useOpenMod } from '@/context/OpenModContext';
import { formatVersion } from '@/core/mod/version';
import { useTranslate } from '@/hooks/useTranslate';

import { ShareSheetHint } from './ShareSheetHint';

type SentStepProps = { onSendAgain: () => void; onDone: () => void };

const STEP_IDS = ['play.sent.import', 'play.sent.openWorld', 'play.sent.activate'] as const;

export function SentStep({ onSendAgain, onDone }: SentStepProps) {
    const translate = useTranslate();
    const { name, version } = useOpenMod();

    useEffect(() => playSuccessHaptic(), []);

    return (
        <>
            <MessageBlock illustration={<ModIllustration size={96} />} title={translate('play.sent.title')} />
            <ShareSheetHint />
            <NumberedSteps
                steps={STEP_IDS.map((stepId) => translate(stepId, { name, version: formatVersion(version) }))}
            />
            <Row>
                <Button isFlexible label={translate('play.sent.sendAgain')} icon={Send} onPress={onSendAgain} />
                <Button isFlexible label={translate('common.done')} icon={Check} variant="primary" onPress={onDone} />
            </Row>
        </>
    );
}
