import type { Mod } from '@/core/mod/modSchema';

import { loadMod } from './loadMod';
import { readModSummary, summarizeMod, writeModSummary, type ModSummary } from './modIndex';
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

/** Returns `modList` with the summary of `draft` added or replaced. */
export function applyDraftToList(modList: ModList, draft: Mod): ModList {
    return { ...modList, summaries: [summarizeMod(draft), ...modList.summaries.filter(({ id }) => id !== draft.id)] };
}

async function getModSummary({ fileStore, settingsStore }: Stores, modId: string): Promise<ModSummary | null> {
    const indexedSummary = await readModSummary(settingsStore, modId);
    if (indexedSummary) return indexedSummary;

    const mod = await loadMod(fileStore, modId);
    if (!mod) return null;
    await writeModSummary(settingsStore, mod);
    return summarizeMod(mod);
}
