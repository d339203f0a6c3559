import { sumBy } from 'es-toolkit/math/sumBy';
import { Zip, ZipDeflate, type DeflateOptions } from 'fflate';

import { concatBytes } from '@/core/bytes/concatBytes';
import type { ProgressListener } from '@/core/progress/progressListener';

export type ZipEntries = Record<string, Uint8Array>;

// Without `mem`, each stream allocates a hash table of 2 MB.
const DEFAULT_OPTIONS: DeflateOptions = { level: 1, mem: 4 };
// A PNG is already deflated.
const PNG_OPTIONS: DeflateOptions = { level: 0 };
const SLICE_BYTE_COUNT = 32 * 1024;

/**
 * Deflates `entries` in slices and reports progress before each. The entries have data descriptors, like those that
 * `mcaddonTask` of Mojang's `@minecraft/core-build-tasks` writes.
 */
export async function buildDeflatedZip(
    entries: ZipEntries,
    onProgress?: ProgressListener,
    options = DEFAULT_OPTIONS,
): Promise<Uint8Array> {
    const totalByteCount = countEntryBytes(entries);
    const chunks: Uint8Array[] = [];
    const zip = new Zip((error, chunk) => {
        if (error) throw error;
        chunks.push(chunk);
    });

    let finishedByteCount = 0;
    for (const [path, content] of Object.entries(entries)) {
        const stream = new ZipDeflate(path, path.endsWith('.png') ? PNG_OPTIONS : options);
        zip.add(stream);
        for (let offset = 0; offset <= content.length; offset += SLICE_BYTE_COUNT) {
            await onProgress?.((finishedByteCount + offset) / totalByteCount);
            const endOffset = offset + SLICE_BYTE_COUNT;
            stream.push(content.subarray(offset, endOffset), endOffset > content.length);
        }
        finishedByteCount += content.length;
    }
    zip.end();
    return concatBytes(chunks);
}

export function countEntryBytes(entries: ZipEntries): number {
    return sumBy(Object.values(entries), ({ length }) => length);
}
