import { useMutation } from '@tanstack/react-query';

import { useStorage } from '@/context/StorageContext';
import { freezeIdentifiers } from '@/core/mod/identifiers';
import { incrementVersion } from '@/core/mod/version';
import { useTranslate } from '@/hooks/useTranslate';
import { exportMod } from '@/storage/exportMod';

import { useModDrafts } from './useModDrafts';

/** Builds the next version of the mod. The mutation resolves the path of the `.mcaddon`. */
export function useExportMod(modId: string) {
    const storage = useStorage();
    const { getDraft, setDraft } = useModDrafts();
    const translate = useTranslate();

    return useMutation({
        async mutationFn() {
            const draft = getDraft(modId);
            const mod = { ...freezeIdentifiers(draft), version: incrementVersion(draft.version) };
            setDraft(mod);
            return exportMod(storage, mod, translate);
        },
    });
}
