import { zipSync, type ZipOptions } from 'fflate';

import { buildDeflatedZip, countEntryBytes } from '@/core/archive/buildDeflatedZip';
import { getNamespace } from '@/core/mod/identifiers';
import type { Mod } from '@/core/mod/modSchema';
import type { ProgressListener } from '@/core/progress/progressListener';
import { splitProgress } from '@/core/progress/splitProgress';

import type { CompilerInput } from './compileContext';
import { createPackEntries } from './createPackEntries';

export type ExportedFile = { fileName: string; bytes: Uint8Array };

/** Entries are stored uncompressed, as in each `.mcaddon` that the editor of Mojang's Creator Tools exports. */
export const ADDON_ZIP_OPTIONS: ZipOptions = { level: 0 };

// `zipSync` is faster for small entries, but above this size it would block an interpreter for about 100 ms.
const MAX_SYNCHRONOUS_ZIP_BYTE_COUNT = 1_000_000;
const COMPILE_PROGRESS_RATIO = 0.5;

/** Compiles a mod and zips its two packs as an `.mcaddon`. */
export async function buildAddon(input: CompilerInput, onProgress?: ProgressListener): Promise<ExportedFile> {
    const [onCompileProgress, onZipProgress] = splitProgress(onProgress, COMPILE_PROGRESS_RATIO);
    const entries = await createPackEntries(input, { onProgress: onCompileProgress });
    const bytes =
        countEntryBytes(entries) > MAX_SYNCHRONOUS_ZIP_BYTE_COUNT
            ? await buildDeflatedZip(entries, onZipProgress, ADDON_ZIP_OPTIONS)
            : zipSync(entries, ADDON_ZIP_OPTIONS);
    return { fileName: getExportFileName(input.mod, 'mcaddon'), bytes };
}

export function getExportFileName(mod: Mod, extension: string): string {
    return `${getNamespace(mod)}_${mod.version.join('_')}.${extension}`;
}
