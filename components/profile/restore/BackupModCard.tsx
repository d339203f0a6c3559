import Plus from 'lucide-react-native/icons/plus';
import Replace from 'lucide-react-native/icons/replace';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import { StyleSheet } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { DetailRow } from '@/components/ui/DetailRow';
import { SwitchRow } from '@/components/ui/SwitchRow';
import type { ModBundle } from '@/core/backup/backupFormat';
import type { MessageId } from '@/core/text/message';
import { useRelativeTime } from '@/hooks/useRelativeTime';
import { useTranslate } from '@/hooks/useTranslate';
import type { ModSummary } from '@/storage/modIndex';

import { BundleIcon } from './BundleIcon';

type BackupModCardProps = {
    bundle: ModBundle;
    /** The same mod on this phone. */
    existingMod: ModSummary | undefined;
    isReplaced: boolean;
    onToggleReplace: () => void;
};

const ACTION_BADGES = {
    add: { icon: Plus, tone: 'success' },
    skip: { icon: SkipForward, tone: 'neutral' },
    replace: { icon: Replace, tone: 'warning' },
} as const;

export function BackupModCard({ bundle, existingMod, isReplaced, onToggleReplace }: BackupModCardProps) {
    const translate = useTranslate();
    const { name, elements, updatedAt } = bundle.mod;
    const time = useRelativeTime(updatedAt);
    const conflictAction = isReplaced ? 'replace' : 'skip';
    const action = existingMod ? conflictAction : 'add';

    return (
        <Card style={styles.card}>
            <DetailRow
                leading={<BundleIcon bundle={bundle} />}
                title={name}
                subtitle={translate('myMods.rowSubtitle', { count: elements.length, time })}
            >
                <Badge label={translate(`restore.action.${action}`)} {...ACTION_BADGES[action]} />
            </DetailRow>
            {existingMod && (
                <SwitchRow
                    label={translate('restore.replace', { name })}
                    description={translate(getComparisonMessageId(existingMod.updatedAt, updatedAt))}
                    value={isReplaced}
                    onChange={onToggleReplace}
                />
            )}
        </Card>
    );
}

function getComparisonMessageId(existingUpdatedAt: string, backupUpdatedAt: string): MessageId {
    const differenceMs = Date.parse(existingUpdatedAt) - Date.parse(backupUpdatedAt);
    if (differenceMs === 0) return 'restore.existing.same';
    return differenceMs > 0 ? 'restore.existing.newer' : 'restore.existing.older';
}

const styles = StyleSheet.create({
    card: { padding: 0, gap: 0, overflow: 'hidden' },
});
