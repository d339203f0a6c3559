import type { FileStore, StorePath } from '@/services/FileStore';

import { removeModSummary } from './modIndex';
import { getModDirectory, getTrashedModDirectory, TRASH_DIRECTORY } from './paths';
import type { Stores } from './stores';

/** Deletes a mod in a way that `restoreModFromTrash` can undo until the app next starts. */
export async function moveModToTrash({ fileStore, settingsStore }: Stores, modId: string): Promise<void> {
    await fileStore.deleteDirectory(getTrashedModDirectory(modId));
    await moveDirectoryIfPresent(fileStore, getModDirectory(modId), getTrashedModDirectory(modId));
    await removeModSummary(settingsStore, modId);
}

export async function restoreModFromTrash(fileStore: FileStore, modId: string): Promise<void> {
    await moveDirectoryIfPresent(fileStore, getTrashedModDirectory(modId), getModDirectory(modId));
}

export async function emptyTrash(fileStore: FileStore): Promise<void> {
    await fileStore.deleteDirectory(TRASH_DIRECTORY);
}

/** A mod has no directory until its first save succeeds. */
async function moveDirectoryIfPresent(
    fileStore: FileStore,
    sourcePath: StorePath,
    targetPath: StorePath,
): Promise<void> {
    const entryNames = await fileStore.listDirectory(sourcePath);
    if (entryNames.length > 0) await fileStore.moveDirectory(sourcePath, targetPath);
}
