import { useMemo } from 'react';

import { useStorage } from '@/context/StorageContext';
import type { ModElement } from '@/core/mod/elementSchema';
import { hashElementAppearance } from '@/core/thumbnail/appearanceHash';
import { renderElementThumbnail } from '@/core/thumbnail/elementThumbnail';

import { useThumbnailUri } from './useThumbnailUri';

export function useElementThumbnailUri(modId: string, element: ModElement): string | undefined {
    const { textureStore } = useStorage();
    const cacheKey = useMemo(() => `${element.id}-${hashElementAppearance(element)}`, [element]);
    return useThumbnailUri(cacheKey, (sizePx, onProgress) =>
        renderElementThumbnail(element, (texture) => textureStore.loadBitmap(modId, texture), sizePx, onProgress),
    );
}
