import { keepPreviousData, skipToken, useQuery } from '@tanstack/react-query';
import { AbortError, delay, Mutex } from 'es-toolkit';
import { useIsFocused } from 'expo-router';

import { useServices } from '@/context/ServicesContext';
import type { Bitmap } from '@/core/paint/bitmap';
import { getThumbnailUri, THUMBNAIL_SIZE_PX } from '@/storage/thumbnailCache';

import { queryKeys } from './queryKeys';

const renderMutex = new Mutex();

/** The URI of a cached thumbnail. It is refreshed only while its screen has focus, never behind an editor. */
export function useThumbnailUri(
    cacheKey: string | null,
    renderThumbnail: (sizePx: number) => Promise<Bitmap>,
): string | undefined {
    const { fileStore } = useServices();
    const isFocused = useIsFocused();

    // One render per task lets touches through while a long list fills in.
    async function renderInOwnTask(signal: AbortSignal): Promise<Bitmap> {
        await renderMutex.acquire();
        try {
            await delay(0);
            // A row that scrolled away must not delay the visible ones.
            if (signal.aborted) throw new AbortError(`the thumbnail ${cacheKey} has no observer`);
            return await renderThumbnail(THUMBNAIL_SIZE_PX);
        } finally {
            renderMutex.release();
        }
    }

    const { data: uri } = useQuery({
        queryKey: queryKeys.getThumbnailKey(cacheKey),
        queryFn:
            cacheKey === null
                ? skipToken
                : ({ signal }) => getThumbnailUri(fileStore, cacheKey, () => renderInOwnTask(signal)),
        enabled: isFocused,
        placeholderData: keepPreviousData,
    });
    return cacheKey === null ? undefined : uri;
}
