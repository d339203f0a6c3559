import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { colors } from '@/components/ui/theme';
import { useSheet } from '@/hooks/useSheet';
import { useTranslate } from '@/hooks/useTranslate';

type ConfirmSheetProps = {
    title: string;
    description: string;
    confirmLabel: string;
    isDestructive?: boolean;
    onConfirm: () => void;
    onClose: () => void;
};

export function ConfirmSheet({
    title,
    description,
    confirmLabel,
    isDestructive,
    onConfirm,
    onClose,
}: ConfirmSheetProps) {
    const translate = useTranslate();
    const sheet = useSheet(onClose);

    return (
        <Sheet controller={sheet} title={title}>
            <AppText color={colors.textMuted}>{description}</AppText>
            <Button
                label={confirmLabel}
                variant={isDestructive ? 'danger' : 'primary'}
                onPress={() => sheet.dismissSheet(onConfirm)}
            />
            <Button label={translate('common.cancel')} onPress={sheet.dismissSheet} />
        </Sheet>
    );
}
