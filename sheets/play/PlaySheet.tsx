import { useEffect, useState } from 'react';

import { Sheet } from '@/components/ui/Sheet';
import type { PlayFlow, PlayState } from '@/hooks/usePlayFlow';
import { useSheet } from '@/hooks/useSheet';
import { useTranslate } from '@/hooks/useTranslate';
import type { StorePath } from '@/services/FileStore';

import { AddonSentStep } from './AddonSentStep';
import { BlockedStep } from './BlockedStep';
import { FailedStep } from './FailedStep';
import { ProgressStep } from './ProgressStep';
import { SentActions } from './SentActions';
import { SentStep } from './SentStep';

type PlaySheetProps = { flow: PlayFlow };

const WORLD_INSTRUCTIONS = {
    titleId: 'play.sent.world.title',
    stepIds: ['play.sent.world.import', 'play.sent.world.open', 'play.sent.world.items'],
} as const;

/** Shows the running Play or Share flow. It is closed during the hand-over, and reopens afterwards. */
export function PlaySheet({ flow }: PlaySheetProps) {
    // A sheet presents only on mount, and React can batch a quick close and reopen into one render.
    const [closeCount, setCloseCount] = useState(0);

    function handleClose(): void {
        flow.closeFlow();
        setCloseCount(closeCount + 1);
    }

    if (!flow.state || flow.state.step === 'handingOver') return null;
    return <OpenPlaySheet key={closeCount} flow={flow} state={flow.state} onClose={handleClose} />;
}

type OpenPlaySheetProps = PlaySheetProps & { state: PlayState; onClose: () => void };

function OpenPlaySheet({ flow, state, onClose }: OpenPlaySheetProps) {
    const translate = useTranslate();
    const sheet = useSheet(onClose);
    const { dismissSheet } = sheet;

    useEffect(() => {
        if (state.step === 'built') dismissSheet(() => flow.handOverFile(state.target, state.filePath));
    }, [state, flow, dismissSheet]);

    function resendFile(filePath: StorePath): void {
        dismissSheet(() => flow.handOverFile(state.target, filePath));
    }

    function renderStep() {
        switch (state.step) {
            case 'blocked':
                return (
                    <BlockedStep
                        target={state.target}
                        errors={state.errors}
                        dismissSheet={dismissSheet}
                        onRetry={flow.startFlow}
                    />
                );
            case 'preparing':
            case 'building':
            case 'built':
            case 'handingOver':
                return (
                    <ProgressStep
                        target={state.target}
                        step={state.step}
                        buildProgress={flow.buildProgress}
                        onCancel={dismissSheet}
                    />
                );
            case 'sent':
                return state.target === 'world' ? (
                    <SentStep instructions={WORLD_INSTRUCTIONS} />
                ) : (
                    <AddonSentStep dismissSheet={dismissSheet} onTryInWorld={() => flow.startFlow('world')} />
                );
            case 'failed':
                return (
                    <FailedStep
                        failure={state.failure}
                        onRetry={() => (state.filePath ? resendFile(state.filePath) : flow.startFlow(state.target))}
                        onClose={dismissSheet}
                    />
                );
        }
    }

    return (
        <Sheet
            controller={sheet}
            title={translate(`play.${state.target}`)}
            isTitleHidden
            footer={
                state.step === 'sent' && (
                    <SentActions onSendAgain={() => resendFile(state.filePath)} onDone={dismissSheet} />
                )
            }
        >
            {renderStep()}
        </Sheet>
    );
}
