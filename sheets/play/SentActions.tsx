import Check from 'lucide-react-native/icons/check';
import Send from 'lucide-react-native/icons/send';

import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Row';
import { useTranslate } from '@/hooks/useTranslate';

type SentActionsProps = { onSendAgain: () => void; onDone: () => void };

export function SentActions({ onSendAgain, onDone }: SentActionsProps) {
    const translate = useTranslate();

    return (
        <Row>
            <Button isFlexible label={translate('play.sent.sendAgain')} icon={Send} onPress={onSendAgain} />
            <Button isFlexible label={translate('common.done')} icon={Check} variant="primary" onPress={onDone} />
        </Row>
    );
}
