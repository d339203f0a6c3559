import { attemptAsync } from 'es-toolkit';
import { z } from 'zod';

import { modSchema, type Mod } from '@/core/mod/modSchema';
import { hashModIcon } from '@/core/thumbnail/modIcon';
import type { SettingsStore } from '@/services/SettingsStore';

// The index is a cache that `listMods` rebuilds from the documents, so none of its operations rejects.

const modSummarySchema = modSchema
    .pick({ id: true, name: true, status: true, updatedAt: true })
    .extend({ elementCount: z.int(), iconHash: z.string().nullable() });

export type ModSummary = z.infer<typeof modSummarySchema>;

export function summarizeMod(mod: Mod): ModSummary {
    const { id, name, status, updatedAt, elements } = mod;
    return { id, name, status, updatedAt, elementCount: elements.length, iconHash: hashModIcon(mod) };
}

/** Resolves null if the entry is missing or corrupt. */
export async function readModSummary(settingsStore: SettingsStore, modId: string): Promise<ModSummary | null> {
    const [, summary] = await attemptAsync(async () => {
        const json = await settingsStore.getItem(getSummaryKey(modId));
        return json === null ? null : modSummarySchema.parse(JSON.parse(json));
    });
    return summary;
}

export async function writeModSummary(settingsStore: SettingsStore, mod: Mod): Promise<void> {
    await attemptAsync(() => settingsStore.setItem(getSummaryKey(mod.id), JSON.stringify(summarizeMod(mod))));
}

export async function removeModSummary(settingsStore: SettingsStore, modId: string): Promise<void> {
    await attemptAsync(() => settingsStore.removeItem(getSummaryKey(modId)));
}

function getSummaryKey(modId: string): string {
    return `modSummary:${modId}`;
}
