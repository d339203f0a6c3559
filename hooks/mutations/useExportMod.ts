import { useMutation } from '@tanstack/react-query';

import { useStorage } from '@/context/StorageContext';
import { freezeIdentifiers } from '@/core/mod/identifiers';
import { incrementVersion } from '@/core/mod/version';
import { useProgress } from '@/hooks/useProgress';
import { useTranslate } from '@/hooks/useTranslate';
import { exportMod, type ExportFormat } from '@/storage/exportMod';

import { useModDrafts } from './useModDrafts';

/** Builds the next version of the mod. The mutation resolves the path of the `.mcaddon` or `.mcworld`. */
export function useExportMod(modId: string) {
    const storage = useStorage();
    const { getDraft, setDraft } = useModDrafts();
    const translate = useTranslate();
    const { progress, startProgress } = useProgress();

    const mutation = useMutation({
        async mutationFn(format: ExportFormat) {
            const onProgress = startProgress();
            const draft = getDraft(modId);
            const mod = { ...freezeIdentifiers(draft), version: incrementVersion(draft.version) };
            setDraft(mod);
            await onProgress(0);
            return exportMod(storage, mod, translate, { format, onProgress });
        },
    });
    return { ...mutation, progress };
}
