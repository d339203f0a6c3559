import { useStorage } from '@/context/StorageContext';
import type * as ModIconModule from '@/core/thumbnail/modIcon';
import type { ModSummary } from '@/storage/modIndex';

import { useFetchMod } from './useMod';
import { useThumbnailUri } from './useThumbnailUri';

/** The mod's document is read only if its icon is not in the cache. */
export function useModIconUri({ id, iconHash }: ModSummary): string | undefined {
    const { textureStore } = useStorage();
    const fetchMod = useFetchMod();
    return useThumbnailUri(iconHash === null ? null : `${id}-${iconHash}`, async (sizePx, onProgress) => {
        // The first screen imports this hook, and the renderer imports the mob catalog, so it is loaded on demand.
        const { renderModIcon } = require<typeof ModIconModule>('@/core/thumbnail/modIcon');
        return renderModIcon(await fetchMod(id), (texture) => textureStore.loadBitmap(id, texture), sizePx, onProgress);
    });
}
