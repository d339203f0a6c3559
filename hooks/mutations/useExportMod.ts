import { useMutation } from '@tanstack/react-query';

import { useServices } from '@/context/ServicesContext';
import { useStorage } from '@/context/StorageContext';
import { buildAddon } from '@/core/compiler/buildAddon';
import { freezeIdentifiers } from '@/core/mod/identifiers';
import { incrementVersion } from '@/core/mod/version';
import { useTranslate } from '@/hooks/useTranslate';
import { writeExportedFile } from '@/storage/exportedFiles';
import { loadCompilerInput } from '@/storage/loadCompilerInput';

import { useModDrafts } from './useModDrafts';

/** Builds the next version of the mod. The mutation resolves the path of the `.mcaddon`. */
export function useExportMod(modId: string) {
    const { fileStore } = useServices();
    const { autosaver, textureStore } = useStorage();
    const { getDraft, setDraft } = useModDrafts();
    const translate = useTranslate();

    return useMutation({
        async mutationFn() {
            const draft = getDraft(modId);
            const mod = { ...freezeIdentifiers(draft), version: incrementVersion(draft.version) };
            // The game refuses a version that it already has, so the new one is stored before any file leaves.
            setDraft(mod);
            await autosaver.flushMod(modId);

            const addon = buildAddon(await loadCompilerInput(textureStore, mod, translate));
            return writeExportedFile(fileStore, addon, new Date());
        },
    });
}
