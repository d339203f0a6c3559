import type { Mod } from '@/core/mod/modSchema';

import type { Storage } from './createStorage';
import { moveModToTrash } from './trash';

/** Moves a mod to the trash. On a full disk its draft exists only in memory, so an undo needs `unsavedDraft` too. */
export async function deleteMod(storage: Storage, modId: string): Promise<{ unsavedDraft: Mod | undefined }> {
    const { autosaver } = storage;
    await autosaver.flushAll();
    return autosaver.runExclusive(async () => {
        await moveModToTrash(storage, modId);
        const unsavedDraft = autosaver.listDrafts().find(({ id }) => id === modId);
        autosaver.discardDraft(modId);
        return { unsavedDraft };
    });
}
