import { useEffect, type PropsWithChildren } from 'react';

import { ModIllustration } from '@/components/common/ModIllustration';
import { playSuccessHaptic } from '@/components/ui/haptics';
import { MessageBlock } from '@/components/ui/MessageBlock';
import { NumberedSteps } from '@/components/ui/NumberedSteps';
import { useOpenMod } from '@/context/OpenModContext';
import { formatVersion } from '@/core/mod/version';
import type { MessageId } from '@/core/text/message';
import { useTranslate } from '@/hooks/useTranslate';
import { useWindowSizeClass } from '@/hooks/useWindowSizeClass';

import { ShareSheetHint } from './ShareSheetHint';

type SentStepProps = PropsWithChildren<{
    /** What to do next in the game. Each step can use the mod's `name` and `version`. */
    instructions: { titleId: MessageId; stepIds: readonly MessageId[] };
}>;

export function SentStep({ instructions, children }: SentStepProps) {
    const translate = useTranslate();
    const mod = useOpenMod();
    const { isShort } = useWindowSizeClass();
    const stepValues = { name: mod.name, version: formatVersion(mod.version) };

    useEffect(() => playSuccessHaptic(), []);

    return (
        <>
            <MessageBlock
                illustration={!isShort && <ModIllustration size={112} />}
                title={translate(instructions.titleId)}
            />
            <ShareSheetHint />
            <NumberedSteps steps={instructions.stepIds.map((stepId) => translate(stepId, stepValues))} />
            {children}
        </>
    );
}
