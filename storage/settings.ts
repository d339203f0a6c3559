import { attemptAsync } from 'es-toolkit/util/attemptAsync';
import { z } from 'zod';

import { modSchema, type ModVersion } from '@/core/mod/modSchema';
import type { Color } from '@/core/paint/color';
import type { SettingsStore } from '@/services/SettingsStore';

/** One JSON value in the settings store. */
export type Setting<Value> = { key: string; schema: z.ZodType<Value> };

export const LANGUAGE_SETTING: Setting<string> = { key: 'language', schema: z.string() };
export const RECENT_COLORS_SETTING: Setting<Color[]> = { key: 'recentColors', schema: z.array(z.uint32()) };
export const LAST_BACKUP_SETTING: Setting<string> = { key: 'lastBackupAt', schema: z.iso.datetime() };
export const RECENT_ITEM_IDS_SETTING: Setting<string[]> = { key: 'recentItemIds', schema: z.array(z.string()) };

export function getLastExportedVersionSetting(modId: string): Setting<ModVersion> {
    return { key: `lastExportedVersion:${modId}`, schema: modSchema.shape.version };
}

export function getFirstPlayedVersionSetting(modId: string): Setting<ModVersion> {
    return { key: `firstPlayedVersion:${modId}`, schema: modSchema.shape.version };
}

/** Resolves null if the value is missing, corrupt or unreadable. */
export async function readSetting<Value>(
    settingsStore: SettingsStore,
    { key, schema }: Setting<Value>,
): Promise<Value | null> {
    const [, value] = await attemptAsync(async () => {
        const json = await settingsStore.getItem(key);
        return json === null ? null : schema.parse(JSON.parse(json));
    });
    return value;
}

export function writeSetting<Value>(
    settingsStore: SettingsStore,
    { key }: Setting<Value>,
    value: Value,
): Promise<void> {
    return settingsStore.setItem(key, JSON.stringify(value));
}
