import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { colors } from '@/components/ui/theme';
import { useSheet } from '@/hooks/useSheet';
import { useTranslate } from '@/hooks/useTranslate';

type DeletePartSheetProps = {
    name: string;
    /** Null for a part that has no parent. */
    parentName: string | null;
    descendantCount: number;
    onDelete: (keepsChildren: boolean) => void;
    onClose: () => void;
};

/** Asks what should happen to the boxes that are attached to a deleted one. */
export function DeletePartSheet({ name, parentName, descendantCount: count, onDelete, onClose }: DeletePartSheetProps) {
    const translate = useTranslate();
    const sheet = useSheet(onClose);

    return (
        <Sheet controller={sheet} title={translate('creature.delete.title', { name })}>
            <AppText color={colors.textMuted}>
                {parentName === null
                    ? translate('creature.delete.rootDescription', { count })
                    : translate('creature.delete.description', { count, parentName })}
            </AppText>
            <Button
                label={translate('creature.delete.withChildren', { count })}
                variant="danger"
                onPress={() => sheet.dismissSheet(() => onDelete(false))}
            />
            <Button
                label={translate('creature.delete.keepChildren', { count })}
                onPress={() => sheet.dismissSheet(() => onDelete(true))}
            />
            <Button label={translate('common.cancel')} variant="muted" onPress={sheet.dismissSheet} />
        </Sheet>
    );
}
