import type { FileStore } from '@/services/FileStore';

import { deleteExpiredExports } from './exportedFiles';
import { STAGING_DIRECTORY } from './paths';
import { trimThumbnailCache } from './thumbnailCache';
import { emptyTrash } from './trash';

/** Frees space at start-up. A step that fails loses nothing and runs again at the next start. */
export async function cleanUpStorage(fileStore: FileStore, now: Date): Promise<void> {
    await Promise.allSettled([
        emptyTrash(fileStore),
        fileStore.deleteDirectory(STAGING_DIRECTORY),
        deleteExpiredExports(fileStore, now),
        trimThumbnailCache(fileStore),
    ]);
}
