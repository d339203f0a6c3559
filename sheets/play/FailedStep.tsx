import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Download from 'lucide-react-native/icons/download';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import RotateCw from 'lucide-react-native/icons/rotate-cw';

import { ITEM_IMAGES } from '@/assets/generated/itemImages';
import { Button } from '@/components/ui/Button';
import { FailureIllustration, type FailureArt } from '@/components/ui/FailureIllustration';
import { MessageBlock } from '@/components/ui/MessageBlock';
import type { PlayFailure } from '@/hooks/usePlayFlow';
import { useTranslate } from '@/hooks/useTranslate';

type FailedStepProps = { failure: PlayFailure; onRetry: () => void; onClose: () => void };

const FAILURE_ART: Record<PlayFailure, FailureArt> = {
    gameMissing: { image: ITEM_IMAGES.grass_block, icon: Download },
    storageFull: { image: ITEM_IMAGES.chest, icon: HardDrive },
    buildFailed: { image: ITEM_IMAGES.crafting_table, icon: CircleAlert },
    handOverFailed: { image: ITEM_IMAGES.grass_block, icon: CircleAlert },
};

export function FailedStep({ failure, onRetry, onClose }: FailedStepProps) {
    const translate = useTranslate();

    return (
        <>
            <MessageBlock
                illustration={<FailureIllustration tone="warning" {...FAILURE_ART[failure]} />}
                title={translate(`play.${failure}.title`)}
                description={translate(`play.${failure}.description`)}
            />
            <Button label={translate('common.tryAgain')} icon={RotateCw} variant="primary" onPress={onRetry} />
            <Button label={translate('common.close')} onPress={onClose} />
        </>
    );
}
