import { createContext, use } from 'react';

import type { Mod } from '@/core/mod/modSchema';

export const OpenModContext = createContext<Mod | null>(null);

/** Returns the draft of the mod that the current screen edits. */
export function useOpenMod(): Mod {
    const mod = use(OpenModContext);
    if (!mod) throw new Error('useOpenMod must be called inside ModLoader');
    return mod;
}
