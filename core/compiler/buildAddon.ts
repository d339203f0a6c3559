import { zipSync, type ZipOptions } from 'fflate';

import { getNamespace } from '@/core/mod/identifiers';
import type { Mod } from '@/core/mod/modSchema';
import type { ProgressListener } from '@/core/progress/progressListener';

import type { CompilerInput } from './compileContext';
import { createPackEntries } from './createPackEntries';

export type ExportedFile = { fileName: string; bytes: Uint8Array };

/** Entries are stored uncompressed, as in each `.mcaddon` that the editor of Mojang's Creator Tools exports. */
export const ADDON_ZIP_OPTIONS: ZipOptions = { level: 0 };

/** Compiles a mod and zips its two packs as an `.mcaddon`. */
export async function buildAddon(input: CompilerInput, onProgress?: ProgressListener): Promise<ExportedFile> {
    const entries = await createPackEntries(input, { onProgress });
    return { fileName: getExportFileName(input.mod, 'mcaddon'), bytes: zipSync(entries, ADDON_ZIP_OPTIONS) };
}

export function getExportFileName(mod: Mod, extension: string): string {
    return `${getNamespace(mod)}_${mod.version.join('_')}.${extension}`;
}
