import { createBitmap } from '@/core/paint/bitmap';
import { createMemoryFileStore } from '@/dev/services/memoryFileStore';
import { getThumbnailUri } from '@/storage/thumbnailCache';

it('renders each thumbnail once', async () => {
    const fileStore = createMemoryFileStore();
    const renderThumbnail = jest.fn().mockResolvedValue(createBitmap(2, 2));

    await getThumbnailUri(fileStore, 'key', renderThumbnail);
    await getThumbnailUri(fileStore, 'key', renderThumbnail);

    expect(renderThumbnail).toHaveBeenCalledTimes(1);
});
