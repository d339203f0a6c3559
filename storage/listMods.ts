import type { Mod } from '@/core/mod/modSchema';

import type { Storage } from './createStorage';
import { loadAndIndexMod } from './loadAndIndexMod';
import { readModSummary, summarizeMod, type ModSummary } from './modIndex';
import { MODS_DIRECTORY } from './paths';
import type { Stores } from './stores';

export type ModList = { summaries: ModSummary[]; damagedModIds: string[] };

/** Lists the stored mods. The directories decide which mods exist; the index only saves reading each document. */
export async function listMods(stores: Stores): Promise<ModList> {
    const modIds = await stores.fileStore.listDirectory(MODS_DIRECTORY);
    const results = await Promise.allSettled(modIds.map((modId) => getModSummary(stores, modId)));
    return {
        summaries: results.flatMap((result) => (result.status === 'fulfilled' && result.value ? [result.value] : [])),
        damagedModIds: modIds.filter((_, index) => results[index].status === 'rejected'),
    };
}

/** Lists the mods as the user sees them, with the changes that are not saved yet. */
export async function listModsWithDrafts(storage: Storage): Promise<ModList> {
    return storage.autosaver.runExclusive(async () => {
        const modList = await listMods(storage);
        return storage.autosaver.listDrafts().reduce(applyDraftToList, modList);
    });
}

/** Returns `modList` with the summary of `draft` added or replaced. */
export function applyDraftToList(modList: ModList, draft: Mod): ModList {
    return { ...modList, summaries: [summarizeMod(draft), ...modList.summaries.filter(({ id }) => id !== draft.id)] };
}

async function getModSummary(stores: Stores, modId: string): Promise<ModSummary | null> {
    const indexedSummary = await readModSummary(stores.settingsStore, modId);
    if (indexedSummary) return indexedSummary;

    const mod = await loadAndIndexMod(stores, modId);
    return mod && summarizeMod(mod);
}
