import { attemptAsync } from 'es-toolkit/util/attemptAsync';
import { z } from 'zod';

import { modSchema, type Mod } from '@/core/mod/modSchema';
import { hashModIcon } from '@/core/thumbnail/appearanceHash';
import type { SettingsStore } from '@/services/SettingsStore';

import { readSetting, writeSetting, type Setting } from './settings';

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
export function readModSummary(settingsStore: SettingsStore, modId: string): Promise<ModSummary | null> {
    return readSetting(settingsStore, getSummarySetting(modId));
}

export async function writeModSummary(settingsStore: SettingsStore, mod: Mod): Promise<void> {
    await attemptAsync(() => writeSetting(settingsStore, getSummarySetting(mod.id), summarizeMod(mod)));
}

export async function removeModSummary(settingsStore: SettingsStore, modId: string): Promise<void> {
    await attemptAsync(() => settingsStore.removeItem(getSummarySetting(modId).key));
}

function getSummarySetting(modId: string): Setting<ModSummary> {
    return { key: `modSummary:${modId}`, schema: modSummarySchema };
}
