import { useMemo } from 'react';

import { useOpenMod } from '@/context/OpenModContext';
import { createDefaultSkin } from '@/core/mod/mob/createDefaultSkin';
import type { Mob } from '@/core/mod/mob/mobSchema';
import type { Bitmap } from '@/core/paint/bitmap';
import { useTextureBitmap } from '@/hooks/queries/useTextureBitmap';

type MobSkin = {
    /** Undefined until the file has loaded. */
    skin: Bitmap | undefined;
    isError: boolean;
    reloadSkin: () => void;
};

/** Returns the mob's skin, or its default skin while it has none. */
export function useMobSkin({ skin, baseId, model }: Mob): MobSkin {
    const { data: storedSkin, isError, refetch } = useTextureBitmap(useOpenMod().id, skin);
    const defaultSkin = useMemo(() => (skin ? undefined : createDefaultSkin({ baseId, model })), [skin, baseId, model]);
    return { skin: defaultSkin ?? storedSkin, isError, reloadSkin: () => void refetch() };
}
