import { attemptAsync } from 'es-toolkit';

import { buildAddon } from '@/core/compiler/buildAddon';
import type { Mod } from '@/core/mod/modSchema';
import type { Translate } from '@/core/text/message';
import type { StorePath } from '@/services/FileStore';

import type { Storage } from './createStorage';
import { writeExportedFile } from './exportedFiles';
import { loadCompilerInput } from './loadCompilerInput';
import { getLastExportedVersionSetting, writeSetting } from './settings';

/** Writes the file that `buildFile` makes of `mod`, which is the current draft and already has its new version. */
export async function exportMod(
    storage: Storage,
    mod: Mod,
    translate: Translate,
    buildFile = buildAddon,
): Promise<StorePath> {
    // The game refuses a version that it already has, so the new one is stored before any file leaves.
    await storage.autosaver.flushMod(mod.id);
    await attemptAsync(() => writeSetting(storage.settingsStore, getLastExportedVersionSetting(mod.id), mod.version));

    const file = await buildFile(await loadCompilerInput(storage.textureStore, mod, translate));
    return writeExportedFile(storage.fileStore, file, new Date());
}
