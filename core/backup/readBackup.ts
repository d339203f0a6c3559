import { chunk } from 'es-toolkit/array/chunk';
import { uniqBy } from 'es-toolkit/array/uniqBy';

import type { ProgressListener } from '@/core/progress/progressListener';

import { BackupError } from './BackupError';
import {
    BACKUP_FORMAT_VERSION,
    backupIndexSchema,
    getEntryModId,
    INDEX_FILE_NAME,
    type BackupIndex,
    type IndexEntry,
    type ModBundle,
} from './backupFormat';
import { openBackupArchive } from './openBackupArchive';
import { parseVersionedJson } from './parseVersionedJson';
import { readModBundle, type ModFault } from './readModBundle';
import { extractZipEntries, type ExtractedFiles } from './zipEntries';

// Each extraction scans the whole central directory, so a fixed count keeps the time linear.
const MAX_BATCH_COUNT = 20;

export type UnreadableMod = IndexEntry & { fault: ModFault };

export type Backup = { createdAt: string; bundles: ModBundle[]; unreadableMods: UnreadableMod[] };

/** Validates a backup and returns its mods. Rejects with `BackupError` if the archive as a whole is unusable. */
export async function readBackup(fileBytes: Uint8Array, onProgress?: ProgressListener): Promise<Backup> {
    const { zipBytes, entries } = openBackupArchive(fileBytes);
    const indexEntries = entries.filter(({ path }) => path === INDEX_FILE_NAME);
    const { createdAt, mods } = parseIndex(extractZipEntries(zipBytes, indexEntries)?.get(INDEX_FILE_NAME));

    function extractModFiles(modIds: string[]): ExtractedFiles | null {
        const selectedIds = new Set(modIds);
        return extractZipEntries(
            zipBytes,
            entries.filter(({ path }) => selectedIds.has(getEntryModId(path))),
        );
    }

    const backup: Backup = { createdAt, bundles: [], unreadableMods: [] };
    for (const batch of chunk(mods, Math.floor(mods.length / MAX_BATCH_COUNT) + 1)) {
        const batchFiles = extractModFiles(batch.map(({ id }) => id));
        for (const { id, name } of batch) {
            await onProgress?.((backup.bundles.length + backup.unreadableMods.length) / mods.length);
            // One corrupt entry fails a whole extraction. Extracting mod by mod is slower, but confines the failure.
            const files = batchFiles ?? extractModFiles([id]);
            const result = files ? readModBundle(files, id) : 'damagedDocument';
            if (typeof result === 'string') backup.unreadableMods.push({ id, name, fault: result });
            else backup.bundles.push(result);
        }
    }
    return backup;
}

function parseIndex(bytes: Uint8Array | undefined): BackupIndex {
    const index = parseVersionedJson(bytes, backupIndexSchema, BACKUP_FORMAT_VERSION);
    if (index === 'newerFormat') {
        throw new BackupError('newerFormat', `formatVersion of ${INDEX_FILE_NAME} is above ${BACKUP_FORMAT_VERSION}`);
    }
    if (index === 'damaged') throw new BackupError('damagedIndex', `${INDEX_FILE_NAME} is not a valid index`);
    return { ...index, mods: uniqBy(index.mods, ({ id }) => id) };
}
