import ImagePlus from 'lucide-react-native/icons/image-plus';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { colors } from '@/components/ui/theme';
import { useSheet } from '@/hooks/useSheet';
import { useTranslate } from '@/hooks/useTranslate';

type ImportRefusalSheetProps = { reason: string; onRetry: () => void; onClose: () => void };

export function ImportRefusalSheet({ reason, onRetry, onClose }: ImportRefusalSheetProps) {
    const translate = useTranslate();
    const sheet = useSheet(onClose);

    return (
        <Sheet controller={sheet} title={translate('paint.import.refused.title')}>
            <Notice tone="error" text={reason} />
            <AppText color={colors.textMuted}>{translate('paint.import.refused.safe')}</AppText>
            <Button
                label={translate('paint.import.refused.retry')}
                icon={ImagePlus}
                variant="primary"
                onPress={() => sheet.dismissSheet(onRetry)}
            />
            <Button label={translate('common.close')} onPress={sheet.dismissSheet} />
        </Sheet>
    );
}
