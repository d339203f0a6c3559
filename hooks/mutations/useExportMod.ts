import { useMutation } from '@tanstack/react-query';

import { useStorage } from '@/context/StorageContext';
import { buildAddon } from '@/core/compiler/buildAddon';
import { buildWorld } from '@/core/compiler/world/buildWorld';
import { freezeIdentifiers } from '@/core/mod/identifiers';
import { incrementVersion } from '@/core/mod/version';
import { useTranslate } from '@/hooks/useTranslate';
import { exportMod } from '@/storage/exportMod';

import { useModDrafts } from './useModDrafts';

/** Builds the next version of the mod. The mutation resolves the path of the `.mcaddon` or `.mcworld`. */
export function useExportMod(modId: string) {
    const storage = useStorage();
    const { getDraft, setDraft } = useModDrafts();
    const translate = useTranslate();

    return useMutation({
        async mutationFn(format: 'addon' | 'world') {
            const draft = getDraft(modId);
            const mod = { ...freezeIdentifiers(draft), version: incrementVersion(draft.version) };
            setDraft(mod);
            return exportMod(storage, mod, translate, (input) =>
                format === 'world' ? buildWorld(input, new Date()) : buildAddon(input),
            );
        },
    });
}
