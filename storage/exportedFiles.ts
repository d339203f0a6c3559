import type { ExportedFile } from '@/core/compiler/buildAddon';
import type { FileStore, StorePath } from '@/services/FileStore';

import { EXPORTS_DIRECTORY } from './paths';

// The game reads a file at an unknown time after the hand-over, so an export stays for a day.
const EXPORT_LIFETIME_MS = 24 * 60 * 60 * 1000;

/** Writes `file` into a directory named after `exportedAt`, from which `deleteExpiredExports` reads its age. */
export async function writeExportedFile(
    fileStore: FileStore,
    file: ExportedFile,
    exportedAt: Date,
): Promise<StorePath> {
    const path: StorePath = `${EXPORTS_DIRECTORY}/${exportedAt.getTime()}/${file.fileName}`;
    await fileStore.writeFile(path, file.bytes);
    return path;
}

export async function deleteExpiredExports(fileStore: FileStore, now: Date): Promise<void> {
    const timestamps = await fileStore.listDirectory(EXPORTS_DIRECTORY);
    const expiredTimestamps = timestamps.filter((timestamp) => now.getTime() - Number(timestamp) > EXPORT_LIFETIME_MS);
    await Promise.all(
        expiredTimestamps.map((timestamp) => fileStore.deleteDirectory(`${EXPORTS_DIRECTORY}/${timestamp}`)),
    );
}
