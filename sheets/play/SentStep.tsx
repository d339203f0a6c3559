import Check from 'lucide-react-native/icons/check';
import Send from 'lucide-react-native/icons/send';
import { useEffect, type PropsWithChildren } from 'react';
import { useWindowDimensions } from 'react-native';

import { ModIllustration } from '@/components/common/ModIllustration';
import { Button } from '@/components/ui/Button';
import { playSuccessHaptic } from '@/components/ui/haptics';
import { MessageBlock } from '@/components/ui/MessageBlock';
import { NumberedSteps } from '@/components/ui/NumberedSteps';
import { Row } from '@/components/ui/Row';
import { useOpenMod } from '@/context/OpenModContext';
import { formatVersion } from '@/core/mod/version';
import type { MessageId } from '@/core/text/message';
import { useTranslate } from '@/hooks/useTranslate';

import { ShareSheetHint } from './ShareSheetHint';

type SentStepProps = PropsWithChildren<{
    /** What to do next in the game. Each step can use the mod's `name` and `version`. */
    instructions: { titleId: MessageId; stepIds: readonly MessageId[] };
    onSendAgain: () => void;
    onDone: () => void;
}>;

// In a shorter window the illustration would push the buttons out of view.
const MIN_ILLUSTRATED_WINDOW_HEIGHT = 700;

export function SentStep({ instructions, onSendAgain, onDone, children }: SentStepProps) {
    const translate = useTranslate();
    const mod = useOpenMod();
    const hasIllustration = useWindowDimensions().height >= MIN_ILLUSTRATED_WINDOW_HEIGHT;
    const stepValues = { name: mod.name, version: formatVersion(mod.version) };

    useEffect(() => playSuccessHaptic(), []);

    return (
        <>
            <MessageBlock
                illustration={hasIllustration && <ModIllustration size={96} />}
                title={translate(instructions.titleId)}
            />
            <ShareSheetHint />
            <NumberedSteps steps={instructions.stepIds.map((stepId) => translate(stepId, stepValues))} />
            {children}
            <Row>
                <Button isFlexible label={translate('play.sent.sendAgain')} icon={Send} onPress={onSendAgain} />
                <Button isFlexible label={translate('common.done')} icon={Check} variant="primary" onPress={onDone} />
            </Row>
        </>
    );
}
