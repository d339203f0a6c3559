import type { Bitmap } from '@/core/paint/bitmap';
import { encodePng } from '@/core/paint/png';
import type { FileStore, StorePath } from '@/services/FileStore';

import { THUMBNAILS_DIRECTORY } from './paths';

export const THUMBNAIL_SIZE_PX = 192;

const MAX_THUMBNAIL_COUNT = 2000;

/** Returns the URI of the thumbnail stored under `key`, calling `renderThumbnail` only if there is none. */
export async function getThumbnailUri(
    fileStore: FileStore,
    key: string,
    renderThumbnail: () => Promise<Bitmap>,
): Promise<string> {
    const path: StorePath = `${THUMBNAILS_DIRECTORY}/${key}.png`;
    if (!(await fileStore.hasFile(path))) await fileStore.writeFile(path, encodePng(await renderThumbnail()));
    return fileStore.getImageUri(path);
}

/** Empties the cache once superseded thumbnails have made it large. */
export async function trimThumbnailCache(fileStore: FileStore): Promise<void> {
    const fileNames = await fileStore.listDirectory(THUMBNAILS_DIRECTORY);
    if (fileNames.length > MAX_THUMBNAIL_COUNT) await fileStore.deleteDirectory(THUMBNAILS_DIRECTORY);
}
