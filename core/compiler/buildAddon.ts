import { zipSync } from 'fflate';

import { getNamespace } from '@/core/mod/identifiers';
import type { Mod } from '@/core/mod/modSchema';

import type { CompilerInput } from './compileContext';
import { createPackEntries } from './createPackEntries';

export type ExportedFile = { fileName: string; bytes: Uint8Array };

/** Compiles a mod and zips its two packs as an `.mcaddon`. */
export function buildAddon(input: CompilerInput): ExportedFile {
    return { fileName: getExportFileName(input.mod, 'mcaddon'), bytes: zipSync(createPackEntries(input)) };
}

export function getExportFileName(mod: Mod, extension: string): string {
    return `${getNamespace(mod)}_${mod.version.join('_')}.${extension}`;
}
