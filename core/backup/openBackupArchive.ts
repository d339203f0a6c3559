import { BackupError } from './BackupError';
import { INDEX_FILE_NAME } from './backupFormat';
import { extractZipEntries, listZipEntries, type ZipEntry } from './zipEntries';

const ADDON_PATH_PATTERN = /\/manifest\.json$|\.mcpack$/;
const NESTED_BACKUP_PATH_PATTERN = /(^|\/)mobsmith-backup[^/]*\.zip$/;

type Archive = { zipBytes: Uint8Array; entries: ZipEntry[] };

/** Finds the backup in a file. The paths of the returned entries are relative to the directory of its index. */
export function openBackupArchive(fileBytes: Uint8Array): Archive {
    const archive = { zipBytes: fileBytes, entries: listZipEntries(fileBytes) };
    const { zipBytes, entries } = archive.entries.some(isIndexEntry) ? archive : openNestedArchive(archive);

    // Zipping on a computer often adds a directory.
    const rootPrefix = getOnlyEntry(entries, isIndexEntry).path.slice(0, -INDEX_FILE_NAME.length);
    return {
        zipBytes,
        entries: entries
            .filter(({ path }) => path.startsWith(rootPrefix))
            .map((entry) => ({ ...entry, path: entry.path.slice(rootPrefix.length) })),
    };
}

/** Compressing a backup, or downloading its directory from a cloud drive, puts it inside another zip. */
function openNestedArchive({ zipBytes, entries }: Archive): Archive {
    const entry = getOnlyEntry(entries, ({ path }) => NESTED_BACKUP_PATH_PATTERN.test(path));
    const nestedBytes = extractZipEntries(zipBytes, [entry])?.get(entry.path);
    if (!nestedBytes) throw new BackupError('truncated', `entry ${entry.name} cannot be extracted`);
    return { zipBytes: nestedBytes, entries: listZipEntries(nestedBytes) };
}

function isIndexEntry({ path }: ZipEntry): boolean {
    return path.split('/').at(-1) === INDEX_FILE_NAME;
}

/** Throws `BackupError` unless exactly one of `entries` marks a backup. */
function getOnlyEntry(entries: ZipEntry[], isBackupEntry: (entry: ZipEntry) => boolean): ZipEntry {
    const matches = entries.filter(isBackupEntry);
    if (matches.length === 0) {
        const isAddon = entries.some(({ path }) => ADDON_PATH_PATTERN.test(path));
        throw new BackupError(isAddon ? 'addon' : 'notBackup', `archive has no ${INDEX_FILE_NAME}`);
    }
    if (matches.length > 1) {
        throw new BackupError('multipleBackups', `archive must have one backup, got ${matches.length}`);
    }
    return matches[0];
}
