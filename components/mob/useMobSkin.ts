import { useCallback } from 'react';

import { createDefaultSkin } from '@/core/mod/mob/createDefaultSkin';
import type { Mob } from '@/core/mod/mob/mobSchema';
import type { Bitmap } from '@/core/paint/bitmap';
import { useTextureOrDefault } from '@/hooks/useTextureOrDefault';

/** Returns the mob's skin, or its default skin while it has none. Undefined until the file has loaded. */
export function useMobSkin({ skin, baseId, model }: Mob): Bitmap | undefined {
    const createDefaultBitmap = useCallback(() => createDefaultSkin({ baseId, model }), [baseId, model]);
    return useTextureOrDefault(skin, createDefaultBitmap);
}
