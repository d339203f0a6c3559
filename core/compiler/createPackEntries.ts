import { strToU8 } from 'fflate';

import type { ZipEntries } from '@/core/archive/buildDeflatedZip';
import { getNamespaceSuffix } from '@/core/mod/identifiers';
import type { ProgressListener } from '@/core/progress/progressListener';

import type { CompilerInput } from './compileContext';
import { compileMod } from './compileMod';
import type { FileContent, PackFiles } from './packContent';

type PackEntryOptions = { behaviorPrefix?: string; resourcePrefix?: string; onProgress?: ProgressListener };

/** Compiles a mod into zip entries, with one directory for each pack. The prefixes precede those directories. */
export async function createPackEntries(
    input: CompilerInput,
    { behaviorPrefix = '', resourcePrefix = '', onProgress }: PackEntryOptions,
): Promise<ZipEntries> {
    const { behaviorFiles, resourceFiles } = await compileMod(input, onProgress);
    // Short directory names keep every path of an add-on within the 80 characters that consoles allow.
    const suffix = getNamespaceSuffix(input.mod);
    return Object.assign(
        createZipEntries(behaviorFiles, `${behaviorPrefix}${suffix}_bp/`),
        createZipEntries(resourceFiles, `${resourcePrefix}${suffix}_rp/`),
    );
}

export function createZipEntries(files: PackFiles, pathPrefix = ''): ZipEntries {
    const entries: ZipEntries = {};
    for (const path in files) entries[pathPrefix + path] = encodeContent(files[path]);
    return entries;
}

function encodeContent(content: FileContent): Uint8Array {
    if (content instanceof Uint8Array) return content;
    return strToU8(typeof content === 'string' ? content : JSON.stringify(content));
}
