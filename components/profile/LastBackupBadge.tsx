import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';

import { Badge } from '@/components/ui/Badge';
import { useSetting } from '@/hooks/queries/useSetting';
import { useRelativeTime } from '@/hooks/useRelativeTime';
import { useTranslate } from '@/hooks/useTranslate';
import { LAST_BACKUP_SETTING } from '@/storage/settings';

export function LastBackupBadge() {
    const translate = useTranslate();
    const lastBackupAt = useSetting(LAST_BACKUP_SETTING);

    if (lastBackupAt === undefined) return null;
    if (lastBackupAt === null) return <Badge label={translate('backup.never')} icon={Clock} tone="warning" />;
    return <BackupTimeBadge timestamp={lastBackupAt} />;
}

function BackupTimeBadge({ timestamp }: { timestamp: string }) {
    const translate = useTranslate();
    const time = useRelativeTime(timestamp);
    return <Badge label={translate('backup.last', { time })} icon={Check} tone="success" />;
}
