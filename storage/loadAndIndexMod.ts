import type { Mod } from '@/core/mod/modSchema';

import { loadMod } from './loadMod';
import { removeModSummary, writeModSummary } from './modIndex';
import type { Stores } from './stores';

/** Calls `loadMod` and makes the index agree with the result, so that an unreadable mod is then listed as damaged. */
export async function loadAndIndexMod({ fileStore, settingsStore }: Stores, modId: string): Promise<Mod | null> {
    try {
        const mod = await loadMod(fileStore, modId);
        if (mod) await writeModSummary(settingsStore, mod);
        return mod;
    } catch (error) {
        await removeModSummary(settingsStore, modId);
        throw error;
    }
}
