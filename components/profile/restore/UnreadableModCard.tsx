import FileX from 'lucide-react-native/icons/file-x';
import X from 'lucide-react-native/icons/x';

import { Badge } from '@/components/ui/Badge';
import { DetailRow } from '@/components/ui/DetailRow';
import { IconBadge } from '@/components/ui/IconBadge';
import { RowGroup } from '@/components/ui/RowGroup';
import type { UnreadableMod } from '@/core/backup/readBackup';
import { useTranslate } from '@/hooks/useTranslate';

import { BUNDLE_ICON_SIZE } from './BundleIcon';

type UnreadableModCardProps = { unreadableMod: UnreadableMod };

export function UnreadableModCard({ unreadableMod: { name, fault } }: UnreadableModCardProps) {
    const translate = useTranslate();

    return (
        <RowGroup>
            <DetailRow
                leading={<IconBadge icon={FileX} tone="error" size={BUNDLE_ICON_SIZE} />}
                title={name}
                subtitle={translate(`restore.fault.${fault}`)}
            >
                <Badge label={translate('restore.unreadable')} icon={X} tone="error" />
            </DetailRow>
        </RowGroup>
    );
}
