import { router } from 'expo-router';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import { memo } from 'react';

import { ModIcon } from '@/components/common/ModIcon';
import { getModRoute } from '@/components/shell/navigation';
import { IconButton } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { useRelativeTime } from '@/hooks/useRelativeTime';
import { useTranslate } from '@/hooks/useTranslate';
import type { ModSummary } from '@/storage/modIndex';

import { StatusBadge } from './StatusBadge';

type ModListRowProps = { summary: ModSummary; iconSize: number; onOpenMenu: (summary: ModSummary) => void };

export const ModListRow = memo(function ModListRow({ summary, iconSize, onOpenMenu }: ModListRowProps) {
    const translate = useTranslate();
    const time = useRelativeTime(summary.updatedAt);

    return (
        <RowGroup>
            <ListRow
                title={summary.name}
                subtitle={translate('myMods.rowSubtitle', { count: summary.elementCount, time })}
                childrenLabel={translate(`modStatus.${summary.status}`)}
                // The key keeps a recycled row from showing the previous mod's icon.
                leading={<ModIcon key={summary.id} summary={summary} size={iconSize} />}
                trailing={
                    <IconButton
                        label={translate('common.moreActions', { name: summary.name })}
                        icon={EllipsisVertical}
                        variant="muted"
                        onPress={() => onOpenMenu(summary)}
                    />
                }
                onPress={() => router.navigate(getModRoute(summary.id))}
            >
                <StatusBadge status={summary.status} />
            </ListRow>
        </RowGroup>
    );
});
