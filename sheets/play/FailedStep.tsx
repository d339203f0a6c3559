import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Download from 'lucide-react-native/icons/download';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import RotateCw from 'lucide-react-native/icons/rotate-cw';

import { Button } from '@/components/ui/Button';
import type { IconSource } from '@/components/ui/Icon';
import { IconBadge } from '@/components/ui/IconBadge';
import { Illustration } from '@/components/ui/Illustration';
import { MessageBlock } from '@/components/ui/MessageBlock';
import type { PlayFailure } from '@/hooks/usePlayFlow';
import { useTranslate } from '@/hooks/useTranslate';

type FailedStepProps = { failure: PlayFailure; onRetry: () => void; onClose: () => void };

const FAILURE_ICONS: Record<PlayFailure, IconSource> = {
    gameMissing: Download,
    storageFull: HardDrive,
    buildFailed: CircleAlert,
    handOverFailed: CircleAlert,
};

export function FailedStep({ failure, onRetry, onClose }: FailedStepProps) {
    const translate = useTranslate();

    return (
        <>
            <MessageBlock
                illustration={
                    <Illustration tone="warning">
                        <IconBadge icon={FAILURE_ICONS[failure]} tone="warning" size={72} />
                    </Illustration>
                }
                title={translate(`play.${failure}.title`)}
                description={translate(`play.${failure}.description`)}
            />
            <Button label={translate('common.tryAgain')} icon={RotateCw} variant="primary" onPress={onRetry} />
            <Button label={translate('common.close')} onPress={onClose} />
        </>
    );
}
