import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';

import { ModIcon } from '@/components/common/ModIcon';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { Sheet } from '@/components/ui/Sheet';
import { colors } from '@/components/ui/theme';
import { MAX_ELEMENT_COUNT } from '@/core/mod/modSchema';
import { useModList } from '@/hooks/queries/useModList';
import { useSheet } from '@/hooks/useSheet';
import { useTranslate } from '@/hooks/useTranslate';
import type { ModSummary } from '@/storage/modIndex';

type DestinationSheetProps = {
    /** `modId` is undefined for a new mod. */
    onSelect: (modId?: string) => void;
    onClose: () => void;
};

const PAGE_SIZE = 6;

/** Asks whether a new element goes into a new mod or an existing one. */
export function DestinationSheet({ onSelect, onClose }: DestinationSheetProps) {
    const translate = useTranslate();
    const sheet = useSheet(onClose);
    const summaries = useModList().data?.summaries ?? [];
    const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);

    return (
        <Sheet controller={sheet} title={translate('destination.title')}>
            <Button
                label={translate('destination.newMod')}
                icon={Plus}
                variant="primary"
                onPress={() => sheet.dismissSheet(onSelect)}
            />
            <AppText variant="caption" color={colors.textMuted}>
                {translate(summaries.length > 0 ? 'destination.existingMods' : 'destination.firstMod')}
            </AppText>
            {summaries.length > 0 && (
                <RowGroup>
                    {summaries.slice(0, visibleCount).map((summary) => (
                        <DestinationRow
                            key={summary.id}
                            summary={summary}
                            onPress={() => sheet.dismissSheet(() => onSelect(summary.id))}
                        />
                    ))}
                </RowGroup>
            )}
            {summaries.length > visibleCount && (
                <Button
                    label={translate('common.showMore')}
                    variant="link"
                    onPress={() => setVisibleCount(visibleCount * 2)}
                />
            )}
        </Sheet>
    );
}

function DestinationRow({ summary, onPress }: { summary: ModSummary; onPress: () => void }) {
    const translate = useTranslate();
    const isFull = summary.elementCount >= MAX_ELEMENT_COUNT;

    return (
        <ListRow
            title={summary.name}
            subtitle={
                isFull
                    ? translate('mod.elements.limit', { max: MAX_ELEMENT_COUNT })
                    : translate('mod.elementCount', { count: summary.elementCount })
            }
            leading={<ModIcon summary={summary} size={52} />}
            isDisabled={isFull}
            onPress={onPress}
        />
    );
}
