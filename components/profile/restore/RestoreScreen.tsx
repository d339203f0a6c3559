import { usePreventRemove } from 'expo-router/react-navigation';

import { AppHeader } from '@/components/shell/AppHeader';
import { FailureMessage } from '@/components/shell/FailureMessage';
import { Screen } from '@/components/shell/Screen';
import { showToast } from '@/components/ui/toasts';
import { usePickBackup } from '@/hooks/mutations/usePickBackup';
import { useRestoreMods } from '@/hooks/mutations/useRestoreMods';
import { useTranslate } from '@/hooks/useTranslate';

import { BackupPreview } from './BackupPreview';
import { PickBackupMessage } from './PickBackupMessage';
import { RestoreProgress } from './RestoreProgress';
import { RestoreResult } from './RestoreResult';

export function RestoreScreen() {
    const translate = useTranslate();
    const pick = usePickBackup();
    const restore = useRestoreMods();

    // An edit made during the restore could be replaced.
    usePreventRemove(restore.isPending, () => showToast(translate('restore.wait'), 'error'));

    function renderStep() {
        if (restore.isSuccess)
            return <RestoreResult report={restore.data} onRetry={() => restore.mutate(restore.variables)} />;
        if (restore.isPending)
            return <RestoreProgress title={translate('restore.restoring')} progress={restore.progress} />;
        if (restore.isError)
            return <FailureMessage description={translate('restore.failed')} onRetry={restore.reset} />;
        if (pick.data) return <BackupPreview {...pick.data} onRestore={restore.mutate} />;
        if (pick.isPending) return <RestoreProgress title={translate('restore.reading')} progress={pick.progress} />;
        return <PickBackupMessage error={pick.error} onPick={pick.mutate} />;
    }

    return <Screen header={<AppHeader title={translate('restore.title')} />}>{renderStep()}</Screen>;
}
