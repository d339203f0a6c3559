import { sumBy } from 'es-toolkit';
import { Zip, ZipDeflate, type DeflateOptions } from 'fflate';

import { concatBytes } from '@/core/paint/pngChunks';
import type { ProgressListener } from '@/core/progress/progressListener';

import type { ModBundle } from './backupFormat';
import { assertContentSize, assertEntryCount, assertFileSize } from './backupLimits';
import { createBackupFiles } from './createBackupFiles';

// Without `mem`, each stream allocates a hash table of 2 MB.
const JSON_OPTIONS: DeflateOptions = { level: 1, mem: 4 };
// A PNG is already deflated.
const PNG_OPTIONS: DeflateOptions = { level: 0 };

/** Zips `bundles` with an index. Rejects with `BackupError` instead of building an archive that `readBackup` refuses. */
export async function buildBackup(
    bundles: ModBundle[],
    createdAt: Date,
    onProgress?: ProgressListener,
): Promise<Uint8Array> {
    const files = Object.entries(createBackupFiles(bundles, createdAt));
    assertEntryCount(files.length);
    assertContentSize(sumBy(files, ([, content]) => content.length));

    const chunks: Uint8Array[] = [];
    const zip = new Zip((error, chunk) => {
        if (error) throw error;
        chunks.push(chunk);
    });
    for (const [index, [path, content]] of files.entries()) {
        await onProgress?.(index / files.length);
        const entry = new ZipDeflate(path, path.endsWith('.png') ? PNG_OPTIONS : JSON_OPTIONS);
        zip.add(entry);
        entry.push(content, true);
    }
    zip.end();

    const zipBytes = concatBytes(chunks);
    assertFileSize(zipBytes.length);
    return zipBytes;
}
