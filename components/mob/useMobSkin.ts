import { useMemo } from 'react';

import { useOpenMod } from '@/context/OpenModContext';
import { createDefaultSkin } from '@/core/mod/mob/createDefaultSkin';
import type { Mob } from '@/core/mod/mob/mobSchema';
import type { Bitmap } from '@/core/paint/bitmap';
import { useTextureBitmap } from '@/hooks/queries/useTextureBitmap';

/** Returns the mob's skin, or its default skin while it has none. Undefined until the file has loaded. */
export function useMobSkin({ skin, baseId, model }: Mob): Bitmap | undefined {
    const { data: storedSkin } = useTextureBitmap(useOpenMod().id, skin);
    const defaultSkin = useMemo(() => (skin ? undefined : createDefaultSkin({ baseId, model })), [skin, baseId, model]);
    return defaultSkin ?? storedSkin;
}
