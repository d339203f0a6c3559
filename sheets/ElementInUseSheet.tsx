import { ElementSummaryList } from '@/components/common/ElementSummaryList';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { colors } from '@/components/ui/theme';
import type { ModElement } from '@/core/mod/elementSchema';
import { useSheet } from '@/hooks/useSheet';
import { useTranslate } from '@/hooks/useTranslate';

type ElementInUseSheetProps = { name: string; referrers: ModElement[]; onDelete: () => void; onClose: () => void };

/** Asks before deleting an element, and lists the `referrers` that would lose it. */
export function ElementInUseSheet({ name, referrers, onDelete, onClose }: ElementInUseSheetProps) {
    const translate = useTranslate();
    const sheet = useSheet(onClose);

    return (
        <Sheet controller={sheet} title={translate('elementInUse.title', { name })}>
            <AppText color={colors.textMuted}>
                {translate('elementInUse.description', { count: referrers.length })}
            </AppText>
            <ElementSummaryList elements={referrers} />
            <Button
                label={translate('elementInUse.confirm')}
                variant="danger"
                onPress={() => sheet.dismissSheet(onDelete)}
            />
            <Button label={translate('common.cancel')} onPress={sheet.dismissSheet} />
        </Sheet>
    );
}
