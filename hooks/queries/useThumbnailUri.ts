import { keepPreviousData, skipToken, useQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';

import { useServices } from '@/context/ServicesContext';
import type { Bitmap } from '@/core/paint/bitmap';
import type { ProgressListener } from '@/core/progress/progressListener';
import { getThumbnailUri, THUMBNAIL_SIZE_PX } from '@/storage/thumbnailCache';

import { queryKeys } from './queryKeys';
import { enqueueThumbnail } from './thumbnailQueue';

/** The URI of a cached thumbnail. It is refreshed only while its screen has focus, never behind an editor. */
export function useThumbnailUri(
    cacheKey: string | null,
    renderThumbnail: (sizePx: number, onProgress: ProgressListener) => Promise<Bitmap>,
): string | undefined {
    const { fileStore } = useServices();
    const isFocused = useIsFocused();

    function loadUri(key: string, signal: AbortSignal): Promise<string> {
        return getThumbnailUri(fileStore, key, () =>
            enqueueThumbnail((onProgress) => renderThumbnail(THUMBNAIL_SIZE_PX, onProgress), signal),
        );
    }

    const { data: uri } = useQuery({
        queryKey: queryKeys.getThumbnailKey(cacheKey),
        queryFn: cacheKey === null ? skipToken : ({ signal }) => loadUri(cacheKey, signal),
        // Unlike `enabled`, this also aborts a thumbnail that is already queued.
        subscribed: isFocused,
        placeholderData: keepPreviousData,
    });
    return cacheKey === null ? undefined : uri;
}
