import type { FileStore } from '@/services/FileStore';

import { deleteExpiredExports } from './exportedFiles';
import { trimThumbnailCache } from './thumbnailCache';
import { emptyTrash } from './trash';

/** Frees space at start-up. A step that fails loses nothing and runs again at the next start. */
export async function cleanUpStorage(fileStore: FileStore, now: Date): Promise<void> {
    await Promise.allSettled([
        emptyTrash(fileStore),
        deleteExpiredExports(fileStore, now),
        trimThumbnailCache(fileStore),
    ]);
}
