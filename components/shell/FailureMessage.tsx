import RotateCw from 'lucide-react-native/icons/rotate-cw';

import { MOB_IMAGES } from '@/assets/generated/mobImages';
import { Button } from '@/components/ui/Button';
import { Illustration } from '@/components/ui/Illustration';
import { SquareImage } from '@/components/ui/SquareImage';
import { StateMessage } from '@/components/ui/StateMessage';
import { useTranslate } from '@/hooks/useTranslate';

type FailureMessageProps = { description: string; onRetry: () => void };

export function FailureMessage({ description, onRetry }: FailureMessageProps) {
    const translate = useTranslate();

    return (
        <StateMessage
            illustration={
                <Illustration tone="error">
                    <SquareImage source={MOB_IMAGES.creeper} size={140} />
                </Illustration>
            }
            title={translate('failure.title')}
            description={description}
        >
            <Button label={translate('common.tryAgain')} icon={RotateCw} variant="primary" onPress={onRetry} />
        </StateMessage>
    );
}
