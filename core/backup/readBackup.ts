import { chunk, uniqBy } from 'es-toolkit';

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
import { parseVersionedJson } from './parseVersionedJson';
import { readModBundle, type ModFault } from './readModBundle';
import { extractZipEntries, listZipEntries, type ExtractedFiles, type ZipEntry } from './zipEntries';

const ADDON_PATH_PATTERN = /\/manifest\.json$|\.mcpack$/;
// Each extraction scans the whole central directory, so a fixed count keeps the time linear.
const MAX_BATCH_COUNT = 20;

export type UnreadableMod = IndexEntry & { fault: ModFault };

export type Backup = { createdAt: string; bundles: ModBundle[]; unreadableMods: UnreadableMod[] };

/** Validates a backup and returns its mods. Rejects with `BackupError` if the archive as a whole is unusable. */
export async function readBackup(zipBytes: Uint8Array, onProgress?: ProgressListener): Promise<Backup> {
    const entries = selectBackupEntries(listZipEntries(zipBytes));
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

/** Returns the entries in the directory of the index, relative to it. Zipping on a computer often adds a directory. */
function selectBackupEntries(entries: ZipEntry[]): ZipEntry[] {
    const indexEntries = entries.filter(({ path }) => path.split('/').at(-1) === INDEX_FILE_NAME);
    if (indexEntries.length === 0) {
        const isAddon = entries.some(({ path }) => ADDON_PATH_PATTERN.test(path));
        throw new BackupError(isAddon ? 'addon' : 'notBackup', `archive has no ${INDEX_FILE_NAME}`);
    }
    if (indexEntries.length > 1) {
        throw new BackupError('multipleBackups', `archive must have one index, got ${indexEntries.length}`);
    }

    const rootPrefix = indexEntries[0].path.slice(0, -INDEX_FILE_NAME.length);
    return entries
        .filter(({ path }) => path.startsWith(rootPrefix))
        .map((entry) => ({ ...entry, path: entry.path.slice(rootPrefix.length) }));
}

function parseIndex(bytes: Uint8Array | undefined): BackupIndex {
    const index = parseVersionedJson(bytes, backupIndexSchema, BACKUP_FORMAT_VERSION);
    if (index === 'newerFormat') {
        throw new BackupError('newerFormat', `formatVersion of ${INDEX_FILE_NAME} is above ${BACKUP_FORMAT_VERSION}`);
    }
    if (index === 'damaged') throw new BackupError('damagedIndex', `${INDEX_FILE_NAME} is not a valid index`);
    return { ...index, mods: uniqBy(index.mods, ({ id }) => id) };
}
