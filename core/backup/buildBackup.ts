import { sumBy } from 'es-toolkit/math/sumBy';

import { buildDeflatedZip } from '@/core/archive/buildDeflatedZip';
import type { ProgressListener } from '@/core/progress/progressListener';

import type { ModBundle } from './backupFormat';
import { assertContentSize, assertEntryCount, assertFileSize } from './backupLimits';
import { createBackupFiles } from './createBackupFiles';

/** Zips `bundles` with an index. Rejects with `BackupError` instead of building an archive that `readBackup` refuses. */
export async function buildBackup(
    bundles: ModBundle[],
    createdAt: Date,
    onProgress?: ProgressListener,
): Promise<Uint8Array> {
    const files = createBackupFiles(bundles, createdAt);
    const contents = Object.values(files);
    assertEntryCount(contents.length);
    assertContentSize(sumBy(contents, ({ length }) => length));

    const zipBytes = await buildDeflatedZip(files, onProgress);
    assertFileSize(zipBytes.length);
    return zipBytes;
}
