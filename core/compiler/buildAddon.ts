import { strToU8, zipSync, type Zippable } from 'fflate';

import { getNamespace, getNamespaceSuffix } from '@/core/mod/identifiers';

import type { CompilerInput } from './compileContext';
import { compileMod } from './compileMod';
import type { FileContent, PackFiles } from './packContent';

export type ExportedFile = { fileName: string; bytes: Uint8Array };

/** Compiles a mod and zips its two packs as an `.mcaddon`. */
export function buildAddon(input: CompilerInput): ExportedFile {
    const { behaviorFiles, resourceFiles } = compileMod(input);
    // Short directory names keep every path within the 80 characters that consoles allow.
    const suffix = getNamespaceSuffix(input.mod);
    return {
        fileName: `${getNamespace(input.mod)}_${input.mod.version.join('_')}.mcaddon`,
        bytes: zipSync({
            ...createZipEntries(`${suffix}_bp`, behaviorFiles),
            ...createZipEntries(`${suffix}_rp`, resourceFiles),
        }),
    };
}

function createZipEntries(directory: string, files: PackFiles): Zippable {
    return Object.fromEntries(
        Object.entries(files).map(([path, content]) => [`${directory}/${path}`, encodeContent(content)]),
    );
}

function encodeContent(content: FileContent): Uint8Array {
    if (content instanceof Uint8Array) return content;
    return strToU8(typeof content === 'string' ? content : JSON.stringify(content));
}
