import { attemptAsync } from 'es-toolkit/util/attemptAsync';

import { buildAddon } from '@/core/compiler/buildAddon';
import { buildWorld } from '@/core/compiler/world/buildWorld';
import type { Mod } from '@/core/mod/modSchema';
import type { ProgressListener } from '@/core/progress/progressListener';
import type { Translate } from '@/core/text/message';
import type { StorePath } from '@/services/FileStore';

import type { Storage } from './createStorage';
import { writeExportedFile } from './exportedFiles';
import { loadCompilerInput } from './loadCompilerInput';
import { getLastExportedVersionSetting, writeSetting } from './settings';

export type ExportFormat = 'addon' | 'world';

type ExportOptions = { format?: ExportFormat; onProgress?: ProgressListener };

/** Writes the `.mcaddon` or `.mcworld` of `mod`, which is the current draft and already has its new version. */
export async function exportMod(
    storage: Storage,
    mod: Mod,
    translate: Translate,
    { format = 'addon', onProgress }: ExportOptions = {},
): Promise<StorePath> {
    // The game refuses a version that it already has, so the new one is stored before any file leaves.
    await storage.autosaver.flushMod(mod.id);
    await attemptAsync(() => writeSetting(storage.settingsStore, getLastExportedVersionSetting(mod.id), mod.version));

    // The compiler reports the whole range of progress, so loading only yields.
    const input = await loadCompilerInput(storage.textureStore, mod, translate, async () => onProgress?.(0));
    const exportedAt = new Date();
    const file = await (format === 'world' ? buildWorld(input, exportedAt, onProgress) : buildAddon(input, onProgress));
    return writeExportedFile(storage.fileStore, file, exportedAt);
}
