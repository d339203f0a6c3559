import { router } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import FileX from 'lucide-react-native/icons/file-x';
import Package from 'lucide-react-native/icons/package';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import SkipForward from 'lucide-react-native/icons/skip-forward';

import { ITEM_IMAGES } from '@/assets/generated/itemImages';
import { ActionBar } from '@/components/shell/ActionBar';
import { ScrollingBody } from '@/components/shell/ScrollingBody';
import { Button } from '@/components/ui/Button';
import { DetailRow } from '@/components/ui/DetailRow';
import { FailureIllustration } from '@/components/ui/FailureIllustration';
import { IconBadge } from '@/components/ui/IconBadge';
import { MessageBlock } from '@/components/ui/MessageBlock';
import { Notice } from '@/components/ui/Notice';
import { RowGroup } from '@/components/ui/RowGroup';
import { useTranslate } from '@/hooks/useTranslate';
import type { RestoreReport } from '@/storage/restoreMods';

import { BackupIllustration } from './BackupIllustration';

type RestoreResultProps = { report: RestoreReport; onRetry: () => void };

export function RestoreResult({ report, onRetry }: RestoreResultProps) {
    const translate = useTranslate();
    const { restoredModIds, skippedCount, unreadableCount, failedCount, isStorageFull } = report;
    const restoredCount = restoredModIds.length;
    const hasFailures = failedCount > 0;
    const rows = [
        { messageId: 'restore.result.restored', count: restoredCount, icon: Check, tone: 'success' },
        { messageId: 'restore.result.skipped', count: skippedCount, icon: SkipForward, tone: 'info' },
        { messageId: 'restore.result.unreadable', count: unreadableCount, icon: FileX, tone: 'error' },
    ] as const;

    return (
        <>
            <ScrollingBody>
                <MessageBlock
                    illustration={
                        hasFailures ? (
                            <FailureIllustration tone="error" image={ITEM_IMAGES.chest} icon={CircleAlert} />
                        ) : (
                            <BackupIllustration tone={restoredCount > 0 ? 'success' : 'neutral'} />
                        )
                    }
                    title={translate('restore.result.title', { count: restoredCount })}
                />
                {hasFailures && (
                    <Notice
                        tone="error"
                        text={translate(isStorageFull ? 'restore.result.storageFull' : 'restore.result.failed', {
                            count: failedCount,
                        })}
                    />
                )}
                <RowGroup>
                    {rows
                        .filter(({ count }) => count > 0)
                        .map(({ messageId, count, icon, tone }) => (
                            <DetailRow
                                key={messageId}
                                leading={<IconBadge icon={icon} tone={tone} size={36} />}
                                title={translate(messageId, { count })}
                            />
                        ))}
                </RowGroup>
            </ScrollingBody>
            <ActionBar>
                <Button
                    isFlexible
                    label={translate('myMods.open')}
                    icon={Package}
                    variant={hasFailures ? 'secondary' : 'primary'}
                    onPress={() => router.dismissTo('/mods')}
                />
                {hasFailures && (
                    <Button
                        isFlexible
                        label={translate('common.tryAgain')}
                        icon={RotateCw}
                        variant="primary"
                        onPress={onRetry}
                    />
                )}
            </ActionBar>
        </>
    );
}
