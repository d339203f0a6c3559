import { ProgressBar } from '@/components/ui/ProgressBar';
import { StateMessage } from '@/components/ui/StateMessage';
import { useTranslate } from '@/hooks/useTranslate';

import { BackupIllustration } from './BackupIllustration';

type RestoreProgressProps = { title: string; progress: number };

export function RestoreProgress({ title, progress }: RestoreProgressProps) {
    const translate = useTranslate();

    return (
        <StateMessage illustration={<BackupIllustration />} title={title} description={translate('restore.wait')}>
            <ProgressBar label={title} progress={progress} />
        </StateMessage>
    );
}
