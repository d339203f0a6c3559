import { skipToken, useQuery } from '@tanstack/react-query';

import { useStorage } from '@/context/StorageContext';
import type { Texture } from '@/core/mod/textureSchema';

import { queryKeys } from './queryKeys';

/** The pixels of `texture`. The query stays idle while `texture` is null. */
export function useTextureBitmap(modId: string, texture: Texture | null) {
    const { textureStore } = useStorage();
    return useQuery({
        queryKey: queryKeys.getTextureKey(texture?.id),
        queryFn: texture ? () => textureStore.loadBitmap(modId, texture) : skipToken,
        initialData: () => (texture ? textureStore.getAddedBitmap(texture) : undefined),
        // Every stroke makes a new texture, so superseded ones must not accumulate.
        gcTime: 0,
    });
}
