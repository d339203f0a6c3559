import Archive from 'lucide-react-native/icons/archive';
import { StyleSheet, View } from 'react-native';

import { ITEM_IMAGES } from '@/assets/generated/itemImages';
import { CategoryGradient } from '@/components/common/CategoryGradient';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { playSuccessHaptic } from '@/components/ui/haptics';
import { Notice } from '@/components/ui/Notice';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Row } from '@/components/ui/Row';
import { SquareImage } from '@/components/ui/SquareImage';
import { colors } from '@/components/ui/theme';
import { showToast } from '@/components/ui/toasts';
import { BackupError } from '@/core/backup/BackupError';
import type { MessageId } from '@/core/text/message';
import { useBackUpMods } from '@/hooks/mutations/useBackUpMods';
import { useModCount } from '@/hooks/queries/useModList';
import { useTranslate } from '@/hooks/useTranslate';
import { StorageFullError } from '@/services/FileStore';
import type { BackupReport } from '@/storage/backUpMods';

import { LastBackupBadge } from './LastBackupBadge';

export function BackupCard() {
    const translate = useTranslate();
    const modCount = useModCount();
    const { mutate: backUpMods, isPending, progress, error, data: report } = useBackUpMods();

    function announceSuccess(result: BackupReport | null): void {
        if (!result || result.savedCount === 0) return;
        playSuccessHaptic();
        showToast(translate('backup.saved', { count: result.savedCount }));
    }

    return (
        <Card style={styles.card}>
            <Row gap={12}>
                <CategoryGradient category="block" style={styles.thumbnail}>
                    <SquareImage source={ITEM_IMAGES.chest} size={60} />
                </CategoryGradient>
                <View style={styles.texts}>
                    <AppText role="heading" variant="sectionTitle">
                        {translate('backup.title')}
                    </AppText>
                    <LastBackupBadge />
                </View>
            </Row>
            <AppText color={colors.textMuted}>
                {translate(modCount === 0 ? 'backup.noMods' : 'backup.description')}
            </AppText>
            {error && <Notice tone="error" text={translate(getFailureMessageId(error))} />}
            {report && report.damagedCount > 0 && (
                <Notice tone="warning" text={translate('backup.damaged', { count: report.damagedCount })} />
            )}
            {isPending ? (
                <View style={styles.progress}>
                    <AppText variant="label">{translate('backup.progress')}</AppText>
                    <ProgressBar label={translate('backup.progress')} progress={progress} />
                </View>
            ) : (
                <Button
                    label={translate('backup.start')}
                    icon={Archive}
                    variant="primary"
                    isDisabled={modCount === 0}
                    onPress={() => backUpMods(undefined, { onSuccess: announceSuccess })}
                />
            )}
        </Card>
    );
}

function getFailureMessageId(error: Error): MessageId {
    if (error instanceof StorageFullError) return 'failure.storageFull';
    return error instanceof BackupError ? 'backup.tooLarge' : 'backup.failed';
}

const styles = StyleSheet.create({
    card: { gap: 12, borderRadius: 0 },
    thumbnail: { padding: 6 },
    texts: { flex: 1, gap: 6 },
    progress: { minHeight: 52, justifyContent: 'center', gap: 8 },
});
