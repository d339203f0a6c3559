import FileX from 'lucide-react-native/icons/file-x';
import FolderOpen from 'lucide-react-native/icons/folder-open';

import { ITEM_IMAGES } from '@/assets/generated/itemImages';
import { Button } from '@/components/ui/Button';
import { FailureIllustration } from '@/components/ui/FailureIllustration';
import { StateMessage } from '@/components/ui/StateMessage';
import { BackupError } from '@/core/backup/BackupError';
import { MAX_CONTENT_SIZE_MB, MAX_ENTRY_COUNT, MAX_FILE_SIZE_MB } from '@/core/backup/backupLimits';
import { useTranslate } from '@/hooks/useTranslate';

import { BackupIllustration } from './BackupIllustration';

type PickBackupMessageProps = {
    /** The reason that the previous file was refused. */
    error: Error | null;
    onPick: () => void;
};

const LIMIT_VALUES = {
    maxFileSizeMb: MAX_FILE_SIZE_MB,
    maxContentSizeMb: MAX_CONTENT_SIZE_MB,
    maxEntryCount: MAX_ENTRY_COUNT,
};

export function PickBackupMessage({ error, onPick }: PickBackupMessageProps) {
    const translate = useTranslate();

    if (!error) {
        return (
            <StateMessage
                illustration={<BackupIllustration />}
                title={translate('restore.pick.title')}
                description={translate('restore.pick.description')}
            >
                <Button label={translate('restore.pick')} icon={FolderOpen} variant="primary" onPress={onPick} />
            </StateMessage>
        );
    }

    const errorCode = error instanceof BackupError ? error.code : 'readFailed';
    return (
        <StateMessage
            illustration={<FailureIllustration tone="error" image={ITEM_IMAGES.chest} icon={FileX} />}
            title={translate(`restore.error.${errorCode}.title`)}
            description={translate(`restore.error.${errorCode}.description`, LIMIT_VALUES)}
        >
            <Button label={translate('restore.pickAnother')} icon={FolderOpen} variant="primary" onPress={onPick} />
        </StateMessage>
    );
}
